import { act, render } from '@testing-library/react-native';
import { useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';
import { Platform } from 'react-native';

import { WebView, type WebViewHandle, type WebViewProps } from './web-view.tsx';

const mockDeleteAllData = jest.fn();
const mockNativeView = { sourceUrl: '', injectJavaScript: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => ({ deleteAllData: mockDeleteAllData }) }));
jest.mock('react-native-webview', () => ({
  WebView({ ref, source }: { ref: Ref<object>; source: { uri: string } }) {
    mockNativeView.sourceUrl = source.uri;
    mockUseImperativeHandle(ref, () => mockNativeView);
    return null;
  },
}));

async function renderWebView() {
  let handle: WebViewHandle | null = null;
  const props = { initialUrl: 'https://a.example/', ref: (value) => void (handle = value) } as WebViewProps;
  const { unmount } = await render(<WebView {...props} />);
  return { unmount, loadUrl: (url: string) => act(async () => handle!.loadUrl(url)) };
}

beforeEach(() => jest.clearAllMocks());

test('site data is deleted when the view opens and closes, on Android only', async () => {
  const { unmount, loadUrl } = await renderWebView();
  await loadUrl('https://b.example/');

  await unmount();

  expect(mockDeleteAllData).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
});

test('another address becomes the source', async () => {
  const { loadUrl } = await renderWebView();

  await loadUrl('https://b.example/');

  expect(mockNativeView.sourceUrl).toBe('https://b.example/');
});

test('the address of the source is loaded again by a script', async () => {
  const { loadUrl } = await renderWebView();

  await loadUrl('https://a.example/');

  expect(mockNativeView.injectJavaScript).toHaveBeenCalledWith(
    'location.assign("https://a.example/"); true;',
  );
});

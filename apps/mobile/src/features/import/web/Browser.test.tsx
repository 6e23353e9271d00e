import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../../test/user-actions.ts';

async function renderBrowser() {
  const { services } = await renderSignedInApp({ initialUrl: '/import/web?address=a.example' });
  await screen.findByRole('button', { name: 'Import this song' });
  return services.WebView;
}

test('a typed address loads in the same web view', async () => {
  const webView = await renderBrowser();

  await fireEvent.changeText(screen.getByRole('searchbox'), 'b.example');
  await fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  expect(webView.urls).toEqual(['https://a.example', 'https://b.example']);
});

test('a failed load is retried in the same web view', async () => {
  const webView = await renderBrowser();
  await act(async () => webView.failLoad());

  await pressButton('Try again');

  expect(webView.urls).toEqual(['https://a.example', 'https://a.example']);
});

test('a web view whose process has ended is replaced', async () => {
  const webView = await renderBrowser();
  const urlsOfEndedView = webView.urls;
  await act(async () => webView.crash());

  await pressButton('Try again');

  expect(webView.urls).not.toBe(urlsOfEndedView);
  expect(webView.urls).toEqual(['https://a.example']);
});

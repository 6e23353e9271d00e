import type { ComponentType, ReactElement } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';

export type WebViewHandle = Pick<NativeWebView, 'goBack' | 'injectJavaScript'>;

export interface WebNavigation {
  url: string;
  canGoBack: boolean;
}

/** The props of react-native-webview that the app sets, with the event fields that it reads. */
export interface WebViewProps {
  ref: (webView: WebViewHandle | null) => void;
  source: { uri: string };
  originWhitelist: string[];
  onShouldStartLoadWithRequest: (request: { url: string }) => boolean;
  onNavigationStateChange: (navigation: WebNavigation) => void;
  onLoadProgress: (event: { nativeEvent: { progress: number } }) => void;
  onMessage: (event: { nativeEvent: { data: string } }) => void;
  onOpenWindow: (event: { nativeEvent: { targetUrl: string } }) => void;
  onError: () => void;
  onRenderProcessGone: () => void;
  onContentProcessDidTerminate: () => void;
}

export type WebViewComponent = ComponentType<WebViewProps>;

/** `incognito` keeps a site login from outliving the screen, and so from reaching the phone's next user. */
export function WebView(props: WebViewProps): ReactElement {
  return (
    <NativeWebView<object>
      incognito
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      {...props}
    />
  );
}

import { requireNativeModule } from 'expo';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { Platform } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

export interface WebViewHandle extends Pick<NativeWebView, 'goBack' | 'injectJavaScript'> {
  /** Loads `url` in the same view, which keeps its cookies and its history. */
  loadUrl(url: string): void;
}

export interface WebNavigation {
  url: string;
  canGoBack: boolean;
}

/** The props of react-native-webview that the app sets, with the event fields that it reads. */
export interface WebViewProps {
  ref: (webView: WebViewHandle | null) => void;
  initialUrl: string;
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

/** On iOS an incognito view stores nothing. On Android it deletes only cookies, and only when it mounts. */
function deleteSiteData(): void {
  if (Platform.OS !== 'android') return;
  // The module is apps/mobile/modules/web-storage.
  void requireNativeModule<{ deleteAllData(): Promise<void> }>('WebStorage').deleteAllData();
}

/** No site login outlives this component, so none reaches the phone's next user. */
export function WebView({ ref, initialUrl, ...props }: WebViewProps): ReactElement {
  const nativeRef = useRef<NativeWebView<object>>(null);
  const [sourceUrl, setSourceUrl] = useState(initialUrl);

  useEffect(() => {
    // The cleanup of the previous view has not run if the app was killed.
    deleteSiteData();
    return deleteSiteData;
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => nativeRef.current?.goBack(),
      injectJavaScript: (script) => nativeRef.current?.injectJavaScript(script),
      loadUrl(url) {
        // The native view ignores an unchanged `source`, also after a link or a failed load.
        if (url === sourceUrl)
          nativeRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
        else setSourceUrl(url);
      },
    }),
    [sourceUrl],
  );

  return (
    <NativeWebView<object>
      ref={nativeRef}
      source={{ uri: sourceUrl }}
      incognito
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      {...props}
    />
  );
}

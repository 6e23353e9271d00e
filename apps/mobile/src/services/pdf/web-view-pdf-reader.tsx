import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { createPdfReader } from './create-pdf-reader.tsx';
import { getPageUri } from './page-asset.ts';
import type { PageViewProps } from './page-protocol.ts';

function HiddenWebView({ ref, html, onMessage, onTerminate }: PageViewProps): ReactElement {
  const webViewRef = useRef<WebView<object>>(null);
  // `postMessage` arrives on different objects on the two platforms, so a request is a script.
  useImperativeHandle(ref, () => ({
    sendRequest: (requestId, request) =>
      webViewRef.current?.injectJavaScript(`receiveRequest(${requestId}, ${JSON.stringify(request)}); true;`),
  }));
  return (
    <View aria-hidden style={styles.container}>
      <WebView<object>
        ref={webViewRef}
        source={{ html }}
        originWhitelist={['*']}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={onTerminate}
        onRenderProcessGone={onTerminate}
        onContentProcessDidTerminate={onTerminate}
      />
    </View>
  );
}

export const pdfReader = createPdfReader(HiddenWebView, async () => new File(await getPageUri()).text());

const styles = StyleSheet.create({
  // iOS does not load a WebView that has no size or is not displayed.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});

import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { WebViewProps } from '../../src/services/web-view.tsx';
import { getSamplePageHtml } from './sample-pages.ts';

/** Shows bundled sample pages in a frame and runs injected scripts in them. It makes no request. */
export function WebView({ ref, initialUrl, ...handlers }: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [followedUrls, setFollowedUrls] = useState<string[]>([]);
  const url = followedUrls.at(-1) ?? initialUrl;

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => setFollowedUrls((urls) => urls.slice(0, -1)),
      loadUrl: (nextUrl) => setFollowedUrls((urls) => [...urls, nextUrl]),
      injectJavaScript(script) {
        const frameDocument = frameRef.current?.contentDocument;
        frameDocument?.head.append(Object.assign(frameDocument.createElement('script'), { text: script }));
      },
    }),
    [],
  );

  function handleLoad(): void {
    const frameWindow = frameRef.current?.contentWindow;
    if (!frameWindow || !navigator.onLine) return handlers.onError();
    const postMessage = (data: string): void => handlers.onMessage({ nativeEvent: { data } });
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage } });
    frameWindow.document.querySelectorAll('a').forEach((link) =>
      link.addEventListener('click', (event) => {
        event.preventDefault();
        if (handlers.onShouldStartLoadWithRequest({ url: link.href }))
          setFollowedUrls([...followedUrls, link.href]);
      }),
    );
    handlers.onNavigationStateChange({ url, canGoBack: followedUrls.length > 0 });
    handlers.onLoadProgress({ nativeEvent: { progress: 1 } });
  }

  return (
    <iframe
      key={followedUrls.length}
      ref={frameRef}
      title="Web page"
      srcDoc={getSamplePageHtml(url)}
      onLoad={handleLoad}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

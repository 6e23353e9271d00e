import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { createPdfReader } from '../../src/services/pdf/create-pdf-reader.tsx';
import { getPageUri } from '../../src/services/pdf/page-asset.ts';
import type { PageViewProps, PageWindow } from '../../src/services/pdf/page-protocol.ts';

/** Runs the phone's page, with its content security policy, in a hidden frame. */
function HiddenFrame({ ref, html, onMessage }: PageViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    sendRequest: (requestId, request) =>
      (frameRef.current?.contentWindow as PageWindow | null)?.receiveRequest(requestId, request),
  }));

  useEffect(() => {
    const frameWindow = frameRef.current?.contentWindow;
    if (!frameWindow) return;
    // A message of a WebView arrives in a later task, which lets the screen update between pages.
    Object.assign(frameWindow, {
      ReactNativeWebView: { postMessage: (json: string) => setTimeout(onMessage, 0, json) },
    });
    // Unlike `srcDoc`, writing keeps the window, so the page finds the bridge when it starts.
    frameWindow.document.write(html);
    frameWindow.document.close();
  }, [html, onMessage]);

  return <iframe ref={frameRef} title="PDF reader" hidden />;
}

export const pdfReader = createPdfReader(HiddenFrame, async () => (await fetch(await getPageUri())).text());

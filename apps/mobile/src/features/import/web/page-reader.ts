import { IMPORT_LIMITS } from '@setlist/song-formats';

import { createEmitter } from '../../../services/emitter.ts';
import type { Ids } from '../../../services/ids.ts';
import type { WebViewHandle } from '../../../services/web-view.tsx';

const RESPONSE_TIMEOUT_MS = 10_000;
/** One character over the limit, so that the parser refuses an oversized page instead of reading a part of it. */
const MAX_HTML_LENGTH = IMPORT_LIMITS.markupBytes + 1;

export interface PageReader {
  /** Resolves with the current markup of the page in `webView`. The page controls every character of it. */
  readHtml(webView: Pick<WebViewHandle, 'injectJavaScript'>): Promise<string>;
  /** Takes each message that the page posts. One that answers no pending `readHtml` is ignored. */
  handleMessage(message: string): void;
}

function buildReadScript(requestId: string): string {
  const html = `document.documentElement.outerHTML.slice(0, ${MAX_HTML_LENGTH})`;
  return `window.ReactNativeWebView.postMessage(${JSON.stringify(requestId)} + ${html}); true;`;
}

export function createPageReader(ids: Ids): PageReader {
  const messages = createEmitter<string>();
  return {
    handleMessage: messages.emit,
    readHtml: (webView) =>
      new Promise((resolve, reject) => {
        const requestId = ids.createId();
        const timer = setTimeout(() => {
          unsubscribe();
          reject(new Error(`The page did not respond within ${RESPONSE_TIMEOUT_MS} ms`));
        }, RESPONSE_TIMEOUT_MS);
        const unsubscribe = messages.subscribe((message) => {
          if (!message.startsWith(requestId)) return;
          unsubscribe();
          clearTimeout(timer);
          resolve(message.slice(requestId.length));
        });
        webView.injectJavaScript(buildReadScript(requestId));
      }),
  };
}

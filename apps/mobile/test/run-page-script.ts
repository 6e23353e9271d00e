import { runInNewContext } from 'node:vm';

/** Runs `script` as a WebView would in a page with the markup `html`, and returns the message that it posts. */
export function runPageScript(script: string, html: string) {
  let postedMessage = '';
  runInNewContext(script, {
    document: { documentElement: { outerHTML: html } },
    window: { ReactNativeWebView: { postMessage: (message: string) => (postedMessage = message) } },
  });
  return postedMessage;
}

import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';

import { createPageClient } from './page-client.ts';
import type { PageViewProps } from './page-protocol.ts';
import type { PdfReader } from './pdf-reader.ts';

/** Creates a reader that runs the page from `loadHtml` in `PageView`. */
export function createPdfReader(
  PageView: ComponentType<PageViewProps>,
  loadHtml: () => Promise<string>,
): PdfReader {
  const { openDocument, subscribe, getInstance } = createPageClient(loadHtml);

  function Host(): ReactElement | null {
    const instance = useSyncExternalStore(subscribe, getInstance);
    if (!instance) return null;
    const { attachView, receiveMessage, end } = instance.connection;
    return (
      <PageView
        key={instance.id}
        ref={attachView}
        html={instance.html}
        onMessage={receiveMessage}
        onTerminate={() => end('its process ended')}
      />
    );
  }

  return { Host, openDocument };
}

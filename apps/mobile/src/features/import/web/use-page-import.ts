import { importSongPage } from '@setlist/song-formats';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { useOpenEditor } from '../../../navigation/use-open-editor.ts';
import { useServices } from '../../../services/services-context.tsx';
import type { WebViewHandle } from '../../../services/web-view.tsx';
import { describeImportError } from '../../../components/import/describe-import-error.ts';
import { createPageReader } from './page-reader.ts';

interface PageImport {
  /** Opens the editor with the sheet of the page in `webView`. */
  importPage: (webView: WebViewHandle) => void;
  handleMessage: (message: string) => void;
  isPending: boolean;
  /** Why the page at `url` could not be imported. */
  failureMessage: string | undefined;
}

export function usePageImport(url: string): PageImport {
  const translate = useTranslate();
  const { ids } = useServices();
  const openEditor = useOpenEditor();
  const [pageReader] = useState(() => createPageReader(ids));
  const reading = useMutation({
    mutationFn: async (page: { url: string; webView: WebViewHandle }) =>
      importSongPage({ url: page.url, html: await pageReader.readHtml(page.webView) }) ?? null,
  });

  function getFailureMessage(): string | undefined {
    if (reading.variables?.url !== url) return undefined;
    if (reading.error) return describeImportError(reading.error, translate);
    return reading.data === null ? translate('import.web.noSheet') : undefined;
  }

  return {
    importPage: (webView) =>
      reading.mutate({ url, webView }, { onSuccess: (song) => song && openEditor({ source: 'web', song }) }),
    handleMessage: pageReader.handleMessage,
    isPending: reading.isPending,
    failureMessage: getFailureMessage(),
  };
}

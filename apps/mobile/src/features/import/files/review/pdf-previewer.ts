import { Mutex } from 'async-mutex';

import { openPdfFile } from '../../../../data/pages/encode-pages.ts';
import type { PickedFile } from '../../../../services/files/file-picker.ts';
import type { PageRenderer, PdfDocument, PdfReader } from '../../../../services/pdf/pdf-reader.ts';

export interface PdfPreviewer {
  /** Returns the same object for the same `file`. */
  getRenderer: (file: PickedFile) => PageRenderer;
  /** Rejects the pending renders and frees the open document. A later render opens it again. */
  close: () => void;
}

interface OpenFile {
  file: PickedFile;
  controller: AbortController;
  opening: Promise<PdfDocument>;
}

/** Renders the pages of many PDFs with only one of them open. The latest request runs first, since it is on screen. */
export function createPdfPreviewer(pdfReader: PdfReader): PdfPreviewer {
  const mutex = new Mutex();
  const renderers = new Map<PickedFile, PageRenderer>();
  let openFile: OpenFile | undefined;
  let requestCount = 0;

  function closeFile(): void {
    openFile?.controller.abort();
    // The render that opened the file reports a failure to open it.
    void openFile?.opening.then(
      (document) => document.close(),
      () => undefined,
    );
    openFile = undefined;
  }

  function getDocument(file: PickedFile): Promise<PdfDocument> {
    if (openFile?.file !== file) {
      closeFile();
      const controller = new AbortController();
      openFile = { file, controller, opening: openPdfFile(file, pdfReader, controller.signal) };
    }
    return openFile.opening;
  }

  function createRenderer(file: PickedFile): PageRenderer {
    return {
      renderPage: (pageIndex, options) =>
        mutex.runExclusive(async () => {
          try {
            return await (await getDocument(file)).renderPage(pageIndex, options);
          } catch (error) {
            // The WebView of the document may have ended.
            closeFile();
            throw error;
          }
        }, ++requestCount),
    };
  }

  return {
    getRenderer(file) {
      const renderer = renderers.get(file) ?? createRenderer(file);
      renderers.set(file, renderer);
      return renderer;
    },
    close() {
      mutex.cancel();
      closeFile();
    },
  };
}

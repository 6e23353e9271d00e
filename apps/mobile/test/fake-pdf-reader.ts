import { ImportError, type ImportErrorCode, type PdfPage } from '@setlist/song-formats';
import type { PdfReader } from '../src/services/pdf/pdf-reader.ts';

const FAKE_HEADER = '%PDF-fake ';

/** Returns the content of a file that the fake reader opens with `pages`, or fails to open with that code. */
export function buildFakePdf(pages: readonly PdfPage[] | ImportErrorCode): string {
  return FAKE_HEADER + JSON.stringify(pages);
}

/** Opens the files of `buildFakePdf`; any other is damaged. An image's bytes name its file, page and width. */
export function createFakePdfReader() {
  const pdfReader: PdfReader & { openDocumentCount: number } = {
    openDocumentCount: 0,
    Host: () => null,
    async openDocument({ fileName, bytes }, signal) {
      const text = new TextDecoder().decode(bytes);
      const pages = text.startsWith(FAKE_HEADER) ? JSON.parse(text.slice(FAKE_HEADER.length)) : 'damaged';
      if (typeof pages === 'string') throw new ImportError(pages as ImportErrorCode, fileName);
      pdfReader.openDocumentCount++;
      return {
        pageCount: pages.length,
        async readPage(pageIndex) {
          signal.throwIfAborted();
          return pages[pageIndex];
        },
        async renderPage(pageIndex, { width }) {
          signal.throwIfAborted();
          const height = Math.round((width * pages[pageIndex].height) / pages[pageIndex].width);
          return { bytes: new TextEncoder().encode(`${fileName} ${pageIndex} ${width}`), width, height };
        },
        close: () => void pdfReader.openDocumentCount--,
      };
    },
  };
  return pdfReader;
}

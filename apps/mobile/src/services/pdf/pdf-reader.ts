import type { ImportFile, PdfPage } from '@setlist/song-formats';
import type { ComponentType } from 'react';

import type { RenderOptions } from './page-protocol.ts';

interface PageImage {
  /** A JPEG. */
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Its methods reject with an `ImportError`, or with the reason of the signal that it was opened with. */
export interface PdfDocument {
  pageCount: number;
  readPage(pageIndex: number): Promise<PdfPage>;
  renderPage(pageIndex: number, options: RenderOptions): Promise<PageImage>;
  /** Frees the document's memory. It must be called, also after a failure or an abort. */
  close(): void;
}

export type PageRenderer = Pick<PdfDocument, 'renderPage'>;

export interface PdfReader {
  /** The hidden view in which pdf.js runs. It is mounted once, and is empty while no document is in use. */
  Host: ComponentType;
  /**
   * @throws ImportError with code `pdfLocked`, `damaged`, `tooLarge`, `tooManyPages`, `pdfReaderOutdated` or
   * `pdfReaderNotResponding`.
   */
  openDocument(file: ImportFile, signal: AbortSignal): Promise<PdfDocument>;
}

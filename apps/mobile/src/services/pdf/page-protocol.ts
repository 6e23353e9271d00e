import type { PdfPage } from '@setlist/song-formats';

// The messages between the app and the page in apps/mobile/pdf-page. The page answers each request once.

/** The page answers this id unasked, when it is ready or has failed to start. */
export const START_REQUEST_ID = 0;

export interface RenderOptions {
  /** In pixels. The image is narrower if it would exceed 4 megapixels. */
  width: number;
  /** The JPEG quality from 0 to 1; 0.8 by default. */
  quality?: number;
}

export interface EncodedImage {
  base64: string;
  width: number;
  height: number;
}

export type DocumentRequest =
  | { type: 'writeChunk'; byteCount: number; offset: number; base64: string }
  | { type: 'open' }
  | { type: 'readPage'; pageIndex: number }
  | ({ type: 'renderPage'; pageIndex: number } & RenderOptions)
  | { type: 'close' };

export type PageRequest = DocumentRequest & { documentId: number };

export interface PageResults {
  writeChunk: null;
  /** The page count. */
  open: number;
  readPage: PdfPage;
  renderPage: EncodedImage;
  close: null;
}

export type PageFailureCode = 'pdfLocked' | 'damaged' | 'pdfReaderOutdated' | 'pdfReaderNotResponding';

export type PageMessage =
  | { type: 'result'; requestId: number; result: unknown }
  | { type: 'failure'; requestId: number; code: PageFailureCode; detail: string };

export interface PageWindow {
  ReactNativeWebView: { postMessage(json: string): void };
  receiveRequest(requestId: number, request: PageRequest): void;
}

export interface PageViewHandle {
  sendRequest(requestId: number, request: PageRequest): void;
}

/** The props of the component that loads and runs the page: a WebView on a phone. */
export interface PageViewProps {
  ref: (handle: PageViewHandle | null) => void;
  html: string;
  onMessage: (json: string) => void;
  /** The page failed to load, or the system ended its process. */
  onTerminate: () => void;
}

// The script of the page in the hidden WebView. It answers the requests of src/services/pdf/page-protocol.ts.
import './polyfills.ts';
// Importing the worker's code makes pdf.js run it in the page, so no Worker is started.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { decodeBase64 } from '../src/services/pdf/base64.ts';
import {
  START_REQUEST_ID,
  type PageMessage,
  type PageRequest,
  type PageWindow,
} from '../src/services/pdf/page-protocol.ts';
import { extractPage } from './extract-page.ts';
import { loadDocument } from './load-document.ts';
import { renderPage } from './render-page.ts';

/** The image decoders and symbol fonts of pdf.js in Base64, by file name. build-page.cjs defines it. */
declare const EMBEDDED_FILES: Readonly<Record<string, string>>;

/** One page with one letter. pdf.js rebuilds the missing cross-reference table. */
const SELF_TEST_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 20 20] /Contents 4 0 R
/Resources <</Font <</F <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length 28>> stream
BT /F 12 Tf 5 5 Td (G) Tj ET
endstream endobj
trailer <</Root 1 0 R>>`;

class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = EMBEDDED_FILES[filename];
    if (base64 === undefined) throw new Error(`${filename} is not embedded in the page`);
    return decodeBase64(base64);
  }
}

const pageWindow = window as unknown as PageWindow;
const uploads = new Map<number, Uint8Array>();
const documents = new Map<number, PDFDocumentLoadingTask>();

function sendMessage(message: PageMessage): void {
  pageWindow.ReactNativeWebView.postMessage(JSON.stringify(message));
}

async function getPage(documentId: number, pageIndex: number): Promise<PDFPageProxy> {
  const task = documents.get(documentId);
  if (!task) throw new Error(`documentId ${documentId} is not open`);
  return (await task.promise).getPage(pageIndex + 1);
}

async function handleRequest(request: PageRequest): Promise<unknown> {
  const { documentId } = request;
  switch (request.type) {
    case 'writeChunk': {
      const bytes = uploads.get(documentId) ?? new Uint8Array(request.byteCount);
      bytes.set(decodeBase64(request.base64), request.offset);
      uploads.set(documentId, bytes);
      return null;
    }
    case 'open': {
      const task = loadDocument(uploads.get(documentId) ?? new Uint8Array(), EmbeddedDataFactory);
      uploads.delete(documentId);
      documents.set(documentId, task);
      return (await task.promise).numPages;
    }
    case 'readPage':
      return extractPage(await getPage(documentId, request.pageIndex));
    case 'renderPage':
      return renderPage(await getPage(documentId, request.pageIndex), request);
    case 'close':
      uploads.delete(documentId);
      await documents.get(documentId)?.destroy();
      documents.delete(documentId);
      return null;
  }
}

/** Fails in a WebView that lacks a feature of pdf.js, whose errors would otherwise be blamed on each file. */
async function runSelfTest(): Promise<void> {
  const task = loadDocument(new TextEncoder().encode(SELF_TEST_PDF), EmbeddedDataFactory);
  const page = await (await task.promise).getPage(1);
  const { glyphs } = await extractPage(page);
  if (glyphs.length !== 1) throw new Error(`The self-test expected 1 glyph, received ${glyphs.length}`);
  await renderPage(page, { width: 1 });
  await task.destroy();
}

pageWindow.receiveRequest = (requestId, request) =>
  void handleRequest(request).then(
    (result) => sendMessage({ type: 'result', requestId, result }),
    (error: Error) => {
      const code = error.name === 'PasswordException' ? 'pdfLocked' : 'damaged';
      sendMessage({ type: 'failure', requestId, code, detail: String(error) });
    },
  );

runSelfTest().then(
  () => sendMessage({ type: 'result', requestId: START_REQUEST_ID, result: null }),
  (error: Error) =>
    sendMessage({
      type: 'failure',
      requestId: START_REQUEST_ID,
      code: 'pdfReaderOutdated',
      detail: String(error),
    }),
);

import { getDocument, VerbosityLevel, type PDFDocumentLoadingTask } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Starts to parse `bytes`, which pdf.js takes over. `BinaryDataFactory` supplies its decoders and fonts. */
export function loadDocument(bytes: Uint8Array, BinaryDataFactory?: object): PDFDocumentLoadingTask {
  return getDocument({
    data: bytes,
    BinaryDataFactory,
    fontExtraProperties: true,
    verbosity: VerbosityLevel.ERRORS,
  });
}

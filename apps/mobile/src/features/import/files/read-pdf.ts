import {
  ImportError,
  importPdfTextInSteps,
  readPageText,
  type ImportFile,
  type PageText,
  type PdfImportResult,
} from '@setlist/song-formats';

import { runSteps, type TaskOptions } from '../../../data/run-steps.ts';
import type { PdfReader } from '../../../services/pdf/pdf-reader.ts';

/** The part of the progress bar that the extraction fills. The rest is the search for songs. */
const EXTRACTION_FRACTION = 0.8;

/** Reduces each page as it arrives, so that the glyphs of only one are in memory. */
async function extractPageTexts(
  file: ImportFile,
  pdfReader: PdfReader,
  { signal, onProgress }: TaskOptions<number>,
): Promise<PageText[]> {
  const document = await pdfReader.openDocument(file, signal);
  try {
    const pages: PageText[] = [];
    for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
      pages.push(readPageText(await document.readPage(pageIndex)));
      onProgress((EXTRACTION_FRACTION * pages.length) / document.pageCount);
    }
    return pages;
  } finally {
    document.close();
  }
}

/** Finds the songs of a PDF, and reports its progress from 0 to 1. It rejects only when `signal` aborts. */
export async function readPdf(
  file: ImportFile,
  pdfReader: PdfReader,
  options: TaskOptions<number>,
): Promise<PdfImportResult> {
  const { signal, onProgress } = options;
  try {
    const pages = await extractPageTexts(file, pdfReader, options);
    if (pages.length === 0) throw new ImportError('empty', file.fileName);
    return await runSteps(importPdfTextInSteps(file.fileName, pages), {
      signal,
      onProgress: ({ completedCount, totalCount }) =>
        onProgress(EXTRACTION_FRACTION + ((1 - EXTRACTION_FRACTION) * completedCount) / totalCount),
    });
  } catch (cause) {
    signal.throwIfAborted();
    const error =
      cause instanceof ImportError ? cause : new ImportError('unreadable', file.fileName, { cause });
    return { songs: [], unreadPageIndexes: [], failures: [error] };
  }
}

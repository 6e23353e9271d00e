import type { SongPage } from '@setlist/protocol';
import {
  buildScanDraft,
  ImportError,
  importPdfTextInSteps,
  listPageRanges,
  readPageText,
  type ImportFile,
  type PageRange,
  type PageText,
  type SongDraft,
} from '@setlist/song-formats';

import { encodePdfPage } from '../../../data/pages/encode-pages.ts';
import { runSteps, type TaskOptions } from '../../../data/run-steps.ts';
import type { PdfDocument, PdfReader } from '../../../services/pdf/pdf-reader.ts';
import type { PageImage } from '../../../sync/attachments/page-files.ts';

/** The part of the progress bar that the extraction fills. The rest is the search for songs. */
const EXTRACTION_FRACTION = 0.8;

export interface PdfContents {
  /** A scan has no body, and `pages` holds only its first page. The others are stored when it is saved. */
  songs: (SongDraft & { pageRange: PageRange })[];
  failures: ImportError[];
  pageCount: number;
}

interface PdfOptions extends TaskOptions<number> {
  storeImage: (image: PageImage) => Promise<SongPage>;
}

/** Reduces each page as it arrives, so that the glyphs of only one are in memory. */
async function extractPageTexts(document: PdfDocument, { onProgress }: PdfOptions): Promise<PageText[]> {
  const pages: PageText[] = [];
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    pages.push(readPageText(await document.readPage(pageIndex)));
    onProgress((EXTRACTION_FRACTION * pages.length) / document.pageCount);
  }
  return pages;
}

async function readDocument(
  document: PdfDocument,
  fileName: string,
  options: PdfOptions,
): Promise<PdfContents> {
  const { signal, onProgress, storeImage } = options;
  const { pageCount } = document;
  if (pageCount === 0) throw new ImportError('empty', fileName);
  const steps = importPdfTextInSteps(fileName, await extractPageTexts(document, options));
  const { songs, unreadPageIndexes, failures } = await runSteps(steps, {
    signal,
    onProgress: ({ completedCount, totalCount }) =>
      onProgress(EXTRACTION_FRACTION + ((1 - EXTRACTION_FRACTION) * completedCount) / totalCount),
  });
  for (const pageRange of listPageRanges(unreadPageIndexes)) {
    try {
      const scan = buildScanDraft(fileName, pageRange, pageCount);
      // The hash of the first page finds a scan that is in the library under another title.
      const firstPage = await storeImage(await encodePdfPage(document, pageRange.firstIndex, fileName));
      songs.push({ ...scan, pages: [firstPage], pageRange });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      failures.push(error);
    }
  }
  return { songs, failures, pageCount };
}

/** Finds the songs and scans of a PDF, and reports its progress from 0 to 1. It rejects only when `signal` aborts. */
export async function readPdf(
  file: ImportFile,
  pdfReader: PdfReader,
  options: PdfOptions,
): Promise<PdfContents> {
  let document: PdfDocument | undefined;
  try {
    document = await pdfReader.openDocument(file, options.signal);
    return await readDocument(document, file.fileName, options);
  } catch (cause) {
    options.signal.throwIfAborted();
    const error =
      cause instanceof ImportError ? cause : new ImportError('unreadable', file.fileName, { cause });
    return { songs: [], failures: [error], pageCount: 0 };
  } finally {
    document?.close();
  }
}

import type { SongPage } from '@setlist/protocol';
import { ImportError, type SongDraft } from '@setlist/song-formats';
import { range } from 'es-toolkit/math/range';

import { encodePdfPage, openPdfFile } from '../../../data/pages/encode-pages.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import type { PdfReader } from '../../../services/pdf/pdf-reader.ts';
import type { PageImage } from '../../../sync/attachments/page-files.ts';
import type { SongCandidate } from './import-review.ts';

export interface PageTarget {
  pdfReader: PdfReader;
  storeImage: (image: PageImage) => Promise<SongPage>;
}

interface StoreOptions {
  signal: AbortSignal;
  onPageStored: () => void;
  /** Receives a song once all its pages are stored. */
  saveSong: (candidate: SongCandidate, pages: SongPage[]) => Promise<void>;
}

/** Returns the indexes of the PDF pages that `candidate` keeps and that are not stored yet. */
export function listPendingPageIndexes({ song, origin: { pdf }, content }: SongCandidate): number[] {
  if (!pdf || content === 'text') return [];
  return range(pdf.pageRange.firstIndex + (song.pages?.length ?? 0), pdf.pageRange.lastIndex + 1);
}

/** Returns the song to save for `candidate`, whose pending pages were stored as `storedPages`. */
export function buildFinalSong({ song, content }: SongCandidate, storedPages: SongPage[] = []): SongDraft {
  return {
    ...song,
    body: content === 'pages' ? '' : song.body,
    pages: [...(song.pages ?? []), ...storedPages],
  };
}

async function storeFilePages(
  { pdfReader, storeImage }: PageTarget,
  file: PickedFile,
  candidates: readonly SongCandidate[],
  { signal, onPageStored, saveSong }: StoreOptions,
): Promise<void> {
  const document = await openPdfFile(file, pdfReader, signal);
  try {
    for (const candidate of candidates) {
      const pages: SongPage[] = [];
      for (const pageIndex of listPendingPageIndexes(candidate)) {
        pages.push(await storeImage(await encodePdfPage(document, pageIndex, file.fileName)));
        onPageStored();
      }
      await saveSong(candidate, pages);
    }
  } finally {
    document.close();
  }
}

/**
 * Renders and stores the pending pages of `candidates`, with one file and one page in memory at a time. Resolves with
 * the error of each file that failed, whose remaining songs are not saved. An abort ends it early without an error.
 */
export async function storePdfPages(
  target: PageTarget,
  candidates: readonly SongCandidate[],
  options: StoreOptions,
): Promise<ImportError[]> {
  const failures: ImportError[] = [];
  for (const file of new Set(candidates.flatMap(({ origin }) => origin.pdf?.file ?? []))) {
    const fileCandidates = candidates.filter(({ origin }) => origin.pdf?.file === file);
    try {
      await storeFilePages(target, file, fileCandidates, options);
    } catch (error) {
      if (options.signal.aborted) break;
      if (!(error instanceof ImportError)) throw error;
      failures.push(error);
    }
  }
  return failures;
}

import { LIMITS } from '@setlist/protocol';

import { buildDraft, ensureTitle } from '../draft/song-draft.ts';
import { ImportError } from '../import-error.ts';
import type { SongDraft } from '../types.ts';
import { assignNames } from './song/heading.ts';
import { parseFileName } from './song/title-text.ts';
import type { PageRange } from './types.ts';

/** Returns the runs of consecutive numbers in `pageIndexes`, which is sorted. */
export function listPageRanges(pageIndexes: readonly number[]): PageRange[] {
  const ranges: PageRange[] = [];
  for (const pageIndex of pageIndexes) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastIndex === pageIndex - 1) lastRange.lastIndex = pageIndex;
    else ranges.push({ firstIndex: pageIndex, lastIndex: pageIndex });
  }
  return ranges;
}

export function countPages({ firstIndex, lastIndex }: PageRange): number {
  return lastIndex - firstIndex + 1;
}

/** @example formatPageNumbers({ firstIndex: 2, lastIndex: 3 }) // '3–4' */
function formatPageNumbers({ firstIndex, lastIndex }: PageRange): string {
  return firstIndex === lastIndex ? `${firstIndex + 1}` : `${firstIndex + 1}–${lastIndex + 1}`;
}

/**
 * Returns a song without text for `pageRange` of a PDF that has `filePageCount` pages. A whole file takes its title,
 * artist and key from `fileName`. A part of a file is named after the file and its page numbers.
 * @throws ImportError if the range has more pages than a song can, or the name holds no title.
 */
export function buildScanDraft(fileName: string, pageRange: PageRange, filePageCount: number): SongDraft {
  if (countPages(pageRange) > LIMITS.pagesPerSong)
    throw new ImportError('tooManyScannedPages', fileName, { limit: LIMITS.pagesPerSong });
  const isWholeFile = countPages(pageRange) === filePageCount;
  const file = parseFileName(fileName);
  const fields = isWholeFile ? { ...assignNames(file, file, []), ...file.fields } : {};
  const draft = ensureTitle(buildDraft({ fields, lines: [] }, 'soundingKey', fileName), fileName);
  if (isWholeFile) return draft;
  const suffix = ` (${formatPageNumbers(pageRange)})`;
  return { ...draft, title: draft.title.slice(0, LIMITS.songTitleLength - suffix.length) + suffix };
}

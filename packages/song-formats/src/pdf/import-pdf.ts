import { ImportError } from '../import-error.ts';
import type { Progress } from '../types.ts';
import { buildLines, isIndexPage } from './document/build-lines.ts';
import { markNumberedTitles } from './document/numbered-titles.ts';
import { findRepeatedKeys, listMarginKeys, removeRunningLines } from './document/running-lines.ts';
import { splitSongs } from './document/split-songs.ts';
import { countMatches } from './lists.ts';
import { readPageText } from './page/read-page-text.ts';
import { bracketInlineChords } from './song/inline-chords.ts';
import { isSong, readSong } from './song/read-song.ts';
import type { Line, PageText, PdfPage, PdfSongDraft } from './types.ts';

export interface PdfImportResult {
  /** Empty when the file has no sheet as text, and can only be kept as pages. */
  songs: PdfSongDraft[];
  /** The pages to keep as images: all of them if no song was found, and else the scans and staff notation. */
  unreadPageIndexes: number[];
  /** The songs that were found and could not be read. */
  failures: ImportError[];
}

/** The margins, the lines, the boundaries of the songs, and the songs. */
const PASS_COUNT = 4;

const SONG_NUMBER_PATTERN = /^\d+ (?=\S)/;

/** One title can start with a number, as `500 Miles` does. If most titles do, the book numbers its songs. */
function removeSongNumbers(songs: PdfSongDraft[]): PdfSongDraft[] {
  const numberedCount = countMatches(songs, (song) => SONG_NUMBER_PATTERN.test(song.title));
  if (numberedCount <= Math.max(1, songs.length / 2)) return songs;
  return songs.map((song) => ({ ...song, title: song.title.replace(SONG_NUMBER_PATTERN, '') }));
}

/**
 * Finds the songs in `pages`, which come from `readPageText`. A step handles one page or one song, so the caller can
 * pause between steps to keep the screen responsive.
 */
export function* importPdfTextInSteps(
  fileName: string,
  pages: readonly PageText[],
): Generator<Progress, PdfImportResult> {
  const getProgress = (passIndex: number, pageIndex: number): Progress => ({
    completedCount: passIndex * pages.length + pageIndex + 1,
    totalCount: PASS_COUNT * pages.length,
  });

  const keysByPage: string[][] = [];
  for (const [pageIndex, page] of pages.entries()) {
    if (page.phrases.length > 0) keysByPage.push(listMarginKeys(page));
    yield getProgress(0, pageIndex);
  }
  const repeatedKeys = findRepeatedKeys(keysByPage);

  const lines: Line[] = [];
  const runningLinesByPage: Line[][] = [];
  for (const [pageIndex, page] of pages.entries()) {
    const { bodyPhrases, headerPhrases } = removeRunningLines(page, repeatedKeys);
    runningLinesByPage.push(buildLines(headerPhrases, pageIndex, page).filter((line) => line.fontScale >= 1));
    const pageLines = buildLines(bodyPhrases, pageIndex, page);
    if (!isIndexPage(pageLines)) lines.push(...bracketInlineChords(pageLines));
    yield getProgress(1, pageIndex);
  }

  const songLines: Line[][] = [];
  for (const candidate of splitSongs(markNumberedTitles(lines))) {
    if (isSong(candidate, pages)) songLines.push(candidate);
    yield getProgress(2, candidate.at(-1)?.pageIndex ?? 0);
  }

  const result: PdfImportResult = {
    songs: [],
    unreadPageIndexes: pages.flatMap((page, pageIndex) =>
      page.isImage || songLines.length === 0 ? pageIndex : [],
    ),
    failures: [],
  };
  for (const song of songLines) {
    try {
      const runningLines = runningLinesByPage[song[0]?.pageIndex ?? 0] ?? [];
      result.songs.push(readSong(song, { fileName, isOnlySong: songLines.length === 1, runningLines }));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      result.failures.push(error);
    }
    yield getProgress(3, song.at(-1)?.pageIndex ?? 0);
  }
  return { ...result, songs: removeSongNumbers(result.songs) };
}

/** Finds the songs in the glyphs of a PDF in one call. */
export function importPdfPages({
  fileName,
  pages,
}: {
  fileName: string;
  pages: readonly PdfPage[];
}): PdfImportResult {
  const steps = importPdfTextInSteps(fileName, pages.map(readPageText));
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

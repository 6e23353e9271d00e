import { countMatches, getQuantile } from '../lists.ts';
import { hasLyricWord } from '../phrases.ts';
import type { Phrase, Word } from '../types.ts';

const MIN_COLUMN_WIDTH_EMS = 7;
const MIN_PHRASE_COUNT = 3;
const MIN_LYRIC_COUNT = 4;
const MAX_INDENT_EMS = 3;
const MIN_EDGE_SHARE = 0.1;
/** Each phrase that crosses a gutter lowers its score by about this share. */
const CROSSING_PENALTY = 0.1;
const MAX_COLUMN_COUNT = 5;
/** Candidate gutters are tried at this resolution, in points. */
const GUTTER_STEP = 3;

interface Item {
  phrase: Phrase;
  isLyric: boolean;
}

/** A horizontal strip of a page. It has two columns, or else all its items are in `left`. */
interface Band {
  left: Item[];
  right: Item[];
}

function countLyrics(items: readonly Item[]): number {
  return countMatches(items, (item) => item.isLyric);
}

function getDrawIndex(items: readonly Item[], quantile: number): number {
  return (
    getQuantile(
      items.map((item) => item.phrase.drawIndex),
      quantile,
    ) ?? 0
  );
}

/**
 * Backing vocals, repeat marks and labels also stand beside lyrics, but they are drawn line by line and have no
 * chords. A column is drawn after the one to its left, or has chords of its own.
 */
function hasTwoColumns({ left, right }: Band): boolean {
  if (Math.min(left.length, right.length) < MIN_PHRASE_COUNT) return false;
  const leftLyrics = left.filter((item) => item.isLyric);
  const rightLyrics = right.filter((item) => item.isLyric);
  const lyricCount = Math.min(leftLyrics.length, rightLyrics.length);
  if (lyricCount < MIN_LYRIC_COUNT) return lyricCount > 0 && getDrawIndex(right, 0) > getDrawIndex(left, 1);
  if (getDrawIndex(rightLyrics, 0.4) > getDrawIndex(leftLyrics, 0.8)) return true;
  const chordCount = Math.min(left.length - leftLyrics.length, right.length - rightLyrics.length);
  return chordCount >= MIN_LYRIC_COUNT && rightLyrics.length > leftLyrics.length / 3;
}

/** Moves the right end of a heading, such as a key at the right margin, to the left column, which has its title. */
function joinHeading({ left, right }: Band): Band {
  const bodyIndex = left.findIndex((item) => !item.isLyric);
  const bodyStart = left[bodyIndex]?.phrase;
  const isInHeading = ({ phrase }: Item): boolean =>
    bodyStart !== undefined && phrase.y < bodyStart.y && phrase.drawIndex < bodyStart.drawIndex;
  const isDrawnByColumn = getDrawIndex(right, 0.2) > getDrawIndex(left, 0.8);
  if (!isDrawnByColumn) return { left, right };
  return { left: [...left, ...right.filter(isInHeading)], right: right.filter((item) => !isInHeading(item)) };
}

/** Splits `items`, which are sorted by `y`, at each one that crosses `gutterX`, such as a centered title. */
function splitBands(items: readonly Item[], gutterX: number): Band[] {
  const lastRightY = items.findLast(({ phrase }) => phrase.left >= gutterX)?.phrase.y ?? 0;
  let band: Band = { left: [], right: [] };
  const bands = [band];
  for (const item of items) {
    const { left, right, y, drawIndex } = item.phrase;
    // A long line of the left column can overflow the gutter. It is drawn before the right column.
    const isOverflow = y <= lastRightY && drawIndex < (band.right.at(-1)?.phrase.drawIndex ?? -1);
    if (left >= gutterX) band.right.push(item);
    else if (right <= gutterX || isOverflow) band.left.push(item);
    else bands.push({ left: [item], right: [] }, (band = { left: [], right: [] }));
  }
  return bands.map((each) =>
    hasTwoColumns(each) ? joinHeading(each) : { left: [...each.left, ...each.right], right: [] },
  );
}

/** Returns whether a column starts at `gutterX`. A centered title can start anywhere in the gap before it. */
function isColumnEdge(items: readonly Item[], gutterX: number): boolean {
  const rightItems = items.filter(({ phrase }) => phrase.left >= gutterX);
  const edgeCount = countMatches(
    rightItems,
    ({ phrase }) => phrase.left < gutterX + MAX_INDENT_EMS * phrase.fontSize,
  );
  return edgeCount >= MIN_EDGE_SHARE * rightItems.length;
}

/** Returns the bands for the gutter that has the most lyrics to its right, or undefined for one column. */
function findBestBands(items: readonly Item[]): Band[] | undefined {
  const lyrics = items.filter((item) => item.isLyric).map((item) => item.phrase);
  const textLeft = Math.min(...lyrics.map((phrase) => phrase.left));
  const minGutterX =
    textLeft +
    MIN_COLUMN_WIDTH_EMS *
      (getQuantile(
        lyrics.map((phrase) => phrase.fontSize),
        0.5,
      ) ?? 0);
  const maxGutterX = Math.max(...lyrics.map((phrase) => phrase.left));
  const gutterXs = new Set(
    items
      .filter(({ phrase }) => phrase.left >= minGutterX && phrase.left <= maxGutterX)
      .map(({ phrase }) => Math.floor(phrase.left / GUTTER_STEP) * GUTTER_STEP),
  );

  let bestBands: Band[] | undefined;
  let bestScore = 0;
  // From the right, so that a tie leaves the chords that trail a line in the left column.
  for (const gutterX of [...gutterXs].sort((first, second) => second - first)) {
    if (!isColumnEdge(items, gutterX)) continue;
    const bands = splitBands(items, gutterX);
    const rightLyricCount = bands.reduce((count, band) => count + countLyrics(band.right), 0);
    const crossingCount = countMatches(
      items,
      ({ phrase }) => phrase.left < gutterX && phrase.right > gutterX,
    );
    const score = rightLyricCount / (1 + CROSSING_PENALTY * crossingCount);
    if (score > bestScore) [bestBands, bestScore] = [bands, score];
  }
  return bestBands;
}

function splitItems(items: readonly Item[], maxColumnCount: number): Item[][] {
  const bands = maxColumnCount > 1 ? findBestBands(items) : undefined;
  if (!bands) return [[...items]];
  const columns: Item[][] = [];
  let fullWidthItems: Item[] = [];
  for (const { left, right } of bands) {
    fullWidthItems.push(...left);
    if (right.length === 0) continue;
    columns.push(fullWidthItems, ...splitItems(right, maxColumnCount - 1));
    fullWidthItems = [];
  }
  return [...columns, fullWidthItems].filter((column) => column.length > 0);
}

function getLeft(words: readonly Word[]): number {
  return words.reduce((left, word) => Math.min(left, word.left), Infinity);
}

/**
 * Returns the words of each column of `phrases` in reading order. Every column is moved to the left edge of the
 * first, so that chords at the end of one stay over their lyrics at the start of the next.
 */
export function splitColumns(phrases: readonly Phrase[]): Word[][] {
  const items = phrases.map((phrase) => ({ phrase, isLyric: hasLyricWord(phrase) }));
  const columns = splitItems(items, MAX_COLUMN_COUNT).map((column) =>
    column.flatMap((item) => item.phrase.words),
  );
  const firstLeft = getLeft(columns[0] ?? []);
  return columns.map((words) => {
    const offset = getLeft(words) - firstLeft;
    if (offset === 0) return words;
    return words.map((word) => ({
      ...word,
      xs: word.xs.map((x) => x - offset),
      left: word.left - offset,
      right: word.right - offset,
    }));
  });
}

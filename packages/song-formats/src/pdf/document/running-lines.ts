import { parseSheet } from '@setlist/chords';

import { parseHeaderLine } from '../../readers/text/header-line.ts';
import { MIN_HEADING_SCALE } from '../line-kinds.ts';
import { groupRows } from '../phrases.ts';
import type { PageText, Phrase } from '../types.ts';

// Running lines are the headers and footers of a document, which belong to no song.

/** Small print, such as a licence, can have more rows. */
const MAX_MARGIN_ROW_COUNT = 3;
const MARGIN_FRACTION = 0.15;
/** A title with a date in it stands below this. */
const HEADER_FRACTION = 0.065;
const MIN_SEPARATION_EMS = 1.8;
const MAX_SMALL_PRINT_SCALE = 0.92;
/** Odd and even pages of a book can have different running lines. */
const MIN_BOOK_PAGE_SHARE = 0.4;
const MIN_BOOK_PAGE_COUNT = 8;
const PAGE_NUMBER_PATTERN =
  /^[-–—[( ]*(?:p[aá]g(?:e|ina|\.)? ?)?\d{1,4}(?: ?(?:\/|of|de) ?\d{1,4})?[-–—\]) ]*$/i;
const PAGE_LABEL_PATTERN =
  /\b(?:page|p[aá]gina|p[aá]g\.|p\.|seite|folha|hoja) ?\d|\| \d+$|\d (?:of|de) \d+$/i;
/** What a program adds when it prints: a page count, an address or a date. */
const IMPRINT_PATTERNS = [
  PAGE_LABEL_PATTERN,
  /https?:|file:\/|www\.|\w\.(?:com|org|net)\b|about:blank/i,
  /\b\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}\b/,
];

interface MarginRow {
  phrases: readonly Phrase[];
  isFooter: boolean;
  /** True if a blank line or more separates this row, or one further in, from the rest of the page. */
  isSetApart: boolean;
}

function isImprint({ text }: Phrase): boolean {
  return IMPRINT_PATTERNS.some((pattern) => pattern.test(text));
}

function isSmallPrint(phrases: readonly Phrase[], page: PageText): boolean {
  return phrases.every((phrase) => phrase.fontSize < MAX_SMALL_PRINT_SCALE * page.bodyFontSize);
}

/** An imprint is tested first, because the `AM` after a time is also a chord. */
function isSheetText(phrase: Phrase): boolean {
  return !isImprint(phrase) && parseSheet(phrase.text)[0]?.kind !== 'lyrics';
}

/** `rows` start at the top or the bottom edge of `page`. The result ends before the first chord or label. */
function listEdgeRows(
  rows: readonly [Phrase, ...Phrase[]][],
  page: PageText,
  isFooter: boolean,
): MarginRow[] {
  const marginRows: MarginRow[] = [];
  for (const [index, phrases] of rows.entries()) {
    const { y } = phrases[0];
    if ((isFooter ? page.height - y : y) > MARGIN_FRACTION * page.height) break;
    if (index >= MAX_MARGIN_ROW_COUNT && !isSmallPrint(phrases, page)) break;
    if (phrases.every(isSheetText)) break;
    marginRows.push({ phrases, isFooter, isSetApart: false });
    const distance = Math.abs((rows[index + 1]?.[0].y ?? Infinity) - y);
    if (distance > MIN_SEPARATION_EMS * page.bodyFontSize)
      for (const row of marginRows) row.isSetApart = true;
  }
  return marginRows;
}

function listMargins(page: PageText): [header: MarginRow[], footer: MarginRow[]] {
  const rows = groupRows(page.phrases);
  return [listEdgeRows(rows, page, false), listEdgeRows([...rows].reverse(), page, true)];
}

/** Page numbers are ignored, but not the number in a heading such as `Psalm 23`. */
function getRepetitionKey({ text, y, fontSize }: Phrase, page: PageText): string {
  const isTitle = fontSize >= MIN_HEADING_SCALE * page.bodyFontSize && !PAGE_LABEL_PATTERN.test(text);
  return `${Math.round(y / 4)} ${isTitle ? text : text.replace(/\d+/g, '0')}`;
}

/** Returns a key for each phrase in the margins of `page`. Equal keys are equal text at an equal height. */
export function listMarginKeys(page: PageText): string[] {
  const phrases = listMargins(page).flatMap((rows) => rows.flatMap((row) => row.phrases));
  return [...new Set(phrases.map((phrase) => getRepetitionKey(phrase, page)))];
}

/** Returns the keys that are on most pages, given the `listMarginKeys` of each page that has text. */
export function findRepeatedKeys(keysByPage: readonly (readonly string[])[]): Set<string> {
  const pageCounts = new Map<string, number>();
  for (const key of keysByPage.flat()) pageCounts.set(key, (pageCounts.get(key) ?? 0) + 1);
  const pageShare = keysByPage.length >= MIN_BOOK_PAGE_COUNT ? MIN_BOOK_PAGE_SHARE : 0.5;
  const maxUnrepeatedCount = Math.max(1, pageShare * keysByPage.length);
  return new Set(
    [...pageCounts].filter(([, pageCount]) => pageCount > maxUnrepeatedCount).map(([key]) => key),
  );
}

export interface SplitPage {
  bodyPhrases: Phrase[];
  /** The repeated phrases at the top, which hold the title when a document of one song repeats it. */
  headerPhrases: Phrase[];
}

/** Returns whether `row` is a running line by its own content: it has an imprint, or is small print at the bottom. */
function isImprintRow({ phrases, isFooter, isSetApart }: MarginRow, page: PageText): boolean {
  const hasImprint = phrases.some(isImprint);
  if (isFooter) {
    const hasPageNumber = phrases.some((phrase) => PAGE_NUMBER_PATTERN.test(phrase.text));
    return isSetApart && (hasImprint || hasPageNumber || isSmallPrint(phrases, page));
  }
  const isInHeader = phrases.every(
    ({ y, fontSize }) =>
      y < HEADER_FRACTION * page.height && fontSize < MIN_HEADING_SCALE * page.bodyFontSize,
  );
  return hasImprint && (isSmallPrint(phrases, page) || (isSetApart && isInHeader));
}

function listRunningPhrases(row: MarginRow, page: PageText, repeatedKeys: ReadonlySet<string>): Phrase[] {
  const hasImprint = isImprintRow(row, page);
  return row.phrases.filter((phrase) => {
    // The songs of a book each state their key at one position.
    if (!row.isFooter && parseHeaderLine(phrase.text)) return false;
    const isDistinct = row.isSetApart || phrase.fontSize !== page.bodyFontSize;
    return (
      hasImprint ||
      (isDistinct &&
        (PAGE_NUMBER_PATTERN.test(phrase.text) || repeatedKeys.has(getRepetitionKey(phrase, page))))
    );
  });
}

/** Separates the running lines of `page`: the `repeatedKeys`, page numbers, addresses, dates and small print. */
export function removeRunningLines(page: PageText, repeatedKeys: ReadonlySet<string>): SplitPage {
  const [header = [], footer = []] = listMargins(page).map((rows) => {
    const phrasesByRow = rows.map((row) => listRunningPhrases(row, page, repeatedKeys));
    // A row below a title is the song's, also if every song has it, as it has the artist in a book of one artist.
    const endIndex = phrasesByRow.findIndex((phrases) => phrases.length === 0);
    return phrasesByRow.slice(0, endIndex < 0 ? undefined : endIndex).flat();
  });
  return {
    bodyPhrases: page.phrases.filter((phrase) => !header.includes(phrase) && !footer.includes(phrase)),
    headerPhrases: header.filter((phrase) => !isImprint(phrase) && !PAGE_NUMBER_PATTERN.test(phrase.text)),
  };
}

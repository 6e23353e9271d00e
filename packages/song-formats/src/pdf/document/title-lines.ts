import { parseHeaderLine } from '../../readers/text/header-line.ts';
import { MIN_TITLE_SCALE, declaresKey, hasChords, isLarge, isUpperCase } from '../line-kinds.ts';
import { countMatches } from '../lists.ts';
import { hasSameFont } from '../phrases.ts';
import { parseTitleText } from '../song/title-text.ts';
import type { Line } from '../types.ts';

const MAX_TITLE_LENGTH = 100;
const MAX_HEADING_LINE_COUNT = 4;
/** A leading above this has a blank line in it. */
const MAX_STANZA_LEADING_EMS = 2;
/** A single song is shorter, so a document of this length is a book. */
const MIN_BOOK_PAGE_COUNT = 7;
const MAX_LOOKAHEAD_LINE_COUNT = 20;
/** A page that ends above this was ended on purpose. */
const MAX_SHORT_PAGE_FRACTION = 0.7;
/** The style is taken from this many lines, which keeps the step short in a long book. */
export const SAMPLE_LINE_COUNT = 2000;
const TITLE_START_PATTERN = new RegExp(String.raw`^(?:["“'‘¿¡#]?[\p{L}\d].*|\([^()]+\) )\p{L}`, 'u');
const NUMBERED_TITLE_PATTERN = new RegExp(String.raw`^\d{1,4}\W+\p{Lu}`, 'u');

/** What the first song of a document shows about its titles. */
export interface TitleStyle {
  hasStyle: (line: Line) => boolean;
  isStyleOfLyrics: boolean;
  isStyleOfLabels: boolean;
  /** True if most lines of this style start a page or a column. */
  isStyleOfPageTops: boolean;
  isNumbered: boolean;
  isFollowedByKey: boolean;
  isInBook: boolean;
}

function isSetApart({ leading, fontSize }: Line): boolean {
  return leading === undefined || leading > MAX_STANZA_LEADING_EMS * fontSize;
}

function isUnderChords(line: Line, previous: Line | undefined): boolean {
  return (
    previous?.parsed.kind === 'chords' && !previous.parsed.section && !isSetApart(line) && !isLarge(line)
  );
}

function canBeTitle(line: Line, previous: Line | undefined): boolean {
  if (line.parsed.kind !== 'lyrics' || line.text.length > MAX_TITLE_LENGTH || isUnderChords(line, previous))
    return false;
  const fields = parseHeaderLine(line.text)?.fields;
  return fields
    ? fields.title !== undefined
    : TITLE_START_PATTERN.test(line.text) && !line.text.endsWith(':');
}

/** Returns the line that states the key in the heading that starts at `index`. */
export function findKeyLine(lines: readonly Line[], index: number): Line | undefined {
  for (const line of lines.slice(index, index + MAX_HEADING_LINE_COUNT)) {
    if (declaresKey(line)) return line;
    if (hasChords(line) || line.parsed.section) return undefined;
  }
  return undefined;
}

/** Returns the largest line that can be a title above the first chords, on their page. */
function findFirstTitle(lines: readonly Line[]): Line | undefined {
  const chordIndex = lines.findIndex(hasChords);
  const pageIndex = (lines[chordIndex] ?? lines[0])?.pageIndex;
  return lines
    .slice(0, chordIndex < 0 ? undefined : chordIndex)
    .filter((line, index) => line.pageIndex === pageIndex && canBeTitle(line, lines[index - 1]))
    .sort((first, second) => second.fontSize - first.fontSize)[0];
}

export function findTitleStyle(allLines: readonly Line[]): TitleStyle {
  const lines = allLines.slice(0, allLines.findIndex(hasChords) + SAMPLE_LINE_COUNT);
  const title = findFirstTitle(lines);
  const isSetInCapitals = title !== undefined && !isLarge(title) && isUpperCase(title);
  const hasStyle = (line: Line): boolean =>
    title !== undefined && hasSameFont(line, title) && (!isSetInCapitals || isUpperCase(line));
  const textLines = lines.filter((line) => line.parsed.kind === 'lyrics' && hasStyle(line));
  return {
    hasStyle,
    isStyleOfLyrics: lines.some(
      (line, index) =>
        line.parsed.kind === 'lyrics' && hasStyle(line) && isUnderChords(line, lines[index - 1]),
    ),
    isStyleOfLabels: lines.some((line) => line.parsed.section && hasStyle(line)),
    isStyleOfPageTops: countMatches(textLines, (line) => line.leading === undefined) >= textLines.length / 2,
    isNumbered: NUMBERED_TITLE_PATTERN.test(title?.text ?? ''),
    isFollowedByKey: title !== undefined && findKeyLine(lines, lines.indexOf(title)) !== undefined,
    isInBook: (lines.at(-1)?.pageIndex ?? 0) + 1 >= MIN_BOOK_PAGE_COUNT,
  };
}

/** Returns whether `line`, the first of its page, is a title by itself, as in a book merged from different files. */
function startsNewDocument(
  line: Line,
  previous: Line | undefined,
  lines: readonly Line[],
  index: number,
): boolean {
  if (line.fontScale >= MIN_TITLE_SCALE || findKeyLine(lines, index)) return true;
  const nextLines = lines.slice(index + 1, index + MAX_LOOKAHEAD_LINE_COUNT);
  const sungLine = nextLines.find(
    (next, nextIndex) =>
      next.parsed.kind === 'inline' ||
      (next.parsed.kind === 'lyrics' && isUnderChords(next, nextLines[nextIndex - 1])),
  );
  if (!sungLine || hasSameFont(line, sungLine)) return false;
  const isAfterPageBreak = previous !== undefined && previous.pageFraction < MAX_SHORT_PAGE_FRACTION;
  return isLarge(line) || isAfterPageBreak || parseTitleText(line.text).fields.key !== undefined;
}

/** Returns whether the line at `index` is a title. The less `style` stands out, the more other evidence it needs. */
function isTitleLine(lines: readonly Line[], index: number, style: TitleStyle, isPageTop: boolean): boolean {
  const line = lines[index];
  const previous = lines[index - 1];
  if (!line) return false;
  if (line.isTitle || line.parsed.directive?.name === 'title') return true;
  const hasStyle = style.hasStyle(line);
  if (!(isPageTop || (hasStyle && (isSetApart(line) || isLarge(line)))) || !canBeTitle(line, previous))
    return false;

  if (isPageTop && startsNewDocument(line, previous, lines, index)) return true;
  if (!hasStyle) return false;
  if (style.isFollowedByKey && findKeyLine(lines, index)) return true;
  if (style.isStyleOfLyrics) return false;
  if (style.isNumbered && NUMBERED_TITLE_PATTERN.test(line.text)) return true;
  if (isPageTop) return isLarge(line) || style.isStyleOfPageTops || style.isInBook;
  return !style.isStyleOfLabels && (isLarge(line) || (style.isInBook && !style.isNumbered));
}

/** Returns whether a song starts at `index`. At the top of a page, its key or artist can stand above its title. */
export function isSongStart(lines: readonly Line[], index: number, style: TitleStyle): boolean {
  const line = lines[index];
  const isPageTop = lines[index - 1]?.pageIndex !== line?.pageIndex;
  if (isTitleLine(lines, index, style, isPageTop)) return true;
  const nextLine = lines[index + 1];
  if (!isPageTop || !line || !nextLine || !isLarge(nextLine)) return false;
  const isHeadingText = declaresKey(line) || (line.parsed.kind === 'lyrics' && line.fontScale !== 1);
  return isHeadingText && isTitleLine(lines, index + 1, style, true);
}

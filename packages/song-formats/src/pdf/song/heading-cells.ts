import { parseHeaderLine } from '../../readers/text/header-line.ts';
import { MIN_TITLE_SCALE, declaresKey, isLarge, isUpperCase, splitCells } from '../line-kinds.ts';
import { hasSameFont } from '../phrases.ts';
import type { Line, Phrase } from '../types.ts';
import { hasName, isArtistName, parseTitleText, type TitleText } from './title-text.ts';

// A heading is what stands above the first chords or section label. Its cells are the texts between its tab stops.

const MAX_HEADING_LINE_COUNT = 8;
const MAX_NAME_LENGTH = 100;
const MAX_ARTIST_WORD_COUNT = 8;
const MAX_ARTIST_DISTANCE_EMS = 3.5;
/** A leading above this has a blank line in it. */
export const MIN_BLANK_LEADING_EMS = 1.8;
const NAME_PATTERN = new RegExp(String.raw`^(?:["“'‘¿¡#]?[\p{L}\d]|\([^()]+\) \p{L})(?!.*:$)`, 'u');
export const ARTIST_LABEL_PATTERN =
  /^\(?(?:by |(?:auteur|autor|author|artiste|int[eé]rprete|ministério) ?: ?)(?=\S)/i;
const LABEL_PATTERN = new RegExp(String.raw`^\p{Lu}\p{L}+: `, 'u');
const UNFINISHED_TITLE_PATTERN = new RegExp(String.raw`(?: \p{Ll}{1,3}|[-–/&(]|\([^)]*)$`, 'u');
const LONG_WORD_PATTERN = new RegExp(String.raw`^\p{L}{4,}$`, 'u');
const CONTINUATION_PATTERN = new RegExp(String.raw`^[\p{Ll}(]`, 'u');
const LOWER_CASE_START_PATTERN = new RegExp(String.raw`^\p{Ll}`, 'u');

export interface Cell extends Phrase {
  line: Line;
  lineIndex: number;
}

export interface HeadingContext {
  lines: readonly Line[];
  file: TitleText;
  /** A line of the lyrics in their usual font. */
  bodyLine: Line | undefined;
}

function isHeadingLine(line: Line, index: number): boolean {
  // A title can be a word that also names a section, such as `Ponte`.
  const isLargeWord = index === 0 && line.fontScale >= MIN_TITLE_SCALE && LONG_WORD_PATTERN.test(line.text);
  return line.parsed.kind === 'lyrics' || declaresKey(line) || isLargeWord;
}

export function listHeadingCells(lines: readonly Line[]): Cell[] {
  const leadingLines = lines.slice(0, MAX_HEADING_LINE_COUNT);
  // Chords can stand above a large title, in a corner of the page.
  const titleIndex = leadingLines.findIndex(
    (line) => line.parsed.kind === 'lyrics' && line.fontScale >= MIN_TITLE_SCALE,
  );
  const endIndex = leadingLines.findIndex((line, index) => index > titleIndex && !isHeadingLine(line, index));
  return leadingLines.slice(0, endIndex < 0 ? undefined : endIndex).flatMap((line, lineIndex) =>
    (isHeadingLine(line, lineIndex) ? splitCells(line) : [line]).map((cell) => ({
      ...cell,
      line,
      lineIndex,
    })),
  );
}

function canBeTitle({ text, line, lineIndex }: Cell): boolean {
  if (text.length > MAX_NAME_LENGTH || !NAME_PATTERN.test(text) || parseHeaderLine(text)) return false;
  return isHeadingLine(line, lineIndex) && parseTitleText(text).names.length > 0;
}

function isInFileName({ text }: Cell, { file }: HeadingContext): boolean {
  return parseTitleText(text).names.some((name) => hasName(file, name));
}

function endsHeading(line: Line | undefined): boolean {
  if (!line) return false;
  return (
    line.parsed.section !== undefined ||
    declaresKey(line) ||
    LABEL_PATTERN.test(line.text) ||
    (line.leading ?? 0) > MIN_BLANK_LEADING_EMS * line.fontSize
  );
}

/** Returns whether `cell` stands apart from the lyrics by its font, its capitals or the space below it. */
function isDistinct(cell: Cell, { lines, bodyLine }: HeadingContext): boolean {
  if (bodyLine && (!hasSameFont(cell, bodyLine) || (isUpperCase(cell) && !isUpperCase(bodyLine))))
    return true;
  const [nextLine, thirdLine] = lines.slice(cell.lineIndex + 1, cell.lineIndex + 3);
  return endsHeading(nextLine) || (nextLine?.parsed.kind === 'lyrics' && endsHeading(thirdLine));
}

function findFirstTitleCell(cells: readonly Cell[], context: HeadingContext): Cell | undefined {
  const names = cells.filter(canBeTitle);
  if (names[0]?.line.isTitle) return names[0];
  const maxFontSize = Math.max(...names.map((cell) => cell.fontSize));
  const largestCell = names.find((cell) => cell.fontSize > maxFontSize - 0.3 && isLarge(cell.line, cell));
  const namedCell = names.find(
    (cell) => isInFileName(cell, context) && (cell.lineIndex === 0 || isDistinct(cell, context)),
  );
  const topCell = names.slice(0, 1).find((cell) => cell.lineIndex <= 1 && isDistinct(cell, context));
  if (!largestCell || !namedCell) return largestCell ?? namedCell ?? topCell;
  // The largest text can be the name of a church or a club, above the title that the file is named after.
  const isBanner =
    context.file.names.length === 1 &&
    !isInFileName(largestCell, context) &&
    isLarge(namedCell.line, namedCell);
  return isBanner ? namedCell : largestCell;
}

/** Returns the cells of the title: none, one, or two for a title that wraps. */
export function findTitleCells(cells: readonly Cell[], context: HeadingContext): Cell[] {
  const cell = findFirstTitleCell(cells, context);
  if (!cell) return [];
  const nextCell = cells.find(({ lineIndex }) => lineIndex === cell.lineIndex + 1);
  if (
    !nextCell ||
    !hasSameFont(nextCell, cell) ||
    !isLarge(cell.line, cell) ||
    ARTIST_LABEL_PATTERN.test(nextCell.text)
  )
    return [cell];
  return UNFINISHED_TITLE_PATTERN.test(cell.text) || CONTINUATION_PATTERN.test(nextCell.text)
    ? [cell, nextCell]
    : [cell];
}

function isArtistCell(cell: Cell, titleCell: Cell, context: HeadingContext): boolean {
  if (ARTIST_LABEL_PATTERN.test(cell.text)) return true;
  const [name = ''] = parseTitleText(cell.text).names;
  if (
    !isArtistName(name) ||
    titleCell.text.includes(name) ||
    !canBeTitle({ ...cell, text: name.replace(/^\(/, '') })
  )
    return false;
  if (isInFileName(cell, context)) return true;
  const isAbove = cell.lineIndex < titleCell.lineIndex;
  const words = name.split(' ');
  if ((isAbove && !hasSameFont(cell, titleCell)) || words.length > MAX_ARTIST_WORD_COUNT) return false;
  const isCapitalized = words.every((word) => word.length <= 3 || !LOWER_CASE_START_PATTERN.test(word));
  return isLarge(cell.line, cell) || (isCapitalized && isDistinct(cell, context));
}

/** Returns the cell beside, below or above `titleCell` that names the artist. */
export function findArtistCell(
  cells: readonly Cell[],
  titleCell: Cell,
  context: HeadingContext,
): Cell | undefined {
  const isAligned = (cell: Cell): boolean => cell.left < titleCell.right && cell.right > titleCell.left;
  const cellBelow = cells.find((cell) => cell.lineIndex > titleCell.lineIndex && isAligned(cell));
  const isNeighbor = (cell: Cell): boolean =>
    (cell === cellBelow || Math.abs(cell.lineIndex - titleCell.lineIndex) <= 1) &&
    Math.abs(cell.y - titleCell.y) < MAX_ARTIST_DISTANCE_EMS * titleCell.fontSize;
  return cells.find(
    (cell) =>
      !parseHeaderLine(cell.text) &&
      (isNeighbor(cell) || ARTIST_LABEL_PATTERN.test(cell.text)) &&
      isArtistCell(cell, titleCell, context),
  );
}

import { foldText } from '@setlist/protocol';

import { parseField, type DeclaredFields } from '../../draft/declared-fields.ts';
import { parseHeaderLine } from '../../readers/text/header-line.ts';
import { hasChords, isLarge } from '../line-kinds.ts';
import { getDominantValue } from '../lists.ts';
import { hasSameFont } from '../phrases.ts';
import type { Line } from '../types.ts';
import {
  ARTIST_LABEL_PATTERN,
  MIN_BLANK_LEADING_EMS,
  findArtistCell,
  findTitleCells,
  listHeadingCells,
  type Cell,
  type HeadingContext,
} from './heading-cells.ts';
import {
  hasName,
  isArtistName,
  isSameName,
  parseTitleText,
  scoreAsTitle,
  type TitleText,
} from './title-text.ts';

/** These separate an artist only from a title that the file name confirms. */
const ARTIST_SUFFIX_PATTERN = /^(.+?)(?: by |, | \/ | (?=\([^()]*\)$))(.+)$/i;

const KEY_CELL_PATTERN = /^[A-G][#b]?m?$/;

export interface Heading {
  fields: DeclaredFields;
  /** The text above the body that is neither the title nor the artist. */
  remarks: string[];
  bodyLines: readonly Line[];
}

/** Returns the lyric lines from the first chords on, which leaves out the heading. */
function listLyricLines(lines: readonly Line[]): Line[] {
  const chordIndex = lines.findIndex(hasChords);
  return lines
    .slice(chordIndex < 0 ? 2 : chordIndex)
    .filter(({ parsed }) => parsed.kind === 'lyrics' || parsed.kind === 'inline');
}

function findBodyLine(lines: readonly Line[]): Line | undefined {
  const lyricLines = listLyricLines(lines);
  const getFont = (line: Line): string => `${line.fontName} ${line.fontSize}`;
  const bodyFont = getDominantValue(lyricLines, getFont);
  return lyricLines.findLast((line) => getFont(line) === bodyFont);
}

function parseNames(title = '', artistName = ''): DeclaredFields {
  return { ...parseField('title', title), ...parseField('artist', artistName) };
}

/** Returns the title and the artist among `names`. The first is the title, unless the evidence favours another. */
export function assignNames(
  { names, isOrderKnown }: TitleText,
  file: TitleText,
  lines: readonly Line[],
): DeclaredFields {
  if (isOrderKnown || names.length < 2) return parseNames(...names);
  const foldedLyrics = foldText(
    listLyricLines(lines)
      .map((line) => line.text)
      .join(' '),
  );
  const scores = names.map((name) => scoreAsTitle(name, file, foldedLyrics));
  const title = names[scores.indexOf(Math.max(...scores))];
  return parseNames(
    title,
    names.find((name) => name !== title && isArtistName(name)),
  );
}

/** Reads a title that has no artist beside it. The artist can be in its own text, or in the file name. */
function readTitleAlone(titleText: TitleText, { file, lines }: HeadingContext): DeclaredFields {
  const [, head = '', tail = ''] = ARTIST_SUFFIX_PATTERN.exec(titleText.names.join(' - ')) ?? [];
  const artistName = tail.replace(/^\((.*)\)$/, '$1');
  // Parentheses hold a subtitle as often as an artist.
  if (hasName(file, head) && (tail === artistName || hasName(file, artistName)))
    return parseNames(head, artistName);
  const fields = assignNames(titleText, file, lines);
  const { title = '' } = fields;
  const fileArtistName = file.names.find((name) => !isSameName(name, title) && isArtistName(name));
  return hasName(file, title) ? { ...parseField('artist', fileArtistName ?? ''), ...fields } : fields;
}

function readTitleAndArtist(
  titleText: TitleText,
  titleCell: Cell,
  artistCell: Cell,
  { file, lines }: HeadingContext,
): DeclaredFields {
  const hasLabel = ARTIST_LABEL_PATTERN.test(artistCell.text);
  const artistText = parseTitleText(
    artistCell.text.replace(ARTIST_LABEL_PATTERN, '').replace(/^\(?([^()]*)\)$/, '$1'),
  );
  const names = [titleText.names.join(' - '), artistText.names[0] ?? ''];
  // Of two equal headings with a blank line between them, the upper one names the book's chapter: the artist.
  const isChapterFirst =
    isLarge(titleCell.line, titleCell) &&
    artistCell.y - titleCell.y > MIN_BLANK_LEADING_EMS * titleCell.fontSize;
  const isOrderKnown = hasLabel || !hasSameFont(titleCell, artistCell);
  if (isChapterFirst && !isOrderKnown) names.reverse();
  return { ...assignNames({ names, fields: {}, isOrderKnown }, file, lines), ...artistText.fields };
}

/** Reads the title and the artist above the first chords of `lines`. `file` is evidence, and gives no title. */
export function readHeading(lines: readonly Line[], file: TitleText): Heading {
  const context = { lines, file, bodyLine: findBodyLine(lines) };
  const cells = listHeadingCells(lines);
  const titleCells = findTitleCells(cells, context);
  const titleCell = titleCells.at(-1);
  const keyCell = cells.find((cell) => cell.line === titleCell?.line && KEY_CELL_PATTERN.test(cell.text));
  const otherCells = cells.filter((cell) => !titleCells.includes(cell) && cell !== keyCell);
  const artistCell = titleCell && findArtistCell(otherCells, titleCell, context);

  const titleText = parseTitleText(titleCells.map((cell) => cell.text).join(' '));
  const names =
    titleCell && artistCell
      ? readTitleAndArtist(titleText, titleCell, artistCell, context)
      : readTitleAlone(titleText, context);
  const lastCell = cells.findLast(
    (cell) => cell === titleCell || cell === artistCell || parseHeaderLine(cell.text),
  );
  const bodyIndex = (lastCell?.lineIndex ?? -1) + 1;
  return {
    fields: { ...names, ...parseField('key', keyCell?.text ?? ''), ...titleText.fields },
    remarks: otherCells
      .filter((cell) => cell.lineIndex < bodyIndex && cell !== artistCell)
      .map((cell) => cell.text),
    bodyLines: lines.slice(bodyIndex),
  };
}

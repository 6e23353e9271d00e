import type { ParsedLine } from '@setlist/chords';
import { foldText } from '@setlist/protocol';

import { parseField, type DeclaredFields, type SourceSong } from '../draft/declared-fields.ts';
import { parseHeaderLine } from './header-line.ts';
import { isMusicLine, parseLeadingLines } from './text-header.ts';

// Plain text does not mark its title. A missed title is typed in seconds, while a lyric taken as the title is
// missing on stage, so a line becomes the title only on evidence.

const MAX_NAME_WORD_COUNT = 16;
const MAX_SENTENCE_CASE_WORD_COUNT = 8;
const RULE_PATTERN = /^\s*[-=_*~]{4,}$/;
const TITLE_LABEL_PATTERN = /^\s*(?:title|song|t[ií]tulo) *:/i;
const BOLD_PATTERN = /^\*(?!\*+$)(.+)\*$/;
const ITALIC_PATTERN = /^_(.+)_$/;
/** A remark, a label with its value, a link, a numbered verse or an unfinished sentence. */
const NOT_A_NAME_PATTERN =
  /^[([{*-]|: |:\/\/|^\d[.)] |[,;:]$|\p{Ll}{4}\.+$|^(?:chords|tabbed|transcribed|written) by /iu;
/** The words that title case leaves in lower case. */
const CONNECTING_WORDS = new Set([
  ...['a', 'an', 'and', 'at', 'by', 'for', 'from', 'in', 'of', 'on', 'or', 'the', 'to', 'with', 'chords'],
  ...[
    'ao',
    'as',
    'com',
    'da',
    'das',
    'de',
    'do',
    'dos',
    'e',
    'em',
    'na',
    'no',
    'o',
    'os',
    'para',
    'por',
    'pra',
  ],
  ...['feat.', 'ft.', 'part.'],
]);
const SHEET_TYPE_SUFFIX_PATTERN = / (?:chords|tabs?|\(?cifra\)?)[ *]*$/i;
const CHORDS_BY_ARTIST_PATTERN = /^(?<title>.+?) (?:chords|tabs?)(?: \(ver \d+\))? by (?<artist>.+)$/i;
const QUOTED_TITLE_PATTERN = /^["“](?<title>.+)["”] (?:[-–—]|by) (?<artist>.+)$/;
/** The order of Cifra Club's text files. A number before the dash is a hymn number. */
const ARTIST_DASH_TITLE_PATTERN = /^(?!\d+ [-–—])(?<artist>.+?) [-–—] (?<title>.+)$/;

function parseNames(title: string, artistName?: string): DeclaredFields | undefined {
  const titleField = parseField('title', title);
  const artistField = artistName === undefined ? {} : parseField('artist', artistName);
  return titleField && artistField && { ...titleField, ...artistField };
}

/** Reads `Rain Road chords by The Ferrymen`, the form of Ultimate Guitar's titles. */
export function parseChordsByArtist(text: string): DeclaredFields | undefined {
  const { title, artist } = CHORDS_BY_ARTIST_PATTERN.exec(text)?.groups ?? {};
  return title ? parseNames(title, artist) : undefined;
}

function splitTitleLine(text: string): DeclaredFields | undefined {
  const match = QUOTED_TITLE_PATTERN.exec(text) ?? ARTIST_DASH_TITLE_PATTERN.exec(text);
  return parseChordsByArtist(text) ?? parseNames(match?.groups?.title ?? text, match?.groups?.artist);
}

/** Returns the text of `line` if it can be a title or an artist's name. */
function getNameText(line: ParsedLine | undefined): string | undefined {
  if (line?.kind !== 'lyrics' || parseHeaderLine(line.text)) return undefined;
  const text = line.text.trim().replace(SHEET_TYPE_SUFFIX_PATTERN, '');
  const isName = countWords(text) <= MAX_NAME_WORD_COUNT && !NOT_A_NAME_PATTERN.test(text);
  return isName ? text : undefined;
}

function countWords(text: string): number {
  return text.split(/\s+/).length;
}

function isTitleCase(text: string): boolean {
  const words = text
    .trim()
    .replace(/ \([^()]*\)$/, '')
    .split(' ');
  return words.every((word, index) => !/^\p{Ll}/u.test(word) || (index > 0 && CONNECTING_WORDS.has(word)));
}

/** Returns whether `names` are a heading, given the lines after them. */
function isHeading(names: readonly string[], followingLines: readonly ParsedLine[]): boolean {
  const [nextLine] = followingLines;
  const textLines = followingLines.filter((line) => line.kind !== 'blank');
  if (!nextLine || !textLines[0]) return false;
  if (parseHeaderLine(textLines[0].text)) return true;

  // Letter case is no evidence in a sheet whose lyrics are all capitalized.
  const lyricLines = textLines.filter((line) => line.kind === 'lyrics' || line.kind === 'inline');
  const isCaseDistinct = lyricLines.length === 0 || lyricLines.some((line) => !isTitleCase(line.text));
  const [title = '', artistName] = names;
  const isCapitalized = isTitleCase(artistName ?? splitTitleLine(title)?.artistName ?? title);
  const isSetApart =
    nextLine.kind === 'blank' || nextLine.section !== undefined || nextLine.text.includes(': ');
  if (!isSetApart) {
    const isOneWord = countWords(names.join(' ')) === 1;
    return isMusicLine(nextLine) && isCaseDistinct && names.every(isTitleCase) && !isOneWord;
  }
  if (isCapitalized && isCaseDistinct) return true;
  const isShortLine =
    !artistName && countWords(title) <= MAX_SENTENCE_CASE_WORD_COUNT && /^\P{Ll}/u.test(title);
  const isBeforeMusic = isMusicLine(textLines[0]) || textLines[0].section !== undefined;
  return isBeforeMusic && (isCapitalized || isShortLine);
}

interface Heading {
  fields: DeclaredFields | undefined;
  lineCount: number;
}

/** Reads WhatsApp's `*Title*` and `_Artist_`. People also set section labels and lyrics in bold. */
function readBoldHeading([firstLine, secondLine]: readonly ParsedLine[]): Heading | undefined {
  const title = BOLD_PATTERN.exec(firstLine?.text ?? '')?.[1]?.replace(BOLD_PATTERN, '$1');
  if (!firstLine || title === undefined || parseHeaderLine(firstLine.text)) return undefined;
  const secondText = secondLine?.text ?? '';
  const artistName = ITALIC_PATTERN.exec(secondText)?.[1];
  if (artistName !== undefined) return { fields: parseNames(title, artistName), lineCount: 2 };
  const isName = firstLine.kind === 'lyrics' && (secondText === '' || isTitleCase(title));
  return isName || parseHeaderLine(secondText) ? { fields: parseNames(title), lineCount: 1 } : undefined;
}

function readPlainHeading(lines: readonly ParsedLine[], fileTitle: string): Heading | undefined {
  const title = getNameText(lines[0]);
  if (title === undefined || lines.some((line) => TITLE_LABEL_PATTERN.test(line.text))) return undefined;
  const artistIndex = lines[1]?.kind === 'blank' && !splitTitleLine(title)?.artistName ? 2 : 1;
  const artistName = getNameText(lines[artistIndex])?.replace(/^by /i, '');
  if (artistName !== undefined && isHeading([title, artistName], lines.slice(artistIndex + 1))) {
    return { fields: parseNames(title, artistName), lineCount: artistIndex + 1 };
  }
  // A first lyric line often gives the song its name, so the file name is evidence only for a line that stands alone.
  const isFileTitle = foldText(title) === foldText(fileTitle) && lines[1]?.kind === 'blank';
  return isFileTitle || isHeading([title], lines.slice(1))
    ? { fields: splitTitleLine(title), lineCount: 1 }
    : undefined;
}

/** Moves an unlabelled title and artist from the first lines into the fields. `song` starts with text. */
export function extractTitleLines(song: SourceSong, fileTitle: string): SourceSong {
  const leadingLines = parseLeadingLines(song.lines);
  const textLines = leadingLines.filter((line) => !RULE_PATTERN.test(line.text));
  const heading = readBoldHeading(textLines) ?? readPlainHeading(textLines, fileTitle);
  if (!heading?.fields || (heading.fields.artistName && song.fields.artistName)) return song;
  const headingIndexes = textLines.slice(0, heading.lineCount).map((line) => leadingLines.indexOf(line));
  return {
    fields: { ...song.fields, ...heading.fields },
    lines: song.lines.filter((_, index) => !headingIndexes.includes(index)),
  };
}

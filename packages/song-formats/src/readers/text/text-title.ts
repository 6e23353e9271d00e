import type { ParsedLine } from '@setlist/chords';

import type { SourceSong } from '../../draft/declared-fields.ts';
import { getTitleFromFileName } from '../../draft/file-name.ts';
import { isHymnNumber } from '../../draft/hymn-number.ts';
import { isSameName } from '../../pdf/song/title-text.ts';
import { skipGreeting } from './greeting.ts';
import { parseHeaderLine } from './header-line.ts';
import { countWords, isTitleCase, readNameLine, type NameLine } from './name-line.ts';
import { RULE_PATTERN, isMusicLine, parseLeadingLines } from './text-header.ts';
import {
  parseChordsByArtist,
  parseNames,
  readNamePair,
  splitTitleLine,
  type NameContext,
} from './title-line.ts';

// Plain text does not mark its title. A missed title is typed in seconds, while a lyric taken as the title is
// missing on stage, so lines become names only on evidence that is stronger than the doubt about them.

const MAX_SENTENCE_CASE_WORD_COUNT = 8;
const TITLE_LABEL_PATTERN = /^\s*(?:title|song|t[ií]tulo) *:/i;
const REMARK_PATTERN = /^\s*\([^()]*\)$/;

/** What is known about a title, or a title and an artist, from the lines themselves and those after them. */
interface Observations {
  title: NameLine;
  artist: NameLine | undefined;
  isFileName: boolean;
  isBeforeField: boolean;
  isBeforeBlankLine: boolean;
  /** A blank line, a section label or a labelled value follows. */
  isSetApart: boolean;
  /** The next text is chords or a section label. */
  isBeforeMusic: boolean;
  /** The artist is in title case, or the title if there is no artist. */
  isCapitalized: boolean;
  areAllCapitalized: boolean;
  /** False in a sheet whose lyrics are all capitalized, where letter case is no evidence. */
  isCaseDistinct: boolean;
}

const EVIDENCE: readonly (readonly [strength: number, applies: (observations: Observations) => boolean])[] = [
  [3, ({ title, artist }) => title.decoration === 'bold' && artist?.decoration === 'italic'],
  [3, ({ title, artist, isBeforeField }) => title.decoration === 'bold' && !artist && isBeforeField],
  [
    3,
    ({ artist, isBeforeField, areAllCapitalized }) =>
      isBeforeField && areAllCapitalized && artist?.doubt === 0,
  ],
  [2, ({ isBeforeField }) => isBeforeField],
  [2, ({ title, artist }) => !artist && parseChordsByArtist(title.text) !== undefined],
  // A first lyric line often gives the song its name, so the file name counts only for a line that stands alone.
  [2, ({ artist, isFileName, isBeforeBlankLine }) => !artist && isFileName && isBeforeBlankLine],
  [
    2,
    ({ isSetApart, areAllCapitalized, isCaseDistinct }) => isSetApart && areAllCapitalized && isCaseDistinct,
  ],
  [
    1,
    ({ isSetApart, isCapitalized, isCaseDistinct, isBeforeMusic }) =>
      isSetApart && isCapitalized && (isCaseDistinct || isBeforeMusic),
  ],
  [
    1,
    ({ title, artist, isSetApart, isBeforeMusic }) =>
      !artist && isSetApart && isBeforeMusic && isShortSentence(title.text),
  ],
  [
    1,
    ({ title, artist, isBeforeMusic, areAllCapitalized, isCaseDistinct }) =>
      isBeforeMusic &&
      areAllCapitalized &&
      isCaseDistinct &&
      (artist !== undefined || countWords(title.text) > 1),
  ],
  // People also set section labels and lyrics in bold.
  [
    1,
    ({ title, artist, isBeforeBlankLine, isCapitalized }) =>
      title.decoration === 'bold' && !artist && (isBeforeBlankLine || isCapitalized),
  ],
];

function isShortSentence(text: string): boolean {
  return countWords(text) <= MAX_SENTENCE_CASE_WORD_COUNT && /^\P{Ll}/u.test(text);
}

function observeNames(
  title: NameLine,
  artist: NameLine | undefined,
  followingLines: readonly ParsedLine[],
  fileName: string,
): Observations {
  const [nextLine] = followingLines;
  const textLines = followingLines.filter((line) => line.kind !== 'blank');
  const lyricLines = textLines.filter((line) => line.kind === 'lyrics' || line.kind === 'inline');
  const [nextText] = textLines;
  const isBeforeBlankLine = nextLine?.kind === 'blank';
  const artistName = artist?.text.replace(/^by /i, '');
  const isCapitalized = isTitleCase(artistName ?? splitTitleLine(title.text)?.artistName ?? title.text);
  return {
    title,
    artist,
    isFileName: fileName !== '' && isSameName(title.text, getTitleFromFileName(fileName)),
    isBeforeField: parseHeaderLine(nextText?.text ?? '') !== undefined,
    isBeforeBlankLine,
    isSetApart:
      nextText !== undefined &&
      (isBeforeBlankLine || nextText.section !== undefined || nextText.text.includes(': ')),
    isBeforeMusic: nextText !== undefined && (isMusicLine(nextText) || nextText.section !== undefined),
    isCapitalized,
    areAllCapitalized: isCapitalized && isTitleCase(title.text),
    isCaseDistinct: lyricLines.length === 0 || lyricLines.some((line) => !isTitleCase(line.text)),
  };
}

function hasEnoughEvidence(observations: Observations): boolean {
  const doubt = Math.max(observations.title.doubt, observations.artist?.doubt ?? 0);
  return EVIDENCE.some(([strength, applies]) => strength > doubt && applies(observations));
}

/** The names that the first `lineCount` lines give. `lines` are what those lines say besides. */
interface Heading extends SourceSong {
  lineCount: number;
}

function readTitleAndArtist(
  title: NameLine,
  lines: readonly ParsedLine[],
  context: NameContext,
): Heading | undefined {
  const hasOwnArtist = title.decoration === 'bold' || splitTitleLine(title.text)?.artistName !== undefined;
  const lineCount = lines[1]?.kind === 'blank' && !hasOwnArtist ? 3 : 2;
  const artist = readNameLine(lines[lineCount - 1]);
  if (!artist || !hasEnoughEvidence(observeNames(title, artist, lines.slice(lineCount), context.fileName))) {
    return undefined;
  }
  const exactFields = artist.decoration === 'italic' ? parseNames(title.text, artist.text) : undefined;
  const names = exactFields
    ? { fields: exactFields, lines: [] }
    : readNamePair(title.text, artist.text, context);
  return names && { ...names, lineCount };
}

function readTitle(title: NameLine, lines: readonly ParsedLine[], context: NameContext): Heading | undefined {
  if (!hasEnoughEvidence(observeNames(title, undefined, lines.slice(1), context.fileName))) return undefined;
  const fields = title.decoration === 'bold' ? parseNames(title.text) : splitTitleLine(title.text, context);
  return fields && { fields, lines: [], lineCount: 1 };
}

/** Returns whether `line` can stand between the names and the song: `(second tune)`, `Hymn 120`. */
function isRemark(line: ParsedLine): boolean {
  return (
    line.kind === 'lyrics' &&
    (REMARK_PATTERN.test(line.text) || isHymnNumber(line.text)) &&
    !parseHeaderLine(line.text)
  );
}

/** Moves an unlabelled title and artist from the first lines into the fields. `song` starts with text. */
export function extractTitleLines(song: SourceSong, fileName: string): SourceSong {
  const leadingLines = parseLeadingLines(song.lines);
  if (leadingLines.some((line) => TITLE_LABEL_PATTERN.test(line.text))) return song;
  const textLines = skipGreeting(leadingLines)
    .filter((line) => !RULE_PATTERN.test(line.text))
    .filter((line, index) => index === 0 || !isRemark(line));
  const title = readNameLine(textLines[0]);
  const context = { fileName, bodyLines: textLines.slice(2).map((line) => line.text) };
  const heading =
    title && (readTitleAndArtist(title, textLines, context) ?? readTitle(title, textLines, context));
  if (!heading || (heading.fields.artistName && song.fields.artistName)) return song;
  const headingIndexes = textLines.slice(0, heading.lineCount).map((line) => leadingLines.indexOf(line));
  return {
    fields: { ...song.fields, ...heading.fields },
    lines: [...heading.lines, ...song.lines.filter((_, index) => !headingIndexes.includes(index))],
  };
}

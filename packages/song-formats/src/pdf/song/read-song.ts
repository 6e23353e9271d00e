import { parseChord } from '@setlist/chords';

import { parseField, type DeclaredFields } from '../../draft/declared-fields.ts';
import { ensureTitle } from '../../draft/song-draft.ts';
import { readSongText } from '../../readers/text.ts';
import { parseHeaderLine } from '../../readers/text/header-line.ts';
import { declaresKey, hasChords, isLarge } from '../line-kinds.ts';
import { countMatches } from '../lists.ts';
import { hasSameFont } from '../phrases.ts';
import type { Line, PageText, PdfSongDraft } from '../types.ts';
import { formatBody } from './format-body.ts';
import { assignNames, readHeading } from './heading.ts';
import { hasName, isArtistName, parseFileName, type TitleText } from './title-text.ts';

/** A key can be stated after the chords of the intro. */
const MAX_INTRO_LINE_COUNT = 4;
const MIN_VERSE_LINE_COUNT = 8;
const MAX_VERSE_LINE_LENGTH = 75;
const MAX_LOGO_AREA_FRACTION = 0.08;
const MAX_DECORATION_PATH_COUNT = 50;
const VERSE_LINE_PATTERN = new RegExp(String.raw`^(?:\d+\W* )?[^\d@=<>]*\p{L},? \p{L}[^\d@=<>]*$`, 'u');

/**
 * Returns whether `lines` are a song, and not a cover, a preface or the captions of pictures. Lyrics without chords
 * count only on pages that have no graphics, which could hold the chords.
 */
export function isSong(lines: readonly Line[], pages: readonly PageText[]): boolean {
  const chordLines = lines.filter((line) => hasChords(line) || line.parsed.kind === 'inline');
  const proseCount = countMatches(
    lines,
    (line) => line.parsed.kind === 'lyrics' && line.text.length > MAX_VERSE_LINE_LENGTH,
  );
  const hasProgression = chordLines.length > 1 || (chordLines[0]?.parsed.tokens.length ?? 0) > 1;
  if (hasProgression && chordLines.length >= proseCount / 4) return true;
  const hasGraphics = lines.some(({ pageIndex }) => {
    const { imageAreaFraction = 0, pathCount = 0 } = pages[pageIndex] ?? {};
    return imageAreaFraction > MAX_LOGO_AREA_FRACTION || pathCount > MAX_DECORATION_PATH_COUNT;
  });
  const verseCount = countMatches(
    lines,
    (line) => line.text.length <= MAX_VERSE_LINE_LENGTH && VERSE_LINE_PATTERN.test(line.text),
  );
  return (
    !hasGraphics &&
    verseCount >= Math.max(MIN_VERSE_LINE_COUNT, 0.6 * lines.length) &&
    proseCount <= lines.length / 10
  );
}

export interface SongSource {
  fileName: string;
  /** True if the file has no other song, so that its name and its running header describe this one. */
  isOnlySong: boolean;
  /** The running header of the song's first page. */
  runningLines: readonly Line[];
}

const NO_TITLE: TitleText = { names: [], fields: {} };

/** Returns the key and capo in the name of the file, unless the song was transposed since and lacks that chord. */
function getFileFields({ fields }: TitleText, lines: readonly Line[]): DeclaredFields {
  const tonic = parseChord(fields.key ?? '');
  const hasTonic = lines.some((line) =>
    line.parsed.tokens.some(({ chord }) => chord && chord.root === tonic?.root),
  );
  return hasTonic || fields.capoFret ? fields : {};
}

/** A book of one artist repeats that name above each title, in the title's font. */
function findChapterArtist(
  [titleLine]: readonly Line[],
  runningLines: readonly Line[],
): DeclaredFields | undefined {
  const chapter = runningLines.find(
    (line) => titleLine && isLarge(line) && hasSameFont(line, titleLine) && isArtistName(line.text),
  );
  return chapter && parseField('artist', chapter.text);
}

/** Converts the lines of one song to text, and reads that with the text reader. */
export function readSong(
  lines: readonly Line[],
  { fileName, isOnlySong, runningLines }: SongSource,
): PdfSongDraft {
  const file = isOnlySong ? parseFileName(fileName) : NO_TITLE;
  const { fields: ownFields, remarks, bodyLines } = readHeading(lines, file);
  const runningFields = isOnlySong ? readHeading([...runningLines, ...lines], file).fields : {};
  const isFileTitle = ({ title = '' }: DeclaredFields): boolean => hasName(file, title);
  const isTitleRunning = !ownFields.title || (isFileTitle(runningFields) && !isFileTitle(ownFields));
  const { title, artistName, ...headingFields } = isTitleRunning ? runningFields : ownFields;

  const labelledFields: DeclaredFields = Object.assign(
    {},
    ...remarks.map((remark) => parseHeaderLine(remark)?.fields),
  );
  const hasTitle =
    title ?? labelledFields.title ?? lines.some((line) => line.parsed.directive?.name === 'title');
  // In order of rising evidence. A labelled line, such as `Tom: G`, overrules a key in the title.
  const fields: DeclaredFields = {
    ...(!hasTitle && assignNames(file, file, lines)),
    ...findChapterArtist(lines, runningLines),
    ...getFileFields(file, lines),
    ...headingFields,
    ...labelledFields,
    ...(title && { title }),
    ...(artistName && { artistName }),
  };
  if (bodyLines.slice(0, MAX_INTRO_LINE_COUNT).some(declaresKey) && !labelledFields.key) delete fields.key;
  const text = [...remarks, '', ...formatBody(bodyLines)].join('\n');
  const draft = ensureTitle(readSongText(text, { fileName, fields }), fileName);
  return {
    ...draft,
    pageRange: { firstIndex: lines[0]?.pageIndex ?? 0, lastIndex: lines.at(-1)?.pageIndex ?? 0 },
  };
}

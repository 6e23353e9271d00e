import { parseSheet } from '@setlist/chords';

import type { DeclaredFields, SourceSong } from '../draft/declared-fields.ts';
import { getExtension } from '../draft/file-name.ts';
import { collapseWhitespace } from '../draft/properties.ts';
import type { KeyConvention } from '../draft/resolve-key.ts';
import { buildDraft, ensureTitle } from '../draft/song-draft.ts';
import { splitSourceLines } from '../draft/source-text.ts';
import { ImportError } from '../import-error.ts';
import { MAX_SOURCE_LENGTH, checkSourceLength } from '../import-limits.ts';
import type { PastedSongDraft, SongDraft } from '../types.ts';
import { extractDirectives, hasTitleDirective } from './chordpro.ts';
import { convertFlowTag, extractOnSongTitle, isOnSongText } from './onsong.ts';
import { convertPlanningCenterLine } from './planning-center.ts';
import { applyTranspositions, removeMarkup, substituteMetadata } from './text/chordpro-markup.ts';
import {
  convertCredits,
  removeChatPrefixes,
  removeMailHeader,
  removeQuotePrefixes,
  removeSiteControls,
} from './text/copied-text.ts';
import { extractHeaderLines, isMusicLine } from './text/text-header.ts';
import { extractTitleLines } from './text/text-title.ts';
import { extractTitleKey } from './text/title-line.ts';

// Plain text, ChordPro, OnSong and Planning Center share the `.txt` extension, and people mix them in one
// file, so one reader applies the rules of all four.

const MAX_LYRIC_LINE_LENGTH = 120;
const MIN_LYRIC_LINE_COUNT = 2;
/** Two or more words, with none of the characters of code and tables. */
const LYRIC_LINE_PATTERN = new RegExp(String.raw`^(?=.*\p{L},? \p{L})(?!.*[,;]\S.*[,;]\S)[^{}<>=@\\]*$`, 'u');
const MIN_LYRIC_LINE_SHARE = 0.6;

interface TextSource {
  fileName: string;
  /** What the text's container states: a web page or a SongbookPro record. The text does not overrule it. */
  fields?: DeclaredFields;
  /** What stands near the text, as in a page header. The text overrules it. */
  defaultFields?: DeclaredFields;
  convention?: KeyConvention;
}

function trimLeadingBlankLines({ fields, lines }: SourceSong): SourceSong {
  const startIndex = lines.findIndex((line) => line !== '');
  return { fields, lines: startIndex < 0 ? [] : lines.slice(startIndex) };
}

function extractTitle(song: SourceSong, fileName: string): SourceSong {
  if (song.fields.title) return song;
  return getExtension(fileName) === 'onsong' ? extractOnSongTitle(song) : extractTitleLines(song, fileName);
}

/** Reads the text of one song. Every line that does not become a field stays in the body. */
export function readSongText(
  text: string,
  { fileName, fields = {}, defaultFields, convention }: TextSource,
): PastedSongDraft {
  const sourceLines = removeMailHeader(
    removeQuotePrefixes(splitSourceLines(text.slice(0, MAX_SOURCE_LENGTH))),
  );
  const lines = substituteMetadata(removeMarkup(removeSiteControls(removeChatPrefixes(sourceLines))));
  const isOnSong = getExtension(fileName) === 'onsong' || isOnSongText(lines);
  const chordProLines = lines.map((line) => convertFlowTag(convertPlanningCenterLine(line)));
  const chordProSong = trimLeadingBlankLines(extractDirectives({ fields, lines: chordProLines }));
  checkSourceLength(text, fileName, chordProSong.fields.title);

  const headedSong = extractHeaderLines(extractTitle(chordProSong, fileName));
  const keyedSong = fields.title ? headedSong : extractTitleKey(headedSong);
  const song = applyTranspositions({
    fields: { ...defaultFields, ...keyedSong.fields },
    lines: convertCredits(keyedSong.lines),
  });
  const hasKeyDirective = chordProSong.fields.key !== fields.key;
  const textConvention = isOnSong ? 'viewCapo' : 'soundingKey';
  return buildDraft(song, convention ?? (hasKeyDirective ? 'shapeKey' : textConvention), fileName);
}

/** Returns whether `body` has a line that an import takes as the capo, unless an earlier line declares one. */
export function declaresCapo(body: string): boolean {
  if (!/capo|cejilla/i.test(body)) return false;
  return Boolean(
    extractHeaderLines(extractDirectives({ fields: {}, lines: splitSourceLines(body) })).fields.capoFret,
  );
}

/** Returns whether `body` has chords, tablature, a section label, or lines that look like verse. */
function isSongBody(body: string): boolean {
  const lines = parseSheet(body).filter((line) => line.kind !== 'blank');
  if (lines.some((line) => isMusicLine(line) || (line.section && line.section.type !== 'other'))) return true;
  const lyricLineCount = lines
    .map((line) => collapseWhitespace(line.text))
    .filter((text) => text.length <= MAX_LYRIC_LINE_LENGTH && LYRIC_LINE_PATTERN.test(text)).length;
  return lyricLineCount >= Math.max(MIN_LYRIC_LINE_COUNT, MIN_LYRIC_LINE_SHARE * lines.length);
}

/** Reads the text of one song in a file. Unlike pasted text, a picked file may be anything, so it is checked. */
export function readTextFile(text: string, fileName: string, defaultFields?: DeclaredFields): SongDraft {
  if (text.trim() === '') throw new ImportError('empty', fileName);
  const draft = readSongText(text, { fileName, defaultFields });
  if (!draft.originalKey && !hasTitleDirective(text) && !isSongBody(draft.body)) {
    throw new ImportError('notASong', fileName);
  }
  return ensureTitle(draft, fileName);
}

/**
 * Reads pasted or shared text.
 *
 * @throws ImportError with code `empty` or `bodyTooLong`.
 */
export function importSongText(text: string): PastedSongDraft {
  if (text.trim() === '') throw new ImportError('empty', '');
  return readSongText(text, { fileName: '' });
}

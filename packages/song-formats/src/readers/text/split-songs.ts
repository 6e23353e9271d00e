import { foldText } from '@setlist/protocol';

import type { DeclaredFields } from '../../draft/declared-fields.ts';
import { splitSourceLines } from '../../draft/source-text.ts';
import { MAX_SOURCE_LENGTH, checkSongCount } from '../../import-limits.ts';
import { hasTitleDirective, splitChordProSongs } from '../chordpro.ts';
import { removeChatPrefixes } from './copied-text.ts';
import { isTitleCase } from './name-line.ts';
import { extractHeaderLines, isMusicLine, parseLeadingLines } from './text-header.ts';
import { extractTitleLines } from './text-title.ts';

export const PAGE_BREAK = '\f';

/** Enough for a header and a stanza, which show whether the first lines are a heading. */
const HEADING_SAMPLE_LENGTH = 600;
const PARAGRAPHS_PER_STEP = 100;
const MAX_PARAGRAPHS_PER_SONG = 2000;
const LINE_END = '\\r{0,2}\\n|\\r(?!\\r?\\n)';
const SPACES = '[ \\t\\u00a0]*';
/** One line of a gap between paragraphs: a page break, a blank line or a rule. */
const GAP_LINE_PATTERN = new RegExp(
  `\\f|(?<=^|${LINE_END})${SPACES}(?:[-=_*~]{3,}${SPACES})?(?:${LINE_END})`,
  'g',
);
const CARRIAGE_RETURN_PATTERN = /\r{1,2}\n|\r/g;
/** A label in brackets, aligned chords or tablature, which start most paragraphs. */
const SHEET_LINE_PATTERN = /^ *\[\D|^.*(?:\S {3}|\|-)/;
const RULE_CHARACTER_PATTERN = /[-=_*~]/;
const TWO_LINES_PATTERN = /\n[^\n]*\n/;
const BEFORE_BLANK_LINE_PATTERN = /^.*\n[ \t\u00a0]*\n/;
const TITLE_LABEL_PATTERN = /^[\W_]*(?:title|song|t[ií]tulo|m[uú]sica)[*_ ]*:/im;
/** A cheap test for a key, tempo or title label in the first four lines. */
const FIELD_HINT_PATTERN = /^(?:.*\n){0,3}\W*(?:key|tom|capo|tempo|bpm|title|t[ií]tulo|song|m[uú]sica)/i;
const NUMBERED_TITLE_PATTERN = new RegExp(String.raw`^\d+\W+\p{L}`, 'u');
/** A heading such as `Key Change` or `Second Guitar` names a part of a song. */
const PART_NAME_PATTERN =
  /\b(?:key|tom|modul\w+|capo\w*|transpos\w+|version|versao|last time|ultima vez|parte?|guitar\w*|riff|solo|ending|chords|acordes|tabs?|strum\w*)\b/;
const LOWER_CASE_START_PATTERN = new RegExp(String.raw`^\p{Ll}`, 'u');

interface Heading {
  fields: DeclaredFields;
  firstParagraph: string;
  hasMusic: boolean;
}

/** Returns the start of a part of `text`, with line feeds. Converting all of a large file would take too much memory. */
function sliceText(text: string, start: number, end: number): string {
  return text
    .slice(start, Math.min(end, start + HEADING_SAMPLE_LENGTH))
    .replace(CARRIAGE_RETURN_PATTERN, '\n');
}

/** Reads the header that `text` starts with. */
export function readHeading(text: string): Heading {
  const sample = text.slice(0, HEADING_SAMPLE_LENGTH).trimStart();
  const song = extractHeaderLines(
    extractTitleLines({ fields: {}, lines: removeChatPrefixes(splitSourceLines(sample)) }, ''),
  );
  return {
    fields: song.fields,
    firstParagraph: sample.split(GAP_LINE_PATTERN, 1)[0] ?? '',
    hasMusic: parseLeadingLines(song.lines).some((line) => isMusicLine(line) || line.section),
  };
}

/** Returns whether `text`, which follows `gap`, starts another song than the one that `readCurrent` describes. */
function startsSong(text: string, gap: string, readCurrent: () => Heading): boolean {
  const isNewPage = gap.includes(PAGE_BREAK);
  const hasNumber = NUMBERED_TITLE_PATTERN.test(text);
  const isAfterRule = RULE_CHARACTER_PATTERN.test(gap) && BEFORE_BLANK_LINE_PATTERN.test(text);
  const isAfterWideGap = RULE_CHARACTER_PATTERN.test(gap) || TWO_LINES_PATTERN.test(gap);
  const hasFieldHint = FIELD_HINT_PATTERN.test(text);
  const isCandidate = hasFieldHint || ((hasNumber || isAfterWideGap) && !SHEET_LINE_PATTERN.test(text));
  if (!isNewPage && !isCandidate) return false;

  const { fields, firstParagraph, hasMusic } = readHeading(text);
  const { title, artistName, key, bpm } = fields;
  if (!title) return false;
  const { fields: current, firstParagraph: currentParagraph } = readCurrent();
  if (!isNewPage && !current.title) return false;
  // The second page of a song can repeat the title without the rest of the header.
  const isShorterHeader = Object.keys(fields).length < Object.keys(current).length;
  if (isShorterHeader && foldText(title) === foldText(current.title ?? '')) return false;
  // `Música: …` also credits a composer, so the label counts only in a file that labels its titles.
  if (
    isNewPage ||
    [currentParagraph, firstParagraph].every((paragraph) => TITLE_LABEL_PATTERN.test(paragraph))
  )
    return true;

  if (!foldText(firstParagraph).includes(foldText(title)) || LOWER_CASE_START_PATTERN.test(title))
    return false;
  if (!artistName && PART_NAME_PATTERN.test(foldText(title))) return false;
  if (key !== undefined || bpm !== undefined) return true;
  const isNumbered = hasNumber && NUMBERED_TITLE_PATTERN.test(current.title ?? '');
  const hasBothArtists = isAfterWideGap && artistName !== undefined && current.artistName !== undefined;
  return isTitleCase(title) && hasMusic && (isNumbered || isAfterRule || hasBothArtists);
}

/** Splits text that has no directives. It stops at a song that is too long, and leaves the rest with that song. */
function* splitAtHeadings(text: string, fileName: string): Generator<number, string[]> {
  const songTexts: string[] = [];
  let songStart = 0;
  let heading: Heading | undefined;
  const readCurrent = (): Heading => (heading ??= readHeading(text.slice(songStart)));
  let gapStart = 0;
  let gapEnd = 0;
  let paragraphCount = 0;
  let songStartParagraphCount = 0;
  for (const { 0: gapLine, index } of text.matchAll(GAP_LINE_PATTERN)) {
    const isTooLong =
      index - songStart > MAX_SOURCE_LENGTH ||
      paragraphCount - songStartParagraphCount > MAX_PARAGRAPHS_PER_SONG;
    if (isTooLong) break;
    if (index > gapEnd) gapStart = index;
    gapEnd = index + gapLine.length;
    const sample = sliceText(text, gapEnd, text.length);
    if (sample.search(GAP_LINE_PATTERN) === 0 || gapStart <= songStart) continue;

    const gap = sliceText(text, gapStart, gapEnd);
    const isBelowHeading =
      !gap.includes(PAGE_BREAK) && sliceText(text, songStart, gapStart).trim().split('\n', 4).length < 4;
    if (!isBelowHeading && startsSong(sample, gap, readCurrent)) {
      songTexts.push(text.slice(songStart, gapStart));
      checkSongCount(songTexts.length, fileName);
      songStart = gapEnd;
      songStartParagraphCount = paragraphCount;
      heading = undefined;
    }
    if (++paragraphCount % PARAGRAPHS_PER_STEP === 0) yield index / text.length;
  }
  return [...songTexts, text.slice(songStart)];
}

/** Returns the text of each song in `text`. A long text yields its progress, from 0 to 1. */
export function* splitTextSongs(text: string, fileName: string): Generator<number, string[]> {
  const parts = splitChordProSongs(text, fileName);
  return parts.length === 1 && parts[0] && !hasTitleDirective(text)
    ? yield* splitAtHeadings(parts[0], fileName)
    : parts;
}

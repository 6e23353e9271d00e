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
const CHARACTERS_PER_STEP = 20_000;
/** The last line of a gap between paragraphs: a blank line, a rule or a page break. */
const GAP_LINE_PATTERN = /\f|(?<=^|\n)[ \t]*(?:[-=_*~]{3,}[ \t]*)?\r?\n/g;
const RULE_CHARACTER_PATTERN = /[-=_*~]/;
const TWO_LINES_PATTERN = /\n[^\n]*\n/;
const BEFORE_BLANK_LINE_PATTERN = /^.*\r?\n[ \t]*\r?\n/;
const TITLE_LABEL_PATTERN = /^[\W_]*(?:title|song|t[ií]tulo|m[uú]sica)[*_ ]*:/im;
/** A cheap test for a key, tempo or title label in the first four lines. */
const FIELD_HINT_PATTERN = /^(?:.*\r?\n){0,3}\W*(?:key|tom|capo|tempo|bpm|title|t[ií]tulo|song|m[uú]sica)/i;
const NUMBERED_TITLE_PATTERN = /^\d+\W+\p{L}/u;
/** A heading such as `Key Change` or `Second Guitar` names a part of a song. */
const PART_NAME_PATTERN =
  /\b(?:key|tom|modul\w+|capo\w*|transpos\w+|version|versao|last time|ultima vez|parte?|guitar\w*|riff|solo|ending|chords|acordes|tabs?|strum\w*)\b/;

interface Heading {
  fields: DeclaredFields;
  hasMusic: boolean;
}

/** Reads the header that `text` starts with. */
export function readHeading(text: string): Heading {
  const lines = removeChatPrefixes(splitSourceLines(text.slice(0, HEADING_SAMPLE_LENGTH).trimStart()));
  const song = extractHeaderLines(extractTitleLines({ fields: {}, lines }, ''));
  return {
    fields: song.fields,
    hasMusic: parseLeadingLines(song.lines).some((line) => isMusicLine(line) || line.section),
  };
}

/** Returns whether the paragraph that starts `text`, after `gap`, starts another song than the one with `current`. */
function startsSong(text: string, gap: string, current: DeclaredFields): boolean {
  const isNewPage = gap.includes(PAGE_BREAK);
  const isNumbered = NUMBERED_TITLE_PATTERN.test(current.title ?? '') && NUMBERED_TITLE_PATTERN.test(text);
  const isAfterRule = RULE_CHARACTER_PATTERN.test(gap) && BEFORE_BLANK_LINE_PATTERN.test(text);
  const isAfterWideGap = RULE_CHARACTER_PATTERN.test(gap) || TWO_LINES_PATTERN.test(gap);
  const isCandidate =
    isNumbered || isAfterRule || (isAfterWideGap && current.artistName) || FIELD_HINT_PATTERN.test(text);
  if (!isNewPage && !(current.title && isCandidate)) return false;

  const { fields, hasMusic } = readHeading(text);
  const { title, artistName, key, bpm } = fields;
  if (!title) return false;
  // The second page of a song can repeat the title without the rest of the header.
  const isShorterHeader = Object.keys(fields).length < Object.keys(current).length;
  if (isShorterHeader && foldText(title) === foldText(current.title ?? '')) return false;
  const [firstParagraph = ''] = text.split(GAP_LINE_PATTERN, 1);
  if (isNewPage || TITLE_LABEL_PATTERN.test(firstParagraph)) return true;

  if (!foldText(firstParagraph).includes(foldText(title)) || /^\p{Ll}/u.test(title)) return false;
  if (!artistName && PART_NAME_PATTERN.test(foldText(title))) return false;
  const hasField = key !== undefined || bpm !== undefined;
  return (
    hasField || (isTitleCase(title) && hasMusic && (isNumbered || isAfterRule || artistName !== undefined))
  );
}

/** Splits text that has no directives. It stops at a song that is too long, and leaves the rest with that song. */
function* splitAtHeadings(text: string, fileName: string): Generator<number, string[]> {
  const songTexts: string[] = [];
  let songStart = 0;
  let heading: Heading | undefined;
  let gapStart = 0;
  let gapEnd = 0;
  let stepStart = 0;
  for (const { 0: gapLine, index } of text.matchAll(GAP_LINE_PATTERN)) {
    if (index - songStart > MAX_SOURCE_LENGTH) break;
    if (index > gapEnd) gapStart = index;
    gapEnd = index + gapLine.length;
    const sample = text.slice(gapEnd, gapEnd + HEADING_SAMPLE_LENGTH);
    if (sample.search(GAP_LINE_PATTERN) === 0 || gapStart <= songStart) continue;

    heading ??= readHeading(text.slice(songStart));
    const gap = text.slice(gapStart, gapEnd);
    const isBelowHeading =
      !gap.includes(PAGE_BREAK) && text.slice(songStart, gapStart).trim().split('\n', 4).length < 4;
    if (!isBelowHeading && startsSong(sample, gap, heading.fields)) {
      songTexts.push(text.slice(songStart, gapStart));
      checkSongCount(songTexts.length, fileName);
      [songStart, heading] = [gapEnd, undefined];
    }
    if (index - stepStart < CHARACTERS_PER_STEP) continue;
    stepStart = index;
    yield index / text.length;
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

import type { ParsedLine } from '../types.ts';
import { hasSectionWord } from './sections.ts';

const DASH = '[-–—]';
const STRING_NAME = String.raw`(?:[A-Ga-g][#b]?|\d)`;
const STRING_START = String.raw`^\u200b*(?:${STRING_NAME}\s{0,3})?[|:[\]]{0,3}`;
const FRETTED_NOTE = String.raw`[(/\\<]?[\dxX]{1,2}[-–—hpbrstv/\\~^*>)|]`;
/** The rest of `----- Chorus -----`. */
const HEADING = String.raw` ?[A-Z][^-|]{3,30}-{2}`;
/** A string with nothing played. A chord after the dashes makes it a chord line: `G------C------`. */
const EMPTY_STRING = String.raw`${DASH}{4}[-–—|:*]*(?![-–—|:*]|\s*[A-G](?![a-z]{4}|[#b]?\|)|${HEADING})`;
const PLAYED_STRING = String.raw`(?:${DASH}+|(?<=\|))${FRETTED_NOTE}[^\sA-G]{2}`;
const SPACED_STRING = String.raw`(?<=\w\s?\|)[-\s\dhpbx/\\~|]{8,}$`;
/** A word whose first syllable looks like a string's name: `a-----mor`. No technique's sign is a vowel. */
const STRETCHED_WORD_PATTERN = new RegExp(String.raw`^[ae]b?${DASH}+[a-zç]{0,3}[aeiouyà-ü]`, 'i');
const STRING_PATTERN = new RegExp(`${STRING_START}(?:${EMPTY_STRING}|${PLAYED_STRING}|${SPACED_STRING})`);
/** A string's name and a bar line, then dashes among signs of any kind: `A|---|`, `G|*--<12>--*|`. */
const NAMED_STRING_PATTERN = new RegExp(
  String.raw`^[A-Ga-g][#b]? {0,3}\|[^\sA-G]{0,40}?(?:${DASH}[-–—\d|]|\d${DASH})`,
);
/** A run of signs after a string's name or a bar line. A capital after a fret is a technique: `7B9`. */
const POSSIBLE_STRING_PATTERN = new RegExp(
  String.raw`^\s*(?:${STRING_NAME}\s{0,3})?[-–—|:[\]](?:[^\sA-G]|(?<=\d)[A-G]){2,}(?!\S|\s+[A-G](?![a-z]{4})|${HEADING})`,
);
const STRING_SIGN_PATTERN = /\d|[-–—|]{2}/;
const SYLLABLE_PATTERN = /^\s*\S*[a-z]{3}/i;
/** Tablature after other text: `Riff: e|--3--5--|`. */
const INNER_NOTE_PATTERN = new RegExp(String.raw`[-|]-${FRETTED_NOTE}[^\sA-G]`);

const TUNING_LABEL_PATTERN = /\b(?:tuning|tuned|tune|afina\S{2,6}|drop d|standard)(?![a-z])/i;
const NOTE_SEQUENCE_PATTERN = /(?:[A-G][#b♯♭]?[\s,-]{0,3}){4}/;
const NOTE_SEPARATOR_PATTERN = /[ ,-]{1,3}/g;
/** Tunings that are recognized without a label, because no song has them as a progression. */
const COMMON_TUNINGS = new Set(['EADGBE', 'DADGBE', 'EBABDBGBBBEB', 'D#G#C#F#A#D#', 'EBGDAE']);

const FRET = String.raw`P?(?:[xX]|\d{1,2})`;
export const FINGERING = String.raw`(?<![\w#/])(?!19\d\d\b)(?:[\dxXoO]{4,7}|${FRET}(?:[ .,-]{1,2}${FRET}){3,6})(?!\w)`;
const FINGERING_PATTERN = new RegExp(FINGERING, 'g');
/** Two frets, which every fingering has and few chord lines do. */
const FRET_RUN_PATTERN = /[\dxXoO][ .,P-]{0,3}[\dxXoO]/;
const DEFINITION_PATTERN = new RegExp(String.raw`^\[?[A-G][^\s=]{0,31}\s*=\s*${FINGERING}`);

/** Returns whether the trimmed line `text` is one string of tablature: `E|--0--3h5--|`. */
export function isTablatureLine(text: string): boolean {
  const hasDash = text.includes('-') || text.includes('–') || text.includes('—');
  if (!hasDash) return false;
  if (NAMED_STRING_PATTERN.test(text) || INNER_NOTE_PATTERN.test(text)) return true;
  return STRING_PATTERN.test(text) && !STRETCHED_WORD_PATTERN.test(text);
}

/** Returns whether `text` is one more string if it adjoins a staff: `B|3h5p3|`, `G-<12>-`. */
export function isPossibleString(text: string): boolean {
  return POSSIBLE_STRING_PATTERN.test(text) && STRING_SIGN_PATTERN.test(text) && !SYLLABLE_PATTERN.test(text);
}

/** Returns whether `text` lists the notes of the open strings: `Tuning: D A D G A D`, `E-A-D-G-B-E`. */
export function isTuningLine(text: string): boolean {
  if (!NOTE_SEQUENCE_PATTERN.test(text)) return false;
  const notes = text.replace(/[()]/g, '').trim().replace(NOTE_SEPARATOR_PATTERN, '');
  if (COMMON_TUNINGS.has(notes.toUpperCase())) return true;
  // `Intro (drop D): D G A D` is a progression.
  return TUNING_LABEL_PATTERN.test(text) && !hasSectionWord(text.slice(0, text.search(TUNING_LABEL_PATTERN)));
}

/** Returns whether `text` starts with a definition such as `D = xx0232`. */
export function isFingeringDefinition(text: string): boolean {
  return text.includes('=') && DEFINITION_PATTERN.test(text);
}

/** Returns whether a `chords` line has a fingering for each chord: `G 320003  C x32010`. */
export function isFingeringList({ text, tokens }: ParsedLine): boolean {
  if (!FRET_RUN_PATTERN.test(text)) return false;
  const fingeringCount = text.match(FINGERING_PATTERN)?.length ?? 0;
  return fingeringCount >= tokens.filter((token) => token.chord ?? token.isFlagged).length;
}

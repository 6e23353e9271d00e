const STRING_NAME = String.raw`(?:[A-Ga-g][#b]?\d?|\d)`;
const STRING_START = String.raw`^\s*(?:${STRING_NAME}\s{0,3})?[|:[\]]{0,3}`;
/** A string with nothing played. A chord after the dashes makes it a chord line: `G------C------`. */
const EMPTY_STRING = String.raw`${STRING_START}[-–—]{4}[-–—|:*]*(?![-–—|:*]|\s*[A-G](?![a-z]{3}|[#b]?\|))`;
const FIRST_FRET = String.raw`${STRING_START}(?:[-–—]+|(?<=\|))[(/\\]?[\dxX]{1,2}[-–—hpbrs/\\~)][^\sA-G]{2}`;
const INNER_FRET = String.raw`[-|]-[(/\\]?[\dxX]{1,2}[-hpbrs/\\~)|][^\sA-G]`;
const TABLATURE_PATTERN = new RegExp(`${EMPTY_STRING}|${FIRST_FRET}|${INNER_FRET}`);

const TUNING_LABEL_PATTERN = /\b(?:tuning|tuned|tune|afina\S{2,6}|drop d|standard)(?![a-z])/i;
const NOTE_SEQUENCE_PATTERN = /(?:[A-G][#b♯♭]?[\s,-]{0,3}){4}/;
const NOTE_SEPARATOR_PATTERN = /[ ,-]{1,3}/g;
/** Tunings that are recognized without a label, because no song has them as a progression. */
const COMMON_TUNINGS = new Set(['EADGBE', 'DADGBE', 'EBABDBGBBBEB', 'D#G#C#F#A#D#', 'EBGDAE']);

const FRET = String.raw`P?(?:[xX]|\d{1,2})`;
const FINGERING_PATTERN = new RegExp(
  String.raw`(?<![\w#/])(?:[\dxXoO]{4,7}|${FRET}(?:[ .,-]{1,2}${FRET}){3,6})(?!\w)`,
  'g',
);

/** Returns whether `text` is one string of tablature: `E|--0--3h5--|`. */
export function isTablatureLine(text: string): boolean {
  return TABLATURE_PATTERN.test(text);
}

/** Returns whether `text` lists the notes of the open strings: `Tuning: D A D G A D`, `E-A-D-G-B-E`. */
export function isTuningLine(text: string): boolean {
  if (!NOTE_SEQUENCE_PATTERN.test(text)) return false;
  const notes = text.replace(/[()]/g, '').trim().replace(NOTE_SEPARATOR_PATTERN, '');
  return COMMON_TUNINGS.has(notes.toUpperCase()) || TUNING_LABEL_PATTERN.test(text);
}

/** Counts the fret lists in `text`, such as `xx0232` and `3 2 0 0 0 3`. */
export function countFingerings(text: string): number {
  return text.match(FINGERING_PATTERN)?.length ?? 0;
}

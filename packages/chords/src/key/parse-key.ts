import { getPitchName, readNote } from '../chord/pitch.ts';
import { foldText } from '../fold-text.ts';

export const KEY_MODES = ['major', 'minor'] as const;

export type KeyMode = (typeof KEY_MODES)[number];

export interface Key {
  /** The normalized name, such as `G` or `Bbm`. */
  name: string;
  /** Pitch class from 0 (C) to 11 (B). */
  tonic: number;
  mode: KeyMode;
}

const KEY_NAMES: Record<KeyMode, readonly string[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['Cm', 'C#m', 'Dm', 'D#m', 'Em', 'Fm', 'F#m', 'Gm', 'G#m', 'Am', 'Bbm', 'Bm'],
};
const FLAT_EQUIVALENTS: Record<string, string> = { 'F#': 'Gb', 'D#m': 'Ebm' };
/** The other names that have a key signature. A# and Dbm have none, and become Bb and C#m. */
const ENHARMONIC_KEY_NAMES = ['Gb', 'Ebm', 'C#', 'A#m', 'Cb', 'Abm'];
const SOLFEGE_LETTERS: Record<string, string> = {
  do: 'C',
  re: 'D',
  mi: 'E',
  fa: 'F',
  sol: 'G',
  la: 'A',
  si: 'B',
};

const TONIC = `(?<tonic>${Object.keys(SOLFEGE_LETTERS).join('|')}|[a-g])`;
const ACCIDENTAL = '(?<sharp>[#♯]|sharp|sustenido)|(?<flat>[b♭]|flat|bemol)';
const MODE = '(?<minor>m|min|minor|menor|-)|maj|major|maior';
const KEY_PATTERN = new RegExp(`^${TONIC}(?:[ -]?(?:${ACCIDENTAL}))?(?:[ -]?(?:${MODE}))?$`);
/** `GM` is G major. */
const MAJOR_MARK_PATTERN = /M$/;

/** Returns the usual name of a key. `preferFlats` chooses Gb over F#, and Ebm over D#m. */
export function getKeyName(tonic: number, mode: KeyMode, preferFlats: boolean): string {
  const name = getPitchName(KEY_NAMES[mode], tonic);
  return preferFlats ? (FLAT_EQUIVALENTS[name] ?? name) : name;
}

function interpretKey(text: string): Key | undefined {
  const foldedText = foldText(text.trim().replace(MAJOR_MARK_PATTERN, 'maj')).replace(/\s+/g, ' ');
  const { tonic = '', sharp, flat, minor } = KEY_PATTERN.exec(foldedText)?.groups ?? {};
  const letter = SOLFEGE_LETTERS[tonic] ?? tonic.toUpperCase();
  const note = readNote(letter + (sharp ? '#' : '') + (flat ? 'b' : ''), 0);
  if (!note) return undefined;

  const mode = minor ? 'minor' : 'major';
  const writtenName = note.spelling + (minor ? 'm' : '');
  const name = ENHARMONIC_KEY_NAMES.includes(writtenName) ? writtenName : getKeyName(note.pitch, mode, false);
  return { name, tonic: note.pitch, mode };
}

/** The names that the app stores and passes around. */
const KEYS_BY_NAME = new Map(
  [...KEY_NAMES.major, ...KEY_NAMES.minor, ...ENHARMONIC_KEY_NAMES].map((name) => [name, interpretKey(name)]),
);

/** Parses a key as people write it: `G`, `B♭m`, `f# minor`, `sol`, `Si bemol maior`. */
export function parseKey(text: string): Readonly<Key> | undefined {
  return KEYS_BY_NAME.get(text) ?? interpretKey(text);
}

/** Returns the name to store for the key in `text`, or undefined if `text` is not a key. */
export function normalizeKey(text: string): string | undefined {
  return parseKey(text)?.name;
}

/** Like `parseKey`, but throws a RangeError if `text` is not a key. */
export function requireKey(text: string): Key {
  const key = parseKey(text);
  if (!key) throw new RangeError(`key must be a key name such as G or Bbm, received "${text}"`);
  return key;
}

import type { Chord } from '../types.ts';
import { parseSuffix } from './parse-suffix.ts';
import { readNote, type Note } from './pitch.ts';

export const MAX_SYMBOL_LENGTH = 32;

/** Reads the note after the last slash of `symbol`. The slash in `D7/9` introduces a tension instead. */
function readBass(symbol: string): Note | undefined {
  if (!symbol.includes('/')) return undefined;
  const index = symbol.lastIndexOf('/') + 1;
  const note = readNote(symbol, index);
  return note && index + note.spelling.length === symbol.length ? note : undefined;
}

/** What follows the root in nearly every chord symbol, and in few words. */
const USUAL_SECOND_CHARACTERS = new Set(' mb#/(+º°Msd245679');

/** Returns whether `text` starts as most symbols do: `Am`, `G7`, `C D`, but not `Cada` or `A-5-7`. A cheap guess. */
export function startsLikeChord(text: string): boolean {
  if (text < 'A' || text >= 'H') return false;
  return text.length === 1 || USUAL_SECOND_CHARACTERS.has(text[1] ?? '') || text.startsWith('add', 1);
}

/**
 * Parses one chord symbol. Returns undefined for any other text.
 *
 * @example parseChord('F#m7(5-)/A') // root 6, quality 'm', extensions ['7', 'b5'], bass 9
 */
export function parseChord(symbol: string): Chord | undefined {
  const root = readNote(symbol, 0);
  if (!root || symbol.length > MAX_SYMBOL_LENGTH) return undefined;
  const bass = readBass(symbol);
  const suffix = symbol.slice(root.spelling.length, bass && -bass.spelling.length - 1);
  // The letter o stands for º only after an accidental: F#o and F#O are chords, Do and Go are words.
  const harmony = parseSuffix(suffix.toLowerCase() === 'o' && root.spelling.length > 1 ? 'º' : suffix);
  if (!harmony) return undefined;

  const { quality, extensions } = harmony;
  const chord: Chord = { root: root.pitch, rootSpelling: root.spelling, quality, extensions, suffix };
  if (bass) {
    chord.bass = bass.pitch;
    chord.bassSpelling = bass.spelling;
  }
  return chord;
}

/** Returns the symbol of `chord`; the inverse of `parseChord`. */
export function formatChord(chord: Chord): string {
  return chord.rootSpelling + chord.suffix + (chord.bassSpelling ? `/${chord.bassSpelling}` : '');
}

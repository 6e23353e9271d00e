import { formatChord, type Chord, type Dialect } from '@setlist/chords';

const MINOR_SUFFIX = 'm';
const SUSPENDED_SUFFIXES = ['sus4', '4'];

export const SUFFIXES: Record<Dialect, readonly string[]> = {
  international: [MINOR_SUFFIX, '7', 'maj7', 'sus4', 'add9'],
  brazilian: [MINOR_SUFFIX, '7', '7M', '4', '9'],
};

function joinSuffix(isMinor: boolean, extension: string): string {
  if (!isMinor) return extension;
  return /^[a-z]/.test(extension) ? `m(${extension})` : `m${extension}`;
}

/**
 * Returns the symbol of `chord` with `suffix` added, or removed if it has it. An extension replaces the previous one.
 *
 * @example toggleSuffix(parseChord('Am/G'), '7') // 'Am7/G'
 */
export function toggleSuffix(chord: Chord, suffix: string): string {
  const isMinor = /^m(?!aj)/.test(chord.suffix);
  const extension = chord.suffix.replace(/^m(?!aj)(?:in)?/, '').replace(/^\(([a-z]\w+)\)$/, '$1');
  if (suffix === MINOR_SUFFIX) return formatChord({ ...chord, suffix: joinSuffix(!isMinor, extension) });
  const keepsMinor = isMinor && !SUSPENDED_SUFFIXES.includes(suffix);
  return formatChord({ ...chord, suffix: joinSuffix(keepsMinor, extension === suffix ? '' : suffix) });
}

/** Returns the symbol of `chord` over `note`. Its own root removes the bass. */
export function setBass(chord: Chord, note: string): string {
  return formatChord({ ...chord, bassSpelling: note === chord.rootSpelling ? undefined : note });
}

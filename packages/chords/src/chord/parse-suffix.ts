import type { Chord, ChordQuality } from '../types.ts';
import { CHORD_EXTENSIONS, type ChordExtension } from './spellings.ts';
import { splitSuffix } from './split-suffix.ts';

type Harmony = Pick<Chord, 'quality' | 'extensions'>;

/** When a suffix names several qualities, the first in this list is the chord's. */
const QUALITY_PRECEDENCE: readonly ChordQuality[] = ['dim', 'm', 'sus4', 'sus2', 'aug', 'maj', '5'];
/** The tone that a quality adds when another takes precedence: `m7(4)` is a minor chord with an eleventh. */
const SECONDARY_QUALITY_EXTENSIONS: Partial<Record<ChordQuality, ChordExtension>> = {
  sus4: 'add11',
  sus2: 'add9',
  aug: '#5',
};
const ADDED_TONES: Partial<Record<ChordExtension, ChordExtension>> = { 9: 'add9', 11: 'add11', 13: 'add13' };
const STACKED_TONES: Partial<Record<ChordExtension, ChordExtension>> = {
  add9: '9',
  add11: '11',
  add13: '13',
};
const SIXTHS_AND_SEVENTHS: readonly ChordExtension[] = ['6', '7', 'maj7', '7+'];
const ALTERNATIVE_SIGN_PATTERN = /^-|[♭♯]/;
const LEADING_TENSION_PATTERN = /^[^\d(/]*(?:9|11|13)/;

/** Rewrites `♭` and `♯` in ASCII, and a leading minus as `m`, since `C-9` is a minor chord and `C7-9` is not. */
function normalizeSuffix(suffix: string): string {
  if (!ALTERNATIVE_SIGN_PATTERN.test(suffix)) return suffix;
  return suffix
    .replace(/^-(?!5)/, 'm')
    .replaceAll('♭', 'b')
    .replaceAll('♯', '#');
}

/** Sorts `extensions`, and names a tension `add9` only where no dialect implies a seventh: `(9)`, `4/9`, `add9`. */
function normalizeExtensions(extensions: readonly ChordExtension[], suffix: string): ChordExtension[] {
  if (extensions.length === 0) return [];
  let normalizedExtensions = extensions;
  if (extensions.some((extension) => SIXTHS_AND_SEVENTHS.includes(extension))) {
    normalizedExtensions = extensions.map((extension) => STACKED_TONES[extension] ?? extension);
  } else if (!LEADING_TENSION_PATTERN.test(suffix)) {
    normalizedExtensions = extensions.map((extension) => ADDED_TONES[extension] ?? extension);
  }
  return [...new Set(normalizedExtensions)].sort(
    (first, second) => CHORD_EXTENSIONS.indexOf(first) - CHORD_EXTENSIONS.indexOf(second),
  );
}

function interpretSuffix(suffix: string): Harmony | undefined {
  const parts = splitSuffix(normalizeSuffix(suffix));
  // A repeated part is a typing error: `Amm`, `G77`.
  if (!parts || parts.some((part, index) => part === parts[index - 1])) return undefined;

  const qualities = parts.map((part) => part.quality);
  const quality = QUALITY_PRECEDENCE.find((candidate) => qualities.includes(candidate)) ?? 'maj';
  const extensions: ChordExtension[] = [];
  for (const part of parts) {
    if (part.extensions) extensions.push(...part.extensions);
    const secondaryExtension = part.quality && SECONDARY_QUALITY_EXTENSIONS[part.quality];
    if (secondaryExtension && part.quality !== quality) extensions.push(secondaryExtension);
  }
  if (quality === 'maj' && extensions.length === 1 && extensions[0] === '#5') {
    return { quality: 'aug', extensions: [] };
  }
  return { quality, extensions: normalizeExtensions(extensions, suffix) };
}

/** These suffixes make up 97 in 100 chords of real sheets. */
const COMMON_SUFFIXES = [
  ...[
    '',
    'm',
    '7',
    'm7',
    '9',
    '7M',
    '5',
    '7+',
    '7/9',
    '6',
    'm6',
    '7(9)',
    '4',
    'º',
    '2',
    'maj7',
    'm7/9',
    'm7(9)',
  ],
  ...['sus', 'dim', 'm7/5-', 'm7(b5)', '7M(9)', '7(b9)', '6/9', '5(9)', '7/13', 'sus4', '7/9-', 'm9', 'add9'],
];
const COMMON_HARMONIES = new Map(COMMON_SUFFIXES.map((suffix) => [suffix, interpretSuffix(suffix)]));

/** Reads the text between a chord's root and its bass: `m7(5-)` is quality `m` with extensions `7` and `b5`. */
export function parseSuffix(suffix: string): Harmony | undefined {
  return COMMON_HARMONIES.get(suffix) ?? interpretSuffix(suffix);
}

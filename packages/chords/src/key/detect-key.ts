import { getDegreeName } from '../chord/pitch.ts';
import type { Chord } from '../types.ts';
import { getKeyName, KEY_MODES, type KeyMode } from './parse-key.ts';

/** The points that one chord gives a key, by its degree in that key. Any other degree gives none. */
const DEGREE_POINTS: Record<KeyMode, Record<string, number>> = {
  major: { '1': 13, '4': 12, '5': 12, '6m': 12, '2m': 9, '3m': 9, '7dim': 9 },
  minor: { '1m': 13, '4m': 12, '5': 12, '5m': 12, b3: 9, b6: 9, b7: 9, '2dim': 9, '4': 5 },
};
/** Extra points for a tonic chord that is a plain triad, as a chord of rest usually is. */
const PLAIN_TONIC_POINTS = 6;
/** For each of degrees 1, 4 and 5 that the song uses at all. */
const PRIMARY_DEGREE_POINTS = 1;
const OPENING_TONIC_POINTS = 2.5;
const CLOSING_TONIC_POINTS = 0.75;
const MAJOR_MODE_POINTS = 1;

const TONIC_DEGREES: Record<KeyMode, string> = { major: '1', minor: '1m' };
const PRIMARY_DEGREES: Record<KeyMode, readonly (readonly string[])[]> = {
  major: [['1'], ['4'], ['5']],
  minor: [['1m'], ['4m'], ['5', '5m']],
};
const FLAT_PATTERN = /[b♭]/;

/** Returns the degree of the triad in `chord`, such as `6m`. A chord with no third takes the third of the key. */
function getTriadDegree({ root, quality, extensions }: Chord, tonic: number, mode: KeyMode): string {
  const name = getDegreeName(root - tonic);
  if (quality === 'dim' || (quality === 'm' && extensions.includes('b5'))) return `${name}dim`;
  if (quality === 'maj' || quality === 'aug') return name;
  return quality === 'm' || `${name}m` in DEGREE_POINTS[mode] ? `${name}m` : name;
}

function isPlainTriad(chord: Chord | undefined): boolean {
  return chord?.extensions.length === 0 && (chord.quality === 'maj' || chord.quality === 'm');
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the points of one key for `chords`, which must not be empty. */
export function scoreKey(chords: readonly Chord[], tonic: number, mode: KeyMode): number {
  const degrees = chords.map((chord) => getTriadDegree(chord, tonic, mode));
  const tonicDegree = TONIC_DEGREES[mode];
  const chordPoints = degrees.map((degree, index) => {
    const isPlainTonic = degree === tonicDegree && isPlainTriad(chords[index]);
    return (DEGREE_POINTS[mode][degree] ?? 0) + (isPlainTonic ? PLAIN_TONIC_POINTS : 0);
  });
  // The first half weighs more, because a song that changes key is named for the key that it starts in.
  const firstHalfPoints = chordPoints.slice(0, Math.ceil(chords.length / 2));
  let points = getMean([getMean(chordPoints), getMean(firstHalfPoints)]);

  for (const alternatives of PRIMARY_DEGREES[mode]) {
    if (alternatives.some((degree) => degrees.includes(degree))) points += PRIMARY_DEGREE_POINTS;
  }
  if (degrees[0] === tonicDegree) points += OPENING_TONIC_POINTS;
  if (degrees.at(-1) === tonicDegree) points += CLOSING_TONIC_POINTS;
  if (mode === 'major') points += MAJOR_MODE_POINTS;
  return points;
}

/**
 * Returns the most likely written key for `chords`, given in playing order with their repetitions. The tonic is
 * the root of one of them. Returns undefined if `chords` is empty.
 */
export function detectKey(chords: readonly Chord[]): string | undefined {
  const spellingsByRoot = new Map(chords.map((chord) => [chord.root, chord.rootSpelling]));
  let bestKey: string | undefined;
  let bestScore = -Infinity;
  for (const [tonic, spelling] of spellingsByRoot) {
    for (const mode of KEY_MODES) {
      const score = scoreKey(chords, tonic, mode);
      if (score <= bestScore) continue;
      bestScore = score;
      bestKey = getKeyName(tonic, mode, FLAT_PATTERN.test(spelling));
    }
  }
  return bestKey;
}

/** Suffixes for OpenLyrics' built-in structures: the interval formula, then its short code if it has one. */
const SUFFIXES_BY_STRUCTURES: Record<string, string> = {
  '3-5': '',
  '5 power': '5',
  'm3-5 min': 'm',
  '3-a5 aug': 'aug',
  'm3-d5 dim': 'm(b5)',
  '4-5 sus4': 'sus4',
  '2-5 sus2': 'sus2',
  '3-5-9 add9': 'add9',
  '3-5-6 maj6': '6',
  '3-5-m6 maj6b': '(b13)',
  'm3-5-6 min6': 'm6',
  'm3-5-m6 min6b': 'm(b13)',
  '3-5-m7 dom7': '7',
  '3-5-7 maj7': 'maj7',
  'm3-5-m7 min7': 'm7',
  'm3-d5-d7 dim7': 'dim7',
  'm3-d5-m7 halfdim7': 'm7(b5)',
  'm3-5-7 minmaj7': 'm(maj7)',
  '3-a5-7 augmaj7': 'maj7(#5)',
  '3-a5-m7 aug7': '7(#5)',
  '3-d5-m7': '7(b5)',
  '3-d5-7': 'maj7(b5)',
  '4-5-m7': '7sus4',
  '2-5-m7': '7sus2',
  '4-5-7': 'maj7sus4',
  '2-5-7': 'maj7sus2',
  '3-5-m7-9 dom9': '7(9)',
  '3-5-m7-m9 dom9b': '7(b9)',
  '3-5-7-9 maj9': 'maj9',
  'm3-5-m7-9 min9': 'm7(9)',
  'm3-5-7-9 minmaj9': 'm(maj7,9)',
  '3-a5-m7-9 aug9': '7(#5,9)',
  'm3-d5-m7-9 halfdim9': 'm7(b5,9)',
};
const SUFFIXES = new Map(
  Object.entries(SUFFIXES_BY_STRUCTURES).flatMap(([structures, suffix]) =>
    structures.split(' ').map((structure) => [structure, suffix] as const),
  ),
);
/** The number of intervals in a seventh chord and in a triad. */
const BASE_INTERVAL_COUNTS = [3, 2];

/** Writes a longer formula as a known chord and its tensions: `3-5-m7-9-a11` is `7(9,#11)`. */
function getSuffix(structure: string): string {
  const knownSuffix = SUFFIXES.get(structure);
  if (knownSuffix !== undefined) return knownSuffix;
  const intervals = structure.split('-');
  for (const baseCount of BASE_INTERVAL_COUNTS) {
    const baseSuffix = SUFFIXES.get(intervals.slice(0, baseCount).join('-'));
    const tensions = intervals.slice(baseCount).join(',').replace(/[md]/g, 'b').replaceAll('a', '#');
    if (baseSuffix !== undefined) return `${baseSuffix}(${tensions})`;
  }
  return structure;
}

/** Returns the symbol of a `<chord>`: its `name` up to version 0.8, or `root`, `structure` and `bass` since 0.9. */
export function formatOpenLyricsChord(attributes: Record<string, string>): string {
  const { name, root = '', structure = '', bass } = attributes;
  return name ?? root + getSuffix(structure) + (bass ? `/${bass}` : '');
}

import {
  getDiatonicChords,
  getRelativeMajorKey,
  getSemitonesBetweenKeys,
  getWrittenKey,
  isFlatKey,
  listKeys,
  transposeKey,
} from './keys.ts';
import { normalizeKey } from './parse-key.ts';

test.each([
  ['G major', 'G'],
  ['GM', 'G'],
  [' g ', 'G'],
  ['sol', 'G'],
  ['B♭m', 'Bbm'],
  ['bb', 'Bb'],
  ['f# minor', 'F#m'],
  ['E-flat', 'Eb'],
  ['Si bemol menor', 'Bbm'],
  ['Fá sustenido', 'F#'],
  ['Lám', 'Am'],
  ['A#', 'Bb'],
  ['Dbm', 'C#m'],
  ['Gb', 'Gb'],
  ['C#', 'C#'],
])('normalizes the key "%s" to %s', (text, expected) => {
  expect(normalizeKey(text)).toBe(expected);
});

test.each(['', 'H', 'G7', 'Good', 'constructor'])('"%s" is not a key', (text) => {
  expect(normalizeKey(text)).toBeUndefined();
});

test.each([
  ['G', 2, false, 'A'],
  ['D', 1, false, 'Eb'],
  ['C', 1, false, 'Db'],
  ['Am', -11, false, 'Bbm'],
  ['F', 1, false, 'Gb'],
  ['G', -1, false, 'F#'],
  ['G', -1, true, 'Gb'],
  ['Dm', 1, false, 'Ebm'],
  ['Em', -1, false, 'D#m'],
  ['Em', -1, true, 'Ebm'],
  ['F#', 12, true, 'F#'],
])('%s shifted by %i with preferFlats %s is %s', (key, semitones, preferFlats, expected) => {
  expect(transposeKey(key, semitones, preferFlats)).toBe(expected);
});

test('transposing text that is not a key names the text in the error', () => {
  expect(() => transposeKey('H', 1)).toThrow('received "H"');
});

test('the flat keys are those with flats in their signature', () => {
  const keys = [...listKeys('major', true), ...listKeys('minor', true)];

  expect(keys.filter(isFlatKey).join(' ')).toBe('Db Eb F Gb Ab Bb Cm Dm Ebm Fm Gm Bbm');
});

test('lists the twelve keys of a mode from C', () => {
  expect(listKeys('minor').join(' ')).toBe('Cm C#m Dm D#m Em Fm F#m Gm G#m Am Bbm Bm');
});

test.each([
  ['G', 'A', 2],
  ['C', 'G', -5],
  ['C', 'F#', 6],
  ['F#', 'Gb', 0],
])('the shortest shift from %s to %s is %i', (fromKey, toKey, expected) => {
  expect(getSemitonesBetweenKeys(fromKey, toKey)).toBe(expected);
});

test.each([
  ['G', 'G Am Bm C D Em F#dim'],
  ['Dm', 'Dm Edim F Gm Am Bb C'],
])('the diatonic chords of %s are %s', (key, expected) => {
  expect(getDiatonicChords(key).join(' ')).toBe(expected);
});

test.each([
  ['Bb', 3, 'G'],
  ['F#', -1, 'G'],
])('%s with writtenCapoFret %i is written in %s', (key, fret, expected) => {
  expect(getWrittenKey(key, fret)).toBe(expected);
});

test.each([
  ['G', 'G'],
  ['Em', 'G'],
  ['Ebm', 'Gb'],
])('the relative major of %s is %s', (key, expected) => {
  expect(getRelativeMajorKey(key)).toBe(expected);
});

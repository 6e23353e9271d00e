import { listTranspositions, stepSemitones } from './transposition.ts';

function listLabels(originalKey: string | null, preferFlats = false) {
  return listTranspositions(originalKey, preferFlats)
    .map(({ label }) => label)
    .join(' ');
}

test('a step to a full octave returns to the original key', () => {
  expect([stepSemitones(11, 1), stepSemitones(-11, -1)]).toEqual([0, 0]);
});

test('a major key lists the major keys from C', () => {
  expect(listLabels('G')).toBe('C Db D Eb E F F# G Ab A Bb B');
});

test('a flat minor key lists the minor keys with Ebm', () => {
  expect(listLabels('Dm')).toBe('Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm');
});

test('a song with no key lists semitones', () => {
  expect(listLabels(null)).toBe('−5 −4 −3 −2 −1 0 +1 +2 +3 +4 +5 +6');
});

test('a key is reached by the shortest shift', () => {
  expect(listTranspositions('G', false)).toContainEqual({ label: 'F', semitones: -2 });
});

test('the flats toggle respells the original key', () => {
  expect(listTranspositions('F#', false, 'flats')).toContainEqual({ label: 'Gb', semitones: 0 });
});

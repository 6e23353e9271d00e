import { findPianoVoicings, parseChord } from '../index.ts';

const findVoicings = (symbol) => findPianoVoicings(parseChord(symbol)!, 'international');
const listPitches = (voicing) => voicing.map((key) => key.pitch);

test('a triad has its root position and two inversions', () => {
  expect(findVoicings('C').map(listPitches)).toEqual([
    [60, 64, 67],
    [64, 67, 72],
    [67, 72, 76],
  ]);
});

test('an inversion keeps an added ninth within the octave', () => {
  expect(listPitches(findVoicings('Cadd9')[1])).toEqual([64, 67, 72, 74]);
});

test('a chord of five notes has only its root position', () => {
  expect(findVoicings('C9').map(listPitches)).toEqual([[60, 64, 67, 70, 74]]);
});

test('a slash bass is the lowest key of every voicing', () => {
  expect(findVoicings('D/F#').map((voicing) => voicing[0].name)).toEqual(['F#', 'F#', 'F#']);
});

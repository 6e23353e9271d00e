import { findChordShift, listChords, parseSheet } from '../index.ts';

test.each([
  ['unchanged chords', 'G C D', 'G C D', 0],
  ['a transposition', 'G C D Em', 'A D E F#m', 2],
  ['a transposition to a key that shares most chords', 'G C D', 'D G A', 7],
  ['a transposition with a corrected chord and an added section', 'G C D Em', 'F Bb C7 Am\nF Bb', 10],
  ['an added section', 'G C', 'G C\nD G A', 0],
  ['chords added to lyrics', 'Rain on the road', 'A D\nRain on the road', 0],
  ['unrelated chords', 'G C D Em', 'Bbm Ebm Fm Bdim', undefined],
])('findChordShift of %s', (_, before, after, expected) => {
  expect(findChordShift(listChords(parseSheet(before)), listChords(parseSheet(after)))).toBe(expected);
});

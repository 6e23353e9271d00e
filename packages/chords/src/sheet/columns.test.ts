import { getSyllableIndexes, parseSheet, transposeSheet } from '../index.ts';

describe.each([
  ['a tab in the chords', 'C\tG', 'Salt on windows'],
  ['a tab in the lyrics', 'C       G', 'Salt\twindows'],
  ['no-break spaces', 'C\u00a0\u00a0\u00a0\u00a0G', 'Salt\u00a0windows'],
  ['a zero-width space in the chords', 'C\u200b    G', 'Salt windows'],
  ['a zero-width space in the lyrics', 'C    G', 'Sa\u200blt windows'],
  ['decomposed accents', 'C    G', 'Ac\u0327a\u0303o windows'],
  ['a carriage return', 'C    G\r', 'Salt windows\r'],
  ['chords one space apart', 'C G', 'O windows'],
])('with %s', (_name, chordText, lyricText) => {
  test.each([0, 1])('the second chord is over its word after a shift of %i', (semitones) => {
    const [chordLine] = transposeSheet(parseSheet(chordText), { semitones });

    expect(getSyllableIndexes(chordLine, lyricText)).toEqual([0, lyricText.indexOf('windows')]);
  });
});

test('a chord past the end of the lyrics has the index of their end', () => {
  expect(getSyllableIndexes(parseSheet('C        G')[0], 'Salt')).toEqual([0, 4]);
});

import { detectKey, listChords, parseSheet } from '../index.ts';

test.each([
  ['a major progression', 'G D Em C G', 'G'],
  ['a minor progression with a major dominant', 'Am Dm E7 Am', 'Am'],
  ['a song that opens away from the tonic', 'Dm7 G7 C7M Am7 Dm7 G7 C7M', 'C'],
  ['a blues', 'A7 D7 A7 E7 D7 A7', 'A'],
  ['chords with no third', 'D2 A4 Bm7 G2 D2', 'D'],
  ['a flat key written with sharps', 'A# D# F A#', 'Bb'],
  ['a sheet in Gb', 'Gb Cb Db Gb', 'Gb'],
  ['a sheet in F#', 'F# B C# F#', 'F#'],
  ['a song that modulates', 'C F G C C F G C D G A D D G A D', 'C'],
  ['one chord', 'Em', 'Em'],
])('detects the key of %s', (_name, body, expected) => {
  expect(detectKey(listChords(parseSheet(body)))).toBe(expected);
});

test('detects no key without chords', () => {
  expect(detectKey([])).toBeUndefined();
});

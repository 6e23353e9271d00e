import { getRewriteInterval, resolveShift, type Sheet } from './index.ts';

const sheetInG: Sheet = { body: 'G C D Em', originalKey: 'G', writtenCapoFret: 0 };

test.each([
  ['chords and key moved up', { body: 'A D E F#m', originalKey: 'A' }, 2],
  ['chords and key moved down', { body: 'F Bb C Dm', originalKey: 'F' }, -2],
  ['the same shapes under a capo', { originalKey: 'Bb', writtenCapoFret: 3 }, 3],
  ['other shapes under a capo, in the same key', { body: 'E A B C#m', writtenCapoFret: 3 }, 0],
  ['a corrected key name', { originalKey: 'D' }, 0],
  ['chords and key moved by different intervals', { body: 'A D E F#m', originalKey: 'C' }, 0],
  ['a removed key', { body: 'A D E F#m', originalKey: null }, 0],
])('the rewrite interval of %s', (_, edited, expected) => {
  expect(getRewriteInterval(sheetInG, { ...sheetInG, ...edited })).toBe(expected);
});

test.each([
  ['keeps its shift when the song was not rewritten since', 9, 2, 2, 9],
  ['needs no shift after a rewrite in that key', 2, 0, 2, 0],
  ['is reached by the shortest shift after a rewrite in another key', -3, 0, 5, 4],
])('a chosen key %s', (_, shift, chosenRewriteSemitones, rewriteSemitones, expected) => {
  expect(resolveShift(shift, chosenRewriteSemitones, rewriteSemitones)).toBe(expected);
});

test('with no chosen key, a song is played as rewritten', () => {
  expect(resolveShift(0, 0, 2)).toBe(0);
});

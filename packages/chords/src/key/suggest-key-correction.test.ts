import { parseSheet, suggestKeyCorrection } from '../index.ts';

test.each([
  ['G shapes in G with capo 3', 'G C D Em G', 'G', 3, 'Bb'],
  ['G shapes in G with capo 5', 'G C D G', 'G', 5, 'C'],
  ['G shapes in Em with capo 2', 'G C D Em G', 'Em', 2, 'F#m'],
  ['G shapes in G, tuned down', 'G C D G', 'G', -2, 'F'],
  ['A shapes in G', 'A D E F#m A', 'G', 0, 'A'],
  ['Am shapes in A', 'Am Dm F G Am', 'A', 0, 'Am'],
  ['G shapes in Bb with capo 3', 'G C D Em G', 'Bb', 3, undefined],
  ['the relative minor', 'G C D Em G', 'Em', 0, undefined],
  ['a song that starts on its fourth', 'G D C G D', 'D', 0, undefined],
  ['two chords', 'G C', 'G', 3, undefined],
  ['a later change of key', 'C F G C\n{key: E}\nE A B E A B E A B E A B E', 'C', 0, undefined],
])('the correction for %s', (_name, body, originalKey, writtenCapoFret, expected) => {
  expect(suggestKeyCorrection(parseSheet(body), { originalKey, writtenCapoFret })).toBe(expected);
});

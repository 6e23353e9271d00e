import { parseChord } from '@setlist/chords';

import { setBass, toggleSuffix } from './chord-suffixes.ts';

test.each([
  ['G7', 'm', 'Gm7'],
  ['Am7', 'm', 'A7'],
  ['Am/G', '7', 'Am7/G'],
  ['C7', '7', 'C'],
  ['C7', 'maj7', 'Cmaj7'],
  ['Cmaj7', 'm', 'Cm(maj7)'],
  ['Em(add9)', 'add9', 'Em'],
  ['Am', 'sus4', 'Asus4'],
  ['Am', '7M', 'Am7M'],
])('%s with %s toggled is %s', (symbol, suffix, expectedSymbol) => {
  expect(toggleSuffix(parseChord(symbol)!, suffix)).toBe(expectedSymbol);
});

test('the root as the bass removes the bass', () => {
  expect(setBass(parseChord('D/F#')!, 'D')).toBe('D');
});

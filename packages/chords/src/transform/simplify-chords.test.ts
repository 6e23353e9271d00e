import { formatChord, parseChord } from '../chord/parse-chord.ts';
import { parseSheet } from '../sheet/parse-sheet.ts';
import { arrangeSheet } from './arrange-sheet.ts';
import { getNextAccidentals } from './next-accidentals.ts';
import { simplifyChord } from './simplify-chords.ts';

test.each([
  ['C9', 'C', 'C7'],
  ['C7+', 'C7+', 'C7'],
  ['Cm9', 'Cm', 'Cm7'],
  ['Cº', 'Cº', 'Cº'],
  ['Cº7(b13)', 'Cº', 'Cdim7'],
  ['C7M(9)', 'C7M', 'Cmaj7'],
  ['D/F#', 'D', 'D'],
  ['Bb7(b9,#11)', 'Bb7', 'Bb7'],
  ['F#m7(5-)/A', 'F#m7(5-)', 'F#m7(5-)'],
  ['Bm7(b5,11)', 'Bm7(b5)', 'Bm7(b5)'],
  ['Am6', 'Am', 'Am'],
  ['Am(b5)', 'Am(b5)', 'Am(b5)'],
  ['Am7M', 'Am', 'Am'],
  ['G6/9', 'G', 'G'],
  ['Cadd9', 'C', 'C'],
  ['Asus2', 'Asus2', 'Asus2'],
  ['A7(4/9)', 'A7(4)', 'A7sus4'],
  ['Caug', 'Caug', 'Caug'],
  ['E5(9)', 'E5', 'E5'],
])('%s simplifies to %s in the Brazilian dialect and %s in the international', (symbol, ...expected) => {
  const symbols = ['brazilian', 'international'].map((dialect) =>
    formatChord(simplifyChord(parseChord(symbol), dialect)),
  );

  expect(symbols).toEqual(expected);
});

test.each([
  [{}, 'G      D    Em7'],
  [{ transpose: 2 }, 'A      E    F#m7'],
  [{ notation: 'degrees' }, '1      5    6m7'],
])('simplified chords keep their columns with %j', (options, expected) => {
  const lines = parseSheet('Gadd9  D/F# Em7(9)\nWalking down the road');

  const sheet = arrangeSheet(lines, { originalKey: 'G', simplificationDialect: 'international', ...options });

  expect(sheet.lines.map(({ text }) => text)).toEqual([expected, 'Walking down the road']);
});

test('the sharps/flats toggle returns a simplified sheet to its written spelling', () => {
  const options = { originalKey: 'D', accidentals: 'flats', simplificationDialect: 'brazilian' };

  expect(getNextAccidentals(parseSheet('D9 F#m7(11)'), options)).toBeUndefined();
});

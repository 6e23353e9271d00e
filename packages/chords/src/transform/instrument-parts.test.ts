import { formatSheet } from '../sheet/format-sheet.ts';
import { parseSheet } from '../sheet/parse-sheet.ts';
import { arrangeSheet } from './arrange-sheet.ts';

const lines = parseSheet('[G]Rain [D/F#]road');

test.each([
  [2, 'A', '[A]Rain [E/G#]road'],
  [9, 'E', '[E]Rain [B/D#]road'],
  [7, 'D', '[D]Rain [A/C#]road'],
] as const)('instrumentSemitones %i reads concert G in %s', (instrumentSemitones, partKey, expectedText) => {
  const sheet = arrangeSheet(lines, { originalKey: 'G', instrumentSemitones });

  expect(sheet).toMatchObject({ soundingKey: 'G', partKey });
  expect(formatSheet(sheet.lines)).toBe(expectedText);
});

test('a transposing instrument ignores the capo', () => {
  const options = { originalKey: 'Bb', writtenCapoFret: 3, playerCapoFret: 3 };
  const sheet = arrangeSheet(lines, { ...options, instrumentSemitones: 2 });

  expect(formatSheet(sheet.lines)).toBe('[C]Rain [G/B]road');
});

test('a part is spelled by its own key, not by the concert key', () => {
  const sheet = arrangeSheet(lines, { originalKey: 'G', transpose: -2, instrumentSemitones: 9 });

  expect(formatSheet(sheet.lines)).toBe('[D]Rain [A/C#]road');
});

test('degrees are the same for every instrument', () => {
  const sheet = arrangeSheet(lines, { originalKey: 'G', instrumentSemitones: 9, notation: 'degrees' });

  expect(formatSheet(sheet.lines)).toBe('[1]Rain [5/7]road');
  expect(sheet.partKey).toBeUndefined();
});

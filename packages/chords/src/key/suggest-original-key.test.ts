import { parseSheet } from '../sheet/parse-sheet.ts';
import { suggestOriginalKey } from './suggest-original-key.ts';

test.each([
  ['is the detected key with no capo', 'G C D G', 0, 'G'],
  ['is the sounding key with a capo', 'G C D G', 3, 'Bb'],
  ['is the sounding key in a lowered tuning', 'E A B7 E', -1, 'Eb'],
  ['follows a key line at the top', '{key: Em}\nG C D G', 0, 'Em'],
  ['ignores the key line of a later modulation', 'G C D G C D G\n{key: A}', 0, 'G'],
  ['is missing for lyrics alone', 'Walking down', 0, undefined],
])('the suggestion %s', (_description, body, writtenCapoFret, expectedKey) => {
  expect(suggestOriginalKey(parseSheet(body), writtenCapoFret)).toBe(expectedKey);
});

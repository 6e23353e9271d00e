import { getMatchingLine, MATCH_END, MATCH_START } from './matching-line.ts';

/** Takes and returns text whose matches are in square brackets. */
function formatMatchingLine(snippet: string) {
  return getMatchingLine(snippet.replaceAll('[', MATCH_START).replaceAll(']', MATCH_END))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

test('returns the line with the most matched text', () => {
  expect(formatMatchingLine('Under [the] rain\nDown [the] quiet [road]\nHome')).toBe(
    'Down [the] quiet [road]',
  );
});

test('returns the longer part of a match that crosses a line break', () => {
  expect(formatMatchingLine('The quiet [road\nUnder the falling] rain')).toBe('[Under the falling] rain');
});

test('truncates long text before the match at a word boundary', () => {
  expect(formatMatchingLine('Every light along the way is calling me [home] again')).toBe(
    '…light along the way is calling me [home] again',
  );
});

test('returns no spans for a snippet without a match', () => {
  expect(getMatchingLine('Under the falling rain')).toEqual([]);
});

import { retainRowIndexes, toggleVote } from './repertoire-rules.ts';

test.each([
  [0, 1, 1],
  [0, -1, -1],
  [1, 1, 0],
  [-1, -1, 0],
  [1, -1, -1],
] as const)('with own vote %i, a tap on %i gives %i', (ownVote, value, expected) => {
  expect(toggleVote(ownVote, value)).toBe(expected);
});

describe('retainRowIndexes', () => {
  const [first, second, third] = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];

  test('updates a row at its previous index', () => {
    const renamed = { ...second, title: 'Autumn' };

    expect(retainRowIndexes([first, second], [renamed, first])).toEqual([first, renamed]);
  });

  test('appends a new row', () => {
    expect(retainRowIndexes([first, second], [third, first, second])).toEqual([first, second, third]);
  });

  test('retains a row that no longer exists', () => {
    expect(retainRowIndexes([first, second], [second])).toEqual([first, second]);
  });
});

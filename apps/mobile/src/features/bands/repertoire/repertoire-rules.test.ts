import { retainRowIndexes, toggleVote } from './repertoire-rules.ts';

test.each([
  [0, 1, { score: 4, ownVote: 1 }],
  [0, -1, { score: 2, ownVote: -1 }],
  [1, 1, { score: 2, ownVote: 0 }],
  [-1, -1, { score: 4, ownVote: 0 }],
  [1, -1, { score: 1, ownVote: -1 }],
] as const)('with score 3 and own vote %i, a tap on %i gives %j', (ownVote, value, expected) => {
  expect(toggleVote({ score: 3, ownVote }, value)).toEqual(expected);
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

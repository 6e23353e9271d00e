import { insertItemEdit, listItemIds, type ItemEdit, type ItemHistory } from './item-history.ts';

const EMPTY_HISTORY: ItemHistory = { baseIds: [], edits: [] };

function buildAddition(editedAt: number, itemIds: string[]): ItemEdit {
  return { mutationId: String(editedAt), editedAt, kind: 'add', itemIds };
}

test('a second attempt of a mutation replaces the first', () => {
  const edits = [buildAddition(1, ['b']), buildAddition(1, ['a', 'b', 'c'])];

  expect(listItemIds(edits.reduce(insertItemEdit, EMPTY_HISTORY))).toEqual(['a', 'b', 'c']);
});

test('a long history drops its oldest edits and keeps their items', () => {
  const itemIds = Array.from({ length: 300 }, (_, index) => `item${index}`);

  const history = itemIds
    .map((id, index) => buildAddition(index, [id]))
    .reduce(insertItemEdit, EMPTY_HISTORY);

  expect(history.edits).toHaveLength(200);
  expect(listItemIds(history)).toEqual(itemIds);
});

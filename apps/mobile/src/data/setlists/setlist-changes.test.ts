import { buildSnapshot, listChanges } from './setlist-changes.ts';

function buildItem(id, songFields = {}) {
  return {
    id,
    title: id,
    song: { isOwn: false, originalKey: 'G', keyOverride: 0, sheetHash: 'old', ...songFields },
  };
}

const first = buildItem('first');
const second = buildItem('second');
const seenEdit = { mutationId: 'seen', userId: 'bia', kind: 'move' as const, itemIds: ['first'] };
const seen = buildSnapshot({ items: [first, second], recentEdits: [seenEdit] });

function listKinds(items, ...edits) {
  const unseenEdits = edits.map(([userId, kind, itemId], index) => ({
    mutationId: `${index}`,
    userId,
    kind,
    itemIds: [itemId],
  }));
  const changes = listChanges(seen, { items, recentEdits: [seenEdit, ...unseenEdits] }, 'ana');
  return Object.fromEntries(changes.map(({ itemId, kinds }) => [itemId, kinds]));
}

describe.each([
  ['added', [first, second, buildItem('third')], 'add', 'third'],
  ['removed', [first], 'remove', 'second'],
  ['moved', [second, first], 'move', 'second'],
  ['key', [first, buildItem('second', { keyOverride: 2 })], 'key', 'second'],
])('a change of the kind %s', (changeKind, items, editKind, itemId) => {
  test('by a bandmate marks that item alone', () => {
    expect(listKinds(items, ['bia', editKind, itemId])).toEqual({ [itemId]: [changeKind] });
  });

  test('by the user is not marked', () => {
    expect(listKinds(items, ['ana', editKind, itemId])).toEqual({});
  });
});

test('a key that was changed back is not marked', () => {
  expect(listKinds([first, second], ['bia', 'key', 'first'], ['bia', 'key', 'first'])).toEqual({});
});

test("a bandmate's key for a song that the user added is marked", () => {
  const items = [first, second, buildItem('third', { keyOverride: 2 })];

  expect(listKinds(items, ['ana', 'add', 'third'], ['bia', 'key', 'third'])).toEqual({ third: ['key'] });
});

test("an edited sheet is marked unless it is the user's own", () => {
  const items = [
    buildItem('first', { sheetHash: 'new' }),
    buildItem('second', { sheetHash: 'new', isOwn: true }),
  ];

  expect(listKinds(items)).toEqual({ first: ['sheet'] });
});

test('a song whose sheet is no longer on the phone is not marked', () => {
  expect(listKinds([first, { ...second, title: null, song: null }])).toEqual({});
});

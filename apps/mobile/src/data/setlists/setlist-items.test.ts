import { randomUUID } from 'node:crypto';
import { reduceSetlist } from '@setlist/protocol';

import { buildHeadingItem, buildSetlist, USER_ID } from '../../../test/builders.ts';
import { findAfterItemId } from './setlist-items.ts';

const INDEXES = [0, 1, 2];
const MOVES = INDEXES.flatMap((fromIndex) => INDEXES.map((toIndex) => ({ fromIndex, toIndex })));

test.each(MOVES)('findAfterItemId moves the item at $fromIndex to $toIndex', ({ fromIndex, toIndex }) => {
  const setlist = buildSetlist({ items: INDEXES.map(() => buildHeadingItem()) });
  const itemId = setlist.items[fromIndex]!.id;
  const afterItemId = findAfterItemId(setlist.items, itemId, toIndex);

  const moved = reduceSetlist(
    setlist,
    { name: 'moveSetlistItem', id: randomUUID(), createdAt: 0, setlistId: setlist.id, itemId, afterItemId },
    { userId: USER_ID, displayName: 'Ana' },
  );

  expect(moved?.items[toIndex]?.id).toBe(itemId);
});

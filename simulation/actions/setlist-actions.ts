import { buildChanges, type SetlistItem } from '@setlist/protocol';

import { bands, setlistItems, setlists, songs } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';

/** Returns a random setlist, one of its items and a position in it. */
async function pickSetlistTarget({ random }: World, device: Device) {
  const setlist = await device.pickRow(setlists);
  const rows = (await device.readRows(setlistItems)).filter(({ setlistId }) => setlistId === setlist?.id);
  const items = rows.map(({ item }) => item);
  const afterItemId = random.pickItem([null, ...items])?.id ?? null;
  return { setlist, item: random.pickItem(items), afterItemId };
}

export async function createSetlist({ random }: World, device: Device) {
  const band = random.drawBoolean(0.6) ? await device.pickRow(bands) : undefined;
  return device.commitMutations({
    name: 'createSetlist',
    setlistId: random.createId(),
    bandId: band?.id ?? null,
    fields: { name: 'Harbor Festival', kind: 'show', date: '2030-06-01', notes: null },
  });
}

export const SETLIST_ACTIONS: Operations = {
  createSetlist: { weight: 1.5, run: createSetlist },
  updateSetlist: {
    weight: 1.5,
    async run({ random }, device) {
      const setlist = await device.pickRow(setlists);
      if (!setlist) return false;
      const changes = buildChanges(setlist, { name: `Show ${random.drawInteger(100)}`, notes: device.name });
      return device.commitMutations({ name: 'updateSetlist', setlistId: setlist.id, changes });
    },
  },
  deleteSetlist: {
    weight: 0.7,
    async run(_world, device) {
      const setlist = await device.pickRow(setlists);
      return setlist && device.commitMutations({ name: 'deleteSetlist', setlistId: setlist.id });
    },
  },
  addSetlistItems: {
    weight: 5,
    async run(world, device) {
      const { random, ownerShares } = world;
      const { setlist, afterItemId } = await pickSetlistTarget(world, device);
      const song = await device.pickRow(songs);
      if (!setlist || !song) return false;
      const items: SetlistItem[] = [
        { id: random.createId(), kind: 'song', songId: song.id, keyOverride: 0, note: null },
      ];
      if (random.drawBoolean(0.3)) {
        items.push({ id: random.createId(), kind: 'heading', title: 'Break', durationSeconds: 600 });
      }
      if (song.ownerId === device.userId) ownerShares.add(`${setlist.bandId}:${song.id}`);
      return device.commitMutations({ name: 'addSetlistItems', setlistId: setlist.id, afterItemId, items });
    },
  },
  updateSetlistItem: {
    weight: 3,
    async run(world, device) {
      const { setlist, item } = await pickSetlistTarget(world, device);
      if (!setlist || !item) return false;
      const changes =
        item.kind === 'song'
          ? buildChanges(item, { keyOverride: world.random.drawInteger(12) })
          : buildChanges(item, { title: `Set ${world.random.drawInteger(12)}` });
      return device.commitMutations({
        name: 'updateSetlistItem',
        setlistId: setlist.id,
        itemId: item.id,
        changes,
      });
    },
  },
  moveSetlistItem: {
    weight: 3,
    async run(world, device) {
      const { setlist, item, afterItemId } = await pickSetlistTarget(world, device);
      if (!setlist || !item) return false;
      return device.commitMutations({
        name: 'moveSetlistItem',
        setlistId: setlist.id,
        itemId: item.id,
        afterItemId,
      });
    },
  },
  removeSetlistItems: {
    weight: 3,
    async run(world, device) {
      const { setlist, item } = await pickSetlistTarget(world, device);
      if (!setlist || !item) return false;
      return device.commitMutations({
        name: 'removeSetlistItems',
        setlistId: setlist.id,
        itemIds: [item.id],
      });
    },
  },
};

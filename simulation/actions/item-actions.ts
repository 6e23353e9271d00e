import { buildChanges, resolveItemKey, type SetlistItem, type SetlistItemChanges } from '@setlist/protocol';

import { songs, type SetlistRow } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Write } from '../model/intent.ts';
import { buildPositionWrite } from '../model/item-writes.ts';
import { ABSENT, getItemKey, getSongKey } from '../model/keys.ts';
import { getChosenPitchClass } from '../model/sheets.ts';
import { buildFieldWrites } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import {
  buildAdditionIntent,
  drawItems,
  findItemSong,
  listEditKeys,
  pickSetlist,
  readItems,
} from './item-intents.ts';

interface ItemTarget {
  setlist: SetlistRow;
  item: SetlistItem;
  items: SetlistItem[];
  key: string;
}

type ItemAction = (world: World, device: Device, target: ItemTarget) => Promise<boolean>;

/** Returns an action that runs `action` on a random item of a random setlist. */
function bindRandomItem(action: ItemAction) {
  return async (world: World, device: Device) => {
    const setlist = await pickSetlist(device);
    const items = setlist ? await readItems(device, setlist.id) : [];
    const item = world.random.pickItem(items);
    return (
      setlist && item && action(world, device, { setlist, item, items, key: getItemKey(setlist.id, item.id) })
    );
  };
}

function updateItem(
  device: Device,
  { setlist, item }: ItemTarget,
  changes: SetlistItemChanges,
  writes: Write[],
) {
  return device.commitIntents({
    mutation: { name: 'updateSetlistItem', setlistId: setlist.id, itemId: item.id, changes },
    writes: writes.map((write) => ({ ...write, partId: item.id })),
    requiredKeys: listEditKeys(device, setlist),
  });
}

async function addItems(world: World, device: Device) {
  const setlist = await pickSetlist(device);
  if (!setlist) return false;
  const itemIds = (await readItems(device, setlist.id)).map(({ id }) => id);
  const afterItemId = world.random.drawBoolean() ? undefined : world.random.pickItem([null, ...itemIds]);
  const items = await drawItems(world, device);
  return device.commitIntents(await buildAdditionIntent(device, setlist, items, { afterItemId }));
}

const editItem: ItemAction = ({ labels }, device, target) => {
  const { item, key } = target;
  if (item.kind === 'song') {
    const edited = { note: labels.editNote(item.note) || null };
    return updateItem(device, target, buildChanges(item, edited), buildFieldWrites(key, item, edited));
  }
  const edited = { title: labels.createLabel('Set ') };
  return updateItem(device, target, buildChanges(item, edited), buildFieldWrites(key, item, edited));
};

const setItemKey: ItemAction = async ({ random }, device, target) => {
  const { item, key } = target;
  const song = await findItemSong(device, item);
  if (!song || item.kind !== 'song') return false;
  const base = resolveItemKey(item, song, target.setlist.date).keyOverride;
  const value = random.pickItem([-3, -2, 0, 2, 5].filter((shift) => shift !== base))!;
  const changes = { keyOverride: { value, base, rewriteSemitones: song.rewriteSemitones } };
  return updateItem(device, target, changes, [
    { key: `${key}/pitchClass`, value: getChosenPitchClass(song.body, value) },
  ]);
};

const setItemSinger: ItemAction = async ({ random }, device, target) => {
  const { setlist, item, key } = target;
  const value = random.pickItem(setlist.lineup)?.id;
  if (!value || item.kind !== 'song') return false;
  const changes = { singerId: { value, base: item.singerId ?? null } };
  return updateItem(device, target, changes, [{ key: `${key}/singerId`, value }]);
};

const setItemOrder: ItemAction = async ({ random, labels }, device, target) => {
  const { item, key } = target;
  if (item.kind !== 'song') return false;
  const base = { sectionOrder: item.sectionOrder ?? null, hasSegue: item.hasSegue ?? false };
  const edited = random.drawBoolean(0.5)
    ? { hasSegue: !base.hasSegue }
    : { sectionOrder: ['Verse', labels.createLabel('Part ')] };
  return updateItem(device, target, buildChanges(base, edited), buildFieldWrites(key, base, edited));
};

const moveItem: ItemAction = ({ random }, device, { setlist, item, items }) => {
  const afterItemId = random.pickItem([null, ...items.filter((other) => other !== item)])?.id ?? null;
  return device.commitIntents({
    mutation: { name: 'moveSetlistItem', setlistId: setlist.id, itemId: item.id, afterItemId },
    writes: [buildPositionWrite(setlist.id, item.id, afterItemId)],
    requiredKeys: [
      ...listEditKeys(device, setlist),
      ...(afterItemId ? [getItemKey(setlist.id, afterItemId)] : []),
    ],
  });
};

/** Removing an item that shows "Song removed" is a clean-up, which must spare a song that was restored. */
const removeItem: ItemAction = async ({ random }, device, { setlist, item, items, key }) => {
  const song = item.kind === 'song' && (await device.pickRow(songs, ({ id }) => id === item.songId));
  const isCleanUp = Boolean(
    song && song.deletedAt !== null && (setlist.bandId || song.ownerId === device.userId),
  );
  const unlessPresent = song && isCleanUp ? getSongKey(song.id) : undefined;
  const isRemoved = await device.commitIntents({
    mutation: { name: 'removeSetlistItems', setlistId: setlist.id, itemIds: [item.id], isCleanUp },
    writes: [{ key, value: ABSENT, partId: item.id, unlessPresent, mayBeRejected: isCleanUp }],
    requiredKeys: [...listEditKeys(device, setlist), key],
  });
  if (!isRemoved || random.drawBoolean()) return isRemoved;

  const afterItemId = items[items.indexOf(item) - 1]?.id ?? null;
  await device.commitIntents(
    await buildAdditionIntent(device, setlist, [item], { afterItemId, isUndo: true }),
  );
  return true;
};

export const ITEM_ACTIONS: Operations = {
  addItems: { weight: 4, run: addItems },
  editItem: { weight: 4, run: bindRandomItem(editItem) },
  setItemKey: { weight: 4, run: bindRandomItem(setItemKey) },
  setItemSinger: { weight: 2, run: bindRandomItem(setItemSinger) },
  setItemOrder: { weight: 2, run: bindRandomItem(setItemOrder) },
  moveItem: { weight: 4, run: bindRandomItem(moveItem) },
  removeItemOrUndo: { weight: 3, run: bindRandomItem(removeItem) },
};

import type { SetlistItem } from '@setlist/protocol';

import { bands, setlistItems, setlists, songs } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Intent, Write } from '../model/intent.ts';
import { buildPositionWrite } from '../model/item-writes.ts';
import { getItemKey, getMemberKey, getSetlistKey, PRESENT } from '../model/keys.ts';
import { getShownPitchClass } from '../model/sheets.ts';
import { buildCreationWrites } from '../model/writes.ts';
import type { World } from '../world.ts';
import { addSharingRules } from './sharing.ts';

interface SetlistTarget {
  id: string;
  bandId: string | null;
}

const MAX_ADDED_ITEM_COUNT = 3;

/** Returns the keys that must be present for the user of `device` to edit `setlist`. */
export function listEditKeys({ userId }: Device, { id, bandId }: SetlistTarget) {
  return [getSetlistKey(id), ...(bandId ? [getMemberKey(bandId, userId)] : [])];
}

/** The screens show a band's setlist only with its band. */
export async function pickSetlist(device: Device) {
  const bandIds = (await device.readRows(bands)).map(({ id }) => id);
  return device.pickRow(setlists, ({ bandId }) => bandId === null || bandIds.includes(bandId));
}

export async function readItems(device: Device, setlistId: string) {
  const rows = (await device.readRows(setlistItems)).filter((row) => row.setlistId === setlistId);
  return rows.sort((first, second) => first.position - second.position).map(({ item }) => item);
}

/** Returns undefined for a heading, and for a song that `device` has no sheet of. */
export async function findItemSong(device: Device, item: SetlistItem) {
  return item.kind === 'song'
    ? device.pickRow(songs, ({ id, isErased }) => id === item.songId && !isErased)
    : undefined;
}

export async function drawItems({ random, labels }: World, device: Device) {
  const items: SetlistItem[] = [];
  for (let count = 1 + random.drawInteger(MAX_ADDED_ITEM_COUNT); count > 0; count--) {
    const id = random.createId();
    const song = random.drawBoolean(0.8) ? await device.pickRow(songs) : undefined;
    if (song) items.push({ id, kind: 'song', songId: song.id, keyOverride: 0, note: null });
    else items.push({ id, kind: 'heading', title: labels.createLabel('Set '), durationSeconds: 600 });
  }
  return items;
}

async function buildItemWrites(device: Device, key: string, item: SetlistItem): Promise<Write[]> {
  if (item.kind === 'heading')
    return buildCreationWrites(key, { title: item.title, durationSeconds: item.durationSeconds });
  const song = await findItemSong(device, item);
  const { songId, note, singerId, sectionOrder, hasSegue } = item;
  const writes = buildCreationWrites(key, { songId, note, singerId, sectionOrder, hasSegue });
  const isKeyUnknown = !song && item.keyOverride !== 0;
  const pitchClass = song ? getShownPitchClass(item, song) : null;
  return [
    ...writes,
    { key: `${key}/pitchClass`, value: pitchClass, isSatisfied: isKeyUnknown ? () => true : undefined },
  ];
}

/** An undo writes no fields, since the item must return with the edits that others made meanwhile. */
export async function buildAdditionIntent(
  device: Device,
  setlist: SetlistTarget,
  items: SetlistItem[],
  { afterItemId, isUndo = false }: { afterItemId?: string | null; isUndo?: boolean } = {},
): Promise<Intent> {
  const writes: Write[] = [];
  for (const [index, item] of items.entries()) {
    const key = getItemKey(setlist.id, item.id);
    let itemWrites = isUndo ? [{ key, value: PRESENT }] : await buildItemWrites(device, key, item);
    itemWrites.push(
      buildPositionWrite(
        setlist.id,
        item.id,
        afterItemId === undefined ? undefined : (items[index - 1]?.id ?? afterItemId),
      ),
    );
    if (setlist.bandId && item.kind === 'song')
      itemWrites = await addSharingRules(device, setlist.bandId, item.songId, itemWrites);
    writes.push(...itemWrites.map((write) => ({ ...write, partId: item.id })));
  }
  return {
    mutation: { name: 'addSetlistItems', setlistId: setlist.id, afterItemId, items },
    writes,
    requiredKeys: listEditKeys(device, setlist),
  };
}

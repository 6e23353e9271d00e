import { buildChanges, type SetlistFields, type SetlistItem } from '@setlist/protocol';

import { bands, type SetlistRow } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Intent } from '../model/intent.ts';
import { getBandKey, getSetlistKey, getUserKey } from '../model/keys.ts';
import { buildCreationWrites, buildFieldWrites, buildRemovalWrite } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { buildAdditionIntent, drawItems, listEditKeys, pickSetlist, readItems } from './item-intents.ts';
import { restrictWrites } from './role-actions.ts';

async function commitSetlist(
  { random, labels }: World,
  device: Device,
  bandId: string | null,
  items: SetlistItem[],
) {
  const setlist = { id: random.createId(), bandId };
  const fields = {
    name: labels.createLabel('Show '),
    kind: 'show',
    date: '2030-06-01',
    startTime: null,
    venue: null,
    notes: null,
  } as const;
  const band = await device.pickRow(bands, ({ id }) => id === bandId);
  const removedWith = bandId ? [getBandKey(bandId), getUserKey(band!.ownerId)] : [getUserKey(device.userId)];
  const creation: Intent = {
    mutation: { name: 'createSetlist', setlistId: setlist.id, bandId, fields },
    writes: buildCreationWrites(getSetlistKey(setlist.id), fields, removedWith),
    requiredKeys: listEditKeys(device, setlist),
  };
  return device.commitIntents(creation, await buildAdditionIntent(device, setlist, items));
}

export async function createSetlist(world: World, device: Device) {
  const band = world.random.drawBoolean(0.7) ? await device.pickRow(bands) : undefined;
  return commitSetlist(world, device, band?.id ?? null, await drawItems(world, device));
}

async function duplicateSetlist(world: World, device: Device) {
  const setlist = await pickSetlist(device);
  if (!setlist) return false;
  const items = (await readItems(device, setlist.id)).map((item) => ({
    ...item,
    id: world.random.createId(),
  }));
  return items.length > 0 && commitSetlist(world, device, setlist.bandId, items);
}

function drawFields({ random, labels }: World, setlist: SetlistRow) {
  return random.pickItem<Partial<SetlistFields>>([
    { name: labels.createLabel('Show ') },
    { kind: random.pickItem(['show', 'rehearsal', 'service']), date: `2030-06-1${random.drawInteger(10)}` },
    { startTime: `1${random.drawInteger(10)}:30`, venue: labels.createLabel('Hall ') },
    { notes: labels.editNote(setlist.notes) || null },
    { name: labels.createLabel('Show '), notes: labels.editNote(setlist.notes) || null },
  ])!;
}

async function updateSetlist(world: World, device: Device) {
  const setlist = await pickSetlist(device);
  if (!setlist) return false;
  const edited = drawFields(world, setlist);
  return device.commitIntents({
    mutation: { name: 'updateSetlist', setlistId: setlist.id, changes: buildChanges(setlist, edited) },
    writes: buildFieldWrites(getSetlistKey(setlist.id), setlist, edited),
    requiredKeys: listEditKeys(device, setlist),
  });
}

async function deleteSetlist(world: World, device: Device) {
  const setlist = await pickSetlist(device);
  if (!setlist) return false;
  const band = await device.pickRow(bands, ({ id }) => id === setlist.bandId);
  const isPermitted = [setlist.ownerId, band?.ownerId].includes(device.userId);
  return device.commitIntents({
    mutation: { name: 'deleteSetlist', setlistId: setlist.id },
    writes: restrictWrites(world, isPermitted, [buildRemovalWrite(getSetlistKey(setlist.id))]),
    requiredKeys: listEditKeys(device, setlist),
  });
}

export const SETLIST_ACTIONS: Operations = {
  createSetlist: { weight: 0.7, run: createSetlist },
  duplicateSetlist: { weight: 0.5, run: duplicateSetlist },
  updateSetlist: { weight: 6, run: updateSetlist },
  deleteSetlist: { weight: 0.5, run: deleteSetlist },
};

import type { PerformerEdit } from '@setlist/protocol';

import { bands, type SetlistRow } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Write } from '../model/intent.ts';
import { getPerformerKey } from '../model/keys.ts';
import { buildCreationWrites, buildFieldWrites, buildRemovalWrite } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { listEditKeys, pickSetlist } from './item-intents.ts';

function updateLineup(device: Device, setlist: SetlistRow, edit: PerformerEdit, writes: Write[]) {
  return device.commitIntents({
    mutation: { name: 'updateLineup', setlistId: setlist.id, edits: [edit] },
    writes,
    requiredKeys: listEditKeys(device, setlist),
  });
}

async function addGuest({ random, labels }: World, device: Device) {
  const setlist = await pickSetlist(device);
  if (!setlist) return false;
  const id = random.createId();
  const fields = { guestName: labels.createLabel('Guest '), part: null };
  const writes = buildCreationWrites(getPerformerKey(setlist.id, id), { ...fields, attendance: 'pending' });
  return updateLineup(device, setlist, { id, isListed: true, ...fields }, writes);
}

/** Several users add the same member, so the defaults are optional: a member may return with their earlier values. */
async function addMember({ random }: World, device: Device) {
  const setlist = await pickSetlist(device);
  const band = await device.pickRow(bands, ({ id }) => id === setlist?.bandId);
  const id = random.pickItem(band?.members ?? [])?.userId;
  if (!setlist || !id) return false;
  const key = getPerformerKey(setlist.id, id);
  const defaults = buildCreationWrites(key, { part: null, attendance: 'pending' });
  const writes = defaults.map((write) => ({ ...write, isOptional: write.key !== key }));
  return updateLineup(device, setlist, { id, isListed: true }, writes);
}

async function editPerformer({ random, labels }: World, device: Device) {
  const setlist = await pickSetlist(device);
  const performer = setlist && random.pickItem(setlist.lineup);
  if (!performer) return false;
  const { id } = performer;
  const key = getPerformerKey(setlist.id, id);
  switch (random.pickKey({ part: 2, attendance: 2, removal: 1 })) {
    case 'removal':
      return updateLineup(device, setlist, { id, isListed: false }, [buildRemovalWrite(key)]);
    case 'part': {
      const edited = { part: labels.createLabel('Part ') };
      return updateLineup(device, setlist, { id, ...edited }, buildFieldWrites(key, performer, edited));
    }
    case 'attendance': {
      if (performer.guestName === null && id !== device.userId) return false;
      const attendance = random.pickItem(['accepted', 'declined'])!;
      return device.commitIntents({
        mutation: { name: 'setAttendance', setlistId: setlist.id, performerId: id, attendance },
        writes: [{ key: `${key}/attendance`, value: attendance }],
        requiredKeys: listEditKeys(device, setlist),
      });
    }
  }
}

export const LINEUP_ACTIONS: Operations = {
  addGuest: { weight: 1.5, run: addGuest },
  addMember: { weight: 2.5, run: addMember },
  editPerformer: { weight: 4, run: editPerformer },
};

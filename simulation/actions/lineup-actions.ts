import type { PerformerEdit } from '@setlist/protocol';

import type { SetlistRow } from '../../apps/mobile/src/database/view-tables.ts';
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
  editPerformer: { weight: 4, run: editPerformer },
};

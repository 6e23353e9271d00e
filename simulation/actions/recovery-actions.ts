import { songFieldsSchema, type MutationInput } from '@setlist/protocol';

import { readConflict, type Conflict } from '../../apps/mobile/src/data/sync/conflict-queries.ts';
import { buildResolutionMutations } from '../../apps/mobile/src/data/sync/conflict-resolution.ts';
import { deleteRejectedEdit, listRejectedEdits } from '../../apps/mobile/src/data/sync/unsent-queries.ts';
import { songConflicts } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import type { Intent } from '../model/intent.ts';
import { buildKeptSheetWrites, buildSongCreationWrites } from '../model/song-writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { buildDeletionIntent } from './song-actions.ts';

function buildResolutionIntent(
  { texts }: World,
  device: Device,
  conflict: Conflict,
  mutation: MutationInput,
): Intent {
  const { song, otherSheet } = conflict;
  switch (mutation.name) {
    case 'createSong':
      return {
        mutation,
        writes: buildSongCreationWrites(
          mutation.songId,
          song.ownerId,
          songFieldsSchema.parse(mutation.fields),
        ),
      };
    case 'deleteSong':
      return buildDeletionIntent(mutation.songId);
    case 'updateSong': {
      const { replacedBodies } = texts;
      const derivedBodies = texts.findDerivedBodies(device, song.id, otherSheet.body);
      return { mutation, writes: buildKeptSheetWrites(song, otherSheet, { replacedBodies, derivedBodies }) };
    }
    default:
      return { mutation, writes: [] };
  }
}

async function resolveConflict(world: World, device: Device) {
  const { random, texts } = world;
  const row = await device.pickRow(songConflicts);
  const conflict = row && (await device.readDatabase((executor) => readConflict(executor, row.id)));
  if (!conflict) return false;
  const resolution = random.pickItem(['current', 'other', 'both'])!;
  const copy = { songId: random.createId(), titleSuffix: ' (2)' };
  const mutations = buildResolutionMutations(conflict, resolution, copy);
  const intents = mutations.map((mutation) => buildResolutionIntent(world, device, conflict, mutation));
  if (!(await device.commitIntents(...intents))) return false;

  // The sheet that is not kept goes to "Recently deleted" as a copy, so no text is released.
  texts.recordCopiedText(resolution === 'other' ? conflict.song.body : conflict.otherSheet.body, copy.songId);
  return true;
}

async function resolveRejectedEdit({ random, texts }: World, device: Device) {
  const edit = random.pickItem(await device.readDatabase(listRejectedEdits));
  if (!edit) return false;
  if (random.drawBoolean()) {
    await device.storage.runWithoutFault(() =>
      device.app.database.write((executor) => deleteRejectedEdit(executor, edit.mutationId)),
    );
    texts.releaseText(edit.fields.body, 'declinedByAuthor');
    return true;
  }
  const songId = random.createId();
  const fields = songFieldsSchema.parse({ ...edit.fields, title: 'Saved as new song' });
  const isSaved = await device.commitIntents({
    mutation: { name: 'createSong', songId, source: 'manual', fields },
    writes: buildSongCreationWrites(songId, device.userId, fields),
  });
  if (isSaved) texts.recordCopiedText(fields.body, songId);
  return isSaved;
}

export const RECOVERY_ACTIONS: Operations = {
  resolveConflict: { weight: 5, run: resolveConflict },
  resolveRejectedEdit: { weight: 2, run: resolveRejectedEdit },
};

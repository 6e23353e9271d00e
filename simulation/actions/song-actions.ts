import { buildSongChanges, EMPTY_SONG_FIELDS, type SongFields } from '@setlist/protocol';

import { artists, songConflicts, songs, type SongRow } from '../../apps/mobile/src/database/view-tables.ts';
import { buildResolutionMutations } from '../../apps/mobile/src/data/sync/conflict-resolution.ts';
import { readConflict } from '../../apps/mobile/src/data/sync/conflict-queries.ts';
import { deleteRejectedEdit, listRejectedEdits } from '../../apps/mobile/src/data/sync/unsent-queries.ts';
import type { Device } from '../device/device.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';

export function pickOwnSong(device: Device) {
  return device.pickRow(songs, (song) => song.ownerId === device.userId && song.deletedAt === null);
}

async function pickOwnArtistId(device: Device) {
  return (await device.pickRow(artists, ({ ownerId }) => ownerId === device.userId))?.id ?? null;
}

export async function createSong({ random, texts }: World, device: Device) {
  const songId = random.createId();
  const fields = {
    ...EMPTY_SONG_FIELDS,
    title: `Canção ${random.drawInteger(100)}`,
    artistId: await pickOwnArtistId(device),
    body: texts.createText(),
  };
  if (!(await device.commitMutations({ name: 'createSong', songId, source: 'manual', fields }))) return false;
  texts.recordSavedText(fields.body, device.userId, songId);
  return true;
}

function updateSong(device: Device, base: SongRow, fields: Partial<SongFields>) {
  return device.commitMutations({
    name: 'updateSong',
    songId: base.id,
    changes: buildSongChanges(base, fields),
  });
}

async function saveNewText({ texts }: World, device: Device, base: SongRow) {
  const body = texts.createText();
  if (!(await updateSong(device, base, { body }))) return false;
  texts.recordSavedText(body, device.userId, base.id);
  texts.releaseText(base.body, 'replacedByAuthor');
  return true;
}

async function resolveConflict({ random, texts }: World, device: Device) {
  const row = await device.pickRow(songConflicts);
  const conflict = row && (await device.readDatabase((executor) => readConflict(executor, row.id)));
  if (!conflict) return false;
  const resolution = random.pickItem(['current', 'other', 'both'])!;
  const copy = { songId: random.createId(), titleSuffix: ' (2)' };
  if (!(await device.commitMutations(...buildResolutionMutations(conflict, resolution, copy)))) return false;

  if (resolution === 'current') texts.releaseText(conflict.otherSheet.body, 'declinedByAuthor');
  if (resolution === 'other') texts.releaseText(conflict.song.body, 'replacedByAuthor');
  if (resolution === 'both') texts.recordCopiedText(conflict.otherSheet.body, copy.songId);
  return true;
}

async function resolveRejectedEdit({ random, texts }: World, device: Device) {
  const edit = random.pickItem(await device.readDatabase(listRejectedEdits));
  if (!edit) return false;
  if (random.drawBoolean()) {
    const songId = random.createId();
    const fields = { ...edit.fields, title: 'Saved as new song' };
    if (!(await device.commitMutations({ name: 'createSong', songId, source: 'manual', fields })))
      return false;
    texts.recordCopiedText(fields.body, songId);
  } else {
    await device.storage.runWithoutFault(() =>
      device.app.database.write((executor) => deleteRejectedEdit(executor, edit.mutationId)),
    );
    texts.releaseText(edit.fields.body, 'declinedByAuthor');
  }
  return true;
}

export const SONG_ACTIONS: Operations = {
  createSong: { weight: 1.5, run: createSong },
  editSongText: {
    weight: 10,
    async run(world, device) {
      const song = await pickOwnSong(device);
      return song && saveNewText(world, device, song);
    },
  },
  openEditor: {
    weight: 2,
    async run(_world, device) {
      device.editorBase = await pickOwnSong(device);
      return device.editorBase !== undefined;
    },
  },
  saveOpenEditor: {
    weight: 4,
    async run(world, device) {
      const base = device.editorBase;
      device.editorBase = undefined;
      return base && saveNewText(world, device, base);
    },
  },
  editSongKey: {
    weight: 1,
    async run({ random }, device) {
      const song = await pickOwnSong(device);
      return song && updateSong(device, song, { originalKey: random.pickItem(['G', 'Bb', null]) });
    },
  },
  editSongDetails: {
    weight: 4,
    async run({ random }, device) {
      const song = await pickOwnSong(device);
      const fields = random.pickItem<Partial<SongFields>>([
        { title: `Title ${random.drawInteger(100)}` },
        { bpm: 60 + random.drawInteger(100), tags: [`Tag ${random.drawInteger(3)}`] },
        { artistId: await pickOwnArtistId(device) },
      ])!;
      return song && updateSong(device, song, fields);
    },
  },
  deleteSong: {
    weight: 1.5,
    async run(_world, device) {
      const song = await pickOwnSong(device);
      return song && device.commitMutations({ name: 'deleteSong', songId: song.id });
    },
  },
  restoreSong: {
    weight: 4,
    async run(_world, device) {
      const song = await device.pickRow(songs, ({ deletedAt, isErased }) => deletedAt !== null && !isErased);
      return song && device.commitMutations({ name: 'restoreSong', songId: song.id });
    },
  },
  resolveConflict: { weight: 5, run: resolveConflict },
  resolveRejectedEdit: { weight: 2, run: resolveRejectedEdit },
};

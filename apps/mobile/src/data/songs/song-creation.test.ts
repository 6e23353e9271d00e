import { buildSong, OTHER_USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { planSongCopies } from './song-creation.ts';
import { readSongNote } from './song-note-queries.ts';
import { readSong } from './song-queries.ts';

test("the copy of a bandmate's song has the user's private note", async () => {
  const song = buildSong({ ownerId: OTHER_USER_ID });
  const { context, commitMutations } = await createSyncedDevice({
    song: [song],
    songNote: [{ songId: song.id, text: 'Come in late' }],
  });
  const copyId = context.ids.createId();

  const mutations = await context.database.read(async (executor) =>
    planSongCopies(executor, context, [{ song: (await readSong(executor, song.id))!, copyId }]),
  );
  await commitMutations(...mutations);

  expect(await context.database.read((executor) => readSongNote(executor, copyId))).toBe('Come in late');
});

import { randomUUID } from 'node:crypto';

import { buildSongChanges, pickSheet, type MutationInput } from '@setlist/protocol';
import { buildBand, buildSetlist, buildSong, buildSongItem } from '../../test/builders.ts';
import { createSyncedDevice } from '../../test/synced-device.ts';
import { BatchSelector } from './batch-selector.ts';
import { readOutboxRows } from './outbox.ts';

const [band, song, otherSong] = [buildBand(), buildSong(), buildSong()];
const [bandId, songId] = [band.id, song.id];
const setlist = buildSetlist({ bandId });
const addEntry: MutationInput = { name: 'addRepertoireEntry', bandId, songId };
const createSuggestion: MutationInput = {
  name: 'createSongSuggestion',
  suggestionId: randomUUID(),
  bandId,
  songId,
  fields: { baseSheet: pickSheet(song), proposedSheet: pickSheet(song), message: 'As on the recording' },
};

/** Returns the names of the mutations that are sent while `deferred`, the first in the outbox, is deferred. */
async function selectBatchAfter(deferred: MutationInput, later: MutationInput) {
  const { context, commitMutations } = await createSyncedDevice({
    band: [band],
    song: [song, otherSong],
    setlist: [setlist],
  });
  await commitMutations(deferred, later);
  const selector = new BatchSelector(context.userId);
  const [firstRow] = await context.database.read((executor) => readOutboxRows(executor, []));
  selector.deferMutation(firstRow!.mutation);
  const batch = await context.database.read((executor) => selector.selectBatch(executor));
  return batch.map(({ mutation }) => mutation.name);
}

test.each<MutationInput>([
  addEntry,
  { name: 'addSetlistItems', setlistId: setlist.id, afterItemId: null, items: [buildSongItem(song)] },
  { name: 'replaceBandSong', bandId, songId: otherSong.id, replacementId: songId, setlistIds: [] },
])('a suggestion is deferred with the $name that shares its song', async (sharing) => {
  expect(await selectBatchAfter(sharing, createSuggestion)).toEqual([]);
});

test('an edit of a song is sent although its share is deferred', async () => {
  const changes = buildSongChanges(song, { bpm: 92 });

  expect(await selectBatchAfter(addEntry, { name: 'updateSong', songId, changes })).toEqual(['updateSong']);
});

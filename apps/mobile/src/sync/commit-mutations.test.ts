import { buildSongChanges, type MutationInput, type SongFields } from '@setlist/protocol';
import { sql } from 'drizzle-orm';
import { buildBand, buildSong } from '../../test/builders.ts';
import { createFakeServices } from '../../test/fake-services.ts';
import { buildSongCreation, createSyncedDevice } from '../../test/synced-device.ts';
import { songs } from '../database/view-tables.ts';

const song = buildSong({ body: 'G D\nWalking down' });
const band = buildBand();
const entry = { bandId: band.id, songId: song.id };

function buildSongUpdate(fields: Partial<SongFields>): MutationInput {
  return { name: 'updateSong', songId: song.id, changes: buildSongChanges(song, fields) };
}

/** Counts `begin` and `commit` too. */
async function countStatements(inputs: MutationInput[]) {
  const services = createFakeServices();
  const openConnection = jest.spyOn(services.sqlite, 'openConnection');
  const device = await createSyncedDevice({ song: [song], band: [band] }, services);
  await device.commitMutations({ name: 'addRepertoireEntry', ...entry });
  const executeRaw = jest.spyOn(await openConnection.mock.results[0].value, 'executeRaw');
  await device.commitMutations(...inputs);
  return executeRaw.mock.calls.length;
}

test.each<[string, number, MutationInput[]]>([
  ['a vote', 8, [{ name: 'setVote', ...entry, value: 1 }]],
  ['a song edit', 9, [buildSongUpdate({ body: 'Am' })]],
  ['50 new songs', 9, Array.from({ length: 50 }, () => buildSongCreation(buildSong()))],
])('committing %s takes at most %i statements', async (_title, maxCount, inputs) => {
  expect(await countStatements(inputs)).toBeLessThanOrEqual(maxCount);
});

test.each(['1979', 'null', '["G"]', '"Aspas" \\ \u2028 🎸'])(
  'the text %s is stored as it is',
  async (text) => {
    const device = await createSyncedDevice();

    await device.commitMutations(buildSongCreation(buildSong({ title: text, body: text, tags: [text] })));

    expect(await device.readRows(songs)).toMatchObject([{ title: text, body: text, tags: [text] }]);
  },
);

test.each([
  ['the new lyrics', { body: 'G D\nRunning up' }, 'running', 1],
  ['the replaced lyrics', { body: 'G D\nRunning up' }, 'walking', 0],
  ['the new title', { title: 'Slow River' }, 'river', 1],
  ['the unchanged lyrics', { bpm: 92 }, 'walking', 1],
])('after an edit the search index is current for %s', async (_title, fields, word, expectedCount) => {
  const device = await createSyncedDevice({ song: [song] });

  await device.commitMutations(buildSongUpdate(fields));

  const matches = await device.context.database.read((executor) =>
    executor.values(sql`select rowid from song_search(${word})`),
  );
  expect(matches).toHaveLength(expectedCount);
});

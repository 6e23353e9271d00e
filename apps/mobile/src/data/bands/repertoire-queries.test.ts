import { buildDocumentId, buildSongChanges } from '@setlist/protocol';
import {
  buildBand,
  buildEntry,
  buildSetlist,
  buildSongItem,
  buildSong,
  OTHER_USER_ID,
} from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { pullDocuments } from '../../sync/pull-documents.ts';
import { pushMutations } from '../../sync/push-mutations.ts';
import { countEntries, listEntries, readRepertoireSummary } from './repertoire-queries.ts';

const band = buildBand();
const otherBand = buildBand();
const zebra = buildSong({ title: 'Zebra' });
const agua = buildSong({ title: 'água' });
const blue = buildSong({ title: 'Blue', body: 'A zebra in the rain' });
const deletedSong = buildSong({ title: 'Deleted', deletedAt: 1 });

function createDevice() {
  return createSyncedDevice({
    band: [band, otherBand],
    song: [zebra, agua, blue, deletedSong],
    repertoireEntry: [
      buildEntry(band, zebra, { score: 2, ownVote: 1 }),
      buildEntry(band, deletedSong, { score: 1 }),
      buildEntry(band, blue),
      buildEntry(band, agua, { score: 2 }),
      buildEntry(otherBand, blue, { score: 9 }),
    ],
  });
}

function readEntries({ database }, { limit = 30, ...options } = {}) {
  const listOptions = { bandId: band.id, sort: 'titleAscending', searchText: '', ...options };
  return database.read((executor) => listEntries(executor, listOptions, limit));
}

async function readTitles(context, options) {
  return (await readEntries(context, options)).map(({ title }) => title);
}

test.each([
  ['votesDescending', ['água', 'Zebra', 'Blue']],
  ['votesAscending', ['Blue', 'água', 'Zebra']],
  ['titleAscending', ['água', 'Blue', 'Zebra']],
  ['titleDescending', ['Zebra', 'Blue', 'água']],
] as const)('%s lists %j, then the removed song', async (sort, expectedTitles) => {
  const { context } = await createDevice();

  const entries = await readEntries(context, { sort });

  expect(entries).toMatchObject([
    ...expectedTitles.map((title) => ({ title, isSongRemoved: false })),
    { songId: deletedSong.id, isSongRemoved: true },
  ]);
});

test('an entry whose song has not been downloaded is not offered for clean-up', async () => {
  const { context } = await createSyncedDevice({ band: [band], repertoireEntry: [buildEntry(band, blue)] });

  expect(await readEntries(context)).toEqual([]);
});

test('the counts exclude removed songs and other bands', async () => {
  const { context } = await createDevice();

  const counts = await context.database.read((executor) => countEntries(executor, OTHER_USER_ID, band.id, 0));

  expect(counts).toEqual({ songCount: 3, newCount: 2 });
});

test('songs added before the last visit do not count as without a vote', async () => {
  const { context } = await createDevice();

  const counts = await context.database.read((executor) =>
    countEntries(executor, OTHER_USER_ID, band.id, Date.now()),
  );

  expect(counts.newCount).toBe(0);
});

test.each([
  ['ignores case and accents', 'AGU', agua],
  ['prefers a title to lyrics', 'zebra', zebra],
  ['finds lyrics when no title matches', 'rain', blue],
])('search %s', async (_description, searchText, expectedSong) => {
  const { context } = await createDevice();

  expect(await readTitles(context, { searchText })).toEqual([expectedSong.title]);
});

test('a limit returns the first entries of the order', async () => {
  const { context } = await createDevice();

  expect(await readTitles(context, { sort: 'titleDescending', limit: 2 })).toEqual(['Zebra', 'Blue']);
});

test.each([
  ['', 3],
  ['zebra', 1],
])('the summary for the search %j counts %i songs', async (searchText, songCount) => {
  const { context } = await createDevice();

  const summary = await context.database.read((executor) =>
    readRepertoireSummary(executor, band.id, searchText),
  );

  expect(summary.songCount).toBe(songCount);
});

test.each([
  ['a vote', { name: 'setVote', bandId: band.id, songId: agua.id, value: -1 }, ['Zebra', 'água', 'Blue']],
  [
    'a new title',
    { name: 'updateSong', songId: zebra.id, changes: buildSongChanges(zebra, { title: 'Abre' }) },
    ['Abre', 'água', 'Blue'],
  ],
  ['a deleted song', { name: 'deleteSong', songId: agua.id }, ['Zebra', 'Blue', 'água']],
  [
    'a removed entry',
    { name: 'removeRepertoireEntry', bandId: band.id, songId: agua.id },
    ['Zebra', 'Blue', 'Deleted'],
  ],
])('the order follows %s', async (_description, mutation, expectedTitles) => {
  const { context, commitMutations } = await createDevice();

  await commitMutations(mutation);

  expect(await readTitles(context, { sort: 'votesDescending', limit: 3 })).toEqual(expectedTitles);
});

test('an entry is listed once its song arrives', async () => {
  const { context, server } = await createSyncedDevice({
    band: [band],
    repertoireEntry: [buildEntry(band, blue)],
  });

  server.putDocument('song', blue);
  await pullDocuments(context, [buildDocumentId('song', blue.id)]);

  expect(await readTitles(context)).toEqual(['Blue']);
});

test('committing and sending a vote does not write the table of entries', async () => {
  const { context, commitMutations } = await createDevice();
  const writtenTableNames: string[] = [];
  context.database.subscribe((tableNames) => writtenTableNames.push(...tableNames));

  await commitMutations({ name: 'setVote', bandId: band.id, songId: blue.id, value: 1 });
  await pushMutations(context);

  expect(writtenTableNames).toContain('repertoire_votes');
  expect(writtenTableNames).not.toContain('repertoire_entries');
});

test.each([
  ['playedDescending', ['2020-01-12', '2020-01-05', null]],
  ['playedAscending', [null, '2020-01-05', '2020-01-12']],
] as const)('%s lists the dates %j', async (sort, expectedDates) => {
  const songs = [buildSong(), buildSong(), buildSong()];
  const buildShow = (date, song) => buildSetlist({ bandId: band.id, date, items: [buildSongItem(song)] });
  const { context } = await createSyncedDevice({
    band: [band],
    song: songs,
    repertoireEntry: songs.map((song) => buildEntry(band, song)),
    setlist: [
      buildShow('2020-01-05', songs[0]),
      buildShow('2020-01-12', songs[1]),
      buildShow('2999-01-06', songs[2]),
    ],
  });

  const entries = await readEntries(context, { sort });

  expect(entries.map(({ lastPlayedDate }) => lastPlayedDate)).toEqual(expectedDates);
});

test.each([
  ['playedDescending', ['Zebra', 'água']],
  ['playedAscending', ['água', 'Blue']],
])('%s with a limit of 2 lists %j', async (sort, expectedTitles) => {
  const songs = [zebra, blue, agua];
  const { context } = await createSyncedDevice({
    band: [band],
    song: songs,
    repertoireEntry: songs.map((song) => buildEntry(band, song)),
    setlist: [buildSetlist({ bandId: band.id, date: '2020-01-05', items: [buildSongItem(zebra)] })],
  });

  expect(await readTitles(context, { sort, limit: 2 })).toEqual(expectedTitles);
});

import {
  buildBand,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { listPlays, listSingerKeys, readSongHistory } from './history-queries.ts';
import { searchSetlists } from './setlist-search.ts';

const band = buildBand();
const song = buildSong();
const scope = { bandId: band.id, scheduleDate: '2030-06-10' };

function buildShow(date, itemFields = {}, setlistFields = {}) {
  return buildSetlist({ bandId: band.id, date, items: [buildSongItem(song, itemFields)], ...setlistFields });
}

async function openDatabase(setlist, songs = [song]) {
  return (await createSyncedDevice({ band: [band], song: songs, setlist })).context.database;
}

async function readHistory(setlists, historyScope: typeof scope | { scheduleDate: string } = scope, songs?) {
  const database = await openDatabase(setlists, songs);
  return database.read((executor) => readSongHistory(executor, song.id, historyScope, 2));
}

test('counts every play and lists the latest ones', async () => {
  const history = await readHistory([
    buildShow('2030-06-02'),
    buildShow('2030-06-09'),
    buildShow('2030-05-26'),
  ]);

  expect(history).toMatchObject({ playCount: 3, plays: [{ date: '2030-06-09' }, { date: '2030-06-02' }] });
});

test.each([
  ['a rehearsal', buildShow('2030-06-01', {}, { kind: 'rehearsal' })],
  ["today's show", buildShow('2030-06-10')],
  ['a show with no date', buildShow(null)],
  ["a personal show, in a band's history", buildShow('2030-06-01', {}, { bandId: null })],
])('%s is not a play', async (_title, setlist) => {
  expect(await readHistory([setlist])).toEqual({ playCount: 0, plays: [] });
});

test('a reprise counts once', async () => {
  const items = [buildSongItem(song), buildSongItem(song, { keyOverride: 1 })];

  expect(await readHistory([buildShow('2030-06-01', {}, { items })])).toMatchObject({
    playCount: 1,
    plays: [{ keyOverride: 0 }],
  });
});

test('the history of all setlists omits a band that the user has left', async () => {
  const setlists = [
    buildShow('2030-06-01', {}, { bandId: null }),
    buildShow('2030-06-02', {}, { bandId: buildBand().id }),
  ];

  expect(await readHistory(setlists, { scheduleDate: '2030-06-10' })).toMatchObject({
    plays: [{ date: '2030-06-01' }],
  });
});

test('a play keeps its key after the sheet is rewritten in another', async () => {
  const rewrittenSong = { ...song, originalKey: 'Bb', rewriteSemitones: 3 };

  const { plays } = await readHistory([buildShow('2030-06-01', { keyOverride: 2 })], scope, [rewrittenSong]);

  expect(plays).toMatchObject([{ originalKey: 'Bb', keyOverride: -1 }]);
});

test('gives each of several songs its own last play', async () => {
  const otherSong = buildSong({ title: 'Slow River' });
  const setlists = [
    buildShow('2030-06-01', {}, { items: [buildSongItem(song), buildSongItem(otherSong)] }),
    buildShow('2030-06-08'),
  ];
  const database = await openDatabase(setlists, [song, otherSong]);

  const plays = await database.read((executor) => listPlays(executor, [song.id, otherSong.id], scope, 1));

  expect(plays).toMatchObject([
    { songId: song.id, date: '2030-06-08' },
    { songId: otherSong.id, date: '2030-06-01' },
  ]);
});

test("a singer's key is that of their latest other item, also an upcoming one", async () => {
  const editedShow = buildShow('2030-07-01', { singerId: OTHER_USER_ID, keyOverride: 5 });
  const database = await openDatabase([
    buildShow('2030-06-01', { singerId: OTHER_USER_ID, keyOverride: 1 }),
    buildShow('2030-06-20', { singerId: OTHER_USER_ID, keyOverride: 2 }),
    buildShow('2030-06-25', { keyOverride: 3 }),
    editedShow,
  ]);
  const filter = {
    songId: song.id,
    bandId: band.id,
    singerIds: [USER_ID, OTHER_USER_ID],
    ignoredItemId: editedShow.items[0].id,
  };

  const keys = await database.read((executor) => listSingerKeys(executor, filter));

  expect(keys).toMatchObject([{ singer: { name: 'Bruno' }, keyOverride: 2 }]);
});

test.each([
  ['name', 'harb', null],
  ['venue', 'CAFE pier', null],
  ['song', 'rain ro', 'Rain Road'],
])('a search finds a setlist by its %s', async (_title, searchText, expectedSongTitle) => {
  const show = buildShow(null, {}, { venue: 'Pier Café' });
  const database = await openDatabase([show, buildSetlist({ name: 'Lessons' })]);

  const matches = await database.read((executor) => searchSetlists(executor, searchText));

  expect([...matches!]).toEqual([[show.id, expectedSongTitle]]);
});

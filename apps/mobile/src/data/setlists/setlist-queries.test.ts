import type { Setlist, Song } from '@setlist/protocol';

import {
  buildBand,
  buildEntry,
  buildHeadingItem,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/builders.ts';
import { createSyncedDevice, type DocumentsByKind } from '../../../test/synced-device.ts';
import type { Executor } from '../../database/database.ts';
import {
  listUnsharedSongs,
  listSetlistIdsWithSongs,
  listSetlistSummaries,
  readSetlist,
} from './setlist-queries.ts';
import { getReadiness } from './setlist-readiness.ts';

const band = buildBand();
const timedSong = buildSong({ durationSeconds: 240 });
const untimedSong = buildSong();
const deletedSong = buildSong({ durationSeconds: 180, deletedAt: 1 });
const bandmateSong = buildSong({ ownerId: OTHER_USER_ID });
const missingSong = buildSong({ ownerId: OTHER_USER_ID });

function buildSetlistWithSongs(songs: Song[], overrides: Partial<Setlist> = {}) {
  return buildSetlist({ items: songs.map((song) => buildSongItem(song)), ...overrides });
}

async function runQuery<Result>(documents: DocumentsByKind, read: (executor: Executor) => Promise<Result>) {
  const song = [timedSong, untimedSong, deletedSong, bandmateSong];
  const { context } = await createSyncedDevice({ band: [band], song, ...documents });
  return context.database.read(read);
}

async function readSummary(setlist: Setlist) {
  const [summary] = await runQuery({ setlist: [setlist] }, listSetlistSummaries);
  return summary!;
}

describe('listSetlistSummaries', () => {
  test('the duration adds up songs, reprises and breaks', async () => {
    const items = [
      buildSongItem(timedSong),
      buildHeadingItem({ durationSeconds: 900 }),
      buildSongItem(timedSong),
    ];

    expect(await readSummary(buildSetlist({ items }))).toMatchObject({ songCount: 2, durationSeconds: 1380 });
  });

  test('a song with no duration is counted as untimed', async () => {
    expect(await readSummary(buildSetlistWithSongs([timedSong, untimedSong]))).toMatchObject({
      untimedCount: 1,
    });
  });

  test('a deleted song adds no time', async () => {
    expect(await readSummary(buildSetlistWithSongs([deletedSong]))).toMatchObject({ durationSeconds: 0 });
  });

  test('a setlist of a band that the user left is not listed', async () => {
    expect(await readSummary(buildSetlist({ bandId: buildBand().id }))).toBeUndefined();
  });
});

describe('getReadiness', () => {
  test.each([
    ['every song on the phone', [timedSong, bandmateSong], band.id, { status: 'ready', count: 2 }],
    ['no song', [], band.id, { status: 'empty', count: 0 }],
    ['a deleted song', [timedSong, deletedSong], band.id, { status: 'removed', count: 1 }],
    ['a missing song and a band', [timedSong, missingSong], band.id, { status: 'notDownloaded', count: 1 }],
    ['a missing song and no band', [timedSong, missingSong], null, { status: 'removed', count: 1 }],
  ])('a setlist with %s', async (_name, songs, bandId, expected) => {
    expect(getReadiness(await readSummary(buildSetlistWithSongs(songs, { bandId })), 0)).toEqual(expected);
  });

  test('a setlist is not ready while pages are not downloaded', async () => {
    const summary = await readSummary(buildSetlistWithSongs([timedSong]));

    expect(getReadiness(summary, 3)).toEqual({ status: 'pagesNotDownloaded', count: 3 });
  });
});

describe('readSetlist', () => {
  test.each([
    ['a playable song', timedSong, { song: { title: 'Rain Road' }, isRemoved: false }],
    ['a deleted song', deletedSong, { song: null, isRemoved: true }],
    ['a song that is not downloaded', missingSong, { song: null, isRemoved: false }],
  ])('reads the item of %s', async (_name, song, expected) => {
    const setlist = buildSetlistWithSongs([song], { bandId: band.id });

    const detail = await runQuery({ setlist: [setlist] }, (executor) => readSetlist(executor, setlist.id));

    expect(detail?.items).toMatchObject([expected]);
  });
});

test('listSetlistIdsWithSongs returns only the setlists that hold every song', async () => {
  const complete = buildSetlistWithSongs([timedSong, untimedSong]);
  const partial = buildSetlistWithSongs([timedSong, timedSong]);

  const setlistIds = await runQuery({ setlist: [complete, partial] }, (executor) =>
    listSetlistIdsWithSongs(executor, [timedSong.id, untimedSong.id]),
  );

  expect(setlistIds).toEqual([complete.id]);
});

describe('listUnsharedSongs', () => {
  const bandSetlist = buildSetlistWithSongs([bandmateSong], { bandId: band.id });

  async function listUnsharedIds(documents: DocumentsByKind, ignoredSetlistId?: string) {
    const filter = {
      userId: USER_ID,
      bandId: band.id,
      songIds: [timedSong.id, bandmateSong.id],
      ignoredSetlistId,
    };
    const songs = await runQuery(documents, (executor) => listUnsharedSongs(executor, filter));
    return songs.map(({ id }) => id);
  }

  test('a song in the repertoire is shared', async () => {
    expect(await listUnsharedIds({ repertoireEntry: [buildEntry(band, bandmateSong)] })).toEqual([]);
  });

  test("a song in one of the band's setlists is shared", async () => {
    expect(await listUnsharedIds({ setlist: [bandSetlist] })).toEqual([]);
  });

  test('a song that only another band can read is foreign', async () => {
    expect(await listUnsharedIds({ repertoireEntry: [buildEntry(buildBand(), bandmateSong)] })).toEqual([
      bandmateSong.id,
    ]);
  });

  test('ignoredSetlistId does not count as sharing', async () => {
    expect(await listUnsharedIds({ setlist: [bandSetlist] }, bandSetlist.id)).toEqual([bandmateSong.id]);
  });
});

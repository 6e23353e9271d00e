import {
  buildBand,
  buildEntry,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { countBandUses, listUsedKeys, listUsedTags } from './library-queries.ts';

test('listUsedTags counts spellings of one tag together', async () => {
  const { context } = await createSyncedDevice({
    song: [buildSong({ tags: ['Rock', 'Forró'] }), buildSong({ tags: ['forro'] })],
  });

  expect(await context.database.read(listUsedTags)).toEqual([
    { value: 'Forró', songCount: 2 },
    { value: 'Rock', songCount: 1 },
  ]);
});

test('listUsedKeys counts only library songs that have a key', async () => {
  const { context } = await createSyncedDevice({
    song: [
      buildSong({ originalKey: 'G' }),
      buildSong({ originalKey: null }),
      buildSong({ originalKey: 'A', deletedAt: Date.now() }),
      buildSong({ originalKey: 'B', ownerId: OTHER_USER_ID }),
    ],
  });

  expect(await context.database.read((executor) => listUsedKeys(executor, USER_ID))).toEqual([
    { value: 'G', songCount: 1 },
  ]);
});

test('countBandUses counts each repertoire and band setlist once, and no personal setlist', async () => {
  const band = buildBand();
  const songs = [buildSong(), buildSong()];
  const items = songs.map((song) => buildSongItem(song));
  const { context } = await createSyncedDevice({
    song: songs,
    band: [band],
    repertoireEntry: songs.map((song) => buildEntry(band, song)),
    setlist: [buildSetlist({ bandId: band.id, items }), buildSetlist({ items })],
  });

  const songIds = songs.map((song) => song.id);
  const uses = await context.database.read((executor) => countBandUses(executor, songIds));

  expect(uses).toEqual({ repertoireCount: 1, setlistCount: 1 });
});

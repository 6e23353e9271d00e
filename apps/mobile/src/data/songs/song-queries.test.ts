import { buildBand, buildEntry, buildSetlist, buildSong, buildSongItem } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { countBandUses } from './song-queries.ts';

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

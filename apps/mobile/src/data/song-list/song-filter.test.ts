import {
  buildBand,
  buildHeadingItem,
  buildSetlist,
  buildSong,
  buildSongItem,
  USER_ID,
} from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { listSongs } from './song-list-queries.ts';

const [band, otherBand] = [buildBand(), buildBand()];
const [first, second, third, unrelated] = ['A', 'B', 'C', 'D'].map((title) => buildSong({ title }));

async function listBandTitles(joinedBands) {
  const { context } = await createSyncedDevice({
    song: [first, second, third, unrelated],
    band: joinedBands,
    setlist: [
      buildSetlist({
        bandId: band.id,
        items: [buildHeadingItem(), buildSongItem(first), buildSongItem(second)],
      }),
      buildSetlist({ bandId: band.id, items: [buildSongItem(second), buildSongItem(third)] }),
      buildSetlist({ bandId: otherBand.id, items: [buildSongItem(unrelated)] }),
    ],
  });
  const songs = await context.database.read((executor) =>
    listSongs(executor, USER_ID, { bandId: band.id }, 30),
  );
  return songs.map((song) => song.title);
}

test("a band's scope has each song of its own setlists once", async () => {
  expect(await listBandTitles([band, otherBand])).toEqual(['A', 'B', 'C']);
});

test('the scope of a band that the user has left is empty', async () => {
  expect(await listBandTitles([otherBand])).toEqual([]);
});

import { buildBand, buildEntry, buildSetlist, buildSong, buildSongItem } from '../../../test/builders.ts';
import { createSyncedDevice, type DocumentsByKind } from '../../../test/synced-device.ts';
import type { Executor } from '../../database/database.ts';
import { songViews } from '../../database/local-tables.ts';
import { writeLocalValue } from '../../database/local-values.ts';
import { REPERTOIRE_SORT } from '../bands/repertoire-sort.ts';
import type { SessionSource } from './session-source.ts';
import { buildSourceQuery } from './source-queries.ts';

const song = buildSong();

async function readItems(
  source: SessionSource,
  documents: DocumentsByKind,
  writeLocalData?: (executor: Executor) => Promise<unknown>,
) {
  const { database, userId } = (await createSyncedDevice(documents)).context;
  if (writeLocalData) await database.write(writeLocalData);
  return (await database.read((executor) => buildSourceQuery(source, 'test').read(executor, userId)))?.items;
}

async function transposeSongView(executor: Executor) {
  await executor
    .insert(songViews)
    .values({ songId: song.id, transpose: 5, notation: 'chords', fontSize: 18, scrollSpeed: 4 });
}

test("a one-song session keeps the sheet's transposition", async () => {
  const items = await readItems({ kind: 'song', id: song.id }, { song: [song] }, transposeSongView);

  expect(items).toMatchObject([{ songId: song.id, semitones: 5 }]);
});

test("a setlist uses the item's key and ignores the sheet's transposition", async () => {
  const setlist = buildSetlist({ items: [buildSongItem(song, { keyOverride: 2 })] });

  const items = await readItems(
    { kind: 'setlist', id: setlist.id },
    { song: [song], setlist: [setlist] },
    transposeSongView,
  );

  expect(items).toMatchObject([{ songId: song.id, semitones: 2 }]);
});

describe('a rehearsal', () => {
  const band = buildBand();
  const source: SessionSource = { kind: 'rehearsal', id: band.id };
  const songs = ['Zinc', 'Água', 'Bridge'].map((title) => buildSong({ title }));
  const repertoireEntry = [2, 0, 2].map((score, index) => buildEntry(band, songs[index], { score }));

  test.each([
    ['votesDescending', ['Bridge', 'Zinc', 'Água']],
    ['titleAscending', ['Água', 'Bridge', 'Zinc']],
  ] as const)('has the remembered order %s', async (sort, expectedTitles) => {
    const items = await readItems(source, { band: [band], song: songs, repertoireEntry }, (executor) =>
      writeLocalValue(executor, REPERTOIRE_SORT, sort),
    );

    expect(items).toMatchObject(expectedTitles.map((title) => ({ title })));
  });

  test('omits removed songs', async () => {
    const deletedSong = { ...songs[1], deletedAt: 1 };

    const items = await readItems(source, { band: [band], song: [songs[0], deletedSong], repertoireEntry });

    expect(items).toMatchObject([{ title: 'Zinc' }]);
  });
});

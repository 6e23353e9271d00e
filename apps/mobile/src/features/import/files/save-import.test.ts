import { setlistFieldsSchema, songFieldsSchema } from '@setlist/protocol';
import type { ExportLibrary } from '@setlist/song-formats';

import {
  buildArtist,
  buildBand,
  buildHeadingItem,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
} from '../../../../test/builders.ts';
import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { buildBackupFile, createImportDevice } from '../../../../test/import-device.ts';

/** Returns the content of `library` with every id replaced by what it refers to. */
function resolveIds({ artists, songs, songNotes, setlists }: ExportLibrary) {
  const songsById = new Map(
    songs.map((song) => [
      song.id,
      {
        ...songFieldsSchema.parse(song),
        artistId: artists.find(({ id }) => id === song.artistId)?.name,
        source: song.source,
        note: songNotes.find(({ songId }) => songId === song.id)?.text,
      },
    ]),
  );
  return {
    artistNames: artists.map(({ name }) => name),
    songs: new Set(songsById.values()),
    setlists: setlists.map((setlist) => ({
      ...setlistFieldsSchema.parse(setlist),
      items: setlist.items.map(({ id, ...item }) =>
        item.kind === 'song' ? { ...item, songId: songsById.get(item.songId) } : item,
      ),
    })),
  };
}

function buildSongbookFile(songCount: number) {
  const songTexts = Array.from(
    { length: songCount },
    (_, index) => `{title: Song ${index}}\n{artist: North}\n[G]La\n`,
  );
  return buildPickedFile('songbook.cho', songTexts.join(''));
}

test('an exported library imports into an empty account with equal songs and setlists', async () => {
  const artist = buildArtist({ name: 'Trio Maré' });
  const detailedSong = buildSong({
    title: 'Maré: “Cheia” / 2',
    artistId: artist.id,
    originalKey: 'Bb',
    writtenCapoFret: 3,
    bpm: 92,
    durationSeconds: 215,
    timeSignature: '6/8',
    tags: ['Casamento', 'Lenta'],
    referenceUrl: 'https://example.com/mare',
    source: 'web',
    body: '\nTom: G\nG\t D/F#  \nSobe a maré 🌊\n',
  });
  const copies = [buildSong({ originalKey: null }), buildSong({ originalKey: null })];
  const items = [
    buildHeadingItem({ durationSeconds: 600 }),
    buildSongItem(detailedSong, { keyOverride: -2, note: 'Slow intro' }),
    buildSongItem(copies[0]),
    buildSongItem(detailedSong),
  ];
  const library = {
    artists: [buildArtist({ name: 'No Songs Yet' }), artist],
    songs: [detailedSong, ...copies, buildSong({ title: 'Idea', body: '' })],
    songNotes: [{ songId: detailedSong.id, text: 'Come in late' }],
    setlists: [buildSetlist({ kind: 'service', date: '2027-01-10', notes: 'Bring cables', items })],
  };
  const backup = await buildBackupFile({
    artist: library.artists,
    song: library.songs,
    songNote: library.songNotes,
    setlist: library.setlists,
  });
  const device = await createImportDevice();

  await device.saveReview(await device.reviewFiles(backup));

  expect(resolveIds(await device.readLibrary())).toEqual(resolveIds(library));
});

test("a backup holds a bandmate's song only if a setlist uses it", async () => {
  const band = buildBand();
  const [usedSong, unusedSong] = ['Used', 'Unused'].map((title) =>
    buildSong({ title, ownerId: OTHER_USER_ID }),
  );
  const setlist = buildSetlist({ bandId: band.id, items: [buildSongItem(usedSong)] });
  const device = await createImportDevice({ band: [band], song: [usedSong, unusedSong], setlist: [setlist] });

  expect((await device.readLibrary()).songs).toMatchObject([{ title: 'Used' }]);
});

describe('an imported setlist', () => {
  const song = buildSong();
  const documents = {
    song: [song],
    setlist: [buildSetlist({ items: [buildSongItem(song, { keyOverride: 2 })] })],
  };

  test("refers to the library's song when its duplicate is skipped", async () => {
    const librarySong = buildSong();
    const device = await createImportDevice({ song: [librarySong] });

    await device.saveReview(await device.reviewFiles(await buildBackupFile(documents)));

    expect(await device.readLibrary()).toMatchObject({
      songs: [{ id: librarySong.id }],
      setlists: [{ items: [{ songId: librarySong.id, keyOverride: 2 }] }],
    });
  });

  test("keeps its key when the library's song is written in another", async () => {
    const device = await createImportDevice({ song: [buildSong({ originalKey: 'C', body: 'C G/B Am7 F' })] });

    await device.saveReview(await device.reviewFiles(await buildBackupFile(documents)));

    expect((await device.readLibrary()).setlists).toMatchObject([{ items: [{ keyOverride: -3 }] }]);
  });

  test("keeps its key when the library's song was rewritten before the import", async () => {
    const device = await createImportDevice({ song: [buildSong({ rewriteSemitones: 5 })] });

    await device.saveReview(await device.reviewFiles(await buildBackupFile(documents)));

    expect((await device.readLibrary()).setlists).toMatchObject([{ items: [{ keyOverride: 2 }] }]);
  });

  test.each([
    { difference: 'the same chords under another key name', fields: { originalKey: 'D' }, expected: 2 },
    {
      difference: 'the relative minor as its key',
      fields: { originalKey: 'Em', body: 'Em C G D' },
      expected: 2,
    },
    {
      difference: 'the same chords with a capo',
      fields: { originalKey: 'Bb', writtenCapoFret: 3 },
      expected: -1,
    },
  ])("keeps its pitch when the library's song has $difference", async ({ fields, expected }) => {
    const device = await createImportDevice({ song: [buildSong(fields)] });

    await device.saveReview(await device.reviewFiles(await buildBackupFile(documents)));

    expect((await device.readLibrary()).setlists).toMatchObject([{ items: [{ keyOverride: expected }] }]);
  });

  test('refers to the copy when its duplicate is selected', async () => {
    const librarySong = buildSong();
    const device = await createImportDevice({ song: [librarySong] });

    await device.saveReview(await device.reviewFiles(await buildBackupFile(documents)), {
      isSelected: () => true,
    });

    const { songs, setlists } = await device.readLibrary();
    expect(setlists[0].items).toMatchObject([{ songId: songs.find(({ id }) => id !== librarySong.id)!.id }]);
  });

  test('omits a new song that was deselected', async () => {
    const device = await createImportDevice();
    const review = await device.reviewFiles(await buildBackupFile(documents));

    await device.saveReview(review, { isSelected: (candidate) => candidate.kind === 'setlist' });

    expect(await device.readLibrary()).toMatchObject({ songs: [], setlists: [{ items: [] }] });
  });
});

test('an artist is created once for songs in several transactions', async () => {
  const device = await createImportDevice();

  await device.saveReview(await device.reviewFiles(buildSongbookFile(120)));

  expect((await device.readLibrary()).artists).toMatchObject([{ name: 'North' }]);
});

test('importing again after an abort saves only the remaining songs', async () => {
  const device = await createImportDevice();
  const file = buildSongbookFile(120);
  const controller = new AbortController();
  const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };

  const firstCounts = await device.saveReview(await device.reviewFiles(file), { taskOptions });
  const secondCounts = await device.saveReview(await device.reviewFiles(file));

  expect([firstCounts.songCount, secondCounts.songCount]).toEqual([50, 70]);
});

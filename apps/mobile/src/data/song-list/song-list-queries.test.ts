import * as fc from 'fast-check';

import {
  buildArtist,
  buildBand,
  buildEntry,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/builders.ts';
import { createSyncedDevice, type DocumentsByKind } from '../../../test/synced-device.ts';
import { listSongs, type SongListOptions } from './song-list-queries.ts';

async function createLibrary(documents: DocumentsByKind) {
  const device = await createSyncedDevice(documents);
  const readSongs = (options: SongListOptions, limit = 30) =>
    device.context.database.read((executor) => listSongs(executor, USER_ID, options, limit));
  const readTitles = async (options: SongListOptions, limit?: number) =>
    (await readSongs(options, limit)).map((song) => song.title);
  return { ...device, readSongs, readTitles };
}

function buildSongs(...titles: string[]) {
  return titles.map((title) => buildSong({ title }));
}

describe('listing', () => {
  test('sorts titles ignoring case and accents', async () => {
    const { readTitles } = await createLibrary({ song: buildSongs('Zabumba', 'Água', 'beira', 'Azul') });

    expect(await readTitles({})).toEqual(['Água', 'Azul', 'beira', 'Zabumba']);
  });

  test('sorts numbers by value and ignores leading punctuation', async () => {
    const expectedTitles = ['¿Adónde?', '“Alive”', 'Salmo 23', 'Salmo 100', 'Zulu'];
    const { readTitles } = await createLibrary({ song: buildSongs(...[...expectedTitles].reverse()) });

    expect(await readTitles({})).toEqual(expectedTitles);
  });

  test('lists songIds in their order', async () => {
    const songs = buildSongs('A', 'B', 'C');
    const { readTitles } = await createLibrary({ song: songs });

    expect(await readTitles({ songIds: [songs[2].id, songs[0].id] })).toEqual(['C', 'A']);
  });

  test('a key filter matches each of its spellings', async () => {
    const song = ['F#', 'Gb', 'G'].map((key) => buildSong({ title: key, originalKey: key }));
    const { readTitles } = await createLibrary({ song });

    expect(await readTitles({ originalKey: 'F#/Gb' })).toEqual(['F#', 'Gb']);
  });

  describe('with shared songs', () => {
    const band = buildBand();
    const [inRepertoire, inSetlist] = ['In repertoire', 'In setlist'].map((title) =>
      buildSong({ title, ownerId: OTHER_USER_ID }),
    );
    const documents = {
      song: [inRepertoire, inSetlist, ...buildSongs('Own')],
      repertoireEntry: [buildEntry(band, inRepertoire)],
      setlist: [buildSetlist({ bandId: band.id, items: [buildSongItem(inSetlist)] })],
    };

    test("lists the songs of the band's repertoire and setlists", async () => {
      const { readTitles } = await createLibrary({ ...documents, band: [band] });

      expect(await readTitles({ includesSharedSongs: true })).toEqual(['In repertoire', 'In setlist', 'Own']);
    });

    test('omits the songs of a band that the user has left', async () => {
      const { readTitles } = await createLibrary(documents);

      expect(await readTitles({ includesSharedSongs: true })).toEqual(['Own']);
    });
  });

  test('sorts by artist, with songs that have no artist last', async () => {
    const [first, second] = [buildArtist({ name: 'Éden' }), buildArtist({ name: 'North' })];
    const { readTitles } = await createLibrary({
      artist: [first, second],
      song: [
        buildSong({ title: 'A' }),
        buildSong({ title: 'B', artistId: second.id }),
        buildSong({ title: 'D', artistId: first.id }),
        buildSong({ title: 'C', artistId: first.id }),
      ],
    });

    expect(await readTitles({ sort: 'artist' })).toEqual(['C', 'D', 'B', 'A']);
  });

  test('sorts the last edited song first', async () => {
    const editedSong = buildSong({ title: 'B' });
    const library = await createLibrary({ song: [editedSong, ...buildSongs('A', 'C')] });
    library.context.getTime = () => Date.now() + 60_000;
    await library.commitMutations({
      name: 'updateSong',
      songId: editedSong.id,
      changes: { bpm: { value: 90, base: null } },
    });

    expect(await library.readTitles({ sort: 'recent' }, 1)).toEqual(['B']);
  });

  test('omits deleted songs and those of bandmates', async () => {
    const { readTitles } = await createLibrary({
      song: [
        buildSong({ title: 'Own' }),
        buildSong({ deletedAt: Date.now() }),
        buildSong({ ownerId: OTHER_USER_ID }),
      ],
    });

    expect(await readTitles({})).toEqual(['Own']);
  });

  test('combines the key and tag filters', async () => {
    const { readTitles } = await createLibrary({
      song: [
        buildSong({ title: 'Both', originalKey: 'D', tags: ['Forró'] }),
        buildSong({ title: 'Key only', originalKey: 'D' }),
        buildSong({ title: 'Tag only', originalKey: 'Dm', tags: ['Forró'] }),
      ],
    });

    expect(await readTitles({ originalKey: 'D', tag: 'forro' })).toEqual(['Both']);
  });

  test('lists the repertoire of bandId', async () => {
    const band = buildBand();
    const sharedSong = buildSong({ title: 'Shared', ownerId: OTHER_USER_ID });
    const { readTitles } = await createLibrary({
      song: [sharedSong, buildSong({ title: 'Private' })],
      band: [band],
      repertoireEntry: [buildEntry(band, sharedSong)],
    });

    expect(await readTitles({ bandId: band.id })).toEqual(['Shared']);
  });
});

describe('search', () => {
  const artist = buildArtist({ name: 'Trio Maré' });
  const song = buildSong({
    title: 'Café e Saudade',
    artistId: artist.id,
    body: '[Refrão]\nO [G]dia nasce no cais\nMeu cora[D/F#]ção não dorme',
  });

  test.each([
    ['a title without accents', 'CAFE'],
    ['decomposed accents', 'cafe\u0301'],
    ['a prefix of a later word', 'saud'],
    ['prefixes in any order', 'sau ca'],
    ['the artist', 'mare'],
    ['the artist and the title', 'trio saudade'],
    ['a lyric word that an inline chord splits', 'coracao'],
    ['a half-typed lyric line', 'meu coracao nao d'],
    ['the artist and lyric words', 'mare dorme cais'],
  ])('finds a song by %s', async (_description, searchText) => {
    const { readTitles } = await createLibrary({ artist: [artist], song: [song, buildSong()] });

    expect(await readTitles({ searchText })).toEqual(['Café e Saudade']);
  });

  test.each(["don't", 'don’t', 'dont'])('finds a title with an apostrophe by %s', async (searchText) => {
    const { readTitles } = await createLibrary({ song: buildSongs('Rivers Don’t Sleep') });

    expect(await readTitles({ searchText })).toEqual(['Rivers Don’t Sleep']);
  });

  test.each(['refrao', 'add9'])('does not match the label or chord %s', async (searchText) => {
    const { readTitles } = await createLibrary({ song: [song, buildSong()] });

    expect(await readTitles({ searchText })).toEqual([]);
  });

  const SONGS_BY_RELEVANCE = [
    buildSong({ title: 'Slow River', body: 'Down the slow river' }),
    buildSong({ title: 'By the Slow River' }),
    buildSong({ title: 'Phrase', body: 'Down the slow river' }),
    buildSong({ title: 'Apart', body: 'The river is slow' }),
  ];

  test.each([1, 2, 3, 4])('returns the %i most relevant matches, each once', async (limit) => {
    const { readTitles } = await createLibrary({ song: [...SONGS_BY_RELEVANCE].reverse() });

    const expectedTitles = SONGS_BY_RELEVANCE.slice(0, limit).map(({ title }) => title);
    expect(await readTitles({ searchText: 'slow riv' }, limit)).toEqual(expectedTitles);
  });

  test('returns the matching lyric line as written', async () => {
    const { readSongs } = await createLibrary({ song: [song] });

    const [result] = await readSongs({ searchText: 'coracao na' });

    expect(result.matchingLine).toEqual([
      { text: 'Meu ', isMatch: false },
      { text: 'coração não', isMatch: true },
      { text: ' dorme', isMatch: false },
    ]);
  });

  test('applies the filters to lyric matches', async () => {
    const { readTitles } = await createLibrary({
      song: [song, buildSong({ title: 'In D', originalKey: 'D', body: song.body })],
    });

    expect(await readTitles({ searchText: 'dorme', originalKey: 'D' })).toEqual(['In D']);
  });

  test('finds songs by the new name of a renamed artist only', async () => {
    const { readTitles, commitMutations } = await createLibrary({ artist: [artist], song: [song] });

    await commitMutations({
      name: 'updateArtist',
      artistId: artist.id,
      changes: { name: { value: 'Os Faróis', base: artist.name } },
    });

    expect(await readTitles({ searchText: 'farois' })).toEqual(['Café e Saudade']);
    expect(await readTitles({ searchText: 'trio' })).toEqual([]);
  });

  test.each([
    ['"rain', ['Rain or Shine', 'Rain Road']],
    ['*ain', []],
    ['rain OR road', []],
    ['rain OR', ['Rain or Shine']],
    ['NOT', ['Not Near']],
    ['NEAR(', ['Not Near']],
    ['rain -road', ['Rain Road']],
    ['title:rain', []],
    ['*', ['Stars ***']],
    ['%', []],
    ['"', []],
  ])('treats %s as plain text', async (searchText, expectedTitles) => {
    const { readTitles } = await createLibrary({
      song: buildSongs('Rain Road', 'Rain or Shine', 'Not Near', 'Stars ***'),
    });

    expect(await readTitles({ searchText })).toEqual(expectedTitles);
  });

  test('accepts any text', async () => {
    const { readTitles } = await createLibrary({ song: [song] });
    const texts = fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary' }));

    await fc.assert(
      fc.asyncProperty(texts, async (searchText) => {
        expect((await readTitles({ searchText })).length).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});

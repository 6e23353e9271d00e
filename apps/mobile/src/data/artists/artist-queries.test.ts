import { buildArtist, buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice, type DocumentsByKind } from '../../../test/synced-device.ts';
import { listArtists } from './artist-queries.ts';

async function readArtists(documents: DocumentsByKind, searchText = '') {
  const { context } = await createSyncedDevice(documents);
  return context.database.read((executor) => listArtists(executor, USER_ID, searchText, 30));
}

test('lists own artists by name with their number of songs', async () => {
  const artist = buildArtist({ name: 'North' });

  const rows = await readArtists({
    artist: [artist, buildArtist({ name: 'Éden' }), buildArtist({ ownerId: OTHER_USER_ID })],
    song: [buildSong({ artistId: artist.id }), buildSong({ artistId: artist.id, deletedAt: Date.now() })],
  });

  expect(rows).toMatchObject([
    { name: 'Éden', songCount: 0 },
    { name: 'North', songCount: 1 },
  ]);
});

test('lists two artists with one name as one', async () => {
  const artists = [buildArtist({ name: 'Trio Maré' }), buildArtist({ name: 'trio mare' })];

  const rows = await readArtists({
    artist: artists,
    song: artists.map(({ id }) => buildSong({ artistId: id })),
  });

  expect(rows).toMatchObject([{ songCount: 2 }]);
});

test('a search lists names that start with the text before names that contain it', async () => {
  const artists = ['Banda Maré', 'Maresia', 'North'].map((name) => buildArtist({ name }));

  const rows = await readArtists({ artist: artists }, 'MARE');

  expect(rows.map(({ name }) => name)).toEqual(['Maresia', 'Banda Maré']);
});

import type { Artist } from '@setlist/protocol';

import { buildArtist, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { resolveArtistNames, type OptionalName } from './resolve-artist-names.ts';

async function resolveNames(names: OptionalName[], artists: Artist[] = []) {
  const { context } = await createSyncedDevice({ artist: artists });
  return context.database.read((executor) => resolveArtistNames(executor, USER_ID, names, context.ids));
}

test('reuses an artist whose name differs only in case, accents and spaces', async () => {
  const artist = buildArtist({ name: 'Trio Maré' });

  const { getArtistId, mutations } = await resolveNames([' trio  mare'], [artist]);

  expect(getArtistId(' trio  mare')).toBe(artist.id);
  expect(mutations).toEqual([]);
});

test('creates one artist for a repeated new name', async () => {
  const { getArtistId, mutations } = await resolveNames(['North', 'NORTH']);

  expect(mutations).toEqual([
    { name: 'createArtist', artistId: getArtistId('NORTH'), fields: { name: 'North' } },
  ]);
});

test('does not reuse the artist of a bandmate', async () => {
  const { mutations } = await resolveNames(
    ['North'],
    [buildArtist({ name: 'North', ownerId: OTHER_USER_ID })],
  );

  expect(mutations).toHaveLength(1);
});

test.each([null, undefined, ' '])('resolves %p to no artist', async (name) => {
  const { getArtistId, mutations } = await resolveNames([name]);

  expect(getArtistId(name)).toBeNull();
  expect(mutations).toEqual([]);
});

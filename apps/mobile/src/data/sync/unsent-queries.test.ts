import type { MutationInput } from '@setlist/protocol';

import { buildArtist, buildBand, buildSetlist, buildSong } from '../../../test/builders.ts';
import { buildSongCreation, createSyncedDevice } from '../../../test/synced-device.ts';
import { pushMutations } from '../../sync/push-mutations.ts';
import { listRejectedEdits, listUnsentMutations } from './unsent-queries.ts';

const [song, setlist, band, artist] = [buildSong(), buildSetlist(), buildBand(), buildArtist()];

test.each<{ mutation: MutationInput; targetName: string | null }>([
  { mutation: { name: 'deleteSong', songId: song.id }, targetName: 'Rain Road' },
  { mutation: { name: 'addRepertoireEntry', bandId: band.id, songId: song.id }, targetName: 'Rain Road' },
  {
    mutation: { name: 'removeSetlistItems', setlistId: setlist.id, itemIds: [] },
    targetName: 'Harbor Festival',
  },
  { mutation: { name: 'deleteSetlist', setlistId: setlist.id }, targetName: 'Harbor Festival' },
  { mutation: { name: 'deleteBand', bandId: band.id }, targetName: 'North' },
  { mutation: { name: 'deleteArtist', artistId: artist.id }, targetName: 'The Lanterns' },
  { mutation: { name: 'updateProfile', changes: {} }, targetName: null },
])('an unsent $mutation.name has the target name $targetName', async ({ mutation, targetName }) => {
  const device = await createSyncedDevice({
    song: [song],
    setlist: [setlist],
    band: [band],
    artist: [artist],
  });

  await device.commitMutations(mutation);

  expect(await device.context.database.read(listUnsentMutations)).toMatchObject([
    { name: mutation.name, targetName },
  ]);
});

test.each([
  { description: 'keeps an existing artist', artists: [artist], artistId: artist.id },
  { description: 'drops a missing artist', artists: [], artistId: null },
])('a rejected edit $description', async ({ artists, artistId }) => {
  const { server, context, commitMutations } = await createSyncedDevice({ artist: artists });
  server.getRejection = () => 'limitExceeded';
  await commitMutations(buildSongCreation(buildSong({ artistId: artist.id })));

  await pushMutations(context);

  expect(await context.database.read(listRejectedEdits)).toMatchObject([{ fields: { artistId } }]);
});

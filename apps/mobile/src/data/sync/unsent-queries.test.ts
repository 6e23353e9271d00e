import { buildSongChanges } from '@setlist/protocol';

import type { MutationInput } from '@setlist/protocol';

import { buildArtist, buildBand, buildSetlist, buildSong } from '../../../test/builders.ts';
import { buildSongCreation, createSyncedDevice } from '../../../test/synced-device.ts';
import { pushMutations } from '../../sync/push-mutations.ts';
import { countUnsentWork, listRejectedEdits, listUnsentMutations } from './unsent-queries.ts';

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

describe('two rejected saves of one song', () => {
  function buildBodyUpdate(base, body: string) {
    return { name: 'updateSong', songId: song.id, changes: buildSongChanges(base, { body }) } as const;
  }

  test('are one edit with the first reason, when the second continues the first', async () => {
    const { server, context, commitMutations } = await createSyncedDevice();
    server.getRejection = ({ name }) => (name === 'createSong' ? 'limitExceeded' : 'noAccess');
    await commitMutations(buildSongCreation(song), buildBodyUpdate(song, 'Am F'));

    await pushMutations(context);

    expect(await context.database.read(listRejectedEdits)).toMatchObject([
      { rejection: 'limitExceeded', fields: { title: song.title, body: 'Am F' } },
    ]);
  });

  test('keep both texts and count once, when each was made on the server’s text', async () => {
    const { server, context, commitMutations } = await createSyncedDevice({ song: [song] });
    server.getRejection = () => 'storageFull';
    await commitMutations(buildBodyUpdate(song, 'Am F'), buildBodyUpdate(song, 'Dm G'));

    await pushMutations(context);

    const edits = await context.database.read(listRejectedEdits);
    expect(edits.map(({ fields }) => fields.body)).toEqual(['Dm G', 'Am F']);
    expect(await context.database.read(countUnsentWork)).toMatchObject({ rejectedEditCount: 1 });
  });
});

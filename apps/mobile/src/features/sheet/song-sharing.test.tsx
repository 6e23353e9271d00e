import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildProfile, buildSetlist, buildSongItem } from '../../../test/builders.ts';
import { autumn, band, blue, renderBand, unsharedSong } from '../../../test/render-band.ts';
import type { DocumentsByKind } from '../../../test/synced-device.ts';
import { pressButton } from '../../../test/user-actions.ts';

async function stopSharing(songId: string, bandName: string, documents: DocumentsByKind) {
  const { server } = await renderBand(`/songs/${songId}`, documents);
  await pressButton('More options');
  await pressButton('Who can read it');
  await pressButton(`Stop sharing with ${bandName}`);
  await pressButton('Stop sharing');
  await screen.findByText('Only you');
  return server;
}

test('adding a song twice says "Already in repertoire" and sends nothing', async () => {
  const { server } = await renderBand(`/songs/${autumn.id}`);

  await pressButton('Add to band repertoire');
  await pressButton(/North/);

  expect(await screen.findByRole('status', { name: 'Already in repertoire' })).toBeOnTheScreen();
  expect(server.receivedMutations).toEqual([]);
});

test('a song is added to a band that is created for it', async () => {
  const { user, server } = await renderBand(`/songs/${unsharedSong.id}`);

  await pressButton('Add to band repertoire');
  await pressButton('New band');
  await user.paste(screen.getByLabelText('Band name'), 'West');
  await pressButton('Create');

  await screen.findByText('Added to West');
  expect(server.receivedMutations).toMatchObject([
    { name: 'createBand' },
    { name: 'addRepertoireEntry', songId: unsharedSong.id },
  ]);
});

test("Stop sharing removes the song from the band's repertoire and setlists", async () => {
  const setlist = buildSetlist({ bandId: band.id, items: [buildSongItem(autumn)] });

  const server = await stopSharing(autumn.id, 'North', { setlist: [setlist] });

  expect(server.listContents('repertoireEntry')).toMatchObject([{ songId: blue.id }]);
  expect(server.listContents('setlist')[0].items).toEqual([]);
});

test('Stop sharing works for a band that the user left', async () => {
  const share = { bandId: randomUUID(), bandName: 'South', songIds: [unsharedSong.id] };

  const server = await stopSharing(unsharedSong.id, 'South', {
    profile: [buildProfile({ formerBandShares: [share] })],
  });

  expect(server.receivedMutations).toMatchObject([{ name: 'unshareSong', bandId: share.bandId }]);
});

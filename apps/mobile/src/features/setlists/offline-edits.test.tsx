import { buildDocumentId, type Mutation } from '@setlist/protocol';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBand, buildEntry, buildSong, buildSongItem, OTHER_USER_ID } from '../../../test/builders.ts';
import { renderSetlist } from '../../../test/render-setlist.ts';

const band = buildBand({ ownerId: OTHER_USER_ID });
const rainRoad = buildSong();
const winterRadio = buildSong({ title: 'Winter Radio', ownerId: OTHER_USER_ID });
const documents = {
  band: [band],
  song: [rainRoad, winterRadio],
  repertoireEntry: [buildEntry(band, rainRoad), buildEntry(band, winterRadio)],
};

function rejectWinterRadio(mutation: Mutation) {
  if (mutation.name !== 'addSetlistItems') return [];
  return mutation.items
    .filter((item) => item.kind === 'song' && item.songId === winterRadio.id)
    .map(({ id }) => ({ partId: id, rejection: 'noAccess' as const }));
}

test('a song that was unshared before its addition arrived is named', async () => {
  const { server, setOffline, addSongs, expectItems } = await renderSetlist({ bandId: band.id }, documents);
  await setOffline(true);
  await addSongs('Rain Road', 'Winter Radio');
  await screen.findByRole('button', { name: /^\d Winter Radio/ });
  server.removeDocument(buildDocumentId('song', winterRadio.id));
  server.getRejectedParts = rejectWinterRadio;

  await setOffline(false);

  expect(await screen.findByText('“Winter Radio”')).toBeVisible();
  expect(screen.getByText('Not added to the setlist: no longer shared with the band.')).toBeVisible();
  await expectItems([{ songId: rainRoad.id }]);
});

test('a song is appended at the end although a bandmate moved the last song meanwhile', async () => {
  const items = [buildSongItem(winterRadio), buildSongItem(winterRadio)];
  const app = await renderSetlist({ bandId: band.id, items }, documents);
  await app.setOffline(true);
  await app.addSongs('Rain Road');
  await screen.findByRole('button', { name: /^3 Rain Road/ });
  app.server.putDocument('setlist', { ...app.setlist, items: [items[1], items[0]] });

  await app.setOffline(false);

  await app.expectItems([items[1], items[0], { songId: rainRoad.id }]);
});

test('Clean up applies only while the song is removed', async () => {
  const deletedSong = { ...winterRadio, title: '', isErased: true, deletedAt: 1 };
  const { server, pressButton } = await renderSetlist(
    { bandId: band.id, items: [buildSongItem(deletedSong)] },
    { band: [band], song: [deletedSong] },
  );

  await pressButton('Clean up');

  await waitFor(() =>
    expect(server.receivedMutations).toMatchObject([{ name: 'removeSetlistItems', isCleanUp: true }]),
  );
});

describe('after its owner rewrites a G song in A', () => {
  async function renderRewrittenSong() {
    const items = [buildSongItem(winterRadio, { keyOverride: 2 })];
    const app = await renderSetlist({ bandId: band.id, items }, documents);
    const rewrite = { body: 'A D E', originalKey: 'A', rewriteSemitones: 2, title: 'Winter Radio II' };
    await act(async () => app.server.putDocument('song', { ...winterRadio, ...rewrite }));
    return app;
  }

  test('an item that was set to A is in A', async () => {
    await renderRewrittenSong();

    expect(await screen.findByRole('button', { name: 'Key of Winter Radio II: A' })).toBeVisible();
  });

  test('the item can be set to B', async () => {
    const { user, pressButton } = await renderRewrittenSong();
    await pressButton('Key of Winter Radio II: A');

    await user.press(await screen.findByRole('radio', { name: 'B' }));

    expect(await screen.findByRole('button', { name: 'Key of Winter Radio II: B' })).toBeVisible();
  });
});

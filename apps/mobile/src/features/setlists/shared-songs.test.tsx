import { buildDocumentId } from '@setlist/protocol';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildBand,
  buildEntry,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/builders.ts';
import { renderSetlist } from '../../../test/render-setlist.ts';

const band = buildBand({ ownerId: OTHER_USER_ID });
const ownSong = buildSong();
const bandmateSong = buildSong({ title: 'Winter Radio', ownerId: OTHER_USER_ID });
const documents = {
  band: [band],
  song: [ownSong, bandmateSong],
  repertoireEntry: [buildEntry(band, bandmateSong)],
};

type App = Awaited<ReturnType<typeof renderSetlist>>;

async function waitForCopyId({ server }: App) {
  const findCopy = () =>
    server.listContents('song').find((song) => song.ownerId === USER_ID && song.title === 'Winter Radio');
  await waitFor(() => expect(findCopy()).toBeDefined());
  return findCopy()!.id;
}

describe('a band setlist', () => {
  test('takes songs from the repertoire', async () => {
    const { addSongs, expectItems } = await renderSetlist({ bandId: band.id }, documents);

    await addSongs('Winter Radio');

    await expectItems([{ songId: bandmateSong.id }]);
  });

  test.each([
    { role: 'its creator', ownerId: USER_ID, bandOwnerId: OTHER_USER_ID, expected: true },
    { role: "the band's owner", ownerId: OTHER_USER_ID, bandOwnerId: USER_ID, expected: true },
    { role: 'another member', ownerId: OTHER_USER_ID, bandOwnerId: OTHER_USER_ID, expected: false },
  ])('offers deletion to $role: $expected', async ({ ownerId, bandOwnerId, expected }) => {
    const bands = [buildBand({ id: band.id, ownerId: bandOwnerId })];
    const { pressButton } = await renderSetlist({ bandId: band.id, ownerId }, { band: bands });

    await pressButton('More options');
    await screen.findByRole('button', { name: 'Duplicate' });

    expect(screen.queryByRole('button', { name: /^Delete setlist/, disabled: false }) !== null).toBe(
      expected,
    );
  });

  test('shows the loss of access while it is open', async () => {
    const { server } = await renderSetlist({ bandId: band.id }, documents);

    await act(async () => server.removeDocument(buildDocumentId('band', band.id)));

    expect(await screen.findByRole('heading', { name: 'You no longer have access' })).toBeVisible();
  });

  test('Clean up removes deleted songs and keeps one that is not downloaded', async () => {
    const deletedSong = buildSong({ ownerId: OTHER_USER_ID, title: '', isErased: true, deletedAt: 1 });
    const notDownloadedItem = buildSongItem(bandmateSong);
    const { pressButton, expectItems } = await renderSetlist(
      { bandId: band.id, items: [buildSongItem(deletedSong), notDownloadedItem] },
      { band: [band], song: [deletedSong] },
    );
    expect(screen.getByText('Song removed')).toBeVisible();

    await pressButton('Clean up');

    await expectItems([notDownloadedItem]);
  });

  test("removing the last reference to a bandmate's song asks first, since it has no undo", async () => {
    const { pressButton, expectItems } = await renderSetlist(
      { bandId: band.id, items: [buildSongItem(bandmateSong)] },
      { ...documents, repertoireEntry: [] },
    );
    await pressButton('More options for Winter Radio');
    await pressButton('Remove from setlist');

    await pressButton('Remove');

    await expectItems([]);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test("Copy to my library replaces a bandmate's song in a personal setlist", async () => {
  const items = [buildSongItem(bandmateSong, { keyOverride: -2 }), buildSongItem(ownSong)];
  const app = await renderSetlist({ items }, documents);
  await app.pressButton('More options for Winter Radio');

  await app.pressButton(/Copy to my library/);

  await app.expectItems([{ songId: await waitForCopyId(app), keyOverride: -2 }, { songId: ownSong.id }]);
});

describe('Add to setlist', () => {
  async function openBottomSheet(songId: string, targetBandId: string | null = null) {
    const bands = targetBandId ? [band, buildBand({ id: targetBandId })] : [band];
    const app = await renderSetlist(
      { bandId: targetBandId },
      { ...documents, band: bands },
      `/songs/${songId}`,
    );
    await app.pressButton('Add to setlist');
    return app;
  }

  test('adds an own song at once', async () => {
    const { pressButton, expectItems } = await openBottomSheet(ownSong.id);

    await pressButton(/Harbor Festival/);

    await expectItems([{ songId: ownSong.id }]);
  });

  test('creates a setlist that holds the song', async () => {
    const { user, server, pressButton } = await openBottomSheet(ownSong.id);
    await pressButton('New setlist');

    await user.paste(await screen.findByLabelText('Name'), 'Open mic');
    await pressButton('Create');

    const expected = { name: 'Open mic', items: [{ songId: ownSong.id }] };
    await waitFor(() => expect(server.listContents('setlist').at(-1)).toMatchObject(expected));
  });

  test("a personal setlist gets the copy of a bandmate's song", async () => {
    const app = await openBottomSheet(bandmateSong.id);
    await app.pressButton(/Harbor Festival/);

    await app.pressButton('Copy to my library');

    await app.expectItems([{ songId: await waitForCopyId(app) }]);
  });

  test('a personal setlist can do without the copy', async () => {
    const { pressButton, expectItems } = await openBottomSheet(bandmateSong.id);
    await pressButton(/Harbor Festival/);

    await pressButton('Add without copying');

    await expectItems([{ songId: bandmateSong.id }]);
  });

  test("another band's setlist requires the copy", async () => {
    const { pressButton } = await openBottomSheet(bandmateSong.id, buildBand().id);

    await pressButton(/Harbor Festival/);

    await screen.findByText(/is not shared with this band/);
    expect(screen.queryByRole('button', { name: 'Add without copying' })).toBeNull();
  });
});

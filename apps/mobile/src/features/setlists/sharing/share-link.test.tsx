import type { Setlist } from '@setlist/protocol';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildSetlist,
  buildShareLink,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
} from '../../../../test/builders.ts';
import { createFakeServices } from '../../../../test/fake-services.ts';
import { TEST_PUBLIC_URL } from '../../../../test/in-memory-backend.ts';
import { renderSetlist } from '../../../../test/render-setlist.ts';
import { renderSignedInApp } from '../../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../../test/user-actions.ts';

const song = buildSong();
const items = [buildSongItem(song)];
const shareLink = buildShareLink();
const LINK_URL = `${TEST_PUBLIC_URL}/s/${shareLink.token}`;
const BANNER_PATTERN = /^Shared by link until/;

function renderWithSong(overrides: Partial<Setlist> = {}) {
  return renderSetlist({ items, ...overrides }, { song: [song] });
}

async function openLinkBottomSheet() {
  await pressButton('Share');
  await pressButton(/^Web link/);
}

async function revokeLink() {
  await pressButton('Manage');
  await pressButton('Revoke link');
  await pressButton('Revoke');
}

describe('a setlist with no link', () => {
  test('gets one from the share menu', async () => {
    await renderWithSong();
    await openLinkBottomSheet();

    await pressButton('Create link');

    expect(await screen.findByText(LINK_URL)).toBeOnTheScreen();
  });

  test('says offline that creating needs a connection', async () => {
    const { setOffline } = await renderWithSong();
    await setOffline(true);
    await openLinkBottomSheet();

    await pressButton('Create link');

    expect(await screen.findByText('Could not create the link. Connect and try again.')).toBeOnTheScreen();
    expect(screen.getByText(/Creating a link needs a connection/)).toBeOnTheScreen();
  });

  test('is sent to the server before its link is created', async () => {
    const setlist = buildSetlist();
    const { services } = await renderSignedInApp({
      initialUrl: `/setlists/${setlist.id}`,
      documents: { song: [song] },
      unsentMutations: [
        { name: 'createSetlist', setlistId: setlist.id, bandId: null, fields: setlist },
        { name: 'addSetlistItems', setlistId: setlist.id, items },
      ],
      isOffline: true,
    });
    await openLinkBottomSheet();
    services.backend.setFailure(null);

    await pressButton('Create link');

    expect(await screen.findByText(LINK_URL)).toBeOnTheScreen();
  });
});

describe('a setlist with a link', () => {
  test("shows the link's end date", async () => {
    await renderWithSong({ shareLink, date: '2999-01-06' });

    expect(screen.getByText(/^Shared by link until Jan 1[34], 2999$/)).toBeOnTheScreen();
  });

  test("names the bandmates' songs that a personal setlist's link leaves out", async () => {
    const bandmateSong = buildSong({ title: 'Winter Radio', ownerId: OTHER_USER_ID });
    await renderSetlist(
      { shareLink, items: [...items, buildSongItem(bandmateSong)] },
      { song: [song, bandmateSong] },
    );

    await pressButton('Manage');

    expect(await screen.findByText(/Left out: Winter Radio$/)).toBeOnTheScreen();
  });

  test('copies the address', async () => {
    const { services } = await renderWithSong({ shareLink });
    await pressButton('Manage');

    await pressButton('Copy');

    expect(await services.clipboard.readText()).toBe(LINK_URL);
  });

  test('sends the address through the share sheet, also offline', async () => {
    const { services, setOffline } = await renderWithSong({ shareLink });
    await setOffline(true);
    await pressButton('Manage');

    await pressButton('Send link');

    expect(services.shareSheet.sharedTexts).toEqual([`Harbor Festival\n${LINK_URL}`]);
  });

  test('loses it by a revocation', async () => {
    const { server } = await renderWithSong({ shareLink });

    await revokeLink();

    expect(await screen.findByText('The link no longer works')).toBeOnTheScreen();
    expect(server.listContents('setlist')).toMatchObject([{ shareLink: null }]);
    await waitFor(() => expect(screen.queryByText(LINK_URL)).toBeNull());
  });

  test.each([
    ['offline', 'The link still works. Connect to revoke it.'],
    ['timeout', 'Could not revoke the link, so it may still work. Try again.'],
  ] as const)('keeps it when the revocation fails with %s', async (code, expectedMessage) => {
    const { services } = await renderWithSong({ shareLink });
    services.backend.setFailure(code);

    await revokeLink();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(LINK_URL)).toBeOnTheScreen();
  });

  test('shows no link once it has expired', async () => {
    await renderWithSong({ shareLink: { ...shareLink, createdAt: 0 } });

    expect(screen.queryByText(BANNER_PATTERN)).toBeNull();
  });

  test('is repeated without the link', async () => {
    const { server } = await renderWithSong({ shareLink });

    await pressButton('More options');
    await pressButton(/^Repeat next week/);

    await waitFor(() =>
      expect(server.listContents('setlist')).toMatchObject([{ shareLink }, { shareLink: null }]),
    );
    expect(JSON.stringify(server.receivedMutations)).not.toContain(shareLink.token);
  });

  test('is exported as text without the token', async () => {
    const { services } = await renderWithSong({ shareLink });
    await pressButton('Share');

    await pressButton(/^Send as text/);

    await waitFor(() => expect(services.shareSheet.sharedTexts).toHaveLength(1));
    expect(services.shareSheet.sharedTexts[0]).not.toContain(shareLink.token);
  });
});

test('a server with no public address offers no link', async () => {
  const services = createFakeServices();
  services.backend.setFeatures({});
  const setlist = buildSetlist({ items, shareLink });
  const documents = { song: [song], setlist: [setlist] };
  await renderSignedInApp({ initialUrl: `/setlists/${setlist.id}`, documents, services });

  await pressButton('Share');

  await screen.findByRole('button', { name: /^Send as text/ });
  expect(screen.queryByText(/link/i, { includeHiddenElements: true })).toBeNull();
});

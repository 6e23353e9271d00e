import { randomUUID } from 'node:crypto';

import { pickSheet, type Song, type SongSuggestion } from '@setlist/protocol';
import { screen, waitFor } from '@testing-library/react-native';
import { buildBand, buildEntry, buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';

const BODY = '[G]Walking down the [D]road\n\n[Em]Under the [C]rain';
const FIXED_BODY = BODY.replace('[C]', '[Am7]');

async function renderSuggestion(
  songFields: Partial<Song>,
  suggestionFields: Partial<SongSuggestion> = {},
  band = buildBand({ ownerId: OTHER_USER_ID }),
) {
  const song = buildSong({ body: BODY, ...songFields });
  const baseSheet = { ...pickSheet(song), body: BODY };
  const suggestion: SongSuggestion = {
    id: randomUUID(),
    bandId: band.id,
    songId: song.id,
    authorId: song.ownerId === USER_ID ? OTHER_USER_ID : USER_ID,
    baseSheet,
    proposedSheet: { ...baseSheet, body: FIXED_BODY },
    message: null,
    status: 'pending',
    createdAt: 0,
    deletedAt: null,
    ...suggestionFields,
  };
  const { user, server } = await renderSignedInApp({
    initialUrl: `/suggestions/${suggestion.id}`,
    documents: {
      band: [band],
      song: [song],
      repertoireEntry: [buildEntry(band, song)],
      songSuggestion: [suggestion],
    },
  });
  return {
    server,
    pressButton: async (name: string) => user.press(await screen.findByRole('button', { name })),
    getState: () => ({
      body: server.listContents('song')[0].body,
      status: server.listContents('songSuggestion')[0].status,
    }),
  };
}

describe("the song's owner", () => {
  test('sees the bands that the change affects', async () => {
    await renderSuggestion({});

    expect(await screen.findByText('Accepting changes the sheet for North.')).toBeOnTheScreen();
  });

  test('undoes an acceptance, which restores the sheet and reopens the suggestion', async () => {
    const { pressButton, getState } = await renderSuggestion({});
    await pressButton('Accept 1 change');
    await waitFor(() => expect(getState()).toEqual({ body: FIXED_BODY, status: 'accepted' }));

    await pressButton('Undo');

    await waitFor(() => expect(getState()).toEqual({ body: BODY, status: 'pending' }));
  });

  test('declines without changing the sheet', async () => {
    const { pressButton, getState } = await renderSuggestion({});

    await pressButton('Decline');

    await waitFor(() => expect(getState()).toEqual({ body: BODY, status: 'declined' }));
  });

  test('is warned when they changed the same line later', async () => {
    await renderSuggestion({ body: BODY.replace('[C]', '[C7]') });

    expect(await screen.findByText(/^You changed the same part/)).toBeOnTheScreen();
  });
});

describe('the author', () => {
  test('is offered no corrected copy without the permission', async () => {
    await renderSuggestion({ ownerId: OTHER_USER_ID });

    await screen.findByRole('button', { name: 'Withdraw' });

    expect(screen.queryByRole('button', { name: 'Use a corrected copy' })).not.toBeOnTheScreen();
  });

  test('dismisses the outcome of a suggestion that followed their own copy', async () => {
    const { pressButton, server } = await renderSuggestion({}, { authorId: USER_ID, status: 'accepted' });

    await pressButton('Dismiss');

    await waitFor(() => expect(server.listContents('songSuggestion')[0].deletedAt).not.toBeNull());
  });

  test('keeps a declined version as an own song', async () => {
    const { pressButton, server } = await renderSuggestion(
      { ownerId: OTHER_USER_ID },
      { status: 'declined' },
    );

    await pressButton('Keep my version');

    await waitFor(() =>
      expect(server.listContents('song')[1]).toMatchObject({ ownerId: USER_ID, body: FIXED_BODY }),
    );
  });
});

test("a corrected copy that is made from a bandmate's suggestion accepts it", async () => {
  const { pressButton, getState } = await renderSuggestion(
    { ownerId: OTHER_USER_ID },
    { authorId: OTHER_USER_ID },
    buildBand(),
  );

  await pressButton('Use a corrected copy');
  await pressButton('Use the copy');

  await waitFor(() => expect(getState().status).toBe('accepted'));
});

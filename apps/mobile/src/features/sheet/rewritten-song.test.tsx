import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSong } from '../../../test/builders.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { getShownChords } from '../../../test/sheet-queries.ts';

const song = buildSong({ body: 'G C D', originalKey: 'G' });

/** The player reads the G song in Ab, and then it is rewritten in A. */
async function renderRewrittenSong() {
  const { server, user } = await renderSignedInApp({
    initialUrl: `/songs/${song.id}`,
    documents: { song: [song] },
  });
  const transposeUp = async () => user.press(await screen.findByRole('button', { name: 'Transpose up' }));
  await transposeUp();
  await act(async () =>
    server.putEditedSong({ ...song, body: 'A D E A', originalKey: 'A', rewriteSemitones: 2 }),
  );
  await waitFor(() => expect(getShownChords()).toHaveLength(4));
  return { transposeUp };
}

test("the player's key survives a rewrite", async () => {
  await renderRewrittenSong();

  expect(getShownChords()).toEqual(['Ab', 'Db', 'Eb', 'Ab']);
});

test('transposing after a rewrite continues from the key on screen', async () => {
  const { transposeUp } = await renderRewrittenSong();

  await transposeUp();
  await transposeUp();

  await waitFor(() => expect(getShownChords()).toEqual(['Bb', 'Eb', 'F', 'Bb']));
});

import { screen, waitFor } from '@testing-library/react-native';

import { buildSong } from '../../../test/builders.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { getShownChords } from '../../../test/sheet-queries.ts';
import { pressButton } from '../../../test/user-actions.ts';

async function renderSongSheet(overrides = {}) {
  const song = buildSong(overrides);
  const initialUrl = `/songs/${song.id}`;
  return { ...(await renderSignedInApp({ initialUrl, documents: { song: [song] } })), initialUrl };
}

test('the strip lists the chords of the key on screen', async () => {
  await renderSongSheet({ body: 'G D G' });
  await pressButton('Diagrams');

  await pressButton('Transpose up');

  const cards = await screen.findAllByHintText(/^How to play/);
  expect(cards).toHaveLength(2);
  expect(cards[0]).toHaveAccessibleName('Ab');
});

test('a chord opens on the shape that the sheet defines', async () => {
  await renderSongSheet({ body: 'D = x57775\n\n[D]Rain' });

  await pressButton('D');

  expect(await screen.findByRole('img', { name: /Barre at fret 5/ })).toBeOnTheScreen();
});

test('a picked shape is the one shown after a restart', async () => {
  const { user, services, unmount, initialUrl } = await renderSongSheet();
  await pressButton('Em7');
  await pressButton('Next shape');
  await user.press(screen.getByRole('switch', { name: 'Always use this shape' }));

  await unmount();
  await renderApp({ initialUrl, services });
  await pressButton('Em7');

  expect(await screen.findByText('Shape 2 of 4')).toBeOnTheScreen();
});

test('simplified chords show on stage', async () => {
  const { user, getPathname } = await renderSongSheet();
  await pressButton('View');
  await user.press(await screen.findByRole('switch', { name: /^Simplify chords/ }));
  await pressButton('Close');

  await pressButton('Play');

  expect(getPathname()).toBe('/session');
  await waitFor(() => expect(getShownChords()).toEqual(['G', 'D', 'Em7', 'C']));
});

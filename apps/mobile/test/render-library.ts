import { screen, waitFor } from '@testing-library/react-native';

import { buildArtist, buildSong } from './builders.ts';
import { renderSignedInApp } from './render-signed-in-app.ts';
import type { DocumentsByKind } from './synced-device.ts';

const artist = buildArtist();
export const rainRoad = buildSong({
  artistId: artist.id,
  tags: ['Rock'],
  body: 'Walking down the [G]quiet road',
});
export const cafe = buildSong({ title: 'Café e Saudade', originalKey: 'Bb' });

export async function renderLibrary(documents: DocumentsByKind = {}) {
  const app = await renderSignedInApp({
    documents: { artist: [artist], song: [rainRoad, cafe], ...documents },
  });
  await screen.findAllByRole('button', { name: /^More options for/ });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

export function listTitles() {
  return screen
    .queryAllByRole('button', { name: /^More options for/ })
    .map((button) => button.props.accessibilityLabel.replace('More options for ', ''));
}

/** Ignores the order: FlashList recycles rows, so the element order is the visual one only after mounting. */
export async function expectTitles(expectedTitles: string[]) {
  await waitFor(() => expect(listTitles().sort()).toEqual([...expectedTitles].sort()));
}

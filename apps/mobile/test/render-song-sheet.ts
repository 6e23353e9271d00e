import type { Song } from '@setlist/protocol';
import { screen, waitFor } from '@testing-library/react-native';

import { buildSong } from './builders.ts';
import { renderSignedInApp } from './render-signed-in-app.ts';
import { getShownChords } from './sheet-queries.ts';

export async function renderSongSheet(overrides: Partial<Song> = {}) {
  const song = buildSong(overrides);
  const app = await renderSignedInApp({ initialUrl: `/songs/${song.id}`, documents: { song: [song] } });
  const pressControl = async (role: string, name: string | RegExp) =>
    app.user.press(await screen.findByRole(role, { name }));
  return { ...app, song, pressControl };
}

export function expectChords(expectedChords: string) {
  return waitFor(() => expect(getShownChords().join(' ')).toBe(expectedChords));
}

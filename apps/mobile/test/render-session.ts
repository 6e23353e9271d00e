import type { Song } from '@setlist/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBand, buildSetlist, buildSong, buildSongItem, OTHER_USER_ID } from './builders.ts';
import { renderSignedInApp } from './render-signed-in-app.ts';

/** Returns a band setlist of a bandmate's three songs. `fields` apply to the first, Rain Road in G. */
export function buildShow(fields: Partial<Song> = {}) {
  const songs = [
    buildSong(fields),
    buildSong({ title: 'Slow River', originalKey: 'C', body: 'C F' }),
    buildSong({ title: 'Winter Radio', originalKey: 'D', body: 'D A' }),
  ].map((song) => ({ ...song, ownerId: OTHER_USER_ID }));
  const band = buildBand();
  const setlist = buildSetlist({ bandId: band.id, items: songs.map((song) => buildSongItem(song)) });
  return { songs, band, setlist };
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the session of `show`, and waits for its first sheet. */
export async function renderSession(show = buildShow()) {
  const app = await renderSignedInApp({
    initialUrl: `/session?setlistId=${show.setlist.id}`,
    documents: { song: show.songs, band: [show.band], setlist: [show.setlist] },
  });
  await screen.findByTestId(/^(chord-sheet|sheet-columns)$/);
  return {
    ...app,
    ...show,
    pressButton: async (name: string | RegExp) => app.user.press(await screen.findByRole('button', { name })),
    pressKey: (key: string, options?: { isRepeat: boolean }) =>
      act(async () => app.services.hardwareKeys.pressKey(key, options)),
    async playSearchResult(title: string) {
      await app.user.press(screen.getByRole('button', { name: /jump to a song/ }));
      await app.user.paste(await screen.findByRole('searchbox'), title);
      await app.user.press(await screen.findByRole('button', { name: new RegExp(title) }));
    },
    /** Opens the options, presses one control and closes them. */
    async pressOption(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
      await app.user.press(screen.getByRole('button', { name: 'Options' }));
      await app.user.press(await screen.findByRole(role, { name }));
      await app.user.press(screen.getByRole('button', { name: 'Close' }));
    },
  };
}

/** Reports a 500-point viewport and `contentHeight` to the current sheet, as a device would. */
export async function measureSheet(contentHeight: number) {
  const sheet = await screen.findByTestId('chord-sheet');
  // The mock of `scheduleOnUI` delays by 1 ms the calls made in a timer, so later calls could run before the mount's.
  await advanceTime(1);
  await fireEvent(sheet, 'layout', { nativeEvent: { layout: { height: 500 } } });
  await fireEvent(sheet, 'contentSizeChange', 390, contentHeight);
}

export function findTitle(name: string) {
  return screen.findByRole('heading', { name });
}

import type { Song } from '@setlist/protocol';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from './fake-services.ts';
import { renderApp } from './render-app.tsx';
import { renderSignedInApp } from './render-signed-in-app.ts';

/** Returns services whose database refuses to insert while `disk.isFull` is set. */
function createServicesWithDisk() {
  const services = createFakeServices();
  const disk = { isFull: false };
  const { openConnection } = services.sqlite;
  services.sqlite.openConnection = async (fileName) => {
    const connection = await openConnection(fileName);
    return {
      ...connection,
      async executeRaw(sql, parameters) {
        if (disk.isFull && sql.startsWith('insert')) throw new Error('database or disk is full');
        return connection.executeRaw(sql, parameters);
      },
    };
  };
  return { services, disk };
}

/** Opens the editor for `song`, or for a new song. */
export async function renderEditor(song?: Song) {
  const { services, disk } = createServicesWithDisk();
  const editorUrl = song ? `/songs/${song.id}/edit` : '/songs/new';
  const app = await renderSignedInApp({
    initialUrl: editorUrl,
    documents: { song: song ? [song] : [] },
    services,
  });
  return {
    ...app,
    disk,
    pressButton: async (name: string) => app.user.press(await screen.findByRole('button', { name })),
    fillField: async (label: string, text: string) =>
      fireEvent.changeText(await screen.findByLabelText(label), text),
    expectSyncedSongs: (songs: Partial<Song>[]) =>
      waitFor(() => expect(app.server.listContents('song')).toMatchObject(songs)),
    async restartApp(initialUrl = editorUrl) {
      await act(async () => services.appState.setForeground(false));
      await app.unmount();
      await renderApp({ initialUrl, services });
    },
  };
}

export const BODY_LABEL = 'Chords and lyrics';

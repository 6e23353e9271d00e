import type { Setlist } from '@setlist/protocol';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSetlist } from './builders.ts';
import { renderSignedInApp } from './render-signed-in-app.ts';
import type { DocumentsByKind } from './synced-device.ts';

/** Renders Setlist detail, or `initialUrl`, on a phone whose first setlist has `overrides`. */
export async function renderSetlist(
  overrides: Partial<Setlist>,
  documents: DocumentsByKind = {},
  initialUrl?: string,
) {
  const setlist = buildSetlist(overrides);
  const app = await renderSignedInApp({
    initialUrl: initialUrl ?? `/setlists/${setlist.id}`,
    documents: { ...documents, setlist: [setlist, ...(documents.setlist ?? [])] },
  });
  await screen.findByRole('button', { name: 'More options' });

  async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', { name }));
  }

  async function addSongs(...titles: string[]) {
    await pressButton('Add');
    await pressButton(/Add songs/);
    for (const title of titles) {
      await app.user.press(await screen.findByRole('checkbox', { name: new RegExp(title) }));
    }
    await pressButton(/Add \d songs?/);
  }

  /** Waits until the server's items match `expected`. */
  function expectItems(expected: object[]) {
    return waitFor(() => expect(app.server.listContents('setlist')[0]?.items).toMatchObject(expected));
  }

  return { ...app, setlist, pressButton, addSongs, expectItems };
}

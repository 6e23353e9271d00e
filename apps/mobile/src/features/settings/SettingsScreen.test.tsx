import { screen, waitFor } from '@testing-library/react-native';

import { buildBand, buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { failDatabaseStatements } from '../../../test/database-fault.ts';
import { createFakeServices, type FakeServices } from '../../../test/fake-services.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { buildSongCreation } from '../../../test/synced-device.ts';
import { fillField, pressButton } from '../../../test/user-actions.ts';
import { writeDraft } from '../../data/drafts/draft-queries.ts';
import { buildNewSongDraft } from '../../data/drafts/editor-draft.ts';
import { openDatabase } from '../../database/database.ts';
import { rejectedSongEdits, serverDocuments } from '../../database/sync-tables.ts';

function renderSettings(options: Parameters<typeof renderSignedInApp>[0] = {}) {
  return renderSignedInApp({ initialUrl: '/settings', ...options });
}

async function countStoredDocuments({ sqlite }: FakeServices) {
  const database = await openDatabase(sqlite, USER_ID);
  return database.read((executor) => executor.$count(serverDocuments));
}

test.each([
  ['Dark', { theme: 'dark' }],
  ['Português', { locale: 'pt' }],
])('choosing %s updates the profile', async (name, expectedFields) => {
  const { user, server } = await renderSettings();

  await user.press(await screen.findByRole('radio', { name }));

  expect(await screen.findByRole('radio', { name, checked: true })).toBeOnTheScreen();
  await waitFor(() => expect(server.listContents('profile')).toMatchObject([expectedFields]));
});

test('choosing flats updates the profile', async () => {
  const { user, server } = await renderSettings();
  await pressButton('Sharps or flats Sharps');

  await user.press(await screen.findByRole('radio', { name: 'Flats · Gb' }));

  expect(await screen.findByRole('button', { name: 'Sharps or flats Flats' })).toBeOnTheScreen();
  await waitFor(() => expect(server.listContents('profile')).toMatchObject([{ preferFlats: true }]));
});

test('the My part row shows the chosen part', async () => {
  const { user } = await renderSettings();
  await pressButton('My part Chords');

  await user.press(await screen.findByRole('radio', { name: 'Bb' }));
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'My part Part in Bb' })).toBeOnTheScreen();
});

test('the display name can be changed', async () => {
  const { server } = await renderSettings();

  await pressButton(/Change your name/);
  await fillField('Your name', 'Ana Lima');
  await pressButton('Save');

  await waitFor(() => expect(server.listContents('profile')).toMatchObject([{ displayName: 'Ana Lima' }]));
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await screen.findByRole('heading', { name: 'Sign out?' });
    await pressButton('Sign out');
    await screen.findByLabelText('Email');
  }

  test('revokes the token', async () => {
    const { services } = await renderSettings();

    await signOut();

    expect(services.backend.accountsByToken.size).toBe(0);
  });

  test('deletes exported files', async () => {
    const { services } = await renderSettings();
    await services.shareSheet.shareFile({ fileName: 'Rain Road.cho', mimeType: 'text/plain', content: 'G' });

    await signOut();

    expect(services.shareSheet.sharedFiles).toEqual([]);
  });

  test('deletes the user’s data from the phone, also offline', async () => {
    const { services } = await renderSettings({ documents: { song: [buildSong()] }, isOffline: true });

    await signOut();

    expect(await countStoredDocuments(services)).toBe(0);
  });

  test('says how many changes are unsent, and Cancel keeps them', async () => {
    const { server, setOffline } = await renderSettings({
      isOffline: true,
      unsentMutations: [buildSong(), buildSong()].map(buildSongCreation),
    });

    await pressButton('Sign out');
    await screen.findByText(/2 unsent changes/);
    await pressButton('Cancel');
    await setOffline(false);

    await waitFor(() => expect(server.listContents('song')).toHaveLength(2));
  });

  test('warns of unsent changes when it cannot count them', async () => {
    await renderSettings();
    await screen.findByText('Guitar');
    const fault = failDatabaseStatements();

    await pressButton('Sign out');

    expect(await screen.findByText(/Could not check if there are any/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Delete and sign out' })).toBeEnabled();
    fault.mockRestore();
  });

  test('counts drafts and rejected edits', async () => {
    const services = createFakeServices();
    const song = buildSong();
    const database = await openDatabase(services.sqlite, USER_ID);
    await database.write(async (executor) => {
      await writeDraft(executor, buildNewSongDraft(song.id), 0);
      await executor
        .insert(rejectedSongEdits)
        .values({ mutationId: song.id, songId: song.id, rejection: 'deleted', editedAt: 0, fields: song });
    });
    await renderSettings({ services });

    await pressButton('Sign out');

    expect(await screen.findByText(/1 unsaved draft • 1 edit that was not accepted/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  const initialUrl = '/settings/delete-account';

  async function deleteAccount() {
    await pressButton('Delete my account');
    await fillField('Type “delete” to confirm', 'delete');
    await pressButton('Delete for good');
  }

  test('names only the bands that the user owns', async () => {
    await renderSettings({
      initialUrl,
      documents: { band: [buildBand(), buildBand({ name: 'South', ownerId: OTHER_USER_ID })] },
    });

    expect(await screen.findByText(/^North: the repertoire/)).toBeOnTheScreen();
  });

  test('removes the data from the server and the phone', async () => {
    const { services } = await renderSettings({ initialUrl, documents: { song: [buildSong()] } });

    await deleteAccount();

    await screen.findByLabelText('Email');
    expect(services.backend.accountsByEmail.size).toBe(0);
    expect(await countStoredDocuments(services)).toBe(0);
  });

  test('offers an export first', async () => {
    const { services } = await renderSettings({ initialUrl, documents: { song: [buildSong()] } });

    await pressButton(/^Export everything/);
    await pressButton('Export ZIP');

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  });

  test('says that it needs a connection', async () => {
    await renderSettings({ initialUrl, isOffline: true });

    await deleteAccount();

    expect(await screen.findByRole('alert', { name: /No connection/ })).toBeOnTheScreen();
  });

  test('asks for a new sign-in when the token has expired', async () => {
    const { services } = await renderSettings({ initialUrl });
    services.backend.accountsByToken.clear();

    await deleteAccount();

    expect(await screen.findByRole('alert', { name: /Sign in again before/ })).toBeOnTheScreen();
  });
});

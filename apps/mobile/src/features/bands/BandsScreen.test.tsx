import { buildDocumentId } from '@setlist/protocol';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildBand, buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { createFakeServices } from '../../../test/fake-services.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { findButton } from '../../../test/user-actions.ts';

const ownBand = buildBand();
const joinedBand = buildBand({ name: 'South', ownerId: OTHER_USER_ID, inviteCode: 'ABCD2345' });

function renderBands(initialUrl: string) {
  return renderSignedInApp({ initialUrl, documents: { band: [ownBand, joinedBand] } });
}

async function renderInvite(bandId: string) {
  const app = await renderBands(`/bands/${bandId}`);
  await app.user.press(await findButton('Invite'));
  return app;
}

describe('Bands tab', () => {
  test('lists each band with the role of the user', async () => {
    await renderBands('/bands');

    expect(await findButton(/North.*Owner/)).toBeOnTheScreen();
    expect(await findButton(/South.*Member/)).toBeOnTheScreen();
  });

  test('a band created offline has a pending invite code until it syncs', async () => {
    const { user, setOffline } = await renderSignedInApp({ initialUrl: '/bands', isOffline: true });

    await user.press(await findButton('Create a band'));
    await user.paste(screen.getByLabelText('Band name'), 'West');
    await user.press(await findButton('Create'));
    expect(await screen.findByText('The invite code appears after the next sync')).toBeOnTheScreen();
    await setOffline(false);

    expect(await findButton('Invite')).toBeOnTheScreen();
  });
});

describe('Band detail', () => {
  test('a tap on the invite code copies it', async () => {
    const { user, services } = await renderInvite(ownBand.id);

    await user.press(await findButton('Copy invite code K7QD 4XNP'));

    expect(await services.clipboard.readText()).toBe('K7QD4XNP');
  });

  test('the shared invite has the code and the link', async () => {
    const { user, services } = await renderInvite(ownBand.id);

    await user.press(await findButton('Share invite'));

    expect(services.shareSheet.sharedTexts).toEqual([
      'Join North on Chord Sheet Setlist with the invite code K7QD 4XNP, or open https://setlist.example/join/K7QD4XNP',
    ]);
  });

  test('without a public URL, the shared invite has the link of the app', async () => {
    const services = createFakeServices();
    services.backend.setFeatures({});
    const { user } = await renderSignedInApp({
      initialUrl: `/bands/${ownBand.id}`,
      documents: { band: [ownBand] },
      services,
    });
    await user.press(await findButton('Invite'));

    await user.press(await findButton('Share invite'));

    expect(services.shareSheet.sharedTexts[0]).toMatch(/ chordsheet:\/\/bands\/join\?code=K7QD4XNP$/);
  });

  test('the owner regenerates the invite code', async () => {
    const { user } = await renderInvite(ownBand.id);

    await user.press(await findButton('Get a new code'));
    await screen.findByRole('heading', { name: 'Get a new invite code?' });
    await user.press(await findButton('Get a new code'));

    expect(await findButton(/^Copy invite code (?!K7QD 4XNP)/)).toBeOnTheScreen();
  });

  test('a member cannot regenerate the invite code', async () => {
    await renderInvite(joinedBand.id);
    await findButton('Share invite');

    expect(screen.queryByRole('button', { name: 'Get a new code' })).toBeNull();
  });

  test('an empty repertoire cannot start a rehearsal', async () => {
    await renderBands(`/bands/${ownBand.id}`);
    await screen.findByText('No songs');

    expect(screen.queryByRole('button', { name: 'Rehearsal' })).toBeNull();
  });

  test('an empty repertoire offers to add songs', async () => {
    const { user } = await renderSignedInApp({
      initialUrl: `/bands/${ownBand.id}`,
      documents: { band: [ownBand], song: [buildSong()] },
    });

    await user.press(await findButton('Add songs'));
    await user.press(await screen.findByRole('checkbox', { name: /Rain Road/ }));
    await user.press(await findButton('Add 1 song'));

    expect(await findButton(/^Repertoire\s*1 song/)).toBeOnTheScreen();
  });

  test('losing access replaces the open screen', async () => {
    const { server } = await renderBands(`/bands/${joinedBand.id}`);
    await screen.findByRole('heading', { name: 'South' });

    await act(async () => server.removeDocument(buildDocumentId('band', joinedBand.id)));

    expect(await screen.findByRole('heading', { name: 'You no longer have access' })).toBeOnTheScreen();
  });
});

describe('Band settings', () => {
  test('the owner renames the band', async () => {
    const { user, server } = await renderBands(`/bands/${ownBand.id}/settings`);

    await user.press(await findButton(/Rename band/));
    await user.paste(screen.getByLabelText('Band name'), 'True North');
    await user.press(await findButton('Save'));

    await waitFor(() => expect(server.listContents('band')[0].name).toBe('True North'));
  });

  test('the owner removes a member', async () => {
    const { user, server } = await renderBands(`/bands/${ownBand.id}/settings`);

    await user.press(await findButton('More options for Bruno'));
    await user.press(await findButton('Remove Bruno'));
    await user.press(await findButton('Remove'));

    await waitFor(() => expect(server.listContents('band')[0].members).toMatchObject([{ userId: USER_ID }]));
  });

  test('a member who leaves returns to a Bands tab without that band', async () => {
    const { user, server } = await renderBands(`/bands/${joinedBand.id}/settings`);

    await user.press(await findButton(/^Leave band/));
    await screen.findByRole('heading', { name: 'Leave “South”?' });
    await user.press(await findButton('Leave band'));

    expect(await findButton(/North.*Owner/)).toBeOnTheScreen();
    expect(server.listContents('band')).toEqual([ownBand]);
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { buildSong } from '../../../../test/builders.ts';
import { failDatabaseStatements } from '../../../../test/database-fault.ts';
import { buildShow, findTitle, renderSession } from '../../../../test/render-session.ts';

type Session = Awaited<ReturnType<typeof renderSession>>;

function expectServerItems({ server }: Session, expectedItems: object[]) {
  return waitFor(() => expect(server.listContents('setlist')[0].items).toMatchObject(expectedItems));
}

async function writeNote({ user, pressButton }: Session, rowName: RegExp, text: string) {
  for (const name of ['Options', rowName]) await pressButton(name);
  await user.paste(await screen.findByLabelText('Note'), text);
  await pressButton('Save');
}

afterEach(() => jest.restoreAllMocks());

describe('a changed key', () => {
  async function renderChangedKey() {
    const session = await renderSession();
    await session.pressButton('Key G, change it');
    await session.user.press(await screen.findByRole('radio', { name: 'A' }));
    return session;
  }

  test('is kept in the setlist', async () => {
    const session = await renderChangedKey();

    await session.pressButton('Keep A in the setlist');

    expect(await screen.findByText('Saved in the setlist')).toBeOnTheScreen();
    await expectServerItems(session, [{ keyOverride: 2 }, { keyOverride: 0 }, { keyOverride: 0 }]);
  });

  test('is offered for keeping in the options', async () => {
    const { pressButton } = await renderSession();

    for (const name of ['Options', 'Transpose up', /Keep in the setlist…/]) await pressButton(name);

    expect(await screen.findByRole('button', { name: 'Keep Ab in the setlist' })).toBeEnabled();
  });

  test('that cannot be saved shows the failure', async () => {
    const { pressButton } = await renderChangedKey();
    failDatabaseStatements();

    await pressButton('Keep A in the setlist');

    expect(await screen.findByRole('alert')).toHaveTextContent('Could not save. Try again.');
  });
});

describe('a request', () => {
  async function addRequest() {
    const show = buildShow();
    show.songs.push(buildSong({ title: 'Compass Rose', originalKey: 'C' }));
    const session = await renderSession(show);
    await session.playSearchResult('Compass Rose');
    for (const name of ['Options', 'Transpose up', 'Add to the setlist']) await session.pressButton(name);
    await screen.findByText('Saved in the setlist');
    await session.pressButton('Close');
    return session;
  }

  test('is added after the song that it interrupted, in its key', async () => {
    const session = await addRequest();

    await expectServerItems(session, [{}, { songId: session.songs[3].id, keyOverride: 1 }, {}, {}]);
  });

  test('stays on screen as a counted song once it is added', async () => {
    await addRequest();

    expect(await findTitle('Compass Rose · Db')).toBeOnTheScreen();
    expect(screen.getByText('2/4')).toBeOnTheScreen();
  });
});

test('a setlist note is saved and shown at once', async () => {
  const session = await renderSession();

  await writeNote(session, /^Setlist note/, 'Stop on the last chord');

  await expectServerItems(session, [{ note: 'Stop on the last chord' }, {}, {}]);
  expect(await screen.findByText('Stop on the last chord')).toBeOnTheScreen();
});

test('a private note is saved for the song', async () => {
  const session = await renderSession();

  await writeNote(session, /^Private note/, 'Watch Sam');

  await waitFor(() =>
    expect(session.server.listContents('songNote')).toMatchObject([
      { songId: session.songs[0].id, text: 'Watch Sam' },
    ]),
  );
});

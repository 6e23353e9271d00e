import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildSong } from '../../../../test/builders.ts';
import { renderApp } from '../../../../test/render-app.tsx';
import { advanceTime, buildShow, findTitle, renderSession } from '../../../../test/render-session.ts';

type Session = Awaited<ReturnType<typeof renderSession>>;

async function restartApp({ unmount, services }: Session) {
  await unmount();
  await renderApp({ services });
}

test('a restart resumes the song in its temporary key', async () => {
  const session = await renderSession();
  await session.pressButton('Next song');
  await session.pressOption('button', 'Transpose down');

  await restartApp(session);
  await session.pressButton('Slow River, Harbor Festival, Resume');

  expect(await findTitle('Slow River · B')).toBeOnTheScreen();
});

test('a restart keeps the temporary keys of other songs', async () => {
  const session = await renderSession();
  await session.pressOption('button', 'Transpose down');
  await session.pressButton('Next song');

  await restartApp(session);
  await session.pressButton(/Resume$/);
  await session.pressButton('Previous song');

  expect(await findTitle('Rain Road · F#')).toBeOnTheScreen();
});

test('a key that was changed in the setlist replaces the one before the restart', async () => {
  const session = await renderSession();
  const [item, ...otherItems] = session.setlist.items;
  await session.pressOption('button', 'Transpose down');
  await restartApp(session);

  session.server.putDocument('setlist', {
    ...session.setlist,
    name: 'Pier',
    items: [{ ...item, keyOverride: 2 }, ...otherItems],
  });
  await session.pressButton('Rain Road, Pier, Resume');

  expect(await findTitle('Rain Road · A')).toBeOnTheScreen();
});

test('a resumed request returns to the song that it interrupted', async () => {
  const show = buildShow();
  show.songs.push(buildSong({ title: 'Compass Rose' }));
  const session = await renderSession(show);
  await session.pressButton('Next song');
  await session.playSearchResult('Compass Rose');

  await restartApp(session);
  await session.pressButton(/Resume$/);
  await session.pressButton('Back to the list');

  expect(await screen.findByText('2/3')).toBeOnTheScreen();
});

test("a session of one song keeps a setlist's resume point", async () => {
  const session = await renderSession();
  await session.pressButton('Next song');
  await restartApp(session);

  await act(async () => router.push(`/session?songId=${session.songs[2].id}`));
  for (const name of ['Exit session', 'Exit session']) await session.pressButton(name);

  expect(
    await screen.findByRole('button', { name: 'Slow River, Harbor Festival, Resume' }),
  ).toBeOnTheScreen();
});

test('an exited session is not offered for resuming', async () => {
  const { pressButton } = await renderSession();

  await pressButton('Exit session');
  await pressButton('Exit session');
  await screen.findByRole('tab', { name: 'Library' });
  await advanceTime(100);

  expect(screen.queryByRole('button', { name: /Resume$/ })).not.toBeOnTheScreen();
});

import { expect, test } from './support/fixtures.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';
import { getButton, toggleOption } from './support/session.ts';

test('a led session has one Join card, with or without the list', async ({ createAccount, openDevice }) => {
  const [ana, bruno] = [await createAccount('Ana'), await createAccount('Bruno')];
  const { bandId } = await seedBand(ana, { members: [bruno] });
  const setlistId = await seedSetlist(ana, { bandId, songIds: [await seedSong(ana)] });
  const leader = await openDevice({ account: ana, path: `/session?setlistId=${setlistId}` });
  const { page } = await openDevice({ account: bruno, size: 'tablet', path: `/setlists/${setlistId}` });
  await getButton(page, 'Hide the list').waitFor();

  await toggleOption(leader.page, /Lead the band/);

  await expect(getButton(page, /Join$/)).toHaveCount(1);
  await getButton(page, 'Hide the list').tap();
  await expect(getButton(page, /Join$/)).toHaveCount(1);
});

test('a repertoire beside the list does not repeat its sync status', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const { bandId } = await seedBand(account, { songIds: [await seedSong(account)] });
  const { page, setOffline } = await openDevice({
    account,
    size: 'tablet',
    path: `/bands/${bandId}/repertoire`,
  });
  await getButton(page, 'Vote for Rain Road').waitFor();

  await setOffline(true);

  await expect(page.getByText(/^Offline/)).toHaveCount(1);
});

test('every chip beside the diagrams shows whole', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const songId = await seedSong(account, { bpm: 92, durationSeconds: 200, tags: ['opening', 'worship'] });
  const { page } = await openDevice({ account, size: 'tablet', path: `/songs/${songId}` });

  await getButton(page, 'Diagrams').tap();

  await getButton(page, 'Hide diagrams').waitFor();
  await expect(page.getByTestId('chord-sheet').getByText('worship')).toBeInViewport({ ratio: 1 });
});

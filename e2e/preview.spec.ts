import { expect, test } from './support/fixtures.ts';
import { seedSong } from './support/seed.ts';

test('a second tab of the preview waits until the first one closes', async ({
  createAccount,
  openDevice,
}) => {
  const { page: firstTab } = await openDevice({ account: await createAccount() });
  await expect(firstTab.getByRole('tab', { name: 'Library' })).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('The preview is open in another tab')).toBeVisible();

  await firstTab.close();

  await expect(secondTab.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a reload waits for the previous page’s database worker to end', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  await seedSong(account, { title: 'Rain Road' });
  const { page, restartApp, setOffline } = await openDevice({ account });
  await expect(page.getByText('Rain Road')).toBeVisible();
  await setOffline(true);
  await page.workers()[0].evaluate('void setTimeout(() => { for (;;); })');

  await restartApp();

  await expect(page.getByText('Rain Road')).toBeVisible();
});

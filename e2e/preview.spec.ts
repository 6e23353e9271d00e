import { expect, test } from './support/fixtures.ts';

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

import { expect, test } from './support/fixtures.ts';
import { seedSetlist } from './support/seed.ts';

test('the copied address serves my events until it is turned off', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  await seedSetlist(account, { name: 'Harbor Festival', date: new Date().toISOString().slice(0, 10) });
  const { page } = await openDevice({ account, path: '/settings' });
  await page.getByRole('button', { name: /^Calendar/ }).tap();
  await page.getByRole('button', { name: 'Get my calendar address' }).tap();

  await page.getByRole('button', { name: /^Copy address/ }).tap();
  await page.getByText('Address copied').waitFor();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Harbor Festival');

  await page.getByRole('button', { name: 'Turn off' }).tap();
  await page.getByRole('heading', { name: 'Turn off the calendar?' }).waitFor();
  await page.getByRole('button', { name: 'Turn off' }).last().tap();
  await page.getByRole('button', { name: 'Get my calendar address' }).waitFor();
  expect((await fetch(url)).status).toBe(404);
});

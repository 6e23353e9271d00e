import { getBandRole } from '@setlist/protocol';
import { expect, test } from './support/fixtures.ts';
import { dragElement } from './support/gestures.ts';
import { seedBand, seedSong } from './support/seed.ts';

test('an invite link opens the join screen filled in after a first sign-in', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const email = 'bruno@example.com';
  const { inviteCode } = await seedBand(await createAccount());
  const { page } = await openDevice({ path: `/bands/join?code=${inviteCode}` });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(server.getSignInCode(email));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Bruno');
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'North' })).toBeVisible();
});

test("another member's vote does not move the rows of a list that is being touched", async ({
  createAccount,
  openDevice,
}) => {
  const [ana, bruno] = [await createAccount('Ana'), await createAccount('Bruno')];
  const autumnId = await seedSong(ana, { title: 'Autumn' });
  const blueId = await seedSong(ana, { title: 'Blue' });
  const { bandId } = await seedBand(ana, { members: [bruno], songIds: [autumnId, blueId] });
  const { page } = await openDevice({ account: ana, path: `/bands/${bandId}` });
  await page.getByRole('button', { name: /^Repertoire 2 songs/ }).click();
  const blueRow = page.getByRole('button', { name: /^G Blue/ });
  const expectedBox = await blueRow.boundingBox();
  await dragElement(blueRow, { deltaY: -100 });

  await bruno.sendMutations([{ name: 'setVote', bandId, songId: blueId, value: 1 }]);

  await expect(page.getByLabel('Score of Blue: 1')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Update order' })).toBeVisible();
  expect(await blueRow.boundingBox()).toEqual(expectedBox);
});

test('an admin who was named offline removes a member', async ({ createAccount, openDevice }) => {
  const [ana, bruno, marta] = [
    await createAccount('Ana'),
    await createAccount('Bruno'),
    await createAccount('Marta'),
  ];
  const { bandId } = await seedBand(ana, { members: [bruno, marta] });
  const path = `/bands/${bandId}/settings`;
  const owner = await openDevice({ account: ana, path });
  const { page } = await openDevice({ account: bruno, path });
  await owner.page.getByRole('button', { name: 'More options for Bruno' }).click();
  await owner.setOffline(true);
  await owner.page.getByRole('button', { name: /^Make admin/ }).click();
  await owner.page.getByText('Bruno is an admin now').waitFor();
  await owner.restartApp(path);
  await owner.setOffline(false);

  await page.getByRole('button', { name: 'More options for Marta' }).click();
  await page.getByRole('button', { name: 'Remove Marta' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(owner.page.getByText('2 of 50')).toBeVisible();
});

test('the owner hands the band over and leaves', async ({ createAccount, openDevice }) => {
  const [ana, bruno] = [await createAccount('Ana'), await createAccount('Bruno')];
  const { bandId } = await seedBand(ana, { members: [bruno] });
  const { page } = await openDevice({ account: ana, path: `/bands/${bandId}/settings` });
  await page.getByRole('button', { name: /^Hand over the band/ }).click();
  await page.getByRole('radio', { name: /^Bruno/ }).click();
  await page.getByRole('button', { name: 'Hand over', exact: true }).click();

  await page.getByRole('button', { name: /^Leave band/ }).click();
  await page.getByRole('button', { name: 'Leave band', exact: true }).click();

  await expect
    .poll(async () => (await bruno.fetchContent('band', bandId))?.members)
    .toMatchObject([{ displayName: 'Bruno', role: 'owner' }]);
});

test('a band that is handed over from the deletion screen outlives the account', async ({
  createAccount,
  openDevice,
}) => {
  const [ana, bruno] = [await createAccount('Ana'), await createAccount('Bruno')];
  const { bandId } = await seedBand(ana, { members: [bruno] });
  const { page } = await openDevice({ account: ana, path: '/settings/delete-account' });
  await page.getByRole('button', { name: /^North Choose a new owner/ }).click();
  await page.getByRole('radio', { name: /^Bruno/ }).click();
  await page.getByRole('button', { name: 'Hand over', exact: true }).click();
  await expect(page.getByText('Hand over your band first')).toBeHidden();

  await ana.deleteAccount();

  expect(getBandRole((await bruno.fetchContent('band', bandId))!, bruno.credential.userId)).toBe('owner');
});

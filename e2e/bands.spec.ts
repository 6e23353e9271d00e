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

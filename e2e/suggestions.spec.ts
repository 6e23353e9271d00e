import type { Page } from '@playwright/test';
import { API_PATHS, buildSongChanges } from '@setlist/protocol';
import { expect, test, type Fixtures } from './support/fixtures.ts';
import { seedBand, seedSetlist, seedSong, seedSuggestion } from './support/seed.ts';

const BODY = '[Verse]\n[G]Walking down the [D]road\n[Em]Under the [C]rain\n\n[Chorus]\n[C]Let it [G]pour';
const FIXED_BODY = BODY.replace('[C]rain', '[Am7]rain');

/** Returns a band that Ana owns, whose repertoire has a song of Bruno's. */
async function seedSharedSong(createAccount: Fixtures['createAccount']) {
  const [ana, bruno] = [await createAccount('Ana'), await createAccount('Bruno')];
  const { bandId } = await seedBand(ana, { members: [bruno] });
  const songId = await seedSong(bruno, { body: BODY });
  await bruno.sendMutations([{ name: 'addRepertoireEntry', bandId, songId }]);
  const fetchBody = async () => (await bruno.fetchContent('song', songId))?.body;
  return { ana, bruno, bandId, songId, fetchBody };
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function typeFix(page: Page) {
  await page.getByRole('textbox', { name: 'Chords and lyrics' }).fill(FIXED_BODY);
  await clickButton(page, 'Send');
}

test('a fix that is written offline survives a restart, and its author sees it accepted', async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, songId } = await seedSharedSong(createAccount);
  const author = await openDevice({ account: ana, path: `/songs/${songId}` });
  const { page } = await openDevice({ account: bruno });
  await clickButton(author.page, 'Suggest a fix');
  await author.setOffline(true);
  await typeFix(author.page);
  await author.page.getByRole('textbox', { name: 'Message (optional)' }).fill('As on the recording');
  await clickButton(author.page, 'Send suggestion');
  await author.page.getByText('Your fix is waiting for an answer').waitFor();
  await author.restartApp(`/songs/${songId}`);
  await author.setOffline(false);

  await clickButton(page, 'Review');
  await page.getByText('As on the recording').waitFor();
  await clickButton(page, 'Accept 1 change');

  await expect(author.page.getByText('Your fix was accepted', { exact: true })).toBeVisible();
  await expect(author.page.getByText('Am7')).toBeVisible();
});

test('a fix that is accepted offline merges with an edit from another device', async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, bandId, songId, fetchBody } = await seedSharedSong(createAccount);
  const suggestionId = await seedSuggestion(ana, { bandId, songId, body: FIXED_BODY });
  const device = await openDevice({ account: bruno, path: `/suggestions/${suggestionId}` });
  await device.page.getByRole('button', { name: 'Decline' }).waitFor();
  await device.setOffline(true);
  await clickButton(device.page, 'Accept 1 change');
  await device.page.getByText('Fix accepted').waitFor();
  const changes = buildSongChanges((await bruno.fetchContent('song', songId))!, {
    body: BODY.replace('pour', 'roll'),
  });
  await bruno.sendMutations([{ name: 'updateSong', songId, changes }]);

  await device.restartApp();
  await device.setOffline(false);

  await expect.poll(fetchBody).toBe(FIXED_BODY.replace('pour', 'roll'));
});

test("a corrected copy that is made offline takes over a bandmate's setlist row, vote and private note", async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, bandId, songId } = await seedSharedSong(createAccount);
  const marta = await createAccount('Marta');
  await marta.postRequest(API_PATHS.memberships, await ana.fetchContent('band', bandId));
  const setlistId = await seedSetlist(bruno, { bandId, songIds: [songId] });
  await marta.sendMutations([
    { name: 'setVote', bandId, songId, value: 1 },
    { name: 'updateSongNote', songId, changes: { text: { value: 'Breathe here', base: '' } } },
  ]);
  const { page, restartApp } = await openDevice({ account: marta, path: `/bands/${bandId}/repertoire` });
  const admin = await openDevice({ account: ana, path: `/songs/${songId}` });
  await clickButton(admin.page, 'Suggest a fix');
  await admin.setOffline(true);
  await typeFix(admin.page);
  await clickButton(admin.page, 'Use a corrected copy');
  await clickButton(admin.page, 'Use the copy');
  await admin.page.getByText('North now plays the corrected copy').waitFor();

  await admin.restartApp();
  await admin.setOffline(false);

  await expect.poll(() => marta.fetchContent('song', songId)).toBeUndefined();
  await expect(page.getByLabel('Score of Rain Road: 1')).toHaveCount(1);
  await restartApp(`/setlists/${setlistId}`);
  await page.getByRole('button', { name: /^1 Rain Road/ }).click();
  await expect(page.getByText('Am7')).toBeVisible();
  await expect(page.getByText('Breathe here')).toBeVisible();
});

test('a held chord of a bandmate’s song becomes a suggestion', async ({ createAccount, openDevice }) => {
  const { ana, songId, fetchBody } = await seedSharedSong(createAccount);
  const { page } = await openDevice({ account: ana, path: `/songs/${songId}` });

  await page.getByTestId('sheet-chord').nth(3).click({ delay: 800 });
  for (const name of ['Put Am', 'Send', 'Send suggestion']) await clickButton(page, name);

  await expect(page.getByText('Your fix is waiting for an answer')).toBeVisible();
  expect(await fetchBody()).toBe(BODY);
});

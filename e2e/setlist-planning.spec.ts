import type { Page } from '@playwright/test';
import { buildSongChanges } from '@setlist/protocol';

import { expect, test, type Fixtures } from './support/fixtures.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';

const SERVICE_DATE = '2999-01-06';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

function getSongRows(page: Page) {
  return page.getByRole('button', { name: /^\d+ \w/ });
}

/** Ana owns three songs and a band with Bruno, whose next service has the first two. */
async function seedService(createAccount: Fixtures['createAccount']) {
  const [ana, bruno] = [await createAccount('Ana'), await createAccount('Bruno')];
  const songIds = [];
  for (const title of ['Rain Road', 'Slow River', 'Compass Rose'])
    songIds.push(await seedSong(ana, { title }));
  const { bandId } = await seedBand(ana, { members: [bruno], songIds });
  const setlistId = await seedSetlist(ana, {
    name: 'Sunday',
    kind: 'service',
    date: SERVICE_DATE,
    bandId,
    songIds: songIds.slice(0, 2),
  });
  return { ana, bruno, bandId, songIds, setlistId, path: `/setlists/${setlistId}` };
}

test("an answer given offline survives a restart and a bandmate's edits of the lineup", async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, path } = await seedService(createAccount);
  const { page: anaPage } = await openDevice({ account: ana, path });
  const brunoDevice = await openDevice({ account: bruno, path });
  const brunoPage = brunoDevice.page;
  await getButton(anaPage, 'Add').click();
  await getButton(anaPage, /^Who plays/).click();
  await getButton(anaPage, 'Add all').click();
  await expect(getButton(brunoPage, 'You No answer')).toBeVisible();

  await brunoDevice.setOffline(true);
  await getButton(brunoPage, 'I’m in').click();
  await expect(getButton(brunoPage, 'You Confirmed')).toBeVisible();
  await getButton(anaPage, /^Bruno Tap to add a part/).click();
  await getButton(anaPage, 'Bass').click();
  await getButton(anaPage, 'Save').click();
  await getButton(anaPage, 'Add a guest').click();
  await anaPage.getByRole('textbox', { name: 'Name' }).fill('Davi');
  await getButton(anaPage, 'Save').click();
  await brunoDevice.restartApp(path);
  await expect(getButton(brunoPage, 'You Confirmed')).toBeVisible();
  await brunoDevice.setOffline(false);

  await expect(getButton(anaPage, 'Bruno Bass · Confirmed')).toBeVisible();
  await expect(getButton(brunoPage, 'You Bass Confirmed')).toBeVisible();
  await expect(getButton(brunoPage, 'Davi No answer')).toBeVisible();
});

test('what a bandmate changed is counted, marked once, and opens in the new key', async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, songIds, path } = await seedService(createAccount);
  const brunoDevice = await openDevice({ account: bruno, path });
  const brunoPage = brunoDevice.page;
  await expect(getSongRows(brunoPage)).toHaveCount(2);
  await getButton(brunoPage, 'Back').click();
  await brunoDevice.setOffline(true);

  const { page: anaPage } = await openDevice({ account: ana, path });
  await getButton(anaPage, 'Key of Rain Road: G').click();
  await anaPage.getByRole('radio', { name: 'Bb', exact: true }).click();
  await getButton(anaPage, 'More options for Slow River').click();
  await getButton(anaPage, 'Replace song').click();
  await getButton(anaPage, /Compass Rose/).click();
  await expect(getSongRows(anaPage)).toHaveText([/^1Rain RoadFrom G/, '2Compass Rose']);
  const changes = buildSongChanges((await ana.fetchContent('song', songIds[0]))!, { body: 'G D Em C' });
  await ana.sendMutations([{ name: 'updateSong', songId: songIds[0], changes }]);
  await brunoDevice.restartApp('/setlists');
  await brunoDevice.setOffline(false);

  await getButton(brunoPage, /3 changes since your last visit/).click();
  await expect(getSongRows(brunoPage)).toHaveText([
    /^1Rain RoadWas in G · Sheet edited/,
    /^2Compass RoseNew/,
  ]);
  await expect(anaPage.getByText(/changes? since/)).toBeHidden();
  await getButton(brunoPage, 'See').click();
  await expect(brunoPage.getByText('Slow RiverRemoved')).toBeVisible();
  await brunoDevice.restartApp(path);
  await expect(getSongRows(brunoPage)).toHaveText([/^1Rain RoadFrom G/, '2Compass RoseAna’s song']);
  await getSongRows(brunoPage).first().click();
  await expect(getButton(brunoPage, 'Key Bb, +3')).toBeVisible();
});

test("next week is planned offline, with the singer's last key", async ({ createAccount, openDevice }) => {
  const { ana, bruno, bandId, songIds, setlistId, path } = await seedService(createAccount);
  const pastId = await seedSetlist(ana, {
    date: '2020-03-07',
    venue: 'Pier stage',
    bandId,
    songIds: [songIds[2]],
  });
  const [pastItem] = (await ana.fetchContent('setlist', pastId))!.items;
  const brunoId = bruno.credential.userId;
  const changes = { keyOverride: { value: 2, base: 0 }, singerId: { value: brunoId, base: null } };
  await ana.sendMutations([
    { name: 'updateSetlistItem', setlistId: pastId, itemId: pastItem!.id, changes },
    { name: 'updateLineup', setlistId, edits: [{ id: brunoId, isListed: true, part: 'Vocals' }] },
  ]);
  await bruno.sendMutations([
    { name: 'setAttendance', setlistId, performerId: brunoId, attendance: 'accepted' },
  ]);
  const { page, setOffline, restartApp } = await openDevice({ account: ana, path });
  await expect(getButton(page, 'Bruno Vocals Confirmed')).toBeVisible();
  await setOffline(true);

  await getButton(page, 'More options').click();
  await getButton(page, /^Repeat next week/).click();
  await getButton(page, 'Add songs').click();
  await page.getByRole('checkbox', { name: /Compass Rose Played Mar 7, 2020 in A · Pier stage/ }).click();
  await getButton(page, 'Add 1 song').click();
  await expect(getSongRows(page)).toHaveCount(1);
  const nextWeekPath = new URL(page.url()).pathname;
  await restartApp(nextWeekPath);
  await getButton(page, 'Key of Compass Rose: G').click();
  await getButton(page, 'Bruno').click();
  await expect(page.getByRole('radio', { name: 'A, bruno' })).toBeChecked();
  await setOffline(false);

  const { page: brunoPage } = await openDevice({ account: bruno, path: nextWeekPath });
  await expect(brunoPage.getByText('Service · Jan 13, 2999')).toBeVisible();
  await expect(getButton(brunoPage, 'You Vocals No answer')).toBeVisible();
  await expect(getButton(brunoPage, 'Key of Compass Rose: A')).toBeVisible();
});

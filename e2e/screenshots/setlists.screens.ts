import { expect } from '../support/fixtures.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

defineScreenshots('setlists', { isMainScreen: true }, async ({ page, translate, captureScreen }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();
  const closeSheet = () => getButton(translate('common.close')).click();

  await page.getByRole('tab', { name: translate('common.tab.setlists') }).click();
  await expect(page.getByText(translate('setlists.readiness.ready'))).toBeVisible();
  await captureScreen('list');

  await getButton(/Harbor Festival/).click();
  await expect(getButton(/Rain Road/)).toBeVisible();
  await captureScreen('detail');

  await page.getByTestId('drag-handle').first().hover();
  const handleBox = (await page.getByTestId('drag-handle').first().boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(handleBox.x, handleBox.y + 70, { steps: 8 });
  await captureScreen('dragging');
  await page.mouse.up();
  await expect(getButton(/^1 Beira de Estrada/)).toBeVisible();

  await getButton(/Rain Road/).click();
  await captureScreen('song-menu');
  await getButton(translate('setlists.item.changeKey')).click();
  await captureScreen('key');
  await closeSheet();
  await getButton(/Rain Road/).click();
  await getButton(translate('setlists.item.editNote')).click();
  await captureScreen('note');
  await closeSheet();

  await getButton(translate('common.add')).click();
  await captureScreen('add-menu');
  await getButton(new RegExp(translate('setlists.add.break'))).click();
  await captureScreen('break-form');
  await closeSheet();

  await getButton(translate('common.moreOptions')).click();
  await getButton(translate('setlists.edit')).click();
  await captureScreen('edit');
  await getButton(translate('common.cancel')).click();
  await getButton(translate('common.back')).click();

  await getButton(/Sunday morning/).click();
  await captureScreen('service');
  await getButton(translate('common.back')).click();

  await getButton(translate('setlists.new')).click();
  await getButton(translate('common.create')).click();
  await captureScreen('new-invalid');
  await getButton(new RegExp(`^${translate('setlists.form.band')}:`)).click();
  await captureScreen('band-picker');
  await closeSheet();
  await getButton(translate('common.cancel')).click();

  await getButton(/New material/).click();
  await getButton(/Winter Radio/).click();
  await getButton(translate('setlists.item.open')).click();
  await getButton(translate('setlists.add.title')).click();
  await expect(getButton(/Sunday morning/)).toBeVisible();
  await captureScreen('add-to-setlist');
  await getButton(/Sunday morning/).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('copy-offer');
});

defineScreenshots(
  'setlist states',
  { user: 'new', isMainScreen: true },
  async ({ page, translate, captureScreen, account, createAccount }) => {
    const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();

    await page.getByRole('tab', { name: translate('common.tab.setlists') }).click();
    await expect(getButton(translate('setlists.empty.action'))).toBeVisible();
    await captureScreen('empty');

    await getButton(translate('setlists.empty.action')).click();
    await page.getByRole('textbox', { name: translate('setlists.form.name') }).fill('Open mic');
    await getButton(translate('common.create')).click();
    await expect(getButton(translate('setlists.add.songs'))).toBeVisible();
    await captureScreen('detail-empty');
    await getButton(translate('common.back')).click();

    const owner = await createAccount('Bruno');
    const songIds = [
      await seedSong(owner, {
        title: 'The Long Way Home Across the Northern Valley',
        originalKey: 'F#m',
        durationSeconds: 305,
      }),
      await seedSong(owner, { title: 'Slow River' }),
      await seedSong(owner, { title: 'Kitchen Table Sketch', originalKey: null }),
    ];
    const { bandId } = await seedBand(owner, {
      name: 'The Riverside Community Orchestra',
      members: [account],
    });
    const name = 'Twentieth anniversary concert at the old harbor warehouse';
    const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
    const setlistId = await seedSetlist(owner, { name, date, bandId, songIds });
    await owner.sendMutations([{ name: 'deleteSong', songId: songIds[1]! }]);
    await expect(page.getByText(translate('setlists.readiness.removed', { count: 1 }))).toBeVisible();
    await captureScreen('list-not-ready');

    await getButton(/Twentieth/).click();
    await expect(getButton(translate('setlists.cleanUp.action'))).toBeVisible();
    await captureScreen('song-removed');
    await getButton(translate('common.moreOptions')).click();
    await captureScreen('member-menu');

    await owner.sendMutations([{ name: 'deleteSetlist', setlistId }]);
    await expect(getButton(translate('setlists.unavailable.action'))).toBeVisible();
    await captureScreen('access-lost');
  },
);

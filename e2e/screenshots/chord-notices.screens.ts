import { defineScreenshots } from '../support/screenshots.ts';
import { seedSong } from '../support/seed.ts';

const STAFF_BODY = [
  'Tom: Am',
  'Intro (com capo): Am F#m7(b5) Bb7M',
  '',
  '   Am      Gm7(b5)   D-',
  'e|-0-------<12>------1---|',
  'B|-1-------2---------3---|',
  'G|*2-------7^9-------2--*|',
  'D|-2-------5v--------0---|',
  '',
  'Am  E7   drums come in here',
  'E A VIDA SEGUE DEVAGAR',
].join('\n');

defineScreenshots(
  'sheet and editor',
  { user: 'new', isMainScreen: true },
  async ({ page, device, account, translate, captureScreen }) => {
    await device.restartApp(`/songs/${await seedSong(account, { body: STAFF_BODY, originalKey: 'Am' })}`);
    await page.getByRole('button', { name: 'Gm7(b5)', exact: true }).click();
    await captureScreen('staff-diagram');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: translate('common.close') })
      .click();
    await page.getByRole('button', { name: translate('sheet.accidentals') }).click();
    await page.getByRole('button', { name: translate('sheet.accidentals.asWritten') }).waitFor();
    await captureScreen('as-written');

    const body = 'G        C      D\nWalking down the road\nthen play Em C until the end';
    const songId = await seedSong(account, { body, originalKey: 'G', writtenCapoFret: 3 });
    await device.restartApp(`/songs/${songId}`);
    await page.getByRole('button', { name: translate('common.edit'), exact: true }).click();
    await page.getByRole('button', { name: translate('sheet.originalKey.accept', { key: 'Bb' }) }).waitFor();
    await captureScreen('key-conflict');
  },
);

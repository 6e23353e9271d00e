import { defineScreenshots } from '../support/screenshots.ts';
import { seedShow } from '../support/seed-show.ts';
import { seedSong } from '../support/seed.ts';
import { buildVerses, getCurrentPage } from '../support/session.ts';

defineScreenshots('click', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, translate, tapButton, tapRow, captureScreen } = scenario;
  const sessionPath = await seedShow(account);
  const songId = await seedSong(account, { body: buildVerses(3), bpm: 92, timeSignature: '3/4' });
  await device.restartApp(`/songs/${songId}`);
  await tapButton('click.label', { tempo: '92 BPM · 3/4' });
  await captureScreen('settings');
  await tapButton('click.start');
  await captureScreen('playing');
  await tapButton('common.close');
  await captureScreen('sheet');
  await page.getByTestId('chord-sheet').getByText('Em', { exact: true }).first().tap();
  await captureScreen('diagram');
  await page.getByRole('radio', { name: translate('diagrams.instrument.piano') }).tap();
  await captureScreen('piano');

  await device.restartApp(sessionPath);
  await getCurrentPage(page).getByTestId('sheet-row').first().waitFor();
  await captureScreen('stage');
  await tapButton('session.options');
  await captureScreen('options');
  await page.getByRole('button', { name: translate('click.hint') }).tap();
  await tapButton('click.start');
  await tapButton('common.close');
  await captureScreen('stage-playing');
  await tapButton('session.options');
  await tapRow('sheet.key');
  await captureScreen('key');
});

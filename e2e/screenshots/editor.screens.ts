import { LIMITS } from '@setlist/protocol';
import { readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSong } from '../support/seed.ts';

const FLAGGED_BODY = [
  '[Verse 1]',
  'G                D/F#',
  'Walking down the quiet road',
  'Em7       Cx9     C(add9)',
  'Under the falling rain',
].join('\n');

defineScreenshots(
  'new song',
  { user: 'new', isMainScreen: true },
  async ({ page, device, translate, captureScreen }) => {
    const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
    const getField = (name: string) => page.getByRole('textbox', { name });

    async function captureSheet(stateName: string) {
      await captureScreen(stateName);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: translate('common.close') })
        .click();
    }

    await device.restartApp('/songs/new');
    await getField(translate('editor.title')).waitFor();
    await captureScreen('empty');
    await getField(translate('editor.body')).fill(FLAGGED_BODY);
    await pressButton(translate('common.save'));
    await captureScreen('no-title-and-key');

    await getField(translate('editor.title')).fill('Rain Road');
    await pressButton(translate('sheet.key'));
    await captureScreen('key');
    await pressButton(translate('sheet.originalKey.accept', { key: 'G' }));
    await pressButton(translate('artists.artist'));
    await page.getByRole('searchbox').fill('The Lanterns');
    await pressButton(translate('artists.picker.add', { name: 'The Lanterns' }));
    await pressButton(translate('editor.tempo'));
    await getField(translate('editor.bpm')).fill('92');
    await captureSheet('tempo');
    await pressButton(translate('editor.flag.show'));
    await captureScreen('flagged');

    await pressButton(translate('editor.capo'));
    await page.getByRole('radio', { name: '3' }).click();
    await captureSheet('capo');
    await pressButton(translate('editor.duration'));
    await getField(translate('editor.duration.minutes')).fill('400');
    await pressButton(translate('common.done'));
    await captureSheet('duration-invalid');
    await pressButton(translate('library.tags'));
    await getField(translate('library.tags')).fill('Acoustic, Opener,');
    await captureSheet('tags');
    await pressButton(translate('editor.link'));
    await captureSheet('link');
    await pressButton(translate('editor.convert'));
    await captureSheet('convert');
  },
);

defineScreenshots(
  'existing song',
  { user: 'new', isMainScreen: true },
  async ({ page, device, account, translate, captureScreen }) => {
    const body = readDemoSheet('Night Shift Blues');
    const songId = await seedSong(account, { title: 'Night Shift Blues', originalKey: 'E', body });
    const bodyField = page.getByRole('textbox', { name: translate('editor.body') });
    const previewButton = page.getByRole('button', { name: translate('editor.preview') });
    const continueButton = page.getByRole('button', { name: translate('common.continue') });
    await device.restartApp(`/songs/${songId}`);
    await page.getByRole('button', { name: translate('common.edit') }).click();
    await bodyField.waitFor();
    await captureScreen('edit');
    await previewButton.click();
    await captureScreen('preview');
    await previewButton.click();

    await bodyField.fill(`${'la '.repeat(LIMITS.songBodyLength / 3)}\n${body}`);
    await page.getByRole('alert').first().waitFor();
    await captureScreen('too-long');
    await bodyField.fill(`E7  Ax9  Bx7\n${body}`);
    await page.getByRole('button', { name: translate('editor.flag.show'), exact: true }).click();
    await captureScreen('several-flags');

    await device.restartApp();
    await continueButton.waitFor();
    await captureScreen('library-draft');
    await continueButton.click();
    await page.getByText(translate('editor.draft.restored')).waitFor();
    await captureScreen('restored');
    await account.sendMutations([{ name: 'deleteSong', songId }]);
    await page.getByText(translate('editor.songDeleted')).waitFor();
    await captureScreen('deleted-elsewhere');

    await device.restartApp('/songs/new');
    await bodyField.fill(FLAGGED_BODY);
    await page.getByRole('button', { name: translate('common.cancel') }).click();
    await captureScreen('discard');
    await device.restartApp();
    await continueButton.click();
    await captureScreen('draft-list');
  },
);

defineScreenshots(
  'chords mode',
  { user: 'new', isMainScreen: true },
  async ({ page, device, account, translate, captureScreen }) => {
    const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
    const chooseMode = (mode: 'text' | 'chords') =>
      page.getByRole('radio', { name: translate(`editor.mode.${mode}`) }).click();
    const body = `[Intro] G  D  C\n\n${FLAGGED_BODY}\n\n[Chorus]\nSo let it pour, let it roll\nI know where I go`;
    await device.restartApp('/songs/new');
    await chooseMode('chords');
    await captureScreen('chords-empty');

    const songId = await seedSong(account, { body });
    await device.restartApp(`/songs/${songId}`);
    await page.getByTestId('sheet-chord').nth(3).click({ delay: 800 });
    await pressButton(translate('editor.chords.put', { symbol: 'Em' }));
    await captureScreen('selected');
    // On a small phone, the chorus is rendered only after a scroll.
    await page.getByRole('button', { name: 'road', exact: true }).evaluate((cell) => cell.scrollIntoView());
    await pressButton('pour,');
    await captureScreen('syllable');
    await pressButton(translate('editor.chords.copy'));
    await captureScreen('copy');
    await page.getByRole('button', { name: /^Verse 1/ }).click();
    await captureScreen('copied');
    await chooseMode('text');
    await captureScreen('text');
    await pressButton(translate('editor.convert'));
    await page.getByRole('button', { name: translate('editor.rewrite') }).click();
    await captureScreen('rewrite');
    await device.restartApp(`/songs/${songId}`);
    await page.getByText(translate('editor.draft.onSheet')).waitFor();
    await captureScreen('sheet-with-draft');
  },
);

defineScreenshots('fixing a transposed chord', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, getField, tapButton, waitForMessage, captureScreen } = scenario;
  const title = 'The Long Road Home Through the Rain (live at the harbor)';
  await device.restartApp(`/songs/${await seedSong(account, { title, body: FLAGGED_BODY })}`);
  await tapButton('sheet.transposeUp');
  await page.getByTestId('sheet-chord').first().click({ delay: 800 });
  await tapButton('editor.chords.bass.label');
  await captureScreen('transposed-bass');

  await tapButton('editor.chords.type');
  await getField('editor.chords.field').fill('X7');
  await tapButton('common.done');
  await waitForMessage('editor.chords.unknown');
  await captureScreen('typed-chord-invalid');
});

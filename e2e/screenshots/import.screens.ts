import type { MessageKey } from '../../apps/mobile/src/i18n/messages.ts';
import { buildFile, buildZipFile, pickFiles, receiveSharedFile } from '../support/import.ts';
import { defineScreenshots } from '../support/screenshots.ts';

const PASTED_SHEET = `Last Train
The Lanterns
Capo 2
BPM: 84

C               G/B
Platform two is empty now
    Am7                F
The kiosk's pulled its blind
F           G       C
Last train, take it easy`;

const MIXED_FILES = [
  buildFile('Last Train.txt', PASTED_SHEET),
  buildZipFile('songs.zip', {
    'vento.cho': '{title: Vento Sul}\n{artist: Trio Maré}\n{key: F#m}\nO [F#m]vento sul [Bm7]chegou',
    'long.cho':
      '{title: The Evening the Harbor Lights Came Back On (Live at the Old Customs House)}\n[Bb]One [F]more',
    'hymn.txt': 'Morning Hymn\n\nWe gather here at break of day\nAnd sing the night away',
    'rain.cho': '{title: Rain Road}\n{artist: The Lanterns}\n[G]Walking down the [D]quiet road',
    'scans/Slow River.pdf': '%PDF-1.7',
  }),
  buildFile('Coração.txt', Buffer.from('Coração\n\nG  D\nCanção de ninar', 'latin1')),
  buildFile('poster.jpg', 'JFIF'),
];

defineScreenshots(
  'one song',
  { user: 'new', isMainScreen: true },
  async ({ page, device, translate, captureScreen }) => {
    const tapButton = (key: MessageKey) =>
      page
        .getByRole('button', { name: new RegExp(`^${translate(key)}`) })
        .last()
        .tap();
    const getField = (key: MessageKey) => page.getByRole('textbox', { name: translate(key) });

    await tapButton('import.title');
    await captureScreen('start');

    await tapButton('import.lyrics.title');
    await tapButton('import.lyrics.submit');
    await captureScreen('lyrics-invalid');
    await getField('import.lyrics.artist').fill('The Lanterns');
    await getField('import.lyrics.songTitle').fill('Paper Moon');
    await device.setOffline(true);
    await tapButton('import.lyrics.submit');
    await captureScreen('lyrics-offline');
    await device.setOffline(false);
    await tapButton('import.lyrics.submit');
    await captureScreen('lyrics-not-found');

    await tapButton('import.paste.title');
    await captureScreen('paste-empty');
    await getField('import.paste.label').fill(PASTED_SHEET);
    await captureScreen('paste-song');
    await getField('import.paste.label').fill('la '.repeat(20_000));
    await captureScreen('paste-too-long');
    await getField('import.paste.label').fill('https://chords.example/the-lanterns/last-train');
    await captureScreen('paste-link');

    await tapButton('import.paste.openLink');
    await captureScreen('web-page');
    await tapButton('import.web.previousPage');
    await captureScreen('web-start');
    await device.setOffline(true);
    await page.getByRole('button', { name: /cifraclub/ }).tap();
    await captureScreen('web-offline');
    await device.setOffline(false);
    await tapButton('common.retry');
    await page.frameLocator('iframe').getByRole('heading').waitFor();
    await tapButton('import.web.submit');
    await captureScreen('web-no-sheet');

    await device.restartApp('/import/share');
    await page.getByText(translate('import.share.missing.title')).waitFor();
    await captureScreen('share-missing');
  },
);

defineScreenshots('files', { isMainScreen: true }, async ({ page, translate, captureScreen }) => {
  const getButton = (key: MessageKey) => page.getByRole('button', { name: translate(key), exact: true });
  const tapTab = (key: MessageKey) => page.getByRole('tab', { name: translate(key) }).tap();

  await page.getByText('Amanhecer no Cais').waitFor();
  await tapTab('common.tab.settings');
  await page.getByRole('button', { name: translate('export.everything.title') }).tap();
  const backup = await receiveSharedFile(getButton('export.everything.submit'));
  await tapTab('common.tab.library');
  await getButton('import.title').tap();

  await pickFiles(getButton('import.files.choose'), [...MIXED_FILES, backup]);
  await tapTab('import.review.new');
  await captureScreen('review-new');
  await page.getByRole('button', { name: translate('import.review.preview', { title: 'Last Train' }) }).tap();
  await captureScreen('review-preview');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: translate('common.close') })
    .tap();
  await tapTab('import.review.duplicate');
  await captureScreen('review-duplicates');
  await tapTab('import.review.failed');
  await captureScreen('review-failed');
  await getButton('common.cancel').tap();

  await pickFiles(getButton('import.files.choose'), [buildFile('Songbook.pdf', '%PDF-1.7')]);
  await captureScreen('review-nothing');
  await getButton('common.back').tap();

  const songbook = Array.from(
    { length: 5_000 },
    (_, index) => `{title: Song ${index}}\n${`${PASTED_SHEET}\n`.repeat(8)}`,
  );
  await pickFiles(getButton('import.files.choose'), [buildFile('Songbook.cho', songbook.join(''))]);
  await captureScreen('reading');
  await page
    .getByRole('button', { name: translate('common.songCount', { count: songbook.length }) })
    .tap({ timeout: 60_000 });
  await captureScreen('saving');
});

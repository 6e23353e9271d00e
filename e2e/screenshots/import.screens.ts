import { SCAN_CONTENT, buildPdf, drawSong } from '../support/build-pdf.ts';
import { LIMITS } from '@setlist/protocol';
import { blockDatabaseStatements } from '../support/database-fault.ts';
import { expect } from '../support/fixtures.ts';
import { blockFileRead, buildFile, buildZipFile, pickFiles, receiveSharedFile } from '../support/import.ts';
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
    'scans/Slow River.pdf': buildPdf([SCAN_CONTENT]),
  }),
  buildFile('Coração.txt', Buffer.from('Coração\n\nG  D\nCanção de ninar', 'latin1')),
  buildFile(
    'Hymns.pdf',
    buildPdf([
      drawSong('Evening Hymn', 'G        C\nThe day is done\nD      G\nAnd we go home'),
      SCAN_CONTENT,
    ]),
  ),
  buildFile('poster.jpg', 'JFIF'),
];

function buildSongbook(name: string, songCount: number) {
  const songs = Array.from({ length: songCount }, (_, index) => `{title: ${name} ${index + 1}}\n[G]La\n`);
  return buildFile(`${name}.cho`, songs.join(''));
}

defineScreenshots('lyrics', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { device, getField, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  await tapButton('import.title');
  await captureScreen('start');

  await tapRow('import.lyrics.title');
  await captureScreen('lyrics');
  await tapButton('import.lyrics.submit');
  await captureScreen('lyrics-invalid');
  await getField('import.lyrics.artist').fill('The Lanterns');
  await getField('import.lyrics.songTitle').fill('Timeout');
  await tapButton('import.lyrics.submit');
  await waitForMessage('import.lyrics.timeout');
  await captureScreen('lyrics-timeout');
  await getField('import.lyrics.songTitle').fill('Paper Moon');
  await device.setOffline(true);
  await tapButton('import.lyrics.submit');
  await captureScreen('lyrics-offline');
  await device.setOffline(false);
  await tapButton('import.lyrics.submit');
  await captureScreen('lyrics-not-found');
});

defineScreenshots('paste and web', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await device.restartApp('/import/share');
  await waitForMessage('import.share.missing.title');
  await captureScreen('share-missing');

  await tapButton('import.paste.title');
  await captureScreen('paste-empty');
  await getField('import.paste.label').fill(PASTED_SHEET);
  await captureScreen('paste-song');
  await tapButton('import.paste.clear');
  await captureScreen('paste-cleared');
  await tapButton('common.undo');
  await getField('import.paste.label').fill('We gather here at break of day\nAnd sing the night away');
  await captureScreen('paste-no-chords');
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
});

defineScreenshots('review', { isMainScreen: true }, async (scenario) => {
  const { page, getButton, tapButton, tapRow, tapTab, captureScreen } = scenario;
  await page.getByText('Amanhecer no Cais').waitFor();
  await tapTab('common.tab.settings');
  await tapRow('export.everything.title');
  const backup = await receiveSharedFile(getButton('export.everything.submit'));
  await tapTab('common.tab.library');
  await tapButton('import.title');

  await pickFiles(getButton('import.files.choose'), [
    buildFile('Songbook.pdf', buildPdf(Array(LIMITS.pagesPerSong + 1).fill(SCAN_CONTENT))),
    buildFile('Rehearsal.pdf', buildPdf([''], { isLocked: true })),
  ]);
  await scenario.waitForMessage('import.error.pdfLocked');
  await captureScreen('review-nothing');
  await tapButton('common.back');

  await pickFiles(getButton('import.files.choose'), [...MIXED_FILES, backup]);
  await tapTab('import.review.new');
  await captureScreen('review-new');
  await page.getByRole('button', { name: /Last Train/ }).tap();
  await captureScreen('review-preview');
  await tapButton('common.close');
  await tapTab('import.review.duplicate');
  await captureScreen('review-duplicates');
  await tapTab('import.review.failed');
  await captureScreen('review-failed');

  await tapRow('import.review.submit', { items: '' });
  await page.getByRole('status').waitFor();
  await captureScreen('saved');
});

defineScreenshots('many songs', { user: 'new' }, async (scenario) => {
  const { page, getButton, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  const hymnal = buildSongbook('Hymn', 1_200);
  const songbook = buildSongbook('Song', LIMITS.songsPerUser - 1_000);
  await tapButton('import.title');
  await pickFiles(getButton('import.files.choose'), [hymnal, songbook]);
  await waitForMessage('import.review.title');
  await captureScreen('review-library-full');
  await tapButton('import.review.selectNone');
  await captureScreen('review-no-selection');

  await tapButton('common.cancel');
  await blockFileRead(page, songbook.name);
  await pickFiles(getButton('import.files.choose'), [hymnal, songbook]);
  await page.getByText(songbook.name).waitFor();
  await captureScreen('reading');

  await tapButton('common.cancel');
  await pickFiles(getButton('import.files.choose'), [hymnal]);
  await tapRow('import.review.submit', { items: '' });
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /\d\d/);
  await blockDatabaseStatements(page);
  await captureScreen('saving');
});

defineScreenshots('paste notices', { user: 'new' }, async (scenario) => {
  const { page, device, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await device.restartApp('/import/paste');
  await getField('import.paste.label').fill(PASTED_SHEET);
  await tapButton('common.back');
  await captureScreen('paste-discard');

  await device.restartApp('/import/paste');
  await page.evaluate(() => navigator.clipboard.writeText(' '));
  await tapButton('import.paste.fromClipboard');
  await waitForMessage('import.paste.emptyClipboard');
  await captureScreen('paste-empty-clipboard');
});

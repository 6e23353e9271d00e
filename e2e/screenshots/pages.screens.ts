import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DEMO_PAGES } from '../../apps/server/dev/demo/pages.ts';
import { buildPdf, drawSong } from '../support/build-pdf.ts';
import { pinchElement } from '../support/gestures.ts';
import { blockFileRead, buildFile, pickFiles } from '../support/import.ts';
import { buildBlankPages, PAGE_FILES, seedPagesSong } from '../support/pages.ts';
import { blockRequests } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSetlist, seedSong } from '../support/seed.ts';

const HYMN =
  'G            C\nLantern on the harbor wall\nG               D\nKeep your watch till shadows fall';
const HYMNAL = buildPdf(Array.from({ length: 120 }, (_, index) => drawSong(`Hymn ${index + 1}`, HYMN)));

function waitForImage(page: Page) {
  return page.locator('img[src^="blob:"]').first().waitFor();
}

defineScreenshots('editor', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, captureScreen, getButton, tapButton, tapRow, waitForMessage } = scenario;
  await device.restartApp('/import');
  await waitForMessage('pages.import.title');
  await captureScreen('import');
  await tapRow('pages.import.title');
  await waitForMessage('pages.empty.title');
  await captureScreen('editor-empty');
  // A browser context denies every permission that it was not granted.
  await tapButton('pages.source.camera');
  await waitForMessage('pages.cameraDenied');
  await captureScreen('editor-camera-denied');
  await blockFileRead(page, 'slow.png');
  await pickFiles(getButton('pages.source.photos'), [
    ...PAGE_FILES,
    PAGE_FILES[0]!,
    buildFile('slow.png', ''),
  ]);
  await waitForMessage('pages.adding', { pageNumber: 4, pageCount: 4 });
  await captureScreen('editor-adding');
  await tapButton('pages.adding.stop');
  await tapButton('pages.rotate');
  await tapButton('pages.moveEarlier');
  await captureScreen('editor-pages');
  await tapButton('pages.remove');
  await captureScreen('editor-removed');
  await tapButton('common.undo');
  await tapButton('common.done');
  await captureScreen('editor-summary');
});

defineScreenshots('PDF range', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, captureScreen, getButton, getField, tapButton, waitForMessage } = scenario;
  await device.restartApp('/songs/new?field=pages');
  await pickFiles(getButton('pages.source.pdf'), [
    buildFile('Hymnal.pdf', buildPdf([''], { isLocked: true })),
  ]);
  await waitForMessage('import.error.pdfLocked');
  await captureScreen('range-locked');
  await tapButton('common.close');
  await pickFiles(getButton('pages.source.pdf'), [buildFile('Hymnal.pdf', HYMNAL)]);
  await getField('pages.range.first').fill('57');
  await getField('pages.range.last').fill('500');
  await page.locator('img[src^="data:image/jpeg"]').waitFor();
  await captureScreen('range-invalid');
  await getField('pages.range.last').fill('119');
  await page.locator('img[src^="data:image/jpeg"]').nth(1).waitFor();
  await captureScreen('range');
  await tapButton('pages.range.add', { count: 63 });
  await captureScreen('range-adding');
});

defineScreenshots('song sheet', { isMainScreen: true }, async (scenario) => {
  const { page, device, server, account, captureScreen, translate } = scenario;
  await page.getByRole('searchbox').fill('evening lantern');
  await page.getByText('Evening Lantern').first().tap();
  await waitForImage(page);
  await captureScreen('sheet');
  await page.getByRole('img', { name: translate('pages.page', { pageNumber: 1 }) }).tap();
  await captureScreen('full-screen');
  await pinchElement(page.getByTestId('page-viewer'), { startDistance: 80, endDistance: 220 });
  await captureScreen('full-screen-zoomed');
  await device.restartApp(`/songs/${await seedPagesSong(server, account, { body: HYMN })}`);
  const pagesOption = page.getByRole('radio', { name: translate('pages.view.pages') });
  await pagesOption.waitFor();
  await captureScreen('sheet-both-text');
  await pagesOption.tap();
  await waitForImage(page);
  await captureScreen('sheet-both-pages');
});

defineScreenshots('missing pages', { user: 'new' }, async (scenario) => {
  const { page, device, server, account, captureScreen, waitForMessage } = scenario;
  await device.restartApp(
    `/songs/${await seedSong(account, { body: '', pages: [buildBlankPages(1)[0]!.page] })}`,
  );
  await waitForMessage('pages.notUploaded.title');
  await captureScreen('not-uploaded');
  await blockRequests(page, `/${DEMO_PAGES[0]!.page.hash}`);
  const path = `/songs/${await seedPagesSong(server, account, { images: DEMO_PAGES.slice(0, 1) })}`;
  await device.restartApp(path);
  await waitForMessage('pages.downloading.title');
  await captureScreen('downloading');
  await device.setOffline(true);
  await page.unrouteAll();
  await device.restartApp(path);
  await waitForMessage('pages.offline.title');
  await captureScreen('offline');
});

defineScreenshots('session', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, server, account, captureScreen, tapButton, translate, waitForMessage } = scenario;
  const songIds = [
    await seedPagesSong(server, account),
    await seedPagesSong(server, account, { body: HYMN }),
  ];
  const setlistId = await seedSetlist(account);
  const items = songIds.map((songId, index) => ({
    id: randomUUID(),
    kind: 'song' as const,
    songId,
    keyOverride: index === 0 ? 2 : 0,
    note: null,
  }));
  await account.sendMutations([{ name: 'addSetlistItems', setlistId, items }]);
  await device.restartApp(`/setlists/${setlistId}`);
  await waitForMessage('pages.item.otherKey', { key: 'G' });
  await captureScreen('setlist');
  await tapButton('setlists.item.keyLabel', { title: 'Evening Lantern', key: 'A' });
  await captureScreen('setlist-key');
  await device.restartApp(`/session?setlistId=${setlistId}`);
  await waitForImage(page);
  await captureScreen('session');
  await tapButton('session.options');
  await captureScreen('session-options');
  await page.getByRole('switch', { name: translate('pages.invert') }).tap();
  if (page.viewportSize()!.width > 640) {
    await page.getByRole('switch', { name: translate('session.twoColumns') }).tap();
  } else {
    await page.getByRole('radio', { name: translate('pages.fit.width') }).tap();
  }
  await tapButton('common.close');
  await captureScreen('session-white');
  await device.restartApp(`/session?songId=${songIds[1]}`);
  await tapButton('session.options');
  await captureScreen('session-options-both');
});

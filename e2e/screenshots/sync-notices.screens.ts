import { API_PATHS, type DocumentQueryResult } from '@setlist/protocol';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSong } from '../support/seed.ts';

defineScreenshots('sync notices', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, getButton, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await seedSong(account, { title: 'Rain Road' });
  await page.getByText('Rain Road').waitFor();

  await page.route(`**${API_PATHS.documentQuery}`, async (route) => {
    const result: DocumentQueryResult = await (await route.fetch()).json();
    const documents = result.documents.map((document) => ({ ...document, kind: 'fromNewerServer' }));
    await route.fulfill({ json: { ...result, documents } });
  });
  await seedSong(account, { title: 'Slow River' });
  await waitForMessage('recovery.sync.unreadable');
  await captureScreen('sync-unreadable');

  await page.route(`**${API_PATHS.mutations}`, (route) => route.fulfill({ json: { results: [] } }));
  await tapButton('library.newSong');
  await getField('editor.title').fill('Compass Rose');
  await tapButton('common.save');
  await getButton('common.edit').waitFor();
  await device.restartApp('/');
  await waitForMessage('recovery.sync.deferred', { count: 1 });
  await captureScreen('sync-deferred');
  await tapButton('recovery.sync.view');
  await waitForMessage('recovery.unsent.failure.deferred');
  await captureScreen('unsent-deferred');

  const refusal = { status: 426, json: { code: 'upgradeRequired', error: 'upgradeRequired' } };
  await page.route(`**${API_PATHS.manifest}`, (route) => route.fulfill(refusal));
  await device.restartApp('/');
  await waitForMessage('recovery.sync.outdated', { count: 1 });
  await captureScreen('sync-outdated');
  await tapButton('recovery.sync.view');
  await waitForMessage('recovery.unsent.failure.outdated');
  await captureScreen('unsent-outdated');
});

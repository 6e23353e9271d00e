import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import { getCdpSession } from '../support/cdp-session.ts';
import { blockDatabaseStatements, failDatabaseStatements } from '../support/database-fault.ts';
import { blockSongDownload } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedLongestShow, seedShow } from '../support/seed-show.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';
import { getButton, getCurrentPage } from '../support/session.ts';

function waitForSheet(page: Page) {
  return getCurrentPage(page).getByTestId('sheet-row').first().waitFor();
}

/** A tap on a page that is still sliding would scroll the pager. */
function waitForSlideEnd(page: Page) {
  return expect.poll(async () => (await getCurrentPage(page).boundingBox())?.x).toBe(0);
}

defineScreenshots('stage', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, translate, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  const emptySetlistId = await seedSetlist(account);
  await device.restartApp(await seedShow(account));
  await waitForSheet(page);
  await captureScreen('song');

  await tapButton('session.exit');
  await captureScreen('exit-hint');

  // A tablet shows the whole song, so it has nothing to scroll.
  if (await getButton(page, translate('session.scroll.start')).isVisible()) {
    await tapButton('session.scroll.start');
    await page.waitForTimeout(3500);
    await captureScreen('scrolling');
  }

  await tapButton('session.nextSong');
  await tapButton('session.options');
  await captureScreen('options');
  await tapRow('session.settings');
  await page.getByRole('switch', { name: translate('session.pulse') }).tap();
  await captureScreen('settings');
  await tapButton('common.close');
  await tapButton('session.options');
  await tapRow('sheet.key');
  await captureScreen('key');
  await tapButton('common.close');
  await captureScreen('pulse');

  await tapButton('session.jump.open', { position: '3/5' });
  await captureScreen('jump');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('request-not-found');
  await page.getByRole('searchbox').fill('sa');
  await captureScreen('request-search');
  await page.getByRole('button', { name: 'Café e Saudade' }).tap();
  await captureScreen('request');

  await tapButton('session.nextSong');
  await captureScreen('break');
  await tapButton('session.nextSong');
  await captureScreen('removed');
  await tapButton('session.nextSong');
  await tapButton('session.options');
  await page.getByRole('radio', { name: translate('sheet.notation.lyrics') }).tap();
  await captureScreen('options-lyrics');
  await tapRow('session.settings');
  await page.getByRole('switch', { name: translate('session.timed') }).tap();
  await tapButton('common.close');
  await captureScreen('lyrics-and-notes');

  await device.restartApp();
  await page.getByRole('button', { name: translate('session.resume.dismiss') }).waitFor();
  await captureScreen('resume-card');

  await device.restartApp(`/session?setlistId=${emptySetlistId}`);
  await waitForMessage('session.empty.title');
  await captureScreen('empty');
});

defineScreenshots('landscape', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, translate, tapButton, captureScreen } = scenario;
  const { width, height } = page.viewportSize()!;
  if (width < height) {
    await page.setViewportSize({ width: Math.max(height, 667), height: width });
    const insets = { top: 0, bottom: 21, left: 47, right: 47 };
    await (await getCdpSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  await device.restartApp(await seedShow(account));
  await waitForSheet(page);
  await captureScreen('landscape');

  // A paginated sheet calls this method for each new layout, so removing it causes a render error.
  await page.evaluate(() => Reflect.deleteProperty(Array.prototype, 'findLastIndex'));
  await tapButton('session.options');
  await tapButton('sheet.fontSize.larger');
  await tapButton('common.close');
  await page.getByText(translate('session.plainText')).first().waitFor();
  await captureScreen('plain-text');
});

defineScreenshots('follow the leader', { user: 'new', isMainScreen: true }, async (scenario) => {
  const {
    page,
    device,
    account,
    createAccount,
    openDevice,
    translate,
    tapButton,
    tapTab,
    waitForMessage,
    captureScreen,
  } = scenario;
  const bruno = await createAccount('Bruno');
  const { page: leader } = await openDevice({ account: bruno, path: await seedShow(bruno, [account]) });
  await leader.getByRole('button', { name: 'Options' }).tap();
  await leader.getByRole('switch', { name: 'Lead the band' }).tap();
  const joinButton = page.getByRole('button', { name: translate('session.live.with', { name: 'Bruno' }) });
  await joinButton.waitFor();
  await captureScreen('live-card');
  await tapTab('common.tab.bands');
  await page.getByRole('button', { name: /^North/ }).tap();
  await page.getByRole('heading', { name: 'North' }).waitFor();
  await captureScreen('live-band');
  await scenario.returnToTab();
  await tapTab('common.tab.setlists');
  // The card that joins the session has the setlist's name too, but not the band's.
  await page.getByRole('button', { name: /^Harbor Festival.*North/ }).tap();
  await page.getByRole('heading', { name: 'Harbor Festival' }).waitFor();
  await captureScreen('live-setlist');

  await tapButton('setlists.start');
  await waitForSheet(page);
  await captureScreen('follow-card');
  await tapButton('session.band.follow');
  await captureScreen('following');
  await device.setOffline(true);
  await waitForMessage('session.band.alone');
  await captureScreen('follower-offline');
  await device.setOffline(false);
  await waitForMessage('session.band.following', { name: 'Bruno' });

  await tapButton('session.previousSong');
  await captureScreen('detached');

  await tapButton('session.options');
  await captureScreen('follower-options');
  await page.getByRole('switch', { name: translate('session.band.lead') }).tap();
  await tapButton('common.close');
  await leader.getByRole('switch', { name: 'Follow the leader' }).tap();
  await waitForMessage('session.band.leading', { count: 1 });
  await captureScreen('leading');
  await device.setOffline(true);
  await waitForMessage('session.band.connecting');
  await captureScreen('leader-offline');
});

defineScreenshots('unusual content', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, tapButton, captureScreen } = scenario;
  const title = 'Beira de Estrada';
  const songId = await seedSong(account, { title, originalKey: 'E', body: readDemoSheet(title) });
  const blankSongId = await seedSong(account, { title: 'Kitchen Table Sketch', originalKey: null, body: '' });
  const { bandId } = await seedBand(account, { songIds: [songId, blankSongId] });
  await device.restartApp(`/session?bandId=${bandId}`);
  await waitForSheet(page);
  await captureScreen('rehearsal');
  await tapButton('session.nextSong');
  await captureScreen('blank-sheet');
  await tapButton('session.options');
  await captureScreen('options-no-key');

  await device.restartApp(`/session?setlistId=${await seedLongestShow(account)}`);
  await waitForSheet(page);
  await captureScreen('longest');
  await tapButton('session.nextSong');
  await captureScreen('longest-break');
  await tapButton('session.jump.open', { position: '–/498' });
  await captureScreen('longest-jump');
});

defineScreenshots('session failures', { user: 'new' }, async (scenario) => {
  const { page, device, account, translate, tapButton, waitForMessage, captureScreen } = scenario;
  const { bandId } = await seedBand(account);
  const songId = await seedSong(account);
  const removedSongId = await seedSong(account);
  await device.setServerReachable(false);
  const songIds = [songId, await seedSong(account), removedSongId, songId, await seedSong(account)];
  await blockSongDownload(page, songIds[1]!);
  await device.setServerReachable(true);
  const setlistId = await seedSetlist(account, { bandId, songIds });
  await account.sendMutations([{ name: 'deleteSong', songId: removedSongId }]);

  async function openSetlist() {
    await device.restartApp(`/setlists/${setlistId}`);
    await page.getByText('Rain Road').last().waitFor();
  }

  await openSetlist();
  await blockDatabaseStatements(page);
  await tapButton('setlists.start');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('loading');

  await openSetlist();
  await failDatabaseStatements(page, 'disk I/O error');
  await tapButton('setlists.start');
  await page.getByRole('button', { name: translate('common.retry') }).waitFor();
  await captureScreen('error');

  await openSetlist();
  await tapButton('setlists.start');
  await tapButton('session.nextSong');
  await captureScreen('not-downloaded');
  await tapButton('session.nextSong');
  await waitForSlideEnd(page);
  await failDatabaseStatements(page, 'disk I/O error');
  await tapButton('session.removed.cleanUp');
  await captureScreen('clean-up-failed');
  await tapButton('session.nextSong');
  await tapButton('session.nextSong');
  await captureScreen('song-error');

  await device.restartApp(`/session?setlistId=${setlistId}`);
  await tapButton('session.nextSong');
  await tapButton('session.nextSong');
  await waitForSlideEnd(page);
  await tapButton('session.removed.cleanUp');
  await captureScreen('cleaned-up');

  await device.restartApp(`/session?setlistId=${randomUUID()}`);
  await waitForMessage('session.missing.title');
  await captureScreen('access-lost');
});

import { API_PATHS } from '@setlist/protocol';

import { deriveDemoId } from '../../apps/server/dev/demo/mutations.ts';
import { DEMO_USERS } from '../../apps/server/dev/demo/users.ts';
import { signInAccount } from '../support/account.ts';
import { blockRequests } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSetlist } from '../support/seed.ts';

const linkedId = deriveDemoId('setlist', 'Harbor Festival');
const unlinkedId = deriveDemoId('setlist', 'New material');
const bandId = deriveDemoId('band', 'North');

defineScreenshots('creating a link', { isMainScreen: true }, async (scenario) => {
  const { page, device, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  await waitForMessage('common.tab.setlists');
  await device.restartApp(`/setlists/${unlinkedId}`);
  await page.getByText('Night Shift Blues').waitFor({ state: 'attached' });
  await tapButton('common.share');
  await captureScreen('menu');
  await tapRow('shareLinks.title');
  await captureScreen('no-link');

  await device.setOffline(true);
  await tapButton('shareLinks.create');
  await waitForMessage('shareLinks.create.offline');
  await captureScreen('create-offline');

  await device.setOffline(false);
  await blockRequests(page, API_PATHS.shareLinks);
  await tapButton('shareLinks.create');
  await waitForMessage('shareLinks.create.pending');
  await captureScreen('creating');
});

defineScreenshots('a live link', { isMainScreen: true }, async (scenario) => {
  const { page, device, tapButton, waitForMessage, captureScreen } = scenario;
  await device.restartApp(`/setlists/${linkedId}`);
  await waitForMessage('shareLinks.banner.action');
  await captureScreen('banner');
  await tapButton('shareLinks.banner.action');
  await captureScreen('link');
  await tapButton('shareLinks.revoke');
  await captureScreen('revoke');

  await device.setOffline(true);
  await tapButton('shareLinks.revoke.confirm');
  await waitForMessage('shareLinks.revoke.offline');
  await captureScreen('revoke-offline');

  await device.setOffline(false);
  await blockRequests(page, API_PATHS.shareLinkRevocations);
  await tapButton('shareLinks.revoke');
  await tapButton('shareLinks.revoke.confirm');
  await waitForMessage('shareLinks.revoke.pending');
  await captureScreen('revoking');
});

defineScreenshots('consent', { isMainScreen: true }, async (scenario) => {
  const { page, device, server, translate, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  const bruno = await signInAccount(server, DEMO_USERS.bruno.email);
  await bruno.postRequest(API_PATHS.shareLinks, { setlistId: unlinkedId });
  await device.restartApp(`/setlists/${unlinkedId}`);
  await waitForMessage('shareLinks.consent.question');
  await captureScreen('question');
  await tapButton('shareLinks.banner.action');
  await captureScreen('own-songs-wait');
  await tapButton('shareLinks.consent.allow');
  await waitForMessage('shareLinks.consent.allowed');

  await device.restartApp(`/bands/${bandId}/settings`);
  await page.getByRole('switch', { name: translate('shareLinks.setting') }).scrollIntoViewIfNeeded();
  await captureScreen('band-settings');

  await device.restartApp(`/songs/${deriveDemoId('song', 'Compass Rose')}`);
  await tapButton('common.moreOptions');
  await tapRow('sheet.action.sharing');
  await waitForMessage('shareLinks.song.readers', { date: '' });
  await captureScreen('song-readers');
  await device.setOffline(true);
  await tapButton('shareLinks.song.stop', { name: 'New material' });
  await captureScreen('withdraw');
  await tapButton('repertoire.sharing.stop');
  await waitForMessage('shareLinks.song.pending');
  await captureScreen('withdrawal-pending');
});

defineScreenshots("a personal setlist with a bandmate's song", {}, async (scenario) => {
  const { account, device, tapButton, captureScreen } = scenario;
  const songIds = ['Rain Road', 'Winter Radio'].map((title) => deriveDemoId('song', title));
  const setlistId = await seedSetlist(account, { songIds });
  await account.postRequest(API_PATHS.shareLinks, { setlistId });
  await device.restartApp(`/setlists/${setlistId}`);
  await tapButton('shareLinks.banner.action');
  await captureScreen('personal');
});

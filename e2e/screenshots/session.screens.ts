import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { SetlistItem, SongItem } from '@setlist/protocol';
import { DEMO_SONGS, readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import type { Account } from '../support/account.ts';
import { getCdpSession } from '../support/cdp-session.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';
import { getCurrentPage } from '../support/session.ts';

async function seedSongItem(account: Account, title: string, fields = {}): Promise<SongItem> {
  const song = DEMO_SONGS.find((demoSong) => demoSong.fields.title === title)!;
  const songId = await seedSong(account, { ...song.fields, body: readDemoSheet(title) });
  return { id: randomUUID(), kind: 'song', songId, keyOverride: 0, note: null, ...fields };
}

/** Creates a band setlist with every kind of item. Returns the path of its session, at its second song. */
async function seedShow(account: Account, members: Account[] = []) {
  const { bandId } = await seedBand(account, { members });
  const setlistId = await seedSetlist(account, { name: 'Harbor Festival', bandId });
  const removedSongId = await seedSong(account);
  const lastItem = await seedSongItem(account, 'Compass Rose', {
    note: 'Thank the crew before the last chorus',
  });
  const items: SetlistItem[] = [
    { id: randomUUID(), kind: 'heading', title: 'Set 1', durationSeconds: null },
    await seedSongItem(account, 'Samba do Último Ônibus'),
    await seedSongItem(account, 'Rain Road', { keyOverride: 2, note: 'Guitar alone until the first chorus' }),
    await seedSongItem(account, 'Slow River'),
    { id: randomUUID(), kind: 'heading', title: 'Break', durationSeconds: 900 },
    { id: randomUUID(), kind: 'heading', title: 'Set 2', durationSeconds: null },
    { id: randomUUID(), kind: 'song', songId: removedSongId, keyOverride: 0, note: null },
    lastItem,
  ];
  await seedSongItem(account, 'Café e Saudade');
  await account.sendMutations([
    { name: 'addSetlistItems', setlistId, afterItemId: null, items },
    { name: 'deleteSong', songId: removedSongId },
    {
      name: 'updateSongNote',
      songId: lastItem.songId,
      changes: { text: { base: '', value: 'Low harmony in the verses. Watch Sam for the ending.' } },
    },
  ]);
  return `/session?setlistId=${setlistId}&itemId=${items[2]!.id}`;
}

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name }).tap();
}

function waitForSheet(page: Page) {
  return getCurrentPage(page).getByTestId('sheet-row').first().waitFor();
}

defineScreenshots(
  'stage',
  { user: 'new', isMainScreen: true },
  async ({ page, device, account, translate, captureScreen }) => {
    const emptySetlistId = await seedSetlist(account);
    await device.restartApp(await seedShow(account));
    await waitForSheet(page);
    await captureScreen('song');

    await tapButton(page, translate('session.exit'));
    await captureScreen('exit-hint');

    await tapButton(page, translate('session.scroll.start'));
    await page.waitForTimeout(3500);
    await captureScreen('scrolling');

    await tapButton(page, translate('session.nextSong'));
    await tapButton(page, translate('session.options'));
    await page.getByRole('switch', { name: translate('session.pulse') }).tap();
    await captureScreen('options');
    await tapButton(page, translate('session.key.open'));
    await captureScreen('key');
    await tapButton(page, translate('common.close'));
    await captureScreen('pulse');

    await tapButton(page, translate('session.jump.open', { position: '3/5' }));
    await captureScreen('jump');
    await page.getByRole('searchbox').fill('zzz');
    await captureScreen('request-not-found');
    await page.getByRole('searchbox').fill('sa');
    await captureScreen('request-search');
    await tapButton(page, 'Café e Saudade');
    await captureScreen('request');

    await tapButton(page, translate('session.nextSong'));
    await captureScreen('break');
    await tapButton(page, translate('session.nextSong'));
    await captureScreen('removed');
    await tapButton(page, translate('session.nextSong'));
    await tapButton(page, translate('session.options'));
    await page.getByRole('switch', { name: translate('session.timed') }).tap();
    await page.getByRole('radio', { name: translate('sheet.notation.lyrics') }).tap();
    await tapButton(page, translate('common.close'));
    await captureScreen('lyrics-and-notes');

    await device.restartApp();
    await page.getByRole('button', { name: translate('session.resume.dismiss') }).waitFor();
    await captureScreen('resume-offer');

    await device.restartApp(`/session?setlistId=${emptySetlistId}`);
    await page.getByText(translate('session.empty.title')).waitFor();
    await captureScreen('empty');
  },
);

defineScreenshots(
  'landscape',
  { user: 'new', isMainScreen: true },
  async ({ page, device, account, translate, captureScreen }) => {
    const { width, height } = page.viewportSize()!;
    if (width < height) {
      await page.setViewportSize({ width: Math.max(height, 667), height: width });
      const insets = { top: 0, bottom: 21, left: 47, right: 47 };
      await (await getCdpSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    }
    await device.restartApp(await seedShow(account));
    await waitForSheet(page);
    await captureScreen('landscape');

    await tapButton(page, translate('session.options'));
    await page.getByRole('switch', { name: translate('session.twoColumns') }).tap();
    await tapButton(page, translate('common.close'));
    await captureScreen('two-columns');

    // The two-column page calls this method on each render, so removing it causes a render error.
    await page.evaluate(() => Reflect.deleteProperty(Array.prototype, 'findLastIndex'));
    await tapButton(page, translate('session.nextSong'));
    await page.getByText(translate('session.plainText')).first().waitFor();
    await captureScreen('plain-text');
  },
);

defineScreenshots('follow the leader', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, account, translate, captureScreen, createAccount, openDevice } = scenario;
  const bruno = await createAccount('Bruno');
  const { page: leader } = await openDevice({ account: bruno, path: await seedShow(bruno, [account]) });
  await tapButton(leader, 'Options');
  await leader.getByRole('switch', { name: 'Lead the band' }).tap();
  const joinButton = page.getByRole('button', { name: translate('session.live.with', { name: 'Bruno' }) });
  await joinButton.waitFor();
  await captureScreen('live-offer');
  await page.getByRole('tab', { name: translate('common.tab.bands') }).tap();
  await page.getByRole('button', { name: /^North/ }).tap();
  await page.getByRole('heading', { name: 'North' }).waitFor();
  await captureScreen('live-band');
  await page.getByRole('button', { name: translate('common.back'), exact: true }).tap();
  await page.getByRole('tab', { name: translate('common.tab.setlists') }).tap();
  await page
    .getByRole('button', { name: /Harbor Festival/ })
    .first()
    .tap();
  await page.getByRole('heading', { name: 'Harbor Festival' }).waitFor();
  await captureScreen('live-setlist');

  await joinButton.tap();
  await waitForSheet(page);
  await captureScreen('following');

  await tapButton(page, translate('session.previousSong'));
  await captureScreen('detached');

  await tapButton(page, translate('session.options'));
  await captureScreen('follower-options');
  await page.getByRole('switch', { name: translate('session.band.lead') }).tap();
  await tapButton(page, translate('common.close'));
  await leader.getByRole('switch', { name: 'Follow the leader' }).tap();
  await page.getByText(translate('session.band.leading', { count: 1 })).waitFor();
  await captureScreen('leading');
});

defineScreenshots(
  'pedal',
  { user: 'new', isMainScreen: true },
  async ({ page, device, translate, captureScreen }) => {
    await device.restartApp('/settings/pedal');
    await page.getByText(translate('session.pedal.waiting.title')).waitFor();
    await captureScreen('pedal');

    await tapButton(page, translate('session.pedal.action.back'));
    await captureScreen('pedal-assign');

    await page.keyboard.press('b');
    await captureScreen('pedal-pressed');
  },
);

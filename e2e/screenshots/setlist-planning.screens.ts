import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { deriveDemoId } from '../../apps/server/dev/demo/mutations.ts';
import { DEMO_USERS } from '../../apps/server/dev/demo/users.ts';
import { signInAccount } from '../support/account.ts';
import { defineScreenshots } from '../support/screenshots.ts';

const setlistId = deriveDemoId('setlist', 'Harbor Festival');
const bandId = deriveDemoId('band', 'North');

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

defineScreenshots('lineup and singers', { isMainScreen: true }, async (scenario) => {
  const { page, device, translate, tapButton, tapRow, tapTab, waitForMessage, captureScreen } = scenario;
  await tapTab('common.tab.setlists');
  await waitForMessage('setlists.readiness.ready');
  await captureScreen('next-event');
  await page.getByRole('searchbox').last().fill('rain');
  await getButton(page, /Garden wedding.*Rain Road/).waitFor();
  await captureScreen('search');
  await page.getByRole('searchbox').last().fill('zzz');
  await waitForMessage('setlists.search.empty.title');
  await captureScreen('search-empty');

  await device.restartApp(`/bands/${bandId}`);
  await waitForMessage('lineup.answer.accepted');
  await captureScreen('band');

  await device.restartApp(`/setlists/${setlistId}`);
  await waitForMessage('lineup.answer.accepted');
  await captureScreen('detail');
  await getButton(page, /^Bruno /).click();
  await captureScreen('lineup');
  await tapButton('lineup.addGuest');
  await captureScreen('guest');

  await device.restartApp(`/setlists/${setlistId}`);
  await tapButton('setlists.item.keyLabel', { title: 'Rain Road', key: 'A' });
  await waitForMessage('history.playCount', { count: 2 });
  await captureScreen('singer-and-key');
  await tapButton('common.close');
  await tapButton('common.moreOptionsFor', { name: 'Rain Road' });
  await tapButton('setlists.item.replace');
  await getButton(page, /Borrowed Suit/).waitFor();
  await captureScreen('replace');
  await getButton(page, /Beira de Estrada/).click();
  await waitForMessage('setlists.add.repeat.confirm');
  await captureScreen('add-again');

  await device.restartApp(`/setlists/${setlistId}`);
  await getButton(page, /^3 Rain Road/).click();
  await captureScreen('song');
  await getButton(page, new RegExp(`^${translate('history.lastPlayed', { play: '' })}`)).click();
  await captureScreen('history');

  await device.restartApp(`/setlists/${setlistId}`);
  await tapButton('common.moreOptions');
  await captureScreen('menu');
  await tapRow('setlists.repeat');
  await waitForMessage('lineup.answer.accepted');
  await captureScreen('repeated');

  await device.restartApp(`/setlists/${setlistId}/edit`);
  await waitForMessage('setlists.form.venue');
  await captureScreen('form');

  await device.restartApp(`/bands/${bandId}/repertoire`);
  await tapButton('repertoire.sort.current', { sort: translate('repertoire.sort.votesDescending') });
  await page.getByRole('radio', { name: translate('repertoire.sort.playedDescending') }).click();
  await captureScreen('repertoire');
});

defineScreenshots('what changed', { isMainScreen: true }, async (scenario) => {
  const { page, server, device, tapButton, waitForMessage, captureScreen } = scenario;
  const getItemId = (index: number) => deriveDemoId('item', `Harbor Festival:${index}`);
  const bruno = await signInAccount(server, DEMO_USERS.bruno.email);
  const sam = await signInAccount(server, DEMO_USERS.sam.email);
  await waitForMessage('common.tab.setlists');
  await device.restartApp(`/setlists/${setlistId}`);
  await getButton(page, /^3 Rain Road/).click();
  await waitForMessage('sheet.resetTo', { key: 'G' });
  await tapButton('common.back');
  await scenario.returnToTab();

  const songId = deriveDemoId('song', 'Maré Cheia');
  await bruno.sendMutations([
    {
      name: 'updateSetlistItem',
      setlistId,
      itemId: getItemId(1),
      changes: { keyOverride: { value: 2, base: 0 } },
    },
    { name: 'moveSetlistItem', setlistId, itemId: getItemId(4), afterItemId: getItemId(1) },
    { name: 'removeSetlistItems', setlistId, itemIds: [getItemId(6)] },
    {
      name: 'addSetlistItems',
      setlistId,
      afterItemId: getItemId(2),
      items: [{ id: randomUUID(), kind: 'song', songId, keyOverride: 0, note: null }],
    },
  ]);
  await sam.sendMutations([{ name: 'leaveBand', bandId }]);
  await waitForMessage('changes.count', { count: 4 });
  await captureScreen('change-count');
  await page
    .getByRole('button', { name: /Harbor Festival/ })
    .first()
    .click();
  await waitForMessage('changes.see');
  await captureScreen('changes');
  await tapButton('changes.see');
  await captureScreen('change-list');
});

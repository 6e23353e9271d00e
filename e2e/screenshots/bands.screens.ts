import type { Page } from '@playwright/test';
import { longPressElement } from '../support/gestures.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

const LONG_BAND_NAME = 'Ministério de Louvor da Comunidade Nova Esperança do Jardim das Oliveiras';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

defineScreenshots('demo band', { isMainScreen: true }, async ({ page, device, translate, captureScreen }) => {
  const closeSheet = () => pressButton(page, translate('common.close'));
  await page.getByRole('tab', { name: translate('common.tab.bands') }).click();
  await page.getByText(translate('common.songCount', { count: 16 })).waitFor();
  await captureScreen('list');
  await pressButton(page, /^North/);
  await captureScreen('detail');
  await pressButton(page, translate('bands.invite.qr'));
  await captureScreen('qr-code');
  await closeSheet();
  await pressButton(page, translate('bands.memberCount', { count: 5 }));
  await captureScreen('members');
  await closeSheet();

  await pressButton(page, translate('bands.settings'));
  await captureScreen('settings-owner');
  await pressButton(page, new RegExp(translate('bands.rename')));
  await captureScreen('rename');
  await closeSheet();
  await pressButton(page, translate('bands.removeMember', { name: 'Bruno' }));
  await captureScreen('remove-member');
  await pressButton(page, translate('common.cancel'));
  await pressButton(page, translate('bands.delete'));
  await captureScreen('delete');
  await pressButton(page, translate('common.cancel'));
  await pressButton(page, translate('common.back'));

  await pressButton(page, new RegExp(`^${translate('repertoire.title')}`));
  await captureScreen('repertoire');
  await pressButton(page, new RegExp(translate('repertoire.sort')));
  await captureScreen('repertoire-sort');
  await closeSheet();
  await longPressElement(page.getByRole('button', { name: /^Rain Road/ }));
  await captureScreen('repertoire-menu');
  await closeSheet();
  await pressButton(page, translate('repertoire.remove.mode'));
  await captureScreen('repertoire-removing');
  await pressButton(page, translate('common.done'));
  await pressButton(page, translate('common.search'));
  await page.getByRole('searchbox').fill('ma');
  await captureScreen('repertoire-search');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen('repertoire-no-results');
  await pressButton(page, translate('repertoire.closeSearch'));
  await device.setOffline(true);
  await pressButton(page, translate('repertoire.vote.against', { title: 'Compass Rose' }));
  await pressButton(page, translate('repertoire.vote.for', { title: 'Winter Radio' }));
  await captureScreen('repertoire-offline');
});

defineScreenshots('first band', { user: 'new' }, async ({ page, device, translate, captureScreen }) => {
  await page.getByRole('tab', { name: translate('common.tab.bands') }).click();
  await page.getByText(translate('bands.empty.title')).waitFor();
  await captureScreen('empty');
  await pressButton(page, translate('bands.join.withCode'));
  await captureScreen('join');
  await page.getByRole('textbox').fill('k7qd4xnp');
  await pressButton(page, translate('bands.join.submit'));
  await page.getByRole('alert').waitFor();
  await captureScreen('join-invalid');
  await pressButton(page, translate('common.back'));

  await device.setOffline(true);
  await pressButton(page, translate('bands.empty.create'));
  await page.getByRole('textbox').fill(LONG_BAND_NAME);
  await captureScreen('create');
  await pressButton(page, translate('common.create'));
  await page.getByText(translate('setlists.band.empty')).waitFor();
  await captureScreen('detail-pending');
  await pressButton(page, new RegExp(`^${translate('repertoire.title')}`));
  await captureScreen('repertoire-empty');
});

defineScreenshots(
  'sharing',
  { user: 'new' },
  async ({ page, device, account, createAccount, translate, captureScreen }) => {
    const owner = await createAccount('Bruno');
    const songId = await seedSong(account, { title: 'The Long and Winding Ballad of the Last Ferry Home' });
    const deletedSongIds = [await seedSong(account), await seedSong(account)];
    const { bandId } = await seedBand(owner, { members: [account] });
    const formerBand = await seedBand(owner, { name: 'Trio Maré', members: [account] });
    await seedBand(account, { name: LONG_BAND_NAME });
    const setlistId = await seedSetlist(account, { bandId, songIds: [...deletedSongIds, songId] });
    await account.sendMutations([
      ...[songId, ...deletedSongIds].map((id) => ({
        name: 'addRepertoireEntry' as const,
        bandId,
        songId: id,
      })),
      ...deletedSongIds.map((id) => ({ name: 'deleteSong' as const, songId: id })),
      { name: 'addRepertoireEntry', bandId: formerBand.bandId, songId },
      { name: 'leaveBand', bandId: formerBand.bandId },
    ]);

    await device.restartApp(`/songs/${songId}`);
    await pressButton(page, translate('sheet.action.addToBand'));
    await page.getByText(translate('repertoire.add.alreadyAdded')).waitFor();
    await captureScreen('add-to-band');
    await pressButton(page, translate('common.close'));
    await pressButton(page, translate('common.moreOptions'));
    await pressButton(page, translate('sheet.action.sharing'));
    await captureScreen('song-sharing');

    await device.restartApp(`/bands/${bandId}/repertoire`);
    await page.getByText(translate('repertoire.removedSong')).first().waitFor();
    await captureScreen('repertoire-removed-songs');
    await device.restartApp(`/session?setlistId=${setlistId}`);
    await page.getByRole('button', { name: translate('session.removed.cleanUp') }).waitFor();
    await captureScreen('session-removed-song');
    await pressButton(page, translate('session.removed.cleanUp'));
    await captureScreen('session-cleaned-up');
    await device.restartApp(`/bands/${bandId}/settings`);
    await page.getByText(translate('bands.leave')).waitFor();
    await captureScreen('settings-member');
    await owner.sendMutations([{ name: 'removeBandMember', bandId, userId: account.credential.userId }]);
    await page.getByText(translate('common.error.accessLost')).waitFor();
    await captureScreen('access-lost');
  },
);

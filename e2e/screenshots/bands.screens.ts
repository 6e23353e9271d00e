import { randomUUID } from 'node:crypto';
import { API_PATHS, formatCode, LIMITS } from '@setlist/protocol';
import { blockRequests } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand } from '../support/seed.ts';

const LONG_BAND_NAME = 'Ministério de Louvor da Comunidade Nova Esperança do Jardim das Oliveiras';
const LONG_MEMBER_NAME = 'Maria Aparecida dos Santos Albuquerque de Oliveira Neta';

defineScreenshots('demo band', { isMainScreen: true }, async (scenario) => {
  const { page, translate, tapButton, tapRow, tapTab, waitForMessage, captureScreen } = scenario;
  await tapTab('common.tab.bands');
  await waitForMessage('common.songCount', { count: 16 });
  await captureScreen('list');
  await page.getByRole('button', { name: /^North \S/ }).tap();
  await captureScreen('detail');
  await tapRow('bands.memberCount', { count: 5 });
  await captureScreen('members');
  await tapButton('common.close');
  await tapButton('bands.invite.action');
  await captureScreen('invite');
  await tapButton('bands.invite.regenerate');
  await captureScreen('regenerate-code');
  await tapButton('common.cancel');
  await tapButton('common.close');
  await tapButton('lineup.answer.accepted');
  await captureScreen('detail-answered');
  await page.getByRole('status').waitFor({ state: 'detached' });

  await tapButton('bands.settings');
  await captureScreen('settings-owner');
  await page.getByText(translate('bands.rename')).tap();
  await captureScreen('rename');
  await tapButton('common.close');
  await tapButton('bands.delete');
  await captureScreen('delete');
  await tapButton('common.cancel');
  await page.getByRole('button', { name: /Bruno$/ }).tap();
  await tapButton('bands.removeMember', { name: 'Bruno' });
  await captureScreen('remove-member');
  await tapButton('common.remove');
  await waitForMessage('bands.removeMember.done', { name: 'Bruno' });
  await captureScreen('member-removed');
});

defineScreenshots('first band', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, getField, tapButton, tapTab, waitForMessage, captureScreen } = scenario;
  await tapTab('common.tab.bands');
  await waitForMessage('bands.empty.title');
  await captureScreen('empty');
  await tapButton('bands.join.withCode');
  await captureScreen('join');
  await getField('bands.invite.code').fill('k7qd4xnp');
  await page.getByRole('alert').waitFor();
  await captureScreen('join-invalid');
  await scenario.returnToTab();

  await device.setOffline(true);
  await tapButton('bands.empty.create');
  await getField('bands.name').fill(LONG_BAND_NAME);
  await captureScreen('create');
  await tapButton('common.create');
  await waitForMessage('setlists.band.empty');
  await captureScreen('detail-pending');
});

defineScreenshots('invited member', { user: 'new' }, async (scenario) => {
  const { page, device, account, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  const owner = await scenario.createAccount(LONG_MEMBER_NAME);
  const { bandId, inviteCode } = await seedBand(owner, { name: LONG_BAND_NAME });
  await device.restartApp(`/bands/join?code=${inviteCode}`);
  await waitForMessage('bands.memberCount', { count: 1 });
  await tapButton('bands.join.submit');
  await waitForMessage('bands.join.joined');
  await captureScreen('detail-joined');
  await page.getByRole('status').waitFor({ state: 'detached' });
  await tapRow('bands.memberCount', { count: 2 });
  await captureScreen('members-long-names');
  await tapButton('common.close');
  await device.restartApp('/bands');
  await page.getByText(LONG_BAND_NAME).waitFor();
  await captureScreen('list-long-name');

  await page.getByText(LONG_BAND_NAME).tap();
  await tapButton('bands.settings');
  await captureScreen('settings-member');
  await tapRow('bands.leave');
  await captureScreen('leave');
  await tapButton('common.cancel');
  await owner.sendMutations([{ name: 'removeBandMember', bandId, userId: account.credential.userId }]);
  await waitForMessage('common.error.accessLost');
  await captureScreen('access-lost');
});

defineScreenshots('first sync', { user: 'none' }, async (scenario) => {
  const { page, device, server, getField, tapButton, tapTab, waitForMessage, captureScreen } = scenario;
  const { email } = scenario.account.credential;
  await blockRequests(page, API_PATHS.manifest);
  await getField('auth.email').fill(email);
  await tapButton('auth.email.submit');
  await waitForMessage('auth.code.title');
  await getField('auth.code').fill(server.getSignInCode(email));
  await tapTab('common.tab.bands');
  await waitForMessage('bands.downloading');
  await captureScreen('downloading');

  await device.setOffline(true);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await device.restartApp('/bands');
  await waitForMessage('bands.notDownloaded.title');
  await captureScreen('not-downloaded');

  await tapTab('common.tab.settings');
  await scenario.tapRow('export.everything.title');
  await captureScreen('export-not-downloaded');
});

defineScreenshots('band limit', { user: 'new' }, async (scenario) => {
  const { page, device, account, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await account.sendMutations(
    Array.from({ length: LIMITS.bandsPerUser }, (_, index) => ({
      name: 'createBand',
      bandId: randomUUID(),
      fields: { name: `Class ${index + 1}` },
    })),
  );
  await device.restartApp('/bands');
  await page.getByText('Class 99').waitFor();
  await tapButton('bands.new');
  await getField('bands.name').fill('North');
  await tapButton('common.create');
  await waitForMessage('bands.limit', { limit: LIMITS.bandsPerUser });
  await captureScreen('create-limit');
});

defineScreenshots('invite toasts', { user: 'new' }, async (scenario) => {
  const { device, account, tapButton, waitForMessage, captureScreen } = scenario;
  const { bandId, inviteCode } = await seedBand(account);
  await device.restartApp(`/bands/${bandId}`);
  await tapButton('bands.invite.action');
  await tapButton('bands.invite.copy', { code: formatCode(inviteCode) });
  await waitForMessage('bands.invite.copied');
  await captureScreen('code-copied');

  await device.setOffline(true);
  await tapButton('bands.invite.regenerate');
  await waitForMessage('bands.invite.regenerate.title');
  await tapButton('bands.invite.regenerate');
  await waitForMessage('bands.invite.regenerate.offline');
  await captureScreen('regenerate-offline');
});

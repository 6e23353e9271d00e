import { API_PATHS, buildInviteLink, LIMITS } from '@setlist/protocol';

import { blockRequests, failNextRequest } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand } from '../support/seed.ts';

const LONG_BAND_NAME = 'Ministério de Louvor da Comunidade Nova Esperança do Jardim das Oliveiras';

defineScreenshots('invite page', { user: 'none', isMainScreen: true }, async (scenario) => {
  const { page, server, account, captureScreen } = scenario;
  const inviteCodes = {
    page: (await seedBand(account)).inviteCode,
    'page-long-name': (await seedBand(account, { name: LONG_BAND_NAME })).inviteCode,
    'page-unknown': 'AAAAAAAA',
  };
  for (const [stateName, inviteCode] of Object.entries(inviteCodes)) {
    await page.goto(buildInviteLink(inviteCode, server.url));
    await captureScreen(stateName);
  }
});

defineScreenshots('join screen', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, tapButton, waitForMessage, captureScreen } = scenario;
  const { inviteCode } = await seedBand(await scenario.createAccount('Bruno'));
  const path = `/bands/join?code=${inviteCode}`;

  await blockRequests(page, API_PATHS.inviteQuery);
  await device.restartApp(path);
  await waitForMessage('bands.join.loading');
  await captureScreen('loading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await device.setOffline(true);
  await device.restartApp(path);
  await waitForMessage('bands.join.error.offline');
  await captureScreen('offline');
  await device.setOffline(false);

  await failNextRequest(page, API_PATHS.inviteQuery, 'rateLimited');
  await tapButton('common.retry');
  await waitForMessage('auth.error.rateLimited', { minuteCount: 1 });
  await captureScreen('rate-limited');

  await failNextRequest(page, API_PATHS.inviteQuery, 'unauthorized');
  await tapButton('common.retry');
  await waitForMessage('bands.join.error.unauthorized');
  await captureScreen('expired-token');

  const fullInvite = { bandName: LONG_BAND_NAME, memberCount: LIMITS.membersPerBand, isFull: true };
  await page.route(`**${API_PATHS.inviteQuery}`, (route) => route.fulfill({ json: fullInvite }), {
    times: 1,
  });
  await device.restartApp(path);
  await waitForMessage('bands.join.error.bandFull', { limit: LIMITS.membersPerBand });
  await captureScreen('full');

  await tapButton('common.retry');
  await waitForMessage('bands.memberCount', { count: 1 });
  await captureScreen('found');

  await tapButton('bands.join.submit');
  await waitForMessage('bands.join.joined');
  await device.restartApp(path);
  await waitForMessage('bands.join.alreadyMember');
  await captureScreen('member');
});

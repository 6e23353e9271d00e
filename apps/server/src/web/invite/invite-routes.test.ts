import { API_PATHS } from '@setlist/protocol';

import { UNLIMITED_RATE_LIMITS } from '../../../dev/dev-server.ts';
import { createBand } from '../../../test/builders.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { APPLE_ASSOCIATION_PATH, ASSET_LINKS_PATH } from './app-association-routes.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');
const publishedApp = {
  identifier: 'org.example.setlist',
  appleTeamId: 'ABCDE12345',
  androidFingerprints: [FINGERPRINT],
  appStoreUrl: 'https://apps.example/id1',
  playStoreUrl: 'https://play.example/details?id=org.example.setlist',
};
const testServer = setUpTestServer({ publishedApp });

async function createInvite(name = 'North') {
  const owner = await testServer.signIn();
  const bandId = await createBand(owner);
  await testServer.queryRows('update bands set name = $1 where id = $2', [name, bandId]);
  const { inviteCode } = (await owner.fetchContent('band', bandId))!;
  return { owner, bandId, inviteCode: inviteCode! };
}

function getWithoutPublishedApp(url: string) {
  return testServer.runSecondInstance(async ({ server }) => server.inject(url));
}

describe('the invite page', () => {
  test('names the band, and links to the app and the stores', async () => {
    const { inviteCode } = await createInvite();

    const { body } = await testServer.server.inject(`/join/${inviteCode}`);

    expect(body).toContain('<h1>North</h1>');
    expect(body).toContain(`href="chordsheet://bands/join?code=${inviteCode}"`);
    expect(body).toContain(`href="${publishedApp.appStoreUrl}"`);
    expect(body).toContain(`href="${publishedApp.playStoreUrl}"`);
  });

  test('has no store link without a store address', async () => {
    const { inviteCode } = await createInvite();

    const { body } = await getWithoutPublishedApp(`/join/${inviteCode}`);

    expect(body).toContain('<h1>North</h1>');
    expect(body).not.toMatch(/App Store|Google Play/);
  });

  test.each(['-', '%20', '%E2%80%93'])(
    'accepts a lower-case code with %s and a trailing slash',
    async (separator) => {
      const { inviteCode } = await createInvite();
      const typedCode = inviteCode.toLowerCase().replace(/^.{4}/, `$&${separator}`);

      expect((await testServer.server.inject(`/join/${typedCode}/`)).statusCode).toBe(200);
    },
  );

  test("shows the band's name as text", async () => {
    const { inviteCode } = await createInvite('</title><img src=x>');

    const { body } = await testServer.server.inject(`/join/${inviteCode}`);

    expect(body).toContain('&#60;img src=x&#62;');
    expect(body).not.toContain('<img');
  });

  test('keeps the code out of the log and the referrer', async () => {
    const { inviteCode } = await createInvite();

    const { headers } = await testServer.server.inject(`/join/${inviteCode}`);

    expect(headers['referrer-policy']).toBe('no-referrer');
    expect(testServer.logLines.join()).not.toContain(inviteCode);
  });

  test('a replaced code gets the page for an unknown one', async () => {
    const { owner, bandId, inviteCode } = await createInvite();
    await owner.postJson(API_PATHS.inviteCodes, { bandId });

    const response = await testServer.server.inject(`/join/${inviteCode}`);

    expect(response.statusCode).toBe(404);
    expect(response.body).toBe((await testServer.server.inject('/join/AAAAAAAA')).body);
  });

  test.each(['', 'K7QD', '%00', "'%20or%201=1", 'A'.repeat(500)])('the code %j is unknown', async (code) => {
    expect((await testServer.server.inject(`/join/${code}`)).body).toContain('This invite doesn’t work');
  });

  test('counts as an attempt to join from its address', async () => {
    const { inviteCode } = await createInvite();
    const rateLimits = { ...UNLIMITED_RATE_LIMITS, joinAttemptsPerIp: { maxCount: 1, windowSeconds: 900 } };
    const remoteAddress = '192.0.2.1';

    const response = await testServer.runSecondInstance(
      async (instance) => {
        await instance.server.inject({ url: `/join/${inviteCode}`, remoteAddress });
        const client = await instance.signIn();
        return client.sendRequest({
          method: 'POST',
          url: API_PATHS.memberships,
          body: { inviteCode },
          remoteAddress,
        });
      },
      { rateLimits },
    );

    expect(response.statusCode).toBe(429);
  });
});

describe('the association files', () => {
  test('iOS opens only invites in the app', async () => {
    const response = await testServer.server.inject(APPLE_ASSOCIATION_PATH);

    expect(response.headers['content-type']).toMatch(/^application\/json/);
    expect(response.json()).toEqual({
      applinks: {
        details: [{ appIDs: ['ABCDE12345.org.example.setlist'], components: [{ '/': '/join/*' }] }],
      },
    });
  });

  test('Android gets the package and its certificates', async () => {
    expect((await testServer.server.inject(ASSET_LINKS_PATH)).json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'org.example.setlist',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  test.each([APPLE_ASSOCIATION_PATH, ASSET_LINKS_PATH])(
    '%s is not found without its settings',
    async (url) => {
      expect((await getWithoutPublishedApp(url)).statusCode).toBe(404);
    },
  );
});

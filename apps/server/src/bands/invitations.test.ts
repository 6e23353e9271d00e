import { API_PATHS, LIMITS } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import { UNLIMITED_RATE_LIMITS } from '../../dev/dev-server.ts';
import { createBand } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

async function createInvite() {
  const owner = await testServer.signIn();
  const bandId = await createBand(owner);
  const { inviteCode } = (await owner.fetchContent('band', bandId))!;
  return { owner, bandId, inviteCode: inviteCode! };
}

function queryInvite(client: ApiClient, inviteCode: string) {
  return client.postJson(API_PATHS.inviteQuery, { inviteCode });
}

test('an invite names the band and nothing of its members', async () => {
  const { inviteCode } = await createInvite();

  const response = await queryInvite(await testServer.signIn(), ` ${inviteCode.toLowerCase()}-`);

  expect(response.json()).toEqual({ bandName: 'North', memberCount: 1, isFull: false });
});

test('looking up an invite does not join the band', async () => {
  const { bandId, inviteCode } = await createInvite();
  const client = await testServer.signIn();

  await queryInvite(client, inviteCode);

  expect(await client.fetchContent('band', bandId)).toBeUndefined();
});

test('a replaced code is invalid', async () => {
  const { owner, bandId, inviteCode } = await createInvite();
  await owner.postJson(API_PATHS.inviteCodes, { bandId });

  expect((await queryInvite(owner, inviteCode)).json().code).toBe('invalidInviteCode');
});

test('a band at its limit is full, except for its members', async () => {
  const { owner, bandId, inviteCode } = await createInvite();
  for (let memberCount = 1; memberCount < LIMITS.membersPerBand; memberCount += 1) {
    await (await testServer.signIn()).joinBand(bandId, owner);
  }

  expect((await queryInvite(await testServer.signIn(), inviteCode)).json().isFull).toBe(true);
  expect((await queryInvite(owner, inviteCode)).json().isFull).toBe(false);
});

test.each([
  ['joinAttemptsPerUser', '192.0.2.1'],
  ['joinAttemptsPerIp', '192.0.2.2'],
])('a lookup and a join share the counter %s', async (limitName, remoteAddress) => {
  const { inviteCode } = await createInvite();
  const rateLimits = { ...UNLIMITED_RATE_LIMITS, [limitName]: { maxCount: 1, windowSeconds: 900 } };

  const statusCodes = await testServer.runSecondInstance(
    async (instance) => {
      const client = await instance.signIn();
      const request = { method: 'POST', body: { inviteCode }, remoteAddress } as const;
      const lookup = await client.sendRequest({ ...request, url: API_PATHS.inviteQuery });
      const join = await client.sendRequest({ ...request, url: API_PATHS.memberships });
      return [lookup.statusCode, join.statusCode];
    },
    { rateLimits },
  );

  expect(statusCodes).toEqual([200, 429]);
});

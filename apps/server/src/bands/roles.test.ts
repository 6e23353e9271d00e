import { API_PATHS, getBandRole, type MutationInput } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import {
  buildReplaceSong,
  buildSetRole,
  createBand,
  createSetlist,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

async function createBandWithAdmin() {
  const [owner, admin, member] = await Promise.all([
    testServer.signIn(),
    testServer.signIn(),
    testServer.signIn(),
  ]);
  const bandId = await createBand(owner, admin, member);
  const songId = await createSong(member);
  await member.applyMutations({ name: 'addRepertoireEntry', bandId, songId });
  await owner.applyMutations(buildSetRole(bandId, admin));
  const fetchRole = async ({ userId }: ApiClient) =>
    getBandRole((await member.fetchContent('band', bandId))!, userId);
  return { owner, admin, member, bandId, songId, fetchRole };
}

type Scenario = Awaited<ReturnType<typeof createBandWithAdmin>>;
type Case = [
  title: string,
  expected: string,
  build: (scenario: Scenario) => MutationInput | Promise<MutationInput>,
];

test.each<Case>([
  [
    'renames the band',
    'accepted',
    ({ bandId }) => ({ name: 'updateBand', bandId, changes: { name: { value: 'South', base: '' } } }),
  ],
  [
    'removes a member',
    'accepted',
    ({ bandId, member }) => ({ name: 'removeBandMember', bandId, userId: member.userId }),
  ],
  [
    "removes a member's entry",
    'accepted',
    ({ bandId, songId }) => ({ name: 'removeRepertoireEntry', bandId, songId }),
  ],
  [
    "deletes a member's setlist",
    'accepted',
    async ({ bandId, member }) => ({ name: 'deleteSetlist', ...(await createSetlist(member, bandId)) }),
  ],
  [
    "replaces a member's song",
    'accepted',
    async ({ bandId, songId, admin }) => buildReplaceSong(bandId, songId, await createSong(admin)),
  ],
  ['leaves', 'accepted', ({ bandId }) => ({ name: 'leaveBand', bandId })],
  [
    'removes the owner',
    'forbidden',
    ({ bandId, owner }) => ({ name: 'removeBandMember', bandId, userId: owner.userId }),
  ],
  ['names an admin', 'forbidden', ({ bandId, member }) => buildSetRole(bandId, member)],
  ['deletes the band', 'forbidden', ({ bandId }) => ({ name: 'deleteBand', bandId })],
])('an admin who %s gets the result %s', async (_title, expected, buildMutation) => {
  const scenario = await createBandWithAdmin();

  expect(await scenario.admin.tryMutation(await buildMutation(scenario))).toBe(expected);
});

test('an admin cannot remove another admin', async () => {
  const { owner, admin, member, bandId } = await createBandWithAdmin();
  await owner.applyMutations(buildSetRole(bandId, member));

  expect(await admin.tryMutation({ name: 'removeBandMember', bandId, userId: member.userId })).toBe(
    'forbidden',
  );
});

test.each([
  ['replaces the invite code', 200, API_PATHS.inviteCodes],
  ['transfers the band', 403, API_PATHS.bandTransfers],
])('an admin who %s gets the status %d', async (_title, expected, url) => {
  const { admin, member, bandId } = await createBandWithAdmin();

  expect((await admin.postJson(url, { bandId, ownerId: member.userId })).statusCode).toBe(expected);
});

test('an admin who leaves and joins again is a member', async () => {
  const { owner, admin, bandId, fetchRole } = await createBandWithAdmin();
  await admin.applyMutations({ name: 'leaveBand', bandId });

  await admin.joinBand(bandId, owner);

  expect(await fetchRole(admin)).toBe('member');
});

describe('a transfer', () => {
  async function transferToMember() {
    const scenario = await createBandWithAdmin();
    const { owner, member, bandId } = scenario;
    await owner.postJson(API_PATHS.bandTransfers, { bandId, ownerId: member.userId });
    return scenario;
  }

  test('makes the member the owner, and the owner an admin', async () => {
    const { owner, member, fetchRole } = await transferToMember();

    expect([await fetchRole(member), await fetchRole(owner)]).toEqual(['owner', 'admin']);
  });

  test('lets the former owner leave', async () => {
    const { owner, bandId } = await transferToMember();

    expect(await owner.tryMutation({ name: 'leaveBand', bandId })).toBe('accepted');
  });

  test("keeps the band when the former owner's account is deleted", async () => {
    const { owner, member, bandId } = await transferToMember();

    await owner.sendRequest({ method: 'DELETE', url: API_PATHS.account });

    expect(await member.fetchContent('band', bandId)).toMatchObject({ ownerId: member.userId });
  });

  test('logs the id that a restore needs', async () => {
    const { bandId } = await transferToMember();

    expect(testServer.logLines.join()).toContain(`"transferredBandId":"${bandId}"`);
  });

  test('to someone outside the band is refused', async () => {
    const { owner, bandId } = await createBandWithAdmin();
    const { userId: ownerId } = await testServer.signIn();

    expect((await owner.postJson(API_PATHS.bandTransfers, { bandId, ownerId })).statusCode).toBe(404);
  });
});

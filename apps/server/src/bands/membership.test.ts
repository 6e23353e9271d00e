import { API_PATHS, formatCode, LIMITS, type VoteValue } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import {
  buildUpdateDisplayName,
  createBand,
  createBandWithSharedSong,
  createSetlist,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

async function fetchInviteCode(client: ApiClient, bandId: string) {
  return (await client.fetchContent('band', bandId))!.inviteCode!;
}

async function postInviteCode(client: ApiClient, inviteCode: string) {
  return (await client.postJson(API_PATHS.memberships, { inviteCode })).json();
}

describe('joining', () => {
  test('accepts the code in lower case with a space', async () => {
    const [owner, member] = [await testServer.signIn(), await testServer.signIn()];
    const bandId = await createBand(owner);
    testServer.clock.advanceTime(1);

    const result = await postInviteCode(
      member,
      formatCode(await fetchInviteCode(owner, bandId)).toLowerCase(),
    );

    expect(result).toEqual({ bandId, wasMember: false });
    expect((await member.fetchContent('band', bandId))!.members).toMatchObject([
      { userId: owner.userId, role: 'owner' },
      { userId: member.userId, role: 'member' },
    ]);
  });

  test("twice changes only the band's membership receipt", async () => {
    const { owner, member, bandId } = await createBandWithSharedSong(testServer);
    const manifest = await owner.fetchManifest();
    const original = await owner.fetchContent('band', bandId);

    expect(await postInviteCode(member, await fetchInviteCode(owner, bandId))).toEqual({
      bandId,
      wasMember: true,
    });
    expect(await owner.fetchManifest()).toEqual({ ...manifest, [`band:${bandId}`]: expect.any(String) });
    expect(await owner.fetchContent('band', bandId)).toEqual({
      ...original,
      membershipReceipt: expect.any(String),
    });
  });

  test('needs the new code after the owner regenerates it', async () => {
    const [owner, member] = [await testServer.signIn(), await testServer.signIn()];
    const bandId = await createBand(owner);
    const oldCode = await fetchInviteCode(owner, bandId);

    const { inviteCode } = (await owner.postJson(API_PATHS.inviteCodes, { bandId })).json();

    expect(await postInviteCode(member, oldCode)).toEqual({
      code: 'invalidInviteCode',
      error: 'Invalid code',
    });
    expect(await postInviteCode(member, inviteCode)).toMatchObject({ bandId });
  });

  test('fails for a removed member with the code that they knew', async () => {
    const { owner, member, bandId } = await createBandWithSharedSong(testServer);
    const oldCode = await fetchInviteCode(member, bandId);

    await owner.applyMutations({ name: 'removeBandMember', bandId, userId: member.userId });

    expect(await postInviteCode(member, oldCode)).toMatchObject({ code: 'invalidInviteCode' });
  });
});

describe('concurrency', () => {
  test('60 simultaneous joins leave exactly 50 members', async () => {
    const owner = await testServer.signIn();
    const bandId = await createBand(owner);
    const inviteCode = await fetchInviteCode(owner, bandId);
    const clients = await Promise.all(Array.from({ length: 60 }, () => testServer.signIn()));

    const results = await Promise.all(clients.map((client) => postInviteCode(client, inviteCode)));

    expect((await owner.fetchContent('band', bandId))!.members).toHaveLength(LIMITS.membersPerBand);
    expect(results.filter(({ code }) => code === 'bandFull')).toHaveLength(11);
  });

  test('two members who add the same song offline and vote on it end with one entry and both votes', async () => {
    const [owner, member] = [await testServer.signIn(), await testServer.signIn()];
    const bandId = await createBand(owner, member);
    const songId = await createSong(owner);
    await createSetlist(owner, bandId, [songId]);

    await Promise.all(
      [owner, member].map((client) =>
        client.applyMutations(
          { name: 'addRepertoireEntry', bandId, songId },
          { name: 'setVote', bandId, songId, value: 1 },
        ),
      ),
    );

    expect(
      Object.keys(await owner.fetchManifest()).filter((id) => id.startsWith('repertoireEntry:')),
    ).toHaveLength(1);
    expect(await member.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({
      score: 2,
      ownVote: 1,
    });
  });

  test('batches that address two bands in opposite orders do not deadlock', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const otherBandId = await createBand(member, owner);
    await member.applyMutations({ name: 'addRepertoireEntry', bandId: otherBandId, songId });
    const votes = [bandId, otherBandId].map(
      (id) => ({ name: 'setVote', bandId: id, songId, value: 1 }) as const,
    );

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => [owner.postBatch(votes), member.postBatch(votes.toReversed())]).flat(),
    );

    expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(10).fill(200));
  });
});

describe('votes', () => {
  test.each<[VoteValue, number]>([
    [1, 2],
    [0, 1],
    [-1, 0],
  ])('changing a vote to %i beside a +1 gives the score %i', async (value, score) => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const vote = { name: 'setVote', bandId, songId } as const;
    await owner.applyMutations({ ...vote, value: 1 });

    await member.applyMutations({ ...vote, value: -1 }, { ...vote, value });

    expect(await member.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({
      score,
      ownVote: value,
    });
    expect(await owner.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({ score, ownVote: 1 });
  });

  test('removing an entry that is gone does nothing', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    await owner.applyMutations({ name: 'removeRepertoireEntry', bandId, songId });

    await member.applyMutations({ name: 'removeRepertoireEntry', bandId, songId });

    expect(await member.fetchContent('repertoireEntry', bandId, songId)).toBeUndefined();
  });

  test('a vote on an entry that is gone is rejected', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    await owner.applyMutations({ name: 'removeRepertoireEntry', bandId, songId });

    expect(await member.tryMutation({ name: 'setVote', bandId, songId, value: 1 })).toBe('deleted');
  });

  test('a member who leaves loses their votes', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);

    await member.applyMutations({ name: 'setVote', bandId, songId, value: 1 }, { name: 'leaveBand', bandId });

    expect(await owner.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({ score: 0 });
  });
});

test("the band shows a member's new display name", async () => {
  const { owner, member, bandId } = await createBandWithSharedSong(testServer);

  await member.applyMutations(buildUpdateDisplayName('Bruno'));

  expect((await owner.fetchContent('band', bandId))!.members).toContainEqual(
    expect.objectContaining({ displayName: 'Bruno' }),
  );
});

test("deleting a band removes its documents and leaves each owner's songs", async () => {
  const { owner, member, bandId, songId, artistId } = await createBandWithSharedSong(testServer);
  await createSetlist(member, bandId, [songId]);

  await owner.applyMutations({ name: 'deleteBand', bandId });

  expect(Object.keys(await owner.fetchManifest())).toEqual([`profile:${owner.userId}`]);
  expect(Object.keys(await member.fetchManifest()).sort()).toEqual([
    `artist:${artistId}`,
    `profile:${member.userId}`,
    `song:${songId}`,
  ]);
});

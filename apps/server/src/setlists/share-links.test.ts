import { API_PATHS, LIMITS } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import { buildUpload, createBand, createSetlist } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { generateShareToken } from '../auth/secrets.ts';
import { DAY_MS } from '../clock.ts';
import { resolveShareLink } from './share-link-access.ts';

const testServer = setUpTestServer();

async function isLive(token: string) {
  return (await resolveShareLink(testServer.database, token, testServer.clock.getTime())) !== undefined;
}

async function createBandSetlist() {
  const [owner, member] = await Promise.all([testServer.signIn(), testServer.signIn()]);
  const bandId = await createBand(owner, member);
  const { setlistId } = await createSetlist(owner, bandId);
  return { owner, member, bandId, setlistId };
}

/** Creates a link as the band's member. */
async function createLinkedSetlist() {
  const scenario = await createBandSetlist();
  return { ...scenario, token: await scenario.member.createShareLink(scenario.setlistId) };
}

function setDate(client: ApiClient, setlistId: string, daysFromNow: number) {
  const value = new Date(testServer.clock.getTime() + daysFromNow * DAY_MS).toISOString().slice(0, 10);
  return client.applyMutations({
    name: 'updateSetlist',
    setlistId,
    changes: { date: { value, base: null } },
  });
}

describe('creating', () => {
  test('a bandmate reads the link in the setlist', async () => {
    const { owner, member, setlistId, token } = await createLinkedSetlist();

    expect((await owner.fetchContent('setlist', setlistId))!.shareLink).toEqual({
      token,
      createdBy: member.userId,
      createdAt: testServer.clock.getTime(),
    });
  });

  test('a server without a public URL creates no link', async () => {
    const response = await testServer.runSecondInstance(
      async (instance) => {
        const client = await instance.signIn();
        const { setlistId } = await createSetlist(client, null);
        return client.postJson(API_PATHS.shareLinks, { setlistId });
      },
      { publicUrl: undefined },
    );

    expect(response.statusCode).toBe(404);
  });

  test('a token has 128 bits', async () => {
    const { token } = await createLinkedSetlist();

    expect(Buffer.from(token, 'base64url')).toHaveLength(16);
  });

  test('two members who create at once get one link', async () => {
    const { owner, member, setlistId } = await createBandSetlist();

    const tokens = await Promise.all([owner.createShareLink(setlistId), member.createShareLink(setlistId)]);

    expect(tokens[0]).toBe(tokens[1]);
  });

  test("a bandmate gets no link to a member's personal setlist", async () => {
    const { owner, member } = await createBandSetlist();
    const { setlistId } = await createSetlist(owner);

    expect((await member.postJson(API_PATHS.shareLinks, { setlistId })).statusCode).toBe(404);
  });

  test('an uploaded setlist cannot bring a link', async () => {
    const owner = await testServer.signIn();
    const { setlistId } = await createSetlist(owner);
    const document = await owner.fetchDocument(`setlist:${setlistId}`);
    const shareLink = {
      token: generateShareToken(),
      createdBy: owner.userId,
      createdAt: document!.updatedAt,
    };

    await owner.applyMutations(buildUpload(document, { shareLink }, { updatedAt: document!.updatedAt + 1 }));

    expect(await isLive(shareLink.token)).toBe(false);
  });

  test('no log line holds the token', async () => {
    const { owner, setlistId, token } = await createLinkedSetlist();

    await owner.revokeShareLink(setlistId, token);

    expect(testServer.logLines.join()).not.toContain(token);
  });
});

describe('ending', () => {
  test.each([generateShareToken(), '', 'a\0b'])('the token %# opens nothing', async (token) => {
    expect(await isLive(token)).toBe(false);
  });

  test("any member revokes a bandmate's link", async () => {
    const { owner, setlistId, token } = await createLinkedSetlist();

    await owner.revokeShareLink(setlistId, token);

    expect(await isLive(token)).toBe(false);
  });

  test('a repeated revocation spares the link that followed', async () => {
    const { owner, member, setlistId, token } = await createLinkedSetlist();
    await owner.revokeShareLink(setlistId, token);
    const newToken = await member.createShareLink(setlistId);

    await owner.revokeShareLink(setlistId, token);

    expect([await isLive(token), await isLive(newToken)]).toEqual([false, true]);
  });

  test('a link ends when its creator leaves, and stays ended when they join again', async () => {
    const { owner, member, bandId, token } = await createLinkedSetlist();

    await member.applyMutations({ name: 'leaveBand', bandId });
    await member.joinBand(bandId, owner);

    expect(await isLive(token)).toBe(false);
  });

  test("the band's setlist gets a new version when the link's creator is removed", async () => {
    const { owner, member, bandId, setlistId } = await createLinkedSetlist();
    const linked = await owner.fetchDocument(`setlist:${setlistId}`);

    await owner.applyMutations({ name: 'removeBandMember', bandId, userId: member.userId });

    const unlinked = await owner.fetchDocument(`setlist:${setlistId}`);
    expect(unlinked!.content).toMatchObject({ shareLink: null });
    expect(unlinked!.version).not.toBe(linked!.version);
  });

  test('a link ends when its creator deletes their account', async () => {
    const { member, token } = await createLinkedSetlist();

    await member.sendRequest({ method: 'DELETE', url: API_PATHS.account });

    expect(await isLive(token)).toBe(false);
  });

  test("a link outlasts another member's departure", async () => {
    const { owner, member, bandId, setlistId } = await createBandSetlist();
    const token = await owner.createShareLink(setlistId);

    await member.applyMutations({ name: 'leaveBand', bandId });

    expect(await isLive(token)).toBe(true);
  });

  test('a link ends when its personal setlist is deleted', async () => {
    const owner = await testServer.signIn();
    const { setlistId } = await createSetlist(owner);
    const token = await owner.createShareLink(setlistId);

    await owner.applyMutations({ name: 'deleteSetlist', setlistId });

    expect(await isLive(token)).toBe(false);
  });
});

describe('expiry', () => {
  const LIFETIME_MS = LIMITS.shareLinkMinDays * DAY_MS;

  test('a link follows a change of the date', async () => {
    const { owner, setlistId, token } = await createLinkedSetlist();
    await setDate(owner, setlistId, 40);

    testServer.clock.advanceTime(47 * DAY_MS);
    expect(await isLive(token)).toBe(true);
    testServer.clock.advanceTime(DAY_MS);
    expect(await isLive(token)).toBe(false);
  });

  test('a new date does not reopen an expired link', async () => {
    const { owner, setlistId, token } = await createLinkedSetlist();
    testServer.clock.advanceTime(LIFETIME_MS);

    await setDate(owner, setlistId, 10);

    expect(await isLive(token)).toBe(false);
  });

  test('a new link replaces an expired one', async () => {
    const { owner, setlistId, token } = await createLinkedSetlist();
    testServer.clock.advanceTime(LIFETIME_MS);

    const newToken = await owner.createShareLink(setlistId);

    expect([await isLive(token), await isLive(newToken)]).toEqual([false, true]);
  });
});

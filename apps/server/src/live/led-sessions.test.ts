import { randomUUID } from 'node:crypto';

import {
  END_LINE_POSITION,
  LINE_CHECKSUM_MODULUS,
  MAX_LINE_CHECKSUM_COUNT,
  MAX_QUEUE_WINDOW_LENGTH,
  MAX_SENT_ORDER_BYTES,
  LED_SESSION_TIMEOUT_MS,
  type SessionTarget,
} from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import { createBand, createBandWithSharedSong, createSetlist } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { openAuthenticatedSocket } from '../../test/test-socket.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { CLOSE_CODES } from './connection.ts';

const testServer = setUpTestServer();

function buildLeadMessage(target: SessionTarget, replacedId: string | null = null) {
  return {
    type: 'leadSession',
    target,
    lease: { id: randomUUID(), replacedId },
    position: { itemId: randomUUID(), songId: randomUUID(), semitones: 2 },
    linePosition: 4.5,
  };
}

async function connectClient(client: ApiClient, instance = testServer) {
  const socket = await openAuthenticatedSocket(instance, client);
  const listUpdates = () => socket.messages.filter((message) => message.type === 'ledSessionsChanged');
  const countPongs = () => socket.messages.filter(({ type }) => type === 'pong').length;
  return {
    ...socket,
    listUpdates,
    /** Resolves when the server has handled `messages`. It handles a socket's messages in order. */
    async sendMessages(...messages: object[]) {
      const pongCount = countPongs();
      for (const message of [...messages, { type: 'ping' }]) socket.sendMessage(message);
      await waitUntil(() => countPongs() > pongCount);
    },
    /** Waits until the latest update has one session matching each of `expectedSessions`, and no other. */
    async expectSessions(expectedSessions: Record<string, unknown>[]) {
      const expectedUpdate = expect.objectContaining({
        sessions: expectedSessions.map((session) => expect.objectContaining(session)),
      });
      await waitUntil(() => expectedUpdate.asymmetricMatch(listUpdates().at(-1) ?? {}));
    },
  };
}

/** Returns a band setlist that the owner leads, with a socket for the owner and one for the member. */
async function createLedSetlist() {
  const { owner, member, bandId } = await createBandWithSharedSong(testServer);
  const { setlistId } = await createSetlist(owner, bandId);
  const target = { bandId, setlistId };
  const [leaderSocket, memberSocket] = await Promise.all([connectClient(owner), connectClient(member)]);
  const leadMessage = buildLeadMessage(target);
  await leaderSocket.sendMessages(leadMessage);
  await memberSocket.expectSessions([{ leaderId: owner.userId }]);
  return { owner, member, bandId, target, leaderSocket, memberSocket, leadMessage };
}

function queryRows(bandId: string) {
  return testServer.queryRows('select leader_id, followers from led_sessions where band_id = $1', [bandId]);
}

test("a member who connects late receives the leader's position at once", async () => {
  const { member, target, leadMessage } = await createLedSetlist();

  const lateSocket = await connectClient(member);

  await lateSocket.expectSessions([
    { target, position: leadMessage.position, linePosition: 4.5, expiresInMs: LED_SESSION_TIMEOUT_MS },
  ]);
});

test("a member receives the end of the leader's line range", async () => {
  const { member, leaderSocket, leadMessage } = await createLedSetlist();
  const memberSocket = await connectClient(member);

  await leaderSocket.sendMessages({ ...leadMessage, endLinePosition: END_LINE_POSITION });

  await memberSocket.expectSessions([{ linePosition: 4.5, endLinePosition: END_LINE_POSITION }]);
});

test('a message with the longest queue window, section order and checksums is within the size limit', async () => {
  const { member, leaderSocket, leadMessage } = await createLedSetlist();
  const memberSocket = await connectClient(member);
  const itemIds = Array.from({ length: MAX_QUEUE_WINDOW_LENGTH }, () => randomUUID());
  const queueWindow = { startIndex: 9_000, itemIds };
  const sectionOrder = Array.from({ length: MAX_SENT_ORDER_BYTES / '"Verse",'.length }, () => 'Verse');
  const position = {
    ...leadMessage.position,
    rewriteSemitones: -11,
    afterItemId: randomUUID(),
    sectionOrder,
    lineChecksums: Array(MAX_LINE_CHECKSUM_COUNT).fill(LINE_CHECKSUM_MODULUS - 1),
  };

  await leaderSocket.sendMessages({
    ...leadMessage,
    position,
    linePosition: 10 / 3,
    endLinePosition: 100 / 3,
    queueWindow,
  });

  await memberSocket.expectSessions([{ position, queueWindow }]);
});

test('a member on another instance receives the positions in order, up to the last', async () => {
  const { member, leaderSocket, leadMessage } = await createLedSetlist();
  const messages = Array.from({ length: 20 }, (_, index) => ({ ...leadMessage, linePosition: 10 + index }));

  const linePositions = await testServer.runSecondInstance(async (instance) => {
    const socket = await connectClient(member, instance);
    await leaderSocket.sendMessages(...messages);
    await socket.expectSessions([{ linePosition: 29 }]);
    return socket.listUpdates().map(({ sessions }) => sessions[0]!.linePosition!);
  });

  expect(linePositions).toEqual(linePositions.toSorted((first, second) => first - second));
});

test("a band's rehearsal and its setlist have separate leaders", async () => {
  const { owner, member, bandId, leaderSocket, memberSocket } = await createLedSetlist();

  await memberSocket.sendMessages(buildLeadMessage({ bandId, setlistId: null }));

  await leaderSocket.expectSessions([{ leaderId: member.userId }, { leaderId: owner.userId }]);
});

test('a socket leads one session at a time', async () => {
  const { bandId, leaderSocket, memberSocket } = await createLedSetlist();
  const target = { bandId, setlistId: null };

  await leaderSocket.sendMessages(buildLeadMessage(target));

  await memberSocket.expectSessions([{ target }]);
});

test('a follower is counted until their socket closes', async () => {
  const { target, leaderSocket, memberSocket } = await createLedSetlist();

  await memberSocket.sendMessages({ type: 'followSession', target });
  await leaderSocket.expectSessions([{ followerCount: 1 }]);
  memberSocket.webSocket.close();

  await leaderSocket.expectSessions([{ followerCount: 0 }]);
});

test('a position outside the schema closes the socket', async () => {
  const { leaderSocket, leadMessage } = await createLedSetlist();

  leaderSocket.sendMessage({ ...leadMessage, position: { ...leadMessage.position, semitones: 12 } });

  expect(await leaderSocket.closeCode).toBe(CLOSE_CODES.invalidMessage);
});

describe('a lease', () => {
  test('ends when its leader leaves', async () => {
    const { leaderSocket, memberSocket } = await createLedSetlist();

    await leaderSocket.sendMessages({ type: 'leaveSession' });

    await memberSocket.expectSessions([]);
  });

  test("ends when its leader's socket closes", async () => {
    const { leaderSocket, memberSocket } = await createLedSetlist();

    leaderSocket.webSocket.terminate();

    await memberSocket.expectSessions([]);
  });

  test('that moved to a new socket outlasts the old one', async () => {
    const { owner, target, leaderSocket, memberSocket, leadMessage } = await createLedSetlist();
    await (await connectClient(owner)).sendMessages(leadMessage);

    await leaderSocket.sendMessages({ type: 'leaveSession' });
    await memberSocket.sendMessages({ type: 'followSession', target });

    await memberSocket.expectSessions([{ leaseId: leadMessage.lease.id, followerCount: 1 }]);
  });

  test('is refused while another one holds the target', async () => {
    const { target, memberSocket } = await createLedSetlist();
    const message = buildLeadMessage(target);

    await memberSocket.sendMessages(message);

    expect(memberSocket.messages).toContainEqual({ type: 'leaseRefused', leaseId: message.lease.id });
  });

  test('that was taken over cannot be renewed', async () => {
    const { member, target, leaderSocket, memberSocket, leadMessage } = await createLedSetlist();

    await memberSocket.sendMessages(buildLeadMessage(target, leadMessage.lease.id));
    await leaderSocket.sendMessages(leadMessage);

    expect(leaderSocket.messages).toContainEqual({ type: 'leaseRefused', leaseId: leadMessage.lease.id });
    await leaderSocket.expectSessions([{ leaderId: member.userId }]);
  });

  test('that expired frees the target', async () => {
    const { member, target, memberSocket } = await createLedSetlist();

    testServer.clock.advanceTime(LED_SESSION_TIMEOUT_MS);
    await memberSocket.sendMessages(buildLeadMessage(target));

    await memberSocket.expectSessions([{ leaderId: member.userId }]);
  });

  test('that expired is deleted by the cleanup', async () => {
    const { bandId } = await createLedSetlist();

    testServer.clock.advanceTime(LED_SESSION_TIMEOUT_MS + 1);
    await testServer.runCleanup();

    expect(await queryRows(bandId)).toEqual([]);
  });
});

describe('access', () => {
  test('a user outside the band can neither lead nor follow', async () => {
    const { owner, bandId, target, leadMessage } = await createLedSetlist();
    const nonMemberSocket = await connectClient(await testServer.signIn());

    await nonMemberSocket.sendMessages(buildLeadMessage(target, leadMessage.lease.id), {
      type: 'followSession',
      target,
    });

    expect(await queryRows(bandId)).toEqual([{ leader_id: owner.userId, followers: {} }]);
    expect(nonMemberSocket.messages).toEqual([{ type: 'pong' }]);
  });

  test('a removed follower receives no later position', async () => {
    const { owner, member, bandId, target, leaderSocket, memberSocket, leadMessage } =
      await createLedSetlist();
    await memberSocket.sendMessages({ type: 'followSession', target });

    await owner.applyMutations({ name: 'removeBandMember', bandId, userId: member.userId });
    await leaderSocket.sendMessages({ ...leadMessage, linePosition: 30 });
    await leaderSocket.expectSessions([{ linePosition: 30 }]);
    await memberSocket.sendMessages();

    expect(memberSocket.listUpdates().at(-1)).toMatchObject({ sessions: [{ linePosition: 4.5 }] });
  });

  test('a leader who left the band loses the lease and cannot renew it', async () => {
    const { member, bandId, target, memberSocket, leadMessage } = await createLedSetlist();
    const takeover = buildLeadMessage(target, leadMessage.lease.id);
    await memberSocket.sendMessages(takeover);

    await member.applyMutations({ name: 'leaveBand', bandId });
    await memberSocket.sendMessages(takeover);

    expect(await queryRows(bandId)).toEqual([]);
  });

  test('a setlist cannot be led in another band', async () => {
    const { member, target, memberSocket } = await createLedSetlist();
    const otherBandId = await createBand(member);

    await memberSocket.sendMessages(buildLeadMessage({ ...target, bandId: otherBandId }));

    expect(await queryRows(otherBandId)).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';

import { API_PATHS, LIMITS } from '@setlist/protocol';

import { createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { TEST_PUBLIC_URL } from '../../test/test-server.ts';
import { openAuthenticatedSocket, openSocket } from '../../test/test-socket.ts';
import { AUTH_TOKEN_LIFETIME_MS } from '../auth/auth-tokens.ts';
import { CLOSE_CODES } from './connection.ts';
import { buildMessageEvents, LIVE_EVENT_CHANNEL } from './live-events.ts';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

const testServer = setUpTestServer({ liveOptions: { reconnectDelayMs: 10, maxMessagesPerHeartbeat: 20 } });

describe('a socket', () => {
  test('answers a ping that follows its token at once', async () => {
    const { authToken } = await testServer.signIn();
    const socket = await openSocket(testServer);

    socket.sendMessage({ type: 'authenticate', authToken });
    socket.sendMessage({ type: 'ping' });

    expect([await socket.receiveMessage(), await socket.receiveMessage()]).toEqual([
      { type: 'ready', features: expect.objectContaining({ publicUrl: TEST_PUBLIC_URL, canReport: true }) },
      { type: 'pong' },
    ]);
  });

  test.each([
    ['an unknown token', '{"type":"authenticate","authToken":"unknown"}', CLOSE_CODES.unauthorized],
    ['a message before its token', '{"type":"ping"}', CLOSE_CODES.unauthorized],
    ['text that is not JSON', '<html>', CLOSE_CODES.invalidMessage],
    ['a message past the size limit', 'x'.repeat(LIMITS.socketMessageBytes + 1), MESSAGE_TOO_BIG],
  ])('is closed after %s', async (_title, text, expectedCode) => {
    const socket = await openSocket(testServer);

    socket.webSocket.send(text);

    expect(await socket.closeCode).toBe(expectedCode);
  });

  test('is closed when it sends too many messages', async () => {
    const socket = await openAuthenticatedSocket(testServer, await testServer.signIn());

    for (let count = 0; count < 20; count += 1) socket.sendMessage({ type: 'ping' });

    expect(await socket.closeCode).toBe(CLOSE_CODES.rateLimited);
  });

  test("is refused past the user's limit", async () => {
    const client = await testServer.signIn();
    await Promise.all(
      Array.from({ length: LIMITS.socketsPerUser }, () => openAuthenticatedSocket(testServer, client)),
    );
    const socket = await openSocket(testServer);

    socket.sendMessage({ type: 'authenticate', authToken: client.authToken });

    expect(await socket.closeCode).toBe(CLOSE_CODES.tooManySockets);
  });

  test('times out when it sends no token', async () => {
    await testServer.runSecondInstance(
      async (instance) => {
        expect(await (await openSocket(instance)).closeCode).toBe(CLOSE_CODES.authenticationTimeout);
      },
      { liveOptions: { authenticationTimeoutMs: 10 } },
    );
  });

  test('is dropped when it does not answer the heartbeat', async () => {
    await testServer.runSecondInstance(
      async (instance) => {
        expect(await (await openSocket(instance, { autoPong: false })).closeCode).toBe(ABNORMAL_CLOSURE);
      },
      { liveOptions: { heartbeatIntervalMs: 10 } },
    );
  });
});

describe('with two instances', () => {
  test('a change on one reaches a socket on the other', async () => {
    const client = await testServer.signIn();
    await testServer.runSecondInstance(async (instance) => {
      const socket = await openAuthenticatedSocket(instance, client);

      const songId = await createSong(client);

      expect(await socket.receiveMessage()).toEqual({
        type: 'documentsChanged',
        documentIds: [`song:${songId}`],
        versions: [expect.any(String)],
      });
    });
  });

  test("signing out closes the sockets of that token and not those of the user's other device", async () => {
    const phone = await testServer.signIn();
    const tablet = await testServer.signIn(phone.email);
    await testServer.runSecondInstance(async (instance) => {
      const phoneSocket = await openAuthenticatedSocket(instance, phone);
      const tabletSocket = await openAuthenticatedSocket(instance, tablet);

      await phone.sendRequest({ method: 'DELETE', url: API_PATHS.currentAuthToken });

      expect(await phoneSocket.closeCode).toBe(CLOSE_CODES.unauthorized);
      tabletSocket.sendMessage({ type: 'ping' });
      expect(await tabletSocket.receiveMessage()).toEqual({ type: 'pong' });
    });
  });
});

test('deleting the account closes its sockets', async () => {
  const client = await testServer.signIn();
  const socket = await openAuthenticatedSocket(testServer, await testServer.signIn(client.email));

  await client.sendRequest({ method: 'DELETE', url: API_PATHS.account });

  expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
});

describe('after the LISTEN connection is lost and replaced', () => {
  function terminateListener() {
    return testServer.queryRows(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
      [LIVE_EVENT_CHANNEL],
    );
  }

  test('a socket is told to refresh, and receives later changes', async () => {
    const client = await testServer.signIn();
    const socket = await openAuthenticatedSocket(testServer, client);

    await terminateListener();
    expect(await socket.receiveMessage()).toEqual({ type: 'manifestChanged' });

    await createSong(client);
    expect(await socket.drainMessages()).toMatchObject([{ type: 'documentsChanged' }]);
  });

  test('a socket whose token is no longer valid is closed', async () => {
    const socket = await openAuthenticatedSocket(testServer, await testServer.signIn());
    testServer.clock.advanceTime(AUTH_TOKEN_LIFETIME_MS);

    await terminateListener();

    expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
  });
});

test('a mutation succeeds when its notification fails', async () => {
  await testServer.queryRows(`
    create function public.pg_notify(text, text) returns void language plpgsql as $$ begin raise disk_full; end $$;
    do $$ begin execute format('alter database %I set search_path = public, pg_catalog', current_database()); end $$`);

  await testServer
    .runSecondInstance(async (instance) => {
      const client = await instance.signIn();
      const songId = await createSong(client);

      expect(await client.fetchContent('song', songId)).toBeDefined();
      expect(instance.logLines.join()).toContain('publishing live events failed');
    })
    .finally(() => testServer.queryRows('drop function public.pg_notify'));
});

test('a message for many users is split into payloads that NOTIFY accepts', () => {
  const userIds = Array.from({ length: 1_001 }, () => randomUUID());

  const events = buildMessageEvents(userIds, { type: 'manifestChanged' });

  expect(Math.max(...events.map((event) => JSON.stringify(event).length))).toBeLessThan(8_000);
  expect(events.flatMap((event) => ('userIds' in event ? event.userIds : []))).toEqual(userIds);
});

import { API_PATHS } from '@setlist/protocol';

import { ApiClient } from '../../dev/api-client.ts';
import { buildCreateSong, createSong } from '../../test/builders.ts';
import { startDatabaseProxy } from '../../test/database-proxy.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { TestServer } from '../../test/test-server.ts';
import { openAuthenticatedSocket } from '../../test/test-socket.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { HEALTH_PATH } from '../operations/health-routes.ts';
import { openDatabase } from './database.ts';

const testServer = setUpTestServer();

const SHORT_STALL_TIMEOUT_MS = 2_000;
const UNREACHED_STALL_TIMEOUT_MS = 600_000;

/** Starts an instance behind a proxy, and opens every connection of its pool. */
async function startProxiedInstance(stallTimeoutMs: number) {
  const proxy = await startDatabaseProxy(testServer.databaseUrl);
  const instance = new TestServer();
  await instance.start(proxy.databaseUrl, {
    database: openDatabase(proxy.databaseUrl, stallTimeoutMs),
    liveOptions: { listenerPingIntervalMs: 50, reconnectDelayMs: 50 },
  });
  const pool = instance.database.$client;
  const connections = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  for (const connection of connections) connection.release();
  return { proxy, instance };
}

describe('when the database connections stall', () => {
  let scenario: Awaited<ReturnType<typeof startProxiedInstance>>;

  afterEach(async () => {
    scenario.proxy.close();
    await scenario.instance.close();
  });

  test('the health route answers 500', async () => {
    scenario = await startProxiedInstance(UNREACHED_STALL_TIMEOUT_MS);

    scenario.proxy.stallConnections();

    expect((await scenario.instance.server.inject(HEALTH_PATH)).statusCode).toBe(500);
  });

  test('the requests that fill the pool fail, and a later one succeeds', async () => {
    scenario = await startProxiedInstance(SHORT_STALL_TIMEOUT_MS);
    const client = new ApiClient(scenario.instance, await testServer.signIn());
    const requestCount = scenario.instance.database.$client.options.max;

    scenario.proxy.stallConnections();
    const responses = await Promise.all(
      Array.from({ length: requestCount }, () => client.sendRequest({ url: API_PATHS.manifest })),
    );

    expect(responses.map(({ statusCode }) => statusCode)).toContain(500);
    expect(await client.tryMutation(buildCreateSong())).toBe('accepted');
  });

  test('a socket is told to refresh, and receives later changes', async () => {
    scenario = await startProxiedInstance(SHORT_STALL_TIMEOUT_MS);
    const client = await testServer.signIn();
    const { messages, sendMessage, receiveMessage } = await openAuthenticatedSocket(
      scenario.instance,
      client,
    );
    // The answer follows the queries of the socket's authentication.
    sendMessage({ type: 'ping' });
    await receiveMessage();

    scenario.proxy.stallConnections();
    await waitUntil(() => messages.length > 0);
    await createSong(client);
    await waitUntil(() => messages.length > 1);

    expect(messages).toMatchObject([{ type: 'manifestChanged' }, { type: 'documentsChanged' }]);
  });
});

test('a connection sends only startup parameters that a default PgBouncer accepts', async () => {
  const acceptedNames = ['application_name', 'client_encoding'];

  const rows = await testServer.queryRows(`select name from pg_settings where source = 'client'`);

  expect(rows.filter(({ name }) => !acceptedNames.includes(name))).toEqual([]);
});

test.each(['statement_timeout', 'idle_in_transaction_session_timeout'])(
  'a pooled connection has a %s',
  async (name) => {
    expect(await testServer.queryRows(`show ${name}`)).toEqual([{ [name]: '15s' }]);
  },
);

import { buildSong } from '../../test/builders.ts';
import { buildSongCreation, createSyncedDevice } from '../../test/synced-device.ts';
import { songs } from '../database/view-tables.ts';
import { BackendError } from '../services/backend/backend.ts';
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './live-channel.ts';
import {
  LARGE_BATCH_DEBOUNCE_MS,
  LARGE_COMMIT_DEBOUNCE_MS,
  LARGE_COMMIT_MUTATION_COUNT,
  MAX_SOCKET_WAIT_MS,
  POLLING_INTERVAL_MS,
  startSyncClient,
} from './sync-client.ts';

beforeEach(() => jest.useFakeTimers());

async function startDevice() {
  const device = await createSyncedDevice();
  const client = startSyncClient(device.context, device.services);
  await jest.advanceTimersByTimeAsync(0);
  return { ...device, client, backend: device.services.backend };
}

function buildLargeCommit() {
  return Array.from({ length: LARGE_COMMIT_MUTATION_COUNT }, () => buildSongCreation(buildSong()));
}

test('a document named by the live channel is fetched without the manifest', async () => {
  const { server, backend, readRows } = await startDevice();
  const fetchManifest = jest.spyOn(backend, 'fetchManifest');

  server.putDocument('song', buildSong());
  await jest.advanceTimersByTimeAsync(0);

  expect(await readRows(songs)).toHaveLength(1);
  expect(fetchManifest).not.toHaveBeenCalled();
});

test("the notification of a device's own edit causes no second query", async () => {
  const { backend, client } = await startDevice();
  const queryDocuments = jest.spyOn(backend, 'queryDocuments');

  await client.commitMutations([buildSongCreation(buildSong())]);
  await jest.advanceTimersByTimeAsync(0);

  expect(queryDocuments).toHaveBeenCalledTimes(1);
});

test("a change made while the result of a device's own edit is in transit is fetched", async () => {
  const { server, backend, client, readRows } = await startDevice();
  const song = buildSong();
  const { queryDocuments } = backend;
  jest.spyOn(backend, 'queryDocuments').mockImplementationOnce(async (...parameters) => {
    const result = await queryDocuments(...parameters);
    server.putDocument('song', { ...song, bpm: 92 });
    return result;
  });

  await client.commitMutations([buildSongCreation(song)]);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readRows(songs)).toMatchObject([{ bpm: 92 }]);
});

describe('at start-up the manifest is compared', () => {
  async function startDeviceWithPendingSocket() {
    const { context, services } = await createSyncedDevice();
    const fetchManifest = jest.spyOn(services.backend, 'fetchManifest');
    const openLiveSocket = jest
      .spyOn(services.backend, 'openLiveSocket')
      .mockReturnValue({ sendMessage: jest.fn(), close: jest.fn() });
    startSyncClient(context, services);
    await jest.advanceTimersByTimeAsync(0);
    return { fetchManifest, socketHandlers: openLiveSocket.mock.calls[0][1] };
  }

  test('once, after the socket is ready', async () => {
    const { fetchManifest, socketHandlers } = await startDeviceWithPendingSocket();
    expect(fetchManifest).not.toHaveBeenCalled();

    socketHandlers.onMessage({ type: 'ready' });
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchManifest).toHaveBeenCalledTimes(1);
  });

  test('at once when the socket is refused', async () => {
    const { fetchManifest, socketHandlers } = await startDeviceWithPendingSocket();

    socketHandlers.onClose();
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchManifest).toHaveBeenCalledTimes(1);
  });

  test('again when the socket becomes ready after the maximum wait', async () => {
    const { fetchManifest, socketHandlers } = await startDeviceWithPendingSocket();
    await jest.advanceTimersByTimeAsync(MAX_SOCKET_WAIT_MS);

    socketHandlers.onMessage({ type: 'ready' });
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchManifest).toHaveBeenCalledTimes(2);
  });

  test('once when every socket times out', async () => {
    const { fetchManifest } = await startDeviceWithPendingSocket();

    await jest.advanceTimersByTimeAsync(5 * RESPONSE_TIMEOUT_MS);

    expect(fetchManifest).toHaveBeenCalledTimes(1);
  });
});

test('a series of large batches causes one comparison', async () => {
  const { server, backend } = await startDevice();
  const fetchManifest = jest.spyOn(backend, 'fetchManifest');

  for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
    server.sendMessage({ type: 'manifestChanged', isLargeBatch: true });
    await jest.advanceTimersByTimeAsync(LARGE_BATCH_DEBOUNCE_MS / 2);
  }
  await jest.advanceTimersByTimeAsync(LARGE_BATCH_DEBOUNCE_MS);

  expect(fetchManifest).toHaveBeenCalledTimes(1);
});

test('a change of access causes a comparison at once', async () => {
  const { server, backend } = await startDevice();
  const fetchManifest = jest.spyOn(backend, 'fetchManifest');

  server.sendMessage({ type: 'manifestChanged' });
  await jest.advanceTimersByTimeAsync(0);

  expect(fetchManifest).toHaveBeenCalledTimes(1);
});

test('a series of large commits is sent in full batches after its end', async () => {
  const { backend, client } = await startDevice();
  client.liveChannel.disconnect();
  await jest.advanceTimersByTimeAsync(0);
  const sendMutations = jest.spyOn(backend, 'sendMutations');

  for (let commitIndex = 0; commitIndex < 3; commitIndex++) {
    await client.commitMutations(buildLargeCommit());
    await jest.advanceTimersByTimeAsync(LARGE_COMMIT_DEBOUNCE_MS / 2);
  }
  await jest.advanceTimersByTimeAsync(LARGE_COMMIT_DEBOUNCE_MS);

  expect(sendMutations.mock.calls.map(([, batch]) => batch.mutations.length)).toEqual([100, 50]);
});

test("another device's large batch does not postpone a large commit", async () => {
  const { server, client } = await startDevice();
  await client.commitMutations(buildLargeCommit());

  server.sendMessage({ type: 'manifestChanged', isLargeBatch: true });
  await jest.advanceTimersByTimeAsync(LARGE_COMMIT_DEBOUNCE_MS);

  expect(server.listContents('song')).toHaveLength(LARGE_COMMIT_MUTATION_COUNT);
});

test('polling recovers from a lost notification', async () => {
  const { server, client, readRows } = await startDevice();
  client.liveChannel.disconnect();
  await jest.advanceTimersByTimeAsync(0);
  server.putDocument('song', buildSong());

  await jest.advanceTimersByTimeAsync(POLLING_INTERVAL_MS);

  expect(await readRows(songs)).toHaveLength(1);
});

test('entering the foreground recovers from a lost notification', async () => {
  const { server, services, readRows } = await startDevice();
  server.sockets.clear();
  server.putDocument('song', buildSong());

  services.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readRows(songs)).toHaveLength(1);
});

test('an edit made offline is sent when the server is back', async () => {
  const { server, backend, client } = await startDevice();
  backend.setFailure('offline');
  await client.commitMutations([buildSongCreation(buildSong())]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(client.loop.status.failure).toBe('offline');

  backend.setFailure(null);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.listContents('song')).toHaveLength(1);
  expect(client.loop.status.failure).toBeNull();
});

test('a rate limit delays the retry, even after a new edit', async () => {
  const { backend, client } = await startDevice();
  const sendMutations = jest
    .spyOn(backend, 'sendMutations')
    .mockRejectedValueOnce(new BackendError('rateLimited', { retryAfterSeconds: 10 }));

  await client.commitMutations([buildSongCreation(buildSong())]);
  await jest.advanceTimersByTimeAsync(1_000);
  await client.commitMutations([buildSongCreation(buildSong())]);
  await jest.advanceTimersByTimeAsync(8_000);

  expect(sendMutations).toHaveBeenCalledTimes(1);
});

test('overlapping requests to sync send a mutation once', async () => {
  const { backend, client, commitMutations } = await startDevice();
  const sendMutations = jest.spyOn(backend, 'sendMutations');
  await commitMutations(buildSongCreation(buildSong()));

  await Promise.all([client.loop.syncAll(), client.loop.syncAll()]);

  expect(sendMutations).toHaveBeenCalledTimes(1);
});

test('a socket that does not answer the heartbeat is replaced', async () => {
  const { server } = await startDevice();

  server.sockets.clear();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1_000);

  expect(server.sockets.size).toBe(1);
});

test('a socket that answers the heartbeat is kept', async () => {
  const { backend } = await startDevice();
  const openLiveSocket = jest.spyOn(backend, 'openLiveSocket');

  await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

  expect(openLiveSocket).not.toHaveBeenCalled();
});

test('a stopped client leaves no timer', async () => {
  const { server, backend, client } = await startDevice();
  server.sendMessage({ type: 'manifestChanged', isLargeBatch: true });
  await client.commitMutations(buildLargeCommit());
  backend.setFailure('offline');
  await jest.advanceTimersByTimeAsync(0);

  client.stop();

  expect(jest.getTimerCount()).toBe(0);
});

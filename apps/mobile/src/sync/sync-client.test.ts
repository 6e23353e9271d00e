import { buildSong } from '../../test/builders.ts';
import { buildSongCreation, createSyncedDevice } from '../../test/synced-device.ts';
import { songs } from '../database/view-tables.ts';
import { BackendError } from '../services/backend.ts';
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './live-channel.ts';
import { POLLING_INTERVAL_MS, startSyncClient } from './sync-client.ts';

beforeEach(() => jest.useFakeTimers());

async function startDevice() {
  const device = await createSyncedDevice();
  const client = startSyncClient(device.context, device.services);
  await jest.advanceTimersByTimeAsync(0);
  return { ...device, client, backend: device.services.backend };
}

/** Returns a device whose server has a song that no notification announced. */
async function startDeviceWithLostNotification() {
  const device = await startDevice();
  device.client.liveChannel.disconnect();
  jest.spyOn(device.client.liveChannel, 'connect').mockReturnValue();
  await jest.advanceTimersByTimeAsync(0);
  device.server.putDocument('song', buildSong());
  return device;
}

test('a document named by the live channel is fetched without the manifest', async () => {
  const { server, backend, readRows } = await startDevice();
  const fetchManifest = jest.spyOn(backend, 'fetchManifest');

  server.putDocument('song', buildSong());
  await jest.advanceTimersByTimeAsync(0);

  expect(await readRows(songs)).toHaveLength(1);
  expect(fetchManifest).not.toHaveBeenCalled();
});

test('polling recovers from a lost notification', async () => {
  const { readRows } = await startDeviceWithLostNotification();

  await jest.advanceTimersByTimeAsync(POLLING_INTERVAL_MS);

  expect(await readRows(songs)).toHaveLength(1);
});

test('entering the foreground recovers from a lost notification', async () => {
  const { services, readRows } = await startDeviceWithLostNotification();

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
  const { backend, client } = await startDevice();
  backend.setFailure('offline');
  await jest.advanceTimersByTimeAsync(0);

  client.stop();

  expect(jest.getTimerCount()).toBe(0);
});

import { buildDocumentId, buildSongChanges, LIMITS, type MutationInput } from '@setlist/protocol';
import { buildArtist, buildSong } from '../../test/builders.ts';
import { buildSongCreation, createSyncedDevice } from '../../test/synced-device.ts';
import { acceptedMutations, outbox } from '../database/sync-tables.ts';
import { songs } from '../database/view-tables.ts';
import { BackendError } from '../services/backend/backend.ts';
import { POLLING_INTERVAL_MS, startSyncClient } from './sync-client.ts';

const REQUEST_TIMEOUT_MS = 60_000;
const song = buildSong();
const setTempo: MutationInput = {
  name: 'updateSong',
  songId: song.id,
  changes: buildSongChanges(song, { bpm: 92 }),
};

beforeEach(() => jest.useFakeTimers());

async function startDevice(documents?: Parameters<typeof createSyncedDevice>[0]) {
  const device = await createSyncedDevice(documents);
  const reportError = jest.spyOn(device.services.monitoring, 'reportError');
  const client = startSyncClient(device.context, device.services);
  await jest.advanceTimersByTimeAsync(0);
  async function edit(...inputs: MutationInput[]) {
    await client.commitMutations(inputs);
    await jest.advanceTimersByTimeAsync(0);
  }
  const listServerTitles = () => device.server.listContents('song').map(({ title }) => title);
  return { ...device, client, backend: device.services.backend, reportError, edit, listServerTitles };
}

/** Resolves after the time that `body` takes at 32 kbit/s, or rejects at the request's timeout. */
async function transferSlowly(body: unknown) {
  const durationMs = JSON.stringify(body).length / 4;
  await new Promise((resolve) => setTimeout(resolve, Math.min(durationMs, REQUEST_TIMEOUT_MS)));
  if (durationMs > REQUEST_TIMEOUT_MS) throw new BackendError('timeout');
}

function buildLongSongs(count: number) {
  return Array.from({ length: count }, () => buildSong({ body: 'Rain on the road\n'.repeat(180) }));
}

describe('at 32 kbit/s', () => {
  test('150 songs are uploaded', async () => {
    const { backend, edit, listServerTitles } = await startDevice();
    const { sendMutations } = backend;
    jest.spyOn(backend, 'sendMutations').mockImplementation(async (authToken, batch) => {
      await transferSlowly(batch);
      return sendMutations(authToken, batch);
    });

    await edit(...buildLongSongs(150).map(buildSongCreation));
    await jest.advanceTimersByTimeAsync(POLLING_INTERVAL_MS);

    expect(listServerTitles()).toHaveLength(150);
  });

  async function startSlowDownload() {
    const device = await startDevice();
    const { queryDocuments } = device.backend;
    jest.spyOn(device.backend, 'queryDocuments').mockImplementation(async (...parameters) => {
      const result = await queryDocuments(...parameters);
      await transferSlowly(result);
      return result;
    });
    for (const longSong of buildLongSongs(300)) device.server.putDocument('song', longSong);
    await jest.advanceTimersByTimeAsync(0);
    return device;
  }

  test('300 songs are downloaded', async () => {
    const { readRows } = await startSlowDownload();

    await jest.advanceTimersByTimeAsync(2 * POLLING_INTERVAL_MS);

    expect(await readRows(songs)).toHaveLength(300);
  });

  test('an edit is sent before a long download ends', async () => {
    const { server, edit, readRows } = await startSlowDownload();
    await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

    await edit(buildSongCreation(song));
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(server.receivedMutations).toHaveLength(1);
    expect((await readRows(songs)).length).toBeLessThan(300);
  });
});

describe('when a proxy refuses', () => {
  async function startDeviceBehindProxy(refusedText: string) {
    const device = await startDevice();
    const { sendMutations } = device.backend;
    jest.spyOn(device.backend, 'sendMutations').mockImplementation(async (authToken, batch) => {
      if (JSON.stringify(batch).includes(refusedText)) throw new BackendError('offline', { isRefusal: true });
      return sendMutations(authToken, batch);
    });
    await device.edit(
      ...['First', 'Refused', 'Last'].map((title) => buildSongCreation(buildSong({ title }))),
    );
    return device;
  }

  test('one song, the others are sent and it stays in the outbox', async () => {
    const { client, listServerTitles, readRows } = await startDeviceBehindProxy('Refused');

    expect(listServerTitles()).toEqual(['First', 'Last']);
    expect(await readRows(outbox)).toMatchObject([{ mutation: { fields: { title: 'Refused' } } }]);
    expect(client.loop.status).toMatchObject({ failure: null, hasDeferredMutations: true });
  });

  test('every request, the phone is offline', async () => {
    const { client } = await startDeviceBehindProxy('sentAt');

    expect(client.loop.status).toMatchObject({ failure: 'offline', hasDeferredMutations: false });
  });
});

describe('a mutation that the server cannot process', () => {
  async function deferArtistCreation() {
    const device = await startDevice();
    const artist = buildArtist();
    device.server.canProcess = ({ name }) => name !== 'createArtist';
    await device.edit(
      { name: 'createArtist', artistId: artist.id, fields: artist },
      buildSongCreation({ ...song, artistId: artist.id }),
      setTempo,
      buildSongCreation(buildSong({ title: 'Unrelated' })),
    );
    return device;
  }

  test('holds back only the mutations that depend on it', async () => {
    expect((await deferArtistCreation()).listServerTitles()).toEqual(['Unrelated']);
  });

  test('is sent again with them, in order', async () => {
    const { server, client } = await deferArtistCreation();

    server.canProcess = () => true;
    await jest.advanceTimersByTimeAsync(POLLING_INTERVAL_MS);

    expect(server.getDocument(buildDocumentId('song', song.id))?.content).toMatchObject({ bpm: 92 });
    expect(client.loop.status.hasDeferredMutations).toBe(false);
  });
});

describe('Retry-After', () => {
  async function startRateLimitedDevice() {
    const device = await startDevice();
    jest
      .spyOn(device.backend, 'sendMutations')
      .mockRejectedValueOnce(new BackendError('rateLimited', { retryAfterSeconds: 60 }));
    await device.edit(buildSongCreation(song));
    device.services.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(59_000);
    return device;
  }

  test('is not shortened by entering the foreground', async () => {
    expect((await startRateLimitedDevice()).listServerTitles()).toEqual([]);
  });

  test('is followed by the retry', async () => {
    const { listServerTitles } = await startRateLimitedDevice();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(listServerTitles()).toEqual([song.title]);
  });
});

test.each([
  [new TypeError('undefined is not an object'), 'internal', 1],
  [new Error('Failed query', { cause: new Error('database or disk is full') }), 'storage', 1],
  [new BackendError('upgradeRequired'), 'outdated', 0],
])('%s is the failure %s, with %i reports to monitoring', async (error, failure, reportCount) => {
  const { backend, client, reportError } = await startDevice();
  jest.spyOn(backend, 'fetchManifest').mockRejectedValue(error);

  await client.loop.syncAll();

  expect(client.loop.status.failure).toBe(failure);
  expect(reportError).toHaveBeenCalledTimes(reportCount);
});

test('a lost mutation is replayed although the token is still valid', async () => {
  const { server, backend, client, edit } = await startDevice({ song: [song] });
  const restoreBackup = server.createBackup();
  await edit(setTempo);
  restoreBackup();
  backend.results.clear();

  await client.loop.syncAll();

  expect(server.listContents('song')).toMatchObject([{ bpm: 92 }]);
});

test('an accepted mutation is dropped after the replay period', async () => {
  const { edit, readRows } = await startDevice();
  await edit(buildSongCreation(song));

  jest.setSystemTime(Date.now() + (LIMITS.replayDays + 1) * 86_400_000);
  await edit(setTempo);

  expect(await readRows(acceptedMutations)).toMatchObject([{ mutation: { name: 'updateSong' } }]);
});

test('a notification of a stored version does not send a waiting mutation again', async () => {
  const { backend, client, context, edit } = await startDevice({ song: [song] });
  const sendMutations = jest
    .spyOn(backend, 'sendMutations')
    .mockImplementation(async (_authToken, { mutations }) =>
      mutations.map(({ id }) => ({
        mutationId: id,
        rejection: 'noAccess',
        documentIds: [],
        isWaiting: true,
      })),
    );
  const documentId = buildDocumentId('song', song.id);
  const { documents } = await backend.queryDocuments(context.authToken, [documentId]);
  await edit(setTempo);

  client.loop.requestSync([documentId], [documents[0]!.version]);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendMutations).toHaveBeenCalledTimes(1);
});

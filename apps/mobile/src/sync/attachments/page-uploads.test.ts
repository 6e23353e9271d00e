import { buildChanges, rotatePage } from '@setlist/protocol';

import { buildPageImage, createPageDevice, IMAGE_BYTES, listHashes } from '../../../test/page-device.ts';
import { listUnsentPages } from '../../data/pages/page-queries.ts';
import { planSongCopies } from '../../data/songs/song-creation.ts';
import { readSong } from '../../data/songs/song-queries.ts';
import { countUnsentWork, listRejectedEdits } from '../../data/sync/unsent-queries.ts';
import { BackendError } from '../../services/backend/backend.ts';
import { compareManifest } from '../pull-documents.ts';

let device: Awaited<ReturnType<typeof createPageDevice>>;

beforeEach(async () => {
  device = await createPageDevice();
});
afterEach(() => device.stopQueues());

async function syncAll() {
  await device.sendOutbox();
  await device.queue.retryAll();
}

function spyOnUploads() {
  return jest.spyOn(device.services.backend, 'uploadPageImage');
}

async function copySong(songId: string) {
  const { context } = device;
  const mutations = await context.database.read(async (executor) => {
    const song = (await readSong(executor, songId))!;
    return planSongCopies(executor, context, [{ song, copyId: context.ids.createId() }]);
  });
  await device.commitMutations(...mutations);
}

test('an image is not sent before the server has its song', async () => {
  await device.createOwnSong(1);
  const upload = spyOnUploads();

  await device.queue.checkServer();

  expect(upload).not.toHaveBeenCalled();
});

test('pages count as unsent until they are uploaded', async () => {
  await device.createOwnSong(1, 2);
  await device.sendOutbox();
  expect(await device.context.database.read(countUnsentWork)).toMatchObject({
    mutationCount: 0,
    pageCount: 2,
  });

  await device.queue.checkServer();

  expect(await device.context.database.read(countUnsentWork)).toMatchObject({ pageCount: 0 });
});

test('after a kill, the queue resumes with the image that was in flight', async () => {
  const song = await device.createOwnSong(1, 2, 3);
  const { uploadPageImage } = device.services.backend;
  const upload = spyOnUploads()
    .mockImplementationOnce(uploadPageImage)
    .mockRejectedValueOnce(new BackendError('offline'));
  await syncAll();
  await device.queue.stop();
  upload.mockClear();

  await device.startApp().queue.requestRun();

  expect(upload.mock.calls.map(([, { hash }]) => hash).sort()).toEqual(listHashes(song).slice(1).sort());
});

test('rotating a page uploads nothing', async () => {
  const song = await device.createOwnSong(1);
  await syncAll();
  const upload = spyOnUploads();

  const changes = buildChanges(song, { pages: song.pages.map(rotatePage) });
  await device.commitMutations({ name: 'updateSong', songId: song.id, changes });
  await syncAll();

  expect(upload).not.toHaveBeenCalled();
});

test('an image that the server lost in a restore is uploaded again', async () => {
  const song = await device.createOwnSong(1);
  await syncAll();
  device.server.pageImages.clear();

  await device.queue.checkServer();

  expect(device.listUploadedHashes()).toEqual(listHashes(song));
});

test('an image that the server refuses is reported, and does not hold back the others', async () => {
  await device.createOwnSong(1, 2);
  spyOnUploads().mockRejectedValueOnce(new BackendError('invalidRequest', { isRefusal: true }));

  await syncAll();

  expect(await device.context.database.read(listUnsentPages)).toMatchObject([
    { pageCount: 1, refusal: 'invalid' },
  ]);
});

test('pages that do not fit beside a concurrent edit are kept as a rejected edit', async () => {
  const song = await device.createOwnSong(1);
  await syncAll();
  device.server.getRejectedParts = () => [{ partId: 'pages', rejection: 'limitExceeded' }];
  const pages = [...song.pages, await device.files.storeImage(buildPageImage(2))];
  await device.commitMutations({
    name: 'updateSong',
    songId: song.id,
    changes: buildChanges(song, { pages }),
  });

  await device.sendOutbox();

  expect(await device.context.database.read(listRejectedEdits)).toMatchObject([{ fields: { pages } }]);
});

describe('an image that exceeds the quota', () => {
  beforeEach(async () => {
    device.server.pageQuota.freeBytes = IMAGE_BYTES - 1;
    await device.createOwnSong(1);
  });

  test('is reported without being sent', async () => {
    const upload = spyOnUploads();

    await syncAll();

    expect(await device.context.database.read(listUnsentPages)).toMatchObject([{ refusal: 'storageFull' }]);
    expect(upload).not.toHaveBeenCalled();
  });

  test('is uploaded once there is room', async () => {
    await syncAll();
    device.server.pageQuota.freeBytes = IMAGE_BYTES;

    await device.queue.checkServer();

    expect(await device.context.database.read(listUnsentPages)).toEqual([]);
  });
});

describe("a copy of a bandmate's song", () => {
  test('keeps its image when the original is unshared before the phone reconnects', async () => {
    const song = await device.receiveSharedSong(1);
    await device.queue.checkServer();
    await copySong(song.id);
    device.server.removeDocument(`song:${song.id}`);
    await compareManifest(device.context);

    await syncAll();

    expect(device.listUploadedHashes()).toEqual(listHashes(song));
  });

  test('gets an image that was not on the phone from the original', async () => {
    const song = await device.receiveSharedSong(1);
    await copySong(song.id);

    await syncAll();

    expect(device.listUploadedHashes()).toEqual(listHashes(song));
  });
});

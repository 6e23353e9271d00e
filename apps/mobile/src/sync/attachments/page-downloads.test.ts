import type { Song } from '@setlist/protocol';

import { buildSetlist, buildSongItem } from '../../../test/builders.ts';
import { buildPageImage, createPageDevice, listHashes } from '../../../test/page-device.ts';
import { writeDraft } from '../../data/drafts/draft-queries.ts';
import { buildNewSongDraft } from '../../data/drafts/editor-draft.ts';
import { buildUndownloadedPageCountQuery } from '../../data/pages/page-queries.ts';
import { compareManifest } from '../pull-documents.ts';

const DAY_MS = 86_400_000;

let device: Awaited<ReturnType<typeof createPageDevice>>;

beforeEach(async () => {
  jest.useFakeTimers({
    now: Date.UTC(2030, 5, 10, 20),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  device = await createPageDevice({ cacheImageCount: 2 });
});
afterEach(async () => {
  await device.stopQueues();
  jest.useRealTimers();
});

async function receiveSetlist(song: Song, date: string) {
  const setlist = buildSetlist({ date, items: [buildSongItem(song)] });
  device.server.putDocument('setlist', setlist);
  await compareManifest(device.context);
  return setlist;
}

async function receiveScheduledSong(seed: number, date: string) {
  const song = await device.receiveSharedSong(seed);
  await receiveSetlist(song, date);
  return song;
}

describe('the cache', () => {
  test('is filled with the upcoming setlists, soonest first', async () => {
    await receiveScheduledSong(1, '2030-06-01');
    await device.receiveSharedSong(2);
    const nextWeek = await receiveScheduledSong(3, '2030-06-17');
    const today = await receiveScheduledSong(4, '2030-06-10');

    await device.queue.checkServer();

    expect(await device.listPhoneHashes()).toEqual(listHashes(today, nextWeek));
  });

  test('evicts the least recently used image for an upcoming setlist', async () => {
    const songs = [await device.receiveSharedSong(1), await device.receiveSharedSong(2)];
    await device.queue.checkServer();
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    await device.files.markUsed(listHashes(songs[1]!)[0]!);
    const upcoming = await receiveScheduledSong(3, '2030-06-17');

    await device.queue.checkServer();

    expect(await device.listPhoneHashes()).toEqual(listHashes(songs[1]!, upcoming));
  });

  test('never evicts an image that is not uploaded', async () => {
    device.server.pageQuota.freeBytes = 0;
    const song = await device.createOwnSong(1, 2, 3);
    await device.sendOutbox();

    await device.queue.checkServer();

    expect(await device.listPhoneHashes()).toEqual(listHashes(song));
  });

  test('gets an image that is on screen, although upcoming setlists fill it', async () => {
    await receiveScheduledSong(1, '2030-06-17');
    await receiveScheduledSong(2, '2030-06-17');
    const [hash] = listHashes(await device.receiveSharedSong(3));

    device.queue.watchImage(hash!);
    await device.queue.checkServer();

    expect(await device.listPhoneHashes()).toContain(hash);
  });
});

describe('a download', () => {
  test("lowers the count of its setlist's undownloaded pages", async () => {
    const setlist = await receiveSetlist(await device.receiveSharedSong(1), '2030-06-17');
    const { database, userId } = device.context;
    const countPages = () =>
      database.read((executor) => buildUndownloadedPageCountQuery(setlist.id).read(executor, userId));
    expect(await countPages()).toBe(1);

    await device.queue.checkServer();

    expect(await countPages()).toBe(0);
  });

  test('with another hash, such as a Wi-Fi login page, is not stored', async () => {
    const [hash] = listHashes(await device.receiveSharedSong(1));
    jest.spyOn(device.services.backend, 'downloadPageImage').mockResolvedValue(buildPageImage(2).bytes);

    await device.queue.checkServer();

    expect(await device.listPhoneHashes()).toEqual([]);
    expect(device.queue.getDownloadStatus(hash!)).toBe('offline');
  });

  test('that failed offline keeps that status until it is tried again', async () => {
    const [hash] = listHashes(await device.receiveSharedSong(1));
    device.services.backend.setFailure('offline');
    await device.queue.checkServer();

    await device.queue.requestRun();

    expect(device.queue.getDownloadStatus(hash!)).toBe('offline');
  });

  test('of an image that its owner has not uploaded is repeated until it succeeds', async () => {
    const [hash] = listHashes(await device.receiveSharedSong(1));
    const images = [...device.server.pageImages];
    device.server.pageImages.clear();
    await device.queue.checkServer();
    expect(device.queue.getDownloadStatus(hash!)).toBe('missing');
    device.server.pageImages.set(...images[0]!);
    const stored = new Promise((resolve) => device.context.database.subscribe(resolve));

    jest.runOnlyPendingTimers();
    await stored;

    expect(await device.listPhoneHashes()).toEqual([hash]);
  });

  test('that ends after a sign-out writes no file', async () => {
    await device.receiveSharedSong(1);
    jest.spyOn(device.services.backend, 'downloadPageImage').mockImplementation(async () => {
      await device.queue.stop();
      return buildPageImage(1).bytes;
    });

    await device.queue.checkServer();

    expect(await device.listPhoneHashes()).toEqual([]);
  });
});

describe('a file', () => {
  async function runQueueAfter(durationMs: number) {
    jest.setSystemTime(Date.now() + durationMs);
    await device.queue.requestRun();
  }

  test('that no song has is deleted after a day', async () => {
    await device.files.storeImage(buildPageImage(1));
    await runQueueAfter(0);
    await runQueueAfter(DAY_MS - 1);
    expect(await device.listPhoneHashes()).toHaveLength(1);

    await runQueueAfter(1);

    expect(await device.listPhoneHashes()).toEqual([]);
  });

  test('that only a draft has is kept', async () => {
    const page = await device.files.storeImage(buildPageImage(1));
    const draft = buildNewSongDraft(page.id, 'manual', { pages: [page] });
    await device.context.database.write((executor) => writeDraft(executor, draft, Date.now()));

    await runQueueAfter(0);
    await runQueueAfter(DAY_MS);

    expect(await device.listPhoneHashes()).toEqual([page.hash]);
  });

  test('that the phone lost is downloaded again at the next start', async () => {
    const [hash] = listHashes(await device.receiveSharedSong(1));
    await device.queue.checkServer();
    await device.files.directory.deleteFile(hash!);

    await device.startApp().queue.requestRun();

    expect(await device.listPhoneHashes()).toEqual([hash]);
  });
});

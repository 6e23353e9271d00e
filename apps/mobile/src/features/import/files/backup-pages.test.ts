import { rotatePage } from '@setlist/protocol';
import { IMPORT_LIMITS } from '@setlist/song-formats';

import { buildSong } from '../../../../test/builders.ts';
import { createImportDevice } from '../../../../test/import-device.ts';
import { buildPageImage } from '../../../../test/page-device.ts';
import { buildSongCreation } from '../../../../test/synced-device.ts';
import { songs } from '../../../database/view-tables.ts';

async function createDeviceWithPages(images = [buildPageImage(1), buildPageImage(2)]) {
  const device = await createImportDevice();
  const pages = [];
  for (const image of images) pages.push(rotatePage(await device.pageFiles.storeImage(image)));
  await device.commitMutations(buildSongCreation(buildSong({ title: 'Hymn 12', body: '', pages })));
  return { device, pages, images };
}

test("a backup restores a song's pages with their order, rotation and images", async () => {
  const { device, pages, images } = await createDeviceWithPages();
  const newDevice = await createImportDevice();

  await newDevice.saveReview(await newDevice.reviewFiles(await device.exportBackup()));

  expect(await newDevice.readRows(songs)).toMatchObject([{ title: 'Hymn 12', pages }]);
  expect(await Promise.all(pages.map((page) => newDevice.pageFiles.readFile(page.hash)))).toEqual(
    images.map((image) => image.bytes),
  );
});

test('a song whose image is not in the backup is offered, with a failure that names it', async () => {
  const { pages } = await createDeviceWithPages();
  const device = await createImportDevice({ song: [buildSong({ title: 'Hymn 12', pages })] });

  const review = await (await createImportDevice()).reviewFiles(await device.exportBackup());

  expect(review.candidates).toHaveLength(1);
  expect(review.failures).toMatchObject([{ code: 'missingPages', songTitle: 'Hymn 12' }]);
});

test('a backup that is larger than one file may be is read one image at a time', async () => {
  const imageBytes = 2_000_000;
  const imageCount = Math.ceil(IMPORT_LIMITS.fileBytes / imageBytes);
  const { device, pages } = await createDeviceWithPages(
    Array.from({ length: imageCount }, (_, index) => buildPageImage(index, imageBytes)),
  );
  const backup = await device.exportBackup();
  const bytes = await backup.readBytes();
  const readRange = jest.fn((start: number, end: number) => bytes.subarray(start, end));
  const newDevice = await createImportDevice();

  await newDevice.reviewFiles({
    ...backup,
    readBytes: () => Promise.reject(new Error('Too large')),
    readRange,
  });

  expect(await newDevice.pageFiles.directory.listHashes()).toEqual(pages.map((page) => page.hash));
  expect(Math.max(...readRange.mock.results.map(({ value }) => value.length))).toBe(imageBytes);
});

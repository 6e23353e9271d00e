import { SCAN_PAGE, buildSongPage } from '../../../../../../packages/song-formats/test/pdf-pages.ts';
import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { buildFakePdf } from '../../../../test/fake-pdf-reader.ts';
import { createImportDevice } from '../../../../test/import-device.ts';
import { isNewCandidate } from './import-review.ts';

const SHEET_FILE = buildPickedFile('rain.pdf', buildFakePdf([buildSongPage('Rain Road')]));

function buildScanFile(fileName: string, pageCount = 3) {
  return buildPickedFile(fileName, buildFakePdf(Array(pageCount).fill(SCAN_PAGE)));
}

/** Imports `Hymn.pdf` and `Psalm.pdf`, and aborts after the second page of the second. */
async function abortDuringSecondScan() {
  const device = await createImportDevice();
  const files = [buildScanFile('Hymn.pdf'), buildScanFile('Psalm.pdf')];
  const controller = new AbortController();
  const onProgress = ({ storedPageCount = 0 } = {}) => void (storedPageCount === 3 && controller.abort());
  await device.saveReview(await device.reviewFiles(...files), {
    taskOptions: { signal: controller.signal, onProgress },
  });
  return { device, files };
}

test('a scan is saved with its pages in order', async () => {
  const device = await createImportDevice();

  await device.saveReview(await device.reviewFiles(buildScanFile('Hymn.pdf')));

  const [{ pages }] = (await device.readLibrary()).songs;
  const images = await Promise.all(pages.map(({ hash }) => device.pageFiles.readFile(hash)));
  expect(images.map((bytes) => new TextDecoder().decode(bytes).split(' ')[1])).toEqual(['0', '1', '2']);
});

test.each([
  ['text', { hasText: true, pageCount: 0 }],
  ['textAndPages', { hasText: true, pageCount: 1 }],
  ['pages', { hasText: false, pageCount: 1 }],
] as const)('a sheet from a PDF is saved as %s', async (content, expectedSong) => {
  const device = await createImportDevice();

  await device.saveReview(await device.reviewEditedFiles([SHEET_FILE], { 'song:0': { content } }));

  const [{ body, pages }] = (await device.readLibrary()).songs;
  expect({ hasText: body !== '', pageCount: pages.length }).toEqual(expectedSong);
});

test('a file that fails while it is saved fails alone', async () => {
  const device = await createImportDevice();
  const lostFile = buildScanFile('Hymn.pdf');
  const review = await device.reviewFiles(lostFile, buildScanFile('Psalm.pdf'));
  lostFile.readBytes = () => Promise.reject(new Error('ENOENT'));

  const { failures } = await device.saveReview(review);

  expect(failures).toMatchObject([{ code: 'unreadable', fileName: 'Hymn.pdf' }]);
  expect((await device.readLibrary()).songs).toMatchObject([{ title: 'Psalm' }]);
});

test('an abort between pages saves no part of that song', async () => {
  const { device } = await abortDuringSecondScan();

  expect((await device.readLibrary()).songs).toMatchObject([{ title: 'Hymn' }]);
});

test('an abort between pages closes the document', async () => {
  const { device } = await abortDuringSecondScan();

  expect(device.pdfReader.openDocumentCount).toBe(0);
});

test('after an abort only the remaining scan is new', async () => {
  const { device, files } = await abortDuringSecondScan();

  expect((await device.reviewFiles(...files)).candidates.map(isNewCandidate)).toEqual([false, true]);
});

test('a scan that was saved under another title is a duplicate', async () => {
  const device = await createImportDevice();
  const file = buildScanFile('scan_0042.pdf');
  await device.saveReview(await device.reviewEditedFiles([file], { 'song:0': { names: { title: 'Hymn' } } }));

  expect((await device.reviewFiles(file)).candidates.map(isNewCandidate)).toEqual([false]);
});

test('a scan that is twice in one import is new once', async () => {
  const device = await createImportDevice();

  const { candidates } = await device.reviewFiles(buildScanFile('Hymn.pdf'), buildScanFile('Hymn.pdf'));

  expect(candidates.map(isNewCandidate)).toEqual([true, false]);
});

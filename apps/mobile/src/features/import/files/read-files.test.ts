import { IMPORT_LIMITS } from '@setlist/song-formats';

import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { createFakePdfReader } from '../../../../test/fake-pdf-reader.ts';
import { readFiles } from './read-files.ts';

const OPTIONS = { signal: new AbortController().signal, onProgress: () => {} };
const PDF_READER = createFakePdfReader();
const RAIN_ROAD = buildPickedFile('rain.cho', '{title: Rain Road}\n[G]Walking down');

test('a bad file does not stop the files after it', async () => {
  const { songs, failures } = await readFiles(
    [buildPickedFile('old.doc', 'binary'), RAIN_ROAD],
    PDF_READER,
    OPTIONS,
  );

  expect(failures).toMatchObject([{ code: 'unsupportedFormat', fileName: 'old.doc' }]);
  expect(songs).toMatchObject([{ title: 'Rain Road' }]);
});

test('a file over the size limit is refused without being read', async () => {
  const file = { fileName: 'huge.txt', byteCount: IMPORT_LIMITS.fileBytes + 1, readBytes: jest.fn() };

  const { failures } = await readFiles([file], PDF_READER, OPTIONS);

  expect(failures).toMatchObject([{ code: 'tooLarge', limit: IMPORT_LIMITS.fileBytes }]);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a file that storage cannot load is reported as unreadable', async () => {
  const file = { ...RAIN_ROAD, readBytes: () => Promise.reject(new Error('ENOENT')) };

  const { failures } = await readFiles([file], PDF_READER, OPTIONS);

  expect(failures).toMatchObject([{ code: 'unreadable', fileName: 'rain.cho' }]);
});

test('an exact copy of an earlier song is counted and omitted', async () => {
  const contents = await readFiles(
    [RAIN_ROAD, { ...RAIN_ROAD, fileName: 'rain (1).cho' }],
    PDF_READER,
    OPTIONS,
  );

  expect(contents).toMatchObject({ songs: [{ title: 'Rain Road' }], repeatedSongCount: 1 });
});

test('two arrangements with one title are both kept', async () => {
  const arrangement = buildPickedFile('rain-in-a.cho', '{title: Rain Road}\n[A]Walking down');

  const { songs } = await readFiles([RAIN_ROAD, arrangement], PDF_READER, OPTIONS);

  expect(songs.map((song) => song.originalKey)).toEqual(['G', 'A']);
});

test('an abort leaves the remaining files unread', async () => {
  const controller = new AbortController();
  const secondFile = { ...RAIN_ROAD, readBytes: jest.fn() };

  const reading = readFiles([RAIN_ROAD, secondFile], PDF_READER, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
  expect(secondFile.readBytes).not.toHaveBeenCalled();
});

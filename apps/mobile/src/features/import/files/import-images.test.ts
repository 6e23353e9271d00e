import { strToU8, zipSync } from 'fflate';

import { buildFakeImage } from '../../../../test/fake-image-services.ts';
import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { createImportDevice } from '../../../../test/import-device.ts';

const PHOTO = buildPickedFile('Rain_Road.JPG', buildFakeImage({ width: 640 }));

test('a picture becomes a song of one page, named after its file', async () => {
  const { reviewFiles } = await createImportDevice();

  const { candidates } = await reviewFiles(PHOTO);

  expect(candidates).toMatchObject([{ song: { title: 'Rain Road', body: '', pages: [{ width: 640 }] } }]);
});

test('a picture that cannot be decoded fails alone', async () => {
  const { reviewFiles } = await createImportDevice();

  const { candidates, failures } = await reviewFiles(buildPickedFile('broken.heic', 'text'), PHOTO);

  expect(failures).toMatchObject([{ code: 'imageUndecodable', fileName: 'broken.heic' }]);
  expect(candidates).toHaveLength(1);
});

test('a picture in a ZIP becomes a song of one page, after one that fails', async () => {
  const { reviewFiles } = await createImportDevice();
  const zip = zipSync({
    'scans/broken.png': strToU8('text'),
    'scans/Rain_Road.JPG': await PHOTO.readBytes(),
  });

  const { candidates, failures } = await reviewFiles(buildPickedFile('scans.zip', zip));

  expect(failures).toMatchObject([{ code: 'imageUndecodable', fileName: 'scans/broken.png' }]);
  expect(candidates).toMatchObject([{ song: { title: 'Rain Road', pages: [{ width: 640 }] } }]);
});

test.each([
  ['the same picture again is an equal duplicate', PHOTO, false],
  ['another picture of the same name is different', buildPickedFile(PHOTO.fileName, buildFakeImage()), true],
])('%s', async (_description, file, isDifferent) => {
  const { reviewFiles, saveReview } = await createImportDevice();
  await saveReview(await reviewFiles(PHOTO));

  const { candidates } = await reviewFiles(file);

  expect(candidates).toMatchObject([{ existingId: expect.any(String), isDifferent }]);
});

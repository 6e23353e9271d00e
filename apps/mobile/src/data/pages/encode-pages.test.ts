import { LIMITS } from '@setlist/protocol';
import { IMPORT_LIMITS } from '@setlist/song-formats';

import { buildFakeImage, fakeImageEncoder } from '../../../test/fake-image-services.ts';
import { encodeImageFile, encodePdfPage } from './encode-pages.ts';

const JPEG_FIRST_BYTE = 0xff;
const PNG_FIRST_BYTE = 0x89;

function encodeBytes(bytes, byteCount = bytes.length) {
  return encodeImageFile({ fileName: 'photo', byteCount, readBytes: async () => bytes }, fakeImageEncoder);
}

test('a large photo is scaled to 4 megapixels', async () => {
  const image = await encodeBytes(buildFakeImage({ width: 3000, height: 4000 }));

  expect(image).toMatchObject({ width: 1732, height: 2309 });
});

test('a small image is not enlarged', async () => {
  const image = await encodeBytes(buildFakeImage({ width: 600, height: 800 }));

  expect(image).toMatchObject({ width: 600, height: 800 });
});

test('a photo over the byte limit is encoded at a lower quality', async () => {
  const image = await encodeBytes(buildFakeImage({ encodedByteCount: 1.5 * LIMITS.pageBytes }));

  expect(image.bytes.length).toBe(0.75 * LIMITS.pageBytes);
});

test('a PNG stays a PNG, which keeps its transparency', async () => {
  const image = await encodeBytes(buildFakeImage({ format: 'png' }));

  expect(image.bytes[0]).toBe(PNG_FIRST_BYTE);
});

test('a PNG over the byte limit becomes a JPEG', async () => {
  const image = await encodeBytes(buildFakeImage({ format: 'png', encodedByteCount: LIMITS.pageBytes + 1 }));

  expect(image.bytes[0]).toBe(JPEG_FIRST_BYTE);
});

test('a file that is not an image is refused', async () => {
  await expect(encodeBytes(Uint8Array.of(1, 2, 3))).rejects.toMatchObject({ code: 'imageUndecodable' });
});

test('a file over the size limit is refused before it is loaded', async () => {
  await expect(encodeBytes(null, IMPORT_LIMITS.fileBytes + 1)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('a PDF page over the byte limit is rendered at a lower quality', async () => {
  const renderPage = async (_pageIndex, { width, quality }) => ({
    bytes: new Uint8Array(2 * LIMITS.pageBytes * quality),
    width,
    height: 1000,
  });

  const image = await encodePdfPage({ renderPage }, 0, 'scan.pdf');

  expect(image.bytes.length).toBe(LIMITS.pageBytes);
});

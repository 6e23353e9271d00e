import { buildPage, buildPageImage } from '../../../test/page-device.ts';
import { loadPageUris, MAX_PRINTED_PAGE_MEGABYTES, TooManyPagesError } from './page-uris.ts';

test('an available image becomes a data URI of its type', async () => {
  const [page, missingPage] = [await buildPage(1), await buildPage(2)];
  const loadImage = async (hash: string) => (hash === page.hash ? buildPageImage(1, 3).bytes : undefined);

  expect([...(await loadPageUris([page, missingPage], loadImage))]).toEqual([
    [page.hash, 'data:image/jpeg;base64,/9j/'],
  ]);
});

test('pages over the size limit of a PDF are refused', async () => {
  const page = { ...(await buildPage(1)), byteCount: 1_000_000 };
  const pages = Array.from({ length: MAX_PRINTED_PAGE_MEGABYTES + 1 }, () => page);

  await expect(loadPageUris(pages, jest.fn())).rejects.toThrow(TooManyPagesError);
});

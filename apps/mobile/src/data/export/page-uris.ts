import { detectPageFormat, type SongPage } from '@setlist/protocol';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { encodeBase64 } from '../../services/pdf/base64.ts';
import type { PageImageLoader } from './write-backup.ts';

/** The print service takes the whole document as one string, which holds every image. */
export const MAX_PRINTED_PAGE_MEGABYTES = 50;

export class TooManyPagesError extends Error {
  override readonly name = 'TooManyPagesError';
}

/**
 * Returns a data URI for each available image of `pages`, by hash. WebKit cannot print a file URI.
 *
 * @throws TooManyPagesError before any image is loaded.
 */
export async function loadPageUris(
  pages: SongPage[],
  loadImage: PageImageLoader,
): Promise<Map<string, string>> {
  const byteCount = sumBy(pages, (page) => page.byteCount);
  if (byteCount > MAX_PRINTED_PAGE_MEGABYTES * 1_000_000)
    throw new TooManyPagesError(
      `pages must total at most ${MAX_PRINTED_PAGE_MEGABYTES} MB, received ${byteCount} bytes`,
    );
  const uris = new Map<string, string>();
  for (const { hash } of uniqBy(pages, (page) => page.hash)) {
    const bytes = await loadImage(hash);
    const format = bytes && detectPageFormat(bytes);
    if (format) uris.set(hash, `data:${format.mimeType};base64,${encodeBase64(bytes)}`);
  }
  return uris;
}

import type { SongPage } from '@setlist/protocol';

import { getExtension } from './draft/file-name.ts';
import { ensureTitle } from './draft/song-draft.ts';
import type { SongDraft } from './types.ts';

const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'heic', 'heif', 'webp', 'gif', 'bmp'];

/** Returns whether `fileName` is a picture that phones can decode. */
export function hasImageExtension(fileName: string): boolean {
  return IMAGE_EXTENSIONS.includes(getExtension(fileName));
}

/**
 * Returns a song of `pages` that has no text, and is named after `fileName`.
 * @throws ImportError if the name holds no title.
 */
export function buildPagesDraft(fileName: string, pages: SongPage[]): SongDraft {
  return ensureTitle({ body: '', pages, tags: [], isKeySuggested: false, writtenCapoFret: 0 }, fileName);
}

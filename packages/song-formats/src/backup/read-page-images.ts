import { LIMITS, PAGE_FORMATS } from '@setlist/protocol';

import { ImportError } from '../import-error.ts';
import { IMPORT_LIMITS } from '../import-limits.ts';
import type { ImportItem } from '../import-step.ts';
import type { ImportFile, SongDraft } from '../types.ts';
import { getPageFileName } from './backup-schema.ts';

type FileLoader = (path: string) => ImportFile | undefined;

/** Returns undefined for an image that is absent, damaged or over the limit of a page. */
function loadImage(loadFile: FileLoader, hash: string): Uint8Array | undefined {
  try {
    const file = PAGE_FORMATS.map((format) => loadFile(getPageFileName(hash, format))).find(Boolean);
    return file && file.bytes.length > 0 && file.bytes.length <= LIMITS.pageBytes ? file.bytes : undefined;
  } catch {
    // The song is still imported, and gets a failure of its own.
    return undefined;
  }
}

/** Returns a function that yields each image of a song that no earlier song had, and a failure if one is missing. */
export function createPageImageReader(
  loadFile: FileLoader,
  fileName: string,
): (song: SongDraft) => Generator<ImportItem, void> {
  const loadedHashes = new Set<string>();
  let byteCount = 0;
  return function* readPageImages({ pages = [], title }) {
    for (const { hash, width, height } of pages) {
      const bytes = loadedHashes.has(hash) ? undefined : loadImage(loadFile, hash);
      if (!bytes) continue;
      byteCount += bytes.length;
      if (byteCount > IMPORT_LIMITS.zipBytes)
        throw new ImportError('unpackedTooLarge', fileName, { limit: IMPORT_LIMITS.zipBytes });
      loadedHashes.add(hash);
      yield { kind: 'pageImage', bytes, width, height };
    }
    if (pages.some((page) => !loadedHashes.has(page.hash)))
      yield { kind: 'failure', error: new ImportError('missingPages', fileName, { songTitle: title }) };
  };
}

import { ImportError } from './import-error.ts';
import type { ImportFile, Progress, SetlistDraft, SongDraft, SongViewDraft } from './types.ts';

export type ImportItem =
  | { kind: 'song'; song: SongDraft }
  | { kind: 'setlist'; setlist: SetlistDraft }
  | { kind: 'songView'; songView: SongViewDraft }
  | { kind: 'artist'; artistName: string }
  /** Its glyphs come from an asynchronous service, so the caller reads it. In a ZIP, `unpack` returns `file` again. */
  | {
      kind: 'pdf';
      file: ImportFile;
      unpack?: () => ImportFile; /** What the `pdfSong` of a setlist item calls it. */
      path?: string;
    }
  /** An image file. The caller decodes it, and makes it the one page of a song. */
  | { kind: 'imageFile'; file: ImportFile }
  /** Precedes the first song that has a page of it. The caller stores it. */
  | { kind: 'pageImage'; bytes: Uint8Array; width: number; height: number }
  /** A pause in the search for the songs of a long document. */
  | { kind: 'progress' }
  | { kind: 'failure'; error: ImportError };

/** Reads one item when called, so that the work is spread over the steps. */
export type ItemReader = () => ImportItem;

/** `fileName` is the picked file's name, or the entry's path inside a ZIP. */
export type ImportStep = ImportItem & Progress & { fileName: string };

/** Converts `error` to a failure. A parser's own exception (JSON, DEFLATE, schema) means a damaged file. */
export function buildFailure(error: unknown, fileName: string): ImportItem {
  return {
    kind: 'failure',
    error: error instanceof ImportError ? error : new ImportError('damaged', fileName, { cause: error }),
  };
}

/** Returns the result of `readItem`, or its exception as a failure, so that the next item is still read. */
function tryReadItem(fileName: string, readItem: ItemReader): ImportItem {
  try {
    return readItem();
  } catch (error) {
    return buildFailure(error, fileName);
  }
}

/** Runs one of `itemReaders` per step. */
export function* runItemReaders(
  fileName: string,
  itemReaders: readonly ItemReader[],
): Generator<ImportStep, void> {
  if (itemReaders.length === 0) throw new ImportError('empty', fileName);
  for (const [index, readItem] of itemReaders.entries()) {
    const item = tryReadItem(fileName, readItem);
    yield { ...item, fileName, completedCount: index + 1, totalCount: itemReaders.length };
  }
}

/** Yields the steps of `readSteps`. An exception ends them with one failure for `fileName`. */
export function* catchFailure(
  fileName: string,
  readSteps: () => Iterable<ImportStep>,
): Generator<ImportStep, void> {
  let totalCount = 1;
  try {
    for (const step of readSteps()) {
      totalCount = step.totalCount;
      yield step;
    }
  } catch (error) {
    yield { ...buildFailure(error, fileName), fileName, completedCount: totalCount, totalCount };
  }
}

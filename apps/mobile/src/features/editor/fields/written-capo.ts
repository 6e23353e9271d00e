import {
  getRelativeMajorKey,
  getSemitonesBetweenKeys,
  parseSheet,
  suggestOriginalKey,
  transposeKey,
} from '@setlist/chords';
import type { Sheet } from '@setlist/protocol';

/** The same chords can be named for any of these keys: a body that is detected as G may be in Em. */
function isParallelOrRelativeKey(firstKey: string, secondKey: string): boolean {
  return (
    getSemitonesBetweenKeys(firstKey, secondKey) === 0 ||
    getSemitonesBetweenKeys(getRelativeMajorKey(firstKey), getRelativeMajorKey(secondKey)) === 0
  );
}

/**
 * Returns the sounding key of `sheet` once its written capo is at `fret`. A key that matches the body moves with the
 * capo. Any other key is kept, because the user chose it as the key that the capo will produce.
 */
export function getKeyAfterCapoChange(
  { body, originalKey, writtenCapoFret }: Sheet,
  fret: number,
): string | null {
  const bodyKey = suggestOriginalKey(parseSheet(body), writtenCapoFret);
  const matchesBody = originalKey && bodyKey && isParallelOrRelativeKey(originalKey, bodyKey);
  return matchesBody ? transposeKey(originalKey, fret - writtenCapoFret) : originalKey;
}

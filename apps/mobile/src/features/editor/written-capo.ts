import { getSemitonesBetweenKeys, parseSheet, transposeKey } from '@setlist/chords';
import type { Sheet } from '@setlist/protocol';

import { suggestOriginalKey } from '../sheet/suggest-original-key.ts';

/**
 * Returns the sounding key of `sheet` once its written capo is at `fret`. A key that matches the body moves with the
 * capo. Any other key is kept, because the user chose it as the key that the capo will produce.
 */
export function getKeyAfterCapoChange(
  { body, originalKey, writtenCapoFret }: Sheet,
  fret: number,
): string | null {
  const bodyKey = suggestOriginalKey(parseSheet(body), writtenCapoFret);
  const matchesBody = originalKey && bodyKey && getSemitonesBetweenKeys(originalKey, bodyKey) === 0;
  return matchesBody ? transposeKey(originalKey, fret - writtenCapoFret) : originalKey;
}

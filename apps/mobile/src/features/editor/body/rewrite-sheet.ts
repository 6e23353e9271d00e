import {
  formatSheet,
  getSemitonesBetweenKeys,
  getWrittenKey,
  parseSheet,
  transposeSheet,
} from '@setlist/chords';
import type { Sheet } from '@setlist/protocol';

/** Returns the body of a sheet that sounds in `originalKey`, rewritten to sound in `newKey` with the same capo. */
export function rewriteBody(
  { body, originalKey, writtenCapoFret }: Sheet & { originalKey: string },
  newKey: string,
): string {
  return formatSheet(
    transposeSheet(parseSheet(body), {
      writtenKey: getWrittenKey(originalKey, writtenCapoFret),
      semitones: getSemitonesBetweenKeys(originalKey, newKey),
      preferFlats: writtenCapoFret === 0 && newKey.includes('b'),
    }),
  );
}

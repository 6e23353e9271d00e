import type { Sheet } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { findBodyShift } from '../rewrite.ts';
import { areSheetsEqual, pickSheet } from '../sheet-hash.ts';
import { mergeText } from './merge-text.ts';
import type { Versions } from './versions.ts';

export function haveSameKeyAndCapo(first: Sheet, second: Sheet): boolean {
  return first.originalKey === second.originalKey && first.writtenCapoFret === second.writtenCapoFret;
}

/** Returns whether `edited` transposes the chords of `base`, or replaces them together with the key or capo. */
function movesChordsToOtherKey(base: Sheet, edited: Sheet): boolean {
  const bodyShift = findBodyShift(base.body, edited.body);
  return bodyShift === undefined ? !haveSameKeyAndCapo(base, edited) : bodyShift !== 0;
}

/**
 * Returns the sheet with both edits. Its key and capo come together from the later edit that changed either.
 * Returns undefined when a person must decide: the edits overlap, the body would be too long, or one edit moves the
 * chords to another key, in which the other edit's chords or key would be wrong.
 */
export function mergeSheets({ base, earlier, later }: Versions<Sheet>): Sheet | undefined {
  if (areSheetsEqual(earlier, base) || areSheetsEqual(earlier, later)) return pickSheet(later);
  if (areSheetsEqual(later, base)) return pickSheet(earlier);
  if (movesChordsToOtherKey(base, earlier) || movesChordsToOtherKey(base, later)) return undefined;

  const body = mergeText({ base: base.body, earlier: earlier.body, later: later.body });
  if (body === undefined || body.length > LIMITS.songBodyLength) return undefined;
  return { ...pickSheet(haveSameKeyAndCapo(later, base) ? earlier : later), body };
}

import { formatSheet, getWrittenKey, parseSheet, transposeKey, transposeSheet } from '@setlist/chords';

import type { Sheet, SuggestionFields } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { findBodyShift } from '../rewrite.ts';
import { pickSheet } from '../sheet-hash.ts';
import { haveSameKeyAndCapo, mergeSheets } from './merge-sheets.ts';
import { mergeTextPreferringLater } from './merge-text.ts';
import type { Versions } from './versions.ts';

export interface MergedSuggestion {
  /** The song's sheet if the suggestion is accepted. */
  sheet: Sheet;
  /** True if `sheet` replaces something that the song's owner changed after the suggestion's base. */
  hasConflict: boolean;
  /** The suggestion's base, in the song's current written key. */
  base: Sheet;
}

/** Returns `sheet` with the key and capo of `target`, and its chords in the written key of `target`. */
function moveToWrittenKey(sheet: Sheet, target: Sheet): Sheet {
  const semitones = findBodyShift(sheet.body, target.body) ?? 0;
  const targetKey = target.originalKey
    ? getWrittenKey(target.originalKey, target.writtenCapoFret)
    : undefined;
  const lines = transposeSheet(parseSheet(sheet.body), {
    writtenKey: targetKey && transposeKey(targetKey, -semitones),
    semitones,
    preferFlats: targetKey?.includes('b'),
  });
  return { ...pickSheet(target), body: formatSheet(lines) };
}

/** Keeps the owner's edits of the lines that the proposal leaves alone, if all three versions are in one key. */
function resolveConflict({ base, earlier, later }: Versions<Sheet>): Sheet {
  if (findBodyShift(earlier.body, later.body) !== 0) return later;
  const body = mergeTextPreferringLater({ base: base.body, earlier: earlier.body, later: later.body });
  if (body.length > LIMITS.songBodyLength) return later;
  return { ...pickSheet(haveSameKeyAndCapo(later, base) ? earlier : later), body };
}

/**
 * Applies a suggestion to the song's `current` sheet. If the song's chords were rewritten in another key since the
 * suggestion's base, both of its sheets are first brought to that key.
 */
export function mergeSuggestion(
  current: Sheet,
  { baseSheet, proposedSheet }: Pick<SuggestionFields, 'baseSheet' | 'proposedSheet'>,
): MergedSuggestion {
  const isRewritten = (findBodyShift(baseSheet.body, current.body) ?? 0) !== 0;
  const versions = {
    base: isRewritten ? moveToWrittenKey(baseSheet, current) : baseSheet,
    earlier: current,
    later: isRewritten ? moveToWrittenKey(proposedSheet, current) : proposedSheet,
  };
  const sheet = mergeSheets(versions);
  return { sheet: sheet ?? resolveConflict(versions), hasConflict: !sheet, base: versions.base };
}

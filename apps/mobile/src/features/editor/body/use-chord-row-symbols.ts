import { suggestOriginalKey, type ParsedLine } from '@setlist/chords';
import { useState } from 'react';

import { listChordRowSymbols } from './chord-row-symbols.ts';

/**
 * Returns the chords to offer. With no `originalKey`, the key is detected from the first render's `lines`, since
 * detecting it after each edit would move the chords between two taps.
 */
export function useChordRowSymbols(
  lines: readonly ParsedLine[],
  originalKey: string | null,
  writtenCapoFret: number,
): string[] {
  const [initialLines] = useState(lines);
  const key = originalKey ?? suggestOriginalKey(initialLines, writtenCapoFret) ?? null;
  return listChordRowSymbols(lines, key, writtenCapoFret);
}

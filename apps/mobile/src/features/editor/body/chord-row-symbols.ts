import { getDiatonicChords, getWrittenKey, type ParsedLine } from '@setlist/chords';

export const DEFAULT_KEY = 'C';
const MAX_SYMBOL_COUNT = 40;

/**
 * Returns the chords to offer while typing: those of the written key, then the song's own in order of appearance.
 * With no `originalKey` they are those of C.
 */
export function listChordRowSymbols(
  lines: readonly ParsedLine[],
  originalKey: string | null,
  writtenCapoFret: number,
): string[] {
  const keySymbols = getDiatonicChords(
    originalKey ? getWrittenKey(originalKey, writtenCapoFret) : DEFAULT_KEY,
  );
  const songSymbols = lines.flatMap(({ tokens }) =>
    tokens.filter(({ chord }) => chord).map(({ text }) => text),
  );
  // The diminished triad is rarely played, so it comes last.
  const frequentKeySymbols = keySymbols.filter((symbol) => !symbol.endsWith('dim'));
  return [...new Set([...frequentKeySymbols, ...songSymbols, ...keySymbols])].slice(0, MAX_SYMBOL_COUNT);
}

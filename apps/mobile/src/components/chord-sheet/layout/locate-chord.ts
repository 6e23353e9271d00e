import type { ChordLocation, DisplaySymbol } from '@setlist/chords';

import type { SheetLayout, SheetRow } from './types.ts';

function listChordSymbols({ content }: SheetRow): DisplaySymbol[] {
  if (content.kind === 'bars')
    return content.bars.flatMap(({ symbols }) => symbols.filter(({ chord }) => chord));
  if (content.kind !== 'segments') return [];
  return content.segments.flatMap(({ symbol }) => (symbol?.chord ? symbol : []));
}

/** Returns where `symbol`, which the row at `rowIndex` draws, is in the source. A wrapped line has several rows. */
export function locateChord({ rows }: SheetLayout, rowIndex: number, symbol: DisplaySymbol): ChordLocation {
  const lineIndex = rows[rowIndex]?.sourceLineIndex ?? 0;
  const lineRows = rows.slice(0, rowIndex + 1).filter(({ sourceLineIndex }) => sourceLineIndex === lineIndex);
  return { lineIndex, chordIndex: lineRows.flatMap(listChordSymbols).lastIndexOf(symbol) };
}

import { parseChord } from '../chord/parse-chord.ts';
import { createSymbol, isMark } from '../display/symbols.ts';
import { CHUNK_ROW_COUNT, joinChunk } from './chunks.ts';
import { listSyllableStarts } from './syllables.ts';
import type { ChordPosition, EditableRow, EditableSheet, PlacedSymbol } from './types.ts';
import { writeRow } from './write-row.ts';

export interface ChordEdit {
  sheet: EditableSheet;
  /** Where the edited chord is in `sheet`. */
  position: ChordPosition;
}

type SymbolsByRowIndex = ReadonlyMap<number, readonly PlacedSymbol[]>;

function requireRow({ rows }: EditableSheet, rowIndex: number): EditableRow {
  const row = rows[rowIndex];
  if (row?.kind !== 'lyrics' && row?.kind !== 'chords')
    throw new RangeError(`rowIndex must be that of a lyrics or chords row, received ${rowIndex}`);
  return row;
}

function createChordSymbol(text: string): Pick<PlacedSymbol, 'text' | 'chord' | 'isFlagged'> {
  const chord = parseChord(text);
  if (!chord) throw new RangeError(`text must be a chord symbol, received "${text}"`);
  return { text, chord, isFlagged: false };
}

/** Returns `sheet` itself if any of the rows cannot be written. */
function replaceSymbols(sheet: EditableSheet, symbolsByRowIndex: SymbolsByRowIndex): EditableSheet {
  const rows = sheet.rows.slice();
  const chunks = sheet.chunks.slice();
  for (const [rowIndex, symbols] of symbolsByRowIndex) {
    const row = writeRow({ ...requireRow(sheet, rowIndex), symbols }, sheet.style);
    if (!row) return sheet;
    const previousRow = rows[rowIndex - 1];
    // Without a blank line, the lyrics would take the chords that stand alone above them.
    const needsGap = symbols.length === 0 && previousRow?.kind === 'chords' && previousRow.style === 'above';
    const source = needsGap && row.kind === 'lyrics' ? `\n${row.source}` : row.source;
    rows[rowIndex] = { ...row, source };
    const chunkIndex = Math.floor(rowIndex / CHUNK_ROW_COUNT);
    chunks[chunkIndex] = joinChunk(rows, chunkIndex);
  }
  return { ...sheet, rows, chunks, body: chunks.join('\n') };
}

export function getSymbolAt(sheet: EditableSheet, position: ChordPosition): PlacedSymbol | undefined {
  return sheet.rows[position.rowIndex]?.symbols[position.symbolIndex ?? -1];
}

/** Puts the chord `text` on the syllable at `position`, or in place of the symbol that `position` names. */
export function placeChord(sheet: EditableSheet, position: ChordPosition, text: string): ChordEdit {
  const { rowIndex, lyricIndex } = position;
  const symbols = [...requireRow(sheet, rowIndex).symbols];
  const replacedSymbol = getSymbolAt(sheet, position);
  const symbolIndex =
    position.symbolIndex ?? symbols.filter((other) => other.lyricIndex <= lyricIndex).length;
  const symbol = { ...createSymbol({ text }), lyricIndex, ...replacedSymbol, ...createChordSymbol(text) };
  symbols.splice(symbolIndex, replacedSymbol ? 1 : 0, symbol);

  const editedSheet = replaceSymbols(sheet, new Map([[rowIndex, symbols]]));
  const placedSymbol = editedSheet.rows[rowIndex]?.symbols[symbolIndex];
  if (editedSheet === sheet || !placedSymbol) return { sheet, position };
  return { sheet: editedSheet, position: { rowIndex, lyricIndex: placedSymbol.lyricIndex, symbolIndex } };
}

/** Removes the symbol at `position`, and returns the position of its syllable. */
export function deleteChord(sheet: EditableSheet, position: ChordPosition): ChordEdit {
  const { rowIndex, lyricIndex, symbolIndex } = position;
  const symbols = requireRow(sheet, rowIndex).symbols.filter((_, index) => index !== symbolIndex);
  const editedSheet = replaceSymbols(sheet, new Map([[rowIndex, symbols]]));
  return { sheet: editedSheet, position: editedSheet === sheet ? position : { rowIndex, lyricIndex } };
}

/** Moves the chord at `from` to `to`, where it replaces the symbol that `to` names, if any. */
export function moveChord(sheet: EditableSheet, from: ChordPosition, to: ChordPosition): ChordEdit {
  const unchanged = { sheet, position: from };
  const symbol = getSymbolAt(sheet, from);
  if (!symbol?.chord || symbol === getSymbolAt(sheet, to)) return unchanged;
  const remainingSheet = deleteChord(sheet, from).sheet;
  const { symbolIndex } = to;
  const followsDeleted = to.rowIndex === from.rowIndex && (symbolIndex ?? -1) > (from.symbolIndex ?? 0);
  const target = symbolIndex !== undefined && followsDeleted ? { ...to, symbolIndex: symbolIndex - 1 } : to;
  const edit = placeChord(remainingSheet, target, symbol.text);
  return remainingSheet === sheet || edit.sheet === remainingSheet ? unchanged : edit;
}

/** Returns the syllable before or after `position`, unless the row ends or another symbol comes first. */
export function findNudgeTarget(
  sheet: EditableSheet,
  { rowIndex, lyricIndex, symbolIndex = 0 }: ChordPosition,
  direction: 1 | -1,
): ChordPosition | undefined {
  const { kind, lyrics, symbols } = requireRow(sheet, rowIndex);
  const starts = [...listSyllableStarts(lyrics), lyrics.length];
  const target =
    direction === 1
      ? starts.find((start) => start > lyricIndex)
      : starts.findLast((start) => start < lyricIndex);
  if (kind === 'chords' || target === undefined) return undefined;
  const neighbor = symbols[symbolIndex + direction];
  const isBlocked = neighbor !== undefined && (neighbor.lyricIndex - target) * direction <= 0;
  return isBlocked ? undefined : { rowIndex, lyricIndex: target };
}

/** Replaces every chord that is written `oldText` by `newText`. */
export function replaceAllChords(sheet: EditableSheet, oldText: string, newText: string): EditableSheet {
  const replacement = createChordSymbol(newText);
  const isReplaced = (symbol: PlacedSymbol): boolean => symbol.text === oldText && !isMark(symbol);
  const symbolsByRowIndex = new Map<number, PlacedSymbol[]>();
  sheet.rows.forEach(({ symbols }, rowIndex) => {
    if (!symbols.some(isReplaced)) return;
    symbolsByRowIndex.set(
      rowIndex,
      symbols.map((symbol) => (isReplaced(symbol) ? { ...symbol, ...replacement } : symbol)),
    );
  });
  return replaceSymbols(sheet, symbolsByRowIndex);
}

/** Puts each symbol of `source` on the syllable of `lyrics` that has the same number, or on the next free one. */
function mapSymbols(source: EditableRow, lyrics: string): PlacedSymbol[] {
  const sourceStarts = [...listSyllableStarts(source.lyrics), source.lyrics.length];
  const starts = listSyllableStarts(lyrics);
  let syllableIndex = -1;
  return source.symbols.map((symbol) => {
    const sourceSyllableIndex = sourceStarts.findLastIndex((start) => start <= symbol.lyricIndex);
    const isPastEnd = symbol.lyricIndex >= source.lyrics.length;
    syllableIndex = isPastEnd ? starts.length : Math.max(syllableIndex + 1, sourceSyllableIndex);
    return { ...symbol, lyricIndex: starts[syllableIndex] ?? lyrics.length, column: undefined };
  });
}

/** Gives each lyric line of the section `toSectionIndex` the chords of the same line of `fromSectionIndex`. */
export function copySectionChords(
  sheet: EditableSheet,
  fromSectionIndex: number,
  toSectionIndex: number,
): EditableSheet {
  const listLyricRows = (sectionIndex: number): [number, EditableRow][] =>
    [...sheet.rows.entries()].filter(([, row]) => row.sectionIndex === sectionIndex && row.kind === 'lyrics');
  const sourceRows = listLyricRows(fromSectionIndex);
  const symbolsByRowIndex = new Map<number, PlacedSymbol[]>();
  listLyricRows(toSectionIndex).forEach(([rowIndex, { lyrics }], index) => {
    const sourceRow = sourceRows[index]?.[1];
    if (sourceRow?.symbols.length) symbolsByRowIndex.set(rowIndex, mapSymbols(sourceRow, lyrics));
  });
  return replaceSymbols(sheet, symbolsByRowIndex);
}

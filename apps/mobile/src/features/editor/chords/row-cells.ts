import { listSyllableStarts, type EditableRow, type PlacedSymbol } from '@setlist/chords';

/** About how many lyric characters one character of a chord symbol is as wide as. */
const SYMBOL_WIDTH_RATIO = 2;

/** One target of a row: a syllable with its symbol, if any, or the free position after the last word. */
export interface Cell {
  lyricIndex: number;
  text: string;
  symbol?: PlacedSymbol;
  symbolIndex?: number;
}

function listCells({ lyrics, symbols }: EditableRow): Cell[] {
  const symbolCells = symbols.map((symbol, symbolIndex) => ({
    lyricIndex: symbol.lyricIndex,
    symbol,
    symbolIndex,
  }));
  const takenIndexes = new Set(symbols.map(({ lyricIndex }) => lyricIndex));
  const freeCells = listSyllableStarts(lyrics)
    .filter((lyricIndex) => !takenIndexes.has(lyricIndex))
    .map((lyricIndex) => ({ lyricIndex }));
  const cells = [...symbolCells, ...freeCells, { lyricIndex: lyrics.length }].sort(
    (first, second) => first.lyricIndex - second.lyricIndex,
  );
  return cells.map((cell, index) => ({
    ...cell,
    text: lyrics.slice(cell.lyricIndex, cells[index + 1]?.lyricIndex),
  }));
}

/** A cell and the free cells after it, over which its symbol can extend without stretching the lyrics. */
export type CellRun = Cell[];

function isUnderSymbol(run: CellRun, { lyricIndex }: Cell): boolean {
  const symbol = run[0]?.symbol;
  return symbol !== undefined && lyricIndex - symbol.lyricIndex <= symbol.text.length * SYMBOL_WIDTH_RATIO;
}

/** Returns the runs of `row` in groups. A row wraps only between groups: after a word that no symbol extends past. */
export function listRunGroups(row: EditableRow): CellRun[][] {
  const groups: CellRun[][] = [];
  for (const cell of listCells(row)) {
    const group = groups.at(-1);
    const run = group?.at(-1);
    const continuesWord = /\S$/.test(run?.at(-1)?.text ?? '');
    const isFreeSyllable = !cell.symbol && cell.text !== '';
    if (run && isFreeSyllable && (continuesWord || isUnderSymbol(run, cell))) run.push(cell);
    else if (group && continuesWord) group.push([cell]);
    else groups.push([[cell]]);
  }
  return groups;
}

/** Returns the word of `lyrics` at `lyricIndex`, or an empty string between words and past the end. */
export function getWordAt(lyrics: string, lyricIndex: number): string {
  const end = lyrics.slice(lyricIndex).split(/\s/, 1)[0] ?? '';
  return end && `${lyrics.slice(0, lyricIndex).split(/\s/).at(-1) ?? ''}${end}`.replaceAll('_', '');
}

import { getTokenColumns } from '../sheet/columns.ts';
import { expandTabs } from '../sheet/format-sheet.ts';
import type { ParsedLine } from '../types.ts';
import { normalizeText } from './lyrics.ts';
import { formatSymbol, getAnchoredSymbols, splitRaisedSuffix } from './symbols.ts';
import type { DisplaySymbol, MonospaceLine } from './types.ts';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const WORD_PATTERN = new RegExp(String.raw`\p{L}{2}`, 'u');

function formatMonospaceSymbol(symbol: DisplaySymbol): string {
  const parts = splitRaisedSuffix(symbol);
  if (!parts) return formatSymbol(symbol);
  const suffix = parts.suffix.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return formatSymbol({ ...symbol, text: parts.root + suffix + parts.bass });
}

/** Puts each chord at its source column, or one space after a longer chord that covers that column. */
function layOutChordLine(line: ParsedLine): MonospaceLine {
  let text = '';
  const symbols = getAnchoredSymbols(line, getTokenColumns(line)).map(({ symbol, anchor }) => {
    const name = formatMonospaceSymbol(symbol);
    const column = Math.max(anchor, text === '' ? 0 : text.length + 1);
    text = text.padEnd(column) + name;
    return { symbol, name, column };
  });
  return { text, isChordLine: true, symbols };
}

/** Strumming arrows, finger letters and beat counts under a staff are aligned with it. */
function continuesTablature({ kind, text }: ParsedLine): boolean {
  return kind === 'tablature' || (kind === 'lyrics' && !WORD_PATTERN.test(text));
}

/** Reads the block that starts at `startIndex` with tablature or with the chord line above it. */
export function readTablatureBlock(lines: readonly ParsedLine[], startIndex: number): MonospaceLine[] {
  const block: MonospaceLine[] = [];
  for (let line = lines[startIndex]; line; line = lines[startIndex + block.length]) {
    const isChordLine = block.length === 0 && line.kind === 'chords';
    if (!isChordLine && !continuesTablature(line)) break;
    block.push(
      isChordLine
        ? layOutChordLine(line)
        : { text: normalizeText(expandTabs(line.text)).trimEnd(), isChordLine },
    );
  }
  return block;
}

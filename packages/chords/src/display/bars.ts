import { formatSymbol } from './symbols.ts';
import type { DisplaySymbol } from './types.ts';

export interface BarSymbol extends DisplaySymbol {
  /** The symbol of the display line, if this is a copy without its bar lines. */
  source?: DisplaySymbol;
}

export interface Bar {
  symbols: BarSymbol[];
  startsRepeat: boolean;
  endsRepeat: boolean;
}

const BAR_LINE_PATTERN = /(:?\|+:?)/;
const UP_TO_LAST_BAR_LINE_PATTERN = /^.*\|:?/;
const EMPTY_MARK = { chord: undefined, degree: undefined, isFlagged: false, textBefore: '', textAfter: '' };

/** Splits `text` into its bar lines, which are strings, and the marks between them. */
function splitMarks(text: string): (BarSymbol | string)[] {
  return text
    .split(BAR_LINE_PATTERN)
    .filter((part) => part !== '')
    .map((part) => (part.includes('|') ? part : { ...EMPTY_MARK, text: part }));
}

/** Returns `symbol` and the bar lines that touch it, in order. */
function detachBarLines(symbol: DisplaySymbol): (BarSymbol | string)[] {
  const { text, textBefore, textAfter } = symbol;
  if (!formatSymbol(symbol).includes('|')) return [symbol];
  if (!symbol.chord && !symbol.isFlagged) return splitMarks(text);
  const touchingBefore = textBefore.replace(UP_TO_LAST_BAR_LINE_PATTERN, '');
  const touchingAfter = textAfter.split(BAR_LINE_PATTERN)[0] ?? '';
  return [
    ...splitMarks(textBefore.slice(0, textBefore.length - touchingBefore.length)),
    { ...symbol, textBefore: touchingBefore, textAfter: touchingAfter, source: symbol },
    ...splitMarks(textAfter.slice(touchingAfter.length)),
  ];
}

/** Splits a line of chords at its bar lines. `remark` is what follows the last bar line and has no chord, such as `(2x)`. */
export function splitIntoBars(symbols: readonly DisplaySymbol[]): { bars: Bar[]; remark: DisplaySymbol[] } {
  const bars: Bar[] = [];
  let bar: Bar = { symbols: [], startsRepeat: false, endsRepeat: false };
  for (const item of symbols.flatMap(detachBarLines)) {
    if (typeof item !== 'string') {
      bar.symbols.push(item);
      continue;
    }
    if (bar.symbols.length > 0) bars.push({ ...bar, endsRepeat: item.startsWith(':') });
    bar = { symbols: [], startsRepeat: item.endsWith(':'), endsRepeat: false };
  }
  const isLastBarOpen = bar.symbols.some(({ chord, text }) => chord !== undefined || text === '%');
  return isLastBarOpen ? { bars: [...bars, bar], remark: [] } : { bars, remark: bar.symbols };
}

import type { ParsedLine, Token } from '../types.ts';
import type { DisplaySymbol } from './types.ts';

export interface AnchoredSymbol {
  symbol: DisplaySymbol;
  /** The syllable index or column of the symbol's first token. */
  anchor: number;
}

export interface RaisedSuffixParts {
  root: string;
  suffix: string;
  /** With its slash, or empty. */
  bass: string;
}

/** A symbol does not wrap, so a longer instruction stays in several symbols. */
const MAX_INSTRUCTION_LENGTH = 14;
const WORD_END_PATTERN = new RegExp(String.raw`\p{L}{2}$`, 'u');

/** Returns whether `symbol` is a bar line, a repeat mark or an instruction. */
export function isMark(symbol: DisplaySymbol | Token): boolean {
  return !symbol.chord && !symbol.isFlagged;
}

export function createSymbol(
  { text, chord, degree, isFlagged = false }: Omit<Token, 'col'>,
  textBefore = '',
): DisplaySymbol {
  return { text, chord, degree, isFlagged, textBefore, textAfter: '' };
}

export function formatSymbol({ textBefore, text, textAfter }: DisplaySymbol): string {
  return textBefore + text + textAfter;
}

/** Splits a degree whose suffix starts with a digit, so that `57/7` can be drawn as 5⁷/7. */
export function splitRaisedSuffix({ degree }: DisplaySymbol): RaisedSuffixParts | undefined {
  if (!degree || !/^\d/.test(degree.suffix)) return undefined;
  return { root: degree.root, suffix: degree.suffix, bass: degree.bass ? `/${degree.bass}` : '' };
}

/** Returns `symbol` extended by `token`, which is `gapLength` characters after it, if they read as one. */
function mergeToken(symbol: DisplaySymbol, token: Token, gapLength: number): DisplaySymbol | undefined {
  if (gapLength > 1) return undefined;
  if (isMark(symbol) && isMark(token)) {
    const text = symbol.text + ' '.repeat(gapLength) + token.text;
    const isInstruction = text.length <= MAX_INSTRUCTION_LENGTH && WORD_END_PATTERN.test(symbol.text);
    return gapLength === 0 || isInstruction ? createSymbol({ text }) : undefined;
  }
  if (gapLength > 0) return undefined;
  if (isMark(symbol)) return createSymbol(token, symbol.text);
  return isMark(token) ? { ...symbol, textAfter: symbol.textAfter + token.text } : undefined;
}

/** Groups the tokens of `line`, without a leading label, into symbols. `anchors` has one value per token. */
export function getAnchoredSymbols(line: ParsedLine, anchors: readonly number[]): AnchoredSymbol[] {
  const hasLabelToken = line.kind === 'chords' && line.section !== undefined;
  const symbols: AnchoredSymbol[] = [];
  let previousEnd = 0;
  line.tokens.forEach((token, tokenIndex) => {
    if (tokenIndex === 0 && hasLabelToken) return;
    const previous = symbols.at(-1);
    const mergedSymbol = previous && mergeToken(previous.symbol, token, token.col - previousEnd);
    if (mergedSymbol) previous.symbol = mergedSymbol;
    else symbols.push({ symbol: createSymbol(token), anchor: anchors[tokenIndex] ?? 0 });
    previousEnd = token.col + token.text.length;
  });
  return symbols;
}

import type { Chord, ParsedLine } from '../types.ts';

export interface FlaggedToken {
  text: string;
  lineIndex: number;
  col: number;
}

/** Returns every chord of `lines` in order, with repetitions, as `detectKey` expects them. */
export function listChords(lines: readonly ParsedLine[]): Chord[] {
  return lines.flatMap((line) => line.tokens.flatMap((token) => token.chord ?? []));
}

/** Returns the tokens that look like mistyped chords. `lineIndex` and `col` count from 0. */
export function listFlaggedTokens(lines: readonly ParsedLine[]): FlaggedToken[] {
  return lines.flatMap((line, lineIndex) =>
    line.tokens.filter((token) => token.isFlagged).map(({ text, col }) => ({ text, lineIndex, col })),
  );
}

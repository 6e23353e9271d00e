import type { Chord, Degree } from '../types.ts';

/** An item of a chord row: a chord, a flagged token, or a mark such as `|`, `(2x)` or `N.C.`. */
export interface DisplaySymbol {
  text: string;
  /** Undefined for a mark or a flagged token. */
  chord: Chord | undefined;
  /** Set in degree notation. */
  degree: Degree | undefined;
  isFlagged: boolean;
  /** Punctuation that touches the start of `text`: the `(` of `(Bm7`. */
  textBefore: string;
  /** Punctuation that touches the end of `text`: the `)` of `E7)`. */
  textAfter: string;
}

/** A symbol and the lyrics from its syllable to the next symbol. Only a line's first segment can lack a symbol. */
export interface DisplaySegment {
  symbol: DisplaySymbol | undefined;
  text: string;
}

export interface MonospaceLine {
  text: string;
  isChordLine: boolean;
  /** Set on a chord line: each symbol with its name and its column in `text`. */
  symbols?: readonly { symbol: DisplaySymbol; name: string; column: number }[];
}

export type DisplayContent =
  | { kind: 'lyrics'; segments: readonly DisplaySegment[] }
  | { kind: 'chords'; symbols: readonly DisplaySymbol[] }
  | { kind: 'section'; text: string; isSegue?: boolean }
  | { kind: 'comment'; text: string }
  | { kind: 'tablature'; lines: readonly MonospaceLine[] }
  | { kind: 'gap' };

export type DisplayLine = DisplayContent & {
  /** Index of the first source line that this line shows. */
  sourceLineIndex: number;
  isChorus: boolean;
};

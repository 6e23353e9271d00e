export type ChordQuality = 'maj' | 'm' | 'dim' | 'aug' | 'sus2' | 'sus4' | '5';

export interface Chord {
  /** Pitch class from 0 (C) to 11 (B). */
  root: number;
  rootSpelling: string;
  quality: ChordQuality;
  /** Normalized and independent of the dialect, for example `['7', 'b9']` for both `7(b9)` and `7(9-)`. */
  extensions: readonly string[];
  /** The text between the root and the bass, as the author wrote it. */
  suffix: string;
  bass?: number;
  bassSpelling?: string;
}

export interface Token {
  /** For a chord, the bare symbol without brackets. */
  text: string;
  /** Index of `text` in the source line. */
  col: number;
  chord?: Chord;
  /** Set on a token that looks like a mistyped chord. */
  isFlagged?: boolean;
}

export type LineKind =
  'chords' | 'lyrics' | 'inline' | 'section' | 'tablature' | 'comment' | 'directive' | 'blank';

export interface ParsedLine {
  kind: LineKind;
  /** The source line without its line feed. */
  text: string;
  tokens: readonly Token[];
}

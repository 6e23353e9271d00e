import type { ChordExtension, ChordQuality } from './chord/spellings.ts';

export type { ChordQuality };

export interface Chord {
  /** Pitch class from 0 (C) to 11 (B). */
  root: number;
  rootSpelling: string;
  quality: ChordQuality;
  /** Normalized and independent of the dialect, for example `['7', 'b9']` for both `7(b9)` and `7(9-)`. */
  extensions: readonly ChordExtension[];
  /** The text between the root and the bass, as the author wrote it. */
  suffix: string;
  bass?: number;
  bassSpelling?: string;
}

/** A chord in degree notation: G7/B in C is `{ root: '5', suffix: '7', bass: '7' }`. */
export interface Degree {
  root: string;
  suffix: string;
  bass?: string;
}

export interface Token {
  /** For a chord, the bare symbol without brackets. */
  text: string;
  /** Index of `text` in the `text` of its line. */
  col: number;
  chord?: Chord;
  /** Set on a token that looks like a mistyped chord. */
  isFlagged?: boolean;
  /** Set by `convertSheetToDegrees`, which keeps `chord`. */
  degree?: Degree;
  /** Columns by which the renamed chords before this token moved it right; negative for left. */
  columnOffset?: number;
}

export type SectionType =
  'intro' | 'verse' | 'preChorus' | 'chorus' | 'bridge' | 'instrumental' | 'outro' | 'tablature' | 'other';

export interface Section {
  /** As written, without brackets or colon. Empty for a directive that has no label, such as `{soc}`. */
  label: string;
  type: SectionType;
  /** Set by `appendSegue`: the next song starts here. */
  isSegue?: boolean;
}

export interface Directive {
  /** The long name in lower case: `start_of_chorus` for `{soc}`. */
  name: string;
  value: string;
}

export type LineKind =
  'chords' | 'lyrics' | 'inline' | 'section' | 'tablature' | 'comment' | 'directive' | 'blank';

export interface ParsedLine {
  kind: LineKind;
  /** The source line without its line feed. */
  text: string;
  /** All non-blank text of a `chords` line, the bracketed chords and marks of an `inline` line, else empty. */
  tokens: readonly Token[];
  /** Set on a line that starts a section: a label alone, a label before chords, or a directive. */
  section?: Section;
  directive?: Directive;
  /** Set by `removeChords`, whose result no longer has one line per source line. */
  sourceLineIndex?: number;
}

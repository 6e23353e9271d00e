import type { DisplaySymbol } from '../display/types.ts';

export type ChordStyle = 'above' | 'inline';

export interface PlacedSymbol extends DisplaySymbol {
  /** The index of its syllable in the row's `lyrics`, or their length for a symbol past the end. */
  lyricIndex: number;
  /** Its column in a chord line. A symbol past the end of the lyrics stays there. */
  column?: number;
}

/** The source lines that are shown together, such as a chord line and its lyrics. */
export interface EditableRow {
  /** Only `lyrics` and `chords` rows can hold symbols. */
  kind: 'lyrics' | 'chords' | 'comment' | 'tablature' | 'label' | 'gap' | 'hidden';
  source: string;
  /** Set on a row that starts a section. A directive that has no label gets the name of its section type. */
  label?: string;
  /** The label as written before the chords or lyrics, with its brackets or colon. */
  labelSource: string;
  /** The text of the row without its label and symbols. */
  lyrics: string;
  symbols: readonly PlacedSymbol[];
  /** Undefined while the row has no chords, so that it takes the style of its sheet. */
  style?: ChordStyle;
  /** Counts the labelled sections and the stanzas before this row. */
  sectionIndex: number;
  isChorus: boolean;
}

/** An edit replaces rows one for one, so a row index stays valid, and the other rows keep their identity. */
export interface EditableSheet {
  body: string;
  rows: readonly EditableRow[];
  /** `body` in pieces of `CHUNK_ROW_COUNT` rows, so that an edit joins it again without visiting every row. */
  chunks: readonly string[];
  style: ChordStyle;
}

/** A syllable or, with `symbolIndex`, one of the symbols on it. */
export interface ChordPosition {
  rowIndex: number;
  lyricIndex: number;
  symbolIndex?: number;
}

/** Identifies a chord by the first source line of its row, and by its index among the chords of that row. */
export interface ChordLocation {
  lineIndex: number;
  chordIndex: number;
}

import type { Bar, DisplaySegment, DisplaySymbol, MonospaceLine } from '@setlist/chords';

import type { SheetMetrics } from './sheet-metrics.ts';

export interface RowSegment extends DisplaySegment {
  /** The symbol stretches the lyrics inside a word, so a line joins `text` to the next segment. */
  hasJoiner: boolean;
  /** 1, or less for a symbol that is wider than the whole row. */
  symbolScale: number;
}

export interface SegmentsContent {
  kind: 'segments';
  segments: readonly RowSegment[];
  hasSymbols: boolean;
  hasLyrics: boolean;
  symbolSpacing: number;
  indent: number;
}

export interface BarsContent {
  kind: 'bars';
  bars: readonly Bar[];
  cellWidth: number;
  /** The marks after the last bar, such as `(2x)`. */
  remark: readonly DisplaySymbol[];
}

export interface TablatureContent {
  kind: 'tablature';
  lines: readonly MonospaceLine[];
  isWiderThanRow: boolean;
}

export type RowContent =
  | SegmentsContent
  | BarsContent
  | TablatureContent
  | { kind: 'section'; text: string; isSegue?: boolean }
  | { kind: 'comment'; text: string }
  | { kind: 'gap' };

export interface SheetRow {
  content: RowContent;
  /** Distance from the top of the first row. */
  offset: number;
  height: number;
  sourceLineIndex: number;
  isChorus: boolean;
  /** The row is the first of the sheet or follows a gap, so it is a good first row for a column. */
  isSectionStart: boolean;
}

export interface SheetLayout {
  rows: readonly SheetRow[];
  width: number;
  height: number;
  /** Before the system text scale. */
  fontSize: number;
  metrics: SheetMetrics;
  /** The fraction of the lyric and chord lines that take more than one row. */
  wrappedLineRatio: number;
}

export interface RowRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

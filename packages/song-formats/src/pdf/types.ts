import type { ParsedLine } from '@setlist/chords';

import type { SongDraft } from '../types.ts';

// Positions are in points from the top left of the page, and `y` is the baseline.

export interface PdfGlyph {
  text: string;
  x: number;
  y: number;
  width: number;
  fontSize: number;
  fontName: string;
}

export interface PdfPage {
  width: number;
  height: number;
  /** The part of the page that images cover, from 0 to 1. */
  imageAreaFraction: number;
  pathCount: number;
  /** The visible, horizontal glyphs in drawing order. */
  glyphs: readonly PdfGlyph[];
}

/** Page indexes count from 0, and both ends are included. */
export interface PageRange {
  firstIndex: number;
  lastIndex: number;
}

export interface PdfSongDraft extends SongDraft {
  pageRange: PageRange;
}

/** Text on one baseline. A run of spaces is one space, whose width follows from `xs`. */
export interface PositionedText {
  text: string;
  /** The left edge of each UTF-16 code unit of `text`. */
  xs: number[];
  right: number;
  fontSize: number;
}

/** Adjacent glyphs of one font, without a space. */
export interface Word extends PositionedText {
  left: number;
  y: number;
  fontName: string;
  /** The word's index in the page's drawing order. */
  drawIndex: number;
}

/** Words on one baseline, from left to right. Its font is that of its longest word. */
export interface Phrase extends Word {
  words: readonly Word[];
}

/** A page without its glyphs, which take several times the memory. */
export interface PageText extends Omit<PdfPage, 'glyphs'> {
  /** Sorted by `y`. A gap wider than a few spaces ends a phrase. */
  phrases: readonly Phrase[];
  /** The font size of most of the page's text. */
  bodyFontSize: number;
  /** True for a scan, staff notation, or text whose font does not map to Unicode. It has no phrases. */
  isImage: boolean;
}

/** A line of one column, in reading order. */
export interface Line extends Phrase {
  parsed: ParsedLine;
  pageIndex: number;
  /** `y` divided by the height of the page. */
  pageFraction: number;
  /** The distance from the previous baseline. Undefined for the first line of a column. */
  leading: number | undefined;
  /** `fontSize` divided by the page's `bodyFontSize`. */
  fontScale: number;
  /** Set on a title that its number identifies. */
  isTitle?: boolean;
}

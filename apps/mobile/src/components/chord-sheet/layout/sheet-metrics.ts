interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

/** Every dimension of a sheet, in points, with the system font scale already applied. */
export interface SheetMetrics {
  lyrics: TextMetrics;
  chord: TextMetrics;
  section: TextMetrics & { letterSpacing: number };
  comment: TextMetrics;
  tablature: TextMetrics;
  /** Space above the first row of a line. */
  lineSpacing: number;
  /** Less than `lineSpacing`, so that the rows of a wrapped line read as one. */
  wrappedRowSpacing: number;
  wrappedRowIndent: number;
  gapHeight: number;
  /** Minimum space between two chords above lyrics. */
  chordSpacing: number;
  /** Space between the chords of a line without lyrics. */
  chordOnlySpacing: number;
  /** On each side of the chords in a cell of a bar grid. */
  barPadding: number;
  minJoinerWidth: number;
  flagPadding: number;
  raisedSuffixLineHeight: number;
}

export const CHORUS_RULE_WIDTH = 3;
/** Includes `CHORUS_RULE_WIDTH`. */
export const CHORUS_INDENT = 16;
export const TABLATURE_PADDING = 12;
/** The width of a column of tablature, as a share of its font size. */
export const MONOSPACE_WIDTH_RATIO = 0.6;
export const RAISED_SUFFIX_SCALE = 0.72;

const MIN_LABEL_FONT_SIZE = 11;

function buildTextMetrics(fontSize: number, lineHeightRatio: number): TextMetrics {
  // Android rounds font sizes up to whole pixels, so a fractional size would be wider than measured.
  return { fontSize: Math.round(fontSize), lineHeight: Math.round(fontSize * lineHeightRatio) };
}

function buildSheetMetrics(fontSize: number, fontScale: number): SheetMetrics {
  const em = fontSize * fontScale;
  // Labels grow more slowly than lyrics: 12 points at `fontSize` 18, and 19 at 40.
  const sectionFontSize = Math.max(MIN_LABEL_FONT_SIZE, 6 + fontSize / 3) * fontScale;
  const tablatureFontSize = (4 + fontSize / 2) * fontScale;
  return {
    lyrics: buildTextMetrics(em, 1.42),
    chord: buildTextMetrics(em * 0.95, 1.25),
    section: { ...buildTextMetrics(sectionFontSize, 1.34), letterSpacing: sectionFontSize * 0.06 },
    comment: buildTextMetrics(em * 0.88, 1.4),
    tablature: buildTextMetrics(tablatureFontSize, 1.35),
    lineSpacing: Math.round(em * 0.28),
    wrappedRowSpacing: Math.round(em * 0.08),
    wrappedRowIndent: Math.round(em * 0.9),
    gapHeight: Math.round(em * 0.9),
    chordSpacing: Math.round(em * 0.45),
    chordOnlySpacing: Math.round(em * 0.95),
    barPadding: Math.round(em * 0.25),
    minJoinerWidth: Math.round(em * 0.5),
    raisedSuffixLineHeight: Math.round(em * 0.8),
    flagPadding: Math.round(em * 0.25),
  };
}

const metricsBySize = new Map<string, SheetMetrics>();

/**
 * `fontSize` is the user's lyrics size and `fontScale` the system text scale. Equal arguments return the same object,
 * so a new layout keeps the styles of its rows.
 */
export function getSheetMetrics(fontSize: number, fontScale: number): SheetMetrics {
  const key = `${fontSize} ${fontScale}`;
  const metrics = metricsBySize.get(key) ?? buildSheetMetrics(fontSize, fontScale);
  metricsBySize.set(key, metrics);
  return metrics;
}

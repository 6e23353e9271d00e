export { formatChord, parseChord } from './chord/parse-chord.ts';
export { getPitchClass } from './chord/pitch.ts';
export { transposeChord } from './chord/transpose-chord.ts';
export { splitIntoBars, type Bar, type BarSymbol } from './display/bars.ts';
export { buildDisplayLines, type DisplayOptions } from './display/build-display-lines.ts';
export { convertToChordsOverLyrics, convertToInlineChords } from './display/convert-body.ts';
export { extractLyrics } from './display/lyrics.ts';
export { extractSearchText, listJoinedSpellings } from './display/search-text.ts';
export { formatSymbol, splitRaisedSuffix } from './display/symbols.ts';
export type * from './display/types.ts';
export {
  copySectionChords,
  deleteChord,
  findNudgeTarget,
  getSymbolAt,
  moveChord,
  placeChord,
  replaceAllChords,
} from './edit/edit-chords.ts';
export { findChordPosition, readEditableSheet } from './edit/read-editable-sheet.ts';
export { listSyllableStarts } from './edit/syllables.ts';
export type { ChordLocation, ChordPosition, EditableRow, EditableSheet, PlacedSymbol } from './edit/types.ts';
export { getWrittenSymbol } from './edit/written-chord.ts';
export { detectKey } from './key/detect-key.ts';
export { findChordShift } from './key/find-chord-shift.ts';
export {
  getDiatonicChords,
  getRelativeMajorKey,
  getSemitonesBetweenKeys,
  getShortestShift,
  getWrittenKey,
  isFlatKey,
  listKeys,
  transposeKey,
} from './key/keys.ts';
export { KEY_MODES, normalizeKey, parseKey, type KeyMode } from './key/parse-key.ts';
export { suggestKeyCorrection } from './key/suggest-key-correction.ts';
export { suggestOriginalKey } from './key/suggest-original-key.ts';
export { appendSegue, type Segue } from './order/append-segue.ts';
export { abbreviateLabels } from './order/labels.ts';
export { orderSheet, type OrderedSheet, type PlayedSection } from './order/order-sheet.ts';
export { findSection, type SongSection } from './order/read-sections.ts';
export { getSyllableIndexes, getTextWidth, getTokenColumns } from './sheet/columns.ts';
export { parseDirective } from './sheet/directives.ts';
export { formatSheet } from './sheet/format-sheet.ts';
export { getInlineLyrics } from './sheet/inline-line.ts';
export { listChords, listFlaggedTokens, type FlaggedToken } from './sheet/list-tokens.ts';
export { parseSheet } from './sheet/parse-sheet.ts';
export {
  arrangeSheet,
  getPlayerCapoFret,
  getShapeShift,
  INSTRUMENT_SEMITONES,
  NOTATIONS,
  type Accidentals,
  type ArrangedSheet,
  type ArrangeOptions,
  type InstrumentSemitones,
  type Notation,
} from './transform/arrange-sheet.ts';
export { getNextAccidentals } from './transform/next-accidentals.ts';
export { convertSheetToDegrees } from './transform/degrees.ts';
export { transposeSheet } from './transform/transpose-sheet.ts';
export {
  formatSemitones,
  formatShiftedKey,
  isSameShift,
  listTranspositions,
  stepSemitones,
} from './transform/transposition.ts';
export type * from './types.ts';
export { getChordNoteNames } from './fingerings/chord-notes.ts';
export { findFingerings } from './fingerings/find-fingerings.ts';
export { inferDialect } from './fingerings/infer-dialect.ts';
export { INSTRUMENTS } from './fingerings/instruments.ts';
export { getChordIntervals } from './fingerings/intervals.ts';
export { findPianoVoicings, type PianoKey } from './fingerings/piano-voicings.ts';
export { suggestCapoFrets } from './fingerings/suggest-capo.ts';
export type * from './fingerings/types.ts';
export {
  getShapeKey,
  getShownShape,
  listChordShapes,
  listDistinctChords,
  UNKNOWN_FINGER,
  type ChordShape,
  type ShapeNotes,
  type ShapeOptions,
} from './diagrams/chord-shapes.ts';
export { FRETBOARD_SIZE, getFretboardLayout, type FretboardLayout } from './diagrams/fretboard-layout.ts';
export { getKeyboardLayout, KEYBOARD_SIZE } from './diagrams/keyboard-layout.ts';
export { listShapeDefinitions } from './diagrams/shape-definitions.ts';

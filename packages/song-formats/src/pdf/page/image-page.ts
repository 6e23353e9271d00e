import { countMatches } from '../lists.ts';
import { hasLyricWord, isChordText } from '../phrases.ts';
import type { PdfGlyph, PdfPage, Phrase } from '../types.ts';
import { UNMAPPED_CHARACTER } from './decode-glyphs.ts';

const MUSIC_FONT_PATTERN =
  /^(?:opus|maestro|emmentaler|feta|bravura|leland|mscore|musejazz|petaluma|petrucci|sonata|engraver|jazz|inkpen|helsinki|reprise|broadway|gonville|gootville|finale|musix|capella|nwc|anastasia|leipzig)/i;
/** Each family of music fonts has members for words, such as OpusChords. */
const MUSIC_TEXT_FONT_PATTERN = /text|chord|cord|script|lyric/i;
/** The black note head in fonts of the Sonata layout, and the SMuFL and Unicode ranges of music symbols. */
const MUSIC_SYMBOL_PATTERN = /^[œÏ\uf0cf\ue050-\ue0ff\ud834]/;
const MIN_MUSIC_GLYPH_COUNT = 16;
/** A sheet with one staff for a riff stays below this share of its glyphs. */
const MIN_MUSIC_GLYPH_SHARE = 0.06;
const MIN_STAFF_PATH_COUNT = 100;
const MIN_SYLLABLE_HYPHEN_COUNT = 10;
const MIN_UNMAPPED_SHARE = 0.25;
const MIN_SCAN_AREA_FRACTION = 0.25;
const MIN_SHEET_PHRASE_COUNT = 4;

/** Returns whether `glyphs` are those of staff notation, whose notes and clefs are text in a music font. */
export function hasMusicGlyphs(glyphs: readonly PdfGlyph[]): boolean {
  let fontName: string | undefined;
  let isMusicFont = false;
  const musicGlyphCount = countMatches(glyphs, (glyph) => {
    if (glyph.fontName !== fontName) {
      fontName = glyph.fontName;
      isMusicFont = MUSIC_FONT_PATTERN.test(fontName) && !MUSIC_TEXT_FONT_PATTERN.test(fontName);
    }
    return isMusicFont || (glyph.text > '~' && MUSIC_SYMBOL_PATTERN.test(glyph.text));
  });
  return musicGlyphCount >= Math.max(MIN_MUSIC_GLYPH_COUNT, MIN_MUSIC_GLYPH_SHARE * glyphs.length);
}

/** Returns whether a font of the decoded `glyphs` has no Unicode mapping for much of the page. */
export function hasUnmappedText(glyphs: readonly PdfGlyph[]): boolean {
  return (
    countMatches(glyphs, (glyph) => glyph.text === UNMAPPED_CHARACTER) > MIN_UNMAPPED_SHARE * glyphs.length
  );
}

/** Notation whose notes are paths still has its lyrics in syllables, with a hyphen set apart between them. */
function isDrawnNotation(page: PdfPage, phrases: readonly Phrase[]): boolean {
  if (page.pathCount < MIN_STAFF_PATH_COUNT) return false;
  const words = phrases.flatMap((phrase) => phrase.words);
  return words.length === 0 || countMatches(words, (word) => word.text === '-') >= MIN_SYLLABLE_HYPHEN_COUNT;
}

/** A scan can carry a typed header or corrections, while a sheet on a background image has lyrics and chords. */
function isScan(page: PdfPage, phrases: readonly Phrase[]): boolean {
  if (page.imageAreaFraction < MIN_SCAN_AREA_FRACTION) return false;
  const chordCount = countMatches(phrases, (phrase) => phrase.text.split(' ').every(isChordText));
  const hasChords =
    chordCount >= MIN_SHEET_PHRASE_COUNT || phrases.some(({ text }) => /[[(][A-G]\S{0,6}[\])]/.test(text));
  return !hasChords || countMatches(phrases, hasLyricWord) < MIN_SHEET_PHRASE_COUNT;
}

/** Returns whether the content of `page` is in its images or paths, and not in its `phrases`. */
export function hasGraphicContent(page: PdfPage, phrases: readonly Phrase[]): boolean {
  return isScan(page, phrases) || isDrawnNotation(page, phrases);
}

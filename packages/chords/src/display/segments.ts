import { getSyllableIndexes } from '../sheet/columns.ts';
import { getInlineLyrics } from '../sheet/inline-line.ts';
import { createSection, isInstrumental, parseBareLabel } from '../sheet/sections.ts';
import type { ParsedLine, Section } from '../types.ts';
import { getAnchoredSymbols, type AnchoredSymbol } from './symbols.ts';
import type { DisplaySegment } from './types.ts';

export interface InlineContent {
  /** The label at the start of the line: `[Intro] [G] [D]`, `Solo: [Em]`. */
  section: Section | undefined;
  segments: DisplaySegment[];
}

export const BRACKET_LABEL_PATTERN = /^[\s\u200b]*\[([^[\]]+)\]:?/;
/** Any letter but the x of a repeat mark. */
const LYRIC_LETTER_PATTERN = new RegExp(String.raw`(?![xX])\p{L}`, 'u');

function splitLyrics(lyrics: string, symbols: readonly AnchoredSymbol[]): DisplaySegment[] {
  const segments: DisplaySegment[] = symbols.map(({ symbol, anchor }, index) => ({
    symbol,
    text: lyrics.slice(anchor, symbols[index + 1]?.anchor),
  }));
  const leadingText = lyrics.slice(0, symbols[0]?.anchor);
  if (leadingText !== '') segments.unshift({ symbol: undefined, text: leadingText });
  return segments;
}

/** Returns whether the chords of `chordLine` belong over `nextLine`. Those of an intro or a solo stand alone. */
export function isLyricLineOf(chordLine: ParsedLine, nextLine: ParsedLine): boolean {
  return nextLine.kind === 'lyrics' && !nextLine.section && !isInstrumental(chordLine.section);
}

export function getPairedSegments(chordLine: ParsedLine, lyricLine: ParsedLine): DisplaySegment[] {
  const lyrics = lyricLine.text.trimEnd();
  return splitLyrics(lyrics, getAnchoredSymbols(chordLine, getSyllableIndexes(chordLine, lyrics)));
}

export function getInlineContent(line: ParsedLine): InlineContent {
  const { text, syllableIndexes } = getInlineLyrics(line);
  const segments = splitLyrics(text.trimEnd(), getAnchoredSymbols(line, syllableIndexes));
  const leadingText = segments[0]?.symbol ? '' : (segments[0]?.text ?? '');
  const [labelText, label] = BRACKET_LABEL_PATTERN.exec(leadingText) ?? [];
  if (labelText && label) {
    const firstSegment = { symbol: undefined, text: leadingText.slice(labelText.length).trimStart() };
    return { section: createSection(label.trim()), segments: [firstSegment, ...segments.slice(1)] };
  }
  const section = leadingText.includes(':') ? parseBareLabel(leadingText) : undefined;
  return { section, segments: section ? segments.slice(1) : segments };
}

/** Returns false when the text of `segments` is only spaces, bar lines and repeat marks. */
export function hasLyrics(segments: readonly { text: string }[]): boolean {
  return segments.some((segment) => LYRIC_LETTER_PATTERN.test(segment.text));
}

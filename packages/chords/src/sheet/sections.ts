import { foldText } from '../fold-text.ts';
import type { Section, SectionType } from '../types.ts';
import { HEADER_WORDS, SECTION_QUALIFIERS, SECTION_WORDS } from './vocabulary.ts';

const ALL_SECTION_WORDS = new Set(SECTION_WORDS.flatMap((row) => row.words));
const MAX_LABEL_LENGTH = 40;
const DECORATION_PATTERN = /^[\s\u200b*_=#>-]+|[\s\u200b*_=:.<-]+$/g;
const PARENTHESIZED_PATTERN = /^\(([^()]*)\)$/;
/** A lyric may be the one word `final` or `ponte`; a label has a capital, a number or punctuation. */
const LOWER_CASE_WORDS_PATTERN = /^[\p{Ll}\p{M}\s,.!?]*$/u;

function splitLabel(label: string): string[] {
  return foldText(label).match(/[a-z]+/g) ?? [];
}

function getSectionType(label: string): SectionType {
  const words = splitLabel(label);
  return SECTION_WORDS.find((row) => words.some((word) => row.words.includes(word)))?.type ?? 'other';
}

export function createSection(label: string): Section {
  return { label, type: getSectionType(label) };
}

/** Returns whether `label` names a section and nothing else: `Verse 2`, `Chorus B`, `Primeira Parte`. */
export function isSectionLabel(label: string): boolean {
  const words = splitLabel(label.replace(/ [A-E]$|(?<=\d)[ao]\b/, ''));
  return (
    words.some((word) => ALL_SECTION_WORDS.has(word)) &&
    words.every((word) => ALL_SECTION_WORDS.has(word) || SECTION_QUALIFIERS.has(word))
  );
}

export function isHeaderLabel(label: string): boolean {
  return splitLabel(label).some((word) => HEADER_WORDS.has(word));
}

/** Reads a line that is only a label without brackets: `Verse 1:`, `REFRÃO 2x`, `(Solo)`, `**Chorus**`. */
export function parseBareLabel(text: string): Section | undefined {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_LABEL_LENGTH) return undefined;
  const label = trimmedText.replace(DECORATION_PATTERN, '').replace(PARENTHESIZED_PATTERN, '$1').trim();
  return isSectionLabel(label) && !LOWER_CASE_WORDS_PATTERN.test(text) ? createSection(label) : undefined;
}

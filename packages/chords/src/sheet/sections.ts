import { foldText } from '../fold-text.ts';
import type { Section, SectionType } from '../types.ts';
import { LETTERS } from './characters.ts';
import { SECTION_QUALIFIERS, SECTION_WORDS } from './vocabulary.ts';

const ROW_INDEXES_BY_WORD = new Map(
  SECTION_WORDS.flatMap((row, rowIndex) => row.words.map((word) => [word, rowIndex] as const)),
);
const FIRST_WORD_PATTERN = new RegExp(`[${LETTERS}]{2,}`);
const MAX_LABEL_LENGTH = 40;
const DECORATION_PATTERN = /^[\s\u200b*_=#>-]+|[\s\u200b*_=:.<-]+$/g;
/** The letters in `Chorus B`, `1a Parte` and `Parte 1 de 3`. The one in `Intro A` is a chord. */
const LABEL_NUMBERING_PATTERN = /(?<=parte?|vers[eo]|chorus|refrao|riff) [a-d]$|(?<=\d)(?:[ao]| de)\b/;
const PARENTHESIZED_PATTERN = /^\(([^()]*)\)$/;
/** A lyric may be the one word `final` or `ponte`; a label has a capital, a number or punctuation. */
const LOWER_CASE_WORDS_PATTERN = /^[\p{Ll}\p{M}\s,.!?]*$/u;

/** Returns the words of `label` in the form of the vocabulary tables. */
export function splitLabel(label: string): string[] {
  return foldText(label).match(/[a-z]+/g) ?? [];
}

function isLabelWord(word: string): boolean {
  return ROW_INDEXES_BY_WORD.has(word) || SECTION_QUALIFIERS.has(word);
}

function getSectionType(label: string): SectionType {
  const rowIndex = splitLabel(label).reduce(
    (lowestIndex, word) => Math.min(lowestIndex, ROW_INDEXES_BY_WORD.get(word) ?? lowestIndex),
    SECTION_WORDS.length,
  );
  return SECTION_WORDS[rowIndex]?.type ?? 'other';
}

export function createSection(label: string): Section {
  return { label, type: getSectionType(label) };
}

/** Returns whether `label` names a section and nothing else: `Verse 2`, `Chorus B`, `Primeira Parte`. */
export function isSectionLabel(label: string): boolean {
  const words = splitLabel(foldText(label).replace(LABEL_NUMBERING_PATTERN, ''));
  return words.some((word) => ROW_INDEXES_BY_WORD.has(word)) && words.every(isLabelWord);
}

export function isInstrumental(section: Section | undefined): boolean {
  return section?.type === 'intro' || section?.type === 'instrumental';
}

export function hasSectionWord(label: string): boolean {
  return splitLabel(label).some((word) => ROW_INDEXES_BY_WORD.has(word));
}

/** Reads a line that is only a label without brackets: `Verse 1:`, `REFRÃO 2x`, `(Solo)`, `**Chorus**`. */
export function parseBareLabel(text: string): Section | undefined {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_LABEL_LENGTH) return undefined;
  if (!isLabelWord(foldText(FIRST_WORD_PATTERN.exec(trimmedText)?.[0] ?? ''))) return undefined;
  const label = trimmedText.replace(DECORATION_PATTERN, '').replace(PARENTHESIZED_PATTERN, '$1').trim();
  return isSectionLabel(label) && !LOWER_CASE_WORDS_PATTERN.test(text) ? createSection(label) : undefined;
}

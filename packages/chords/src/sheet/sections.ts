import { foldText } from '../fold-text.ts';
import type { Section, SectionType } from '../types.ts';
import { LETTERS } from './characters.ts';
import { SECTION_QUALIFIERS, SECTION_WORDS } from './vocabulary.ts';

const ROW_INDEXES_BY_WORD = new Map(
  SECTION_WORDS.flatMap((row, rowIndex) => row.words.map((word) => [word, rowIndex] as const)),
);
const LABEL_PREFIXES = new Set(
  [...ROW_INDEXES_BY_WORD.keys(), ...SECTION_QUALIFIERS].map((word) => `${word} `.slice(0, 3)),
);
const FIRST_WORD_PATTERN = new RegExp(`[${LETTERS}]{2,}`);
const MAX_LABEL_LENGTH = 40;
const DECORATION_PATTERN = /^[\s\u200b*_=#>-]+|[\s\u200b*_=:.<-]+$/g;
/** The letters in `Chorus B`, `1a Parte` and `Parte 1 de 3`. The one in `Intro A` is a chord. */
const LABEL_NUMBERING_PATTERN = /(?<=parte?|vers[eo]|chorus|refrao|riff) [a-d]$|(?<=\d)(?:[ao]| de)\b/;
const PARENTHESIZED_PATTERN = /^\(([^()]*)\)$/;
/** A lyric may be the one word `final` or `ponte`; a label has a capital, a number or punctuation. */
const LOWER_CASE_WORDS_PATTERN = new RegExp(String.raw`^[\p{Ll}\p{M}\s,.!?]*$`, 'u');

/** Returns the words of `label` in the form of the vocabulary tables. */
export function splitLabel(label: string): string[] {
  return foldText(label).match(/[a-z]+/g) ?? [];
}

function isLabelWord(word: string): boolean {
  return ROW_INDEXES_BY_WORD.has(word) || SECTION_QUALIFIERS.has(word);
}

function getSectionType(label: string): SectionType {
  let rowIndex = SECTION_WORDS.length;
  for (const word of splitLabel(label))
    rowIndex = Math.min(rowIndex, ROW_INDEXES_BY_WORD.get(word) ?? rowIndex);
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

/** Returns false if `text` starts with letters that start no label word, as most lyrics do. */
function canStartLabel(text: string): boolean {
  const prefix = text.slice(0, 3).toLowerCase();
  if (LABEL_PREFIXES.has(prefix) || prefix < 'a') return true;
  // A numeral, as in `I Parte` and `x2 Solo`, or an accent, as in `Pré-refrão`.
  if (prefix[0] === 'i' || prefix[0] === 'x') return true;
  return (prefix[0] ?? '') > 'z' || (prefix[1] ?? '') > 'z' || (prefix[2] ?? '') > 'z';
}

/** Reads a line that is only a label without brackets: `Verse 1:`, `REFRÃO 2x`, `(Solo)`, `**Chorus**`. */
export function parseBareLabel(text: string): Section | undefined {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_LABEL_LENGTH || !canStartLabel(trimmedText)) return undefined;
  if (!isLabelWord(foldText(FIRST_WORD_PATTERN.exec(trimmedText)?.[0] ?? ''))) return undefined;
  const label = trimmedText.replace(DECORATION_PATTERN, '').replace(PARENTHESIZED_PATTERN, '$1').trim();
  return isSectionLabel(label) && !LOWER_CASE_WORDS_PATTERN.test(text) ? createSection(label) : undefined;
}

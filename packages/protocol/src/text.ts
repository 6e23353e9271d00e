import { sortBy } from 'es-toolkit/array/sortBy';

// With the u flag a surrogate pair is one code point, so this range matches lone surrogates only.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Removes what PostgreSQL and SQLite cannot store in a text column: NUL and lone surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(LONE_SURROGATE_PATTERN, '').replaceAll('\0', '');
}

/**
 * Returns the form of `text` used to compare it, without case, accents or repeated whitespace.
 *
 * @example foldText(' Café  e Saudade') // 'cafe e saudade'
 */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** The Latin letters that have no decomposition, as a dictionary files them. */
const LETTER_EXPANSIONS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };
const EXPANDED_LETTER_PATTERN = /[ßæœøłđ]/g;
const PUNCTUATION_PATTERN = new RegExp(String.raw`[^\p{L}\p{N}]+`, 'gu');
const NUMBER_PATTERN = /0*(\d+)/g;

/**
 * Returns a key whose code point order is the alphabetical order of `text` in English and Portuguese, with numbers by
 * value and leading punctuation ignored. SQLite can index it, which it cannot do with `Intl.Collator`.
 *
 * @example buildSortKey('“Salmo 23”') // 'salmo 00223', where 002 is the number of digits
 */
export function buildSortKey(text: string): string {
  return foldText(text)
    .replace(EXPANDED_LETTER_PATTERN, (letter) => LETTER_EXPANSIONS[letter] ?? letter)
    .replace(PUNCTUATION_PATTERN, ' ')
    .trim()
    .replace(NUMBER_PATTERN, (_, digits: string) => String(digits.length).padStart(3, '0') + digits);
}

/** Returns `values` in the order of `buildSortKey`. */
export function sortByText<Value extends object>(
  values: readonly Value[],
  getText: (value: Value) => string,
): Value[] {
  return sortBy(values, [(value) => buildSortKey(getText(value))]);
}

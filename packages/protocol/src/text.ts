// With the u flag a surrogate pair is one code point, so this range matches lone surrogates only.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Removes what PostgreSQL and SQLite cannot store in a text column: NUL and lone surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(LONE_SURROGATE_PATTERN, '').replaceAll('\0', '');
}

/**
 * Returns the form of `text` used to compare and sort it, without case, accents or repeated whitespace.
 *
 * @example foldText(' Café  e Saudade') // 'cafe e saudade'
 */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

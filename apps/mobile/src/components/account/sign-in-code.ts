import { CODE_ALPHABET, CODE_LENGTH, normalizeCode } from '@setlist/protocol';

const HALF_CODE = `[${CODE_ALPHABET}]{${CODE_LENGTH / 2}}`;
const EXACT_CODE_PATTERN = new RegExp(`^${HALF_CODE}${HALF_CODE}$`);
/** Upper case only, because two ordinary four-letter words would match otherwise. */
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b${HALF_CODE}[\\s-]?${HALF_CODE}\\b`);

/**
 * Returns the code that `text` is or contains.
 *
 * @example findSignInCode('Your code is K7QD 4XNP.') // 'K7QD4XNP'
 */
export function findSignInCode(text: string): string | undefined {
  const code = normalizeCode(EMBEDDED_CODE_PATTERN.exec(text)?.[0] ?? text);
  return EXACT_CODE_PATTERN.test(code) ? code : undefined;
}

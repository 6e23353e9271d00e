export const CODE_LENGTH = 8;

/** The characters of sign-in and invite codes. I and O are excluded because they resemble 1 and 0. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** @example normalizeCode(' k7qd-4xnp') // 'K7QD4XNP' */
export function normalizeCode(input: string): string {
  return input.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase();
}

/** @example formatCode('K7QD4XNP') // 'K7QD 4XNP' */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

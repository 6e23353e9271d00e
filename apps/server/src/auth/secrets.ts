import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '@setlist/protocol';
import { NIL as NIL_UUID, v5 as createNameBasedUuid } from 'uuid';

import type { CodeKind } from './mailer.ts';

/** Returns a sign-in or invite code from the cryptographically secure generator. */
export function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function generateAuthToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateShareToken(): string {
  return randomBytes(16).toString('base64url');
}

/** A token has 256 random bits, so its hash needs no key. */
export function hashAuthToken(authToken: string): string {
  return createHash('sha256').update(authToken).digest('hex');
}

/** The first of `parts` names the purpose, so that hashes made for different purposes never match. */
export function computeKeyedHash(authSecret: string, parts: (string | number)[]): string {
  return createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('hex');
}

export function hashEmail(authSecret: string, email: string): string {
  return computeKeyedHash(authSecret, ['email', email]);
}

export function hashEmailCode(authSecret: string, kind: CodeKind, email: string, code: string): string {
  return computeKeyedHash(authSecret, [kind, email, code]);
}

/**
 * Returns the id of a new user. It is not random because a phone names its database by user id: a user who
 * is missing from a restored backup must get the same id again, so that the phone uploads their library.
 */
export function deriveUserId(authSecret: string, email: string, generation: number): string {
  return createNameBasedUuid(computeKeyedHash(authSecret, ['userId', email, generation]), NIL_UUID);
}

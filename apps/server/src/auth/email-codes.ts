import type { AuthTokenRequest, SignInCodeRequest } from '@setlist/protocol';

import { MINUTE_MS } from '../clock.ts';
import type { Executor } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { deleteSignInCode, lockSignInCode, saveSignInCode } from './auth-queries.ts';
import type { CodeKind } from './mailer.ts';
import { generateCode, hashEmail, hashEmailCode } from './secrets.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_ATTEMPT_COUNT = 5;

/**
 * Mails a code that replaces any earlier one, of either kind. A send that fails leaves the earlier code valid, and
 * does not count towards the limit of `email`. It reads no account, so it cannot reveal whether one exists.
 */
export async function sendEmailCode(
  { database, mailer, clock, authSecret, rateLimiter }: Services,
  kind: CodeKind,
  { email, language }: SignInCodeRequest,
): Promise<void> {
  const code = generateCode();
  await rateLimiter.countAction('signInCodesPerEmail', email, () =>
    mailer.sendCode({ kind, email, code, language, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
  );
  await saveSignInCode(database, {
    emailHash: hashEmail(authSecret, email),
    codeHash: hashEmailCode(authSecret, kind, email, code),
    attemptCount: 0,
    expiresAt: clock.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
}

/** Returns a refusal instead of throwing it, which would roll back the count of wrong attempts. */
export async function consumeEmailCode(
  transaction: Executor,
  { clock, authSecret }: Services,
  kind: CodeKind,
  { email, code }: AuthTokenRequest,
): Promise<ApiError | undefined> {
  const stored = await lockSignInCode(transaction, hashEmail(authSecret, email));
  if (!stored || stored.expiresAt <= clock.getTime() || stored.attemptCount >= MAX_WRONG_ATTEMPT_COUNT) {
    return new ApiError('expiredCode', 'code is expired, used or has had too many wrong attempts');
  }
  if (stored.codeHash !== hashEmailCode(authSecret, kind, email, code)) {
    await saveSignInCode(transaction, { ...stored, attemptCount: stored.attemptCount + 1 });
    return new ApiError('wrongCode', 'code does not match the last one sent to email');
  }
  await deleteSignInCode(transaction, stored.emailHash);
  return undefined;
}

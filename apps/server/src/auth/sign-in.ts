import type { AuthTokenRequest, AuthTokenResponse, SignInCodeRequest } from '@setlist/protocol';

import {
  findAccountGeneration,
  incrementAccountGeneration,
  findUserByEmail,
  insertUser,
  loadProfileDocument,
  type UserRow,
} from '../account/account-queries.ts';
import { MINUTE_MS } from '../clock.ts';
import { runTransaction, type Executor } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { isDeletedBeforeRestore } from '../restore/restore-queries.ts';
import type { Services } from '../services.ts';
import { buildRevision } from '../sync/revision.ts';
import { deleteSignInCode, lockSignInCode, saveSignInCode } from './auth-queries.ts';
import { issueAuthToken } from './auth-tokens.ts';
import { deriveUserId, generateCode, hashEmail, hashSignInCode } from './secrets.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_ATTEMPT_COUNT = 5;

/**
 * Mails a code that replaces any earlier one. A send that fails leaves the earlier code valid, and does not count
 * towards the limit of `email`. It reads no account, so it cannot reveal whether one exists.
 */
export async function sendSignInCode(
  services: Services,
  { email, language }: SignInCodeRequest,
): Promise<void> {
  const { database, mailer, clock, authSecret, rateLimiter } = services;
  const code = generateCode();
  await rateLimiter.countRequest('signInCodesPerEmail', email);
  try {
    await mailer.sendSignInCode({ email, code, language, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  } catch (error) {
    await rateLimiter.refundRequest('signInCodesPerEmail', email);
    throw error;
  }
  await saveSignInCode(database, {
    emailHash: hashEmail(authSecret, email),
    codeHash: hashSignInCode(authSecret, email, code),
    attemptCount: 0,
    expiresAt: clock.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
}

/** Returns a refusal instead of throwing it, which would roll back the count of wrong attempts. */
async function consumeSignInCode(
  transaction: Executor,
  { clock, authSecret }: Services,
  { email, code }: AuthTokenRequest,
): Promise<ApiError | undefined> {
  const stored = await lockSignInCode(transaction, hashEmail(authSecret, email));
  if (!stored || stored.expiresAt <= clock.getTime() || stored.attemptCount >= MAX_WRONG_ATTEMPT_COUNT) {
    return new ApiError('expiredCode', 'code is expired, used or has had too many wrong attempts');
  }
  if (stored.codeHash !== hashSignInCode(authSecret, email, code)) {
    await saveSignInCode(transaction, { ...stored, attemptCount: stored.attemptCount + 1 });
    return new ApiError('wrongCode', 'code does not match the last one sent to email');
  }
  await deleteSignInCode(transaction, stored.emailHash);
  return undefined;
}

/** Skips the ids of accounts whose deletion a restore from backup has lost, so that no phone replays their data. */
async function claimUserId(transaction: Executor, authSecret: string, email: string): Promise<string> {
  const emailHash = hashEmail(authSecret, email);
  const userId = deriveUserId(authSecret, email, await findAccountGeneration(transaction, emailHash));
  if (!(await isDeletedBeforeRestore(transaction, userId))) return userId;
  await incrementAccountGeneration(transaction, emailHash);
  return claimUserId(transaction, authSecret, email);
}

async function createUser(
  transaction: Executor,
  { clock, authSecret }: Services,
  email: string,
): Promise<UserRow> {
  const user: UserRow = {
    id: await claimUserId(transaction, authSecret, email),
    email,
    displayName: '',
    locale: 'system',
    theme: 'system',
    preferFlats: false,
    createdAt: clock.getTime(),
    fieldTimes: {},
    // `updatedAt` is 0 so that, after a restore from backup, a phone's profile is newer than these defaults.
    ...buildRevision(0),
  };
  await insertUser(transaction, user);
  return user;
}

/** Exchanges a code for a token, and creates the account at the first sign-in. */
export async function signIn(services: Services, request: AuthTokenRequest): Promise<AuthTokenResponse> {
  const { email } = request;
  const outcome = await runTransaction(services.database, async (transaction) => {
    const refusal = await consumeSignInCode(transaction, services, request);
    if (refusal) return refusal;

    const user =
      (await findUserByEmail(transaction, email)) ?? (await createUser(transaction, services, email));
    const authToken = await issueAuthToken(transaction, user.id, services.clock.getTime());
    const profile = await loadProfileDocument(transaction, user);
    return { credential: { userId: user.id, email, authToken }, profile };
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

import type { AuthTokenRequest, AuthTokenResponse } from '@setlist/protocol';

import {
  findAccountGeneration,
  incrementAccountGeneration,
  findUserByEmail,
  insertUser,
  loadProfileDocument,
  type UserRow,
} from '../account/account-queries.ts';
import { runTransaction, type Executor } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { isDeletedBeforeRestore } from '../restore/restore-queries.ts';
import type { Services } from '../services.ts';
import { buildRevision } from '../sync/revision.ts';
import { issueAuthToken } from './auth-tokens.ts';
import { consumeEmailCode } from './email-codes.ts';
import { deriveUserId, hashEmail } from './secrets.ts';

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
    const refusal = await consumeEmailCode(transaction, services, 'signInCode', request);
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

import type { Executor } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { findUser, type UserRow } from './account-queries.ts';

/** Returns the signed-in user. Throws `unauthorized` if the account was deleted after the token was checked. */
export async function requireUser(executor: Executor, userId: string): Promise<UserRow> {
  const user = await findUser(executor, userId);
  if (!user) throw new ApiError('unauthorized', 'account is deleted');
  return user;
}

import { and, eq, gt, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { authTokens, signInCodes } from '../database/schema.ts';

type SignInCodeRow = typeof signInCodes.$inferSelect;
type AuthTokenRow = typeof authTokens.$inferSelect;

export async function saveSignInCode(executor: Executor, row: SignInCodeRow): Promise<void> {
  await executor
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}

export async function lockSignInCode(
  executor: Executor,
  emailHash: string,
): Promise<SignInCodeRow | undefined> {
  const [row] = await executor
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, emailHash))
    .for('update');
  return row;
}

export async function deleteSignInCode(executor: Executor, emailHash: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function insertAuthToken(executor: Executor, row: AuthTokenRow): Promise<void> {
  await executor.insert(authTokens).values(row);
}

export function findValidAuthTokens(
  executor: Executor,
  tokenHashes: string[],
  now: number,
): Promise<AuthTokenRow[]> {
  // One array parameter, because the heartbeat passes the token of every open socket.
  const isRequested = sql`${authTokens.tokenHash} = any(${sql.param(tokenHashes)})`;
  return executor
    .select()
    .from(authTokens)
    .where(and(isRequested, gt(authTokens.expiresAt, now)));
}

export async function setAuthTokenExpiry(
  executor: Executor,
  tokenHash: string,
  expiresAt: number,
): Promise<void> {
  await executor.update(authTokens).set({ expiresAt }).where(eq(authTokens.tokenHash, tokenHash));
}

export async function deleteAuthToken(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
}

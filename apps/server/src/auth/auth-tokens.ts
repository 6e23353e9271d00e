import { DAY_MS } from '../clock.ts';
import type { Executor } from '../database/database.ts';
import { publishEvents } from '../live/live-events.ts';
import type { Services } from '../services.ts';
import { deleteAuthToken, findValidAuthTokens, insertAuthToken, setAuthTokenExpiry } from './auth-queries.ts';
import { generateAuthToken, hashAuthToken } from './secrets.ts';

export const AUTH_TOKEN_LIFETIME_MS = 180 * DAY_MS;

/** The signed-in user of a request or a socket, and the token that they presented. */
export interface Principal {
  userId: string;
  tokenHash: string;
}

export async function issueAuthToken(executor: Executor, userId: string, now: number): Promise<string> {
  const authToken = generateAuthToken();
  const expiresAt = now + AUTH_TOKEN_LIFETIME_MS;
  await insertAuthToken(executor, { tokenHash: hashAuthToken(authToken), userId, expiresAt });
  return authToken;
}

/** Returns undefined unless `authToken` is valid. Use extends its expiry, with at most one write a day. */
export async function verifyAuthToken(
  { database, clock }: Services,
  authToken: string,
): Promise<Principal | undefined> {
  const now = clock.getTime();
  const [token] = await findValidAuthTokens(database, [hashAuthToken(authToken)], now);
  if (!token) return undefined;

  const extendedExpiry = now + AUTH_TOKEN_LIFETIME_MS;
  if (extendedExpiry - token.expiresAt > DAY_MS)
    await setAuthTokenExpiry(database, token.tokenHash, extendedExpiry);
  return { userId: token.userId, tokenHash: token.tokenHash };
}

export async function revokeAuthToken(services: Services, { userId, tokenHash }: Principal): Promise<void> {
  await deleteAuthToken(services.database, tokenHash);
  await publishEvents(services, [{ type: 'authTokenRevoked', userId }]);
}

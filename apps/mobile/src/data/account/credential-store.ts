import { credentialSchema, type Credential } from '@setlist/protocol';
import { z } from 'zod';
import { BackendError } from '../../services/backend/backend.ts';
import type { Services } from '../../services/services.ts';

const CREDENTIAL_KEY = 'credential';
const UNREVOKED_TOKENS_KEY = 'unrevokedAuthTokens';

export async function readCredential({ secureStorage }: Services): Promise<Credential | undefined> {
  const json = await secureStorage.getItem(CREDENTIAL_KEY);
  return json === null ? undefined : credentialSchema.parse(JSON.parse(json));
}

export function saveCredential({ secureStorage }: Services, credential: Credential): Promise<void> {
  return secureStorage.setItem(CREDENTIAL_KEY, JSON.stringify(credential));
}

async function readUnrevokedTokens({ secureStorage }: Services): Promise<string[]> {
  return z.array(z.string()).parse(JSON.parse((await secureStorage.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]'));
}

/** Deletes the credential and queues `authToken` for `revokeQueuedTokens`, so that sign-out works offline. */
export async function deleteCredential(services: Services, authToken: string): Promise<void> {
  const authTokens = [...(await readUnrevokedTokens(services)), authToken];
  await services.secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(authTokens));
  await services.secureStorage.deleteItem(CREDENTIAL_KEY);
}

/** Revokes the tokens of earlier sign-outs. Those that the server did not answer for stay queued. */
export async function revokeQueuedTokens(services: Services): Promise<void> {
  for (const authToken of await readUnrevokedTokens(services)) {
    try {
      await services.backend.revokeAuthToken(authToken);
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      if (error.code !== 'unauthorized') return;
    }
    const remainingTokens = (await readUnrevokedTokens(services)).filter((token) => token !== authToken);
    await services.secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(remainingTokens));
  }
}

import { DAY_MS } from '@setlist/protocol';
import { z } from 'zod';

import type { SecureStorage } from '../../services/secure-storage.ts';

const STORAGE_KEY = 'pendingInvite';
/** After this time an abandoned invite would be a surprise. */
export const PENDING_INVITE_LIFETIME_MS = DAY_MS;

const pendingInviteSchema = z.object({ inviteCode: z.string(), savedAt: z.number() });

/** Keeps an invite through a sign-in, during which the system may kill the app while the user reads their mail. */
export function savePendingInvite(storage: SecureStorage, inviteCode: string, now: number): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ inviteCode, savedAt: now }));
}

/** Deletes the pending invite, and returns its code unless it has expired. */
export async function takePendingInvite(storage: SecureStorage, now: number): Promise<string | undefined> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) return undefined;
  await storage.deleteItem(STORAGE_KEY);
  const { inviteCode, savedAt } = pendingInviteSchema.parse(JSON.parse(json));
  return now - savedAt < PENDING_INVITE_LIFETIME_MS ? inviteCode : undefined;
}

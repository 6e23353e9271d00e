import type { Credential } from '@setlist/protocol';
import { z } from 'zod';

import type { Services } from '../../services/services.ts';

const RECORD_KEY = 'localLibrary';

/** `userId` is constant, so that the file is found after a restore of the phone that omits the secure storage. */
export const LOCAL_CREDENTIAL: Credential = {
  userId: '00000000-0000-4000-8000-000000000000',
  email: '',
  authToken: '',
};

const recordSchema = z.discriminatedUnion('status', [
  // The library opens while no user is signed in, and is offered to the next account.
  z.object({ status: z.literal('active') }),
  // The user agreed to move it to the account `userId`. Each start of that account resumes the move.
  z.object({ status: z.literal('moving'), userId: z.string(), moveId: z.string() }),
]);

/** The state of the library that has no account. With no record its file, if any, is kept but not used. */
export type LibraryRecord = z.infer<typeof recordSchema>;

export async function readLibraryRecord({ secureStorage }: Services): Promise<LibraryRecord | undefined> {
  const json = await secureStorage.getItem(RECORD_KEY);
  return json === null ? undefined : recordSchema.parse(JSON.parse(json));
}

export function saveLibraryRecord({ secureStorage }: Services, record: LibraryRecord): Promise<void> {
  return secureStorage.setItem(RECORD_KEY, JSON.stringify(record));
}

export function deleteLibraryRecord({ secureStorage }: Services): Promise<void> {
  return secureStorage.deleteItem(RECORD_KEY);
}

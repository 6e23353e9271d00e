import type { Credential } from '@setlist/protocol';
import { Mutex } from 'async-mutex';

import { deleteDatabaseFile, type Database } from '../../database/database.ts';
import { profiles } from '../../database/view-tables.ts';
import type { Services } from '../../services/services.ts';
import { openSyncedDatabase } from '../../sync/upgrade-stored-data.ts';
import { countUnsentWork } from '../sync/unsent-queries.ts';

// An email address keeps its user id until the account is deleted. So the phone records the user id of each address,
// and a sign-in that returns another id shows that the recorded id's file belongs to a deleted account.

/** The copy that this phone still has of an account that was deleted on another device. */
export interface DeletedAccount {
  userId: string;
  /** The changes, drafts and rejected edits that the server never had. Undefined if the file cannot be read. */
  unsentCount: number | undefined;
}

/** The key is a hash, because it outlives a sign-out. */
async function getUserIdKey({ hashing }: Services, email: string): Promise<string> {
  return `userId.${await hashing.computeSha256(email)}`;
}

/** A file has one connection at most, and a cancelled export may still be reading it. */
const fileMutex = new Mutex();

/** Opens the file of `userId` for the duration of `task`. */
export function runWithUserFile<Result>(
  { sqlite }: Services,
  userId: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  return fileMutex.runExclusive(async () => {
    const database = await openSyncedDatabase(sqlite, userId);
    return task(database).finally(database.close);
  });
}

/** Returns undefined for a file with no profile and no unsent work, which holds only the settings that a sign-out kept. */
async function readDeletedAccount(services: Services, userId: string): Promise<DeletedAccount | undefined> {
  try {
    return await runWithUserFile(services, userId, (database) =>
      database.read(async (executor) => {
        const counts: number[] = Object.values(await countUnsentWork(executor));
        const unsentCount = counts.reduce((sum, count) => sum + count, 0);
        const hasProfile = (await executor.$count(profiles)) > 0;
        return hasProfile || unsentCount > 0 ? { userId, unsentCount } : undefined;
      }),
    );
  } catch (error) {
    services.monitoring.reportError(error);
    return { userId, unsentCount: undefined };
  }
}

/** Records `userId` for `email`, and deletes the file of the id that it replaces. */
export async function recordUserId(services: Services, { email, userId }: Credential): Promise<void> {
  const key = await getUserIdKey(services, email);
  const recordedUserId = await services.secureStorage.getItem(key);
  if (recordedUserId === userId) return;
  if (recordedUserId !== null) {
    await fileMutex.runExclusive(() => deleteDatabaseFile(services.sqlite, recordedUserId));
    await services.pageStore.deleteDirectory(recordedUserId);
  }
  await services.secureStorage.setItem(key, userId);
}

export async function deleteUserIdRecord(services: Services, email: string): Promise<void> {
  await services.secureStorage.deleteItem(await getUserIdKey(services, email));
}

/** Returns the earlier account of `credential.email`, if this phone has a copy of it. */
export async function findDeletedAccount(
  services: Services,
  { email, userId }: Credential,
): Promise<DeletedAccount | undefined> {
  const recordedUserId = await services.secureStorage.getItem(await getUserIdKey(services, email));
  if (recordedUserId === null || recordedUserId === userId) return undefined;
  return readDeletedAccount(services, recordedUserId);
}

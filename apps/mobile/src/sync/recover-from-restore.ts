import { LIMITS, type LostMutations } from '@setlist/protocol';
import { splitIntoChunks } from '../database/chunks.ts';
import { verifiedTokens } from '../database/sync-tables.ts';
import { listAcceptedIds, requeueMutations } from './accepted-mutations.ts';
import { rebuildViews } from './rebuild-views.ts';
import { queueUploads, readBandsWithReceipts } from './server-documents.ts';
import type { SyncContext } from './sync-context.ts';

async function findLostMutations({ authToken, backend, database }: SyncContext): Promise<LostMutations> {
  const acceptedIds = await database.read(listAcceptedIds);
  // A phone that has edited nothing also asks, to learn of a restore.
  const [firstChunk = [], ...otherChunks] = splitIntoChunks(acceptedIds, LIMITS.mutationsPerLossQuery);
  const result = await backend.findLostMutations(authToken, firstChunk);
  for (const chunk of otherChunks) {
    result.lostIds.push(...(await backend.findLostMutations(authToken, chunk)).lostIds);
  }
  return result;
}

/**
 * Queues what the server lost in a restore from backup: first who joined and left each band, so that no removed
 * member reads what follows, then the accepted mutations in their order. Returns whether any mutation was lost.
 */
export async function recoverFromRestore(context: SyncContext): Promise<boolean> {
  const { authToken, database, hashing, userId } = context;
  const { lostIds, isRecentlyRestored } = await findLostMutations(context);
  const tokenHash = await hashing.computeSha256(authToken);
  await database.write(async (executor) => {
    if (isRecentlyRestored || lostIds.length > 0) {
      await queueUploads(executor, context, await readBandsWithReceipts(executor));
    }
    await rebuildViews(executor, userId, await requeueMutations(executor, userId, lostIds));
    await executor.delete(verifiedTokens);
    await executor.insert(verifiedTokens).values({ tokenHash });
  });
  return lostIds.length > 0;
}

/** A restore revokes every token, so only a token that `recoverFromRestore` has not used can follow one. */
export async function isTokenVerified({ authToken, database, hashing }: SyncContext): Promise<boolean> {
  const row = await database.read((executor) => executor.select().from(verifiedTokens).get());
  return row?.tokenHash === (await hashing.computeSha256(authToken));
}

import { getDocumentKey, type SyncDocument } from '@setlist/protocol';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { formerNames, serverDocuments } from '../database/sync-tables.ts';
import { setlists, songs } from '../database/view-tables.ts';

/**
 * Returns the title or name by which the user knows `documentId`, also after it was deleted or their access ended.
 * Returns null when this phone never had one.
 */
export async function readDocumentName(executor: Executor, documentId: string): Promise<string | null> {
  const id = getDocumentKey(documentId);
  const storedName = sql<string | null>`json_extract(${serverDocuments.document}, '$.content.name')`;
  const rows = await Promise.all([
    executor.select({ name: songs.title }).from(songs).where(eq(songs.id, id)).get(),
    executor.select({ name: setlists.name }).from(setlists).where(eq(setlists.id, id)).get(),
    executor
      .select({ name: storedName })
      .from(serverDocuments)
      .where(eq(serverDocuments.documentId, documentId))
      .get(),
    executor
      .select({ name: formerNames.name })
      .from(formerNames)
      .where(eq(formerNames.documentId, documentId))
      .get(),
  ]);
  return rows.find((row) => row?.name)?.name ?? null;
}

/** Keeps the stored title of each song that `receivedDocuments` replace by a tombstone, which has none. */
export async function keepErasedTitles(
  executor: Executor,
  storedDocuments: ReadonlyMap<string, SyncDocument>,
  receivedDocuments: readonly SyncDocument[],
): Promise<void> {
  for (const received of receivedDocuments) {
    if (received.kind !== 'song' || !received.content.isErased) continue;
    const stored = storedDocuments.get(received.documentId);
    if (stored?.kind !== 'song' || stored.content.isErased) continue;
    const name = stored.content.title;
    await executor
      .insert(formerNames)
      .values({ documentId: received.documentId, name })
      .onConflictDoUpdate({ target: formerNames.documentId, set: { name } });
  }
}

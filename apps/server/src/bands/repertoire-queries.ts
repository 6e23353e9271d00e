import { buildEntryDocumentId, type SyncDocument, type VoteValue } from '@setlist/protocol';
import { and, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { repertoireEntries, votes } from '../database/schema.ts';
import { buildRevisionUpdate } from '../sync/revision.ts';

type EntryRow = typeof repertoireEntries.$inferSelect;

interface EntryKey {
  bandId: string;
  songId: string;
}

function matchEntry({ bandId, songId }: EntryKey): SQL | undefined {
  return and(eq(repertoireEntries.bandId, bandId), eq(repertoireEntries.songId, songId));
}

function parseEntryKey(documentKey: string): EntryKey {
  const [bandId = '', songId = ''] = documentKey.split(':');
  return { bandId, songId };
}

export async function findEntry(executor: Executor, key: EntryKey): Promise<EntryRow | undefined> {
  const [entry] = await executor.select().from(repertoireEntries).where(matchEntry(key));
  return entry;
}

export async function countEntries(executor: Executor, bandId: string): Promise<number> {
  return executor.$count(repertoireEntries, eq(repertoireEntries.bandId, bandId));
}

export async function insertEntry(executor: Executor, entry: EntryRow): Promise<void> {
  await executor.insert(repertoireEntries).values(entry);
}

/** Cascades to the entry's votes. */
export async function deleteEntry(executor: Executor, key: EntryKey): Promise<void> {
  await executor.delete(repertoireEntries).where(matchEntry(key));
}

/** Gives `entry` and its votes to the song `replacementId`. If that has an entry, its own votes take precedence. */
export async function moveEntry(executor: Executor, entry: EntryRow, replacementId: string): Promise<void> {
  const { bandId, songId, version, updatedAt } = entry;
  await executor
    .insert(repertoireEntries)
    .values({ ...entry, songId: replacementId })
    .onConflictDoUpdate({
      target: [repertoireEntries.bandId, repertoireEntries.songId],
      set: { version, updatedAt: sql`greatest(${updatedAt}, ${repertoireEntries.updatedAt} + 1)` },
    });
  await executor.execute(sql`
    insert into ${votes} (band_id, song_id, user_id, value)
    select band_id, ${replacementId}::uuid, user_id, value from ${votes} where band_id = ${bandId} and song_id = ${songId}
    on conflict do nothing`);
  await deleteEntry(executor, entry);
}

export async function clearEntryAuthor(executor: Executor, userId: string, now: number): Promise<void> {
  await executor
    .update(repertoireEntries)
    .set({ addedBy: null, ...buildRevisionUpdate(repertoireEntries, now) })
    .where(eq(repertoireEntries.addedBy, userId));
}

/** Replaces the user's vote and gives the entry a new version. A `value` of 0 leaves no row. */
export async function saveVote(
  executor: Executor,
  vote: typeof votes.$inferInsert,
  now: number,
): Promise<void> {
  await executor
    .delete(votes)
    .where(and(eq(votes.bandId, vote.bandId), eq(votes.songId, vote.songId), eq(votes.userId, vote.userId)));
  if (vote.value !== 0) await executor.insert(votes).values(vote);
  await executor
    .update(repertoireEntries)
    .set(buildRevisionUpdate(repertoireEntries, now))
    .where(matchEntry(vote));
}

export async function deleteVotesOfMember(
  executor: Executor,
  bandId: string,
  userId: string,
  now: number,
): Promise<void> {
  const isMemberVote = and(eq(votes.bandId, bandId), eq(votes.userId, userId));
  const votedSongIds = executor.select({ songId: votes.songId }).from(votes).where(isMemberVote);
  await executor
    .update(repertoireEntries)
    .set(buildRevisionUpdate(repertoireEntries, now))
    .where(and(eq(repertoireEntries.bandId, bandId), inArray(repertoireEntries.songId, votedSongIds)));
  await executor.delete(votes).where(isMemberVote);
}

export async function loadEntryDocuments(
  executor: Executor,
  documentKeys: string[],
  userId: string,
): Promise<SyncDocument[]> {
  const rows = await executor
    .select({
      ...getTableColumns(repertoireEntries),
      score: sql<number>`coalesce(sum(${votes.value}), 0)::int`,
      ownVote: sql<VoteValue>`coalesce(sum(${votes.value}) filter (where ${votes.userId} = ${userId}), 0)::int`,
    })
    .from(repertoireEntries)
    .leftJoin(
      votes,
      and(eq(votes.bandId, repertoireEntries.bandId), eq(votes.songId, repertoireEntries.songId)),
    )
    .where(or(...documentKeys.map(parseEntryKey).map(matchEntry)) ?? sql`false`)
    .groupBy(repertoireEntries.bandId, repertoireEntries.songId);
  return rows.map(({ version, updatedAt, ...content }) => {
    const documentId = buildEntryDocumentId(content.bandId, content.songId);
    return { kind: 'repertoireEntry', documentId, version, updatedAt, content };
  });
}

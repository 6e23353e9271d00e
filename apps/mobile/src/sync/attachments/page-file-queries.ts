import { and, eq, lte, not, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { prepareDelete } from '../../database/prepared-statements.ts';
import { pageFiles } from '../../database/sync-tables.ts';

type PageFile = typeof pageFiles.$inferSelect;

/** The images of drafts and rejected edits. No other place than this phone may have them. */
const UNSAVED_HASHES = sql`
  select value ->> 'hash' from song_drafts, json_each(song_drafts.draft, '$.values.pages')
  union select value ->> 'hash' from rejected_song_edits, json_each(rejected_song_edits.fields, '$.pages')`;

/** Matches a row of `song_pages` whose song has a mutation in the outbox. */
export const IS_SONG_PENDING = sql`exists (
  select 1 from outbox_documents where document_id = 'song:' || song_pages.song_id)`;

const isUsed = sql`(
  exists (select 1 from song_pages where song_pages.hash = page_files.hash) or page_files.hash in (${UNSAVED_HASHES}))`;
const isUsageOutdated = sql`${isUsed} = (page_files.unused_since is not null)`;

/** Matches a row of `page_files` that the server may not have for the user. A pending edit may add an erased image. */
export function matchPinnedFiles(userId: string): SQL {
  return sql`(page_files.hash in (${UNSAVED_HASHES}) or exists (
    select 1 from song_pages
    where song_pages.hash = page_files.hash and song_pages.owner_id = ${userId}
      and (not page_files.is_uploaded or ${IS_SONG_PENDING})))`;
}

function matchHashes(hashes: readonly string[]): SQL {
  return sql`${pageFiles.hash} in (select value from json_each(${JSON.stringify(hashes)}))`;
}

export function readPageFile(executor: Executor, hash: string): Promise<PageFile | undefined> {
  return executor.select().from(pageFiles).where(eq(pageFiles.hash, hash)).get();
}

export async function listFileHashes(executor: Executor): Promise<string[]> {
  const rows = await executor.select({ hash: pageFiles.hash }).from(pageFiles);
  return rows.map((row) => row.hash);
}

/** A file that has a row already keeps its upload state. */
export async function upsertPageFile(executor: Executor, file: typeof pageFiles.$inferInsert): Promise<void> {
  await executor
    .insert(pageFiles)
    .values(file)
    .onConflictDoUpdate({ target: pageFiles.hash, set: { usedAt: file.usedAt, unusedSince: null } });
}

export async function updatePageFiles(
  executor: Executor,
  hashes: readonly string[],
  values: Partial<PageFile>,
): Promise<void> {
  if (hashes.length > 0) await executor.update(pageFiles).set(values).where(matchHashes(hashes));
}

export const deleteFileRows = prepareDelete(pageFiles, pageFiles.hash);

async function deleteMatchingRows(executor: Executor, condition: SQL | undefined): Promise<string[]> {
  const rows = await executor.delete(pageFiles).where(condition).returning({ hash: pageFiles.hash });
  return rows.map((row) => row.hash);
}

export function deleteEvictableRows(executor: Executor, userId: string, hashes: string[]): Promise<string[]> {
  return deleteMatchingRows(executor, and(matchHashes(hashes), not(matchPinnedFiles(userId))));
}

/** Returns whether `updateUnusedSince` or `deleteUnusedRows` would change a row. */
export async function hasUsageChanges(executor: Executor, unusedUntil: number): Promise<boolean> {
  const isExpired = lte(pageFiles.unusedSince, unusedUntil);
  return (await executor.$count(pageFiles, sql`${isUsageOutdated} or ${isExpired}`)) > 0;
}

export async function updateUnusedSince(executor: Executor, now: number): Promise<void> {
  await executor
    .update(pageFiles)
    .set({ unusedSince: sql`case when unused_since is null then ${now} end` })
    .where(isUsageOutdated);
}

export function deleteUnusedRows(executor: Executor, unusedUntil: number): Promise<string[]> {
  return deleteMatchingRows(executor, lte(pageFiles.unusedSince, unusedUntil));
}

import { and, count, countDistinct, eq, isNull, not, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { pageFiles } from '../../database/sync-tables.ts';
import { profiles, setlistItems, songPages, songs } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';

/** A song with pages that exist only on this phone. */
export interface UnsentPages {
  songId: string;
  title: string;
  pageCount: number;
  /** Why the server did not take one of them. Null while all only wait. */
  refusal: typeof pageFiles.$inferSelect.refusal;
}

export const UNSENT_PAGE_TABLES = [songPages, pageFiles];

export async function listUnsentPages(executor: Executor): Promise<UnsentPages[]> {
  return executor
    .select({
      songId: songs.id,
      title: songs.title,
      pageCount: count(),
      refusal: sql<UnsentPages['refusal']>`max(${pageFiles.refusal})`,
    })
    .from(pageFiles)
    .innerJoin(songPages, eq(songPages.hash, pageFiles.hash))
    .innerJoin(profiles, eq(profiles.id, songPages.ownerId))
    .innerJoin(songs, eq(songs.id, songPages.songId))
    .where(not(pageFiles.isUploaded))
    .groupBy(songs.id)
    .orderBy(songs.foldedTitle);
}

export const UNSENT_PAGES_QUERY: DatabaseQuery<UnsentPages[]> = {
  key: ['unsentPages'],
  tables: UNSENT_PAGE_TABLES,
  read: listUnsentPages,
};

/** Counts the images of the playable songs of `setlistId` that are not on this phone. */
export function buildUndownloadedPageCountQuery(setlistId: string): DatabaseQuery<number> {
  return {
    key: ['undownloadedPageCount', setlistId],
    tables: [setlistItems, songPages, pageFiles],
    async read(executor) {
      const row = await executor
        .select({ pageCount: countDistinct(songPages.hash) })
        .from(setlistItems)
        .innerJoin(songs, and(eq(songs.id, setlistItems.songId), isNull(songs.deletedAt)))
        .innerJoin(songPages, eq(songPages.songId, songs.id))
        .leftJoin(pageFiles, eq(pageFiles.hash, songPages.hash))
        .where(and(eq(setlistItems.setlistId, setlistId), isNull(pageFiles.hash)))
        .get();
      return row?.pageCount ?? 0;
    },
  };
}

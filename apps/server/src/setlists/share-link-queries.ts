import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { setlists, songs } from '../database/schema.ts';
import { buildRevisionUpdate } from '../sync/revision.ts';
import type { SetlistRow } from './setlist-queries.ts';

export async function findSetlistByShareToken(
  executor: Executor,
  token: string,
): Promise<SetlistRow | undefined> {
  const [setlist] = await executor
    .select()
    .from(setlists)
    .where(sql`${setlists.shareLink} ->> 'token' = ${token}`);
  return setlist;
}

/** Returns the owner of each of `songIds` that exists and is not deleted. */
export function findSongOwners(
  executor: Executor,
  songIds: string[],
): Promise<{ id: string; ownerId: string }[]> {
  return executor
    .select({ id: songs.id, ownerId: songs.ownerId })
    .from(songs)
    .where(and(inArray(songs.id, songIds), isNull(songs.deletedAt)));
}

export async function deleteShareLinksOfMember(
  executor: Executor,
  { bandId, userId }: { bandId: string; userId: string },
  now: number,
): Promise<void> {
  await executor
    .update(setlists)
    .set({ shareLink: null, ...buildRevisionUpdate(setlists, now) })
    .where(and(eq(setlists.bandId, bandId), sql`${setlists.shareLink} ->> 'createdBy' = ${userId}`));
}

export async function deleteAllShareLinks(executor: Executor, now: number): Promise<void> {
  await executor
    .update(setlists)
    .set({ shareLink: null, ...buildRevisionUpdate(setlists, now) })
    .where(isNotNull(setlists.shareLink));
}

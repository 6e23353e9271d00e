import { and, eq, gt, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { bandEditTimes, songs } from '../database/schema.ts';
import type { WriteContext } from '../sync/user-transaction.ts';

// An offline phone, or a replay after a restore from backup, delivers an edit after others that were made later.
// Votes, repertoire entries and shares leave no row when they end, so the times of their edits are kept here.

/** Each kind of edit, with the kind that undoes it. */
const OPPOSITE_KINDS = {
  addEntry: 'removeEntry',
  removeEntry: 'addEntry',
  share: 'unshare',
  unshare: 'share',
  vote: 'vote',
} as const;

interface BandEdit {
  kind: keyof typeof OPPOSITE_KINDS;
  bandId: string;
  /** By the server's clock. */
  createdAt: number;
}

/** Records the user's `edit` of each of `songIds`, and returns those for which a later edit has undone it. */
export async function recordBandEdits(
  { transaction, userId }: WriteContext,
  { kind, bandId, createdAt }: BandEdit,
  songIds: string[],
): Promise<string[]> {
  if (songIds.length === 0) return [];
  const { rows } = await transaction.execute<{ song_id: string }>(sql`
    with saved as (
      insert into ${bandEditTimes} as stored (band_id, song_id, kind, user_id, edited_at)
      select ${bandId}::uuid, id, ${kind}, ${userId}::uuid, ${createdAt}::bigint from ${songs} where id in ${songIds}
      on conflict (band_id, song_id, kind, user_id) do update
      set edited_at = greatest(stored.edited_at, excluded.edited_at)
    )
    select distinct song_id from ${bandEditTimes}
    where band_id = ${bandId} and song_id in ${songIds} and kind = ${OPPOSITE_KINDS[kind]}
      and edited_at > ${createdAt} and (kind <> 'vote' or user_id = ${userId})`);
  return rows.map((row) => row.song_id);
}

/** Records the user's `edit` of one song, and returns whether a later edit has undone it. */
export async function isBandEditSuperseded(
  context: WriteContext,
  edit: BandEdit & { songId: string },
): Promise<boolean> {
  return (await recordBandEdits(context, edit, [edit.songId])).length > 0;
}

/** Returns whether the owner of `songId` shared it with the band after `createdAt`. */
export async function isSharedAfter(
  executor: Executor,
  { bandId, songId, createdAt }: { bandId: string; songId: string; createdAt: number },
): Promise<boolean> {
  const isLaterShare = and(
    eq(bandEditTimes.bandId, bandId),
    eq(bandEditTimes.songId, songId),
    eq(bandEditTimes.kind, 'share'),
    gt(bandEditTimes.editedAt, createdAt),
  );
  return (await executor.$count(bandEditTimes, isLaterShare)) > 0;
}

/** Gives the song `replacementId` the times of the votes and entry edits of `songId`, whose late edits now reach it. */
export async function copyBandEdits(
  executor: Executor,
  { bandId, songId, replacementId }: { bandId: string; songId: string; replacementId: string },
): Promise<void> {
  await executor.execute(sql`
    insert into ${bandEditTimes} as stored (band_id, song_id, kind, user_id, edited_at)
    select band_id, ${replacementId}::uuid, kind, user_id, edited_at from ${bandEditTimes}
    where band_id = ${bandId} and song_id = ${songId} and kind in ('vote', 'addEntry', 'removeEntry')
    on conflict (band_id, song_id, kind, user_id) do update
    set edited_at = greatest(stored.edited_at, excluded.edited_at)`);
}

import type { Performer, SetlistKind } from '@setlist/protocol';
import { and, between, eq, inArray, isNull, sql, type SQLWrapper } from 'drizzle-orm';

import { DAY_MS } from '../clock.ts';
import { readableDocuments } from '../database/access-views.ts';
import type { Executor } from '../database/database.ts';
import { bands, setlists, songs } from '../database/schema.ts';

export const MAX_EVENT_COUNT = 300;
const PAST_DAY_COUNT = 90;
const FUTURE_DAY_COUNT = 3 * 365;

export interface SetlistEvent {
  id: string;
  name: string;
  kind: SetlistKind;
  date: string;
  startTime: string | null;
  venue: string | null;
  bandName: string | null;
  updatedAt: number;
  /** The user's own row of the lineup. */
  performer: Performer | null;
  /** One for each song that the user can read, null if it has no duration. */
  songDurations: (number | null)[];
  breakDurations: number[];
}

function formatDate(time: number): string {
  return new Date(time).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function selectReadableIds(executor: Executor, userId: string, kind: 'setlist' | 'song'): SQLWrapper {
  return executor
    .select({ id: readableDocuments.lookupId })
    .from(readableDocuments)
    .where(and(eq(readableDocuments.userId, userId), eq(readableDocuments.kind, kind)));
}

async function findSongDurations(
  executor: Executor,
  userId: string,
  songIds: Set<string>,
): Promise<Map<string, number | null>> {
  const rows = await executor
    .select({ id: songs.id, durationSeconds: songs.durationSeconds })
    .from(songs)
    .where(
      and(
        // One parameter, because a statement may have only 65,535.
        sql`${songs.id} = any(${sql.param([...songIds])})`,
        inArray(songs.id, selectReadableIds(executor, userId, 'song')),
        isNull(songs.deletedAt),
      ),
    );
  return new Map(rows.map(({ id, durationSeconds }) => [id, durationSeconds]));
}

/** Returns the dated setlists that `userId` can read, at most the `MAX_EVENT_COUNT` that are nearest to `now`. */
export async function listSetlistEvents(
  executor: Executor,
  userId: string,
  now: number,
): Promise<SetlistEvent[]> {
  const nearestIds = executor
    .select({ id: setlists.id })
    .from(setlists)
    .where(
      and(
        inArray(setlists.id, selectReadableIds(executor, userId, 'setlist')),
        isNull(setlists.deletedAt),
        between(
          setlists.date,
          formatDate(now - PAST_DAY_COUNT * DAY_MS),
          formatDate(now + FUTURE_DAY_COUNT * DAY_MS),
        ),
      ),
    )
    .orderBy(sql`abs(${setlists.date} - ${formatDate(now)}::date)`, setlists.id)
    .limit(MAX_EVENT_COUNT);
  // The items' notes and the other performers stay in PostgreSQL.
  const rows = await executor
    .select({
      id: setlists.id,
      name: setlists.name,
      kind: setlists.kind,
      date: sql<string>`${setlists.date}::text`,
      startTime: setlists.startTime,
      venue: setlists.venue,
      bandName: bands.name,
      updatedAt: setlists.updatedAt,
      performer: sql<Performer | null>`jsonb_path_query_first(
        ${setlists.lineup}, '$[*] ? (@.id == $userId)', jsonb_build_object('userId', ${userId}::text))`,
      songIds: sql<string[]>`jsonb_path_query_array(${setlists.items}, '$[*].songId')`,
      breakDurations: sql<
        number[]
      >`jsonb_path_query_array(${setlists.items}, '$[*].durationSeconds ? (@ > 0)')`,
    })
    .from(setlists)
    .leftJoin(bands, eq(bands.id, setlists.bandId))
    .where(inArray(setlists.id, nearestIds))
    .orderBy(setlists.date, setlists.id);

  const durationsById = await findSongDurations(
    executor,
    userId,
    new Set(rows.flatMap(({ songIds }) => songIds)),
  );
  return rows.map(({ songIds, ...row }) => ({
    ...row,
    songDurations: songIds.map((id) => durationsById.get(id)).filter((duration) => duration !== undefined),
  }));
}

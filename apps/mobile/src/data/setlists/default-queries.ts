import type { SetlistKind } from '@setlist/protocol';
import { and, desc, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { bands, setlists } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';

/** A member who played in none of this many lineups gets no prefilled part. */
const RECENT_LINEUP_COUNT = 20;

/** Reads the band and type of the setlist that the user created last: in `bandId`, unless that is undefined. */
export function buildLastCreatedQuery(
  bandId: string | null | undefined,
): DatabaseQuery<{ bandId: string | null; kind: SetlistKind } | null> {
  return {
    key: ['lastCreatedSetlist', { bandId }],
    tables: [setlists, bands],
    async read(executor, userId) {
      const isInScope =
        bandId === undefined
          ? or(
              isNull(setlists.bandId),
              inArray(setlists.bandId, executor.select({ id: bands.id }).from(bands)),
            )
          : sql`${setlists.bandId} is ${bandId}`;
      const [row] = await executor
        .select({ bandId: setlists.bandId, kind: setlists.kind })
        .from(setlists)
        .where(and(eq(setlists.ownerId, userId), isInScope))
        .orderBy(desc(setlists.createdAt))
        .limit(1);
      return row ?? null;
    },
  };
}

/** Returns the part that each performer last had in a lineup of `bandId`, by their id. */
export async function readLastParts(executor: Executor, bandId: string): Promise<Map<string, string>> {
  const rows = await executor
    .select({ lineup: setlists.lineup })
    .from(setlists)
    .where(and(eq(setlists.bandId, bandId), ne(setlists.lineup, [])))
    .orderBy(desc(setlists.createdAt))
    .limit(RECENT_LINEUP_COUNT);
  const performers = rows.reverse().flatMap(({ lineup }) => lineup);
  return new Map(performers.flatMap(({ id, part }) => (part === null ? [] : [[id, part] as const])));
}

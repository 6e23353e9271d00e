import { desc, eq, inArray, notExists, and } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { songViews } from '../../database/local-tables.ts';
import { bands, replacedSongs } from '../../database/view-tables.ts';
import { labelMembers } from './member-labels.ts';
import { createRowWriter, createUniqueRowWriter, type View, type WriteScope } from './row-writers.ts';

type ReplacedSongRow = typeof replacedSongs.$inferSelect;

const writeBandRows = createUniqueRowWriter(bands, bands.id);
const writeReplacedSongRows = createRowWriter(replacedSongs, replacedSongs.bandId);

function buildReplacedSongRows({ id: bandId, songReplacements }: View<'band'>): ReplacedSongRow[] {
  const rows: ReplacedSongRow[] = [];
  for (const replacement of songReplacements) {
    const { songId, replacementId } = replacement;
    const inheritedRows = rows
      .filter((row) => row.replacementId === songId)
      .map((row) => ({ ...row, replacementId }));
    rows.push(...inheritedRows, { ...replacement, bandId });
  }
  return rows;
}

/** Gives each corrected copy that has no song view the player's view of the song that it replaced. */
async function inheritSongViews({ executor, keys }: WriteScope): Promise<void> {
  const { bandId, songId, replacementId, replacedAt } = replacedSongs;
  const ownViews = alias(songViews, 'own_views');
  const hasNoOwnView = notExists(executor.select().from(ownViews).where(eq(ownViews.songId, replacementId)));
  const rows = await executor
    .select({ replacementId, view: songViews })
    .from(replacedSongs)
    .innerJoin(songViews, eq(songViews.songId, songId))
    .where(and(inArray(bandId, keys), hasNoOwnView))
    .orderBy(desc(replacedAt));
  for (const row of rows) {
    await executor
      .insert(songViews)
      .values({ ...row.view, songId: row.replacementId })
      .onConflictDoNothing();
  }
}

export async function writeBands(scope: WriteScope, views: View<'band'>[]): Promise<void> {
  await writeBandRows(
    scope,
    views.map((band) => ({ ...band, members: labelMembers(band.members) })),
  );
  const rows = views.flatMap(buildReplacedSongRows);
  await writeReplacedSongRows(scope, rows);
  if (rows.length > 0) await inheritSongViews(scope);
}

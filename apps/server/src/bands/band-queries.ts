import { buildDocumentId, type BandMember, type DocumentOf } from '@setlist/protocol';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { bands, memberships, users } from '../database/schema.ts';
import { buildRevisionUpdate } from '../sync/revision.ts';
import { getStoredRole, mergeRoleChanges, type RoleChanges } from './role-changes.ts';

export type BandRow = typeof bands.$inferSelect;

export async function findBand(executor: Executor, bandId: string): Promise<BandRow | undefined> {
  const [band] = await executor.select().from(bands).where(eq(bands.id, bandId));
  return band;
}

/** Returns undefined unless `userId` is a member of the band. */
export async function findBandOfMember(
  executor: Executor,
  bandId: string,
  userId: string,
): Promise<BandRow | undefined> {
  const [band] = await executor
    .select(getTableColumns(bands))
    .from(bands)
    .innerJoin(memberships, eq(memberships.bandId, bands.id))
    .where(and(eq(bands.id, bandId), eq(memberships.userId, userId)));
  return band;
}

export async function insertBand(executor: Executor, band: typeof bands.$inferInsert): Promise<void> {
  await executor.insert(bands).values(band);
}

/** Gives the band a new version, and sets `values`. */
export async function touchBand(
  executor: Executor,
  bandId: string,
  now: number,
  values?: Partial<Omit<BandRow, 'id'>>,
): Promise<void> {
  await executor
    .update(bands)
    .set({ ...values, ...buildRevisionUpdate(bands, now) })
    .where(eq(bands.id, bandId));
}

/** Stores those of `changes` that are their user's latest, and gives the band a new version. */
export async function saveRoleChanges(
  executor: Executor,
  bandId: string,
  changes: RoleChanges,
  now: number,
): Promise<void> {
  const band = await findBand(executor, bandId);
  await touchBand(executor, bandId, now, { roleChanges: mergeRoleChanges(band?.roleChanges ?? {}, changes) });
}

/** Gives every band of `userId` a new version, and returns their ids. */
export async function touchBandsOfMember(executor: Executor, userId: string, now: number): Promise<string[]> {
  const rows = await executor
    .update(bands)
    .set(buildRevisionUpdate(bands, now))
    .from(memberships)
    .where(and(eq(memberships.bandId, bands.id), eq(memberships.userId, userId)))
    .returning({ id: bands.id });
  return rows.map(({ id }) => id);
}

/** Cascades to the band's memberships, entries, votes, setlists and suggestions. */
export async function deleteBandRow(executor: Executor, bandId: string): Promise<void> {
  await executor.delete(bands).where(eq(bands.id, bandId));
}

export async function loadBandsWithRoleChanges(
  executor: Executor,
  bandIds: string[],
): Promise<{ document: DocumentOf<'band'>; roleChanges: RoleChanges }[]> {
  const bandRows = await executor.select().from(bands).where(inArray(bands.id, bandIds));
  const memberRows = await executor
    .select({ ...getTableColumns(memberships), displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(inArray(memberships.bandId, bandIds))
    .orderBy(memberships.joinedAt, memberships.userId);

  return bandRows.map(({ version, updatedAt, fieldTimes, roleChanges, ...band }) => {
    const members = memberRows
      .filter(({ bandId }) => bandId === band.id)
      .map(({ bandId, rejoinedAt, shareLinksAnsweredAt, ...member }): BandMember => ({
        ...member,
        hasAnsweredShareLinks: shareLinksAnsweredAt !== null,
        role: getStoredRole({ ...band, roleChanges }, member.userId),
      }));
    const documentId = buildDocumentId('band', band.id);
    return {
      document: { kind: 'band', documentId, version, updatedAt, content: { ...band, members } },
      roleChanges,
    };
  });
}

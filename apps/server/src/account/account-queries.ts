import { buildDocumentId, type Profile, type ProfileFields, type SyncDocument } from '@setlist/protocol';
import { and, eq, sql } from 'drizzle-orm';

import { bandSongs } from '../database/access-views.ts';
import type { Executor } from '../database/database.ts';
import { accountGenerations, formerMemberships, songs, users, type FieldTimes } from '../database/schema.ts';
import { buildRevisionUpdate, type Revision } from '../sync/revision.ts';

export type UserRow = typeof users.$inferSelect;

export async function findUser(executor: Executor, userId: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  return user;
}

export async function findUserByEmail(executor: Executor, email: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

export async function insertUser(executor: Executor, user: UserRow): Promise<void> {
  await executor.insert(users).values(user);
}

export async function saveProfile(
  executor: Executor,
  userId: string,
  values: ProfileFields & Revision & { fieldTimes?: FieldTimes },
): Promise<void> {
  await executor.update(users).set(values).where(eq(users.id, userId));
}

/** Gives the profile a new version, after a change of its `formerBandShares`. */
export async function touchProfile(executor: Executor, userId: string, now: number): Promise<void> {
  await executor.update(users).set(buildRevisionUpdate(users, now)).where(eq(users.id, userId));
}

/** Cascades to the user's tokens, artists, notes, conflicts, setlists and mutation results. */
export async function deleteUser(executor: Executor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}

export async function findAccountGeneration(executor: Executor, emailHash: string): Promise<number> {
  const [row] = await executor
    .select()
    .from(accountGenerations)
    .where(eq(accountGenerations.emailHash, emailHash));
  return row?.generation ?? 0;
}

export async function incrementAccountGeneration(executor: Executor, emailHash: string): Promise<void> {
  await executor
    .insert(accountGenerations)
    .values({ emailHash, generation: 1 })
    .onConflictDoUpdate({
      target: accountGenerations.emailHash,
      set: { generation: sql`${accountGenerations.generation} + 1` },
    });
}

function findFormerBandShares(executor: Executor, userId: string): Promise<Profile['formerBandShares']> {
  const { bandId, bandName } = formerMemberships;
  return executor
    .select({ bandId, bandName, songIds: sql<string[]>`json_agg(distinct ${songs.id} order by ${songs.id})` })
    .from(formerMemberships)
    .innerJoin(bandSongs, eq(bandSongs.bandId, bandId))
    .innerJoin(songs, eq(songs.id, bandSongs.songId))
    .where(and(eq(formerMemberships.userId, userId), eq(songs.ownerId, userId)))
    .groupBy(bandId, bandName)
    .orderBy(bandId);
}

export async function loadProfileDocument(executor: Executor, user: UserRow): Promise<SyncDocument> {
  const { version, updatedAt, fieldTimes, email, ...profile } = user;
  const content = { ...profile, formerBandShares: await findFormerBandShares(executor, user.id) };
  return { kind: 'profile', documentId: buildDocumentId('profile', user.id), version, updatedAt, content };
}

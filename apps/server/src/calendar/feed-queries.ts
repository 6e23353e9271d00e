import type { Language } from '@setlist/protocol';
import { eq } from 'drizzle-orm';

import { calendarFeeds } from '../database/calendar-tables.ts';
import type { Executor } from '../database/database.ts';
import { users } from '../database/schema.ts';

export interface FeedSettings {
  userId: string;
  language: Language;
  timeZone: string | null;
}

export async function findFeedToken(executor: Executor, userId: string): Promise<string | undefined> {
  const [feed] = await executor.select().from(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  return feed?.token;
}

/** A language that the user chose in their profile replaces the one that was saved with the feed. */
export async function findFeedSettings(executor: Executor, token: string): Promise<FeedSettings | undefined> {
  const [row] = await executor
    .select({ feed: calendarFeeds, locale: users.locale })
    .from(calendarFeeds)
    .innerJoin(users, eq(users.id, calendarFeeds.userId))
    .where(eq(calendarFeeds.token, token));
  if (!row) return undefined;
  const { userId, language, timeZone } = row.feed;
  return { userId, timeZone, language: row.locale === 'system' ? language : row.locale };
}

/** Replaces the user's feed, if they have one. */
export async function saveFeed(executor: Executor, feed: typeof calendarFeeds.$inferSelect): Promise<void> {
  await executor
    .insert(calendarFeeds)
    .values(feed)
    .onConflictDoUpdate({ target: calendarFeeds.userId, set: feed });
}

export async function deleteFeed(executor: Executor, userId: string): Promise<void> {
  await executor.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
}

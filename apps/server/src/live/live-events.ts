import { serverMessageSchema, type ServerMessage } from '@setlist/protocol';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { WriteServices } from '../services.ts';

export const LIVE_EVENT_CHANNEL = 'live_events';

/** A NOTIFY payload must be under 8,000 bytes. 50 user ids take 2,000, which leaves 5,900 for a message. */
const USER_IDS_PER_EVENT = 50;

/** What one server instance tells all instances, itself included. `live-routes.ts` handles each type. */
export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), userIds: z.array(z.string()), message: serverMessageSchema }),
  z.object({ type: z.literal('authTokenRevoked'), userId: z.string() }),
  z.object({ type: z.literal('ledSessionsChanged'), bandId: z.string() }),
]);

export type LiveEvent = z.infer<typeof liveEventSchema>;

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the events that deliver `message` to every socket of `userIds`. */
export function buildMessageEvents(userIds: string[], message: ServerMessage): LiveEvent[] {
  return splitIntoChunks(userIds, USER_IDS_PER_EVENT).map((chunk) => ({
    type: 'message',
    userIds: chunk,
    message,
  }));
}

/** Call after the commit. A failure is only logged: a lost event delays a client until its next poll. */
export async function publishEvents({ database, log }: WriteServices, events: LiveEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads = sql.param(events.map((event) => JSON.stringify(event)));
  try {
    await database.execute(
      sql`select pg_notify(${LIVE_EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`,
    );
  } catch (error) {
    log.error({ err: error }, 'publishing live events failed');
  }
}

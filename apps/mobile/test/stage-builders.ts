import { LED_SESSION_TIMEOUT_MS, type LedSession } from '@setlist/protocol';

import { buildQueueSong, type QueueItem } from '../src/data/session/queue-items.ts';
import { getItemPosition } from '../src/features/session/queue/queue-state.ts';

export const [FIRST_ITEM, SECOND_ITEM, THIRD_ITEM] = [1, 2, 3].map((number) =>
  buildQueueSong(`song-${number}`, { id: `item-${number}`, title: `Song ${number}` }),
);
export const QUEUE_ITEMS = [FIRST_ITEM, SECOND_ITEM, THIRD_ITEM];
export const TARGET = { bandId: 'band', setlistId: 'setlist' };

/** Returns a session that Bruno leads at `item`. */
export function buildLedSession(item: QueueItem, fields: Partial<LedSession> = {}): LedSession {
  return {
    target: TARGET,
    leaseId: 'bruno-lease',
    leaderId: 'bruno',
    leaderName: 'Bruno',
    followerCount: 0,
    position: getItemPosition(item),
    linePosition: 0,
    endLinePosition: 20,
    expiresInMs: LED_SESSION_TIMEOUT_MS,
    ...fields,
  };
}

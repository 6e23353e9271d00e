import type { LedSession, SessionPosition } from '@setlist/protocol';

import { resolvePosition, type QueueItem } from '../../../data/session/queue-items.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import type { SessionRole } from '../follow/session-role.ts';
import type { PageNumbers } from '../pages/page-controls.ts';
import { createQueueState, type QueueState } from '../queue/queue-state.ts';

/**
 * How the position of a follower differs from the leader's. `withinItem` ends when the leader changes item.
 * `otherItem` ends when both are on the same item.
 */
export type Detachment = 'withinItem' | 'otherItem';

export type BottomSheetName = 'jump' | 'options' | 'key';

export interface StageState {
  queue: QueueState;
  /** The song of the current item as first loaded. A later edit, deletion or loss of access does not change it. */
  songSnapshot: SongRow | undefined;
  /** The id of the last `songSnapshot`, kept after its item has left the screen. */
  lastSongId: string | undefined;
  role: SessionRole;
  /** What the server last reported for this source. Undefined while nobody leads, and while disconnected. */
  ledSession: LedSession | undefined;
  detachment: Detachment | undefined;
  /** A tap on the sheet resumes `paused`, and not `stopped`. */
  autoScrollStatus: 'stopped' | 'running' | 'paused';
  /** Defined while the song is paginated. */
  pageNumbers: PageNumbers | undefined;
  openBottomSheet: BottomSheetName | undefined;
}

export interface SessionStart {
  /** Defaults to the first song. */
  position?: SessionPosition;
  role: SessionRole;
}

export function createStageState(sourceItems: readonly QueueItem[], start: SessionStart): StageState {
  return {
    queue: createQueueState(sourceItems, start.position),
    songSnapshot: undefined,
    lastSongId: undefined,
    role: start.role,
    ledSession: undefined,
    detachment: undefined,
    autoScrollStatus: 'stopped',
    pageNumbers: undefined,
    openBottomSheet: undefined,
  };
}

/** Returns `ledSession` if `role` is follower. */
export function getFollowedSession({ role, ledSession }: StageState): LedSession | undefined {
  return role.kind === 'follower' ? ledSession : undefined;
}

/** Returns the leader's name while another device leads. */
export function getLeaderName({ role, ledSession }: StageState): string | undefined {
  return role.kind === 'leader' ? undefined : ledSession?.leaderName;
}

export function isAtPosition({ items, currentItem }: QueueState, position: SessionPosition): boolean {
  return resolvePosition(items, position)?.id === currentItem.id;
}

/** Returns the line that the current page must follow, or null. */
export function getLeaderLinePosition(state: StageState): number | null {
  const session = getFollowedSession(state);
  return session && !state.detachment && isAtPosition(state.queue, session.position)
    ? session.linePosition
    : null;
}

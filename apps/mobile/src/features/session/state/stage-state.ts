import type { LedSession, QueueWindow, SessionPosition } from '@setlist/protocol';

import {
  applyQueueWindow,
  resolvePosition,
  type QueueItem,
  type QueueSong,
} from '../../../data/session/queue-items.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import { alignLineRange } from '../follow/align-lines.ts';
import { getLineChecksums, getPageChecksums } from '../follow/line-checksums.ts';
import { FIRST_IMAGE_POSITION, type LineRange } from '../follow/line-range.ts';
import type { SessionRole } from '../follow/session-role.ts';
import type { LineAnchor, PageNumbers } from '../pages/page-controls.ts';
import { createQueueState, getAdjacentItem, type QueueState } from '../queue/queue-state.ts';

/**
 * How the position of a follower differs from the leader's. `withinItem` ends when the leader changes item.
 * `otherItem` ends when both are on the same item.
 */
export type Detachment = 'withinItem' | 'otherItem';

export type BottomSheetName = 'jump' | 'options' | 'settings' | 'key' | 'click';

export interface NoteEdit {
  item: QueueSong;
  isPrivate: boolean;
}

const FIRST_LINE_ANCHOR: LineAnchor = { linePosition: 0 };

export interface StageState {
  queue: QueueState;
  /** The song of the current item as first loaded. A later edit, deletion or loss of access does not change it. */
  songSnapshot: SongRow | undefined;
  /** The id of the last `songSnapshot`, kept after its item has left the screen. */
  lastSongId: string | undefined;
  /** Whether the current song shows its page images, and not its text. */
  showsPages: boolean;
  role: SessionRole;
  /** What the server last reported for this source. Undefined while nobody leads, and while disconnected. */
  ledSession: LedSession | undefined;
  detachment: Detachment | undefined;
  /** The leader's range when this follower last moved to it. It outlasts a disconnection. */
  followedRange: LineRange | undefined;
  lineAnchorsByItemId: Readonly<Record<string, LineAnchor>>;
  /** A tap on the sheet resumes `paused`, and not `stopped`. */
  autoScrollStatus: 'stopped' | 'running' | 'paused';
  /** Set by auto-scroll. It outlasts the scroll, so that the last lines stay in place while they are sung. */
  scrollsInOneColumn: boolean;
  /** The size that the current song was fitted to. */
  shownFontSize: number | undefined;
  /** Defined while the song is paginated. */
  pageNumbers: PageNumbers | undefined;
  openBottomSheet: BottomSheetName | undefined;
  /** The open note form. It has its own item, because a leader can change the song while the player types. */
  noteEdit: NoteEdit | undefined;
}

export interface SessionStart {
  /** Defaults to the first song. */
  position?: SessionPosition;
  role: SessionRole;
  /** When defined, it replaces the key of `position`. */
  keysByItemId?: QueueState['keysByItemId'];
  queueWindow?: QueueWindow;
}

function createStartQueue(
  sourceItems: readonly QueueItem[],
  { position, keysByItemId, queueWindow }: SessionStart,
): QueueState {
  const orderedItems = queueWindow ? applyQueueWindow(sourceItems, queueWindow) : sourceItems;
  const queue = createQueueState(orderedItems, position);
  return keysByItemId ? { ...queue, keysByItemId } : queue;
}

export function createStageState(sourceItems: readonly QueueItem[], start: SessionStart): StageState {
  const queue = createStartQueue(sourceItems, start);
  return {
    queue,
    songSnapshot: undefined,
    lastSongId: undefined,
    showsPages: false,
    role: start.role,
    ledSession: undefined,
    detachment: undefined,
    followedRange: undefined,
    lineAnchorsByItemId: { [queue.currentItem.id]: { linePosition: 0 } },
    autoScrollStatus: 'stopped',
    scrollsInOneColumn: false,
    shownFontSize: undefined,
    pageNumbers: undefined,
    openBottomSheet: undefined,
    noteEdit: undefined,
  };
}

/** Page images do not scroll, and neither does a song that fits one page. */
export function canAutoScroll({ songSnapshot, showsPages, pageNumbers }: StageState): boolean {
  return songSnapshot !== undefined && !showsPages && pageNumbers?.pageCount !== 1;
}

/** Returns null for the written order, and undefined until the current song is loaded. */
export function getShownSectionOrder({ queue, songSnapshot }: StageState): string[] | null | undefined {
  if (!songSnapshot || queue.currentItem.kind !== 'song') return undefined;
  const sectionOrder = queue.currentItem.sectionOrder ?? songSnapshot.sectionOrder;
  return sectionOrder?.length ? sectionOrder : null;
}

/** Returns one checksum for each line or page image of the current song, or undefined until it is loaded. */
export function getShownChecksums(state: StageState): number[] | undefined {
  const { songSnapshot, showsPages } = state;
  if (!songSnapshot) return undefined;
  if (showsPages) return getPageChecksums(songSnapshot);
  return getLineChecksums(songSnapshot, getShownSectionOrder(state) ?? null);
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

/**
 * Returns the lines that the leader sees, while this device follows them without a detachment. No line corresponds
 * to a page image, so both must read the text or both the pages. The range counts in this device's sheet, which
 * differs from the leader's if it was edited between their openings of the song.
 */
export function getLeaderLineRange(state: StageState): LineRange | undefined {
  const session = getFollowedSession(state);
  if (!session || session.linePosition === null) return undefined;
  if (state.detachment || !isAtPosition(state.queue, session.position)) return undefined;
  const leaderShowsPages = session.linePosition >= FIRST_IMAGE_POSITION;
  if (leaderShowsPages !== state.showsPages) return undefined;
  const range = { start: session.linePosition, end: session.endLinePosition ?? session.linePosition };
  const leaderChecksums = session.position.lineChecksums;
  const ownChecksums = leaderChecksums && getShownChecksums(state);
  return ownChecksums ? alignLineRange(range, leaderChecksums, ownChecksums) : range;
}

/** The next item is always at its first line. The previous one stays at the line where it was left. */
export function getLineAnchor({ queue, lineAnchorsByItemId }: StageState, item: QueueItem): LineAnchor {
  if (item.id === getAdjacentItem(queue, 1)?.id) return FIRST_LINE_ANCHOR;
  return lineAnchorsByItemId[item.id] ?? FIRST_LINE_ANCHOR;
}

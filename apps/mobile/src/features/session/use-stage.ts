import type { SessionPosition } from '@setlist/protocol';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Direction, QueueItem } from '../../data/session/queue-items.ts';
import type { SourceContent } from '../../data/session/source-queries.ts';
import { useServices } from '../../services/services-context.tsx';
import type { BandRole } from './follow/band-role.ts';
import { useBandLink, type BandLink } from './follow/use-band-link.ts';
import type { PageControls, PageHandle, PageNumbers } from './pages/page-controls.ts';
import type { PedalPress } from './pedal/PedalListener.tsx';
import { getAdjacentItem, type QueueState } from './queue/queue-state.ts';
import { useQueue } from './queue/use-queue.ts';
import { useAutoScrollStatus } from './scroll/use-auto-scroll-status.ts';
import { useCurrentSong, type CurrentSong } from './use-current-song.ts';

export interface SessionStart {
  /** Defaults to the first song. */
  position?: SessionPosition;
  role: BandRole;
}

/** The state of a running session, and everything that the player can do to it. */
export interface StageController {
  queue: QueueState;
  /** Undefined on a heading and on a removed song. */
  currentSong: CurrentSong | undefined;
  bandLink: BandLink;
  pageControls: PageControls;
  /** Set while the song is shown as two-column pages. */
  pageNumbers: PageNumbers | undefined;
  stepQueue: (direction: Direction) => void;
  showItem: (item: QueueItem) => void;
  changeKey: (semitones: number) => void;
  toggleAutoScroll: () => void;
  handleTap: (direction: Direction) => void;
  handlePedalPress: (press: PedalPress) => void;
}

export function useStage(content: SourceContent, start: SessionStart): StageController {
  const { haptics } = useServices();
  const pageRef = useRef<PageHandle>(null);
  const [pageNumbers, setPageNumbers] = useState<PageNumbers>();
  const [queue, dispatch] = useQueue(content, start.position);
  const currentSong = useCurrentSong(queue.currentItem);
  const autoScroll = useAutoScrollStatus(queue.currentItem.id, currentSong !== undefined && !pageNumbers);
  const bandLink = useBandLink({ target: content.target, initialRole: start.role, queue, dispatch, pageRef });
  const { detachFromLeader, leaderLinePosition } = bandLink;
  const followsLine = leaderLinePosition !== null;
  const song = currentSong?.song;

  // A leader whose screen fits the whole song sends no line, so a follower who scrolls is still with them.
  const handleOwnScroll = useCallback(() => {
    if (followsLine) detachFromLeader('withinItem');
  }, [detachFromLeader, followsLine]);

  useLayoutEffect(() => {
    if (song) dispatch({ type: 'describeSong', title: song.title, originalKey: song.originalKey });
  }, [dispatch, queue.currentItem.id, song]);

  if (followsLine && autoScroll.status !== 'stopped') autoScroll.stopAutoScroll();

  function showItem(item: QueueItem | undefined): void {
    if (!item || item.id === queue.currentItem.id) return;
    haptics.playEffect('impactLight');
    detachFromLeader('otherItem');
    dispatch({ type: 'showItem', item });
  }

  const stepQueue = useLatestCallback((direction: Direction) => showItem(getAdjacentItem(queue, direction)));

  /** Returns false when the song has no more to show in `direction`. */
  function turnPage(direction: Direction): boolean {
    if (!pageRef.current?.turnPage(direction)) return false;
    haptics.playEffect('selection');
    handleOwnScroll();
    return true;
  }

  const toggleAutoScroll = useLatestCallback(() => {
    handleOwnScroll();
    autoScroll.toggleAutoScroll();
  });

  function changeKey(semitones: number): void {
    detachFromLeader('withinItem');
    dispatch({ type: 'changeKey', semitones });
  }

  /** A tap never changes the song and never starts a scroll, because it can be accidental. */
  const handleTap = useLatestCallback((direction: Direction) => {
    if (pageNumbers) turnPage(direction);
    else if (autoScroll.status !== 'stopped') toggleAutoScroll();
  });

  function handlePedalPress({ action, isPossibleRepeat }: PedalPress): void {
    if (action === undefined) return;
    const direction = action === 'back' || action === 'previousSong' ? -1 : 1;
    const hasTurnedPage = (action === 'forward' || action === 'back') && turnPage(direction);
    if (hasTurnedPage || isPossibleRepeat) return;
    if (action === 'toggleScroll') toggleAutoScroll();
    else stepQueue(direction);
  }

  const isAutoScrolling = autoScroll.status === 'running';
  const pageControls = useMemo(
    () => ({
      handleRef: pageRef,
      isAutoScrolling,
      leaderLinePosition,
      onAutoScrollEnd: autoScroll.stopAutoScroll,
      onDrag: handleOwnScroll,
      onPageNumbersChange: setPageNumbers,
    }),
    [isAutoScrolling, leaderLinePosition, autoScroll.stopAutoScroll, handleOwnScroll],
  );

  return {
    queue,
    currentSong,
    bandLink,
    pageControls,
    pageNumbers,
    stepQueue,
    showItem,
    changeKey,
    toggleAutoScroll,
    handleTap,
    handlePedalPress,
  };
}

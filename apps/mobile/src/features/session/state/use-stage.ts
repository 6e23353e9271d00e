import { useEffect, useLayoutEffect, useReducer, useRef, useState, type Dispatch } from 'react';

import type { Click } from '../../../components/click/use-click.ts';
import type { Direction, QueueItem } from '../../../data/session/queue-items.ts';
import type { SourceContent } from '../../../data/session/source-queries.ts';
import { useServices } from '../../../services/services-context.tsx';
import { hasOverlap, type LineRange } from '../follow/line-range.ts';
import { useLedSessionClient } from '../follow/use-led-session-client.ts';
import type { PageControls, PageHandle } from '../pages/page-controls.ts';
import type { PedalPress } from '../pedal/PedalListener.tsx';
import { getAdjacentItem } from '../queue/queue-state.ts';
import { useStageClick } from '../tempo/use-stage-click.ts';
import { createLineRangeStore, type LineRangeStore } from './line-range-store.ts';
import { reduceStage, type StageAction } from './reduce-stage.ts';
import {
  createStageState,
  getLeaderLineRange,
  getLineAnchor,
  type SessionStart,
  type StageState,
} from './stage-state.ts';
import { useCurrentSong, type CurrentSong } from './use-current-song.ts';

/** The state of a running session, its `dispatch`, and the commands that also have side effects. */
export interface StageController extends StageState {
  dispatch: Dispatch<StageAction>;
  /** Undefined on a heading and on a removed song. */
  currentSong: CurrentSong | undefined;
  click: Click;
  lineRangeStore: LineRangeStore;
  getPageControls: (item: QueueItem) => PageControls;
  /** Returns false when the song has no more content in `direction`. */
  turnPage: (direction: Direction) => boolean;
  stepQueue: (direction: Direction) => void;
  showItem: (item: QueueItem) => void;
  jumpToLine: (linePosition: number) => void;
  handleTap: (direction: Direction) => void;
  handlePedalPress: (press: PedalPress) => void;
}

/** `start` is read once, on mount. */
export function useStage(content: SourceContent, start: SessionStart): StageController {
  const { items, source } = content;
  const { haptics } = useServices();
  const pageRef = useRef<PageHandle>(null);
  const [state, dispatch] = useReducer(reduceStage, items, (sourceItems) =>
    createStageState(sourceItems, start),
  );
  const { queue, pageNumbers, autoScrollStatus } = state;
  const currentSong = useCurrentSong(state, dispatch);
  const click = useStageClick(queue.currentItem, currentSong);
  const [lineRangeStore] = useState(createLineRangeStore);
  const leaderRange = getLeaderLineRange(state);
  useLedSessionClient(content, state, dispatch, lineRangeStore);

  // In the cleanup, which runs before the new page reports its range.
  useLayoutEffect(() => () => lineRangeStore.setRange(null), [lineRangeStore, queue.currentItem.id]);

  // A jump ends with its song, and when the leader moves.
  useEffect(
    () => lineRangeStore.setJumpPosition(undefined),
    [lineRangeStore, queue.currentItem.id, state.followedRange],
  );

  useEffect(() => {
    // Votes cast during a rehearsal must not reorder it.
    dispatch({ type: 'updateSource', sourceItems: items, preservesOrder: source.kind === 'rehearsal' });
  }, [items, source.kind]);

  function showItem(item: QueueItem | undefined): void {
    if (!item || item.id === queue.currentItem.id) return;
    haptics.playEffect('impactLight');
    dispatch({ type: 'showItem', item });
  }

  function stepQueue(direction: Direction): void {
    showItem(getAdjacentItem(queue, direction));
  }

  function jumpToLine(linePosition: number): void {
    haptics.playEffect('selection');
    lineRangeStore.setJumpPosition(linePosition);
    dispatch({ type: 'showLine', itemId: queue.currentItem.id, linePosition });
  }

  /** Runs in every frame of a drag, so it dispatches only a `range` that changes the state. */
  function handleManualScroll(range: LineRange): void {
    lineRangeStore.setJumpPosition(undefined);
    if (leaderRange && !hasOverlap(range, leaderRange)) dispatch({ type: 'scrollManually', range });
  }

  function turnPage(direction: Direction): boolean {
    const range = pageRef.current?.turnPage(direction);
    if (!range) return false;
    haptics.playEffect('selection');
    handleManualScroll(range);
    return true;
  }

  /** A tap never changes the song and never starts a scroll, because it can be accidental. */
  function handleTap(direction: Direction): void {
    if (pageNumbers) turnPage(direction);
    else if (autoScrollStatus !== 'stopped') dispatch({ type: 'toggleAutoScroll' });
  }

  function handlePedalPress({ action, isPossibleRepeat }: PedalPress): void {
    if (action === undefined) return;
    const direction = action === 'back' || action === 'previousSong' ? -1 : 1;
    // A sheet that is not measured yet cannot turn, which must not count as its end.
    const isAwaitingLayout = pageRef.current !== null && lineRangeStore.getRange() === null;
    const staysInSong =
      (action === 'forward' || action === 'back') && (isAwaitingLayout || turnPage(direction));
    if (staysInSong || isPossibleRepeat) return;
    if (action === 'toggleScroll') dispatch({ type: 'toggleAutoScroll' });
    else if (action === 'toggleClick') click.player.toggle();
    else stepQueue(direction);
  }

  function getPageControls(item: QueueItem): PageControls {
    const idleControls: PageControls = {
      lineAnchor: getLineAnchor(state, item),
      onLineChange: (linePosition) => dispatch({ type: 'keepLine', itemId: item.id, linePosition }),
      isAutoScrolling: false,
    };
    if (item.id !== queue.currentItem.id) return idleControls;
    return {
      ...idleControls,
      handleRef: pageRef,
      isAutoScrolling: autoScrollStatus === 'running',
      scrollsInOneColumn: state.scrollsInOneColumn,
      autoScrollEndLine: leaderRange?.end,
      onAutoScrollEnd: () => dispatch({ type: 'stopAutoScroll' }),
      onLineRangeChange: lineRangeStore.setRange,
      onManualScroll: handleManualScroll,
      onFontSizeChange: (fontSize) => dispatch({ type: 'setShownFontSize', fontSize }),
      onPageNumbersChange: (numbers) => dispatch({ type: 'setPageNumbers', pageNumbers: numbers }),
    };
  }

  return {
    ...state,
    dispatch,
    currentSong,
    click,
    lineRangeStore,
    getPageControls,
    turnPage,
    stepQueue,
    showItem,
    jumpToLine,
    handleTap,
    handlePedalPress,
  };
}

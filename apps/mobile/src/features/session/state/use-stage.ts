import { useEffect, useReducer, useRef, type Dispatch } from 'react';

import type { Direction, QueueItem } from '../../../data/session/queue-items.ts';
import type { SourceContent } from '../../../data/session/source-queries.ts';
import { useServices } from '../../../services/services-context.tsx';
import { useLedSessionClient } from '../follow/use-led-session-client.ts';
import type { PageControls, PageHandle } from '../pages/page-controls.ts';
import type { PedalPress } from '../pedal/PedalListener.tsx';
import { getAdjacentItem } from '../queue/queue-state.ts';
import { reduceStage, type StageAction } from './reduce-stage.ts';
import {
  createStageState,
  getLeaderLinePosition,
  type SessionStart,
  type StageState,
} from './stage-state.ts';
import { useCurrentSong, type CurrentSong } from './use-current-song.ts';

/** The state of a running session, its `dispatch`, and the commands that also have side effects. */
export interface StageController extends StageState {
  dispatch: Dispatch<StageAction>;
  /** Undefined on a heading and on a removed song. */
  currentSong: CurrentSong | undefined;
  pageControls: PageControls;
  stepQueue: (direction: Direction) => void;
  showItem: (item: QueueItem) => void;
  handleTap: (direction: Direction) => void;
  handlePedalPress: (press: PedalPress) => void;
}

/** `start` is read once, on mount. */
export function useStage({ items, source, target }: SourceContent, start: SessionStart): StageController {
  const { haptics } = useServices();
  const pageRef = useRef<PageHandle>(null);
  const [state, dispatch] = useReducer(reduceStage, items, (sourceItems) =>
    createStageState(sourceItems, start),
  );
  const { queue, pageNumbers, autoScrollStatus } = state;
  const currentSong = useCurrentSong(state, dispatch);
  useLedSessionClient(target, state, dispatch, pageRef);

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

  /** Returns false when the song has no more content in `direction`. */
  function turnPage(direction: Direction): boolean {
    if (!pageRef.current?.turnPage(direction)) return false;
    haptics.playEffect('selection');
    dispatch({ type: 'scrollManually' });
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
    const hasTurnedPage = (action === 'forward' || action === 'back') && turnPage(direction);
    if (hasTurnedPage || isPossibleRepeat) return;
    if (action === 'toggleScroll') dispatch({ type: 'toggleAutoScroll' });
    else stepQueue(direction);
  }

  const pageControls: PageControls = {
    handleRef: pageRef,
    isAutoScrolling: autoScrollStatus === 'running',
    leaderLinePosition: getLeaderLinePosition(state),
    onAutoScrollEnd: () => dispatch({ type: 'stopAutoScroll' }),
    onDrag: () => dispatch({ type: 'scrollManually' }),
    onPageNumbersChange: (numbers) => dispatch({ type: 'setPageNumbers', pageNumbers: numbers }),
  };

  return { ...state, dispatch, currentSong, pageControls, stepQueue, showItem, handleTap, handlePedalPress };
}

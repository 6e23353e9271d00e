import type { SessionPosition } from '@setlist/protocol';
import { useEffect, useReducer, type Dispatch } from 'react';

import type { SourceContent } from '../../../data/session/source-queries.ts';
import { createQueueState, reduceQueue, type QueueAction, type QueueState } from './queue-state.ts';

/** Returns the session's queue, which takes every change of `content` except to the item on screen. */
export function useQueue(
  { items: sourceItems, source }: SourceContent,
  startPosition: SessionPosition | undefined,
): [QueueState, Dispatch<QueueAction>] {
  const [queue, dispatch] = useReducer(reduceQueue, sourceItems, (items) =>
    createQueueState(items, startPosition),
  );
  // Votes cast during a rehearsal must not reorder it.
  const preservesOrder = source.kind === 'rehearsal';

  useEffect(() => {
    dispatch({ type: 'updateSource', sourceItems, preservesOrder });
  }, [sourceItems, preservesOrder]);
  return [queue, dispatch];
}

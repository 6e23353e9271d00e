import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { SessionSource } from '../../../data/session/session-source.ts';
import { useLocalValue } from '../../../data/use-local-value.ts';
import { getCurrentPosition, getQueueWindow } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';
import type { StageState } from '../state/stage-state.ts';
import { canReplacePoint, RESUME_POINT, type ResumePoint } from './resume-point.ts';

/** Saves the resume point whenever it changes. Returns the function that clears it and stops saving. */
export function useSaveResumePoint(source: SessionSource, { queue, role }: StageState): () => void {
  const [, updateResumePoint] = useLocalValue(RESUME_POINT);
  const getItemLabels = useItemLabels(queue);
  // The screen stays mounted during its exit transition, when a leader can still change the song.
  const isClearedRef = useRef(false);
  const point = {
    source,
    role,
    position: getCurrentPosition(queue),
    keysByItemId: queue.keysByItemId,
    queueWindow: source.kind === 'rehearsal' ? getQueueWindow(queue) : undefined,
    itemTitle: getItemLabels(queue.currentItem).title,
  };
  const pointJson = JSON.stringify(point);

  function replacePoint(nextPoint: ResumePoint | null): void {
    updateResumePoint((current) => (canReplacePoint(current, source, Date.now()) ? nextPoint : current));
  }

  const savePoint = useEffectEvent(() => {
    if (!isClearedRef.current) replacePoint({ ...point, savedAt: Date.now() });
  });
  // A layout effect, so that the write precedes the reads of the new neighbouring page.
  useLayoutEffect(() => savePoint(), [pointJson]);

  return () => {
    isClearedRef.current = true;
    replacePoint(null);
  };
}

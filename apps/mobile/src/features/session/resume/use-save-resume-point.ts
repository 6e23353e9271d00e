import { useEffect, useEffectEvent, useRef } from 'react';

import { useLocalValue } from '../../../data/use-local-value.ts';
import { RESUME_POINT, type ResumePoint } from './resume-point.ts';

/** Saves `point` whenever its song, key or role changes. Returns the function that clears it and stops saving. */
export function useSaveResumePoint(point: Omit<ResumePoint, 'savedAt'>): () => void {
  const [, updateResumePoint] = useLocalValue(RESUME_POINT);
  // The screen stays mounted during its exit transition, when a leader can still change the song.
  const isClearedRef = useRef(false);
  const { position, role } = point;

  const savePoint = useEffectEvent(() => {
    if (!isClearedRef.current) updateResumePoint(() => ({ ...point, savedAt: Date.now() }));
  });
  useEffect(() => {
    savePoint();
  }, [position.itemId, position.songId, position.semitones, role]);

  return () => {
    isClearedRef.current = true;
    updateResumePoint(() => null);
  };
}

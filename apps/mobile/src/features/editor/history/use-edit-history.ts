import { pickSheet } from '@setlist/protocol';
import { useEffect, useEffectEvent, useReducer, useRef } from 'react';

import type { SongForm, SongFormValues } from '../../../data/drafts/song-form.ts';
import { createEditHistory, reduceEditHistory } from './edit-history.ts';

interface EditHistoryControls {
  canUndo: boolean;
  canRedo: boolean;
  restoreStep: (type: 'undo' | 'redo') => void;
}

/** Records the body, key and capo of `form`. While `isTyping`, changes in quick succession are one step. */
export function useEditHistory(form: SongForm, isTyping: boolean): EditHistoryControls {
  const { subscribe, getValues, setValue } = form;
  const [history, dispatch] = useReducer(reduceEditHistory, undefined, () =>
    createEditHistory(pickSheet(getValues())),
  );
  const isRestoringRef = useRef(false);

  const recordChange = useEffectEvent((values: SongFormValues) => {
    if (isRestoringRef.current) return;
    dispatch({ type: 'change', sheet: pickSheet(values), time: Date.now(), isSeparateEdit: !isTyping });
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => recordChange(values) }),
    [subscribe],
  );

  function restoreStep(type: 'undo' | 'redo'): void {
    const { body, originalKey, writtenCapoFret } = reduceEditHistory(history, { type }).present;
    dispatch({ type });
    isRestoringRef.current = true;
    setValue('body', body, { shouldDirty: true });
    setValue('originalKey', originalKey, { shouldDirty: true });
    setValue('writtenCapoFret', writtenCapoFret, { shouldDirty: true });
    isRestoringRef.current = false;
  }

  return { canUndo: history.past.length > 0, canRedo: history.future.length > 0, restoreStep };
}

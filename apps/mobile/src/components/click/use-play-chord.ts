import { useEffect, useRef } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { playChord } from './play-chord.ts';

/** Returns a function that sounds MIDI note numbers. The chord stops at the next call and on unmount. */
export function usePlayChord(): (pitches: readonly number[]) => void {
  const translate = useTranslate();
  const { audio } = useServices();
  const stopChordRef = useRef<() => void>(undefined);

  useEffect(() => () => stopChordRef.current?.(), []);

  return (pitches) => {
    stopChordRef.current?.();
    stopChordRef.current = playChord(audio, pitches, () => showErrorToast(translate('click.failed')));
  };
}

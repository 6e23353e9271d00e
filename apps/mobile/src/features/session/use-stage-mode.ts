import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '../../services/services-context.tsx';
import { useSuppressToasts } from '../../ui/feedback/toast.ts';

/** Keeps the screen awake, with no navigation bar and no toasts, while the calling screen has the focus. */
export function useStageMode(): void {
  const { keepAwake, systemBars } = useServices();
  useSuppressToasts();
  useFocusEffect(useCallback(() => systemBars.hideNavigationBar(), [systemBars]));
  useFocusEffect(
    useCallback(() => {
      void keepAwake.activate();
      return () => void keepAwake.deactivate();
    }, [keepAwake]),
  );
}

import { useFocusEffect } from 'expo-router';

import { useServices } from '../../services/services-context.tsx';
import { useSuppressToasts } from '../../ui/feedback/toast.ts';

/** Keeps the screen awake, with no navigation bar and no toasts, while the calling screen has the focus. */
export function useStageMode(): void {
  const { keepAwake, systemBars } = useServices();
  useSuppressToasts();
  useFocusEffect(() => systemBars.hideNavigationBar());
  useFocusEffect(() => {
    void keepAwake.activate();
    return () => void keepAwake.deactivate();
  });
}

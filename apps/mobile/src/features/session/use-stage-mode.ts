import { useEffect } from 'react';

import { useServices } from '../../services/services-context.tsx';
import { useSuppressToasts } from '../../ui/toast.ts';

/** Keeps the screen awake, with no system bars and no toasts, while the calling component is mounted. */
export function useStageMode(): void {
  const { keepAwake, systemBars } = useServices();
  useSuppressToasts();
  useEffect(() => systemBars.hideBars(), [systemBars]);
  useEffect(() => {
    void keepAwake.activate();
    return () => void keepAwake.deactivate();
  }, [keepAwake]);
}

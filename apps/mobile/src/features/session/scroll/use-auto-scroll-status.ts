import { useCallback, useState } from 'react';

interface AutoScrollStatus {
  /** `paused` differs from `stopped` in that a tap on the sheet resumes it. */
  status: 'stopped' | 'running' | 'paused';
  toggleAutoScroll: () => void;
  stopAutoScroll: () => void;
}

/** Holds whether auto-scroll runs. It stops when `itemId` changes, since the next song starts at its own time. */
export function useAutoScrollStatus(itemId: string, canScroll: boolean): AutoScrollStatus {
  const [status, setStatus] = useState<AutoScrollStatus['status']>('stopped');
  const [statusItemId, setStatusItemId] = useState(itemId);
  const stopAutoScroll = useCallback(() => setStatus('stopped'), []);

  if (statusItemId !== itemId || (!canScroll && status !== 'stopped')) {
    setStatusItemId(itemId);
    setStatus('stopped');
  }

  return {
    status,
    toggleAutoScroll: () => setStatus((current) => (current === 'running' ? 'paused' : 'running')),
    stopAutoScroll,
  };
}

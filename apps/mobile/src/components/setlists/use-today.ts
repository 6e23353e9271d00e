import { useEffect, useState } from 'react';

import { getCalendarDate } from '../../i18n/calendar-date.ts';
import { useServices } from '../../services/services-context.tsx';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the device's date (YYYY-MM-DD), and renders again when it changes. */
export function useToday(): string {
  const { appState } = useServices();
  const [today, setToday] = useState(() => getCalendarDate(new Date()));

  useEffect(() => {
    const refreshToday = (): void => setToday(getCalendarDate(new Date()));
    const intervalId = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshToday);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState]);

  return today;
}

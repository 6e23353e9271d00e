import { useEffect, useState } from 'react';

import { getScheduleDate } from '../../data/setlists/setlist-schedule.ts';
import { getCalendarDate } from '../../i18n/calendar-date.ts';
import { useServices } from '../../services/services-context.tsx';

const REFRESH_INTERVAL_MS = 60_000;

function useCurrentDate(getDate: (instant: Date) => string): string {
  const { appState } = useServices();
  const [date, setDate] = useState(() => getDate(new Date()));

  useEffect(() => {
    const refreshDate = (): void => setDate(getDate(new Date()));
    const intervalId = setInterval(refreshDate, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshDate);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState, getDate]);

  return date;
}

/** Returns the device's date (YYYY-MM-DD), and renders again when it changes. */
export function useToday(): string {
  return useCurrentDate(getCalendarDate);
}

/** Returns the earliest date whose events have not passed, and renders again when it changes. */
export function useScheduleDate(): string {
  return useCurrentDate(getScheduleDate);
}

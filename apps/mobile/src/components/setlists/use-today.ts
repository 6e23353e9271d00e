import { useEffect, useState } from 'react';

import { getScheduleDate } from '../../data/setlists/setlist-schedule.ts';
import { getCalendarDate } from '../../i18n/calendar-date.ts';
import { useServices } from '../../services/services-context.tsx';

const REFRESH_INTERVAL_MS = 60_000;

function getTime(instant: Date): number {
  return instant.getTime();
}

function useClockValue<Value>(getValue: (instant: Date) => Value): Value {
  const { appState } = useServices();
  const [value, setValue] = useState(() => getValue(new Date()));

  useEffect(() => {
    const refreshValue = (): void => setValue(getValue(new Date()));
    const intervalId = setInterval(refreshValue, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshValue);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState, getValue]);

  return value;
}

/** Returns the device's date (YYYY-MM-DD), and renders again when it changes. */
export function useToday(): string {
  return useClockValue(getCalendarDate);
}

/** Returns the earliest date whose events have not passed, and renders again when it changes. */
export function useScheduleDate(): string {
  return useClockValue(getScheduleDate);
}

/** Returns the time in milliseconds, and renders again each minute. */
export function useCurrentTime(): number {
  return useClockValue(getTime);
}

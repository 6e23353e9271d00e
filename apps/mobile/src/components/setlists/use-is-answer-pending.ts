import { useAccount } from '../../data/account/account-context.ts';
import { hasPassed } from '../../data/setlists/setlist-schedule.ts';
import type { SetlistRow } from '../../database/view-tables.ts';
import { useScheduleDate } from './use-today.ts';

/** Returns whether `setlist` has not passed, and its lineup has the user with no answer. */
export function useIsAnswerPending(setlist: Pick<SetlistRow, 'date' | 'lineup'> | undefined): boolean {
  const { userId } = useAccount();
  const scheduleDate = useScheduleDate();
  if (!setlist || hasPassed(setlist, scheduleDate)) return false;
  return setlist.lineup.some(({ id, attendance }) => id === userId && attendance === 'pending');
}

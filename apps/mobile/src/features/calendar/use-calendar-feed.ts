import type { CalendarFeed } from '@setlist/protocol';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../data/account/account-context.ts';
import { useLocale } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';

const QUERY_KEY = ['calendarFeed'];

/** `create` also replaces an existing address. */
export type FeedChange = UseMutationResult<CalendarFeed, Error, 'create' | 'delete'>;

/** The address is fetched for each visit and never stored, because another device may replace it. */
export function useCalendarFeed(): { query: UseQueryResult<CalendarFeed>; change: FeedChange } {
  const { backend, deviceLocale } = useServices();
  const { authToken, queryClient } = useAccount();
  const language = useLocale();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => backend.fetchCalendarFeed(authToken),
    gcTime: 0,
  });
  const change: FeedChange = useMutation({
    mutationFn: (kind) =>
      kind === 'create'
        ? backend.createCalendarFeed(authToken, { language, timeZone: deviceLocale.getTimeZone() })
        : backend.deleteCalendarFeed(authToken),
    onSuccess: (feed) => queryClient.setQueryData(QUERY_KEY, feed),
    // The server may have made the change although its response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return { query, change };
}

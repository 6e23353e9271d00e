import { buildShareLinkPath, getLiveShareLink, getShareLinkExpiry, type ShareLink } from '@setlist/protocol';

import { useServerFeatures } from '../../data/account/use-server-features.ts';
import { needsYear } from '../../data/setlists/setlist-schedule.ts';
import type { SetlistRow } from '../../database/view-tables.ts';
import { getCalendarDate } from '../../i18n/calendar-date.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useCurrentTime } from '../setlists/use-today.ts';

export interface LiveLink extends ShareLink {
  url: string;
  /** The day on which the link ends, such as "Feb 9". */
  endLabel: string;
}

/** Returns a function that gives a setlist's link, or null if it has no live one or the server serves no pages. */
export function useLinkReader(): (setlist: Pick<SetlistRow, 'date' | 'shareLink'>) => LiveLink | null {
  const { publicUrl } = useServerFeatures();
  const { formatDate } = useFormatters();
  const now = useCurrentTime();

  return (setlist) => {
    const shareLink = getLiveShareLink(setlist, now);
    if (!publicUrl || !shareLink) return null;
    const endDate = getCalendarDate(new Date(getShareLinkExpiry(shareLink, setlist.date) - 1));
    const style = needsYear(endDate, getCalendarDate(new Date(now))) ? 'medium' : 'dayAndMonth';
    return {
      ...shareLink,
      url: publicUrl + buildShareLinkPath(shareLink.token),
      endLabel: formatDate(endDate, style),
    };
  };
}

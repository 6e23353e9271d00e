import type { BandMember, ShareLink } from './entities.ts';
import { LIMITS } from './limits.ts';
import { DAY_MS } from './time.ts';

interface LinkedSetlist {
  date: string | null;
  shareLink: ShareLink | null;
}

export function buildShareLinkPath(token: string): string {
  return `/s/${token}`;
}

/**
 * Returns the time from which `shareLink` no longer opens. It is derived, so that it follows a change of `date`.
 * `date` has no time zone, so the last day is counted in UTC.
 */
export function getShareLinkExpiry(shareLink: ShareLink, date: string | null): number {
  const minExpiry = shareLink.createdAt + LIMITS.shareLinkMinDays * DAY_MS;
  if (date === null) return minExpiry;
  const endOfDate = Date.parse(date) + DAY_MS;
  return Math.max(minExpiry, endOfDate + LIMITS.shareLinkDaysAfterDate * DAY_MS);
}

/** Returns the setlist's link, or null if it has none or the link has expired at `time`. */
export function getLiveShareLink({ shareLink, date }: LinkedSetlist, time: number): ShareLink | null {
  return shareLink && time < getShareLinkExpiry(shareLink, date) ? shareLink : null;
}

/**
 * Returns whether `shareLink` shows the sheets and pages of the songs of `ownerId`. `members` are those of the
 * setlist's band, and empty for a personal setlist.
 */
export function canShareLinkShowSheets(
  shareLink: Pick<ShareLink, 'createdBy'>,
  members: readonly Pick<BandMember, 'userId' | 'allowsShareLinks'>[],
  ownerId: string,
): boolean {
  if (ownerId === shareLink.createdBy) return true;
  return members.some((member) => member.userId === ownerId && member.allowsShareLinks);
}

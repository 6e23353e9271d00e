import type { SetlistSummary } from './setlist-queries.ts';

export interface Readiness {
  status: 'ready' | 'empty' | 'notDownloaded' | 'pagesNotDownloaded' | 'removed';
  /** The number of songs or pages that `status` applies to. */
  count: number;
}

/** A setlist is ready offline only when it has songs and every one of them is playable on this phone, pages included. */
export function getReadiness(
  { songCount, playableCount, removedCount }: SetlistSummary,
  undownloadedPageCount: number,
): Readiness {
  const notDownloadedCount = songCount - playableCount - removedCount;
  if (notDownloadedCount > 0) return { status: 'notDownloaded', count: notDownloadedCount };
  if (undownloadedPageCount > 0) return { status: 'pagesNotDownloaded', count: undownloadedPageCount };
  if (removedCount > 0) return { status: 'removed', count: removedCount };
  return { status: songCount === 0 ? 'empty' : 'ready', count: songCount };
}

import type { SetlistSummary } from './setlist-queries.ts';

export interface Readiness {
  status: 'ready' | 'empty' | 'notDownloaded' | 'removed';
  /** The number of songs that `status` applies to. */
  songCount: number;
}

/** A setlist is ready offline only when it has songs and every one of them is playable on this phone. */
export function getReadiness({ songCount, playableCount, removedCount }: SetlistSummary): Readiness {
  const notDownloadedCount = songCount - playableCount - removedCount;
  if (notDownloadedCount > 0) return { status: 'notDownloaded', songCount: notDownloadedCount };
  if (removedCount > 0) return { status: 'removed', songCount: removedCount };
  return { status: songCount === 0 ? 'empty' : 'ready', songCount };
}

import type { SyncFailure, SyncStatus } from '../../sync/sync-status.ts';

/** A smaller transfer ends so quickly that its notice would only flicker. */
const MIN_ANNOUNCED_TRANSFER_COUNT = 20;

type SyncNotice = SyncFailure | 'offlineWithChanges' | 'downloading' | 'deferred' | 'unreadable' | 'sending';

export function getSyncNotice(
  { failure, download, hasDeferredMutations }: SyncStatus,
  unsentCount: number,
  hasUnreadableDocuments = false,
): SyncNotice | null {
  if (failure === 'offline' && unsentCount > 0) return 'offlineWithChanges';
  if (failure) return failure;
  if (download && download.totalCount >= MIN_ANNOUNCED_TRANSFER_COUNT) return 'downloading';
  if (hasDeferredMutations && unsentCount > 0) return 'deferred';
  if (hasUnreadableDocuments) return 'unreadable';
  return unsentCount >= MIN_ANNOUNCED_TRANSFER_COUNT ? 'sending' : null;
}

export type UnsentReason = SyncFailure | 'deferred';

/** Returns why the outbox is not being sent, or null when nothing prevents it. */
export function getUnsentReason({ failure, hasDeferredMutations }: SyncStatus): UnsentReason | null {
  return failure ?? (hasDeferredMutations ? 'deferred' : null);
}

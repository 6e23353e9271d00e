import { isStorageError } from '../database/storage-errors.ts';
import { BackendError } from '../services/backend/backend.ts';
import type { DownloadProgress } from './pull-documents.ts';

/**
 * `outdated`: the server refuses this version of the protocol. `storage`: the phone cannot read or write its file.
 * `internal`: any other exception, which is a defect of the app.
 */
export type SyncFailure = 'offline' | 'unauthorized' | 'outdated' | 'server' | 'storage' | 'internal';

export interface SyncStatus {
  /** Why the latest attempt to sync failed; null when it succeeded. */
  failure: SyncFailure | null;
  /** Set while a manifest comparison downloads documents. */
  download: DownloadProgress | null;
  /** True while the outbox holds mutations that the server cannot process or apply yet, although it answers. */
  hasDeferredMutations: boolean;
}

export function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof BackendError)) return isStorageError(error) ? 'storage' : 'internal';
  if (error.code === 'offline' || error.code === 'timeout') return 'offline';
  if (error.code === 'upgradeRequired') return 'outdated';
  return error.code === 'unauthorized' ? 'unauthorized' : 'server';
}

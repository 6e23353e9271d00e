import { BackendError } from '../services/backend.ts';
import type { DownloadProgress } from './pull-documents.ts';

/** `storage` is a failure on the phone, such as a full disk. */
export type SyncFailure = 'offline' | 'unauthorized' | 'server' | 'storage';

export interface SyncStatus {
  /** Why the latest attempt to sync failed; null when it succeeded. */
  failure: SyncFailure | null;
  /** Set while a manifest comparison downloads documents. */
  download: DownloadProgress | null;
}

export function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof BackendError)) return 'storage';
  if (error.code === 'offline' || error.code === 'timeout') return 'offline';
  return error.code === 'unauthorized' ? 'unauthorized' : 'server';
}

import { isStorageError } from '../../database/storage-errors.ts';
import { BackendError } from '../../services/backend/backend.ts';
import { createEmitter } from '../../services/emitter.ts';
import type { Monitoring } from '../../services/monitoring/monitoring.ts';
import { getBackoffDelayMs } from '../backoff.ts';
import type { SyncContext } from '../sync-context.ts';
import type { PageFiles } from './page-files.ts';
import { checkMissingPages, downloadImage, recordRefusal, uploadImage } from './page-transfers.ts';
import { TransferDelays } from './transfer-delays.ts';
import { planTransfers, type Transfer } from './transfer-plan.ts';
import { listSongImages } from './transfer-queries.ts';

const DEFAULT_CACHE_BYTES = 500_000_000;
/** The date in UTC this long ago is not after the date of a current event in any time zone. */
const PAST_EVENT_MS = 18 * 60 * 60_000;

/** Why an image is not on this phone. `missing`: the server lacks it, until its owner's phone uploads it. */
export type DownloadStatus = 'waiting' | 'missing' | 'offline';

/** Returns false for a failure that the other transfers would have too. */
function isFailureOfImage(error: unknown): boolean {
  if (!(error instanceof BackendError)) return !isStorageError(error);
  return error.isRefusal || error.code === 'notFound' || error.code === 'limitExceeded';
}

/**
 * Uploads and downloads page images, one at a time and apart from the sync loop. Each pass derives its work from
 * the database, so the queue resumes after a kill with the image that was in flight.
 */
export class PageQueue {
  /** Emits when a result of `getDownloadStatus` may have changed. */
  readonly statusChanges = createEmitter<PageQueue>();
  readonly stops = createEmitter<PageQueue>();

  private readonly context: SyncContext;
  private readonly files: PageFiles;
  private readonly monitoring: Monitoring;
  private readonly cacheBytes: number;
  private readonly delays = new TransferDelays();
  private readonly watchers = new Set<{ hash: string }>();
  private readonly notFoundHashes = new Set<string>();
  private missingHashes = new Set<string>();
  private freeBytes = 0;
  private isReconciled = false;
  private isServerCheckDue = true;
  private hasWork = false;
  private isStopped = false;
  /** The passes that have failed since a transfer last got an answer. */
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private currentRun: Promise<void> | undefined;

  constructor(
    context: SyncContext,
    files: PageFiles,
    monitoring: Monitoring,
    cacheBytes = DEFAULT_CACHE_BYTES,
  ) {
    this.context = context;
    this.files = files;
    this.monitoring = monitoring;
    this.cacheBytes = cacheBytes;
  }

  /** Plans the transfers again. Resolves when none is due, or the server is unreachable. */
  requestRun(): Promise<void> {
    this.hasWork = true;
    if (this.isStopped) return Promise.resolve();
    this.currentRun ??= this.runUntilIdle();
    return this.currentRun;
  }

  /** Like `requestRun`, after asking the server which images it lacks. */
  checkServer(): Promise<void> {
    this.isServerCheckDue = true;
    return this.requestRun();
  }

  /** Like `checkServer`, and tries each failed transfer again at once. */
  retryAll(): Promise<void> {
    this.delays.clear();
    return this.checkServer();
  }

  /** Downloads the image `hash` first and keeps it, until the returned function is called. */
  watchImage(hash: string): () => void {
    const watcher = { hash };
    this.watchers.add(watcher);
    this.files.markUsed(hash).then(
      (isOnPhone) => (isOnPhone ? undefined : this.requestRun()),
      (error: unknown) => this.reportError(error),
    );
    return () => void this.watchers.delete(watcher);
  }

  getDownloadStatus(hash: string): DownloadStatus {
    if (this.failureCount > 0) return 'offline';
    return this.context.isLocal || this.notFoundHashes.has(hash) ? 'missing' : 'waiting';
  }

  /** Returns the image `hash` from the phone, or else from the server without keeping it. Undefined if neither works. */
  async loadImage(hash: string): Promise<Uint8Array | undefined> {
    try {
      const bytes = await this.files.readFile(hash);
      // On a network that stalls, each image of an export would take a whole timeout.
      return bytes !== undefined || this.context.isLocal || this.failureCount > 0
        ? bytes
        : (await downloadImage(this.context, hash)).bytes;
    } catch (error) {
      if (error instanceof BackendError) return undefined;
      throw error;
    }
  }

  /** Resolves when no file is being written. A request in flight is not awaited, and its result is dropped. */
  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.stops.emit(this);
    return this.files.close();
  }

  private async runUntilIdle(): Promise<void> {
    try {
      while (this.hasWork && !this.isStopped) {
        this.hasWork = false;
        clearTimeout(this.timer);
        await this.runPass();
      }
    } catch (error) {
      this.reportError(error);
      this.setFailureCount(this.failureCount + 1);
      this.scheduleRun(getBackoffDelayMs(this.failureCount));
    } finally {
      this.currentRun = undefined;
    }
  }

  private async runPass(): Promise<void> {
    const { database, getTime, userId } = this.context;
    if (!this.isReconciled) await this.files.reconcileRows();
    this.isReconciled = true;
    await this.files.deleteUnusedFiles();
    if (this.context.isLocal) return;
    if (this.isServerCheckDue) await this.refreshMissingPages();

    const { cacheBytes, missingHashes } = this;
    const today = new Date(getTime() - PAST_EVENT_MS).toISOString().slice(0, 10);
    const images = await database.read((executor) => listSongImages(executor, { userId, today, cacheBytes }));
    const watchedHashes = new Set([...this.watchers].map(({ hash }) => hash));
    const { transfers, evictedHashes } = planTransfers(images, { cacheBytes, watchedHashes, missingHashes });
    // A song that changed since the check may have an image that the server has erased.
    if (evictedHashes.length > 0 && !this.isServerCheckDue) await this.files.evictFiles(evictedHashes);
    if (transfers.length === 0) this.setFailureCount(0);

    const getDelayMs = ({ hash }: Transfer): number =>
      this.delays.getRemainingMs(hash, getTime(), { isWatched: watchedHashes.has(hash) });
    let nextDelayMs = Infinity;
    for (const transfer of transfers) {
      if (this.isStopped) return;
      const isDone = getDelayMs(transfer) === 0 && (await this.tryTransfer(transfer));
      if (!isDone) nextDelayMs = Math.min(nextDelayMs, getDelayMs(transfer));
      if (this.hasWork) return;
    }
    if (nextDelayMs < Infinity) this.scheduleRun(nextDelayMs);
  }

  private async refreshMissingPages(): Promise<void> {
    this.isServerCheckDue = false;
    const { hashes, freeBytes } = await checkMissingPages(this.context).catch((error: unknown) => {
      this.isServerCheckDue = true;
      throw error;
    });
    this.missingHashes = new Set(hashes);
    this.freeBytes = freeBytes;
  }

  /** Returns false after a failure that concerns only this image. */
  private async tryTransfer(transfer: Transfer): Promise<boolean> {
    const { hash } = transfer;
    try {
      await (transfer.direction === 'upload' ? this.upload(transfer) : this.download(hash));
      this.delays.recordSuccess(hash);
      this.setFailureCount(0);
      return true;
    } catch (error) {
      this.delays.recordFailure(hash, this.context.getTime());
      if (!isFailureOfImage(error)) throw error;
      this.reportError(error);
      if (error instanceof BackendError && error.code === 'limitExceeded') this.freeBytes = 0;
      if (error instanceof BackendError && error.code === 'notFound') this.notFoundHashes.add(hash);
      this.setFailureCount(0);
      return false;
    }
  }

  /** An image that does not fit the quota is not sent. It waits for a check that finds room. */
  private async upload({
    hash,
    songId,
    byteCount,
    refusal,
  }: Extract<Transfer, { direction: 'upload' }>): Promise<void> {
    if (this.missingHashes.has(hash) && byteCount > this.freeBytes) {
      if (refusal !== 'storageFull') await recordRefusal(this.context, hash, 'storageFull');
      return;
    }
    await uploadImage(this.context, this.files, { songId, hash });
    if (this.missingHashes.delete(hash)) this.freeBytes -= byteCount;
  }

  private async download(hash: string): Promise<void> {
    const { bytes, isUploaded } = await downloadImage(this.context, hash);
    await this.files.saveFile(hash, bytes, { isUploaded });
    this.notFoundHashes.delete(hash);
    // It came from the original of a copy, and is now due for upload.
    if (!isUploaded && this.missingHashes.has(hash)) this.hasWork = true;
  }

  private scheduleRun(delayMs: number): void {
    if (!this.isStopped) this.timer = setTimeout(() => void this.requestRun(), delayMs);
  }

  private setFailureCount(failureCount: number): void {
    this.failureCount = failureCount;
    this.statusChanges.emit(this);
  }

  /** Stopping closes the database under a pass in flight. */
  private reportError(error: unknown): void {
    if (!this.isStopped && !(error instanceof BackendError)) this.monitoring.reportError(error);
  }
}

import { LIMITS } from '@setlist/protocol';
import { BackendError } from '../services/backend/backend.ts';
import { createEmitter } from '../services/emitter.ts';
import type { Monitoring } from '../services/monitoring/monitoring.ts';
import { getBackoffDelayMs } from './backoff.ts';
import { BatchSelector } from './batch-selector.ts';
import { compareManifest, pullChanges, type DocumentChange, type PullOptions } from './pull-documents.ts';
import { pushMutations } from './push-mutations.ts';
import { isTokenVerified, recoverFromRestore } from './recover-from-restore.ts';
import { RequestSizeLimit } from './request-size-limit.ts';
import type { Outcome } from './settle-mutations.ts';
import type { SyncContext } from './sync-context.ts';
import { classifyFailure, type SyncStatus } from './sync-status.ts';

/** The longest window of the server's rate limits. It bounds a proxy's Retry-After too. */
const MAX_RETRY_AFTER_MS = 60 * 60_000;

function mayHaveChangedAccess({ mutation, rejection }: Outcome): boolean {
  return rejection === 'noAccess' || mutation.name === 'leaveBand' || mutation.name === 'deleteBand';
}

function hasErrorCode(error: unknown, code: BackendError['code']): boolean {
  return error instanceof BackendError && error.code === code;
}

/** Runs all exchanges of one device with the server, one at a time, and retries with backoff. */
export class SyncLoop {
  readonly statusChanges = createEmitter<SyncStatus>();
  /** Emits the mutations of a batch that were rejected whole or in part, after they have been rolled back. */
  readonly rejections = createEmitter<Outcome[]>();
  status: SyncStatus = { failure: null, download: null, hasDeferredMutations: false };

  private readonly context: SyncContext;
  private readonly monitoring: Monitoring;
  private readonly batchSelector: BatchSelector;
  private readonly pullOptions: PullOptions = {
    countLimit: new RequestSizeLimit(LIMITS.documentsPerQuery),
    upload: { isDue: () => this.mayHaveUnsentMutations, sendBatch: () => this.pushBatch() },
  };
  /** Notifications can arrive out of order, so a later change of a document does not replace an earlier one. */
  private readonly pendingChanges: DocumentChange[] = [];
  private isManifestStale = true;
  private hasCheckedToken = false;
  private mayHaveUnsentMutations = true;
  private hasWork = false;
  private isStopped = false;
  private failureCount = 0;
  /** `isMandatory` is true for a delay that the server asked for, which nothing shortens. */
  private retry: { timer: ReturnType<typeof setTimeout>; isMandatory: boolean } | undefined;
  private currentRun: Promise<void> | undefined;

  constructor(context: SyncContext, monitoring: Monitoring) {
    this.context = context;
    this.monitoring = monitoring;
    this.batchSelector = new BatchSelector(context.userId);
  }

  /**
   * Sends the outbox and fetches `documentIds`, except those that are stored with their entry of `versions`.
   * During a backoff, both wait for the retry.
   */
  requestSync(documentIds: readonly string[] = [], versions: readonly string[] = []): void {
    this.pendingChanges.push(
      ...documentIds.map((documentId, index) => ({ documentId, version: versions[index] })),
    );
    if (!this.retry) void this.startRun();
  }

  /** Like `requestSync`, for a user who waits: it ends a backoff as `syncAll` does, and resolves when the sync ends. */
  async syncDocuments(documentIds: readonly string[]): Promise<void> {
    this.requestSync(documentIds);
    await (this.retry ? this.syncAll() : this.currentRun);
  }

  /**
   * Compares the manifest and sends the outbox, deferred mutations included, at once unless the server has asked
   * for a delay. Resolves when that ends; `status` tells how.
   */
  syncAll(): Promise<void> {
    this.isManifestStale = true;
    return this.retry?.isMandatory ? Promise.resolve() : this.startRun();
  }

  /** Starts no further pass. A request in flight is not awaited, since it can take a whole timeout. */
  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  private startRun(): Promise<void> {
    this.cancelRetry();
    this.hasWork = this.mayHaveUnsentMutations = true;
    if (this.isStopped) return Promise.resolve();
    this.currentRun ??= this.runUntilIdle();
    return this.currentRun;
  }

  private async runUntilIdle(): Promise<void> {
    try {
      while (this.hasWork && !this.isStopped) {
        this.hasWork = false;
        await this.runPass().catch((error: unknown) => this.recoverOrThrow(error));
        this.failureCount = 0;
        this.updateStatus({ failure: null });
      }
      const { hasDeferredMutations, waitingIds } = this.batchSelector;
      this.updateStatus({ hasDeferredMutations: hasDeferredMutations || waitingIds.size > 0 });
    } catch (error) {
      // Stopping closes the database under a pass in flight.
      if (this.isStopped) return;
      if (!(error instanceof BackendError)) this.monitoring.reportError(error);
      this.scheduleRetry(error);
      this.updateStatus({ failure: classifyFailure(error), download: null });
    } finally {
      this.currentRun = undefined;
    }
  }

  /** Sends at most one batch after the download, so that a long outbox does not hold back other devices' changes. */
  private async runPass(): Promise<void> {
    if (!this.hasCheckedToken && !(await isTokenVerified(this.context)))
      await recoverFromRestore(this.context);
    this.hasCheckedToken = true;
    try {
      // Pulling precedes pushing, so that a document lost by a restore from backup is uploaded before its edits.
      await this.pull();
    } catch (error) {
      // A download that is too large for the connection does not mean that the outbox is.
      if (hasErrorCode(error, 'timeout')) await this.pushBatch();
      throw error;
    }
    await this.pushBatch();
  }

  /** The server answers `notFound` to a request that names an accepted mutation which it has lost. */
  private async recoverOrThrow(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'notFound') || !(await recoverFromRestore(this.context))) throw error;
    this.hasWork = this.isManifestStale = true;
  }

  private async pull(): Promise<void> {
    const changes = this.pendingChanges.splice(0);
    if (!this.isManifestStale) {
      if (await pullChanges(this.context, changes, this.pullOptions)) this.batchSelector.waitingIds.clear();
      return;
    }

    this.isManifestStale = false;
    this.batchSelector.waitingIds.clear();
    this.batchSelector.releaseDeferredMutations();
    await compareManifest(this.context, {
      ...this.pullOptions,
      onProgress: (download) => this.updateStatus({ failure: null, download }),
    });
    this.updateStatus({ download: null });
  }

  private async pushBatch(): Promise<void> {
    if (this.isStopped) return;
    this.mayHaveUnsentMutations = false;
    const outcomes = await pushMutations(this.context, this.batchSelector);
    if (!outcomes) return;
    this.hasWork = this.mayHaveUnsentMutations = true;
    if (outcomes.some(mayHaveChangedAccess)) this.isManifestStale = true;
    const rejectedOutcomes = outcomes.filter(
      (outcome) => outcome.rejection || outcome.rejectedParts.length > 0,
    );
    if (rejectedOutcomes.length > 0) this.rejections.emit(rejectedOutcomes);
  }

  private scheduleRetry(error: unknown): void {
    this.failureCount += 1;
    const retryAfterMs = error instanceof BackendError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    const delayMs = Math.max(
      Math.min(retryAfterMs, MAX_RETRY_AFTER_MS),
      getBackoffDelayMs(this.failureCount),
    );
    const timer = setTimeout(() => {
      this.retry = undefined;
      void this.syncAll();
    }, delayMs);
    this.retry = { timer, isMandatory: retryAfterMs > 0 };
  }

  private cancelRetry(): void {
    clearTimeout(this.retry?.timer);
    this.retry = undefined;
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    const names = Object.keys(changes) as (keyof SyncStatus)[];
    if (names.every((name) => changes[name] === this.status[name])) return;
    this.status = { ...this.status, ...changes };
    this.statusChanges.emit(this.status);
  }
}

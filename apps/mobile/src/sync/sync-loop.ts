import { BackendError } from '../services/backend.ts';
import { createEmitter } from '../services/emitter.ts';
import { getBackoffDelayMs } from './backoff.ts';
import { compareManifest, pullChanges, type DocumentChange } from './pull-documents.ts';
import { pushMutations, type Outcome } from './push-mutations.ts';
import type { SyncContext } from './sync-context.ts';
import { classifyFailure, type SyncStatus } from './sync-status.ts';

function mayHaveChangedAccess({ mutation, rejection }: Outcome): boolean {
  return rejection === 'noAccess' || mutation.name === 'leaveBand' || mutation.name === 'deleteBand';
}

/** Runs all exchanges of one device with the server, one at a time, and retries with backoff. */
export class SyncLoop {
  readonly statusChanges = createEmitter<SyncStatus>();
  /** Emits the mutations of a batch that were rejected whole or in part, after they have been rolled back. */
  readonly rejections = createEmitter<Outcome[]>();
  status: SyncStatus = { failure: null, download: null };

  private readonly context: SyncContext;
  /** Notifications can arrive out of order, so a later change of a document does not replace an earlier one. */
  private readonly pendingChanges: DocumentChange[] = [];
  private isManifestStale = true;
  private hasWork = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private currentRun: Promise<void> | undefined;

  constructor(context: SyncContext) {
    this.context = context;
  }

  /**
   * Sends the outbox and fetches `documentIds`, except those that are stored with their entry of `versions`.
   * During a backoff, both wait for the retry.
   */
  requestSync(documentIds: readonly string[] = [], versions: readonly string[] = []): void {
    this.pendingChanges.push(
      ...documentIds.map((documentId, index) => ({ documentId, version: versions[index] })),
    );
    if (this.retryTimer === undefined) void this.startRun();
  }

  /** Compares the manifest and sends the outbox at once. Resolves when that ends; `status` tells how. */
  syncAll(): Promise<void> {
    this.isManifestStale = true;
    return this.startRun();
  }

  /** Starts no further pass. A request in flight is not awaited, since it can take a whole timeout. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private startRun(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.hasWork = true;
    if (this.isStopped) return Promise.resolve();
    this.currentRun ??= this.runUntilIdle();
    return this.currentRun;
  }

  private async runUntilIdle(): Promise<void> {
    try {
      while (this.hasWork && !this.isStopped) {
        this.hasWork = false;
        await this.runPass();
        this.failureCount = 0;
        this.updateStatus({ failure: null });
      }
    } catch (error) {
      this.scheduleRetry(error);
      this.updateStatus({ failure: classifyFailure(error), download: null });
    } finally {
      this.currentRun = undefined;
    }
  }

  /** Sends at most one batch, so that a long outbox does not hold back other devices' changes. */
  private async runPass(): Promise<void> {
    const changes = this.pendingChanges.splice(0);
    // Pulling precedes pushing, so that a document lost by a restore from backup is uploaded before its edits.
    if (this.isManifestStale) {
      this.isManifestStale = false;
      await compareManifest(this.context, (download) => this.updateStatus({ failure: null, download }));
      this.updateStatus({ download: null });
    } else {
      await pullChanges(this.context, changes);
    }

    if (this.isStopped) return;
    const outcomes = await pushMutations(this.context);
    if (!outcomes) return;
    this.hasWork = true;
    if (outcomes.some(mayHaveChangedAccess)) this.isManifestStale = true;
    const rejectedOutcomes = outcomes.filter(
      (outcome) => outcome.rejection || outcome.rejectedParts.length > 0,
    );
    if (rejectedOutcomes.length > 0) this.rejections.emit(rejectedOutcomes);
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    const retryAfterMs = error instanceof BackendError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    this.retryTimer = setTimeout(
      () => void this.syncAll(),
      Math.max(retryAfterMs, getBackoffDelayMs(this.failureCount)),
    );
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    const status = { ...this.status, ...changes };
    if (status.failure === this.status.failure && status.download === this.status.download) return;
    this.status = status;
    this.statusChanges.emit(status);
  }
}

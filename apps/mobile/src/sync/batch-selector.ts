import {
  buildDocumentId,
  getAddressedDocumentIds,
  getReferencedDocumentIds,
  type Mutation,
} from '@setlist/protocol';
import type { Executor } from '../database/database.ts';
import { readOutboxRows, type OutboxRow } from './outbox.ts';
import { RequestSizeLimit } from './request-size-limit.ts';

/** Well under `LIMITS.requestBytes`, so that a batch can finish on a weak signal. */
const MAX_BATCH_BYTES = 384 * 1024;

/** Returns the ids of the songs that `mutation` may share with a band. */
function listSharedSongIds(mutation: Mutation): string[] {
  switch (mutation.name) {
    case 'addRepertoireEntry':
      return [mutation.songId];
    case 'replaceBandSong':
      return [mutation.replacementId];
    case 'addSetlistItems':
      return mutation.items.flatMap((item) => (item.kind === 'song' ? [item.songId] : []));
    default:
      return [];
  }
}

/** Returns the ids of the songs that the band must already read, or the server rejects `mutation`. */
function listRequiredShareSongIds(mutation: Mutation): string[] {
  switch (mutation.name) {
    case 'createSongSuggestion':
    case 'setSuggestionStatus':
    case 'replaceBandSong':
      return [mutation.songId];
    default:
      return [];
  }
}

/**
 * Chooses the next batch of the outbox, without the mutations that cannot be applied yet:
 *
 * - A deferred one could not be delivered or processed. Later ones that depend on it are deferred with it.
 * - A waiting one lacks its target after a restore from backup. That may last, so nothing is held behind it.
 */
export class BatchSelector {
  readonly byteLimit = new RequestSizeLimit(MAX_BATCH_BYTES);
  readonly waitingIds = new Set<string>();

  private readonly userId: string;
  private readonly deferredIds = new Set<string>();
  /** The documents that deferred mutations change. */
  private readonly blockedDocumentIds = new Set<string>();
  /** The documents that deferred mutations create, to which no other mutation can refer yet. */
  private readonly uncreatedDocumentIds = new Set<string>();
  /** The songs that deferred mutations share, which the band may not read yet. */
  private readonly unsharedSongIds = new Set<string>();

  constructor(userId: string) {
    this.userId = userId;
  }

  get hasDeferredMutations(): boolean {
    return this.deferredIds.size > 0;
  }

  deferMutation(mutation: Mutation): void {
    this.deferredIds.add(mutation.id);
    for (const documentId of getAddressedDocumentIds(mutation, this.userId)) {
      this.blockedDocumentIds.add(documentId);
      if (mutation.name.startsWith('create')) this.uncreatedDocumentIds.add(documentId);
    }
    for (const songId of listSharedSongIds(mutation)) this.unsharedSongIds.add(songId);
    // Text that was written after an unshare must not reach the band.
    if (mutation.name === 'unshareSong')
      this.blockedDocumentIds.add(buildDocumentId('song', mutation.songId));
  }

  releaseDeferredMutations(): void {
    this.deferredIds.clear();
    this.blockedDocumentIds.clear();
    this.uncreatedDocumentIds.clear();
    this.unsharedSongIds.clear();
  }

  /** Returns the next rows to send, bounded by count and bytes. The first is included at any size. */
  async selectBatch(executor: Executor): Promise<OutboxRow[]> {
    const rows = await readOutboxRows(executor, [...this.deferredIds, ...this.waitingIds]);
    const batch: OutboxRow[] = [];
    let batchByteCount = 0;
    for (const row of rows) {
      if (this.dependsOnDeferredMutation(row.mutation)) {
        // It is deferred only once all before it are answered, so that it blocks later mutations only.
        if (batch.length > 0) break;
        this.deferMutation(row.mutation);
        continue;
      }
      batchByteCount += row.byteCount;
      if (batch.length > 0 && batchByteCount > this.byteLimit.size) break;
      batch.push(row);
    }
    return batch.length === 0 && rows.length > 0 ? this.selectBatch(executor) : batch;
  }

  private dependsOnDeferredMutation(mutation: Mutation): boolean {
    return (
      this.hasDeferredMutations &&
      (getAddressedDocumentIds(mutation, this.userId).some((id) => this.blockedDocumentIds.has(id)) ||
        getReferencedDocumentIds(mutation).some((id) => this.uncreatedDocumentIds.has(id)) ||
        listRequiredShareSongIds(mutation).some((id) => this.unsharedSongIds.has(id)))
    );
  }
}

import {
  buildDocumentId,
  buildManifestEtag,
  DOCUMENT_KINDS,
  getDocumentKind,
  LIMITS,
  type DocumentQueryResult,
  type Manifest,
} from '@setlist/protocol';
import { splitIntoChunks } from '../database/chunks.ts';
import { syncState } from '../database/sync-tables.ts';
import { BackendError } from '../services/backend/backend.ts';
import { findLastAcceptedId } from './accepted-mutations.ts';
import { rebuildViews } from './rebuild-views.ts';
import { RequestSizeLimit } from './request-size-limit.ts';
import { readServerDocuments, readStoredManifestJson, storeServerDocuments } from './server-documents.ts';
import type { SyncContext } from './sync-context.ts';

export interface DocumentChange {
  documentId: string;
  /** The document's version after the change, if it is known. */
  version?: string;
}

export interface DownloadProgress {
  downloadedCount: number;
  totalCount: number;
}

export interface PullOptions {
  /** The number of documents in a request. */
  countLimit?: RequestSizeLimit;
  onProgress?: (progress: DownloadProgress) => void;
  /** Is given a turn between two requests, so that a long download does not hold back the outbox. */
  upload?: { isDue(): boolean; sendBatch(): Promise<void> };
}

/** Returns `documentIds` in dependency order, with those of a kind that only a newer server knows last. */
function sortByKind(documentIds: readonly string[]): string[] {
  const kinds = documentIds.map(getDocumentKind);
  return [...DOCUMENT_KINDS, undefined].flatMap((kind) =>
    documentIds.filter((_, index) => kinds[index] === kind),
  );
}

/** Stores `result` and rebuilds its views in one transaction. */
export function storeQueryResult(context: SyncContext, result: DocumentQueryResult): Promise<void> {
  return context.database.write(async (executor) => {
    const { changedIds } = await storeServerDocuments(executor, context, result);
    await rebuildViews(executor, context.userId, changedIds);
  });
}

/**
 * Fetches and stores `documentIds`, one transaction per request, so that screens stay usable meanwhile.
 * Each result is stored while the next one downloads. Rejects if the server has lost an accepted mutation.
 */
export async function pullDocuments(
  context: SyncContext,
  documentIds: readonly string[],
  { countLimit = new RequestSizeLimit(LIMITS.documentsPerQuery), onProgress, upload }: PullOptions = {},
): Promise<void> {
  const { authToken, backend, database, getTime } = context;
  const sortedIds = sortByKind(documentIds);
  let downloadedCount = 0;
  let unstoredResult: DocumentQueryResult | undefined;
  while (downloadedCount < sortedIds.length) {
    onProgress?.({ downloadedCount, totalCount: sortedIds.length });
    if (unstoredResult && upload?.isDue()) {
      // The batch stores newer documents, which this result must not overwrite.
      await storeQueryResult(context, unstoredResult);
      unstoredResult = undefined;
      await upload.sendBatch();
    }
    const chunk = sortedIds.slice(downloadedCount, downloadedCount + countLimit.size);
    const lastAcceptedId = await database.read(findLastAcceptedId);
    [unstoredResult] = await Promise.all([
      countLimit.runRequest(chunk.length, getTime, () =>
        backend.queryDocuments(authToken, chunk, lastAcceptedId ? [lastAcceptedId] : undefined),
      ),
      unstoredResult && storeQueryResult(context, unstoredResult),
    ]);
    downloadedCount += chunk.length;
  }
  if (unstoredResult) await storeQueryResult(context, unstoredResult);
}

/**
 * Pulls the documents of `changes`, except those whose version is stored, as after this device's own edit. Returns
 * whether it pulled any.
 */
export async function pullChanges(
  context: SyncContext,
  changes: readonly DocumentChange[],
  options?: PullOptions,
): Promise<boolean> {
  const documentIds = changes.map((change) => change.documentId);
  const storedDocuments = await context.database.read((executor) =>
    readServerDocuments(executor, documentIds),
  );
  const staleIds = changes
    .filter(({ documentId, version }) => !version || version !== storedDocuments.get(documentId)?.version)
    .map((change) => change.documentId);
  await pullDocuments(context, [...new Set(staleIds)], options);
  return staleIds.length > 0;
}

async function recordFirstSync({ database }: SyncContext): Promise<void> {
  const state = await database.read((executor) => executor.select().from(syncState).get());
  if (state?.hasCompletedFirstSync) return;
  await database.write((executor) => executor.update(syncState).set({ hasCompletedFirstSync: true }));
}

/** Makes the stored documents match the server's manifest, which is downloaded only if they differ from it. */
export async function compareManifest(context: SyncContext, options?: PullOptions): Promise<void> {
  const { authToken, backend, database, hashing, userId } = context;
  const storedJson = await database.read(readStoredManifestJson);
  const storedEtag = buildManifestEtag(await hashing.computeSha256(storedJson));
  const manifest = await backend.fetchManifest(authToken, storedEtag);
  if (manifest) {
    // Any JSON object of strings parses as a manifest, but only the server's lists the user's profile.
    if (!(buildDocumentId('profile', userId) in manifest)) throw new BackendError('offline');

    const storedManifest: Manifest = JSON.parse(storedJson);
    const staleIds = Object.keys(manifest).filter((id) => manifest[id] !== storedManifest[id]);
    const unlistedIds = Object.keys(storedManifest).filter((id) => !(id in manifest));
    const [queriedIds = [], ...otherChunks] = splitIntoChunks(
      sortByKind(unlistedIds),
      LIMITS.documentsPerQuery,
    );
    // Only a query detects a restore from backup, so one precedes the first deletion.
    await pullDocuments(context, queriedIds, { countLimit: options?.countLimit });
    for (const missingIds of otherChunks) await storeQueryResult(context, { documents: [], missingIds });
    await pullDocuments(context, staleIds, options);
  }
  await recordFirstSync(context);
}

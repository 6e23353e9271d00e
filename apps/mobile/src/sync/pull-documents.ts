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
import { BackendError } from '../services/backend.ts';
import { rebuildViews } from './rebuild-views.ts';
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

/** Returns `documentIds` in dependency order, without those of a kind that only a newer server knows. */
function sortByKind(documentIds: readonly string[]): string[] {
  const kinds = documentIds.map(getDocumentKind);
  return DOCUMENT_KINDS.flatMap((kind) => documentIds.filter((_, index) => kinds[index] === kind));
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
 * Each result is stored while the next one downloads.
 */
export async function pullDocuments(
  context: SyncContext,
  documentIds: readonly string[],
  onProgress?: (progress: DownloadProgress) => void,
): Promise<void> {
  const sortedIds = sortByKind(documentIds);
  let downloadedCount = 0;
  let unstoredResult: DocumentQueryResult | undefined;
  for (const chunk of splitIntoChunks(sortedIds, LIMITS.documentsPerQuery)) {
    onProgress?.({ downloadedCount, totalCount: sortedIds.length });
    [unstoredResult] = await Promise.all([
      context.backend.queryDocuments(context.authToken, chunk),
      unstoredResult && storeQueryResult(context, unstoredResult),
    ]);
    downloadedCount += chunk.length;
  }
  if (unstoredResult) await storeQueryResult(context, unstoredResult);
}

/** Pulls the documents of `changes`, except those whose version is stored, as after this device's own edit. */
export async function pullChanges(context: SyncContext, changes: readonly DocumentChange[]): Promise<void> {
  const documentIds = changes.map((change) => change.documentId);
  const storedDocuments = await context.database.read((executor) =>
    readServerDocuments(executor, documentIds),
  );
  const staleIds = changes
    .filter(({ documentId, version }) => !version || version !== storedDocuments.get(documentId)?.version)
    .map((change) => change.documentId);
  await pullDocuments(context, [...new Set(staleIds)]);
}

async function recordFirstSync({ database }: SyncContext): Promise<void> {
  const state = await database.read((executor) => executor.select().from(syncState).get());
  if (state?.hasCompletedFirstSync) return;
  await database.write((executor) => executor.update(syncState).set({ hasCompletedFirstSync: true }));
}

/** Makes the stored documents match the server's manifest, which is downloaded only if they differ from it. */
export async function compareManifest(
  context: SyncContext,
  onProgress?: (progress: DownloadProgress) => void,
): Promise<void> {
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
    for (const missingIds of splitIntoChunks(sortByKind(unlistedIds), LIMITS.documentsPerQuery)) {
      await storeQueryResult(context, { documents: [], missingIds });
    }
    await pullDocuments(context, staleIds, onProgress);
  }
  await recordFirstSync(context);
}

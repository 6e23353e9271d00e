import {
  buildDocumentId,
  DOCUMENT_KINDS,
  getDocumentKind,
  LIMITS,
  type DocumentQueryResult,
} from '@setlist/protocol';
import { splitIntoChunks } from '../database/chunks.ts';
import { syncState } from '../database/sync-tables.ts';
import { BackendError } from '../services/backend.ts';
import { rebuildViews } from './rebuild-views.ts';
import { readStoredVersions, storeServerDocuments } from './server-documents.ts';
import type { SyncContext } from './sync-context.ts';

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

/** Fetches and stores `documentIds`, one transaction per request, so that screens stay usable meanwhile. */
export async function pullDocuments(
  context: SyncContext,
  documentIds: readonly string[],
  onProgress?: (progress: DownloadProgress) => void,
): Promise<void> {
  const sortedIds = sortByKind(documentIds);
  let downloadedCount = 0;
  for (const chunk of splitIntoChunks(sortedIds, LIMITS.documentsPerQuery)) {
    onProgress?.({ downloadedCount, totalCount: sortedIds.length });
    await storeQueryResult(context, await context.backend.queryDocuments(context.authToken, chunk));
    downloadedCount += chunk.length;
  }
}

/** Makes the stored documents match the server's manifest. */
export async function compareManifest(
  context: SyncContext,
  onProgress?: (progress: DownloadProgress) => void,
): Promise<void> {
  const { authToken, backend, database, userId } = context;
  const state = await database.read((executor) => executor.select().from(syncState).get());
  const response = await backend.fetchManifest(authToken, state?.manifestEtag ?? null);
  if (!response) return;
  const { manifest, etag } = response;
  // Any JSON object of strings parses as a manifest, but only the server's lists the user's profile.
  if (!(buildDocumentId('profile', userId) in manifest)) throw new BackendError('offline');

  const storedVersions = await database.read(readStoredVersions);
  const staleIds = Object.keys(manifest).filter((id) => manifest[id] !== storedVersions.get(id));
  const unlistedIds = [...storedVersions.keys()].filter((id) => !(id in manifest));
  for (const missingIds of splitIntoChunks(sortByKind(unlistedIds), LIMITS.documentsPerQuery)) {
    await storeQueryResult(context, { documents: [], missingIds });
  }
  await pullDocuments(context, staleIds, onProgress);
  await database.write(async (executor) => {
    // A document may have changed since the manifest, or be retained. A restore from backup can bring this
    // manifest back, and a 304 would then hide the difference.
    const versions = await readStoredVersions(executor);
    const isMatch = sortByKind([...staleIds, ...unlistedIds]).every(
      (id) => versions.get(id) === manifest[id],
    );
    await executor
      .update(syncState)
      .set({ manifestEtag: isMatch ? etag : null, hasCompletedFirstSync: true });
  });
}

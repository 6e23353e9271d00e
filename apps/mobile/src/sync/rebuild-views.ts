import {
  DOCUMENT_KINDS,
  getDocumentKey,
  getDocumentKind,
  replayMutations,
  type DocumentKind,
  type SyncDocument,
} from '@setlist/protocol';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Executor } from '../database/database.ts';
import { profiles } from '../database/view-tables.ts';
import { readPendingMutations } from './outbox.ts';
import { readServerDocuments } from './server-documents.ts';
import { writeViews } from './views/view-writers.ts';

const DOCUMENTS_PER_CHUNK = 200;

async function readDisplayName(executor: Executor): Promise<string> {
  const profile = await executor.select({ displayName: profiles.displayName }).from(profiles).get();
  return profile?.displayName ?? '';
}

async function rebuildViewsOfKind(
  executor: Executor,
  userId: string,
  kind: DocumentKind,
  documentIds: string[],
  loadedDocuments?: Map<string, SyncDocument>,
): Promise<void> {
  // Only the reducer of a band reads the author's name.
  const author = { userId, displayName: kind === 'band' ? await readDisplayName(executor) : '' };
  const [documents, pendingMutations] = await Promise.all([
    loadedDocuments ?? readServerDocuments(executor, documentIds),
    readPendingMutations(executor, documentIds),
  ]);
  const views = documentIds.flatMap((documentId) => {
    const document = documents.get(documentId);
    const mutations = pendingMutations.get(documentId) ?? [];
    const content = replayMutations(kind, document?.content, mutations, author, documentId);
    const updatedAt = Math.max(document?.updatedAt ?? 0, mutations.at(-1)?.createdAt ?? 0);
    return content ? [{ ...content, updatedAt }] : [];
  });
  await writeViews(kind, { executor, userId, keys: documentIds.map(getDocumentKey) }, views);
}

/**
 * Rewrites the view rows of `documentIds` from the server's documents and their pending mutations. A caller that has
 * read those documents passes them as `loadedDocuments`.
 */
export async function rebuildViews(
  executor: Executor,
  userId: string,
  documentIds: readonly string[],
  loadedDocuments?: Map<string, SyncDocument>,
): Promise<void> {
  const uniqueIds = [...new Set(documentIds)];
  for (const kind of DOCUMENT_KINDS) {
    const idsOfKind = uniqueIds.filter((documentId) => getDocumentKind(documentId) === kind);
    for (const chunk of splitIntoChunks(idsOfKind, DOCUMENTS_PER_CHUNK))
      await rebuildViewsOfKind(executor, userId, kind, chunk, loadedDocuments);
  }
}

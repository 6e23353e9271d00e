import {
  DOCUMENT_KINDS,
  getDocumentKey,
  getDocumentKind,
  replayMutations,
  type Author,
  type DocumentKind,
} from '@setlist/protocol';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Executor } from '../database/database.ts';
import { profiles } from '../database/view-tables.ts';
import { readPendingMutations } from './outbox.ts';
import { readServerDocuments } from './server-documents.ts';
import { writeViews } from './view-writers.ts';

const DOCUMENTS_PER_CHUNK = 200;

async function rebuildViewsOfKind(
  executor: Executor,
  author: Author,
  kind: DocumentKind,
  documentIds: string[],
): Promise<void> {
  const documents = await readServerDocuments(executor, documentIds);
  const pendingMutations = await readPendingMutations(executor, documentIds);
  const views = documentIds.flatMap((documentId) => {
    const document = documents.get(documentId);
    const mutations = pendingMutations.get(documentId) ?? [];
    const content = replayMutations(kind, document?.content, mutations, author);
    const updatedAt = Math.max(document?.updatedAt ?? 0, mutations.at(-1)?.createdAt ?? 0);
    return content ? [{ ...content, updatedAt }] : [];
  });
  await writeViews(kind, { executor, userId: author.userId, keys: documentIds.map(getDocumentKey) }, views);
}

/** Rewrites the view rows of `documentIds` from the server's documents and their pending mutations. */
export async function rebuildViews(
  executor: Executor,
  userId: string,
  documentIds: readonly string[],
): Promise<void> {
  const profile = await executor.select({ displayName: profiles.displayName }).from(profiles).get();
  const author = { userId, displayName: profile?.displayName ?? '' };
  const uniqueIds = [...new Set(documentIds)];
  for (const kind of DOCUMENT_KINDS) {
    const idsOfKind = uniqueIds.filter((documentId) => getDocumentKind(documentId) === kind);
    for (const chunk of splitIntoChunks(idsOfKind, DOCUMENTS_PER_CHUNK))
      await rebuildViewsOfKind(executor, author, kind, chunk);
  }
}

import {
  documentSchema,
  isOwnDocument,
  isRolledBack,
  parseDocuments,
  type DocumentQueryResult,
  type SyncDocument,
} from '@setlist/protocol';
import { sql } from 'drizzle-orm';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Executor } from '../database/database.ts';
import { isInList, prepareDelete, prepareSelect, prepareUpsert } from '../database/prepared-statements.ts';
import { serverDocuments, unreadableDocuments } from '../database/sync-tables.ts';
import { appendMutations, readPendingMutations } from './outbox.ts';
import type { SyncContext } from './sync-context.ts';

const DOCUMENTS_PER_CHUNK = 200;

const selectDocuments = prepareSelect((executor) =>
  executor.select().from(serverDocuments).where(isInList(serverDocuments.documentId)),
);
const upsertDocuments = prepareUpsert(serverDocuments, serverDocuments.documentId);
const deleteDocuments = prepareDelete(serverDocuments, serverDocuments.documentId);
const deleteUnreadableDocuments = prepareDelete(unreadableDocuments, unreadableDocuments.documentId);

function buildDocumentRow<Document extends { documentId: string; version: string }>(
  document: Document,
): { documentId: string; version: string; document: Document } {
  return { documentId: document.documentId, version: document.version, document };
}

export async function readServerDocuments(
  executor: Executor,
  documentIds: string[],
): Promise<Map<string, SyncDocument>> {
  const rows = await selectDocuments(executor, documentIds);
  return new Map(rows.map((row) => [row.documentId, { ...row.document, version: row.version }]));
}

/** Passes each stored document through the current schema, and adopts the unreadable ones that it now accepts. */
export async function parseStoredDocuments(executor: Executor): Promise<void> {
  const idRows = await executor.select({ documentId: serverDocuments.documentId }).from(serverDocuments);
  const storedIds = idRows.map((row) => row.documentId);
  for (const documentIds of splitIntoChunks(storedIds, DOCUMENTS_PER_CHUNK)) {
    const rows = await selectDocuments(executor, documentIds);
    await upsertDocuments(
      executor,
      rows.map((row) => ({ ...row, document: documentSchema.safeParse(row.document).data ?? row.document })),
    );
  }

  const unreadableRows = await executor.select().from(unreadableDocuments);
  const { documents } = parseDocuments(unreadableRows.map((row) => row.document));
  await upsertDocuments(executor, documents.map(buildDocumentRow));
  await deleteUnreadableDocuments(
    executor,
    documents.map((document) => document.documentId),
  );
}

/** Returns the manifest of the stored documents, in the JSON form that `buildManifestEtag` describes. */
export async function readStoredManifestJson(executor: Executor): Promise<string> {
  const { documentId, version } = serverDocuments;
  const [json] = await executor.get<[string]>(
    sql`select json_group_object(${documentId}, ${version} order by ${documentId}) from ${serverDocuments}`,
  );
  return json;
}

/** Appends an upload for each of `documents` unless the outbox has one of the same version. */
async function queueUploads(
  executor: Executor,
  context: SyncContext,
  documents: SyncDocument[],
): Promise<void> {
  if (documents.length === 0) return;
  const pendingMutations = await readPendingMutations(
    executor,
    documents.map((document) => document.documentId),
  );
  const isQueued = ({ documentId, version }: SyncDocument): boolean =>
    (pendingMutations.get(documentId) ?? []).some(
      (mutation) => mutation.name === 'uploadDocument' && mutation.document.version === version,
    );
  const uploads = documents
    .filter((document) => !isQueued(document))
    .map((document) => ({ name: 'uploadDocument', document }) as const);
  await appendMutations(executor, context, uploads);
}

/**
 * Stores the documents of `result` and deletes its missing ones. An own document that the server lost in a
 * restore from backup is uploaded, and is retained unless the server's copy is newer.
 */
export async function storeServerDocuments(
  executor: Executor,
  context: SyncContext,
  result: DocumentQueryResult,
): Promise<{ changedIds: string[]; retainedIds: string[] }> {
  const receivedDocuments = new Map(result.documents.map((document) => [document.documentId, document]));
  const documentIds = [...receivedDocuments.keys(), ...result.missingIds];
  const storedDocuments = await readServerDocuments(executor, documentIds);

  const rolledBackDocuments = [...storedDocuments.values()].filter(
    (stored) =>
      isOwnDocument(stored, context.userId) && isRolledBack(stored, receivedDocuments.get(stored.documentId)),
  );
  await queueUploads(executor, context, rolledBackDocuments);
  const retainedIds = rolledBackDocuments
    .filter((stored) => stored.updatedAt > (receivedDocuments.get(stored.documentId)?.updatedAt ?? -1))
    .map((stored) => stored.documentId);

  const changedIds = documentIds.filter(
    (id) =>
      storedDocuments.get(id)?.version !== receivedDocuments.get(id)?.version && !retainedIds.includes(id),
  );
  const deletedIds = changedIds.filter((id) => !receivedDocuments.has(id));
  const rows = changedIds.flatMap((id) => receivedDocuments.get(id) ?? []).map(buildDocumentRow);
  await deleteDocuments(executor, deletedIds);
  await upsertDocuments(executor, rows);
  return { changedIds, retainedIds };
}

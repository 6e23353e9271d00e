import {
  documentSchema,
  getDocumentKey,
  getDocumentKind,
  isOwnDocument,
  isLostByServer,
  isSheetLostByServer,
  parseDocuments,
  type DocumentQueryResult,
  type SyncDocument,
} from '@setlist/protocol';
import { like, sql } from 'drizzle-orm';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Executor } from '../database/database.ts';
import { isInList, prepareDelete, prepareSelect, prepareUpsert } from '../database/prepared-statements.ts';
import { serverDocuments, unreadableDocuments } from '../database/sync-tables.ts';
import { keepErasedTitles } from './document-names.ts';
import { appendMutations, readPendingMutations } from './outbox.ts';
import { deleteKeptSuggestions, keepOrphanedSuggestions } from './rejections/orphaned-suggestions.ts';
import type { SyncContext } from './sync-context.ts';

const DOCUMENTS_PER_CHUNK = 200;

const selectDocuments = prepareSelect((executor) =>
  executor.select().from(serverDocuments).where(isInList(serverDocuments.documentId)),
);
const upsertDocuments = prepareUpsert(serverDocuments, serverDocuments.documentId);
const deleteDocuments = prepareDelete(serverDocuments, serverDocuments.documentId);
const upsertUnreadableDocuments = prepareUpsert(unreadableDocuments, unreadableDocuments.documentId);
const selectUnreadableIds = prepareSelect((executor) =>
  executor
    .select({ documentId: unreadableDocuments.documentId })
    .from(unreadableDocuments)
    .where(isInList(unreadableDocuments.documentId)),
);
const deleteUnreadableDocuments = prepareDelete(unreadableDocuments, unreadableDocuments.documentId);

function buildDocumentRow<Document extends { documentId: string; version: string }>(
  document: Document,
): { documentId: string; version: string; document: Document } {
  return { documentId: document.documentId, version: document.version, document };
}

export function writeDocuments(executor: Executor, documents: readonly SyncDocument[]): Promise<void> {
  return upsertDocuments(executor, documents.map(buildDocumentRow));
}

export async function readServerDocuments(
  executor: Executor,
  documentIds: string[],
): Promise<Map<string, SyncDocument>> {
  const rows = await selectDocuments(executor, documentIds);
  return new Map(rows.map((row) => [row.documentId, { ...row.document, version: row.version }]));
}

export async function readBandsWithReceipts(executor: Executor): Promise<SyncDocument[]> {
  const rows = await executor
    .select()
    .from(serverDocuments)
    .where(like(serverDocuments.documentId, 'band:%'));
  return rows
    .map((row) => row.document)
    .filter((band) => band.kind === 'band' && band.content.membershipReceipt);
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
  await writeDocuments(executor, documents);
  await deleteUnreadableDocuments(
    executor,
    documents.map((document) => document.documentId),
  );
}

/** Returns the manifest of the stored documents, in the JSON form that `buildManifestEtag` describes. */
export async function readStoredManifestJson(executor: Executor): Promise<string> {
  const [json] = await executor.get<[string]>(sql`
    select json_group_object(document_id, version order by document_id) from (
      select document_id, version from ${serverDocuments}
      where document_id not in (select document_id from ${unreadableDocuments})
      union all
      select document_id, version from ${unreadableDocuments})`);
  return json;
}

/** Appends an upload for each of `documents` unless the outbox has one of the same version. */
export async function queueUploads(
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

/** Keeps the unreadable documents of `result`, and forgets earlier ones that `answeredIds` replace. */
async function storeUnreadableDocuments(
  executor: Executor,
  result: DocumentQueryResult,
  answeredIds: string[],
): Promise<void> {
  const replacedRows = await selectUnreadableIds(executor, answeredIds);
  await deleteUnreadableDocuments(
    executor,
    replacedRows.map((row) => row.documentId),
  );
  await upsertUnreadableDocuments(executor, (result.unreadableDocuments ?? []).map(buildDocumentRow));
}

function listSuggestionIds(documentIds: string[]): string[] {
  return documentIds.filter((id) => getDocumentKind(id) === 'songSuggestion').map(getDocumentKey);
}

/**
 * Stores the documents of `result` and deletes its missing ones. An own document that the server lost in a
 * restore from backup is retained and uploaded instead. So that no text depends on its author's phone alone, a song
 * whose sheet the server lacks is uploaded too.
 */
export async function storeServerDocuments(
  executor: Executor,
  context: SyncContext,
  result: DocumentQueryResult,
): Promise<{ changedIds: string[]; retainedIds: string[] }> {
  const receivedDocuments = new Map(result.documents.map((document) => [document.documentId, document]));
  const documentIds = [...receivedDocuments.keys(), ...result.missingIds];
  const storedDocuments = await readServerDocuments(executor, documentIds);
  await storeUnreadableDocuments(executor, result, documentIds);

  const ownDocuments = [...storedDocuments.values()].filter((stored) =>
    isOwnDocument(stored, context.userId),
  );
  const retainedIds = ownDocuments
    .filter((stored) => isLostByServer(stored, receivedDocuments.get(stored.documentId)))
    .map((stored) => stored.documentId);
  const uploads = ownDocuments.filter(
    (stored) =>
      retainedIds.includes(stored.documentId) ||
      isSheetLostByServer(stored, receivedDocuments.get(stored.documentId)),
  );
  await queueUploads(executor, context, uploads);

  const changedIds = documentIds.filter(
    (id) =>
      storedDocuments.get(id)?.version !== receivedDocuments.get(id)?.version && !retainedIds.includes(id),
  );
  const deletedIds = changedIds.filter((id) => !receivedDocuments.has(id));
  const rows = changedIds.flatMap((id) => receivedDocuments.get(id) ?? []).map(buildDocumentRow);
  await keepErasedTitles(executor, storedDocuments, result.documents);
  await keepOrphanedSuggestions(executor, context.userId, listSuggestionIds(deletedIds));
  await deleteKeptSuggestions(executor, listSuggestionIds([...receivedDocuments.keys()]));
  await deleteDocuments(executor, deletedIds);
  await upsertDocuments(executor, rows);
  return { changedIds, retainedIds };
}

import { DOCUMENT_KINDS, getDocumentKind, idSchema } from '@setlist/protocol';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

import { readableDocuments } from '../database/access-views.ts';
import type { Executor } from '../database/database.ts';

const { userId: readerId, kind, documentId, lookupId, version, sharedSongId } = readableDocuments;

export interface DocumentReader {
  readerId: string;
  documentId: string;
  version: string;
}

/** Matches a superset of `documentIds`: the repertoire entries of one song share a lookup id. */
function matchLookupIds(documentIds: string[]): SQL {
  const conditions = DOCUMENT_KINDS.map((documentKind) => {
    const uuids = documentIds
      .filter((id) => getDocumentKind(id) === documentKind)
      .map((id) => id.slice(id.lastIndexOf(':') + 1))
      .filter((uuid) => idSchema.safeParse(uuid).success);
    return uuids.length > 0 ? and(eq(kind, documentKind), inArray(lookupId, uuids)) : undefined;
  });
  return or(...conditions) ?? sql`false`;
}

/** Returns those of `documentIds` that exist and that `userId` may read. An id may be any text. */
export async function findReadableIds(
  executor: Executor,
  userId: string,
  documentIds: string[],
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ documentId })
    .from(readableDocuments)
    .where(and(eq(readerId, userId), matchLookupIds(documentIds)));
  return rows.map((row) => row.documentId).filter((id) => documentIds.includes(id));
}

export async function findReaders(executor: Executor, documentIds: Set<string>): Promise<DocumentReader[]> {
  const rows = await executor
    .selectDistinct({ readerId, documentId, version })
    .from(readableDocuments)
    .where(matchLookupIds([...documentIds]));
  return rows.filter((row) => documentIds.has(row.documentId));
}

/** Returns the documents that are readable because one of `songIds` is shared, each with every such reader. */
export async function findReadersOfSharedSongs(
  executor: Executor,
  songIds: Set<string>,
): Promise<DocumentReader[]> {
  if (songIds.size === 0) return [];
  return executor
    .selectDistinct({ readerId, documentId, version })
    .from(readableDocuments)
    .where(inArray(sharedSongId, [...songIds]));
}

/** The form that `buildManifestEtag` describes. `json_object_agg` would add spaces. No id or version needs escaping. */
const MANIFEST_JSON = sql<string>`
  '{' || string_agg('"' || document_id || '":"' || version || '"', ',' order by document_id collate "C") || '}'`;

export async function loadManifestJson(executor: Executor, userId: string): Promise<string> {
  const manifest = executor
    .selectDistinct({ documentId, version })
    .from(readableDocuments)
    .where(eq(readerId, userId))
    .as('manifest');
  const [row] = await executor.select({ json: MANIFEST_JSON }).from(manifest);
  if (!row) throw new TypeError('aggregate query returned no row');
  return row.json;
}

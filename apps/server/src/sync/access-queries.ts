import { idSchema } from '@setlist/protocol';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { readableDocuments } from '../database/access-views.ts';
import type { Executor } from '../database/database.ts';

const { userId: readerId, documentId, lookupId, version, sharedSongId } = readableDocuments;

export interface DocumentReader {
  readerId: string;
  documentId: string;
  version: string;
}

/** Matches a superset of `documentIds`: a song, its note and its repertoire entries share a lookup id. */
function matchLookupIds(documentIds: string[]): SQL {
  const uuids = documentIds.map((id) => id.slice(id.lastIndexOf(':') + 1));
  return inArray(
    lookupId,
    uuids.filter((uuid) => idSchema.safeParse(uuid).success),
  );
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

async function aggregateManifest(executor: Executor, userId: string, aggregate: SQL): Promise<string> {
  const manifest = executor
    .selectDistinct({ documentId, version })
    .from(readableDocuments)
    .where(eq(readerId, userId))
    .as('manifest');
  const [row] = await executor.select({ value: sql<string>`(${aggregate})::text` }).from(manifest);
  if (!row) throw new TypeError('aggregate query returned no row');
  return row.value;
}

/** The form that `buildManifestEtag` describes. `json_object_agg` would add spaces. No id or version needs escaping. */
const MANIFEST_JSON = sql`
  '{' || string_agg('"' || document_id || '":"' || version || '"', ',' order by document_id collate "C") || '}'`;

export function computeManifestSha256(executor: Executor, userId: string): Promise<string> {
  return aggregateManifest(
    executor,
    userId,
    sql`encode(sha256(convert_to(${MANIFEST_JSON}, 'UTF8')), 'hex')`,
  );
}

export function loadManifestJson(executor: Executor, userId: string): Promise<string> {
  return aggregateManifest(executor, userId, MANIFEST_JSON);
}

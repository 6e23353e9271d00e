import {
  DOCUMENT_KINDS,
  getDocumentKey,
  getDocumentKind,
  type DocumentQuery,
  type DocumentQueryResult,
  type SyncDocument,
} from '@setlist/protocol';

import { requireUser } from '../account/current-user.ts';
import { runTransaction, type Database, type Executor } from '../database/database.ts';
import { findRestoreTime } from '../restore/restore-queries.ts';
import type { Services } from '../services.ts';
import { findReadableIds } from './access-queries.ts';
import { KIND_HANDLERS } from './document-kinds.ts';
import { requireAcceptedMutations } from './result-queries.ts';

/** Runs `read` on one snapshot, so that access, versions and content agree. */
export function readSnapshot<Result>(
  database: Database,
  userId: string,
  read: (snapshot: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(
    database,
    async (snapshot) => {
      await requireUser(snapshot, userId);
      return read(snapshot);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** A document that `userId` may not read is reported like one that does not exist. */
export function queryDocuments(
  { database, authSecret }: Services,
  userId: string,
  { documentIds, acceptedMutationIds = [] }: DocumentQuery,
): Promise<DocumentQueryResult> {
  return readSnapshot(database, userId, async (snapshot) => {
    await requireAcceptedMutations(snapshot, userId, acceptedMutationIds);
    const readableIds = await findReadableIds(snapshot, userId, documentIds);
    const documents: SyncDocument[] = [];
    for (const kind of DOCUMENT_KINDS) {
      const keys = readableIds.filter((id) => getDocumentKind(id) === kind).map(getDocumentKey);
      if (keys.length > 0)
        documents.push(...(await KIND_HANDLERS[kind].load(snapshot, keys, userId, authSecret)));
    }
    const restoredAt = (await findRestoreTime(snapshot)) || undefined;
    return {
      documents: documents.map((document) => ({ ...document, restoredAt })),
      missingIds: documentIds.filter((id) => !readableIds.includes(id)),
    };
  });
}

import { getDocumentKind, type ServerMessage } from '@setlist/protocol';

import type { Executor } from '../database/database.ts';
import type { Services } from '../services.ts';
import { findReaders } from '../sync/access-queries.ts';
import type { ChangeSet } from '../sync/change-set.ts';
import { buildMessageEvents, publishEvents, type LiveEvent } from './live-events.ts';

/** A user with more changed documents gets `manifestChanged`. 50 ids and versions take up to 5,400 bytes. */
export const MAX_DOCUMENT_IDS_PER_MESSAGE = 50;

function buildChangeMessage(documents: { documentId: string; version: string }[]): ServerMessage {
  if (documents.length > MAX_DOCUMENT_IDS_PER_MESSAGE) return { type: 'manifestChanged', isLargeBatch: true };
  return {
    type: 'documentsChanged',
    documentIds: documents.map(({ documentId }) => documentId),
    versions: documents.map(({ version }) => version),
  };
}

async function buildChangeEvents(
  executor: Executor,
  authorId: string,
  changeSet: ChangeSet,
): Promise<LiveEvent[]> {
  const readers = await findReaders(executor, changeSet.documentIds);
  // Every user's note on a song has the same document id, and only the author's note changed.
  const recipients = readers.filter(
    ({ readerId, documentId }) => readerId === authorId || getDocumentKind(documentId) !== 'songNote',
  );

  const { accessChangedUserIds } = changeSet;
  const events = [...Map.groupBy(recipients, ({ readerId }) => readerId)]
    .filter(([userId]) => !accessChangedUserIds.has(userId))
    .flatMap(([userId, documents]) => buildMessageEvents([userId], buildChangeMessage(documents)));
  return [...events, ...buildMessageEvents([...accessChangedUserIds], { type: 'manifestChanged' })];
}

/** Notifies the users who can read the changes that `authorId` has just committed. It never throws. */
export async function publishChangeSet(
  services: Services,
  authorId: string,
  changeSet: ChangeSet,
): Promise<void> {
  try {
    await publishEvents(services, await buildChangeEvents(services.database, authorId, changeSet));
  } catch (error) {
    services.log.error({ err: error }, 'finding the readers of changed documents failed');
  }
}

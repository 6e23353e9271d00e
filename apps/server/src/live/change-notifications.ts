import { getDocumentKind, type ServerMessage } from '@setlist/protocol';

import type { Executor } from '../database/database.ts';
import type { WriteServices } from '../services.ts';
import { findReaders, findReadersOfSharedSongs, type DocumentReader } from '../sync/access-queries.ts';
import type { ChangeSet } from '../sync/change-set.ts';
import { buildMessageEvents, publishEvents, splitIntoChunks, type LiveEvent } from './live-events.ts';

/** A user with more changed documents gets `manifestChanged`. 50 ids and versions take up to 5,400 bytes. */
export const MAX_DOCUMENT_IDS_PER_MESSAGE = 50;

/** Returns the messages for one reader. The documents of newly shared songs may take several. */
function buildChangeMessages(changed: DocumentReader[], shared: DocumentReader[]): ServerMessage[] {
  if (changed.length > MAX_DOCUMENT_IDS_PER_MESSAGE) return [{ type: 'manifestChanged', isLargeBatch: true }];
  const versions = new Map([...changed, ...shared].map(({ documentId, version }) => [documentId, version]));
  return splitIntoChunks([...versions], MAX_DOCUMENT_IDS_PER_MESSAGE).map((entries) => ({
    type: 'documentsChanged',
    documentIds: entries.map(([documentId]) => documentId),
    versions: entries.map(([, version]) => version),
  }));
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

  // Sharing changes an entry or a setlist, so each member who gains access is among the recipients.
  const sharedByReaderId = Map.groupBy(
    await findReadersOfSharedSongs(executor, changeSet.sharedSongIds),
    ({ readerId }) => readerId,
  );

  const { accessChangedUserIds } = changeSet;
  const events = [...Map.groupBy(recipients, ({ readerId }) => readerId)]
    .filter(([userId]) => !accessChangedUserIds.has(userId))
    .flatMap(([userId, documents]) =>
      buildChangeMessages(documents, sharedByReaderId.get(userId) ?? []).flatMap((message) =>
        buildMessageEvents([userId], message),
      ),
    );
  return [...events, ...buildMessageEvents([...accessChangedUserIds], { type: 'manifestChanged' })];
}

/** Notifies the users who can read the changes that `authorId` has just committed. It never throws. */
export async function publishChangeSet(
  services: WriteServices,
  authorId: string,
  changeSet: ChangeSet,
): Promise<void> {
  try {
    await publishEvents(services, await buildChangeEvents(services.database, authorId, changeSet));
  } catch (error) {
    services.log.error({ err: error }, 'finding the readers of changed documents failed');
  }
}

import {
  buildDocumentId,
  getAddressedDocumentIds,
  getDocumentKind,
  mutationSchema,
  replayMutations,
  type MutationInput,
  type Profile,
  type SyncDocument,
} from '@setlist/protocol';

import type { Executor } from '../database/database.ts';
import { syncState } from '../database/sync-tables.ts';
import { profiles } from '../database/view-tables.ts';
import type { Monitoring } from '../services/monitoring/monitoring.ts';
import { LedSessionStore } from './led-session-store.ts';
import { LiveChannel } from './live-channel.ts';
import { rebuildViews } from './rebuild-views.ts';
import { readServerDocuments, writeDocuments } from './server-documents.ts';
import type { SyncClient } from './sync-client.ts';
import type { SyncContext } from './sync-context.ts';
import { SyncLoop } from './sync-loop.ts';

const LOCAL_VERSION = 'local';

async function storeDocuments(
  executor: Executor,
  userId: string,
  documents: Map<string, SyncDocument>,
): Promise<void> {
  await writeDocuments(executor, [...documents.values()]);
  await rebuildViews(executor, userId, [...documents.keys()], documents);
}

/** Applies `inputs` to the stored documents, all or nothing. The outbox stays empty, so no commit replays another. */
function applyMutations(context: SyncContext, inputs: readonly MutationInput[]): Promise<void> {
  const { database, getTime, ids, userId } = context;
  return database.write(async (executor) => {
    const documentIds = inputs.flatMap((input) => getAddressedDocumentIds(input, userId));
    const documents = await readServerDocuments(executor, documentIds);
    const author = { userId, displayName: '' };
    const updatedAt = getTime();
    for (const input of inputs) {
      const mutation = mutationSchema.parse({ ...input, id: ids.createId(), createdAt: updatedAt });
      for (const documentId of getAddressedDocumentIds(mutation, userId)) {
        const kind = getDocumentKind(documentId);
        const storedContent = documents.get(documentId)?.content;
        const content = kind && replayMutations(kind, storedContent, [mutation], author, documentId);
        if (!content) continue;
        const document = { documentId, version: LOCAL_VERSION, updatedAt, kind, content };
        documents.set(documentId, document as SyncDocument);
      }
    }
    await storeDocuments(executor, userId, documents);
  });
}

/** Gives a new file what a first sync would: a profile, and the flag that nothing remains to download. */
function initializeFile({ database, getTime, userId }: SyncContext): Promise<void> {
  return database.write(async (executor) => {
    if ((await executor.$count(profiles)) > 0) return;
    const content: Profile = {
      id: userId,
      createdAt: getTime(),
      displayName: '',
      locale: 'system',
      theme: 'system',
      preferFlats: false,
      formerBandShares: [],
    };
    const documentId = buildDocumentId('profile', userId);
    const profile: SyncDocument = {
      documentId,
      version: LOCAL_VERSION,
      updatedAt: 0,
      kind: 'profile',
      content,
    };
    await storeDocuments(executor, userId, new Map([[documentId, profile]]));
    await executor.update(syncState).set({ hasCompletedFirstSync: true });
  });
}

/** Returns the client of a library with no account. Its loop is stopped and its channel never connects. */
export async function openLocalClient(context: SyncContext, monitoring: Monitoring): Promise<SyncClient> {
  await initializeFile(context);
  const loop = new SyncLoop(context, monitoring);
  loop.stop();
  const liveChannel = new LiveChannel(context.backend, context.authToken);
  return {
    loop,
    liveChannel,
    ledSessions: new LedSessionStore(liveChannel),
    commitMutations: (inputs) => applyMutations(context, inputs),
    stop: () => loop.stop(),
  };
}

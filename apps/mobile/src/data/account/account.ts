import type { Credential, MutationInput, SyncDocument } from '@setlist/protocol';
import type { QueryClient } from '@tanstack/react-query';
import type { Database } from '../../database/database.ts';
import { loadLocalValueStore, type LocalValueStore } from '../../database/local-value-store.ts';
import type { Services } from '../../services/services.ts';
import { PageFiles } from '../../sync/attachments/page-files.ts';
import type { PageQueue } from '../../sync/attachments/page-queue.ts';
import { startPageQueue } from '../../sync/attachments/start-page-queue.ts';
import { commitMutations } from '../../sync/commit-mutations.ts';
import { openLocalClient } from '../../sync/local-client.ts';
import { storeQueryResult } from '../../sync/pull-documents.ts';
import { startSyncClient, type SyncClient } from '../../sync/sync-client.ts';
import { openSyncedDatabase } from '../../sync/upgrade-stored-data.ts';
import { LOCAL_CREDENTIAL } from '../local-library/library-record.ts';
import { resumeMoveOrReadOffer, type LibraryOffer } from '../local-library/move-library.ts';
import { createQueryClient } from '../query-client.ts';
import { findDeletedAccount, recordUserId, type DeletedAccount } from './deleted-account.ts';
import { subscribeToServerFeatures } from './server-features.ts';

/** Everything that belongs to the signed-in user. Nothing in it is shared with the phone's next user. */
export interface Account extends Credential {
  /** Differs each time that an account is opened. */
  instanceId: string;
  /** True for the library with no account, whose `email` and `authToken` are empty. */
  isLocal: boolean;
  database: Database;
  localValues: LocalValueStore;
  pageFiles: PageFiles;
  pageQueue: PageQueue;
  queryClient: QueryClient;
  sync: SyncClient;
  /** The previous account of the same address, until the user discards this phone's copy of it. */
  deletedAccount: DeletedAccount | undefined;
  /** The library with no account, until the user moves it into this account or declines. */
  libraryOffer: LibraryOffer | undefined;
}

/** Opens the user's database, stores `signInData` in it and starts syncing. It needs no network. */
export async function openAccount(
  services: Services,
  credential: Credential,
  signInData?: { profile: SyncDocument; mutations: MutationInput[] },
): Promise<Account> {
  const { backend, hashing, ids, sqlite } = services;
  const isLocal = credential.userId === LOCAL_CREDENTIAL.userId;
  const deletedAccount = isLocal ? undefined : await findDeletedAccount(services, credential);
  if (!isLocal && !deletedAccount) await recordUserId(services, credential);
  const database = await openSyncedDatabase(sqlite, credential.userId);
  const context = { ...credential, isLocal, backend, database, hashing, ids, getTime: () => Date.now() };
  try {
    if (signInData) {
      await storeQueryResult(context, { documents: [signInData.profile], missingIds: [] });
      await commitMutations(context, signInData.mutations);
    }
    const libraryOffer = isLocal ? undefined : await resumeMoveOrReadOffer(services, context);
    const localValues = await loadLocalValueStore(database);
    const pageFiles = new PageFiles(context, services.pageStore.openDirectory(credential.userId));
    const sync = isLocal
      ? await openLocalClient(context, services.monitoring)
      : startSyncClient(context, services);
    subscribeToServerFeatures(sync.liveChannel, localValues, services.monitoring);
    return {
      ...credential,
      instanceId: ids.createId(),
      isLocal,
      deletedAccount,
      libraryOffer,
      database,
      localValues,
      pageFiles,
      pageQueue: startPageQueue(context, pageFiles, sync.liveChannel, services),
      queryClient: createQueryClient(database),
      sync,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

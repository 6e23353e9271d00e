import { randomUUID } from 'node:crypto';
import { buildDocumentId, type MutationInput } from '@setlist/protocol';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createAccountStore } from '../src/data/account/account-store.ts';
import { buildProfile } from './builders.ts';
import { createFakeServices } from './fake-services.ts';

/** Returns a phone whose library with no account is open, and `server`, an account that it can sign in to. */
export async function createLocalPhone({ displayName = 'Ana' } = {}) {
  const services = createFakeServices();
  const server = services.backend.createAccount(
    'ana@example.com',
    buildProfile({ id: randomUUID(), displayName }),
  );
  const store = createAccountStore(services);
  await store.openLocalLibrary();

  function getAccount() {
    const state = store.getState();
    if (state.status !== 'signedIn') throw new Error(`Expected status signedIn, received ${state.status}`);
    return state.account;
  }

  return {
    services,
    server,
    store,
    getAccount,
    commitMutations: (...inputs: MutationInput[]) => getAccount().sync.commitMutations(inputs),
    readRows: <Table extends SQLiteTable>(table: Table) =>
      getAccount().database.read((executor) => executor.select().from(table)),
    signIn: (language?: 'en' | 'pt') =>
      store.signIn(
        {
          credential: services.backend.createCredential(server),
          profile: server.getDocument(buildDocumentId('profile', server.userId))!,
        },
        language,
      ),
    async syncAll() {
      await getAccount().sync.loop.syncAll();
      await getAccount().pageQueue.retryAll();
    },
  };
}

import { randomUUID } from 'node:crypto';
import { buildDocumentId, type MutationInput } from '@setlist/protocol';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createAccountStore, type AccountStore } from '../src/data/account/account-store.ts';
import { buildProfile } from './builders.ts';
import { createFakeServices } from './fake-services.ts';

const openStores: AccountStore[] = [];

/** Stops the sync and the page queue of each phone, which would otherwise outlive the test. */
export async function closeLocalPhones() {
  for (const store of openStores.splice(0)) await store.unload();
}

/** Returns a phone whose library with no account is open, and `server`, an account that it can sign in to. */
export async function createLocalPhone({ displayName = 'Ana' } = {}) {
  const services = createFakeServices();
  const server = services.backend.createAccount(
    'ana@example.com',
    buildProfile({ id: randomUUID(), displayName }),
  );
  const store = createAccountStore(services);
  openStores.push(store);
  await store.openLocalLibrary();

  function getAccount() {
    const state = store.getState();
    if (state.status !== 'signedIn') throw new Error(`Expected status signedIn, received ${state.status}`);
    return state.account;
  }

  async function syncAll() {
    await getAccount().sync.loop.syncAll();
    await getAccount().pageQueue.retryAll();
  }

  async function signIn(language?: 'en' | 'pt') {
    const profile = server.getDocument(buildDocumentId('profile', server.userId))!;
    await store.signIn({ credential: services.backend.createCredential(server), profile }, language);
    await syncAll();
  }

  await syncAll();
  return {
    services,
    server,
    store,
    getAccount,
    commitMutations: (...inputs: MutationInput[]) => getAccount().sync.commitMutations(inputs),
    readRows: <Table extends SQLiteTable>(table: Table) =>
      getAccount().database.read((executor) => executor.select().from(table)),
    signIn,
    syncAll,
  };
}

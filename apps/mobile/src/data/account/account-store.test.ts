import { sql } from 'drizzle-orm';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { createAccountStore, type AccountStore } from './account-store.ts';
import { saveCredential } from './credential-store.ts';

function getDatabase(store: AccountStore) {
  const state = store.getState();
  if (state.status !== 'signedIn') throw new Error(`Expected status signedIn, received ${state.status}`);
  return state.account.database;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a remounted app opens the database only after the previous store's last write", async () => {
  const { services, credential } = await createSyncedDevice();
  await saveCredential(services, credential);
  const previousStore = createAccountStore(services);
  await previousStore.load();
  const slowWrite = getDatabase(previousStore).write(async (executor) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await executor.run(sql`delete from local_values`);
  });

  const results = Promise.allSettled([
    slowWrite,
    previousStore.unload(),
    createAccountStore(services).load(),
  ]);
  await jest.advanceTimersByTimeAsync(1000);

  expect((await results)[0].status).toBe('fulfilled');
});

import type { AuthTokenResponse, Language, MutationInput } from '@setlist/protocol';
import { Mutex } from 'async-mutex';
import { deleteDatabaseFile } from '../../database/database.ts';
import { createEmitter } from '../../services/emitter.ts';
import type { Services } from '../../services/services.ts';
import { openAccount, type Account } from './account.ts';
import { deleteCredential, readCredential, revokeQueuedTokens, saveCredential } from './credential-store.ts';
import { deleteUserIdRecord, recordUserId } from './deleted-account.ts';
import { keepOnlyPlayerSettings } from './player-settings.ts';

type AccountState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account }
  | { status: 'failed' };

export interface AccountStore {
  getState: () => AccountState;
  subscribe: (listener: () => void) => () => void;
  /** Opens the account of the saved credential, if there is one. */
  load(): Promise<void>;
  /**
   * Replaces the open account, whose file and outbox stay on the phone for its next sign-in.
   * `language` becomes the locale of a profile that follows the system.
   */
  signIn(response: AuthTokenResponse, language?: Language): Promise<void>;
  /** Deletes the user's data from the phone, except their `PlayerSettings`, and revokes the token. */
  signOut(): Promise<void>;
  /** Like `signOut`, but keeps nothing. For an account that the server has just deleted. */
  eraseAccount(): Promise<void>;
  /** Deletes the file of the open account's `deletedAccount`. */
  discardDeletedAccount(): Promise<void>;
  /** Replaces a file that fails to open with an empty one, which the next sync fills. */
  resetDatabase(): Promise<void>;
  unload(): Promise<void>;
}

/**
 * Shared by all stores. Android recreates the activity for a new font or display size, which mounts a second
 * store while the first still holds the database's exclusive lock.
 */
const mutex = new Mutex();

export function createAccountStore(services: Services): AccountStore {
  const changes = createEmitter<AccountState>();
  let state: AccountState = { status: 'loading' };

  function setState(nextState: AccountState): void {
    state = nextState;
    changes.emit(state);
  }

  /** Stops the open account, passes it to `release`, then enters the state that `getNextState` returns. */
  function changeAccount(
    getNextState: () => Promise<AccountState>,
    release = (account: Account): Promise<void> => account.database.close(),
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const previousState = state;
      setState({ status: 'loading' });
      try {
        if (previousState.status === 'signedIn') {
          previousState.account.sync.stop();
          await previousState.account.pageQueue.stop();
          previousState.account.queryClient.clear();
          await release(previousState.account);
        }
        setState(await getNextState());
      } catch (error) {
        services.monitoring.reportError(error);
        setState({ status: 'failed' });
      }
    });
  }

  async function loadSavedState(): Promise<AccountState> {
    const credential = await readCredential(services);
    void revokeQueuedTokens(services);
    return credential
      ? { status: 'signedIn', account: await openAccount(services, credential) }
      : { status: 'signedOut' };
  }

  async function deleteFilesAndCredential(account: Account): Promise<void> {
    await services.pageStore.deleteDirectory(account.userId);
    services.shareSheet.deleteSharedFiles();
    await deleteCredential(services, account.authToken);
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    load: () => changeAccount(loadSavedState),
    signIn: ({ credential, profile }, language) =>
      changeAccount(async () => {
        await saveCredential(services, credential);
        const mutations: MutationInput[] = [];
        if (language && profile.kind === 'profile' && profile.content.locale === 'system') {
          mutations.push({ name: 'updateProfile', changes: { locale: { base: 'system', value: language } } });
        }
        return {
          status: 'signedIn',
          account: await openAccount(services, credential, { profile, mutations }),
        };
      }),
    signOut: () =>
      changeAccount(loadSavedState, async (account) => {
        try {
          await keepOnlyPlayerSettings(account.database);
          await account.database.close();
        } catch (error) {
          // A damaged file or a full disk must not block the sign-out.
          services.monitoring.reportError(error);
          await account.database.deleteFile();
        }
        await deleteFilesAndCredential(account);
      }),
    eraseAccount: () =>
      changeAccount(loadSavedState, async (account) => {
        await account.database.deleteFile();
        await deleteFilesAndCredential(account);
        await deleteUserIdRecord(services, account.email);
      }),
    discardDeletedAccount: () =>
      changeAccount(loadSavedState, async (account) => {
        await account.database.close();
        await recordUserId(services, account);
        services.shareSheet.deleteSharedFiles();
      }),
    resetDatabase: () =>
      changeAccount(async () => {
        const credential = await readCredential(services);
        if (credential) await deleteDatabaseFile(services.sqlite, credential.userId);
        return loadSavedState();
      }),
    unload: () => changeAccount(async () => ({ status: 'loading' })),
  };
}

import {
  buildChanges,
  type AuthTokenResponse,
  type Language,
  type MutationInput,
  type ProfileFields,
} from '@setlist/protocol';
import { Mutex } from 'async-mutex';
import { deleteDatabaseFile } from '../../database/database.ts';
import { createEmitter } from '../../services/emitter.ts';
import type { Services } from '../../services/services.ts';
import {
  deleteLibraryRecord,
  LOCAL_CREDENTIAL,
  readLibraryRecord,
  saveLibraryRecord,
} from '../local-library/library-record.ts';
import { moveLibrary } from '../local-library/move-library.ts';
import { openAccount, type Account } from './account.ts';
import { deleteCredential, readCredential, revokeQueuedTokens, saveCredential } from './credential-store.ts';
import { deleteUserIdRecord, recordUserId } from './deleted-account.ts';
import { keepOnlyPlayerSettings } from './player-settings.ts';

type AccountState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account }
  | { status: 'failed' };

/** `download`: the account's songs could not be fetched. `storage`: the phone could not write the library. */
type MoveFailure = 'download' | 'storage';

export interface AccountStore {
  getState: () => AccountState;
  subscribe: (listener: () => void) => () => void;
  /** Opens the account of the saved credential, or else the library with no account if it is in use. */
  load(): Promise<void>;
  /**
   * Replaces the open account, whose file and outbox stay on the phone for its next sign-in.
   * `language` becomes the profile's locale.
   */
  signIn(response: AuthTokenResponse, language?: Language): Promise<void>;
  /** Opens the library with no account, creating it if needed. `language` becomes its locale. */
  openLocalLibrary(language?: Language): Promise<void>;
  /** Moves the library of the open account's `libraryOffer` into that account. After a failure the offer stays. */
  moveLocalLibrary(): Promise<MoveFailure | null>;
  /** Withdraws the `libraryOffer`. The library stays on the phone for `openLocalLibrary`. */
  declineLocalLibrary(): Promise<void>;
  /** Deletes the user's data from the phone, except their `PlayerSettings`, and revokes the token. */
  signOut(): Promise<void>;
  /** Like `signOut`, but keeps nothing. For an account that the server has just deleted. */
  eraseAccount(): Promise<void>;
  /** Deletes the file of the open account's `deletedAccount`. */
  discardDeletedAccount(): Promise<void>;
  /**
   * Replaces a file that fails to open with an empty one, which the next sync fills. The library with no account has
   * no other copy, so it is only closed.
   */
  resetDatabase(): Promise<void>;
  unload(): Promise<void>;
}

/**
 * Shared by all stores. Android recreates the activity for a new font or display size, which mounts a second
 * store while the first still holds the database's exclusive lock.
 */
const mutex = new Mutex();

function buildLocaleMutations(profile: Pick<ProfileFields, 'locale'>, language?: Language): MutationInput[] {
  const changes = buildChanges(profile, { locale: language });
  return changes.locale ? [{ name: 'updateProfile', changes }] : [];
}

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
    const credential =
      (await readCredential(services)) ?? ((await readLibraryRecord(services)) && LOCAL_CREDENTIAL);
    // The library with no account sends no request.
    if (credential !== LOCAL_CREDENTIAL) void revokeQueuedTokens(services);
    return credential
      ? { status: 'signedIn', account: await openAccount(services, credential) }
      : { status: 'signedOut' };
  }

  async function deleteFilesAndCredential(account: Account): Promise<void> {
    await services.pageStore.deleteDirectory(account.userId);
    services.shareSheet.deleteSharedFiles();
    await deleteCredential(services, account.authToken);
  }

  async function moveIntoOpenAccount(): Promise<MoveFailure | null> {
    if (state.status !== 'signedIn' || !state.account.libraryOffer) return null;
    const { account } = state;
    // Identical songs can be found only among those that the phone has.
    await account.sync.loop.syncAll();
    if (account.sync.loop.status.failure) return 'download';
    try {
      await mutex.runExclusive(() => moveLibrary(services, account));
    } catch (error) {
      services.monitoring.reportError(error);
      return 'storage';
    }
    await changeAccount(loadSavedState);
    return null;
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    load: () => changeAccount(loadSavedState),
    signIn: ({ credential, profile }, language) =>
      changeAccount(async () => {
        await saveCredential(services, credential);
        const mutations = profile.kind === 'profile' ? buildLocaleMutations(profile.content, language) : [];
        return {
          status: 'signedIn',
          account: await openAccount(services, credential, { profile, mutations }),
        };
      }),
    openLocalLibrary: (language) =>
      changeAccount(async () => {
        await saveLibraryRecord(services, { status: 'active' });
        const account = await openAccount(services, LOCAL_CREDENTIAL);
        // No other device edits this profile, so the base of the change is not used.
        await account.sync.commitMutations(buildLocaleMutations({ locale: 'system' }, language));
        return { status: 'signedIn', account };
      }),
    moveLocalLibrary: moveIntoOpenAccount,
    declineLocalLibrary: () =>
      changeAccount(async () => {
        await deleteLibraryRecord(services);
        return loadSavedState();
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
        else await deleteLibraryRecord(services);
        return loadSavedState();
      }),
    unload: () => changeAccount(async () => ({ status: 'loading' })),
  };
}

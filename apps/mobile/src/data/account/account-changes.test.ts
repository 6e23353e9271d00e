import { randomUUID } from 'node:crypto';
import { buildDocumentId } from '@setlist/protocol';

import { buildProfile, buildSong } from '../../../test/builders.ts';
import { buildPageImage } from '../../../test/page-device.ts';
import { buildSongCreation, createSyncedDevice } from '../../../test/synced-device.ts';
import { localValues, songDrafts, songViews } from '../../database/local-tables.ts';
import { profiles, songs } from '../../database/view-tables.ts';
import type { Sqlite } from '../../services/sqlite.ts';
import { writeDraft } from '../drafts/draft-queries.ts';
import { buildNewSongDraft } from '../drafts/editor-draft.ts';
import { DEFAULT_SONG_VIEW } from '../song-views/use-song-view.ts';
import { createAccountStore } from './account-store.ts';
import { saveCredential } from './credential-store.ts';
import { runWithUserFile } from './deleted-account.ts';

const song = buildSong();
const viewRow = { ...DEFAULT_SONG_VIEW, songId: song.id, transpose: 2, playerCapoFret: 0 };
const settingRows = [
  { key: 'clickSettings', json: '{"channel":"left"}' },
  { key: 'readingSettings', json: '{"prefersNoCapo":true}' },
];

/** From the first statement that starts with `killAt`'s prefix, no call reaches the files, as after a kill. */
function createKillableSqlite(sqlite: Sqlite) {
  let killPrefix: string | undefined;
  let isKilled = false;
  const runUnlessKilled = (task) => (isKilled ? Promise.reject(new Error('The app was killed')) : task());
  return {
    killAt: (statementPrefix: string) => (killPrefix = statementPrefix),
    async openConnection(fileName: string) {
      const connection = await sqlite.openConnection(fileName);
      return {
        close: connection.close,
        deleteFile: () => runUnlessKilled(connection.deleteFile),
        executeRaw(statement, parameters) {
          isKilled ||= killPrefix !== undefined && statement.startsWith(killPrefix);
          return runUnlessKilled(() => connection.executeRaw(statement, parameters));
        },
      };
    },
  };
}

/** Returns an offline phone with an unsent song, a draft, a song view, a setting and a resume point. */
async function createSignedInPhone() {
  const { services, server, credential, context, commitMutations } = await createSyncedDevice();
  await commitMutations(buildSongCreation(song));
  await context.database.write(async (executor) => {
    await writeDraft(executor, buildNewSongDraft(randomUUID(), 'manual', { body: 'Am F' }), 0);
    await executor.insert(songViews).values(viewRow);
    await executor.insert(localValues).values([...settingRows, { key: 'sessionResumePoint', json: 'null' }]);
  });
  await context.database.close();
  await saveCredential(services, credential);
  services.backend.setFailure('offline');
  const killableSqlite = createKillableSqlite(services.sqlite);
  const store = createAccountStore({ ...services, sqlite: killableSqlite });
  await store.load();

  function getAccount() {
    const state = store.getState();
    if (state.status !== 'signedIn') throw new Error(`Expected status signedIn, received ${state.status}`);
    return state.account;
  }

  function signInAs(account: typeof server) {
    const profile = account.getDocument(buildDocumentId('profile', account.userId))!;
    return store.signIn({ credential: services.backend.createCredential(account), profile });
  }

  return {
    store,
    services,
    getAccount,
    killAt: killableSqlite.killAt,
    signInAgain: () => signInAs(server),
    signInToNewAccount: (email = credential.email) =>
      signInAs(services.backend.createAccount(email, buildProfile({ id: randomUUID() }))),
    readRows: (table) => getAccount().database.read((executor) => executor.select().from(table)),
    readFirstUserRows: (table) =>
      runWithUserFile(services, credential.userId, (database) =>
        database.read((executor) => executor.select().from(table)),
      ),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('after a sign-out', () => {
  test('the same user finds their song views and settings, without the resume point', async () => {
    const phone = await createSignedInPhone();

    await phone.store.signOut();
    await phone.signInAgain();

    expect(await phone.readRows(songViews)).toEqual([viewRow]);
    expect(await phone.readRows(localValues)).toEqual(settingRows);
  });

  test('the phone holds no song or draft', async () => {
    const phone = await createSignedInPhone();

    await phone.store.signOut();

    expect(await phone.readFirstUserRows(songs)).toEqual([]);
    expect(await phone.readFirstUserRows(songDrafts)).toEqual([]);
  });

  test('another user finds no song view', async () => {
    const phone = await createSignedInPhone();

    await phone.store.signOut();
    await phone.signInToNewAccount('bia@example.com');

    expect(await phone.readRows(songViews)).toEqual([]);
  });

  test('a new account of the same address deletes the kept settings without asking', async () => {
    const phone = await createSignedInPhone();

    await phone.store.signOut();
    await phone.signInToNewAccount();

    expect(phone.getAccount().deletedAccount).toBeUndefined();
    expect(await phone.readFirstUserRows(songViews)).toEqual([]);
  });
});

test.each(['insert into "song_views"', 'commit', 'vacuum'])(
  'a kill during a sign-out, at %s, keeps the song views',
  async (statementPrefix) => {
    const phone = await createSignedInPhone();
    phone.killAt(statementPrefix);

    await phone.store.signOut();

    expect(await phone.readFirstUserRows(songViews)).toEqual([viewRow]);
  },
);

test('erasing the account deletes its song views', async () => {
  const phone = await createSignedInPhone();

  await phone.store.eraseAccount();

  expect(await phone.readFirstUserRows(songViews)).toEqual([]);
});

describe('an account that was deleted on another device', () => {
  test('is reported with its unsent work, also after a restart', async () => {
    const phone = await createSignedInPhone();

    await phone.signInToNewAccount();
    await phone.store.load();

    expect(phone.getAccount().deletedAccount).toMatchObject({ unsentCount: 2 });
  });

  test('is reported when its unsent work predates the first sync', async () => {
    const phone = await createSignedInPhone();
    await phone.getAccount().database.write((executor) => executor.delete(profiles));

    await phone.signInToNewAccount();

    expect(phone.getAccount().deletedAccount).toMatchObject({ unsentCount: 2 });
  });

  test('is reported after another user has signed in between', async () => {
    const phone = await createSignedInPhone();

    await phone.signInToNewAccount('bia@example.com');
    await phone.signInToNewAccount();

    expect(phone.getAccount().deletedAccount).toBeDefined();
  });

  test('leaves no data once it is discarded', async () => {
    const phone = await createSignedInPhone();
    await phone.signInToNewAccount();

    await phone.store.discardDeletedAccount();

    expect(phone.getAccount().deletedAccount).toBeUndefined();
    expect(await phone.readFirstUserRows(songs)).toEqual([]);
  });
});

test('a sign-in after an expired token reports no deleted account', async () => {
  const phone = await createSignedInPhone();

  await phone.signInAgain();

  expect(phone.getAccount().deletedAccount).toBeUndefined();
});

test.each(['signOut', 'eraseAccount'] as const)('%s deletes the page images', async (method) => {
  const { store, services, getAccount } = await createSignedInPhone();
  await getAccount().pageFiles.storeImage(buildPageImage(1));

  await store[method]();

  expect(services.pageStore.directories.size).toBe(0);
});

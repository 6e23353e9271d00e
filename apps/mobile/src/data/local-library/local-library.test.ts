import { buildProfile, buildSong } from '../../../test/builders.ts';
import { closeLocalPhones, createLocalPhone } from '../../../test/local-phone.ts';
import { buildPage } from '../../../test/page-device.ts';
import { buildSongCreation } from '../../../test/synced-device.ts';
import { outbox, serverDocuments } from '../../database/sync-tables.ts';
import { profiles, songs } from '../../database/view-tables.ts';

const song = buildSong();

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await closeLocalPhones();
  jest.useRealTimers();
});

test('a song is still there after a restart', async () => {
  const phone = await createLocalPhone();
  await phone.commitMutations(buildSongCreation(song));

  await phone.store.load();

  expect(await phone.readRows(songs)).toMatchObject([{ title: song.title }]);
});

test('edits add no row to the outbox or the documents', async () => {
  const phone = await createLocalPhone();
  await phone.commitMutations(buildSongCreation(song));

  for (let bpm = 21; bpm <= 120; bpm += 1)
    await phone.commitMutations({
      name: 'updateSong',
      songId: song.id,
      changes: { bpm: { base: null, value: bpm } },
    });

  expect(await phone.readRows(songs)).toMatchObject([{ bpm: 120 }]);
  expect(await phone.readRows(outbox)).toEqual([]);
  expect(await phone.readRows(serverDocuments)).toHaveLength(2);
});

test('no request is sent, even for a missing page image', async () => {
  const phone = await createLocalPhone();
  const { backend, appState, connectivity } = phone.services;
  const methodNames = Object.keys(backend).filter((name) => typeof backend[name] === 'function');
  const spies = methodNames.map((name) => jest.spyOn(backend, name));
  const page = await buildPage(1);

  await phone.store.load();
  await phone.commitMutations(buildSongCreation(buildSong({ pages: [page] })));
  phone.getAccount().pageQueue.watchImage(page.hash);
  await phone.getAccount().pageQueue.loadImage(page.hash);
  appState.setForeground(true);
  connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('the language picked at the start becomes the locale of the library', async () => {
  const phone = await createLocalPhone();

  await phone.store.openLocalLibrary('pt');

  expect(await phone.readRows(profiles)).toMatchObject([{ locale: 'pt' }]);
});

test("the language picked at sign-in replaces the account's", async () => {
  const phone = await createLocalPhone();
  phone.server.putDocument('profile', buildProfile({ id: phone.server.userId, locale: 'en' }));

  await phone.signIn('pt');

  expect(await phone.readRows(profiles)).toMatchObject([{ locale: 'pt' }]);
});

test('a library with only settings moves without an offer', async () => {
  const phone = await createLocalPhone({ displayName: '' });
  await phone.commitMutations({
    name: 'updateProfile',
    changes: { theme: { base: 'system', value: 'dark' } },
  });

  await phone.signIn();

  expect(phone.getAccount().libraryOffer).toBeUndefined();
  expect(await phone.readRows(profiles)).toMatchObject([{ theme: 'dark' }]);
});

describe('after the offer is declined', () => {
  async function declineOffer() {
    const phone = await createLocalPhone();
    await phone.commitMutations(buildSongCreation(song));
    await phone.signIn();
    await phone.store.declineLocalLibrary();
    return phone;
  }

  test('a restart does not offer again', async () => {
    const phone = await declineOffer();

    await phone.store.load();

    expect(phone.getAccount().libraryOffer).toBeUndefined();
    expect(await phone.readRows(songs)).toEqual([]);
  });

  test('the library opens again after a sign-out', async () => {
    const phone = await declineOffer();

    await phone.store.signOut();
    await phone.store.openLocalLibrary();

    expect(await phone.readRows(songs)).toMatchObject([{ id: song.id }]);
  });
});

import type { MutationInput } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import {
  buildAddItems,
  buildUpdateSong,
  SONG_FIELDS,
  createBandWithSharedSong,
  createSetlist,
  createSong,
  fetchItemIds,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { openAuthenticatedSocket } from '../../test/test-socket.ts';
import { MINUTE_MS } from '../clock.ts';

const testServer = setUpTestServer();

/** Makes `input` now, as on an offline phone, and returns the function that delivers it. */
function editOffline(client: ApiClient, input: MutationInput) {
  const { clock } = testServer;
  clock.advanceTime(MINUTE_MS);
  const createdAt = clock.getTime();
  clock.advanceTime(MINUTE_MS);
  const mutation = { ...input, createdAt, notBefore: 0 };
  return () => client.applyMutations(mutation);
}

describe('a vote that arrives late', () => {
  test("loses to the user's later neutral vote", async () => {
    const { member, bandId, songId } = await createBandWithSharedSong(testServer);
    const deliver = editOffline(member, { name: 'setVote', bandId, songId, value: 1 });
    await member.applyMutations({ name: 'setVote', bandId, songId, value: 0 });

    await deliver();

    expect(await member.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({ ownVote: 0 });
  });

  test("counts beside a bandmate's later vote", async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const deliver = editOffline(member, { name: 'setVote', bandId, songId, value: 1 });
    await owner.applyMutations({ name: 'setVote', bandId, songId, value: 1 });

    await deliver();

    expect(await member.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({ score: 2 });
  });
});

test('a deletion that arrives late leaves a song that was restored afterwards', async () => {
  const client = await testServer.signIn();
  const songId = await createSong(client);
  const deliver = editOffline(client, { name: 'deleteSong', songId });
  await client.applyMutations({ name: 'deleteSong', songId }, { name: 'restoreSong', songId });

  await deliver();

  expect(await client.fetchContent('song', songId)).toMatchObject({ deletedAt: null });
});

test.each([
  ['title', { title: 'Late' }, { title: 'Other' }],
  ['key', { originalKey: 'A' }, { originalKey: 'C' }],
  ['sheet', { body: 'A E', originalKey: 'A' }, { body: 'C G', originalKey: 'C' }],
])('a late edit of the %s loses to a later edit that went back to its base', async (_name, late, other) => {
  const client = await testServer.signIn();
  const songId = await createSong(client);
  const deliver = editOffline(client, buildUpdateSong(songId, late));
  await client.applyMutations(buildUpdateSong(songId, other), buildUpdateSong(songId, SONG_FIELDS, other));

  await deliver();

  expect(await client.fetchContent('song', songId)).toMatchObject(SONG_FIELDS);
});

test.each(['removeRepertoireEntry', 'unshareSong'] as const)(
  'a late %s leaves an entry that was added afterwards',
  async (name) => {
    const { member, bandId, songId } = await createBandWithSharedSong(testServer);
    const deliver = editOffline(member, { name, bandId, songId, setlistIds: [] } as MutationInput);
    await member.applyMutations({ name: 'addRepertoireEntry', bandId, songId });

    await deliver();

    expect(await member.fetchContent('repertoireEntry', bandId, songId)).toBeDefined();
  },
);

describe('a song that was unshared is not shared again', () => {
  test('by an earlier addition to the repertoire', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const deliver = editOffline(member, { name: 'addRepertoireEntry', bandId, songId });
    await member.applyMutations({ name: 'unshareSong', bandId, songId, setlistIds: [] });

    await deliver();

    expect(await owner.fetchContent('song', songId)).toBeUndefined();
  });

  test('by an earlier addition to a setlist', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const { setlistId } = await createSetlist(owner, bandId);
    const deliver = editOffline(member, buildAddItems(setlistId, [songId]));
    await member.applyMutations({ name: 'unshareSong', bandId, songId, setlistIds: [] });

    await deliver();

    expect(await owner.fetchContent('song', songId)).toBeUndefined();
  });
});

test('a late unshare also removes an item that a bandmate added afterwards', async () => {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
  const deliver = editOffline(member, { name: 'unshareSong', bandId, songId, setlistIds: [] });
  await createSetlist(owner, bandId, [songId]);

  await deliver();

  expect(await owner.fetchContent('song', songId)).toBeUndefined();
});

test('the band is told of a late unshare that removes only the entry', async () => {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
  const deliver = editOffline(member, { name: 'unshareSong', bandId, songId, setlistIds: [] });
  await createSetlist(member, bandId, [songId]);
  const socket = await openAuthenticatedSocket(testServer, owner);
  await socket.drainMessages();

  await deliver();

  expect(await socket.drainMessages()).toContainEqual({ type: 'manifestChanged' });
});

describe('an edit of items that arrives late', () => {
  async function createThreeItems() {
    const client = await testServer.signIn();
    const songId = await createSong(client);
    const { setlistId, itemIds } = await createSetlist(client, null, [songId, songId, songId]);
    const [first, second, third] = itemIds as [string, string, string];
    const buildMove = (itemId: string, afterItemId: string | null) =>
      ({ name: 'moveSetlistItem', setlistId, itemId, afterItemId }) as const;
    return { client, songId, setlistId, first, second, third, buildMove };
  }

  test('does not undo a later move of the same item', async () => {
    const { client, setlistId, first, second, third, buildMove } = await createThreeItems();
    const deliver = editOffline(client, buildMove(first, second));
    await client.applyMutations(buildMove(first, third));

    await deliver();

    expect(await fetchItemIds(client, setlistId)).toEqual([second, third, first]);
  });

  test('keeps the version if it changes nothing', async () => {
    const { client, setlistId, first, second, buildMove } = await createThreeItems();
    const deliver = editOffline(client, buildMove(second, first));
    const manifest = await client.fetchManifest();

    await deliver();

    expect(await client.fetchDocument(`setlist:${setlistId}`)).toMatchObject({
      version: manifest[`setlist:${setlistId}`],
    });
  });

  test('does not follow an item that was moved later', async () => {
    const { client, setlistId, first, second, third, buildMove } = await createThreeItems();
    const deliver = editOffline(client, buildMove(first, third));
    await client.applyMutations(buildMove(third, null));

    await deliver();

    expect(await fetchItemIds(client, setlistId)).toEqual([third, second, first]);
  });

  test('does not remove an item whose later removal was undone', async () => {
    const { client, setlistId, first, second, third } = await createThreeItems();
    const { items } = (await client.fetchContent('setlist', setlistId))!;
    const removal: MutationInput = { name: 'removeSetlistItems', setlistId, itemIds: [first] };
    const deliver = editOffline(client, removal);
    await client.applyMutations(removal, {
      name: 'addSetlistItems',
      setlistId,
      afterItemId: null,
      items: [items[0]!],
    });

    await deliver();

    expect(await fetchItemIds(client, setlistId)).toEqual([first, second, third]);
  });
});

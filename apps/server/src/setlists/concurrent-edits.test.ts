import { randomUUID } from 'node:crypto';

import { LIMITS, resolveItemKey, type SongItem } from '@setlist/protocol';

import {
  buildAddItems,
  buildUpdateSong,
  createBandWithSharedSong,
  createSetlist,
  createSong,
  fetchItemIds,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

/** Creates a band setlist that holds a song of `member` three times. */
async function createBandSetlist() {
  const band = await createBandWithSharedSong(testServer);
  const { owner, bandId, songId } = band;
  const { setlistId, itemIds } = await createSetlist(owner, bandId, [songId, songId, songId]);
  const fetchItems = async () => (await owner.fetchContent('setlist', setlistId))!.items as SongItem[];
  const update = { name: 'updateSetlistItem', setlistId, itemId: itemIds[0]! } as const;
  return { ...band, setlistId, itemIds: itemIds as [string, string, string], fetchItems, update };
}

describe('adding items', () => {
  test('adds 11 of 12 songs when one was unshared, and names its item', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const { setlistId } = await createSetlist(owner, bandId);
    const ownSongId = await createSong(owner);
    const addition = buildAddItems(setlistId, [songId, ...Array<string>(11).fill(ownSongId)]);
    const [unsharedItem, ...otherItems] = addition.items;
    await member.applyMutations({ name: 'unshareSong', bandId, songId, setlistIds: [] });

    const [result] = await owner.sendBatch([addition]);

    expect(result).toMatchObject({
      rejection: null,
      rejectedParts: [{ partId: unsharedItem!.id, rejection: 'noAccess' }],
    });
    expect(await fetchItemIds(owner, setlistId)).toEqual(otherItems.map(({ id }) => id));
  });

  test('is rejected, naming the item, when its only song was unshared', async () => {
    const { owner, member, bandId, songId, setlistId } = await createBandSetlist();
    const addition = buildAddItems(setlistId, [songId]);
    await member.applyMutations({ name: 'unshareSong', bandId, songId, setlistIds: [] });

    const [result] = await owner.sendBatch([addition]);

    expect(result).toMatchObject({
      rejection: 'noAccess',
      rejectedParts: [{ partId: addition.items[0]!.id }],
    });
  });

  test('adds the items that fit', async () => {
    const client = await testServer.signIn();
    const songId = randomUUID();
    const { setlistId } = await createSetlist(
      client,
      null,
      Array<string>(LIMITS.itemsPerSetlist - 1).fill(songId),
    );
    const addition = buildAddItems(setlistId, [songId, songId]);

    const [result] = await client.sendBatch([addition]);

    expect(result?.rejectedParts).toEqual([{ partId: addition.items[1]!.id, rejection: 'limitExceeded' }]);
    expect(await fetchItemIds(client, setlistId)).toContain(addition.items[0]!.id);
  });

  test('appends at the end after a bandmate moved the last item to the top', async () => {
    const { owner, member, songId, setlistId, itemIds } = await createBandSetlist();
    const [first, second, last] = itemIds;
    const addition = { ...buildAddItems(setlistId, [songId, songId]), afterItemId: undefined };
    await member.applyMutations({ name: 'moveSetlistItem', setlistId, itemId: last, afterItemId: null });

    await owner.applyMutations(addition);

    expect(await fetchItemIds(owner, setlistId)).toEqual([
      last,
      first,
      second,
      ...addition.items.map(({ id }) => id),
    ]);
  });
});

describe('notes of two members', () => {
  test('on the setlist are both kept', async () => {
    const { owner, member, setlistId } = await createBandSetlist();

    await owner.applyMutations({
      name: 'updateSetlist',
      setlistId,
      changes: { notes: { value: 'Load in at 6', base: null } },
    });
    await member.applyMutations({
      name: 'updateSetlist',
      setlistId,
      changes: { notes: { value: 'Wear black', base: null } },
    });

    expect(await owner.fetchContent('setlist', setlistId)).toMatchObject({
      notes: 'Load in at 6\nWear black',
    });
  });

  test('on an item are both kept', async () => {
    const { owner, member, update, fetchItems } = await createBandSetlist();

    await owner.applyMutations({ ...update, changes: { note: { value: 'Softly', base: null } } });
    await member.applyMutations({ ...update, changes: { note: { value: 'Sam sings', base: null } } });

    expect((await fetchItems())[0]?.note).toBe('Softly\nSam sings');
  });
});

describe('a removed item', () => {
  const changes = { keyOverride: { value: 2, base: 0 }, note: { value: 'Softly', base: null } };

  async function prepareRemoval() {
    const setlist = await createBandSetlist();
    const { setlistId, update, fetchItems } = setlist;
    const items = (await fetchItems()).slice(0, 1);
    return {
      ...setlist,
      removal: { name: 'removeSetlistItems' as const, setlistId, itemIds: [update.itemId] },
      undo: { name: 'addSetlistItems' as const, setlistId, afterItemId: null, items },
    };
  }

  test('returns with the key and note that a bandmate set before the removal arrived', async () => {
    const { owner, member, update, removal, undo, fetchItems } = await prepareRemoval();
    await member.applyMutations({ ...update, changes });

    await owner.applyMutations(removal, undo);

    expect((await fetchItems())[0]).toMatchObject({ id: update.itemId, keyOverride: 2, note: 'Softly' });
  });

  test('returns with an edit that arrived between the removal and the undo', async () => {
    const { owner, member, update, removal, undo, fetchItems } = await prepareRemoval();
    await owner.applyMutations(removal);
    await member.applyMutations({ ...update, changes });

    await owner.applyMutations(undo);

    expect((await fetchItems())[0]).toMatchObject({ id: update.itemId, keyOverride: 2, note: 'Softly' });
  });

  test('is reported to the author of an edit', async () => {
    const { owner, member, update, removal } = await prepareRemoval();
    await owner.applyMutations(removal);

    const [result] = await member.sendBatch([{ ...update, changes }]);

    expect(result?.rejectedParts).toEqual([{ partId: update.itemId, rejection: 'deleted' }]);
  });
});

describe('a clean-up', () => {
  test('leaves the item of a song that was restored, and removes that of a deleted one', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const deletedId = await createSong(member);
    const { setlistId, itemIds } = await createSetlist(member, bandId, [songId, deletedId]);
    await member.applyMutations(
      { name: 'deleteSong', songId: deletedId },
      { name: 'deleteSong', songId },
      { name: 'restoreSong', songId },
    );

    const [result] = await owner.sendBatch([
      { name: 'removeSetlistItems', setlistId, itemIds, isCleanUp: true },
    ]);

    expect(result?.rejectedParts).toEqual([{ partId: itemIds[0], rejection: 'restored' }]);
    expect(await fetchItemIds(owner, setlistId)).toEqual([itemIds[0]]);
  });

  test('removes from a personal setlist a song that is no longer shared', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const { setlistId, itemIds } = await createSetlist(owner, null, [songId]);
    await member.applyMutations({ name: 'unshareSong', bandId, songId, setlistIds: [] });

    await owner.applyMutations({ name: 'removeSetlistItems', setlistId, itemIds, isCleanUp: true });

    expect(await fetchItemIds(owner, setlistId)).toEqual([]);
  });

  test('leaves the repertoire entry of a song that was restored, with its votes', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    await member.applyMutations(
      { name: 'setVote', bandId, songId, value: 1 },
      { name: 'deleteSong', songId },
      { name: 'restoreSong', songId },
    );

    const result = await owner.tryMutation({
      name: 'removeRepertoireEntry',
      bandId,
      songId,
      isCleanUp: true,
    });

    expect(result).toBe('restored');
    expect(await owner.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({ score: 1 });
  });
});

describe('after a G song is rewritten in A', () => {
  test.each([
    ['set to A on the old sheet stays in A', { value: 2, base: 0 }, 0],
    ['set to B on the new sheet is in B', { value: 2, base: 0, rewriteSemitones: 2 }, 2],
  ])('an item %s', async (_, keyOverride, expectedShift) => {
    const { owner, member, songId, update, fetchItems } = await createBandSetlist();
    await member.applyMutations(buildUpdateSong(songId, { body: 'A E/G# F#m7 D(add9)', originalKey: 'A' }));

    await owner.applyMutations({ ...update, changes: { keyOverride } });

    const [item] = await fetchItems();
    expect(resolveItemKey(item!, (await owner.fetchContent('song', songId))!, null).keyOverride).toBe(
      expectedShift,
    );
  });
});

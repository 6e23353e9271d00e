import { randomUUID } from 'node:crypto';

import {
  buildAddItems,
  buildCreateSetlist,
  createBandWithSharedSong,
  createSetlist,
  fetchItemIds,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { HOUR_MS } from '../clock.ts';

const testServer = setUpTestServer();

async function createBandSetlist() {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
  const { setlistId, itemIds } = await createSetlist(member, bandId, [songId, songId, songId, songId]);
  return { owner, member, songId, setlistId, itemIds: itemIds as [string, string, string, string] };
}

test('two offline reorders converge with no item lost or doubled', async () => {
  const { owner, member, setlistId, itemIds } = await createBandSetlist();
  const [first, second, third, fourth] = itemIds;

  await Promise.all([
    owner.applyMutations({ name: 'moveSetlistItem', setlistId, itemId: fourth, afterItemId: null }),
    member.applyMutations({ name: 'moveSetlistItem', setlistId, itemId: first, afterItemId: third }),
  ]);

  expect(await fetchItemIds(owner, setlistId)).toEqual([fourth, second, third, first]);
  expect(await fetchItemIds(member, setlistId)).toEqual([fourth, second, third, first]);
});

test('simultaneous additions by two members are all kept', async () => {
  const { owner, member, songId, setlistId } = await createBandSetlist();

  await Promise.all(
    [owner, member, owner, member, owner, member].map((client) =>
      client.applyMutations(buildAddItems(setlistId, [songId])),
    ),
  );

  expect(await fetchItemIds(owner, setlistId)).toHaveLength(10);
});

test('an insert after an item that is gone appends', async () => {
  const { owner, songId, setlistId, itemIds } = await createBandSetlist();
  const addition = buildAddItems(setlistId, [songId], randomUUID());

  await owner.applyMutations(addition);

  expect(await fetchItemIds(owner, setlistId)).toEqual([...itemIds, addition.items[0]!.id]);
});

test('moving after, editing or removing an item that is gone does nothing', async () => {
  const { owner, setlistId, itemIds } = await createBandSetlist();
  const missingId = randomUUID();

  await owner.applyMutations(
    { name: 'moveSetlistItem', setlistId, itemId: itemIds[0], afterItemId: missingId },
    { name: 'updateSetlistItem', setlistId, itemId: missingId, changes: {} },
    { name: 'removeSetlistItems', setlistId, itemIds: [missingId] },
  );

  expect(await fetchItemIds(owner, setlistId)).toEqual(itemIds);
});

test("the later edit wins for each of an item's fields", async () => {
  const { owner, member, setlistId, itemIds } = await createBandSetlist();
  const update = { name: 'updateSetlistItem', setlistId, itemId: itemIds[0] } as const;
  await owner.applyMutations({ ...update, changes: { keyOverride: { value: 2, base: 0 } } });

  await member.applyMutations({
    ...update,
    createdAt: testServer.clock.getTime() - HOUR_MS,
    changes: { keyOverride: { value: -1, base: 0 }, note: { value: 'Softly', base: null } },
  });

  expect((await owner.fetchContent('setlist', setlistId))!.items[0]).toMatchObject({
    keyOverride: 2,
    note: 'Softly',
  });
});

test("the later edit wins for each of a setlist's fields", async () => {
  const { owner, member, setlistId } = await createBandSetlist();
  await owner.applyMutations({
    name: 'updateSetlist',
    setlistId,
    changes: { name: { value: 'Later', base: 'Harbor Festival' } },
  });

  await member.applyMutations({
    name: 'updateSetlist',
    setlistId,
    createdAt: testServer.clock.getTime() - HOUR_MS,
    changes: {
      name: { value: 'Earlier', base: 'Harbor Festival' },
      kind: { value: 'service', base: 'show' },
    },
  });

  expect(await owner.fetchContent('setlist', setlistId)).toMatchObject({ name: 'Later', kind: 'service' });
});

test.each(['owner', 'member'] as const)(
  "a member's band setlist is gone after the %s deletes it",
  async (role) => {
    const { setlistId, ...clients } = await createBandSetlist();

    await clients[role].applyMutations({ name: 'deleteSetlist', setlistId });

    expect(await clients.member.fetchContent('setlist', setlistId)).toBeUndefined();
  },
);

test('a deleted personal setlist leaves a tombstone that rejects edits', async () => {
  const client = await testServer.signIn();
  const { setlistId } = await createSetlist(client, null, [randomUUID()]);

  await client.applyMutations({ name: 'deleteSetlist', setlistId });

  expect(await client.fetchContent('setlist', setlistId)).toMatchObject({
    items: [],
    deletedAt: testServer.clock.getTime(),
  });
  expect(await client.tryMutation(buildAddItems(setlistId, [randomUUID()]))).toBe('deleted');
});

test("a setlist's date is a calendar date with no time or zone", async () => {
  const client = await testServer.signIn();
  const creation = buildCreateSetlist(null, { date: '2030-12-31' });

  await client.applyMutations(creation);

  expect(await client.fetchContent('setlist', creation.setlistId)).toMatchObject({ date: '2030-12-31' });
});

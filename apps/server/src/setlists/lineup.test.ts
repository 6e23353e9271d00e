import { randomUUID } from 'node:crypto';

import { LIMITS } from '@setlist/protocol';

import { createBand, createSetlist, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { MINUTE_MS } from '../clock.ts';

const testServer = setUpTestServer();

async function createScenario() {
  const [ana, bia] = await Promise.all([testServer.signIn(), testServer.signIn()]);
  const bandId = await createBand(ana, bia);
  const { setlistId, itemIds } = await createSetlist(ana, bandId, [await createSong(ana)]);
  const fetchSetlist = async () => (await ana.fetchContent('setlist', setlistId))!;
  return {
    ana,
    bia,
    bandId,
    fetchSetlist,
    fetchLineup: async () => (await fetchSetlist()).lineup,
    edit: (...edits) => ({ name: 'updateLineup', setlistId, edits }),
    answer: (performerId, attendance) => ({ name: 'setAttendance', setlistId, performerId, attendance }),
    updateItem: (changes) => ({ name: 'updateSetlistItem', setlistId, itemId: itemIds[0], changes }),
  };
}

/** Sends a mutation that was made offline one minute earlier. */
async function sendLate(client, mutation) {
  const createdAt = testServer.clock.getTime() - MINUTE_MS;
  await client.applyMutations({ ...mutation, createdAt, notBefore: 0 });
}

test('a member whom two people add is listed once, with the part that one of them gave', async () => {
  const { ana, bia, edit, fetchLineup } = await createScenario();

  await ana.applyMutations(edit({ id: bia.userId, isListed: true, part: 'Vocals' }));
  await bia.applyMutations(edit({ id: bia.userId, isListed: true }));

  expect(await fetchLineup()).toEqual([
    { id: bia.userId, guestName: null, part: 'Vocals', attendance: 'pending' },
  ]);
});

test('a late answer and a change of part both stay', async () => {
  const { ana, bia, edit, answer, fetchLineup } = await createScenario();

  await ana.applyMutations(edit({ id: bia.userId, isListed: true, part: 'Keys' }));
  await sendLate(bia, answer(bia.userId, 'accepted'));

  expect(await fetchLineup()).toMatchObject([{ part: 'Keys', attendance: 'accepted' }]);
});

test('an earlier answer that arrives late does not replace a later one', async () => {
  const { bia, edit, answer, fetchLineup } = await createScenario();
  await bia.applyMutations(edit({ id: bia.userId, isListed: true }), answer(bia.userId, 'declined'));

  await sendLate(bia, answer(bia.userId, 'accepted'));

  expect(await fetchLineup()).toMatchObject([{ attendance: 'declined' }]);
});

test('an earlier addition that arrives late does not undo a removal', async () => {
  const { ana, bia, edit, fetchLineup } = await createScenario();
  await ana.applyMutations(edit({ id: bia.userId, isListed: false }));

  await sendLate(bia, edit({ id: bia.userId, isListed: true }));

  expect(await fetchLineup()).toEqual([]);
});

test('a removed member returns with the answer that they gave meanwhile', async () => {
  const { ana, bia, edit, answer, fetchLineup } = await createScenario();
  await ana.applyMutations(
    edit({ id: bia.userId, isListed: true }),
    edit({ id: bia.userId, isListed: false }),
  );
  await bia.applyMutations(answer(bia.userId, 'accepted'));

  await ana.applyMutations(edit({ id: bia.userId, isListed: true }));

  expect(await fetchLineup()).toMatchObject([{ attendance: 'accepted' }]);
});

test('giving a member a guest name does not allow answering for them', async () => {
  const { ana, bia, edit, answer } = await createScenario();
  await ana.applyMutations(edit({ id: bia.userId, isListed: true, guestName: 'Bia' }));

  expect(await ana.tryMutation(answer(bia.userId, 'accepted'))).toBe('forbidden');
});

test('nobody answers for a member who has left', async () => {
  const { ana, bia, bandId, answer } = await createScenario();
  await bia.applyMutations({ name: 'leaveBand', bandId });

  expect(await ana.tryMutation(answer(bia.userId, 'accepted'))).toBe('forbidden');
});

test('a full lineup takes nobody else', async () => {
  const { ana, edit } = await createScenario();
  const buildGuest = () => ({ id: randomUUID(), isListed: true, guestName: 'Guest' });
  await ana.applyMutations(edit(...Array.from({ length: LIMITS.performersPerSetlist }, buildGuest)));

  expect(await ana.tryMutation(edit(buildGuest()))).toBe('limitExceeded');
});

describe("a singer's key", () => {
  const handChange = { keyOverride: { value: 0, base: 1 } };
  const buildSingerChange = (value) => ({
    singerId: { value, base: null, key: { keyOverride: 2, rewriteSemitones: 0 } },
  });

  test('applies to an item with no chosen key', async () => {
    const { ana, bia, updateItem, fetchSetlist } = await createScenario();

    await ana.applyMutations(updateItem(buildSingerChange(bia.userId)));

    expect((await fetchSetlist()).items).toMatchObject([{ singerId: bia.userId, keyOverride: 2 }]);
  });

  test('does not replace a key that was chosen by hand, even the original one', async () => {
    const { ana, bia, updateItem, fetchSetlist } = await createScenario();
    await ana.applyMutations(updateItem(handChange));

    await bia.applyMutations(updateItem(buildSingerChange(bia.userId)));

    expect((await fetchSetlist()).items).toMatchObject([{ singerId: bia.userId, keyOverride: 0 }]);
  });

  test('gives way to an earlier choice by hand that arrives late', async () => {
    const { ana, bia, updateItem, fetchSetlist } = await createScenario();
    await bia.applyMutations(updateItem(buildSingerChange(bia.userId)));

    await sendLate(ana, updateItem(handChange));

    expect((await fetchSetlist()).items).toMatchObject([{ singerId: bia.userId, keyOverride: 0 }]);
  });
});

test('a band setlist records who edited its items', async () => {
  const { ana, bia, updateItem, fetchSetlist } = await createScenario();

  await bia.applyMutations(updateItem({ keyOverride: { value: 2, base: 0 } }));

  expect((await fetchSetlist()).recentEdits).toMatchObject([
    { kind: 'add', userId: ana.userId },
    { kind: 'key', userId: bia.userId },
  ]);
});

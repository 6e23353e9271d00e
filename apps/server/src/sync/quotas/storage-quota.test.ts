import { randomBytes, randomUUID } from 'node:crypto';

import { LIMITS, type MutationInput } from '@setlist/protocol';

import {
  buildAddItems,
  buildCreateArtist,
  buildCreateSetlist,
  buildCreateSong,
  buildUpdateNote,
  buildUpdateSong,
  buildUpload,
  createBandWithSharedSong,
  createSong,
} from '../../../test/builders.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { DAY_MS } from '../../clock.ts';

const storageLimits = { newSongs: 10_000, otherEdits: 30_000 };
const testServer = setUpTestServer({ storageLimits });

function generateText(length: number) {
  return randomBytes(length).toString('base64').slice(0, length);
}

async function signInWithStoredBytes(byteCount: number) {
  const client = await testServer.signIn();
  return { client, songId: await createSong(client, { body: generateText(byteCount) }) };
}

function repeatMutations(buildMutations: () => MutationInput[]) {
  return Array.from({ length: 10 }, buildMutations).flat();
}

test.each<[string, () => MutationInput[]]>([
  [
    'a deleted song',
    () => {
      const creation = buildCreateSong({ body: generateText(storageLimits.newSongs) });
      return [creation, { name: 'deleteSong', songId: creation.songId }];
    },
  ],
  [
    'a conflict',
    () => {
      const creation = buildCreateSong({ body: generateText(storageLimits.newSongs) });
      return [creation, buildUpdateSong(creation.songId, { body: 'Am' }, { body: 'stale' })];
    },
  ],
  ['notes on unknown songs', () => repeatMutations(() => [buildUpdateNote(randomUUID(), 'Slower')])],
  ['setlists', () => repeatMutations(() => [buildCreateSetlist()])],
  [
    'tombstones',
    () =>
      repeatMutations(() => {
        const creation = buildCreateArtist();
        return [creation, { name: 'deleteArtist', artistId: creation.artistId }];
      }),
  ],
])('the quota counts %s', async (_title, buildMutations) => {
  const client = await testServer.signIn();

  await client.applyMutations(...buildMutations());

  expect(await client.tryMutation(buildCreateSong())).toBe('storageFull');
});

describe('at the limit for new songs', () => {
  test('a stored song can be edited', async () => {
    const { client, songId } = await signInWithStoredBytes(storageLimits.newSongs);

    expect(await client.tryMutation(buildUpdateSong(songId, { body: 'Am' }))).toBe('accepted');
  });

  test("another user's song is accepted", async () => {
    await signInWithStoredBytes(storageLimits.newSongs);
    const otherClient = await testServer.signIn();

    expect(await otherClient.tryMutation(buildCreateSong())).toBe('accepted');
  });

  test('the erasure of a deleted song frees its bytes', async () => {
    const { client, songId } = await signInWithStoredBytes(storageLimits.newSongs);
    await client.applyMutations({ name: 'deleteSong', songId });
    testServer.clock.advanceTime(LIMITS.songRestoreDays * DAY_MS + 1);

    await testServer.runCleanup();

    expect(await client.tryMutation(buildCreateSong())).toBe('accepted');
  });
});

test.each([
  ['newSongs', null],
  ['otherEdits', 'storageFull'],
] as const)('at the limit %s, other edits get the rejection %s', async (limitName, rejection) => {
  const { client, songId } = await signInWithStoredBytes(storageLimits[limitName]);
  const setlistCreation = buildCreateSetlist();
  const mutations = [
    buildUpdateSong(songId, { bpm: 92 }),
    buildCreateArtist(),
    buildUpdateNote(songId, 'Slower'),
    setlistCreation,
    buildAddItems(setlistCreation.setlistId, [songId]),
    buildUpload(await client.fetchDocument(`song:${songId}`)),
  ];

  expect(await client.sendBatch(mutations)).toMatchObject(mutations.map(() => ({ rejection })));
});

test('a user past both limits can vote and delete', async () => {
  const { member, bandId, songId } = await createBandWithSharedSong(testServer);
  await createSong(member, { body: generateText(storageLimits.otherEdits) });

  const results = await member.sendBatch([
    { name: 'setVote', bandId, songId, value: 1 },
    { name: 'deleteSong', songId },
  ]);

  expect(results).toMatchObject([{ rejection: null }, { rejection: null }]);
});

test('the setlist ids of an unshareSong are not stored', async () => {
  const { member, bandId, songId } = await createBandWithSharedSong(testServer);
  const setlistId = randomUUID();

  await member.applyMutations({ name: 'unshareSong', bandId, songId, setlistIds: [setlistId] });

  expect(await testServer.dumpRows()).not.toContain(setlistId);
});

import { API_PATHS, type MutationInput } from '@setlist/protocol';
import pg from 'pg';

import {
  buildAddItems,
  buildCreateBand,
  buildCreateSetlist,
  buildUpdateDisplayName,
  buildUpdateNote,
  buildUpdateSong,
  createBand,
  createBandWithSharedSong,
  createSetlist,
  createSong,
  fetchItemIds,
} from '../../../test/builders.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';

const testServer = setUpTestServer();

/** More than the connections of the pool. */
const WAITER_COUNT = 15;

async function createScenario() {
  const band = await createBandWithSharedSong(testServer);
  const { setlistId } = await createSetlist(band.member, band.bandId);
  const personalSetlist = await createSetlist(band.member);
  const otherBandId = await createBand(band.member);
  return { ...band, setlistId, personalSetlistId: personalSetlist.setlistId, otherBandId };
}

type BuildMutations = (scenario: Awaited<ReturnType<typeof createScenario>>) => MutationInput[];

/** Runs `action` while a transaction of another instance holds the band's lock, then commits that transaction. */
async function runWithLockedBand<Result>(bandId: string, action: (holder: pg.Client) => Promise<Result>) {
  const holder = new pg.Client(testServer.databaseUrl);
  await holder.connect();
  try {
    await holder.query('begin');
    await holder.query('select from bands where id = $1 for update', [bandId]);
    const result = await action(holder);
    await holder.query('commit');
    return result;
  } finally {
    await holder.end();
  }
}

/** Starts a request, and resolves when a transaction has been rolled back since, as one that finds a lock taken is. */
async function startWaitingRequest<Result>(sendRequest: () => Promise<Result>) {
  const [{ start_time: startTime }] = await testServer.queryRows('select now()::text as start_time');
  const outcome = sendRequest();
  const statement = `select from pg_stat_activity where datname = current_database() and query = 'rollback' and query_start > $1`;
  const observer = new pg.Client(testServer.databaseUrl);
  await observer.connect();
  await waitUntil(async () => (await observer.query(statement, [startTime])).rows.length > 0);
  await observer.end();
  return { outcome };
}

test.each<[string, BuildMutations]>([
  ['a private note', ({ songId }) => [buildUpdateNote(songId, 'Slower')]],
  ['an edit of a shared song', ({ songId }) => [buildUpdateSong(songId, { bpm: 90 })]],
  ['a theme', () => [{ name: 'updateProfile', changes: { theme: { value: 'dark', base: 'system' } } }]],
  [
    'an item of a personal setlist',
    ({ personalSetlistId, songId }) => [buildAddItems(personalSetlistId, [songId])],
  ],
  ['a new band', () => [buildCreateBand()]],
  [
    "another band's new setlist and its item",
    ({ otherBandId, songId }) => {
      const creation = buildCreateSetlist(otherBandId);
      return [creation, buildAddItems(creation.setlistId, [songId])];
    },
  ],
])("%s is saved while one of the user's bands is locked", async (_title, buildMutations) => {
  const scenario = await createScenario();
  const mutations = buildMutations(scenario);

  const results = await runWithLockedBand(scenario.bandId, () => scenario.member.sendBatch(mutations));

  expect(results).toMatchObject(mutations.map(() => ({ rejection: null })));
});

test.each<[string, BuildMutations]>([
  ['a vote', ({ bandId, songId }) => [{ name: 'setVote', bandId, songId, value: 1 }]],
  ['an item of a band setlist', ({ setlistId, songId }) => [buildAddItems(setlistId, [songId])]],
])('%s checks membership only after it has locked the band', async (_title, buildMutations) => {
  const scenario = await createScenario();

  const { outcome } = await runWithLockedBand(scenario.bandId, async (holder) => {
    const request = await startWaitingRequest(() => scenario.member.sendBatch(buildMutations(scenario)));
    await holder.query('delete from memberships where band_id = $1 and user_id = $2', [
      scenario.bandId,
      scenario.member.userId,
    ]);
    return request;
  });

  expect(await outcome).toMatchObject([{ rejection: 'noAccess' }]);
});

test("a batch that waits for one band does not block the user's other band", async () => {
  const { owner, member, bandId, otherBandId } = await createScenario();
  await owner.joinBand(otherBandId, member);

  const { rejection, outcome } = await runWithLockedBand(bandId, async () => ({
    ...(await startWaitingRequest(() => member.tryMutation(buildUpdateDisplayName('Ana')))),
    rejection: await owner.tryMutation(buildCreateSetlist(otherBandId)),
  }));

  expect([rejection, await outcome]).toEqual(['accepted', 'accepted']);
});

test("more waiters than pooled connections do not block a non-member's request", async () => {
  const [owner, nonMember] = [await testServer.signIn(), await testServer.signIn()];
  const members = await Promise.all(Array.from({ length: WAITER_COUNT }, () => testServer.signIn()));
  const bandId = await createBand(owner, ...members);

  const { songId, outcome } = await runWithLockedBand(bandId, async () => ({
    ...(await startWaitingRequest(() =>
      Promise.all([
        ...members.map((member) => member.postBatch([buildCreateSetlist(bandId)])),
        ...members.map(() => owner.postJson(API_PATHS.inviteCodes, { bandId })),
      ]),
    )),
    songId: await createSong(nonMember),
  }));

  expect(await nonMember.fetchContent('song', songId)).toBeDefined();
  expect(new Set((await outcome).map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
});

test('simultaneous edits of one setlist on two instances are all kept', async () => {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
  const { setlistId } = await createSetlist(owner, bandId);

  await testServer.runSecondInstance(async (instance) => {
    const clients = [owner, await instance.signIn(member.email)];
    const senders = Array.from({ length: WAITER_COUNT }, () => clients).flat();
    await Promise.all(senders.map((sender) => sender.applyMutations(buildAddItems(setlistId, [songId]))));
  });

  expect(await fetchItemIds(owner, setlistId)).toHaveLength(2 * WAITER_COUNT);
});

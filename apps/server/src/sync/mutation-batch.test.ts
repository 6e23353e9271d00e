import { randomUUID } from 'node:crypto';

import {
  buildCreateSetlist,
  buildCreateSong,
  buildUpdateSong,
  createSong,
  fetchConflictBodies,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

/** Runs `action` while every insert into `tableName` executes the PL/pgSQL `statement`. */
async function runWithInsertTrigger<Result>(
  tableName: string,
  statement: string,
  action: () => Promise<Result>,
) {
  await testServer.queryRows(`
    create function inject_fault() returns trigger language plpgsql as $$ begin ${statement}; return new; end $$;
    create trigger fault before insert on ${tableName} for each row execute function inject_fault()`);
  try {
    return await action();
  } finally {
    await testServer.queryRows('drop function inject_fault cascade');
  }
}

describe('a repeated mutation', () => {
  test('returns the stored result and has no second effect', async () => {
    const client = await testServer.signIn();
    const songId = await createSong(client);
    const deletion = { id: randomUUID(), name: 'deleteSong', songId } as const;
    const firstResults = await client.sendBatch([deletion]);
    await client.applyMutations({ name: 'restoreSong', songId });

    expect(await client.sendBatch([deletion])).toEqual(firstResults);
    expect(await client.fetchContent('song', songId)).toMatchObject({ deletedAt: null });
  });

  test('stays rejected after the cause of its rejection is gone', async () => {
    const client = await testServer.signIn();
    const creation = buildCreateSong();
    const deletion = { id: randomUUID(), name: 'deleteSong', songId: creation.songId } as const;

    const results = await client.sendBatch([deletion, creation, deletion]);

    expect(results.map(({ rejection }) => rejection)).toEqual(['noAccess', null, 'noAccess']);
  });

  test('is applied once when it reaches two instances together', async () => {
    const client = await testServer.signIn();
    const id = randomUUID();

    await testServer.runSecondInstance(async (instance) => {
      const clients = [client, await instance.signIn(client.email)];
      await Promise.all(clients.map((sender) => sender.applyMutations({ ...buildCreateSong(), id })));
    });

    expect(Object.keys(await client.fetchManifest()).filter((key) => key.startsWith('song:'))).toHaveLength(
      1,
    );
  });

  test("does not return another user's result", async () => {
    const [first, second] = [await testServer.signIn(), await testServer.signIn()];
    const id = randomUUID();
    await first.applyMutations({ ...buildCreateSong(), id });
    const creation = { ...buildCreateSong(), id };

    expect(await second.sendBatch([creation])).toMatchObject([
      { mutationId: id, rejection: null, documentIds: [`song:${creation.songId}`] },
    ]);
  });
});

test("a create for one of the user's own ids changes nothing", async () => {
  const client = await testServer.signIn();
  const songId = await createSong(client);
  const manifest = await client.fetchManifest();

  await client.applyMutations({ ...buildCreateSong({ title: 'Other' }), songId });

  expect(await client.fetchManifest()).toEqual(manifest);
});

test('an effect is not committed without its result', async () => {
  const client = await testServer.signIn();
  const creation = buildCreateSong();

  await runWithInsertTrigger('mutation_results', 'raise disk_full', () => client.postBatch([creation]));

  expect(await client.fetchContent('song', creation.songId)).toBeUndefined();
});

test.each([
  ['an empty title', buildCreateSong({ title: ' ' })],
  ['a body past the limit', buildCreateSong({ body: 'x'.repeat(50_001) })],
  ['a date that only PostgreSQL refuses', buildCreateSetlist(null, { date: '0000-01-01' })],
])('a mutation with %s is rejected alone', async (_title, invalidMutation) => {
  const client = await testServer.signIn();

  const results = await client.sendBatch([buildCreateSong(), invalidMutation, buildCreateSong()]);

  expect(results.map(({ rejection }) => rejection)).toEqual([null, 'invalid', null]);
  expect(Object.keys(await client.fetchManifest()).filter((key) => key.startsWith('song:'))).toHaveLength(2);
});

test('a mutation that precedes a rejected one takes effect once', async () => {
  const client = await testServer.signIn();
  const songId = await createSong(client);

  await client.sendBatch([
    buildUpdateSong(songId, { body: 'Am F' }, { body: 'stale' }),
    { name: 'deleteSong', songId: randomUUID() },
  ]);

  expect(await fetchConflictBodies(client)).toHaveLength(1);
});

test('NUL characters and lone surrogates are removed from text', async () => {
  const client = await testServer.signIn();

  const songId = await createSong(client, { title: 'Ra\0in', body: 'G\ud83c 🎸', tags: ['fo\udfb8\0lk'] });

  expect(await client.fetchContent('song', songId)).toMatchObject({
    title: 'Rain',
    body: 'G 🎸',
    tags: ['folk'],
  });
});

test.each([
  ['a deadlock', 'raise deadlock_detected'],
  ['a full disk', 'raise disk_full'],
  ['a lost connection', 'perform pg_terminate_backend(pg_backend_pid()); perform pg_sleep(5)'],
])('%s is a server error, and the retry is accepted', async (_title, statement) => {
  const client = await testServer.signIn();
  const creation = { ...buildCreateSong(), id: randomUUID() };

  const response = await runWithInsertTrigger('songs', statement, () => client.postBatch([creation]));

  expect([response.statusCode, response.json().code]).toEqual([500, 'serverError']);
  expect(await client.tryMutation(creation)).toBe('accepted');
});

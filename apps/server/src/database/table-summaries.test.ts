import { API_PATHS } from '@setlist/protocol';

import { createBandWithSharedSong, createSetlist, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { measureStoredBytes } from '../sync/quotas/storage-queries.ts';

const testServer = setUpTestServer();

test('every table that readable_documents reads is tracked by `call track_table` in a migration', async () => {
  const rows = await testServer.queryRows(`
    with recursive relations(name) as (
      select 'readable_documents'::name collate "C"
      union
      select table_name::name from information_schema.view_table_usage join relations on view_name = name
    )
    select name, exists(select from pg_trigger where tgrelid = name::text::regclass and tgname = 'summarize_update') as is_tracked
    from relations join pg_tables on tablename = name and schemaname = 'public'`);

  expect(rows).toContainEqual({ name: 'band_setlist_songs', is_tracked: true });
  expect(rows.filter((row) => !row.is_tracked)).toEqual([]);
});

test('the stored bytes return to their earlier value when a large song shrinks again', async () => {
  const client = await testServer.signIn();
  const songId = await createSong(client, { body: 'G' });
  const initialBytes = await measureStoredBytes(testServer.database, client.userId);
  const largeBody = 'G D Em C\n'.repeat(5_000);

  await testServer.queryRows('update songs set body = $1 where id = $2', [largeBody, songId]);
  const largeBytes = await measureStoredBytes(testServer.database, client.userId);
  await testServer.queryRows(`update songs set body = 'G' where id = $1`, [songId]);

  expect(largeBytes - initialBytes).toBeCloseTo(largeBody.length, -1);
  expect(await measureStoredBytes(testServer.database, client.userId)).toBe(initialBytes);
});

test("a band setlist counts towards its creator's stored bytes", async () => {
  const { owner, bandId } = await createBandWithSharedSong(testServer);
  const initialBytes = await measureStoredBytes(testServer.database, owner.userId);

  await createSetlist(owner, bandId);

  expect(await measureStoredBytes(testServer.database, owner.userId)).toBeGreaterThan(initialBytes);
});

test('deleting an account leaves no summary of the user or of their band', async () => {
  const { owner, bandId, songId } = await createBandWithSharedSong(testServer);
  await createSetlist(owner, bandId, [songId, await createSong(owner)]);

  await owner.sendRequest({ method: 'DELETE', url: API_PATHS.account });

  const statement = 'select from table_summaries where scope_id = any($1) or owner_id = any($1)';
  expect(await testServer.queryRows(statement, [[owner.userId, bandId]])).toEqual([]);
});

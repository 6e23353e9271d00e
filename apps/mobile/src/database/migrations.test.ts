import { sql } from 'drizzle-orm';
import { USER_ID } from '../../test/builders.ts';
import { createNodeSqlite } from '../../test/node-sqlite.ts';
import { openDatabase } from './database.ts';
import { songViews } from './local-tables.ts';
import { MIGRATIONS } from './migrations.ts';
import { syncState } from './sync-tables.ts';
import { songs } from './view-tables.ts';

/** Creates a file of the first schema version, runs `statement` on it, and opens it with the current code. */
async function openFirstVersionFile(statement: string) {
  const sqlite = createNodeSqlite();
  const connection = await sqlite.openConnection(`user-${USER_ID}.sqlite`);
  for (const setUpStatement of [...MIGRATIONS[0], 'pragma user_version = 1', statement]) {
    await connection.executeRaw(setUpStatement, []);
  }
  return openDatabase(sqlite, USER_ID);
}

test('a file of the first version keeps its completed first sync', async () => {
  const database = await openFirstVersionFile(
    `update sync_state set manifest_etag = 'W/"1"', has_completed_first_sync = 1`,
  );

  const rows = await database.read((executor) => executor.select().from(syncState));

  expect(rows).toEqual([{ hasCompletedFirstSync: true }]);
});

test('a song in a file of the first version is indexed again when its title changes', async () => {
  const database = await openFirstVersionFile(
    `insert into songs (id, owner_id, title, folded_title, written_capo_fret, tags, source, created_at,
      updated_at, is_erased, body, lyrics)
    values ('id', 'owner', 'Rain Road', 'rain road', 0, '[]', 'manual', 0, 0, 0, '', '')`,
  );

  await database.write((executor) => executor.update(songs).set({ title: 'Slow River' }));

  const matches = await database.read((executor) =>
    executor.values(sql`select rowid from song_name_search('river NOT rain')`),
  );
  expect(matches).toHaveLength(1);
});

test.each([
  ['chords', null],
  ['lyrics', 'lyrics'],
])('the notation %s of a released song view becomes %s', async (releasedNotation, notation) => {
  const database = await openFirstVersionFile(
    `insert into song_views (song_id, transpose, notation, font_size, scroll_speed)
    values ('id', 2, '${releasedNotation}', 18, 4)`,
  );

  const rows = await database.read((executor) => executor.select().from(songViews));

  expect(rows).toMatchObject([{ transpose: 2, notation, instrumentSemitones: null }]);
});

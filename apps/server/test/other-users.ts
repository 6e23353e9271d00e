import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { AUTH_TOKEN_LIFETIME_MS } from '../src/auth/auth-tokens.ts';
import { DAY_MS } from '../src/clock.ts';
import type { TestServer } from './test-server.ts';

const SONGS_PER_USER = 20;
const SHARED_SONGS_PER_USER = 5;
const MEMBERS_PER_BAND = 4;

/**
 * Inserts `userCount` users by SQL, in bands of four, each with a token, an artist, songs, a note, shared songs,
 * votes and a band setlist with a share link. Then it updates the planner's statistics, and stops autovacuum from
 * adding to a cost.
 */
export async function insertOtherUsers(testServer: TestServer, userCount: number) {
  const prefix = randomUUID();
  const now = testServer.clock.getTime();
  const buildId = (kind: string, index: string) => `md5('${prefix}${kind}' || (${index}))::uuid`;
  const firstMemberIndex = `user_index - user_index % ${MEMBERS_PER_BAND}`;
  const userId = buildId('user', 'user_index');
  const bandId = buildId('band', firstMemberIndex);
  const setlistId = buildId('setlist', 'user_index');
  const artistId = buildId('artist', 'user_index');
  const songId = buildId('song', `user_index || ':' || song_index`);
  const eachUser = `generate_series(0, ${userCount - 1}) as user_index`;
  const eachSong = (songCount: number) => `${eachUser}, generate_series(1, ${songCount}) as song_index`;
  const eachSharedSong = eachSong(SHARED_SONGS_PER_USER);

  await runWithoutTimeout(testServer, [
    `insert into users (id, email, display_name, locale, theme, prefer_flats, created_at, version, updated_at)
     select ${userId}, ${userId} || '@example.com', 'Ana', 'en', 'system', false, 0, 'v', 0 from ${eachUser}`,
    `insert into auth_tokens (token_hash, user_id, expires_at)
     select ${userId}, ${userId}, ${now + AUTH_TOKEN_LIFETIME_MS} from ${eachUser}`,
    `insert into rate_limit_counters select ${userId}, 1, ${Date.now() + DAY_MS} from ${eachUser}`,
    `insert into artists (id, owner_id, name, created_at, version, updated_at)
     select ${artistId}, ${userId}, 'The Lanterns', 0, 'v', 0 from ${eachUser}`,
    `insert into songs (id, owner_id, artist_id, title, tags, source, is_erased, body, written_capo_fret,
       replaced_sheet_hashes, created_at, version, updated_at)
     select ${songId}, ${userId}, ${artistId}, 'Rain Road', '[]', 'manual', false, repeat('G D Em C ', 20), 0, '[]', 0, 'v', 0
     from ${eachSong(SONGS_PER_USER)}`,
    `insert into mutation_results (user_id, mutation_id, document_ids, received_at)
     select ${userId}, ${songId}, '[]', ${now - DAY_MS} from ${eachSharedSong}`,
    `insert into song_notes (owner_id, song_id, text, version, updated_at)
     select ${userId}, ${songId}, 'Slower', 'v', 0 from ${eachSong(1)}`,
    `insert into bands (id, owner_id, name, invite_code, created_at, version, updated_at)
     select ${bandId}, ${userId}, 'North', ${bandId}, 0, 'v', 0 from ${eachUser} where user_index = ${firstMemberIndex}`,
    `insert into memberships (band_id, user_id, joined_at) select ${bandId}, ${userId}, 0 from ${eachUser}`,
    `insert into repertoire_entries (band_id, song_id, added_by, added_at, version, updated_at)
     select ${bandId}, ${songId}, ${userId}, 0, 'v', 0 from ${eachSharedSong}`,
    `insert into votes (band_id, song_id, user_id, value)
     select ${bandId}, ${songId}, ${userId}, 1 from ${eachSharedSong}`,
    `insert into setlists (id, owner_id, band_id, name, kind, items, share_link, created_at, version, updated_at)
     select ${setlistId}, ${userId}, ${bandId}, 'Harbor Festival', 'show', '[]',
       jsonb_build_object('token', ${setlistId}, 'createdBy', ${userId}, 'createdAt', 0), 0, 'v', 0 from ${eachUser}`,
    `insert into band_setlist_songs (setlist_id, band_id, song_id)
     select ${setlistId}, ${bandId}, ${songId} from ${eachSharedSong}`,
    `do $$ declare name text; begin
       for name in select tablename from pg_tables where schemaname = 'public' loop
         execute format('alter table %I set (autovacuum_enabled = false)', name);
       end loop;
     end $$`,
    'vacuum analyze',
  ]);
}

/** The server's own connections would end a statement that takes over 15 seconds. */
async function runWithoutTimeout({ databaseUrl }: TestServer, statements: string[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
    await client.query('select pg_stat_force_next_flush()');
  } finally {
    await client.end();
  }
}

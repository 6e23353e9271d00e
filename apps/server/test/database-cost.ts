import type { TestServer } from './test-server.ts';
import { waitUntil } from './wait-until.ts';

export interface DatabaseCost {
  /** The pages of tables and indexes that PostgreSQL read, from its cache or from disk. */
  bufferCount: number;
  /** The tables of which sequential scans read at least `MIN_SCANNED_ROW_COUNT` rows. */
  scannedTableNames: string[];
}

/** For a table of a few pages, a sequential scan is cheaper than an index. */
const MIN_SCANNED_ROW_COUNT = 200;

/** Runs `statement` on each pooled connection, once all are idle, and returns the first row of each. */
export async function queryEachConnection({ database }: TestServer, statement: string) {
  const pool = database.$client;
  await waitUntil(() => pool.idleCount === pool.totalCount);
  const clients = await Promise.all(Array.from({ length: pool.totalCount }, () => pool.connect()));
  const rows = [];
  for (const client of clients) {
    rows.push((await client.query(statement)).rows[0]);
    client.release();
  }
  return rows;
}

async function readStatistics(
  testServer: TestServer,
): Promise<{ name: string; buffers: number; scanned: number }[]> {
  // A backend reports its statistics at most once a second, unless it is told to.
  await queryEachConnection(testServer, 'select pg_stat_force_next_flush()');
  return testServer.queryRows(`
    select relname as name, seq_tup_read::float as scanned, (
      heap_blks_hit + heap_blks_read + idx_blks_hit + idx_blks_read + coalesce(toast_blks_hit + toast_blks_read, 0)
    )::float as buffers
    from pg_statio_user_tables join pg_stat_user_tables using (relid, relname) order by relid`);
}

/** Returns what `action` costs in the server's database. Unlike a time, it does not depend on the machine's load. */
export async function measureDatabaseCost(
  testServer: TestServer,
  action: () => Promise<unknown>,
): Promise<DatabaseCost> {
  const before = await readStatistics(testServer);
  await action();
  const tables = (await readStatistics(testServer)).map(({ name, buffers, scanned }, index) => ({
    name,
    buffers: buffers - (before[index]?.buffers ?? 0),
    scanned: scanned - (before[index]?.scanned ?? 0),
  }));
  return {
    bufferCount: tables.reduce((sum, { buffers }) => sum + buffers, 0),
    scannedTableNames: tables
      .filter(({ scanned }) => scanned >= MIN_SCANNED_ROW_COUNT)
      .map(({ name }) => name),
  };
}

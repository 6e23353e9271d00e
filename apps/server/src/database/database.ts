import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

// pg emits `error` when a connection drops, which ends the process unless there is a listener. No handling
// is needed: the pool discards the connection, and a query that uses it rejects.
function ignoreConnectionError(): void {}

export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 30_000,
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Use this instead of `database.transaction`, which never releases its connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Executor) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(run, config);
  } finally {
    client.release();
  }
}

import { Socket } from 'node:net';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** PostgreSQL ends a statement, or a transaction that sends none, after this time. That releases its locks. */
const STATEMENT_TIMEOUT_MS = 15_000;
/** Longer than a statement, and than the 10 seconds for which the pool keeps an idle connection. */
const STALL_TIMEOUT_MS = 20_000;

// The default `random_page_cost` assumes a rotating disk, and makes a lookup of 100 ids scan every user's rows.
const SESSION_SETTINGS = `
  set statement_timeout = ${STATEMENT_TIMEOUT_MS};
  set idle_in_transaction_session_timeout = ${STATEMENT_TIMEOUT_MS};
  set random_page_cost = 1.1`;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

// pg emits `error` when a connection drops, which ends the process unless there is a listener. No handling
// is needed: the pool discards the connection, and a query that uses it rejects.
function ignoreConnectionError(): void {}

/**
 * Returns a socket that fails after `stallTimeoutMs` with no traffic, which rejects its query and frees its slot in
 * the pool. PostgreSQL's own timeouts do not reach the server through a stalled network or pooler.
 */
function createSocket(stallTimeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(stallTimeoutMs, () =>
    socket.destroy(new Error(`database connection had no traffic for ${stallTimeoutMs} ms`)),
  );
}

export function openDatabase(databaseUrl: string, stallTimeoutMs = STALL_TIMEOUT_MS): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    stream: () => createSocket(stallTimeoutMs),
    // PgBouncer refuses these settings as startup parameters.
    onConnect: (client) => client.query(SESSION_SETTINGS),
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Returns an unconnected client outside the pool, with the pool's options except `overrides`. */
export function createDedicatedClient(database: Database, overrides: pg.ClientConfig): pg.Client {
  return new pg.Client({ ...database.$client.options, ...overrides }).on('error', ignoreConnectionError);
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

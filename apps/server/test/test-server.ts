import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { signInClient } from '../dev/api-client.ts';
import { DEV_AUTH_SECRET, DEV_OPERATOR_EMAIL, UNLIMITED_RATE_LIMITS } from '../dev/dev-server.ts';
import { createInMemoryMailer } from '../dev/in-memory-mailer.ts';
import { closeDatabase, openDatabase, type Database } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createServer, type ServerDependencies } from '../src/server.ts';
import { waitUntil } from './wait-until.ts';

export const TEST_PUBLIC_URL = 'https://setlist.example';

/** A clock that moves only when a test moves it. */
function createTestClock() {
  let time = Date.UTC(2030, 0, 1);
  return {
    getTime: () => time,
    advanceTime(durationMs: number) {
      time += durationMs;
    },
  };
}

/** The real server on a loopback port and real PostgreSQL, with a test clock, mailer and log. */
export class TestServer {
  readonly clock = createTestClock();
  readonly mailer = createInMemoryMailer();
  readonly logLines: string[] = [];
  server!: FastifyInstance;
  database!: Database;
  databaseUrl!: string;
  url!: string;

  async start(databaseUrl: string, overrides?: Partial<ServerDependencies>) {
    this.databaseUrl = databaseUrl;
    this.database = overrides?.database ?? openDatabase(databaseUrl);
    await migrateDatabase(this.database);
    this.server = await createServer({
      database: this.database,
      mailer: this.mailer,
      clock: this.clock,
      authSecret: DEV_AUTH_SECRET,
      publicUrl: TEST_PUBLIC_URL,
      operatorEmail: DEV_OPERATOR_EMAIL,
      rateLimits: UNLIMITED_RATE_LIMITS,
      trustedProxies: [],
      logging: { level: 'info', stream: { write: (line) => this.logLines.push(line) } },
      ...overrides,
    });
    this.url = await this.server.listen({ host: '127.0.0.1', port: 0 });
  }

  async close() {
    await this.server.close();
    await closeDatabase(this.database);
  }

  /** Runs `action` with a second instance on the same database and clock, then closes it. */
  async runSecondInstance<Result>(
    action: (instance: TestServer) => Promise<Result>,
    overrides?: Partial<ServerDependencies>,
  ) {
    const instance = new TestServer();
    await instance.start(this.databaseUrl, { clock: this.clock, ...overrides });
    try {
      return await action(instance);
    } finally {
      await instance.close();
    }
  }

  /** An instance starts the cleanup when it is ready, and closing it awaits that run. */
  runCleanup() {
    return this.runSecondInstance(() => Promise.resolve());
  }

  /** Signs in as a new user, or as the user of `email` on another device. */
  signIn(email = createEmail()) {
    return signInClient(this, email);
  }

  async queryRows(statement: string, values?: unknown[]) {
    return (await this.database.$client.query(statement, values)).rows;
  }

  waitForBlockedQuery() {
    const statement = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return waitUntil(async () => (await this.queryRows(statement)).length > 0);
  }

  /** Returns the text of every row of every table. */
  async dumpRows(): Promise<string> {
    const [{ dump }] = await this.queryRows(`
      select string_agg(query_to_xml(format('table %I', tablename), false, false, '')::text, '') as dump
      from pg_tables where schemaname = 'public'`);
    return dump;
  }
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

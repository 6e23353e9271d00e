import { randomUUID } from 'node:crypto';

import { LIMITS, type MutationInput } from '@setlist/protocol';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../apps/mobile/src/database/database.ts';
import { createHttpBackend } from '../../apps/mobile/src/services/backend/backend-http.ts';
import { commitMutations } from '../../apps/mobile/src/sync/commit-mutations.ts';
import type { Outcome } from '../../apps/mobile/src/sync/settle-mutations.ts';
import type { SyncContext } from '../../apps/mobile/src/sync/sync-context.ts';
import { SyncLoop } from '../../apps/mobile/src/sync/sync-loop.ts';
import { openSyncedDatabase } from '../../apps/mobile/src/sync/upgrade-stored-data.ts';
import { nodeHashing } from '../../apps/mobile/test/node-hashing.ts';
import { createNodeSqlite } from '../../apps/mobile/test/node-sqlite.ts';
import type { ApiClient } from '../../apps/server/dev/api-client.ts';
import { DEV_AUTH_SECRET } from '../../apps/server/dev/dev-server.ts';
import { DAY_MS, MINUTE_MS } from '../../apps/server/src/clock.ts';
import { finishRestore } from '../../apps/server/src/restore/finish-restore.ts';
import { createLockRetrier } from '../../apps/server/src/sync/locks/lock-retries.ts';
import { createEmail, type TestServer } from '../../apps/server/test/test-server.ts';

export const PAST_REPLAY_PERIOD_MS = (LIMITS.replayDays + 1) * DAY_MS;

/** The app's sync loop and database on the real server. It has no socket, and syncs only when a test says so. */
export class TestDevice {
  readonly rejections: Outcome[] = [];
  /** Reads the server's state as this device's user. */
  client!: ApiClient;

  private readonly testServer: TestServer;
  private readonly email: string;
  private database: Database | undefined;
  private context!: SyncContext;

  constructor(testServer: TestServer, email: string) {
    this.testServer = testServer;
    this.email = email;
  }

  /** Gets a new token, keeps the file, and syncs. */
  async signIn() {
    const { url, clock } = this.testServer;
    this.client = await this.testServer.signIn(this.email);
    const { userId, authToken } = this.client;
    this.database ??= await openSyncedDatabase(createNodeSqlite(), userId);
    this.context = {
      userId,
      authToken,
      backend: createHttpBackend(url),
      database: this.database,
      hashing: nodeHashing,
      ids: { createId: randomUUID },
      getTime: clock.getTime,
    };
    await this.sync();
    return this;
  }

  async sync() {
    const errors: unknown[] = [];
    const loop = new SyncLoop(this.context, {
      reportError: (error) => errors.push(error),
      reportUnrecognizedChord() {},
    });
    loop.rejections.subscribe((outcomes) => this.rejections.push(...outcomes));
    await loop.syncAll();
    loop.stop();
    if (loop.status.failure) throw new Error(`sync failed: ${loop.status.failure}`, { cause: errors[0] });
    this.testServer.clock.advanceTime(MINUTE_MS);
  }

  async editOffline(...inputs: MutationInput[]) {
    await commitMutations(this.context, inputs);
    this.testServer.clock.advanceTime(MINUTE_MS);
  }

  async edit(...inputs: MutationInput[]) {
    await this.editOffline(...inputs);
    await this.sync();
  }

  readRows<Table extends SQLiteTable>(table: Table) {
    return this.context.database.read((executor) => executor.select().from(table));
  }
}

/** Returns a signed-in device of a new user, or another device of the user of `other`. */
export function createDevice(testServer: TestServer, other?: TestDevice) {
  return new TestDevice(testServer, other?.client.email ?? createEmail()).signIn();
}

/** Returns the function that restores the database to its present rows, and runs the restore command. */
export async function createBackup(testServer: TestServer) {
  const { database, clock, server } = testServer;
  const tables = await testServer.queryRows(`select tablename from pg_tables where schemaname = 'public'`);
  const schemaName = `"backup_${randomUUID()}"`;
  const buildStatements = (build: (name: string) => string) =>
    tables.map(({ tablename }) => build(tablename)).join(';');
  await testServer.queryRows(`create schema ${schemaName};
    ${buildStatements((name) => `create table ${schemaName}.${name} as table ${name}`)}`);

  return async (deletedUserIds?: string[], transferredBandIds?: string[]) => {
    // As pg_restore does, this loads the rows with no trigger and no foreign key check.
    await testServer.queryRows(`set local session_replication_role = replica;
      ${buildStatements((name) => `delete from ${name}; insert into ${name} table ${schemaName}.${name}`)}`);
    const services = { database, clock, authSecret: DEV_AUTH_SECRET, log: server.log };
    await finishRestore(
      { ...services, runWithLockRetries: createLockRetrier() },
      deletedUserIds,
      transferredBandIds,
    );
    clock.advanceTime(MINUTE_MS);
  };
}

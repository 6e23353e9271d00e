import { Semaphore } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createEmitter } from '../services/emitter.ts';
import type { Sqlite, SqliteConnection } from '../services/sqlite.ts';
import { MIGRATIONS } from './migrations.ts';

/** A query builder. It is valid only inside `read` or `write`. */
export type Executor = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/**
 * One user's SQLite file. Calls start in order. Reads overlap and a write runs alone, so calling one inside another
 * can deadlock.
 */
export interface Database {
  read<Result>(query: (executor: Executor) => PromiseLike<Result>): Promise<Result>;
  /** Runs `change` in a transaction. */
  write<Result>(change: (executor: Executor) => PromiseLike<Result>): Promise<Result>;
  /** Calls `listener` after each commit with the names of the tables that it wrote. */
  subscribe(listener: (tableNames: ReadonlySet<string>) => void): () => void;
  /**
   * Replaces the whole content with a new schema and the rows that `insertRows` writes, in one transaction. Then it
   * rewrites the file, so that no free page holds the previous content.
   */
  replaceContent(insertRows: (executor: Executor) => Promise<void>): Promise<void>;
  close(): Promise<void>;
  deleteFile(): Promise<void>;
}

const CONNECTION_PRAGMAS = [
  // The app has one connection, so it can keep its lock, and WAL then needs no shared memory.
  'locking_mode = exclusive',
  'journal_mode = wal',
  'foreign_keys = on',
  // An Android app cannot write to SQLite's default temporary directories, which a large write or sort uses.
  'temp_store = memory',
];
const MAX_CONCURRENT_READS = 32;
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

async function applyMigrations(executor: Executor, fromVersion: number): Promise<void> {
  for (const statement of MIGRATIONS.slice(fromVersion).flat()) await executor.run(sql.raw(statement));
  await executor.run(sql.raw(`pragma user_version = ${MIGRATIONS.length}`));
}

/** A virtual table drops its own shadow tables, and any table its indexes and triggers. */
async function dropAllTables(executor: Executor): Promise<void> {
  const rows = await executor.values<[string]>(sql`
    select name from pragma_table_list where type in ('table', 'virtual') and name not like 'sqlite%'`);
  for (const [name] of rows) await executor.run(sql`drop table ${sql.identifier(name)}`);
}

function createDatabase(connection: SqliteConnection): Database {
  const semaphore = new Semaphore(MAX_CONCURRENT_READS);
  const commits = createEmitter<ReadonlySet<string>>();
  let writtenTableNames = new Set<string>();

  const executor = drizzle(
    async (statement, parameters, method) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
      if (tableName) writtenTableNames.add(tableName);
      const rows = await connection.executeRaw(statement, parameters);
      // For `get`, drizzle expects the row itself or undefined, although its type says array.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // drizzle reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );

  async function runTransaction<Result>(
    change: (executor: Executor) => PromiseLike<Result>,
  ): Promise<Result> {
    await connection.executeRaw('begin immediate', []);
    try {
      const result = await change(executor);
      await connection.executeRaw('commit', []);
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back. That second error must not replace the cause.
      await Promise.allSettled([connection.executeRaw('rollback', [])]);
      throw error;
    }
  }

  function runWithExclusiveAccess<Result>(task: () => Promise<Result>): Promise<Result> {
    return semaphore.runExclusive(task, { weight: MAX_CONCURRENT_READS });
  }

  return {
    read: (query) => semaphore.runExclusive(async () => query(executor)),
    write: (change) =>
      runWithExclusiveAccess(async () => {
        writtenTableNames = new Set();
        const result = await runTransaction(change);
        commits.emit(writtenTableNames);
        return result;
      }),
    subscribe: commits.subscribe,
    replaceContent: (insertRows) =>
      runWithExclusiveAccess(async () => {
        await runTransaction(async () => {
          await dropAllTables(executor);
          await applyMigrations(executor, 0);
          await insertRows(executor);
        });
        await executor.run(sql`vacuum`);
      }),
    close: () => runWithExclusiveAccess(() => connection.close()),
    deleteFile: () => runWithExclusiveAccess(() => connection.deleteFile()),
  };
}

async function migrateDatabase(database: Database): Promise<void> {
  const [version] = await database.read((executor) => executor.get<[number]>(sql`pragma user_version`));
  if (version > MIGRATIONS.length) {
    throw new Error(`Database schema version ${version} is newer than the supported ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;
  await database.write((executor) => applyMigrations(executor, version));
}

function openUserConnection(sqlite: Sqlite, userId: string): Promise<SqliteConnection> {
  return sqlite.openConnection(`user-${userId}.sqlite`);
}

/** Deletes the file of `userId` without reading it, so it works on a corrupt file. The file must be closed. */
export async function deleteDatabaseFile(sqlite: Sqlite, userId: string): Promise<void> {
  const connection = await openUserConnection(sqlite, userId);
  await connection.deleteFile();
}

/** Opens the file of `userId`, creating and migrating it as needed. */
export async function openDatabase(sqlite: Sqlite, userId: string): Promise<Database> {
  const connection = await openUserConnection(sqlite, userId);
  const database = createDatabase(connection);
  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.executeRaw(`pragma ${pragma}`, []);
    await migrateDatabase(database);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return database;
}

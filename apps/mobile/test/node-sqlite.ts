import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { Sqlite, SqlValue } from '../src/services/sqlite.ts';

interface SqliteFile {
  database: DatabaseSync;
  /** A statement refers to its database natively, so a WeakMap keyed by the database would never release either. */
  statements: Map<string, StatementSync>;
}

/** Preparing a statement costs several times as much as running it on a test's few rows. */
function prepareStatement({ database, statements }: SqliteFile, sql: string) {
  if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
  return statements.get(sql)!;
}

/** Copies rows and errors, because objects from outside Jest's sandbox fail strict equality and `instanceof`. */
function executeStatement(file: SqliteFile, sql: string, parameters: readonly SqlValue[]) {
  try {
    const statement = prepareStatement(file, sql);
    statement.setReturnArrays(true);
    const rows = statement.all(...parameters) as unknown as unknown[][];
    return Array.from(rows, (row) => [...row]);
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

/**
 * Returns the `Sqlite` service of one device, on in-memory node:sqlite databases. Opening a `fileName` again
 * models a restart: committed data is kept, an open transaction rolls back and the previous connection fails.
 * `pathsByFileName` names the databases that are existing files instead.
 */
export function createNodeSqlite(pathsByFileName: Record<string, string> = {}): Sqlite {
  const files = new Map<string, SqliteFile & { closeConnection: () => void }>();

  return {
    async openConnection(fileName) {
      const existingFile = files.get(fileName);
      existingFile?.closeConnection();
      const database = existingFile?.database ?? new DatabaseSync(pathsByFileName[fileName] ?? ':memory:');
      const statements = existingFile?.statements ?? new Map<string, StatementSync>();
      // SQLite's default for a new connection, and so the phone's. node:sqlite changes it.
      database.exec('PRAGMA foreign_keys = OFF');
      let isOpen = true;

      function assertOpen() {
        if (!isOpen) throw new Error(`The connection to ${fileName} is closed`);
      }

      function closeConnection() {
        if (isOpen && database.isTransaction) database.exec('ROLLBACK');
        isOpen = false;
      }

      files.set(fileName, { database, statements, closeConnection });
      return {
        async executeRaw(sql, parameters) {
          assertOpen();
          return executeStatement({ database, statements }, sql, parameters);
        },
        close: async () => closeConnection(),
        async deleteFile() {
          assertOpen();
          closeConnection();
          database.close();
          files.delete(fileName);
        },
      };
    },
  };
}

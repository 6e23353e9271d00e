import { openAsync } from '@op-engineering/op-sqlite';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeRaw(sql: string, parameters: readonly SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
  /** Closes the connection, which must be open, and deletes its database file. */
  deleteFile(): Promise<void>;
}

export interface Sqlite {
  /** Opens the database `fileName`, creating it if it is missing. */
  openConnection(fileName: string): Promise<SqliteConnection>;
}

export const sqlite: Sqlite = {
  async openConnection(fileName) {
    const database = await openAsync({ name: fileName });
    return {
      executeRaw: async (sql, parameters) => (await database.executeRaw(sql, [...parameters])).rawRows,
      close: () => database.closeAsync(),
      deleteFile: async () => database.delete(),
    };
  },
};

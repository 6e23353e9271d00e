import { sqlite as opSqlite, type Sqlite } from '../../src/services/sqlite.ts';
import { acquireSingleTabLock } from '../single-tab-lock.ts';

const RESET_STATEMENTS = [
  'PRAGMA writable_schema = ON',
  'DELETE FROM sqlite_schema',
  'PRAGMA writable_schema = RESET',
  'PRAGMA user_version = 0',
  'VACUUM',
];

const singleTabLock = acquireSingleTabLock();

/** op-sqlite's browser build cannot delete a file, so `deleteFile` resets the database to an empty one. */
export const sqlite: Sqlite = {
  async openConnection(fileName) {
    await singleTabLock;
    const connection = await opSqlite.openConnection(fileName);
    return {
      ...connection,
      async deleteFile() {
        for (const statement of RESET_STATEMENTS) await connection.executeRaw(statement, []);
        await connection.close();
      },
    };
  },
};

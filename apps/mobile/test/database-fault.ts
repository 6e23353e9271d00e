import { DatabaseSync } from 'node:sqlite';

/** Makes every SQLite statement throw, until the returned spy is restored. */
export function failDatabaseStatements() {
  return jest.spyOn(DatabaseSync.prototype, 'prepare').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
}

import { StatementSync } from 'node:sqlite';

/** Makes every SQLite statement throw, until the returned spy is restored. */
export function failDatabaseStatements() {
  return jest.spyOn(StatementSync.prototype, 'all').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
}

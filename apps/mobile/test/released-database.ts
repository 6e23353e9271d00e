import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS } from '../src/database/migrations.ts';
import type { Sqlite } from '../src/services/sqlite.ts';
import { USER_ID } from './builders.ts';

const RELEASED_MIGRATION_COUNT = 3;

/** Writes the file of `USER_ID` as the first release left it, with unsent edits, a draft and display settings. */
export async function writeReleasedDatabase(sqlite: Sqlite) {
  const lines = readFileSync(join(__dirname, 'released-database.sql'), 'utf8').split('\n');
  const connection = await sqlite.openConnection(`user-${USER_ID}.sqlite`);
  for (const statement of [
    ...MIGRATIONS.slice(0, RELEASED_MIGRATION_COUNT).flat(),
    ...lines.filter((line) => line.endsWith(';')),
    `pragma user_version = ${RELEASED_MIGRATION_COUNT}`,
  ]) {
    await connection.executeRaw(statement, []);
  }
  await connection.close();
}

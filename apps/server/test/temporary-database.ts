import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/databases.ts';

export interface TemporaryDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `chord_sheet_setlist_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  return { databaseUrl, drop: () => dropDatabase(databaseUrl) };
}

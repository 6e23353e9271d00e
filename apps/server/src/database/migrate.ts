import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { createDedicatedClient, type Database } from './database.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations. Instances that start together are serialized by an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  // It has no timeouts, because a migration and the wait for another instance's take any time.
  const client = createDedicatedClient(database, { stream: undefined });
  try {
    await client.connect();
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

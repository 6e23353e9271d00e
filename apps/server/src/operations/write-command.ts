import { systemClock } from '../clock.ts';
import { readCommandConfiguration } from '../configuration.ts';
import { closeDatabase, openDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import type { WriteServices } from '../services.ts';
import { createLockRetrier } from '../sync/locks/lock-retries.ts';

/** Runs an operator's `command` on the migrated database at DATABASE_URL, without a server. */
export async function runWithWriteServices<Result>(
  command: (services: WriteServices) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL, AUTH_SECRET } = readCommandConfiguration(process.env);
  const database = openDatabase(DATABASE_URL);
  try {
    await migrateDatabase(database);
    return await command({
      database,
      clock: systemClock,
      authSecret: AUTH_SECRET,
      runWithLockRetries: createLockRetrier(),
      log: console,
    });
  } finally {
    await closeDatabase(database);
  }
}

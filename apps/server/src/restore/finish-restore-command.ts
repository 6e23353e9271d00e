import { parseArgs } from 'node:util';

import { idSchema } from '@setlist/protocol';

import { systemClock } from '../clock.ts';
import { readRestoreConfiguration } from '../configuration.ts';
import { closeDatabase, openDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { exitWithError } from '../operations/exit.ts';
import { createLockRetrier } from '../sync/locks/lock-retries.ts';
import { finishRestore } from './finish-restore.ts';

async function runFinishRestoreCommand(args: string[]): Promise<void> {
  const { positionals: deletedUserIds, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'transferred-band': { type: 'string', multiple: true, default: [] } },
  });
  const transferredBandIds = values['transferred-band'];
  if (!idSchema.array().safeParse([...deletedUserIds, ...transferredBandIds]).success) {
    throw new Error('Usage: npm run restore:finish -- [id of a deleted user]... [--transferred-band id]...');
  }

  const { DATABASE_URL, AUTH_SECRET } = readRestoreConfiguration(process.env);
  const database = openDatabase(DATABASE_URL);
  try {
    await migrateDatabase(database);
    const services = {
      database,
      clock: systemClock,
      authSecret: AUTH_SECRET,
      runWithLockRetries: createLockRetrier(),
      log: console,
    };
    const deletedCount = await finishRestore(services, deletedUserIds, transferredBandIds);
    console.log(`Revoked every token and invite code. Accounts deleted again: ${deletedCount}.`);
  } finally {
    await closeDatabase(database);
  }
}

await runFinishRestoreCommand(process.argv.slice(2)).catch(exitWithError);

import { readDatabaseUrl } from '../configuration.ts';
import { closeDatabase, openDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { exitWithError } from '../operations/exit.ts';
import { importLyrics } from './import-lyrics.ts';

async function runImportCommand([directory, ...extraArguments]: string[]): Promise<void> {
  if (!directory || extraArguments.length > 0) throw new Error('Usage: npm run lyrics:import -- <directory>');

  const database = openDatabase(readDatabaseUrl(process.env));
  try {
    await migrateDatabase(database);
    const { importedCount, failures } = await importLyrics(database, directory);
    for (const { relativePath, reason } of failures) console.error(`${relativePath}: ${reason}`);
    console.log(`Imported: ${importedCount}. Failed: ${failures.length}.`);
    if (failures.length > 0 || importedCount === 0) process.exitCode = 1;
  } finally {
    await closeDatabase(database);
  }
}

await runImportCommand(process.argv.slice(2)).catch(exitWithError);

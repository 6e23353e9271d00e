import { inArray } from 'drizzle-orm';

import { openDatabase, type Executor } from '../../database/database.ts';
import { localValues, songViews } from '../../database/local-tables.ts';
import { prepareInsert } from '../../database/prepared-statements.ts';
import type { Sqlite } from '../../services/sqlite.ts';

/** The local values that outlive a sign-out. A value that holds a title or song text must not be listed. */
const PLAYER_SETTING_KEYS = [
  'readingSettings',
  'sessionSettings',
  'clickSettings',
  'pedalKeys',
  'librarySort',
  'repertoireSort',
];

/** The rows that never reach the server and that a sign-out keeps. */
export interface PlayerSettings {
  viewRows: (typeof songViews.$inferSelect)[];
  valueRows: (typeof localValues.$inferSelect)[];
}

const insertSongViews = prepareInsert(songViews);
const insertLocalValues = prepareInsert(localValues);

export async function readPlayerSettings(executor: Executor): Promise<PlayerSettings> {
  return {
    viewRows: await executor.select().from(songViews),
    valueRows: await executor.select().from(localValues).where(inArray(localValues.key, PLAYER_SETTING_KEYS)),
  };
}

/**
 * Creates a file for `userId` that holds only the given settings, unless there are none. The previous file must be
 * deleted: removing its rows instead would leave song text in free pages and in the search index.
 */
export async function createSettingsFile(
  sqlite: Sqlite,
  userId: string,
  { viewRows, valueRows }: PlayerSettings,
): Promise<void> {
  if (viewRows.length === 0 && valueRows.length === 0) return;
  const database = await openDatabase(sqlite, userId);
  await database
    .write(async (executor) => {
      await insertSongViews(executor, viewRows);
      await insertLocalValues(executor, valueRows);
    })
    .finally(database.close);
}

import { inArray } from 'drizzle-orm';

import type { Database, Executor } from '../../database/database.ts';
import { localValues, songViews } from '../../database/local-tables.ts';
import { prepareInsert } from '../../database/prepared-statements.ts';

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
interface PlayerSettings {
  viewRows: (typeof songViews.$inferSelect)[];
  valueRows: (typeof localValues.$inferSelect)[];
}

const insertSongViews = prepareInsert(songViews);
const insertLocalValues = prepareInsert(localValues);

async function readPlayerSettings(executor: Executor): Promise<PlayerSettings> {
  return {
    viewRows: await executor.select().from(songViews),
    valueRows: await executor.select().from(localValues).where(inArray(localValues.key, PLAYER_SETTING_KEYS)),
  };
}

/** Erases everything but the `PlayerSettings`. It is atomic, so a kill cannot lose them. */
export async function keepOnlyPlayerSettings(database: Database): Promise<void> {
  const { viewRows, valueRows } = await database.read(readPlayerSettings);
  await database.replaceContent(async (executor) => {
    await insertSongViews(executor, viewRows);
    await insertLocalValues(executor, valueRows);
  });
}

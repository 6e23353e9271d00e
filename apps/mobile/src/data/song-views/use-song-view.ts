import { getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../database/database.ts';
import { songViews } from '../../database/local-tables.ts';
import { isInList, prepareSelect, prepareUpsert } from '../../database/prepared-statements.ts';
import { useAccount } from '../account/account-context.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { useDatabaseAction } from '../use-database-action.ts';
import { useDatabaseQuery } from '../use-database-query.ts';

export type SongView = Omit<typeof songViews.$inferSelect, 'songId'>;

export const FONT_SIZE_RANGE = { min: 12, max: 40, step: 2 };

export const DEFAULT_SONG_VIEW: SongView = {
  transpose: 0,
  rewriteSemitones: 0,
  notation: null,
  instrumentSemitones: null,
  accidentals: null,
  playerCapoFret: null,
  assumedKey: null,
  fontSize: 18,
  sessionFontSize: null,
  scrollSpeed: 4,
  prefersPages: false,
};

const selectSongViews = prepareSelect((executor) => {
  const { songId, ...columns } = getTableColumns(songViews);
  return executor.select(columns).from(songViews).where(isInList(songId));
});
const upsertSongViews = prepareUpsert(songViews, songViews.songId);

async function readSongView(executor: Executor, songId: string): Promise<SongView> {
  const [view] = await selectSongViews(executor, [songId]);
  return view ?? DEFAULT_SONG_VIEW;
}

function writeSongView(executor: Executor, songId: string, view: SongView): Promise<void> {
  return upsertSongViews(executor, [{ songId, ...view }]);
}

function buildSongViewQuery(songId: string): DatabaseQuery<SongView> {
  return {
    key: ['songView', songId],
    tables: [songViews],
    read: (executor) => readSongView(executor, songId),
  };
}

/**
 * Returns how this player reads `songId` (undefined until it has been read), and a function that replaces it with
 * `getNextView`'s result. A change shows before it is written.
 */
export function useSongView(
  songId: string,
): [SongView | undefined, (getNextView: (view: SongView) => SongView) => void] {
  const { database, queryClient } = useAccount();
  const query = buildSongViewQuery(songId);
  const { data: view, error } = useDatabaseQuery(query);
  if (view === undefined && error) throw error;

  async function updateView(getNextView: (view: SongView) => SongView): Promise<void> {
    const cachedView = queryClient.getQueryData<SongView>(query.key);
    const nextView = cachedView && getNextView(cachedView);
    if (nextView) {
      // A read in flight would replace the change with the older view.
      void queryClient.cancelQueries({ queryKey: query.key, exact: true });
      queryClient.setQueryData(query.key, nextView);
    }
    await database.write(async (executor) =>
      writeSongView(executor, songId, nextView ?? getNextView(await readSongView(executor, songId))),
    );
  }

  return [view, useDatabaseAction(updateView, undefined)];
}

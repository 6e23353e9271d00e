import { useAccount } from '../../../data/account/account-context.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { songViews } from '../../../database/local-tables.ts';

/** Returns a function that makes every song use the font size of the session settings. */
export function useClearSongFontSizes(): () => void {
  const { database } = useAccount();
  return useDatabaseAction(async () => {
    await database.write((executor) => executor.update(songViews).set({ sessionFontSize: null }));
  }, undefined);
}

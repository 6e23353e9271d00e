import { songViews } from '../../database/local-tables.ts';
import { useAccount } from '../account/account-context.ts';
import { useDatabaseAction } from '../use-database-action.ts';

/** Returns a function that makes every song use the font size of the session settings. */
export function useClearSongFontSizes(): () => void {
  const { database } = useAccount();
  return useDatabaseAction(async () => {
    await database.write((executor) => executor.update(songViews).set({ sessionFontSize: null }));
  }, undefined);
}

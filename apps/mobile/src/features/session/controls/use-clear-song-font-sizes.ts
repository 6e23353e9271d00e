import { useAccount } from '../../../data/account/account-context.ts';
import { useReportWriteFailure } from '../../../data/use-report-write-failure.ts';
import { songViews } from '../../../database/local-tables.ts';

/** Returns a function that makes every song use the font size of the session settings. */
export function useClearSongFontSizes(): () => void {
  const { database } = useAccount();
  const reportWriteFailure = useReportWriteFailure();
  return () => {
    database
      .write((executor) => executor.update(songViews).set({ sessionFontSize: null }))
      .catch(reportWriteFailure);
  };
}

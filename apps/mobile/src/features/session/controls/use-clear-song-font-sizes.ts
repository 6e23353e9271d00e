import { songViews } from '../../../database/local-tables.ts';
import { useAccount } from '../../account/account-context.ts';
import { useReportWriteFailure } from '../../account/use-report-write-failure.ts';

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

import { useIsFocused } from 'expo-router';

import { repertoireEntries, repertoireVotes, songs } from '../../database/view-tables.ts';
import { useDatabaseQuery } from '../use-database-query.ts';
import { countEntries, type RepertoireCounts } from './repertoire-queries.ts';

/** Undefined until the counts have been read. */
export function useRepertoireCounts(bandId: string): RepertoireCounts | undefined {
  return useDatabaseQuery({
    key: ['repertoireCounts', bandId],
    tables: [repertoireEntries, repertoireVotes, songs],
    read: (executor) => countEntries(executor, bandId),
    // The screens under the Repertoire stay mounted, and would count every entry again on each vote.
    isPaused: !useIsFocused(),
  }).data;
}

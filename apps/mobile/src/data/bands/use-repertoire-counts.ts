import type { Band } from '@setlist/protocol';

import { repertoireEntries, repertoireVotes, songs } from '../../database/view-tables.ts';
import { useIsScreenVisible } from '../../ui/screen/pane.ts';
import { useDatabaseQuery } from '../use-database-query.ts';
import { countEntries, type RepertoireCounts } from './repertoire-queries.ts';
import { useRepertoireVisit } from './use-repertoire-visit.ts';

/** Undefined until the counts have been read. */
export function useRepertoireCounts(band: Band): RepertoireCounts | undefined {
  const [visitedAt] = useRepertoireVisit(band);
  return useDatabaseQuery({
    key: ['repertoireCounts', band.id, visitedAt],
    tables: [repertoireEntries, repertoireVotes, songs],
    read: (executor, userId) => countEntries(executor, userId, band.id, visitedAt),
    keepsPreviousData: true,
    // The screens under the Repertoire stay mounted, and would count every entry again on each vote.
    isPaused: !useIsScreenVisible(),
  }).data;
}

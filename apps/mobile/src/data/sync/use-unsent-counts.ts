import { songDrafts } from '../../database/local-tables.ts';
import { outbox, rejectedNotes, rejectedSongEdits } from '../../database/sync-tables.ts';
import { UNSENT_PAGE_TABLES } from '../pages/page-queries.ts';
import { useDatabaseQuery } from '../use-database-query.ts';
import { countUnsentWork, type UnsentCounts } from './unsent-queries.ts';

/** All counts are 0 until they have been read. */
export function useUnsentCounts(): UnsentCounts {
  const { data } = useDatabaseQuery({
    key: ['unsentCounts'],
    tables: [outbox, songDrafts, rejectedSongEdits, rejectedNotes, ...UNSENT_PAGE_TABLES],
    read: countUnsentWork,
  });
  return data ?? { mutationCount: 0, draftCount: 0, rejectedEditCount: 0, pageCount: 0 };
}

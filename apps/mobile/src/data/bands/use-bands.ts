import { sortByText, type Band } from '@setlist/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { bands } from '../../database/view-tables.ts';
import { useDatabaseQuery } from '../use-database-query.ts';

/** Returns the user's bands, by name. */
export function useBands(): UseQueryResult<Band[]> {
  return useDatabaseQuery({
    key: ['bands'],
    tables: [bands],
    read: async (executor) => sortByText(await executor.select().from(bands), ({ name }) => name),
  });
}

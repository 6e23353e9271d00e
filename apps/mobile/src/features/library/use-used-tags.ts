import type { UseQueryResult } from '@tanstack/react-query';

import { songTags } from '../../database/view-tables.ts';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { listUsedTags, type FilterOption } from './library-queries.ts';

export function useUsedTags(): UseQueryResult<FilterOption[]> {
  return useDatabaseQuery({ key: ['usedTags'], tables: [songTags], read: listUsedTags });
}

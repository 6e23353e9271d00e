import { QueryClient, type Query } from '@tanstack/react-query';
import type { Database } from '../database/database.ts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

/** Returns a cache of queries on `database`, each refreshed by a commit to one of its tables. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribe((tableNames) => {
    const predicate = (query: Query): boolean =>
      query.meta?.tableNames.some((name) => tableNames.has(name)) ?? false;
    // Removed instead of invalidated, so that a form never opens with outdated values.
    queryClient.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
    void queryClient.invalidateQueries({ predicate });
  });
  return queryClient;
}

import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '../data/account/account-context.ts';
import { fetchDatabaseQuery, type DatabaseQuery } from '../data/use-database-query.ts';

/** A read can wait behind a long write, as in the first sync. The screen then opens in its loading state. */
const READ_TIMEOUT_MS = 100;

/** Returns a function that reads `queries` and then opens `href`, whose screen finds their results cached. */
export function useNavigateWithData(): (href: Href, queries: DatabaseQuery<unknown>[]) => Promise<void> {
  const router = useRouter();
  const account = useAccount();
  return useCallback(
    async (href, queries) => {
      // After a failed read, the screen reads again and shows the error.
      const reads = Promise.allSettled(queries.map((query) => fetchDatabaseQuery(account, query)));
      await Promise.race([reads, new Promise((resolve) => setTimeout(resolve, READ_TIMEOUT_MS))]);
      router.navigate(href);
    },
    [account, router],
  );
}

import { hashKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { FIRST_PAGE_SIZE, type PagedQuery } from './database-query.ts';
import { useDatabaseQuery } from './use-database-query.ts';

export interface PagedRows<Row> {
  /** Undefined until the first read. After `key` changes, the previous rows stay until the new ones arrive. */
  rows: Row[] | undefined;
  /** Changes with `key`. */
  keyHash: string;
  isError: boolean;
  loadMore: () => void;
  /** Makes `rows` reach a page past the row at `rowIndex`, and returns whether they already do. */
  loadRow: (rowIndex: number) => boolean;
  /** True while `rows` are those of the previous key or limit. */
  isOutdated: boolean;
  retry: () => void;
}

/**
 * Reads the first rows of a long list. `loadMore` doubles the limit and reads from the start again, so the
 * rows are always one consistent snapshot, and reaching the end reads each row twice on average.
 */
export function usePagedQuery<Row>({ key, read, ...options }: PagedQuery<Row>): PagedRows<Row> {
  const keyHash = hashKey(key);
  const [extendedPage, setExtendedPage] = useState<{ keyHash: string; limit: number }>();
  const limit = extendedPage?.keyHash === keyHash ? extendedPage.limit : FIRST_PAGE_SIZE;
  // A key that is used again starts at the first page.
  useEffect(() => () => setExtendedPage(undefined), [keyHash]);

  const { data, isError, isPlaceholderData, refetch } = useDatabaseQuery({
    ...options,
    key: [...key, limit],
    read: (executor, userId) => read(executor, userId, limit),
    keepsPreviousData: true,
  });

  const hasMoreRows = data?.length === limit;
  function loadMore(): void {
    if (hasMoreRows) setExtendedPage({ keyHash, limit: limit * 2 });
  }

  function loadRow(rowIndex: number): boolean {
    const requiredLimit = rowIndex + FIRST_PAGE_SIZE;
    if (requiredLimit > limit) setExtendedPage({ keyHash, limit: requiredLimit });
    return requiredLimit <= limit && !isPlaceholderData;
  }

  return {
    keyHash,
    rows: data,
    isError,
    loadMore,
    loadRow,
    isOutdated: isPlaceholderData,
    retry: () => void refetch(),
  };
}

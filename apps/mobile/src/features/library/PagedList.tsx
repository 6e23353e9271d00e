import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { ErrorState } from '../../ui/ErrorState.tsx';
import { List } from '../../ui/List.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import type { PagedRows } from './use-paged-query.ts';

interface PagedListProps<Row> {
  pagedRows: PagedRows<Row>;
  renderItem: ListRenderItem<Row>;
  emptyState: ReactElement;
}

function getRowId(row: { id: string }): string {
  return row.id;
}

/** Shows the result of `usePagedQuery` in each of its states, and returns to the top for a new query. */
export function PagedList<Row extends { id: string }>({
  pagedRows,
  renderItem,
  emptyState,
}: PagedListProps<Row>): ReactElement {
  const { keyHash, rows, isError, loadMore, retry } = pagedRows;
  const listRef = useRef<FlashListRef<Row>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [keyHash]);

  if (isError) return <ErrorState onRetry={retry} />;
  if (!rows) return <LoadingState />;
  if (rows.length === 0) return emptyState;
  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={getRowId}
      renderItem={renderItem}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
    />
  );
}

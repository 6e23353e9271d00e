import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';

import type { PagedRows } from '../../data/use-paged-query.ts';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { List } from '../../ui/lists/List.tsx';
import { useStableCallback } from '../../ui/use-stable-callback.ts';

export interface PagedListHandle {
  scrollToTop: () => void;
  /** Loads the rows up to `rowIndex` first. */
  scrollToRow: (rowIndex: number) => void;
}

interface PagedListProps<Row> {
  ref?: Ref<PagedListHandle>;
  pagedRows: PagedRows<Row>;
  renderItem: ListRenderItem<Row>;
  /** Scrolls with the rows. */
  HeaderComponent?: ComponentType;
  emptyState: ReactElement;
  /** Space after the last row, for a control that floats over the list. */
  bottomPadding?: number;
}

function getRowId(row: { id: string }): string {
  return row.id;
}

/** Shows the result of `usePagedQuery` in each of its states, and returns to the top for a new query. */
export function PagedList<Row extends { id: string }>({
  ref,
  pagedRows,
  renderItem,
  HeaderComponent,
  emptyState,
  bottomPadding = 0,
}: PagedListProps<Row>): ReactElement {
  const { keyHash, rows, isError, isOutdated, loadMore, loadRow, retry } = pagedRows;
  const listRef = useRef<FlashListRef<Row>>(null);
  const footer = <View style={{ height: bottomPadding }} />;

  // `loadMore` changes with each search keystroke, which must not render the list before its new rows arrive.
  const handleEndReached = useStableCallback(loadMore);

  const pendingRowIndexRef = useRef<number>(undefined);

  function scrollToPendingRow(): void {
    const index = pendingRowIndexRef.current;
    if (index === undefined || isOutdated) return;
    pendingRowIndexRef.current = undefined;
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToTop({ animated: true }),
    scrollToRow(rowIndex) {
      pendingRowIndexRef.current = rowIndex;
      if (loadRow(rowIndex)) scrollToPendingRow();
    },
  }));
  useEffect(scrollToPendingRow);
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
      ListHeaderComponent={HeaderComponent}
      ListFooterComponent={footer}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
    />
  );
}

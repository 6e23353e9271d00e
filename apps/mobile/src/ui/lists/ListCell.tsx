import { createContext, use, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** The current number of rows. It is a ref, because a cell that has unmounted can still receive a layout event. */
export const RowCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * FlashList's container of one row. FlashList throws for a layout event that arrives after its data has shrunk past
 * that row, as during a search (Shopify/flash-list#2291), so this drops such an event.
 */
export function ListCell({ onLayout, ...cellProps }: ViewProps & { index: number }): ReactElement {
  const rowCountRef = use(RowCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (cellProps.index < rowCountRef.current) onLayout?.(event);
  }

  return <View {...cellProps} onLayout={handleLayout} />;
}

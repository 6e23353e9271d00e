import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../tokens.ts';
import { ListCell, RowCountContext } from './ListCell.tsx';

/** By default FlashList follows the first visible row, which hides rows that a sort or search puts above it. */
const NO_SCROLL_ANCHOR = { disabled: true };
/** The points rendered beyond the viewport. */
const DRAW_DISTANCE = 250;
/** A list opens at its top, and returns there for each search keystroke, which renders every row again. */
const TOP_DRAW_DISTANCE = 30;

/** By default FlashList mounts its first rows two at a time, with a layout pass after each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle' | 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * A virtualized list that fills the rest of a `Screen`, or of a `BottomSheet` with `layout="list"`. It measures its
 * rows again whenever the identity of a prop changes.
 */
export function List<Item>(listProps: ListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const [isAtTop, setIsAtTop] = useState(true);
  const rowCount = listProps.data?.length ?? 0;
  const rowCountRef = useRef(rowCount);
  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);
  const contentStyle = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SPACING.lg };
  return (
    <View style={styles.container}>
      <RowCountContext value={rowCountRef}>
        <FlashList
          CellRendererComponent={ListCell}
          drawDistance={isAtTop ? TOP_DRAW_DISTANCE : DRAW_DISTANCE}
          onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
          overrideProps={OVERRIDE_PROPS}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          contentContainerStyle={contentStyle}
          {...listProps}
        />
      </RowCountContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
});

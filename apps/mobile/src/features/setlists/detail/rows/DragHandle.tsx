import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { GripIcon } from '../../../../ui/dot-icons.tsx';
import { Icon } from '../../../../ui/Icon.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../ui/tokens.ts';

/** `onPressIn` also fires for a tap that ended while JavaScript was busy, and that drag would never end. */
const DRAG_DELAY_MS = 10;

/** Hidden from screen readers, which use the row's Move up and Move down actions. */
export function DragHandle(): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      testID="drag-handle"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      style={styles.handle}
    >
      <Icon icon={GripIcon} size={20} color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.md,
  },
});

import GorhomBottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme.ts';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../tokens.ts';
import { Backdrop } from './Backdrop.tsx';
import { BottomSheetContent, type BottomSheetContentProps } from './BottomSheetContent.tsx';

export const SHEET_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const MAX_WIDE_WIDTH = 1100;
const LIST_SNAP_POINTS = ['100%'];
/** A drag starts after this vertical distance, so that a chip row in the sheet can scroll horizontally. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

export interface BottomSheetPanelProps extends BottomSheetContentProps {
  isOpen: boolean;
  /** Makes the sheet ask before the user dismisses it. */
  hasUnsavedChanges?: boolean;
  /** Makes room for two columns on a tablet. It is read when the sheet opens. */
  isWide?: boolean;
}

// The library's own background and handle announce themselves to screen readers in English.
function BottomSheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function BottomSheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** Skips updates while the sheet closes, when the caller has usually cleared the data that it shows. */
const RetainedBottomSheetContent = memo<BottomSheetPanelProps>(
  BottomSheetContent,
  (_previousProps, nextProps) => !nextProps.isOpen,
);

/** Slides in on mount, and out when `isOpen` becomes false. */
export function BottomSheetPanel(props: BottomSheetPanelProps): ReactElement {
  const { isOpen, hasUnsavedChanges, layout, onClose } = props;
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  const [maxWidth] = useState(props.isWide ? MAX_WIDE_WIDTH : MAX_CONTENT_WIDTH);
  const isList = layout === 'list';

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, backdropOpacity]}>
        <Backdrop onPress={onClose} />
      </Animated.View>
      <GorhomBottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SHEET_ANIMATION}
        snapPoints={isList ? LIST_SNAP_POINTS : undefined}
        enableDynamicSizing={!isList}
        enableContentPanningGesture={!isList}
        enablePanDownToClose={!hasUnsavedChanges}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableBlurKeyboardOnGesture
        activeOffsetY={DRAG_ACTIVATION_OFFSETS}
        keyboardBehavior={isList ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.sm}
        backgroundComponent={BottomSheetBackground}
        handleComponent={BottomSheetHandle}
        style={{
          marginHorizontal: Math.max(insets.left, insets.right, (windowWidth - maxWidth) / 2),
        }}
        onClose={() => isOpen && onClose()}
      >
        <RetainedBottomSheetContent {...props} />
      </GorhomBottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));

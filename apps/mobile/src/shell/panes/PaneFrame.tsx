import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneContext, type Pane } from '../../ui/screen/pane.ts';
import { DETAIL_PANE_THEMES, ThemeContext, useTheme } from '../../ui/theme.ts';
import { StatusStrip } from '../StatusStrip.tsx';

interface CoverableViewProps {
  isVisible: boolean;
  left?: number;
  width?: number;
  children: ReactNode;
}

/** Keeps its native views while it is hidden. `display: none` would drop them, and their scroll positions. */
export function CoverableView({ isVisible, left = 0, width, children }: CoverableViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      testID={isVisible ? undefined : 'covered-pane'}
      style={[
        styles.view,
        { left, width: width ?? '100%', backgroundColor: colors.background },
        !isVisible && styles.covered,
      ]}
    >
      {children}
    </View>
  );
}

export interface PanePlacement extends Pane {
  /** `window` is the only pane of a narrow window. */
  kind: 'list' | 'detail' | 'window';
  left: number;
}

interface PaneFrameProps {
  placement: PanePlacement;
  children: ReactNode;
}

/** Places a screen in the window. The element tree is the same for every placement, so the screen stays mounted. */
export function PaneFrame({ placement, children }: PaneFrameProps): ReactElement {
  const { kind, left, width, isVisible } = placement;
  const theme = useTheme();
  const windowInsets = useSafeAreaInsets();
  const isAtRightEdge = left + width >= useWindowDimensions().width;
  const isList = kind === 'list';
  const insets = {
    top: windowInsets.top,
    left: left === 0 ? windowInsets.left : 0,
    right: isAtRightEdge ? windowInsets.right : 0,
    bottom: isList ? 0 : windowInsets.bottom,
  };
  return (
    <ThemeContext value={kind === 'detail' ? DETAIL_PANE_THEMES[theme.colorScheme] : theme}>
      <CoverableView isVisible={isVisible} left={left} width={width}>
        <PaneContext value={placement}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </PaneContext>
        {isList && isVisible && <StatusStrip />}
        {isList && <View style={{ height: windowInsets.bottom }} />}
        {isList && !isAtRightEdge && (
          <View style={[styles.divider, { backgroundColor: theme.colors.border }]} />
        )}
      </CoverableView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  covered: { opacity: 0, pointerEvents: 'none' },
  divider: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 1 },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '../../ui/Icon.tsx';
import { useTheme } from '../../ui/theme.ts';

/** Covers the right edge of its parent, where more tablature is hidden. */
export function FadedEdge(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View testID="tablature-faded-edge" aria-hidden style={styles.edge}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.surfaceMuted} stopOpacity={0} />
            <Stop offset={0.6} stopColor={colors.surfaceMuted} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Icon icon={ChevronRight} size={20} color="textMuted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 48,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

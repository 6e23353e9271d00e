import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Action } from '../action.ts';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { useTheme } from '../theme.ts';
import {
  COMPACT_FONT_SCALE_LIMIT,
  FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TONE_COLORS,
} from '../tokens.ts';
import { Touchable } from '../Touchable.tsx';

const DEFAULT_ICONS = { neutral: Info, positive: CircleCheck, danger: TriangleAlert };

interface BannerProps {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: LucideIcon;
  action?: Action;
  /** Limits the system text scale, for a banner that cannot scroll out of view. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  action,
  isCompact = false,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  // Large text needs the width of the icon.
  const hasIcon = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE_LIMIT || isCompact;
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      {hasIcon && <Icon icon={icon} size={18} color={content} />}
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        // A neutral banner can show progress, which would interrupt a screen reader at every step.
        aria-live={tone === 'neutral' ? undefined : 'polite'}
        preset="secondary"
        color={content}
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE_LIMIT : FONT_SCALE_LIMIT}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            preset="secondaryStrong"
            color={tone === 'neutral' ? 'accent' : content}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { minWidth: MIN_TOUCH_SIZE, maxWidth: '35%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textAlign: 'right' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { useTheme } from '../theme.ts';
import { RADIUS, SPACING, TONE_COLORS, type Tone } from '../tokens.ts';

/** In a shorter window, or with larger text, the graphic would push the buttons off the screen. */
const MIN_HEIGHT_FOR_GRAPHIC = 660;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** A drawing of up to 120 points, shown in a larger circle instead of `icon`. */
  illustration?: ReactNode;
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the free space of a screen, and scrolls when it does not fit. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForGraphic = height / fontScale >= MIN_HEIGHT_FOR_GRAPHIC;
  const graphic = illustration ?? (icon && <Icon icon={icon} size={40} color={content} />);
  const diameter = illustration ? 188 : 104;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {graphic && hasRoomForGraphic ? (
        <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[fill] }]}>
          {graphic}
        </View>
      ) : null}
      <Text role="heading" preset="title" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xxl,
    paddingBottom: 56,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  text: { maxWidth: 400, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 400, gap: 10, marginTop: SPACING.xl },
});

import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Action } from '../../ui/action.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING, TONE_COLORS } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

interface ActionCardProps {
  tone: 'accent' | 'positive';
  icon?: LucideIcon;
  title: string;
  subtitle: string;
  /** The whole card is its button. */
  action: Action;
  dismissAction?: Action;
  style?: StyleProp<ViewStyle>;
}

/** A card that runs `action` when pressed, with an optional dismiss button. */
export function ActionCard({
  tone,
  icon,
  title,
  subtitle,
  action,
  dismissAction,
  style,
}: ActionCardProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }, style]}>
      <Touchable
        aria-label={`${title}, ${subtitle}, ${action.label}`}
        onPress={() => action.onPress()}
        style={[styles.button, dismissAction && styles.buttonBeforeDismiss]}
      >
        {icon && <Icon icon={icon} color={content} />}
        <View style={styles.texts}>
          <Text preset="bodyStrong" {...TEXT_LIMITS}>
            {title}
          </Text>
          <Text preset="secondary" color={content} {...TEXT_LIMITS}>
            {subtitle}
          </Text>
        </View>
        <View style={[styles.actionPill, { backgroundColor: colors[content] }]}>
          <Text preset="secondaryStrong" color="onAccent" {...TEXT_LIMITS}>
            {action.label}
          </Text>
        </View>
      </Touchable>
      {dismissAction && <IconButton icon={X} color="textMuted" {...dismissAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  buttonBeforeDismiss: { paddingRight: 0 },
  texts: { flex: 1 },
  actionPill: { paddingHorizontal: 14, paddingVertical: SPACING.sm, borderRadius: RADIUS.pill },
});

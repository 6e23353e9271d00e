import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createThemedStyles } from './theme.ts';
import { FLOATING_SHADOW, FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  /** Follows `label` in the accent color, as the "G" of "Key G". */
  value?: string;
  icon?: LucideIcon;
  /** Shows a chevron, for a chip that opens a choice. */
  hasMenu?: boolean;
  /** Gives a chip that lies over content a fill and a shadow. */
  isFloating?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Without `onPress` the chip is plain text. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  value,
  icon,
  hasMenu = false,
  isFloating = false,
  isSelected,
  isDisabled,
  onPress,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'background' : 'text';
  const pill = (
    <View style={[styles.pill, isFloating && styles.floatingPill, isSelected && styles.selectedPill]}>
      {icon && <Icon icon={icon} size={15} color={contentColor} />}
      <Text preset="secondary" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {value ? (
        <Text preset="secondaryStrong" color={isSelected ? contentColor : 'accent'}>
          {value}
        </Text>
      ) : null}
      {hasMenu && <Icon icon={ChevronDown} size={15} color={contentColor} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? (value ? `${label} ${value}` : label)}
      isSelected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

interface ChipRowProps {
  /** Uses several lines instead, for a row that does not reach the screen's edge. */
  isWrapped?: boolean;
  children: ReactNode;
}

/** One line of chips that scrolls horizontally through the screen margins. */
export function ChipRow({ isWrapped = false, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, isWrapped && styles.wrappedContent]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
  },
  floatingPill: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  selectedPill: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1, fontFamily: FONT_FAMILIES.medium },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { columnGap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  wrappedContent: { width: '100%', flexWrap: 'wrap' },
}));

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { RowMenuIcon } from '../dot-icons.tsx';
import { Icon } from '../Icon.tsx';
import { IconButton } from '../IconButton.tsx';
import { Text } from '../Text.tsx';
import { createThemedStyles } from '../theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING, type ColorName } from '../tokens.ts';
import { Touchable } from '../Touchable.tsx';

interface ListRowProps extends Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  title: string;
  titleColor?: ColorName;
  /** A string, or `Text` spans. */
  subtitle?: ReactNode;
  /** Content under the subtitle. */
  detail?: ReactNode;
  /** The line limit of the title and of the subtitle; 0 removes it. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** The current value of a setting, at the end of the row. */
  value?: string;
  /** A non-interactive mark at the end, inside the row's touch target. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  /** Controls at the end, outside the row's touch target so that screen readers reach them. */
  trailing?: ReactNode;
  hasDivider?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  /** The row's screen is open beside the list. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Defaults to the text of the row. */
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Adds a "More options for <title>" button. */
  onMenuPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  detail,
  maxLineCount = 2,
  leading,
  value,
  accessory,
  hasChevron = false,
  trailing,
  hasDivider = true,
  role = 'button',
  isChecked,
  isSelected,
  isDisabled,
  accessibilityLabel,
  onPress,
  onLongPress,
  onMenuPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text preset="bodyStrong" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text preset="secondary" color="textMuted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {detail}
      </View>
      {value ? (
        <Text
          preset="secondary"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} size={20} color="textMuted" />}
    </>
  );
  return (
    <View style={[styles.row, hasDivider && styles.divider, isSelected && styles.selectedRow]}>
      {onPress || onLongPress ? (
        <Touchable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          isSelected={isSelected || undefined}
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.content} {...accessibilityProps}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {onMenuPress && (
        <IconButton
          icon={RowMenuIcon}
          color="textMuted"
          label={translate('common.moreOptionsFor', { name: title })}
          onPress={onMenuPress}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  selectedRow: {
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    borderBottomColor: colors.surfaceMuted,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  menuButton: { marginRight: -SPACING.md },
}));

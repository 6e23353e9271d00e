import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '../../../ui/action.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

interface PickerFieldProps {
  label: string;
  icon: LucideIcon;
  value: string;
  isPlaceholder?: boolean;
  hint?: string;
  clearAction?: Action;
  /** Without it, the field is read-only. */
  onPress?: () => void;
}

/** A form field whose value is chosen in a picker. */
export function PickerField({
  label,
  icon,
  value,
  isPlaceholder = false,
  hint,
  clearAction,
  onPress,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const accessibilityLabel = `${label}: ${value}`;
  const content = (
    <>
      <Icon icon={icon} size={20} color="textMuted" />
      <Text color={isPlaceholder || !onPress ? 'textMuted' : 'text'} numberOfLines={2} style={styles.value}>
        {value}
      </Text>
      {!clearAction && <Icon icon={onPress ? ChevronDown : Lock} size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.field}>
      <Text preset="secondaryStrong">{label}</Text>
      <View style={styles.frame}>
        {onPress ? (
          <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View accessible aria-label={accessibilityLabel} style={styles.content}>
            {content}
          </View>
        )}
        {clearAction && <IconButton icon={X} color="textMuted" {...clearAction} />}
      </View>
      {hint ? (
        <Text preset="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
  },
  value: { flex: 1 },
}));

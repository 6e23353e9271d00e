import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PerformerDetail } from '../../data/setlists/lineup.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { createThemedStyles, useTheme } from '../../ui/theme.ts';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../../ui/tokens.ts';

const ATTENDANCE_MARKS = {
  pending: { icon: Ellipsis, fill: 'textMuted' },
  accepted: { icon: Check, fill: 'positive' },
  declined: { icon: X, fill: 'danger' },
} as const;

interface PerformerAvatarProps {
  performer: PerformerDetail;
  /** The color behind the avatar, which separates the mark from it. */
  ringColor: ColorName;
}

/** An avatar with the performer's answer. Hidden from screen readers. */
export function PerformerAvatar({
  performer: { name, colorIndex, attendance },
  ringColor,
}: PerformerAvatarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, fill } = ATTENDANCE_MARKS[attendance];
  if (name === null) {
    return (
      <View aria-hidden style={styles.formerMember}>
        <Icon icon={UserX} size={20} color="textMuted" />
      </View>
    );
  }
  return (
    <View aria-hidden>
      <Avatar name={name} colorIndex={colorIndex} />
      <View style={[styles.mark, { backgroundColor: colors[fill], borderColor: colors[ringColor] }]}>
        <Icon icon={icon} size={12} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  formerMember: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  mark: {
    position: 'absolute',
    right: -5,
    bottom: -3,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
}));

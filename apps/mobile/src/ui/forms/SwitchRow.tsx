import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from '../lists/ListRow.tsx';
import { createThemedStyles } from '../theme.ts';
import { RADIUS } from '../tokens.ts';

const THUMB_TRAVEL = 20;

function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbPosition]} />
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  hasDivider?: boolean;
}

/** A row that is one switch: a press anywhere on it toggles `value`. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      maxLineCount={0}
      accessory={<SwitchMark isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  onTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
  onThumb: { backgroundColor: colors.onAccent },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme.ts';
import { RADIUS } from '../tokens.ts';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  height?: number;
}

export function ProgressBar({ label, value, max, height = 6 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = max > 0 ? Math.round((100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { height, width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));

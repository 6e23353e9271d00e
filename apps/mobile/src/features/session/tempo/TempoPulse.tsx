import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { describeTempo } from '../../../components/songs/song-details.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING } from '../../../ui/tokens.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { countBeatsPerBar, getBeatIntensity, getBeatPosition } from './beats.ts';

function BeatLight({
  beatIndex,
  beatPosition,
}: {
  beatIndex: number;
  beatPosition: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  const intensity = useAnimatedStyle(() => ({ opacity: getBeatIntensity(beatPosition.get(), beatIndex) }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.light, beatIndex === 0 && styles.downbeatLight, intensity]} />
    </View>
  );
}

interface TempoPulseProps {
  bpm: number;
  timeSignature: string | null;
}

/** A silent metronome with one light per beat. The first bar starts when it mounts. */
export function TempoPulse({ bpm, timeSignature }: TempoPulseProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { padding } = usePageFrame();
  const beatsPerBar = countBeatsPerBar(timeSignature);
  const beatPosition = useSharedValue(0);
  const startTimestamp = useSharedValue<number | null>(null);

  useFrameCallback(({ timestamp }) => {
    'worklet';
    const start = startTimestamp.get() ?? timestamp;
    startTimestamp.set(start);
    beatPosition.set(getBeatPosition(timestamp - start, bpm, beatsPerBar));
  });

  return (
    <View style={[styles.row, padding]}>
      <View style={styles.lights}>
        {Array.from({ length: beatsPerBar }, (_, beatIndex) => (
          <BeatLight key={beatIndex} beatIndex={beatIndex} beatPosition={beatPosition} />
        ))}
      </View>
      <Text preset="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {describeTempo({ bpm, timeSignature }, translate)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  lights: { flex: 1, flexDirection: 'row', gap: SPACING.xs, overflow: 'hidden' },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  light: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.text },
  downbeatLight: { backgroundColor: colors.accent },
}));

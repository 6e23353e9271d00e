import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { countBeatsPerBar, getBeatIntensity, getBeatPosition } from './beats.ts';
import type { ClickPlayer } from './click-player.ts';
import type { Tempo } from './use-click.ts';

interface BeatLightProps {
  beatIndex: number;
  beatPosition: SharedValue<number>;
}

function BeatLight({ beatIndex, beatPosition }: BeatLightProps): ReactElement {
  const styles = useStyles();
  const intensity = useAnimatedStyle(() => ({ opacity: getBeatIntensity(beatPosition.get(), beatIndex) }));
  return (
    <View style={styles.track}>
      <Animated.View
        testID="beat-light"
        style={[styles.light, beatIndex === 0 && styles.downbeatLight, intensity]}
      />
    </View>
  );
}

/**
 * One light per beat of the bar. The first bar starts on mount. While `player` plays, its audio clock sets the
 * position and frames only interpolate it; afterwards the lights continue in the same phase.
 */
export function BeatLights({ tempo, player }: { tempo: Tempo; player: ClickPlayer }): ReactElement {
  const styles = useStyles();
  const { bpm } = tempo;
  const beatsPerBar = countBeatsPerBar(tempo.timeSignature);
  const elapsedMs = useSharedValue(0);
  const beatPosition = useSharedValue(0);

  useEffect(
    () => player.subscribeToClock((elapsedSeconds) => elapsedMs.set(elapsedSeconds * 1000)),
    [player, elapsedMs],
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    elapsedMs.set(elapsedMs.get() + (timeSincePreviousFrame ?? 0));
    beatPosition.set(getBeatPosition(elapsedMs.get(), bpm, beatsPerBar));
  });

  return (
    <View style={styles.lights}>
      {Array.from({ length: beatsPerBar }, (_, beatIndex) => (
        <BeatLight key={beatIndex} beatIndex={beatIndex} beatPosition={beatPosition} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lights: { flex: 1, flexDirection: 'row', gap: SPACING.xs, overflow: 'hidden' },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  light: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.text },
  downbeatLight: { backgroundColor: colors.accent },
}));

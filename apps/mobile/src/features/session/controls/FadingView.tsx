import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/** A faded control still works, so its label keeps a contrast of 4.5. */
const FADED_OPACITY = 0.55;
const FADE_DELAY_MS = 2500;
const FADE_TIMING = { duration: 600 };

/** Fades its children `FADE_DELAY_MS` after `shouldFade` becomes true. A touch restores them and restarts the delay. */
export function FadingView({
  shouldFade,
  style,
  children,
}: ViewProps & { shouldFade: boolean }): ReactElement {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  function restartFade(): void {
    opacity.set(1);
    if (shouldFade)
      opacity.set(withDelay(FADE_DELAY_MS, withTiming(FADED_OPACITY, FADE_TIMING), ReduceMotion.Never));
  }

  const handleFadeChange = useEffectEvent(restartFade);
  useEffect(() => handleFadeChange(), [shouldFade]);

  return (
    <Animated.View onTouchStart={restartFade} style={[style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

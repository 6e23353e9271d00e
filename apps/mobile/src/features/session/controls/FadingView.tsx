import { useCallback, useEffect, type ReactElement } from 'react';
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

/** Fades its children a moment after `shouldFade` becomes true. A touch restores them for that moment again. */
export function FadingView({
  shouldFade,
  style,
  children,
}: ViewProps & { shouldFade: boolean }): ReactElement {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const restartFade = useCallback(() => {
    opacity.set(1);
    if (shouldFade)
      opacity.set(withDelay(FADE_DELAY_MS, withTiming(FADED_OPACITY, FADE_TIMING), ReduceMotion.Never));
  }, [opacity, shouldFade]);
  useEffect(restartFade, [restartFade]);

  return (
    <Animated.View onTouchStart={restartFade} style={[style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

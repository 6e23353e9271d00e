import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../services/images/image-size.ts';
import { clampScrollOffset, stepScrollOffset } from './page-layout.ts';

const MAX_SCALE = 4;
/** A pinch that ends under this scale returns to the fitted page, on which a swipe does not pan. */
const MIN_ZOOMED_SCALE = 1.05;
/** Shorter than the distance that starts a swipe around the viewer, so that a pan takes precedence. */
const PAN_OFFSETS: [number, number] = [-8, 8];
/** No finger moves this far, so a horizontal drag is left to that swipe. */
const UNREACHABLE_OFFSETS: [number, number] = [-10_000, 10_000];
/** In points. The sizes of fitted pages are rounded. */
const ROUNDING_TOLERANCE = 1;
const SCROLL_TIMING = { duration: 220 };

/** Shared by the pages of a song, so that a zoom which crops the margins lasts through a turn. */
export interface Zoom {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  /** `scale` after the latest pinch. */
  settledScale: number;
  setSettledScale: (scale: number) => void;
}

export function useZoom(): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const [settledScale, setSettledScale] = useState(1);
  return { scale, offsetX, settledScale, setSettledScale };
}

interface PageTransform {
  gesture: ComposedGesture;
  /** For a view of the content's size, with its transform origin at the top left. */
  style: AnimatedStyle<ViewStyle>;
  /** Returns false if nothing is left to read in `direction`. */
  scrollScreen: (direction: 1 | -1) => boolean;
}

/** Pinches, pans and scrolls `content` in `viewport`. */
export function usePageTransform(
  zoom: Zoom,
  content: Size,
  viewport: Size,
  startsAtEnd: boolean,
): PageTransform {
  const { scale, offsetX, settledScale, setSettledScale } = zoom;
  const { width, height } = content;
  const offsetY = useSharedValue(startsAtEnd ? height * MAX_SCALE : 0);
  const overflowsX = width * settledScale > viewport.width + ROUNDING_TOLERANCE;
  const overflowsY = height * settledScale > viewport.height + ROUNDING_TOLERANCE;

  const getOffsets = (): { x: number; y: number } => {
    'worklet';
    return {
      x: clampScrollOffset(offsetX.get(), width * scale.get(), viewport.width),
      y: clampScrollOffset(offsetY.get(), height * scale.get(), viewport.height),
    };
  };

  const pinch = usePinchGesture({
    testID: 'page-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const { x, y } = getOffsets();
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays under them.
      offsetX.set((x + focalX) * ratio - focalX);
      offsetY.set((y + focalY) * ratio - focalY);
      scale.set(nextScale);
    },
    onDeactivate: () => {
      if (scale.get() < MIN_ZOOMED_SCALE) scale.set(1);
      scheduleOnRN(setSettledScale, scale.get());
    },
  });

  const pan = usePanGesture({
    enabled: overflowsX || overflowsY,
    averageTouches: true,
    activeOffsetX: overflowsX ? PAN_OFFSETS : UNREACHABLE_OFFSETS,
    activeOffsetY: PAN_OFFSETS,
    onUpdate: ({ changeX, changeY }) => {
      const { x, y } = getOffsets();
      offsetX.set(x - changeX);
      offsetY.set(y - changeY);
    },
    onDeactivate: ({ velocityY }) => offsetY.set(withDecay({ velocity: -velocityY })),
  });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: -clampScrollOffset(offsetX.get(), width * scale.get(), viewport.width) },
      { translateY: -clampScrollOffset(offsetY.get(), height * scale.get(), viewport.height) },
      { scale: scale.get() },
    ],
  }));

  function scrollScreen(direction: 1 | -1): boolean {
    const nextOffset = stepScrollOffset(offsetY.get(), direction, height * scale.get(), viewport.height);
    if (nextOffset === null) return false;
    // An animation from an offset past the end would stand still at first.
    offsetY.set(getOffsets().y);
    offsetY.set(withTiming(nextOffset, SCROLL_TIMING));
    return true;
  }

  return { gesture: useSimultaneousGestures(pinch, pan), style, scrollScreen };
}

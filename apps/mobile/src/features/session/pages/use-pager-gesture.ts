import { useWindowDimensions } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Direction } from '../../../data/session/queue-items.ts';
import { FONT_SIZE_RANGE } from '../../../data/song-views/use-song-view.ts';

export const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
/** A swipe changes the song when it would cover this distance, counting `FLING_SECONDS` at its last velocity. */
const MIN_SWIPE_DISTANCE = 80;
const FLING_SECONDS = 0.15;
/** The fraction of a swipe that the page follows when there is no item on that side. */
const END_RESISTANCE = 0.2;
/** A tap in this fraction of the width, from the left edge, points backward. */
const BACKWARD_TAP_RATIO = 1 / 3;

export interface PagerGestureProps {
  fontSize: number;
  /** Page images have a pinch of their own. */
  canPinch: boolean;
  onSwipe: (direction: Direction) => void;
  onTap: (direction: Direction) => void;
  onFontSizeChange: (fontSize: number) => void;
}

interface PagerGestureOptions extends PagerGestureProps {
  slotIndex: number;
  /** The fractional slot index that is on screen. */
  slotPosition: SharedValue<number>;
  hasPrevious: boolean;
  hasNext: boolean;
}

/** Returns the swipe, pinch and tap of the pager. A vertical drag is left to the scroll view of the page. */
export function usePagerGesture(options: PagerGestureOptions): ComposedGesture {
  const { slotIndex, slotPosition, hasPrevious, hasNext, fontSize, onSwipe, onTap, onFontSizeChange } =
    options;
  const { width } = useWindowDimensions();
  const pinchStartFontSize = useSharedValue(fontSize);

  const swipe = usePanGesture({
    testID: 'session-swipe',
    maxPointers: 1,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => {
      const hasItem = translationX < 0 ? hasNext : hasPrevious;
      slotPosition.set(slotIndex - (translationX / width) * (hasItem ? 1 : END_RESISTANCE));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const direction: Direction = translationX < 0 ? 1 : -1;
      const distance = -direction * (translationX + velocityX * FLING_SECONDS);
      const isStep = !canceled && distance >= MIN_SWIPE_DISTANCE && (direction > 0 ? hasNext : hasPrevious);
      slotPosition.set(withTiming(slotIndex + (isStep ? direction : 0), SLIDE_TIMING));
      if (isStep) scheduleOnRN(onSwipe, direction);
    },
  });

  const pinch = usePinchGesture({
    testID: 'session-pinch',
    enabled: options.canPinch,
    onActivate: () => pinchStartFontSize.set(fontSize),
    onUpdate: ({ scale }) => {
      const pinchedFontSize = clamp(
        Math.round(pinchStartFontSize.get() * scale),
        FONT_SIZE_RANGE.min,
        FONT_SIZE_RANGE.max,
      );
      if (pinchedFontSize !== fontSize) scheduleOnRN(onFontSizeChange, pinchedFontSize);
    },
  });

  const tap = useTapGesture({
    testID: 'session-tap',
    maxDistance: 10,
    onActivate: ({ x }) => scheduleOnRN(onTap, x < width * BACKWARD_TAP_RATIO ? -1 : 1),
  });

  return useCompetingGestures(swipe, pinch, tap);
}

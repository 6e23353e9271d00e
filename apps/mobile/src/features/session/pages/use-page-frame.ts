import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../../ui/tokens.ts';

const TABLET_MARGIN = 40;
/** The narrowest window that fits two columns: a small phone in landscape. */
const MIN_TWO_COLUMN_WIDTH = 640;
/** At 100% system text. A narrower window holds too little for a page, and scrolls. */
const MIN_PAGE_WIDTH = 560;
/** At 100% system text. In a narrower window the bars omit what is decorative. */
const MIN_REGULAR_WIDTH = 360;
/** The least that the session's header and footer take together. */
const MIN_BARS_HEIGHT = 120;

interface PageFrame {
  padding: { paddingLeft: number; paddingRight: number };
  contentWidth: number;
  /** The height of a page, or more. */
  maxHeight: number;
  fitsTwoColumns: boolean;
  canPaginate: boolean;
  isCompact: boolean;
}

/** Returns the side padding of a page, clear of a notch in landscape, and the width between. */
export function usePageFrame(): PageFrame {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const margin = width > MAX_CONTENT_WIDTH ? TABLET_MARGIN : SCREEN_MARGIN;
  const paddingLeft = Math.max(margin, insets.left);
  const paddingRight = Math.max(margin, insets.right);
  return {
    padding: { paddingLeft, paddingRight },
    contentWidth: width - paddingLeft - paddingRight,
    maxHeight: height - insets.top - insets.bottom - MIN_BARS_HEIGHT,
    fitsTwoColumns: width >= MIN_TWO_COLUMN_WIDTH,
    canPaginate: width / fontScale >= MIN_PAGE_WIDTH,
    isCompact: width / fontScale < MIN_REGULAR_WIDTH,
  };
}

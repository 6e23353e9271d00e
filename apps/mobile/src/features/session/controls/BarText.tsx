import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../ui/tokens.ts';

/** One line of the header or the footer. Its scaling is limited, so that the bars leave room for the song. */
export function BarText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} {...props} />;
}

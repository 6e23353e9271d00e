import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import type { ScrollRate } from '../scroll/auto-scroll.ts';
import { buildPlainTextScale } from '../scroll/line-scale.ts';
import { useSheetScroll } from '../scroll/use-sheet-scroll.ts';
import type { PageControls } from './page-controls.ts';

/** Monospace text is wider than lyrics, and a wrapped line no longer aligns with its chords. */
const FONT_SIZE_RATIO = 0.65;
const LINE_HEIGHT_RATIO = 1.5;

interface PlainTextSheetProps {
  body: string;
  fontSize: number;
  rate: ScrollRate;
  controls: PageControls;
}

/** The fallback after a render error: `body` as it is stored, with no parsing and no layout. */
export function PlainTextSheet({ body, fontSize, rate, controls }: PlainTextSheetProps): ReactElement {
  const translate = useTranslate();
  const textSize = Math.round(fontSize * FONT_SIZE_RATIO);
  const lineHeight = textSize * LINE_HEIGHT_RATIO;
  const [textHeight, setTextHeight] = useState(0);
  const lineScale = buildPlainTextScale(body, lineHeight, textHeight);
  const { scrollRef, scrollViewProps, onHeaderLayout } = useSheetScroll(controls, lineScale, rate);
  return (
    <Animated.ScrollView tabIndex={0} {...scrollViewProps} ref={scrollRef}>
      <View onLayout={onHeaderLayout}>
        <Banner message={translate('session.plainText')} style={styles.banner} />
      </View>
      <Text
        preset="monospace"
        onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}
        style={{ fontSize: textSize, lineHeight }}
      >
        {body}
      </Text>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });

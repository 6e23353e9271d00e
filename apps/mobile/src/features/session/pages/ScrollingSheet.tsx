import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ChordSheet } from '../../../components/chord-sheet/ChordSheet.tsx';
import { useSheetLayout } from '../../../components/chord-sheet/use-sheet-layout.ts';
import type { PlayerSheet } from '../../../data/song-views/use-player-sheet.ts';
import type { ScrollRate } from '../scroll/auto-scroll.ts';
import { buildLayoutScale } from '../scroll/line-scale.ts';
import { useSheetScroll } from '../scroll/use-sheet-scroll.ts';
import type { PageControls } from './page-controls.ts';
import { useFontSizeReport } from './use-font-size-report.ts';
import { usePageFrame } from './use-page-frame.ts';

interface ScrollingSheetProps {
  sheet: PlayerSheet;
  minFontSize: number;
  maxFontSize: number;
  header: ReactNode;
  rate: ScrollRate;
  controls: PageControls;
}

export function ScrollingSheet({
  sheet,
  minFontSize,
  maxFontSize,
  header,
  rate,
  controls,
}: ScrollingSheetProps): ReactElement {
  const { contentWidth: width, maxHeight } = usePageFrame();
  const layout = useSheetLayout({
    lines: sheet.lines,
    notation: sheet.notation,
    fontSize: maxFontSize,
    minFontSize,
    width,
  });
  useFontSizeReport(controls, layout.fontSize);
  const lineScale = buildLayoutScale(layout);
  const { scrollRef, scrollViewProps, onHeaderLayout } = useSheetScroll(controls, lineScale, rate);
  return (
    <ChordSheet
      {...scrollViewProps}
      scrollRef={scrollRef}
      layout={layout}
      viewportHeight={maxHeight}
      canTurnPage={controls.handleRef !== undefined}
      header={<View onLayout={onHeaderLayout}>{header}</View>}
    />
  );
}

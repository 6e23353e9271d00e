import { useMemo, type ReactElement, type ReactNode } from 'react';

import { ChordSheet } from '../../../components/chord-sheet/ChordSheet.tsx';
import { useSheetLayout } from '../../../components/chord-sheet/use-sheet-layout.ts';
import type { PlayerSheet } from '../../../data/song-views/use-player-sheet.ts';
import type { ScrollPace } from '../scroll/auto-scroll.ts';
import { buildLayoutScale } from '../scroll/line-scale.ts';
import { useSheetScroll } from '../scroll/use-sheet-scroll.ts';
import type { PageControls } from './page-controls.ts';
import { usePageFrame } from './use-page-frame.ts';

interface ScrollingSheetProps {
  sheet: PlayerSheet;
  fontSize: number;
  header: ReactNode;
  pace: ScrollPace;
  controls: PageControls;
}

export function ScrollingSheet({
  sheet,
  fontSize,
  header,
  pace,
  controls,
}: ScrollingSheetProps): ReactElement {
  const { contentWidth: width } = usePageFrame();
  const layout = useSheetLayout({ lines: sheet.lines, notation: sheet.notation, fontSize, width });
  const lineScale = useMemo(() => buildLayoutScale(layout), [layout]);
  const { scrollRef, scrollViewProps } = useSheetScroll(controls, lineScale, pace);
  return <ChordSheet {...scrollViewProps} scrollRef={scrollRef} layout={layout} header={header} />;
}

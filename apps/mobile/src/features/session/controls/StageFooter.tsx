import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { getAdjacentItem } from '../queue/queue-state.ts';
import type { StageController } from '../use-stage.ts';
import { FadingView } from './FadingView.tsx';
import { PageStepper } from './PageStepper.tsx';
import { ScrollControl } from './ScrollControl.tsx';
import { UpNextRow } from './UpNextRow.tsx';

/** A lower window, such as a phone in landscape, has a footer of one row. */
const MIN_TWO_ROW_HEIGHT = 500;

interface StageFooterProps {
  stage: StageController;
  isScrollTimed: boolean;
}

export function StageFooter({ stage, isScrollTimed }: StageFooterProps): ReactElement {
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const { padding, isCompact } = usePageFrame();
  const { height } = useWindowDimensions();
  const { queue, currentSong, pageNumbers } = stage;
  const { isAutoScrolling } = stage.pageControls;
  const hasTwoRows = height >= MIN_TWO_ROW_HEIGHT;
  // The second row has its own space under its text.
  const paddingBottom = hasTwoRows
    ? Math.max(0, insets.bottom - SPACING.md)
    : Math.max(SPACING.sm, insets.bottom);

  return (
    <View style={[styles.footer, padding, { paddingBottom }]}>
      <FadingView shouldFade={isAutoScrolling} style={styles.controls}>
        <IconButton
          variant="muted"
          icon={ChevronLeft}
          label={translate('session.previousSong')}
          isDisabled={!getAdjacentItem(queue, -1)}
          onPress={() => stage.stepQueue(-1)}
        />
        {pageNumbers && <PageStepper {...pageNumbers} onTurn={stage.handleTap} />}
        {!pageNumbers && currentSong && (
          <ScrollControl
            currentSong={currentSong}
            isScrollTimed={isScrollTimed}
            isAutoScrolling={isAutoScrolling}
            isCompact={isCompact}
            onToggle={stage.toggleAutoScroll}
          />
        )}
        {!hasTwoRows && <UpNextRow stage={stage} style={styles.inlineUpNext} />}
        <IconButton
          variant="muted"
          icon={ChevronRight}
          label={translate('session.nextSong')}
          isDisabled={!getAdjacentItem(queue, 1)}
          onPress={() => stage.stepQueue(1)}
        />
      </FadingView>
      {hasTwoRows && <UpNextRow stage={stage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    height: 56,
  },
  inlineUpNext: { flex: 1 },
});

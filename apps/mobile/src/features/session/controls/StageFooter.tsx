import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { getAdjacentItem } from '../queue/queue-state.ts';
import type { SessionSettings } from '../session-settings.ts';
import { canAutoScroll } from '../state/stage-state.ts';
import type { StageController } from '../state/use-stage.ts';
import { FadingView } from './FadingView.tsx';
import { MoreBelowChip } from './MoreBelowChip.tsx';
import { NextItemButton } from './NextItemButton.tsx';
import { NextItemLine } from './NextItemLine.tsx';
import { PageStepper } from './PageStepper.tsx';
import { ScrollRateControl } from './ScrollRateControl.tsx';
import { useReturnAction } from './use-return-action.ts';

interface StageFooterProps {
  stage: StageController;
  settings: SessionSettings;
  /** Shown before the next item. */
  children?: ReactNode;
}

export function StageFooter({ stage, settings, children }: StageFooterProps): ReactElement {
  const { queue, currentSong, pageNumbers, autoScrollStatus, dispatch, stepQueue } = stage;
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const { padding, canPaginate, fitsTwoColumns: isWide, isCompact } = usePageFrame();
  const returnAction = useReturnAction(stage);
  const isAutoScrolling = autoScrollStatus === 'running';
  const showsRate = currentSong !== undefined && autoScrollStatus !== 'stopped';
  const canReturnToColumns =
    stage.scrollsInOneColumn && settings.fitsSongs && canPaginate && !stage.showsPages;
  // A narrow screen has a second row for these, only while one of them applies.
  const optionalControls = (showsRate || returnAction) && (
    <View style={styles.optionalControls}>
      {showsRate && (
        <FadingView shouldFade={isAutoScrolling}>
          <ScrollRateControl currentSong={currentSong} isScrollTimed={settings.isScrollTimed} />
        </FadingView>
      )}
      {returnAction && <Chip {...returnAction} />}
    </View>
  );

  return (
    <View style={[styles.footer, padding, { paddingBottom: Math.max(SPACING.sm, insets.bottom) }]}>
      {!isWide && optionalControls}
      {isCompact && <NextItemLine queue={queue} />}
      <View style={styles.controls}>
        <FadingView shouldFade={isAutoScrolling} style={styles.controls}>
          <IconButton
            variant="muted"
            icon={ChevronLeft}
            label={translate('session.previousSong')}
            isDisabled={!getAdjacentItem(queue, -1)}
            onPress={() => stepQueue(-1)}
            style={styles.button}
          />
          {pageNumbers && pageNumbers.pageCount > 1 && (
            <PageStepper {...pageNumbers} onTurn={stage.turnPage} />
          )}
          {pageNumbers && <MoreBelowChip stage={stage} />}
          {canAutoScroll(stage) && (
            <IconButton
              variant={pageNumbers ? 'muted' : 'filled'}
              icon={isAutoScrolling ? Pause : ChevronsDown}
              label={translate(isAutoScrolling ? 'session.scroll.pause' : 'session.scroll.start')}
              onPress={() => dispatch({ type: 'toggleAutoScroll' })}
              style={styles.button}
            />
          )}
          {canReturnToColumns && (
            <IconButton
              variant="muted"
              icon={Columns3}
              label={translate('session.fit.return')}
              onPress={() => dispatch({ type: 'returnToColumns' })}
              style={styles.button}
            />
          )}
        </FadingView>
        {isWide && optionalControls}
        {children}
        <NextItemButton queue={queue} isCompact={isCompact} onPress={() => stepQueue(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 56 },
  optionalControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  button: { width: 52, height: 52 },
});

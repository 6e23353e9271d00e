import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Direction } from '../../../data/session/queue-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { getAdjacentItem } from '../queue/queue-state.ts';
import type { StageController } from '../state/use-stage.ts';
import { FadingView } from './FadingView.tsx';
import { PageStepper } from './PageStepper.tsx';
import { ScrollControl } from './ScrollControl.tsx';
import { UpNextRow } from './UpNextRow.tsx';
import type { ReturnAction } from './use-return-action.ts';

/** A lower window, such as a phone in landscape, has a footer of one row. */
const MIN_TWO_ROW_HEIGHT = 500;

interface StepButtonProps {
  direction: Direction;
  isDisabled: boolean;
  onStep: (direction: Direction) => void;
}

function StepButton({ direction, isDisabled, onStep }: StepButtonProps): ReactElement {
  const translate = useTranslate();
  return (
    <IconButton
      variant="muted"
      icon={direction > 0 ? ChevronRight : ChevronLeft}
      label={translate(direction > 0 ? 'session.nextSong' : 'session.previousSong')}
      isDisabled={isDisabled}
      onPress={() => onStep(direction)}
    />
  );
}

interface StageFooterProps extends Pick<StageController, 'queue' | 'currentSong' | 'pageNumbers'> {
  returnAction: ReturnAction | undefined;
  isScrollTimed: boolean;
  isAutoScrolling: boolean;
  onStep: (direction: Direction) => void;
  onPageTurn: (direction: Direction) => void;
  onScrollToggle: () => void;
}

export function StageFooter(props: StageFooterProps): ReactElement {
  const {
    queue,
    currentSong,
    pageNumbers,
    returnAction,
    isScrollTimed,
    isAutoScrolling,
    onStep,
    onPageTurn,
    onScrollToggle,
  } = props;
  const insets = useSafeAreaInsets();
  const { padding, isCompact } = usePageFrame();
  const { height } = useWindowDimensions();
  const hasTwoRows = height >= MIN_TWO_ROW_HEIGHT;
  // The second row has its own space under its text.
  const paddingBottom = hasTwoRows
    ? Math.max(0, insets.bottom - SPACING.md)
    : Math.max(SPACING.sm, insets.bottom);

  return (
    <View style={[styles.footer, padding, { paddingBottom }]}>
      <FadingView shouldFade={isAutoScrolling} style={styles.controls}>
        <StepButton direction={-1} isDisabled={!getAdjacentItem(queue, -1)} onStep={onStep} />
        {pageNumbers && <PageStepper {...pageNumbers} onTurn={onPageTurn} />}
        {!pageNumbers && currentSong && (
          <ScrollControl
            speed={currentSong.view.scrollSpeed}
            durationSeconds={isScrollTimed ? currentSong.song.durationSeconds : null}
            isAutoScrolling={isAutoScrolling}
            isCompact={isCompact}
            onToggle={onScrollToggle}
            onViewChange={currentSong.updateView}
          />
        )}
        {!hasTwoRows && <UpNextRow queue={queue} returnAction={returnAction} style={styles.inlineUpNext} />}
        <StepButton direction={1} isDisabled={!getAdjacentItem(queue, 1)} onStep={onStep} />
      </FadingView>
      {hasTwoRows && <UpNextRow queue={queue} returnAction={returnAction} />}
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

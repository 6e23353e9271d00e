import Metronome from 'lucide-react-native/icons/metronome';
import type { ReactElement } from 'react';

import { describeTempo } from '../../../components/songs/song-details.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { BarText } from '../controls/BarText.tsx';
import { usePageFrame } from '../pages/use-page-frame.ts';
import type { StageController } from '../state/use-stage.ts';

/** Starts and stops the click. Beside a phone's page stepper, it shows only while the click plays. */
export function ClickButton({ stage }: { stage: StageController }): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslate();
  const { fitsTwoColumns: isWide } = usePageFrame();
  const { player, isPlaying, tempo } = stage.click;
  const hasPageStepper = (stage.pageNumbers?.pageCount ?? 1) > 1;
  const hasRoom = isWide || !hasPageStepper;
  if (!isPlaying && !(tempo && hasRoom)) return null;

  return (
    <Touchable
      aria-label={translate('click.label', { tempo: tempo ? describeTempo(tempo, translate) : '' })}
      isSelected={isPlaying}
      onPress={() => player.toggle()}
      onLongPress={() => stage.dispatch({ type: 'setBottomSheet', name: 'click' })}
      style={[styles.button, isWide && styles.wideButton, isPlaying && styles.playingButton]}
    >
      <Icon icon={Metronome} size={18} color={isPlaying ? 'background' : 'accent'} />
      <BarText preset={isWide ? 'secondaryStrong' : 'caption'} color={isPlaying ? 'background' : 'text'}>
        {tempo?.bpm}
      </BarText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // On a phone the number is under the icon, which leaves the width to the next song's title.
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE + SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  wideButton: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.lg },
  playingButton: { backgroundColor: colors.text },
}));

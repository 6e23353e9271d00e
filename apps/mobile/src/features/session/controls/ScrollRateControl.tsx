import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSongDuration } from '../../../i18n/duration.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Stepper } from '../../../ui/forms/Stepper.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens.ts';
import { MAX_SCROLL_SPEED, MIN_SCROLL_SPEED } from '../scroll/auto-scroll.ts';
import type { CurrentSong } from '../state/use-current-song.ts';
import { BarText } from './BarText.tsx';

interface ScrollRateControlProps {
  currentSong: CurrentSong;
  isScrollTimed: boolean;
}

/** Shows the speed stepper, or the song's duration if that determines the rate. */
export function ScrollRateControl({ currentSong, isScrollTimed }: ScrollRateControlProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const speed = currentSong.view.scrollSpeed;
  const durationSeconds = isScrollTimed ? currentSong.song.durationSeconds : null;

  return (
    <View style={styles.pill}>
      {durationSeconds !== null ? (
        <View style={styles.duration}>
          <Icon icon={Timer} size={18} color="textMuted" />
          <BarText preset="secondaryStrong">{formatSongDuration(durationSeconds)}</BarText>
        </View>
      ) : (
        <Stepper
          value={speed}
          min={MIN_SCROLL_SPEED}
          max={MAX_SCROLL_SPEED}
          decrementLabel={translate('session.scroll.slower')}
          incrementLabel={translate('session.scroll.faster')}
          onChange={(scrollSpeed) => currentSong.updateView({ scrollSpeed })}
        >
          <BarText preset="secondaryStrong" aria-live="polite" style={styles.speed}>
            {translate('session.scroll.speed', { speed })}
          </BarText>
        </Stepper>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  duration: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.lg },
  speed: { minWidth: SPACING.xl, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));

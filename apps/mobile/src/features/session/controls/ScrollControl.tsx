import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSongDuration } from '../../../i18n/duration.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Stepper } from '../../../ui/Stepper.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { getScrollPace, MAX_SCROLL_SPEED, MIN_SCROLL_SPEED } from '../scroll/auto-scroll.ts';
import type { CurrentSong } from '../use-current-song.ts';
import { BarText } from './BarText.tsx';

interface ScrollControlProps {
  currentSong: CurrentSong;
  isScrollTimed: boolean;
  isAutoScrolling: boolean;
  /** Shows the speed as a bare number. */
  isCompact: boolean;
  onToggle: () => void;
}

export function ScrollControl(props: ScrollControlProps): ReactElement {
  const { currentSong, isScrollTimed, isAutoScrolling, isCompact, onToggle } = props;
  const styles = useStyles();
  const translate = useTranslate();
  const { song, view, updateView } = currentSong;
  const pace = getScrollPace(view.scrollSpeed, song.durationSeconds, isScrollTimed);
  const speedLabel = translate('session.scroll.speed', { speed: view.scrollSpeed });

  return (
    <View style={styles.pill}>
      <IconButton
        variant="filled"
        icon={isAutoScrolling ? Pause : Play}
        label={translate(isAutoScrolling ? 'session.scroll.pause' : 'session.scroll.start')}
        onPress={onToggle}
      />
      {pace.kind === 'timed' ? (
        <View style={styles.duration}>
          <Icon icon={Timer} size={18} color="textMuted" />
          <BarText preset="secondaryStrong">{formatSongDuration(pace.durationSeconds)}</BarText>
        </View>
      ) : (
        <Stepper
          value={pace.speed}
          min={MIN_SCROLL_SPEED}
          max={MAX_SCROLL_SPEED}
          decrementLabel={translate('session.scroll.slower')}
          incrementLabel={translate('session.scroll.faster')}
          onChange={(scrollSpeed) => updateView({ scrollSpeed })}
        >
          <BarText preset="secondaryStrong" aria-live="polite" style={styles.speed}>
            {isCompact ? pace.speed : speedLabel}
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
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  duration: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.lg },
  speed: { minWidth: SPACING.xl, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));

import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSongDuration } from '../../../i18n/duration.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Stepper } from '../../../ui/forms/Stepper.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { MAX_SCROLL_SPEED, MIN_SCROLL_SPEED } from '../scroll/auto-scroll.ts';
import type { CurrentSong } from '../state/use-current-song.ts';
import { BarText } from './BarText.tsx';

interface ScrollControlProps {
  speed: number;
  /** Set when it determines the scroll rate, and then shown instead of `speed`. */
  durationSeconds: number | null;
  isAutoScrolling: boolean;
  /** Shows the speed as a bare number. */
  isCompact: boolean;
  onToggle: () => void;
  onViewChange: CurrentSong['updateView'];
}

export function ScrollControl(props: ScrollControlProps): ReactElement {
  const { speed, durationSeconds, isAutoScrolling, isCompact, onToggle, onViewChange } = props;
  const styles = useStyles();
  const translate = useTranslate();

  return (
    <View style={styles.pill}>
      <IconButton
        variant="filled"
        icon={isAutoScrolling ? Pause : Play}
        label={translate(isAutoScrolling ? 'session.scroll.pause' : 'session.scroll.start')}
        onPress={onToggle}
      />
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
          onChange={(scrollSpeed) => onViewChange({ scrollSpeed })}
        >
          <BarText preset="secondaryStrong" aria-live="polite" style={styles.speed}>
            {isCompact ? speed : translate('session.scroll.speed', { speed })}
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

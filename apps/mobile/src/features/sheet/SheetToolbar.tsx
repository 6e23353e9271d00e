import { formatSemitones, stepSemitones, type Notation } from '@setlist/chords';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Stepper } from '../../ui/forms/Stepper.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { usePaneWidth } from '../../ui/screen/pane.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { KeyResetButtons, RESET_ROW_HEIGHT } from './KeyResetButtons.tsx';
import { LABEL_FONT_SCALE_LIMIT, ToolbarButton } from './ToolbarButton.tsx';
import { useAccidentalsToggle } from './use-accidentals-toggle.ts';
import { useIsWideSheet } from './use-is-wide-sheet.ts';
import type { SheetOrigin } from './use-song-sheet.ts';

/** The toolbar floats this far over the end of the sheet, which is half of its height. */
export const TOOLBAR_OVERLAP = 30;
/** Under this screen width, the seven touch targets leave no room for the regular margins. */
const NARROW_SCREEN_WIDTH = 360;

interface KeyControlProps {
  sheet: PlayerSheet;
  onKeyPress: () => void;
}

function KeyControl({ sheet, onKeyPress }: KeyControlProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { haptics } = useServices();
  const { soundingKey } = sheet;
  const { transpose } = sheet.options;
  const keyLabel = soundingKey
    ? translate('sheet.key.current', { key: soundingKey })
    : translate('sheet.key');

  function stepKey(step: 1 | -1): void {
    haptics.playEffect('selection');
    sheet.updateView((view) => ({ transpose: stepSemitones(view.transpose, step) }));
  }

  return (
    <Stepper
      value={transpose}
      decrementLabel={translate('sheet.transposeDown')}
      incrementLabel={translate('sheet.transposeUp')}
      onChange={(value) => stepKey(value > transpose ? 1 : -1)}
    >
      <ToolbarButton
        aria-label={transpose === 0 ? keyLabel : `${keyLabel}, ${formatSemitones(transpose)}`}
        aria-live="polite"
        onPress={onKeyPress}
        isCaptionReadFirst={transpose === 0}
        caption={transpose === 0 ? soundingKey && translate('sheet.key') : formatSemitones(transpose)}
      >
        <Text
          preset="chord"
          color="accent"
          maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
          style={soundingKey && soundingKey.length < 3 ? styles.shortKey : undefined}
        >
          {soundingKey ?? translate('sheet.key')}
        </Text>
      </ToolbarButton>
    </Stepper>
  );
}

interface SheetToolbarProps extends KeyControlProps {
  origin: SheetOrigin | undefined;
  onNotationChange: (notation: Notation) => void;
  onDisplayPress: () => void;
  onPlay: () => void;
}

export function SheetToolbar({
  sheet,
  origin,
  onKeyPress,
  onNotationChange,
  onDisplayPress,
  onPlay,
}: SheetToolbarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const isNarrow = usePaneWidth() < NARROW_SCREEN_WIDTH;
  const isWide = useIsWideSheet();
  const showsDegrees = sheet.notation === 'degrees';
  const usesFlats = sheet.accidentals === 'flats';
  const accidentalsCaption = translate(`sheet.accidentals.caption.${sheet.accidentals}`);
  const toggleAccidentals = useAccidentalsToggle(sheet);

  return (
    <View
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        isWide && styles.wideContainer,
        { paddingBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      <View style={styles.column}>
        <KeyResetButtons sheet={sheet} origin={origin} />
        <View role="toolbar" style={[styles.toolbar, isNarrow && styles.narrowToolbar]}>
          <KeyControl sheet={sheet} onKeyPress={onKeyPress} />
          <ToolbarButton
            aria-label={`${translate('sheet.accidentals')}: ${accidentalsCaption}`}
            onPress={toggleAccidentals}
            caption={accidentalsCaption}
          >
            <Text preset="bodyStrong" color="textMuted" maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}>
              <Text
                preset={usesFlats ? 'body' : 'chord'}
                color={usesFlats ? 'textMuted' : 'text'}
                maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
              >
                #
              </Text>
              /
              <Text
                preset={usesFlats ? 'chord' : 'body'}
                color={usesFlats ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
              >
                b
              </Text>
            </Text>
          </ToolbarButton>
          <ToolbarButton
            role="switch"
            aria-label={translate('sheet.notation.degrees')}
            aria-checked={showsDegrees}
            onPress={() => onNotationChange(showsDegrees ? 'chords' : 'degrees')}
            caption={translate('sheet.notation.degrees')}
            isHighlighted={showsDegrees}
          >
            <Text
              preset="bodyStrong"
              color={showsDegrees ? 'accent' : 'text'}
              maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
            >
              145
            </Text>
          </ToolbarButton>
          <ToolbarButton
            aria-label={translate('sheet.display')}
            caption={translate('sheet.display')}
            onPress={onDisplayPress}
          >
            <Icon icon={ALargeSmall} size={22} />
          </ToolbarButton>
          {isNarrow ? (
            <IconButton icon={Play} variant="filled" label={translate('sheet.play')} onPress={onPlay} />
          ) : (
            <Touchable aria-label={translate('sheet.play')} onPress={onPlay} style={styles.playButton}>
              <Text preset="secondaryStrong" color="onAccent" maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}>
                {translate('sheet.play')}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    marginTop: -TOOLBAR_OVERLAP - RESET_ROW_HEIGHT,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  narrowContainer: { paddingHorizontal: 3 },
  wideContainer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 420, pointerEvents: 'box-none' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  narrowToolbar: { padding: 2 },
  playButton: {
    backgroundColor: colors.accent,
    paddingHorizontal: SPACING.md,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  shortKey: { fontSize: 18 },
}));

import { buildDisplayLines, formatSymbol, parseSheet } from '@setlist/chords';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';

/** Below this window height at normal text size, the logo and the large type would push the form off the screen. */
const MIN_REGULAR_HEIGHT = 780;

/** The logo and the slogan, set as a chord sheet. */
export function Headline({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = !isLarge && height / fontScale < MIN_REGULAR_HEIGHT;
  const lines = buildDisplayLines(parseSheet(translate('auth.headline'))).flatMap((line) =>
    line.kind === 'lyrics' ? [line.segments] : [],
  );
  const slogan = lines.map((segments) => segments.map(({ text }) => text).join('')).join(' ');
  return (
    <View style={styles.container}>
      {!isCompact && (
        <View style={styles.logo}>
          <Icon icon={ListMusic} size={32} color="onAccent" />
        </View>
      )}
      <View accessible role="heading" aria-label={slogan}>
        {lines.map((segments, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            {segments.map(({ symbol, text }) => (
              <View key={text}>
                <Text
                  preset="chord"
                  color="accent"
                  allowFontScaling={false}
                  style={!isCompact && styles.chord}
                >
                  {symbol && formatSymbol(symbol)}
                </Text>
                <Text preset="largeTitle" allowFontScaling={false} style={!isCompact && styles.lyrics}>
                  {text.trim()}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
  logo: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chord: { fontSize: 19, lineHeight: 26 },
  lyrics: { fontSize: 44, lineHeight: 52, letterSpacing: -1 },
}));

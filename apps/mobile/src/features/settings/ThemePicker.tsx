import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, type ThemePreference } from '../../ui/theme.ts';
import {
  COMPACT_FONT_SCALE_LIMIT,
  DARK_COLORS,
  LIGHT_COLORS,
  RADIUS,
  SPACING,
  type Colors,
} from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const THEME_OPTIONS = [
  { theme: 'system', palettes: [LIGHT_COLORS, DARK_COLORS] },
  { theme: 'light', palettes: [LIGHT_COLORS] },
  { theme: 'dark', palettes: [DARK_COLORS] },
] as const;

function SheetThumbnail({ palette }: { palette: Colors }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, { backgroundColor: palette.background }]}>
      <View style={[styles.bar, styles.chordBar, { backgroundColor: palette.accent }]} />
      <View style={[styles.bar, { backgroundColor: palette.text }]} />
      <View
        style={[styles.bar, styles.chordBar, styles.secondChordBar, { backgroundColor: palette.accent }]}
      />
      <View style={[styles.bar, styles.shortBar, { backgroundColor: palette.text }]} />
    </View>
  );
}

interface ThemePickerProps {
  value: ThemePreference;
  onChange: (theme: ThemePreference) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <View role="radiogroup" aria-label={translate('settings.theme')} style={styles.options}>
      {THEME_OPTIONS.map(({ theme, palettes }) => {
        const isChecked = theme === value;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(theme)}
            style={styles.option}
          >
            <View style={[styles.ring, isChecked && styles.checkedRing]}>
              <View style={styles.frame}>
                {palettes.map((palette) => (
                  <SheetThumbnail key={palette.background} palette={palette} />
                ))}
              </View>
            </View>
            <View style={styles.caption}>
              {isChecked && <Icon icon={Check} size={14} color="accent" />}
              <Text
                preset="secondaryStrong"
                color={isChecked ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {translate(`settings.theme.${theme}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: -SPACING.xs },
  option: { flex: 1, gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.button },
  checkedRing: { borderColor: colors.accent },
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.badge,
  },
  thumbnail: { flex: 1, gap: SPACING.xs, paddingHorizontal: 10, paddingVertical: 14 },
  bar: { height: 4, borderRadius: RADIUS.pill },
  chordBar: { width: 10 },
  secondChordBar: { marginTop: SPACING.xs, marginLeft: '25%' },
  shortBar: { width: '70%' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

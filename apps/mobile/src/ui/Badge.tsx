import type { LucideIcon } from 'lucide-react-native';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, RADIUS, TONE_COLORS, type Tone } from './tokens.ts';

/** An icon on a tinted square, the size of a `KeyBadge`. */
export function IconBadge({ icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={20} color={content} />
    </View>
  );
}

/** Shows a key such as "F#m", or a neutral note icon for a song that has none. */
export function KeyBadge({ keyName }: { keyName: string | null | undefined }): ReactElement {
  const { colors } = useTheme();
  if (!keyName) return <IconBadge icon={Music} tone="neutral" />;
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentMuted }]}>
      <Text
        preset="chord"
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={keyName.length > 2 && styles.longKey}
      >
        {keyName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  longKey: { fontSize: 14 },
});

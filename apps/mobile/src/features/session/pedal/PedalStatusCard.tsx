import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate, type Translate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useTheme } from '../../../ui/theme.ts';
import { RADIUS, SPACING, TONE_COLORS, type Tone } from '../../../ui/tokens.ts';
import { getKeyLabel, type PedalKeys } from './pedal-keys.ts';

export interface TestedKey {
  key: string;
  /** Consecutive presses of `key`, which shows that a second press arrived too. */
  pressCount: number;
}

interface PedalStatusCardProps {
  testedKey: TestedKey | undefined;
  pedalKeys: PedalKeys;
}

function describeStatus(
  { testedKey, pedalKeys }: PedalStatusCardProps,
  translate: Translate,
): { tone: Tone; title: string; message: string } {
  if (!testedKey) {
    return {
      tone: 'neutral',
      title: translate('session.pedal.waiting.title'),
      message: translate('session.pedal.waiting.message'),
    };
  }
  const { key, pressCount } = testedKey;
  const action = pedalKeys[key];
  return {
    tone: action ? 'positive' : 'neutral',
    title: getKeyLabel(key, translate) + (pressCount > 1 ? ` ×${pressCount}` : ''),
    message: action
      ? translate('session.pedal.assigned', { action: translate(`session.pedal.action.${action}`) })
      : translate('session.pedal.unassigned'),
  };
}

/** Shows the last key that the pedal sent, and what it does in a session. */
export function PedalStatusCard(props: PedalStatusCardProps): ReactElement {
  const { colors } = useTheme();
  const { tone, title, message } = describeStatus(props, useTranslate());
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.card, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={tone === 'positive' ? Check : Footprints} size={32} color={content} />
      <View style={styles.texts}>
        <Text preset="title">{title}</Text>
        <Text preset="secondary">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 112,
    marginTop: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: 2 },
});

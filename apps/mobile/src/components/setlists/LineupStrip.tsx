import type { LineupSource } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { listPerformers } from '../../data/setlists/lineup.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SPACING, type ColorName } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { PerformerAvatar } from './PerformerAvatar.tsx';
import { describeAttendance, getPerformerName } from './setlist-labels.ts';

interface LineupStripProps {
  setlist: LineupSource;
  backgroundColor: ColorName;
  onPress: () => void;
}

/** Who plays what, and their answers, on one line that scrolls. Renders nothing for an empty lineup. */
export function LineupStrip({ setlist, backgroundColor, onPress }: LineupStripProps): ReactElement | null {
  const translate = useTranslate();
  const { userId } = useAccount();
  if (setlist.lineup.length === 0) return null;

  const textProps = {
    preset: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
  } as const;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      {listPerformers(setlist).map((performer) => (
        <Touchable key={performer.id} onPress={onPress} style={styles.performer}>
          <View style={styles.texts}>
            <Text {...textProps}>{getPerformerName(performer, userId, translate)}</Text>
            {performer.part !== null && (
              <Text {...textProps} color="textMuted">
                {performer.part}
              </Text>
            )}
          </View>
          <View
            role="img"
            aria-hidden={performer.name === null}
            aria-label={describeAttendance(performer, translate)}
          >
            <PerformerAvatar performer={performer} ringColor={backgroundColor} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.sm },
  // Reversed, so that a screen reader says the name before the answer.
  performer: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: 62,
    maxWidth: 104,
    paddingHorizontal: SPACING.xs,
  },
  texts: { alignItems: 'center', maxWidth: '100%' },
});

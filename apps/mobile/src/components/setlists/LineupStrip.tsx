import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { listPerformers, type LineupSource } from '../../data/setlists/lineup.ts';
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
      {listPerformers(setlist).map((performer) => {
        const name = getPerformerName(performer, userId, translate);
        const label = [name, performer.part, describeAttendance(performer, translate)]
          .filter(Boolean)
          .join(', ');
        return (
          <Touchable key={performer.id} aria-label={label} onPress={onPress} style={styles.performer}>
            <PerformerAvatar performer={performer} ringColor={backgroundColor} />
            <Text {...textProps} style={styles.name}>
              {name}
            </Text>
            {performer.part !== null && (
              <Text {...textProps} color="textMuted">
                {performer.part}
              </Text>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.sm },
  performer: { minWidth: 62, maxWidth: 104, alignItems: 'center', paddingHorizontal: SPACING.xs },
  name: { marginTop: SPACING.xs },
});

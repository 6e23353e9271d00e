import type { Person } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPerformerName } from '../../../components/setlists/setlist-labels.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip, ChipRow } from '../../../ui/Chip.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';

interface SingerChoiceProps {
  people: readonly Person[];
  singerId: string | undefined;
  onChange: (singerId: string | null) => void;
}

/** A tap on the selected person leaves the song with no singer. */
export function SingerChoice({ people, singerId, onChange }: SingerChoiceProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  return (
    <View style={styles.choice}>
      <Text role="heading" preset="overline" color="textMuted">
        {translate('history.singer')}
      </Text>
      <ChipRow>
        {people.map((person) => (
          <Chip
            key={person.id}
            label={getPerformerName(person, userId, translate)}
            isSelected={person.id === singerId}
            onPress={() => onChange(person.id === singerId ? null : person.id)}
          />
        ))}
        <Chip
          label={translate('history.noSinger')}
          isSelected={singerId === undefined}
          onPress={() => onChange(null)}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACING.xs, paddingBottom: SPACING.md } });

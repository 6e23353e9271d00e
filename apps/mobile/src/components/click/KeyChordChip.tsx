import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip } from '../../ui/Chip.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { getKeyChordPitches } from './play-chord.ts';
import { usePlayChord } from './use-play-chord.ts';

/** Sounds the tonic chord of `keyName`, which is in concert pitch. */
export function KeyChordChip({ keyName }: { keyName: string }): ReactElement {
  const translate = useTranslate();
  const playChord = usePlayChord();
  return (
    <View style={styles.row}>
      <Chip
        icon={Volume2}
        label={translate('click.hearKey')}
        value={keyName}
        onPress={() => playChord(getKeyChordPitches(keyName))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', marginTop: SPACING.xs } });

import type { PastedSongDraft } from '@setlist/song-formats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeCapo } from '../../components/keys/capo-choices.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip } from '../../ui/Chip.tsx';
import { SPACING } from '../../ui/tokens.ts';

/** The key, capo and tempo that were read from a song's source. */
export function DraftChips({ draft }: { draft: PastedSongDraft }): ReactElement {
  const translate = useTranslate();
  const { originalKey, isKeySuggested, writtenCapoFret, bpm } = draft;
  return (
    <View style={styles.chips}>
      {originalKey !== undefined && (
        <Chip label={translate(isKeySuggested ? 'import.suggestedKey' : 'sheet.key')} value={originalKey} />
      )}
      {writtenCapoFret !== 0 && <Chip label={describeCapo({ fret: writtenCapoFret }, translate)} />}
      {bpm !== undefined && <Chip label={translate('sheet.bpm', { bpm })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

import type { Band } from '@setlist/protocol';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAddToRepertoire } from '../../components/bands/use-add-to-repertoire.ts';
import { SongPickerBottomSheet } from '../../components/song-list/SongPickerBottomSheet.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { buildSessionHref } from '../../navigation/session-route.ts';
import { Button } from '../../ui/Button.tsx';

interface BandMainActionProps {
  band: Band;
  isRepertoireEmpty: boolean;
}

/** Starts a rehearsal, or adds the first songs while there is nothing to rehearse. */
export function BandMainAction({ band, isRepertoireEmpty }: BandMainActionProps): ReactElement {
  const translate = useTranslate();
  const addToRepertoire = useAddToRepertoire();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.buttons}>
      {isRepertoireEmpty && (
        <Button
          icon={Plus}
          label={translate('repertoire.addSongs')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        />
      )}
      <Button
        variant={isRepertoireEmpty ? 'muted' : 'filled'}
        icon={Play}
        label={translate('repertoire.rehearsal')}
        isDisabled={isRepertoireEmpty}
        onPress={() => router.navigate(buildSessionHref({ kind: 'rehearsal', id: band.id }))}
        style={styles.button}
      />
      <SongPickerBottomSheet
        isOpen={isPickerOpen}
        title={translate('repertoire.addSongs')}
        onAdd={(songIds) => addToRepertoire([band], songIds)}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, flexShrink: 1 },
});

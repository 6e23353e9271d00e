import type { Fingering } from '@setlist/chords';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FretboardDiagram } from '../../components/diagrams/FretboardDiagram.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { NewSongButton } from './NewSongButton.tsx';

const G_MAJOR_FINGERING: Fingering = {
  frets: [3, 2, 0, 0, 0, 3],
  fingerPositions: [
    { finger: 1, fret: 2, firstStringIndex: 1, lastStringIndex: 1 },
    { finger: 2, fret: 3, firstStringIndex: 0, lastStringIndex: 0 },
    { finger: 3, fret: 3, firstStringIndex: 5, lastStringIndex: 5 },
  ],
};

export function EmptyLibrary(): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      title={translate('library.empty.title')}
      message={translate('library.empty.message')}
      illustration={
        <View aria-hidden>
          <FretboardDiagram fingering={G_MAJOR_FINGERING} width={124} />
        </View>
      }
    >
      <Button
        icon={Download}
        label={translate('library.import')}
        onPress={() => router.navigate('/import')}
      />
      <NewSongButton />
    </EmptyState>
  );
}

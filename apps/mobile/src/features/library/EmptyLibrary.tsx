import type { Fingering } from '@setlist/chords';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import Play from 'lucide-react-native/icons/play';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FretboardDiagram } from '../../components/diagrams/FretboardDiagram.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { buildWebImportHref } from '../../navigation/routes.ts';
import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { FramedInput } from '../../ui/forms/FramedInput.tsx';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { RADIUS, SPACING, TONE_COLORS } from '../../ui/tokens.ts';
import { NewSongButton } from './NewSongButton.tsx';
import { useAddSamples } from './samples/use-samples.ts';

/** In a shorter window, or with larger text, the drawing would push the last row off the screen. */
const MIN_HEIGHT_FOR_DRAWING = 740;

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
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const addSamples = useAddSamples();
  const [query, setQuery] = useState('');
  return (
    <View style={styles.content}>
      {height / fontScale >= MIN_HEIGHT_FOR_DRAWING && (
        <View aria-hidden style={[styles.circle, { backgroundColor: colors[TONE_COLORS.accent.fill] }]}>
          <FretboardDiagram fingering={G_MAJOR_FINGERING} width={88} />
        </View>
      )}
      <Text role="heading" preset="title" style={styles.title}>
        {translate('library.empty.title')}
      </Text>
      <FramedInput
        icon={Globe}
        aria-label={translate('library.empty.search')}
        placeholder={translate('library.empty.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => router.navigate(buildWebImportHref(query))}
      />
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            icon={Download}
            label={translate('library.import')}
            onPress={() => router.navigate('/import')}
          />
        </View>
        <View style={styles.button}>
          <NewSongButton />
        </View>
      </View>
      <RowGroup>
        <ListRow
          title={translate('library.samples.add')}
          subtitle={translate('library.samples.add.description')}
          maxLineCount={0}
          leading={<IconBadge icon={Play} />}
          hasChevron
          onPress={addSamples}
        />
        <ListRow
          title={translate('library.empty.join')}
          subtitle={translate('library.empty.join.description')}
          maxLineCount={0}
          leading={<IconBadge icon={Ticket} />}
          hasChevron
          onPress={() => router.navigate('/bands/join')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  circle: {
    width: 132,
    height: 132,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  title: { marginVertical: SPACING.xs, textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginBottom: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%' },
});

import { listChordShapes, type Chord, type ShapeNotes, type ShapeOptions } from '@setlist/chords';
import Piano from 'lucide-react-native/icons/piano';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { SwitchRow } from '../../ui/forms/SwitchRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ShapePager } from './ShapePager.tsx';

export interface ChordShapesProps extends ShapeOptions {
  chord: Chord;
  isLeftHanded: boolean;
  onLeftHandedChange: (isLeftHanded: boolean) => void;
  /** Receives undefined when the player withdraws their pick. */
  onPick: (notes: ShapeNotes | undefined) => void;
  /** Receives the MIDI note numbers of the shape on screen. */
  onPlay: (pitches: number[]) => void;
  onShowPiano: () => void;
}

export function ChordShapes({
  chord,
  isLeftHanded,
  onLeftHandedChange,
  onPick,
  onPlay,
  onShowPiano,
  ...options
}: ChordShapesProps): ReactElement {
  const translate = useTranslate();
  const shapes = listChordShapes(chord, options);
  if (shapes.length === 0) return <NoShapeMessage onShowPiano={onShowPiano} />;

  const isPiano = options.instrument === 'piano';
  return (
    <>
      <ShapePager
        shapes={shapes}
        isLeftHanded={isLeftHanded}
        isFullWidth={isPiano}
        onPick={onPick}
        onPlay={onPlay}
      />
      {!isPiano && (
        <SwitchRow
          title={translate('diagrams.leftHanded')}
          value={isLeftHanded}
          onChange={onLeftHandedChange}
          hasDivider={false}
        />
      )}
    </>
  );
}

function NoShapeMessage({ onShowPiano }: Pick<ChordShapesProps, 'onShowPiano'>): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.message}>
      <Text preset="bodyStrong" style={styles.centeredText}>
        {translate('diagrams.noShape.title')}
      </Text>
      <Text preset="secondary" color="textMuted" style={styles.centeredText}>
        {translate('diagrams.noShape.message')}
      </Text>
      <Button
        label={translate('diagrams.noShape.showPiano')}
        icon={Piano}
        variant="muted"
        onPress={onShowPiano}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  centeredText: { textAlign: 'center' },
  button: { marginTop: SPACING.lg },
});

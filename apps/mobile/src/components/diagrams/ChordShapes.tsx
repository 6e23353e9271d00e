import {
  findFingerings,
  findPianoVoicings,
  getSoundingPitches,
  type Chord,
  type Dialect,
  type FrettedInstrument,
} from '@setlist/chords';
import Piano from 'lucide-react-native/icons/piano';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { SwitchRow } from '../../ui/forms/SwitchRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { describeFingering, describePianoKeys } from './describe-diagram.ts';
import { FretboardDiagram } from './FretboardDiagram.tsx';
import { PianoDiagram } from './PianoDiagram.tsx';
import { ShapePager } from './ShapePager.tsx';

interface ChordProps {
  chord: Chord;
  dialect: Dialect;
  /** Receives the MIDI note numbers of the shape on screen. */
  onPlay: (pitches: number[]) => void;
}

export function PianoShapes({ chord, dialect, onPlay }: ChordProps): ReactElement {
  const translate = useTranslate();
  const pages = findPianoVoicings(chord, dialect).map((keys) => ({
    drawing: <PianoDiagram pressedKeys={keys} />,
    description: describePianoKeys(keys, translate),
    onPlay: () => onPlay(keys.map(({ pitch }) => pitch)),
  }));
  return <ShapePager pages={pages} isFullWidth />;
}

interface FrettedShapesProps extends ChordProps {
  instrument: FrettedInstrument;
  isLeftHanded: boolean;
  onLeftHandedChange: (isLeftHanded: boolean) => void;
  onShowPiano: () => void;
}

export function FrettedShapes({
  chord,
  dialect,
  instrument,
  isLeftHanded,
  onLeftHandedChange,
  onShowPiano,
  onPlay,
}: FrettedShapesProps): ReactElement {
  const translate = useTranslate();
  const fingerings = findFingerings(chord, { instrument, dialect });
  if (fingerings.length === 0) return <NoShapeMessage onShowPiano={onShowPiano} />;

  const pages = fingerings.map((fingering) => ({
    drawing: <FretboardDiagram fingering={fingering} isLeftHanded={isLeftHanded} />,
    description: describeFingering(fingering, translate),
    onPlay: () => onPlay(getSoundingPitches(fingering.frets, instrument)),
  }));
  return (
    <>
      <ShapePager pages={pages} />
      <SwitchRow
        title={translate('diagrams.leftHanded')}
        value={isLeftHanded}
        onChange={onLeftHandedChange}
        hasDivider={false}
      />
    </>
  );
}

function NoShapeMessage({ onShowPiano }: Pick<FrettedShapesProps, 'onShowPiano'>): ReactElement {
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

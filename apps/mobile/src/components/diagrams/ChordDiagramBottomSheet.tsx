import {
  formatChord,
  getChordNoteNames,
  INSTRUMENTS,
  type Chord,
  type Dialect,
  type Instrument,
} from '@setlist/chords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { FrettedShapes, PianoShapes } from './ChordShapes.tsx';

/** Keeps the instrument control in one position when the instrument changes. */
const SHAPES_MIN_HEIGHT = 300;

interface ChordDiagramBottomSheetProps {
  /** The sheet is open while `chord` is defined. */
  chord: Chord | undefined;
  dialect: Dialect;
  instrument: Instrument;
  onInstrumentChange: (instrument: Instrument) => void;
  isLeftHanded: boolean;
  onLeftHandedChange: (isLeftHanded: boolean) => void;
  onPlay: (pitches: number[]) => void;
  onClose: () => void;
}

export function ChordDiagramBottomSheet({
  chord,
  dialect,
  instrument,
  onInstrumentChange,
  isLeftHanded,
  onLeftHandedChange,
  onPlay,
  onClose,
}: ChordDiagramBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const symbol = chord ? formatChord(chord) : '';

  return (
    <BottomSheet
      isOpen={chord !== undefined}
      title={symbol}
      titleColor="accent"
      subtitle={chord && getChordNoteNames(chord, dialect).join(' · ')}
      onClose={onClose}
    >
      <SegmentedControl
        label={translate('diagrams.instrument')}
        options={INSTRUMENTS.map((value) => ({ value, label: translate(`diagrams.instrument.${value}`) }))}
        value={instrument}
        onChange={onInstrumentChange}
      />
      {chord && (
        <View key={`${symbol} ${instrument} ${dialect}`} style={styles.shapes}>
          {instrument === 'piano' ? (
            <PianoShapes chord={chord} dialect={dialect} onPlay={onPlay} />
          ) : (
            <FrettedShapes
              chord={chord}
              dialect={dialect}
              instrument={instrument}
              isLeftHanded={isLeftHanded}
              onLeftHandedChange={onLeftHandedChange}
              onPlay={onPlay}
              onShowPiano={() => onInstrumentChange('piano')}
            />
          )}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  shapes: { minHeight: SHAPES_MIN_HEIGHT, justifyContent: 'center', marginTop: SPACING.xl },
});

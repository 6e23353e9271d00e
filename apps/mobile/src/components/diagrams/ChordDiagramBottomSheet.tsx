import { formatChord, getChordNoteNames, INSTRUMENTS, type Chord, type Instrument } from '@setlist/chords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ChordShapes, type ChordShapesProps } from './ChordShapes.tsx';

/** Keeps the instrument control in one position when the instrument changes. */
const SHAPES_MIN_HEIGHT = 300;

interface ChordDiagramBottomSheetProps extends Omit<ChordShapesProps, 'chord' | 'onShowPiano'> {
  /** The sheet is open while `chord` is defined. */
  chord: Chord | undefined;
  onInstrumentChange: (instrument: Instrument) => void;
  onClose: () => void;
}

export function ChordDiagramBottomSheet({
  chord,
  onInstrumentChange,
  onClose,
  ...shapesProps
}: ChordDiagramBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { dialect, instrument } = shapesProps;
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
          <ChordShapes {...shapesProps} chord={chord} onShowPiano={() => onInstrumentChange('piano')} />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  shapes: { minHeight: SHAPES_MIN_HEIGHT, justifyContent: 'center', marginTop: SPACING.xl },
});

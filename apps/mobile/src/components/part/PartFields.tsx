import { INSTRUMENT_SEMITONES } from '@setlist/chords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Part } from '../../data/song-views/part.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { NotationControl } from '../keys/NotationControl.tsx';
import { INSTRUMENT_KEY_NAMES } from './part-labels.ts';

interface PartFieldsProps {
  part: Part;
  onChange: (changes: Partial<Part>) => void;
  canShowDegrees?: boolean;
}

/** The notation and the key of the instrument. */
export function PartFields({ part, onChange, canShowDegrees = true }: PartFieldsProps): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.fields}>
      <Text preset="overline" color="textMuted">
        {translate('part.notation')}
      </Text>
      <NotationControl
        value={part.notation}
        canShowDegrees={canShowDegrees}
        onChange={(notation) => onChange({ notation })}
      />
      {!canShowDegrees && (
        <Text preset="secondary" color="textMuted">
          {translate('session.degreesNeedKey')}
        </Text>
      )}
      <Text preset="overline" color="textMuted" style={styles.laterLabel}>
        {translate('part.instrument')}
      </Text>
      <SegmentedControl
        label={translate('part.instrument')}
        options={INSTRUMENT_SEMITONES.map((value) => ({ value, label: INSTRUMENT_KEY_NAMES[value] }))}
        value={part.instrumentSemitones}
        onChange={(instrumentSemitones) => onChange({ instrumentSemitones })}
      />
      <Text preset="secondary" color="textMuted">
        {translate(`part.instrument.${part.instrumentSemitones}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm }, laterLabel: { marginTop: SPACING.sm } });

import type { Attendance } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { SegmentedControl } from '../../../ui/forms/SegmentedControl.tsx';
import { Text } from '../../../ui/Text.tsx';

interface AnswerControlProps {
  /** The user's own answer, or one that they record for a guest. */
  subject: 'user' | 'guest';
  value: Attendance;
  onChange: (attendance: Attendance) => void;
}

export function AnswerControl({ subject, ...choiceProps }: AnswerControlProps): ReactElement {
  const translate = useTranslate();
  const label = translate(`lineup.answer.${subject}`);
  const options =
    subject === 'user'
      ? (['accepted', 'declined'] as const).map((value) => ({
          value,
          label: translate(`lineup.answer.${value}`),
        }))
      : (['pending', 'accepted', 'declined'] as const).map((value) => ({
          value,
          label: translate(`lineup.status.${value}`),
        }));
  return (
    <View style={styles.field}>
      <Text preset="secondaryStrong">{label}</Text>
      <SegmentedControl<Attendance> {...choiceProps} label={label} options={options} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

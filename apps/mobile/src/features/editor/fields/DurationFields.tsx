import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { FormTextField } from '../../../ui/forms/FormTextField.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';

const DURATION_UNITS = ['minutes', 'seconds'] as const;

/** Two fields, because a numeric keypad has no colon. */
export function DurationFields({ form: { control } }: { form: SongForm }): ReactElement {
  const translate = useTranslate();
  const { errors } = useFormState({ control });
  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {DURATION_UNITS.map((unit) => (
          <FormTextField
            key={unit}
            control={control}
            name={`duration.${unit}`}
            label={translate(`editor.duration.${unit}`)}
            placeholder="0"
            inputMode="numeric"
            autoFocus={unit === 'minutes'}
            containerStyle={styles.field}
          />
        ))}
      </View>
      {errors.duration && (
        <Text role="alert" aria-live="polite" preset="secondary" color="danger">
          {translate('editor.duration.invalid', { maxMinutes: LIMITS.maxDurationSeconds / 60 })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});

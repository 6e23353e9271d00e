import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, setlistFieldsSchema } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { NewSetlist } from '../../../components/setlists/use-create-setlist.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { FormHeader } from '../../../ui/forms/FormHeader.tsx';
import { FormTextField } from '../../../ui/forms/FormTextField.tsx';
import { SegmentedControl } from '../../../ui/forms/SegmentedControl.tsx';
import { useUnsavedChangesGuard } from '../../../ui/overlay/use-unsaved-changes-guard.ts';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { useGoBack } from '../../../ui/screen/use-go-back.ts';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import { BandField } from './BandField.tsx';
import { DateField } from './DateField.tsx';
import { buildSetlistFormValues, setlistFormSchema } from './setlist-form.ts';
import { TimeField } from './TimeField.tsx';

interface SetlistFormProps {
  title: string;
  initialSetlist: NewSetlist;
  /** Only a new setlist can choose its band. */
  isNew: boolean;
  /** After a successful save, it calls `allowNavigation` and leaves the screen. */
  onSave: (setlist: NewSetlist, allowNavigation: () => void) => Promise<void>;
}

export function SetlistForm({ title, initialSetlist, isNew, onSave }: SetlistFormProps): ReactElement {
  const translate = useTranslate();
  const goBack = useGoBack('/setlists');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(setlistFormSchema),
    defaultValues: buildSetlistFormValues(initialSetlist),
  });
  const allowNavigation = useUnsavedChangesGuard(formState.isDirty);
  const [submitForm] = useExclusiveAction(handleSubmit((setlist) => onSave(setlist, allowNavigation)));
  const kindOptions = setlistFieldsSchema.shape.kind.options.map((kind) => ({
    value: kind,
    label: translate(`setlists.kind.${kind}`),
  }));

  return (
    <Screen
      isScrollable
      contentStyle={styles.form}
      header={
        <FormHeader
          title={title}
          saveLabel={translate(isNew ? 'common.create' : 'common.save')}
          isSaving={formState.isSubmitting}
          onCancel={goBack}
          onSave={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('setlists.form.name')}
        placeholder={translate('setlists.form.namePlaceholder')}
        maxLength={LIMITS.setlistNameLength}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="bandId"
        render={({ field: { value, onChange } }) => (
          <BandField value={value} isReadOnly={!isNew} onChange={onChange} />
        )}
      />
      <View style={styles.field}>
        <Text preset="secondaryStrong">{translate('setlists.form.kind')}</Text>
        <Controller
          control={control}
          name="kind"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              label={translate('setlists.form.kind')}
              options={kindOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </View>
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange } }) => <DateField value={value} onChange={onChange} />}
      />
      <Controller
        control={control}
        name="startTime"
        render={({ field: { value, onChange } }) => <TimeField value={value} onChange={onChange} />}
      />
      <FormTextField
        control={control}
        name="venue"
        label={translate('setlists.form.venue')}
        maxLength={LIMITS.venueLength}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="notes"
        label={translate('setlists.form.notes')}
        placeholder={translate('setlists.form.notesPlaceholder')}
        multiline
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xl, paddingTop: SPACING.md },
  field: { gap: 6 },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@setlist/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { PerformerDetail } from '../../../data/setlists/lineup.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { FormTextField } from '../../../ui/forms/FormTextField.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import { AnswerControl } from './AnswerControl.tsx';
import { performerFormSchema, SUGGESTED_PARTS } from './performer-form.ts';
import type { LineupActions } from './use-lineup-actions.ts';

interface PerformerFormProps {
  /** As they were when the form opened. Undefined for a new guest. */
  performer?: PerformerDetail;
  onSave: LineupActions['savePerformer'];
  onClose: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

function PerformerForm({ performer, onSave, onClose, onDirtyChange }: PerformerFormProps): ReactElement {
  const translate = useTranslate();
  const isGuest = performer?.isGuest ?? true;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(performerFormSchema),
    defaultValues: {
      guestName: isGuest ? (performer?.guestName ?? '') : null,
      part: performer?.part ?? '',
      attendance: performer?.attendance ?? 'pending',
    },
  });
  const [submitForm] = useExclusiveAction(
    handleSubmit(async (fields) => {
      if (await onSave(performer, fields)) onClose();
    }),
  );
  const partLabels = SUGGESTED_PARTS.map((part) => translate(`lineup.part.${part}`));

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  return (
    <View style={styles.form}>
      {isGuest && (
        <FormTextField
          control={control}
          name="guestName"
          label={translate('setlists.form.name')}
          maxLength={LIMITS.displayNameLength}
          autoCapitalize="words"
          autoFocus={!performer}
        />
      )}
      <View>
        <FormTextField
          control={control}
          name="part"
          label={translate('lineup.part')}
          maxLength={LIMITS.partLength}
        />
        <Controller
          control={control}
          name="part"
          render={({ field: { value, onChange } }) => (
            <View style={styles.parts}>
              {partLabels.map((label) => (
                <Chip
                  key={label}
                  label={label}
                  isSelected={label === value}
                  onPress={() => onChange(label)}
                />
              ))}
            </View>
          )}
        />
      </View>
      {isGuest && (
        <Controller
          control={control}
          name="attendance"
          render={({ field: { value, onChange } }) => (
            <AnswerControl subject="guest" value={value} onChange={onChange} />
          )}
        />
      )}
      <Button label={translate('common.save')} isLoading={formState.isSubmitting} onPress={submitForm} />
    </View>
  );
}

/** Edits a performer's part, and a guest's name and answer. */
export function PerformerBottomSheet({
  isOpen,
  ...formProps
}: Omit<PerformerFormProps, 'onDirtyChange'> & { isOpen: boolean }): ReactElement {
  const translate = useTranslate();
  const [isDirty, setIsDirty] = useState(false);
  const { performer, onClose } = formProps;
  return (
    <BottomSheet
      isOpen={isOpen}
      title={performer ? (performer.name ?? translate('lineup.formerMember')) : translate('lineup.addGuest')}
      subtitle={performer ? undefined : translate('lineup.addGuest.hint')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <PerformerForm {...formProps} onDirtyChange={setIsDirty} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingTop: SPACING.xs },
});

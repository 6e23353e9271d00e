import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@setlist/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { FormTextField } from '../../../ui/forms/FormTextField.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import {
  buildHeadingFormValues,
  headingFormSchema,
  MAX_BREAK_MINUTES,
  type HeadingFields,
} from './heading-form.ts';

export interface HeadingRequest {
  sheetTitle: string;
  initialFields: HeadingFields;
  /** The sheet closes when it resolves with true. */
  onSave: (fields: HeadingFields) => Promise<boolean>;
}

interface HeadingFormProps {
  request: HeadingRequest;
  onSaved: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

function HeadingForm({ request, onSaved, onDirtyChange }: HeadingFormProps): ReactElement {
  const translate = useTranslate();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(headingFormSchema),
    defaultValues: buildHeadingFormValues(request.initialFields),
  });

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const [saveHeading] = useExclusiveAction(
    handleSubmit(async (fields) => {
      if (await request.onSave(fields)) onSaved();
    }),
  );

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="title"
        label={translate('setlists.heading.title')}
        maxLength={LIMITS.headingTitleLength}
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="minutes"
        label={translate('setlists.heading.minutes')}
        hint={translate('setlists.heading.minutesHint')}
        invalidMessage={translate('setlists.heading.minutesInvalid', { max: MAX_BREAK_MINUTES })}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Button label={translate('common.save')} isLoading={formState.isSubmitting} onPress={saveHeading} />
    </View>
  );
}

interface HeadingBottomSheetProps {
  /** Null while the sheet is closed. */
  request: HeadingRequest | null;
  onSaved?: () => void;
  onClose: () => void;
}

/** Edits a heading. One with a duration is a break. */
export function HeadingBottomSheet({ request, onSaved, onClose }: HeadingBottomSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);

  function finishSave(): void {
    onClose();
    onSaved?.();
  }

  return (
    <BottomSheet
      isOpen={request !== null}
      title={request?.sheetTitle ?? ''}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      {request && <HeadingForm request={request} onSaved={finishSave} onDirtyChange={setIsDirty} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg } });

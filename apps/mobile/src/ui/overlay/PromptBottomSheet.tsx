import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../Button.tsx';
import { TextField, type TextFieldProps } from '../forms/TextField.tsx';
import { SPACING } from '../tokens.ts';
import { useExclusiveAction } from '../use-exclusive-action.ts';
import { BottomSheet } from './BottomSheet.tsx';

interface PromptFormProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'maxLength' | 'multiline' | 'inputMode' | 'autoCapitalize'
> {
  initialValue?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Accepts empty text, for a value that can be cleared. */
  isOptional?: boolean;
  /** Returns the message to show for invalid text. */
  getError?: (text: string) => string | undefined;
  /** Receives the trimmed text. The bottom sheet stays open if it resolves with false. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

function PromptForm({
  initialValue = '',
  submitLabel,
  isOptional = false,
  getError,
  onSubmit,
  onClose,
  onDirtyChange,
  ...fieldProps
}: PromptFormProps): ReactElement {
  const translate = useTranslate();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: initialValue } });

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  function validateText(text: string): string | undefined {
    if (text.trim() !== '') return getError?.(text.trim());
    return isOptional ? undefined : translate('common.field.required');
  }

  const { field, fieldState } = useController({ control, name: 'text', rules: { validate: validateText } });
  const [submitText] = useExclusiveAction(
    handleSubmit(async ({ text }) => {
      if ((await onSubmit(text.trim())) !== false) onClose();
    }),
  );

  return (
    <View style={styles.form}>
      <TextField
        {...fieldProps}
        autoFocus
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        onSubmitEditing={fieldProps.multiline || formState.isSubmitting ? undefined : () => submitText()}
      />
      <Button
        label={submitLabel ?? translate('common.save')}
        isLoading={formState.isSubmitting}
        onPress={submitText}
      />
    </View>
  );
}

interface PromptBottomSheetProps extends Omit<PromptFormProps, 'onDirtyChange'> {
  isOpen: boolean;
  title: string;
  subtitle?: string;
}

/** A sheet that asks for one text value and closes once it is saved. */
export function PromptBottomSheet({
  isOpen,
  title,
  subtitle,
  ...formProps
}: PromptBottomSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={isDirty}
      onClose={formProps.onClose}
    >
      <PromptForm {...formProps} onDirtyChange={setIsDirty} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg } });

import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { isMessageKey, type MessageKey } from '../../i18n/messages.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { TextField, type TextFieldProps } from './TextField.tsx';

/** Returns the schema's message if it is a message key. Zod's own English messages are never shown. */
function getErrorKey(error: FieldError, text: string): MessageKey {
  if (error.message && isMessageKey(error.message)) return error.message;
  if (text.trim() === '') return 'common.field.required';
  return error.type === 'too_big' ? 'common.field.tooLong' : 'common.field.invalid';
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the message of every validation error of this field. */
  invalidMessage?: string;
}

/** A `TextField` bound to the string field `name` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const translate = useTranslate();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value ?? '');
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (invalidMessage ?? translate(getErrorKey(error, text)))}
    />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../Text.tsx';
import { FramedInput, type FramedInputProps } from './FramedInput.tsx';

export interface TextFieldProps extends Omit<FramedInputProps, 'isInvalid'> {
  label: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.field, containerStyle]}>
      <Text preset="secondaryStrong">{label}</Text>
      <FramedInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      {error ? (
        <Text role="alert" aria-live="polite" preset="secondary" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text preset="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

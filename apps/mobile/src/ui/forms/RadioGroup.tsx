import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '../Touchable.tsx';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export interface SingleChoiceProps<Value, Option = RadioOption<Value>> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface RadioGroupProps<Value, Option> extends SingleChoiceProps<Value, Option> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  renderOption: (option: Option, isChecked: boolean) => ReactNode;
}

/** The roles and touch targets of a single choice. `renderOption` draws the content of each target. */
export function RadioGroup<Value, Option extends RadioOption<Value>>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
  renderOption,
}: RadioGroupProps<Value, Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === value}
          disabled={option.isDisabled}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        >
          {renderOption(option, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}

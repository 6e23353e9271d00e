import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import type { Action } from '../action.ts';
import { Icon } from '../Icon.tsx';
import { ListRow } from '../lists/ListRow.tsx';
import { BottomSheet } from './BottomSheet.tsx';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface OptionBottomSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  headerAction?: Action;
  footer?: ReactNode;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
}

/** A single choice. It calls `onClose` and then `onChange`. */
export function OptionBottomSheet<Value>({
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}: OptionBottomSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps} onClose={onClose}>
      {options.map((option, index) => {
        const isChecked = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            isChecked={isChecked}
            isDisabled={option.isDisabled}
            title={option.label}
            titleColor={isChecked ? 'accent' : 'text'}
            subtitle={option.description}
            leading={option.leading}
            accessory={isChecked && <Icon icon={Check} color="accent" />}
            hasDivider={index < options.length - 1}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        );
      })}
    </BottomSheet>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { PickerField } from './PickerField.tsx';

const DEFAULT_START_TIME = '19:00';

interface TimeFieldProps {
  value: string | null;
  onChange: (time: string | null) => void;
}

export function TimeField({ value, onChange }: TimeFieldProps): ReactElement {
  const translate = useTranslate();
  const { formatTime } = useFormatters();
  const { datePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate('setlists.form.startTime');
  const clearAction = { label: translate('setlists.form.clearStartTime'), onPress: () => onChange(null) };
  return (
    <>
      <PickerField
        label={label}
        icon={Clock}
        value={value ? formatTime(value) : translate('setlists.form.noStartTime')}
        isPlaceholder={value === null}
        clearAction={value ? clearAction : undefined}
        onPress={() => setIsOpen(true)}
      />
      <datePicker.Dialog
        mode="time"
        isOpen={isOpen}
        title={label}
        initialValue={value ?? DEFAULT_START_TIME}
        onPick={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

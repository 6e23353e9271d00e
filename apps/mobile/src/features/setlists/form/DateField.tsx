import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import { useToday } from '../../../components/setlists/use-today.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { PickerField } from './PickerField.tsx';

interface DateFieldProps {
  value: string | null;
  onChange: (date: string | null) => void;
}

export function DateField({ value, onChange }: DateFieldProps): ReactElement {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const { datePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate('setlists.form.date');
  const clearAction = { label: translate('setlists.form.clearDate'), onPress: () => onChange(null) };
  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        value={value ? formatDate(value, 'mediumWithWeekday') : translate('setlists.form.noDate')}
        isPlaceholder={value === null}
        clearAction={value ? clearAction : undefined}
        onPress={() => setIsOpen(true)}
      />
      <datePicker.Dialog
        mode="date"
        isOpen={isOpen}
        title={label}
        initialValue={value ?? today}
        onPick={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

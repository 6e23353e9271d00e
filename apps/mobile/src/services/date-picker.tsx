import NativeDatePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getCalendarDate, getLocalNoon } from '../i18n/calendar-date.ts';
import { useLocale, useTranslate } from '../i18n/use-translate.ts';
import { BottomSheet } from '../ui/overlay/BottomSheet.tsx';
import { Button } from '../ui/Button.tsx';
import { useTheme } from '../ui/theme.ts';

/** Dates are calendar dates (YYYY-MM-DD). */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  initialDate: string;
  /** Called after `onClose`, when the user confirms a date. */
  onPick: (date: string) => void;
  onClose: () => void;
}

export interface DatePicker {
  Dialog: ComponentType<DatePickerProps>;
}

function AndroidDialog({ isOpen, initialDate, onPick, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(initialDate),
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, instant) {
        onClose();
        onPick(getCalendarDate(instant));
      },
    }),
  );

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

/** Has a Done button because the calendar reports no tap on the day that is already selected. */
function IosDialog({ isOpen, title, initialDate, onPick, onClose }: DatePickerProps): ReactElement {
  const translate = useTranslate();
  const locale = useLocale();
  const { colors, colorScheme } = useTheme();
  const [tappedDate, setTappedDate] = useState<string | null>(null);
  const selectedDate = tappedDate ?? initialDate;

  function closeBottomSheet(): void {
    setTappedDate(null);
    onClose();
  }

  function confirmDate(): void {
    closeBottomSheet();
    onPick(selectedDate);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      footer={<Button label={translate('common.done')} onPress={confirmDate} />}
      onClose={closeBottomSheet}
    >
      <NativeDatePicker
        testID="date-picker"
        mode="date"
        display="inline"
        locale={locale}
        themeVariant={colorScheme}
        accentColor={colors.accent}
        value={getLocalNoon(selectedDate)}
        onValueChange={(_event, instant) => setTappedDate(getCalendarDate(instant))}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

export const datePicker: DatePicker = { Dialog: Platform.OS === 'android' ? AndroidDialog : IosDialog };

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

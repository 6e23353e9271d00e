import NativeDatePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getCalendarDate, getClockTime, getLocalInstant, getLocalNoon } from '../i18n/calendar-date.ts';
import { useLocale, useTranslate } from '../i18n/use-translate.ts';
import { Button } from '../ui/Button.tsx';
import { BottomSheet } from '../ui/overlay/BottomSheet.tsx';
import { useTheme } from '../ui/theme.ts';

const CONVERTERS = {
  date: { toInstant: getLocalNoon, fromInstant: getCalendarDate },
  time: { toInstant: getLocalInstant, fromInstant: getClockTime },
};

export interface DatePickerProps {
  /** A value is a calendar date (YYYY-MM-DD), or a time of day (HH:MM). */
  mode: 'date' | 'time';
  isOpen: boolean;
  title: string;
  initialValue: string;
  /** Called after `onClose`, when the user confirms a value. */
  onPick: (value: string) => void;
  onClose: () => void;
}

export interface DatePicker {
  Dialog: ComponentType<DatePickerProps>;
}

function AndroidDialog({ mode, isOpen, initialValue, onPick, onClose }: DatePickerProps): null {
  const locale = useLocale();
  const { toInstant, fromInstant } = CONVERTERS[mode];
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour: locale === 'pt',
      value: toInstant(initialValue),
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, instant) {
        onClose();
        onPick(fromInstant(instant));
      },
    }),
  );

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

/** Has a Done button because the calendar reports no tap on the day that is already selected. */
function IosDialog({ mode, isOpen, title, initialValue, onPick, onClose }: DatePickerProps): ReactElement {
  const translate = useTranslate();
  const locale = useLocale();
  const { colors, colorScheme } = useTheme();
  const { toInstant, fromInstant } = CONVERTERS[mode];
  const [tappedValue, setTappedValue] = useState<string | null>(null);
  const selectedValue = tappedValue ?? initialValue;

  function closeBottomSheet(): void {
    setTappedValue(null);
    onClose();
  }

  function confirmValue(): void {
    closeBottomSheet();
    onPick(selectedValue);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      footer={<Button label={translate('common.done')} onPress={confirmValue} />}
      onClose={closeBottomSheet}
    >
      <NativeDatePicker
        testID="date-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={locale}
        themeVariant={colorScheme}
        accentColor={colors.accent}
        value={toInstant(selectedValue)}
        onValueChange={(_event, instant) => setTappedValue(fromInstant(instant))}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

export const datePicker: DatePicker = { Dialog: Platform.OS === 'android' ? AndroidDialog : IosDialog };

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

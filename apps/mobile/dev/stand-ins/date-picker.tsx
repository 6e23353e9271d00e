import { useRef, type ReactElement } from 'react';
import { useTranslate } from '../../src/i18n/use-translate.ts';
import type { DatePicker, DatePickerProps } from '../../src/services/date-picker.tsx';
import { Button } from '../../src/ui/Button.tsx';
import { BottomSheet } from '../../src/ui/overlay/BottomSheet.tsx';
import { useTheme } from '../../src/ui/theme.ts';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../src/ui/tokens.ts';

function Dialog({ mode, isOpen, title, initialValue, onPick, onClose }: DatePickerProps): ReactElement {
  const translate = useTranslate();
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    const input = inputRef.current;
    if (!input?.reportValidity()) return;
    onClose();
    onPick(input.value);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      footer={<Button label={translate('common.done')} onPress={confirmValue} />}
      onClose={onClose}
    >
      <input
        ref={inputRef}
        type={mode}
        required
        max={mode === 'date' ? '9999-12-31' : undefined}
        aria-label={title}
        defaultValue={initialValue}
        style={{
          padding: SPACING.lg,
          border: 0,
          borderRadius: RADIUS.field,
          background: colors.surfaceMuted,
          color: colors.text,
          colorScheme,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
        }}
      />
    </BottomSheet>
  );
}

/** The browser's own date or time input. */
export const datePicker: DatePicker = { Dialog };

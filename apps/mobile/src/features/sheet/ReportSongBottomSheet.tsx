import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, REPORT_REASONS, reportFieldsSchema, type ReportFields } from '@setlist/protocol';
import { useMutation } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { describeAuthError, hasErrorCode } from '../../components/account/auth-errors.ts';
import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { FormTextField } from '../../ui/forms/FormTextField.tsx';
import { RadioGroup } from '../../ui/forms/RadioGroup.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';

function describeReportError(error: unknown, translate: Translate): string {
  if (hasErrorCode(error, 'unauthorized')) return translate('report.error.unauthorized');
  if (hasErrorCode(error, 'notFound')) return translate('report.error.notFound');
  return describeAuthError(error, translate);
}

function ReasonField({ control }: { control: Control<ReportFields> }): ReactElement {
  const translate = useTranslate();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <View>
      <RadioGroup
        label={translate('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: translate(`report.reason.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
        style={undefined}
        optionStyle={styles.reason}
        renderOption={({ label }, isChecked) => (
          <>
            <Icon icon={isChecked ? CircleCheck : Circle} color={isChecked ? 'accent' : 'textMuted'} />
            <Text preset={isChecked ? 'bodyStrong' : 'body'} style={styles.reasonLabel}>
              {label}
            </Text>
          </>
        )}
      />
      {fieldState.error && (
        <Text role="alert" aria-live="polite" preset="secondary" color="danger">
          {translate('report.reason.missing')}
        </Text>
      )}
    </View>
  );
}

interface ReportFormProps {
  songId: string;
  onClose: () => void;
  onDetailsChange: (hasDetails: boolean) => void;
}

function ReportForm({ songId, onClose, onDetailsChange }: ReportFormProps): ReactElement {
  const translate = useTranslate();
  const { backend } = useServices();
  const { authToken } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFieldsSchema),
    defaultValues: { details: '' },
  });
  const hasDetails = useWatch({ control, name: 'details' }).trim() !== '';
  useEffect(() => onDetailsChange(hasDetails), [hasDetails, onDetailsChange]);

  const report = useMutation({
    mutationFn: (fields: ReportFields) => backend.reportSong(authToken, { ...fields, songId }),
    onSuccess() {
      onClose();
      showToast(translate('report.sent'));
    },
    // The keyboard would cover the error.
    onError: () => Keyboard.dismiss(),
  });
  // The banner shows a failure, from `report.error`.
  const [sendReport] = useExclusiveAction(
    handleSubmit((fields) => report.mutateAsync(fields).catch(() => undefined), Keyboard.dismiss),
  );

  return (
    <View style={styles.form}>
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="details"
        label={translate('report.details')}
        maxLength={LIMITS.reportDetailsLength}
        multiline
      />
      {report.error && <Banner tone="danger" message={describeReportError(report.error, translate)} />}
      <Button label={translate('report.send')} isLoading={report.isPending} onPress={sendReport} />
    </View>
  );
}

interface ReportSongBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  songId: string;
}

/** Mails a report of a bandmate's song to the operator. It stays open, with what was typed, until that succeeds. */
export function ReportSongBottomSheet({ isOpen, onClose, songId }: ReportSongBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const [hasDetails, setHasDetails] = useState(false);
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate('report.song')}
      subtitle={translate('report.hint')}
      hasUnsavedChanges={hasDetails}
    >
      <ReportForm songId={songId} onClose={onClose} onDetailsChange={setHasDetails} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  reasonLabel: { flex: 1 },
});

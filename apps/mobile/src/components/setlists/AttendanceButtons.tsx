import type { Attendance } from '@setlist/protocol';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { hasPassed } from '../../data/setlists/setlist-schedule.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import type { SetlistRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { showUndoToast } from '../../ui/feedback/toast.ts';
import { useTheme } from '../../ui/theme.ts';
import { SPACING, type ColorName } from '../../ui/tokens.ts';
import { useScheduleDate } from './use-today.ts';

interface AttendanceButtonsProps {
  setlist: Pick<SetlistRow, 'id' | 'date' | 'lineup'>;
  fillColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Asks the user for their answer. Renders nothing once they have answered, or after the event. */
export function AttendanceButtons({
  setlist,
  fillColor = 'surfaceMuted',
  style,
}: AttendanceButtonsProps): ReactElement | null {
  const translate = useTranslate();
  const { colors } = useTheme();
  const { userId } = useAccount();
  const commitMutations = useCommitMutations();
  const scheduleDate = useScheduleDate();
  const isAsked = setlist.lineup.some(({ id, attendance }) => id === userId && attendance === 'pending');
  if (!isAsked || hasPassed(setlist, scheduleDate)) return null;

  function setAttendance(attendance: Attendance): Promise<boolean> {
    return commitMutations({ name: 'setAttendance', setlistId: setlist.id, performerId: userId, attendance });
  }

  async function sendAnswer(attendance: 'accepted' | 'declined'): Promise<void> {
    if (!(await setAttendance(attendance))) return;
    showUndoToast(translate(`lineup.answered.${attendance}`), () => setAttendance('pending'));
  }

  const buttonProps = {
    variant: 'muted',
    size: 'compact',
    style: [styles.button, { backgroundColor: colors[fillColor] }],
  } satisfies Partial<ComponentProps<typeof Button>>;
  return (
    <View style={[styles.buttons, style]}>
      <Button
        {...buttonProps}
        icon={Check}
        label={translate('lineup.answer.accepted')}
        onPress={() => sendAnswer('accepted')}
      />
      <Button
        {...buttonProps}
        label={translate('lineup.answer.declined')}
        onPress={() => sendAnswer('declined')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

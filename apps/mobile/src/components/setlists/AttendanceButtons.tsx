import type { Attendance } from '@setlist/protocol';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import type { SetlistRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { showUndoToast } from '../../ui/feedback/toast.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useIsAnswerPending } from './use-is-answer-pending.ts';

interface AttendanceButtonsProps {
  setlist: Pick<SetlistRow, 'id' | 'date' | 'lineup'>;
  /** Fills the button that accepts. */
  isMainAction?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Asks the user for their answer. Renders nothing once they have answered, or after the event. */
export function AttendanceButtons({
  setlist,
  isMainAction = false,
  style,
}: AttendanceButtonsProps): ReactElement | null {
  const translate = useTranslate();
  const { userId } = useAccount();
  const commitMutations = useCommitMutations();
  const isAnswerPending = useIsAnswerPending(setlist);
  if (!isAnswerPending) return null;

  function setAttendance(attendance: Attendance): Promise<boolean> {
    return commitMutations({ name: 'setAttendance', setlistId: setlist.id, performerId: userId, attendance });
  }

  async function sendAnswer(attendance: 'accepted' | 'declined'): Promise<void> {
    if (!(await setAttendance(attendance))) return;
    showUndoToast(translate(`lineup.answered.${attendance}`), () => setAttendance('pending'));
  }

  return (
    <View style={[styles.buttons, style]}>
      <Button
        variant={isMainAction ? 'filled' : 'muted'}
        size="compact"
        icon={Check}
        label={translate('lineup.answer.accepted')}
        onPress={() => sendAnswer('accepted')}
        style={styles.button}
      />
      <Button
        variant="muted"
        size="compact"
        label={translate('lineup.answer.declined')}
        onPress={() => sendAnswer('declined')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

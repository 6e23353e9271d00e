import type { Progress } from '@setlist/song-formats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { ProgressBar } from '../../../ui/feedback/ProgressBar.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';

/** The height of the source buttons, which it replaces. */
export const SOURCE_ROW_HEIGHT = 68;

export function AddingProgress({
  progress,
  onStop,
}: {
  progress: Progress;
  onStop: () => void;
}): ReactElement {
  const translate = useTranslate();
  const { completedCount, totalCount } = progress;
  const label = translate('pages.adding', { pageNumber: completedCount + 1, pageCount: totalCount });
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text preset="secondaryStrong">{label}</Text>
        <ProgressBar label={label} value={completedCount} max={totalCount} />
      </View>
      <Button variant="muted" size="compact" label={translate('pages.adding.stop')} onPress={onStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: SOURCE_ROW_HEIGHT },
  progress: { flex: 1, gap: SPACING.sm },
});

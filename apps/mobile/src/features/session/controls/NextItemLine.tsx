import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { SPACING } from '../../../ui/tokens.ts';
import type { QueueState } from '../queue/queue-state.ts';
import { BarText } from './BarText.tsx';
import { useNextItemLabels } from './use-next-item-labels.ts';

/** Shows the next item's title and key on a line of their own, for a window too narrow for them beside the controls. */
export function NextItemLine({ queue }: { queue: QueueState }): ReactElement | null {
  const translate = useTranslate();
  const labels = useNextItemLabels(queue);
  if (queue.items.length === 1) return null;

  return (
    <View role="group" aria-label={labels?.accessibleName} style={styles.line}>
      <BarText preset="secondaryStrong" color="textMuted" style={styles.label}>
        {translate(labels ? 'session.upNext' : 'session.endOfQueue')}
      </BarText>
      {labels && (
        <BarText preset="bodyStrong" style={styles.title}>
          {labels.title}
        </BarText>
      )}
      {labels?.keyName ? (
        <BarText preset="chord" color="accent" style={styles.label}>
          {labels.keyName}
        </BarText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minHeight: 24,
  },
  label: { flexShrink: 0 },
  title: { flexShrink: 1 },
});

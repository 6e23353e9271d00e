import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { getAdjacentItem, type QueueState } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';
import { BarText } from './BarText.tsx';
import { ItemTitle } from './ItemTitle.tsx';
import type { ReturnAction } from './use-return-action.ts';

interface UpNextRowProps {
  queue: QueueState;
  returnAction: ReturnAction | undefined;
  style?: StyleProp<ViewStyle>;
}

function NextItem({ queue }: { queue: QueueState }): ReactElement | null {
  const translate = useTranslate();
  const getItemLabels = useItemLabels(queue);
  const nextItem = getAdjacentItem(queue, 1);
  if (nextItem)
    return (
      <ItemTitle preset="secondaryStrong" prefix={translate('session.upNext')} {...getItemLabels(nextItem)} />
    );
  if (queue.sourceItems.length === 1) return null;
  return (
    <BarText preset="secondary" color="textMuted">
      {translate('session.endOfQueue')}
    </BarText>
  );
}

/** Names the next item. Its height is the same with and without the chip, so the song above never moves. */
export function UpNextRow({ queue, returnAction, style }: UpNextRowProps): ReactElement {
  const { isCompact } = usePageFrame();
  const showsNextItem = !returnAction || !isCompact;
  return (
    <View style={[styles.row, style]}>
      {returnAction && <Chip {...returnAction} />}
      {showsNextItem && <NextItem queue={queue} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    height: MIN_TOUCH_SIZE,
  },
});

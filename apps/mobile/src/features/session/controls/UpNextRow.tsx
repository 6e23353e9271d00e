import Radio from 'lucide-react-native/icons/radio';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens.ts';
import { isRequest } from '../queue/queue-items.ts';
import { getAdjacentItem } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';
import type { StageController } from '../use-stage.ts';
import { BarText } from './BarText.tsx';
import { ItemTitle } from './ItemTitle.tsx';

interface UpNextRowProps {
  stage: StageController;
  style?: StyleProp<ViewStyle>;
}

/** The one tap that joins the leader, returns to them, or returns from a request. */
function ReturnChip({ stage }: UpNextRowProps): ReactElement | null {
  const translate = useTranslate();
  const { role, leaderName, isDetached, startFollowing, returnToLeader } = stage.bandLink;
  const hasLeader = leaderName !== undefined;

  if (hasLeader && role.kind === 'alone') {
    return <Chip isSelected icon={Radio} label={translate('session.band.follow')} onPress={startFollowing} />;
  }
  if (isDetached) {
    return <Chip isSelected icon={Radio} label={translate('session.band.return')} onPress={returnToLeader} />;
  }
  if (!hasLeader && isRequest(stage.queue.currentItem)) {
    return (
      <Chip icon={Undo2} label={translate('session.request.return')} onPress={() => stage.stepQueue(-1)} />
    );
  }
  return null;
}

/** Names the next item. Its height is the same with and without the chip, so the song above never moves. */
export function UpNextRow({ stage, style }: UpNextRowProps): ReactElement {
  const translate = useTranslate();
  const getItemLabels = useItemLabels(stage.queue);
  const nextItem = getAdjacentItem(stage.queue, 1);
  return (
    <View style={[styles.row, style]}>
      <ReturnChip stage={stage} />
      {nextItem && (
        <ItemTitle
          preset="secondaryStrong"
          prefix={translate('session.upNext')}
          {...getItemLabels(nextItem)}
        />
      )}
      {!nextItem && stage.queue.sourceItems.length > 1 && (
        <BarText preset="secondary" color="textMuted">
          {translate('session.endOfQueue')}
        </BarText>
      )}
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

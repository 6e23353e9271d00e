import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { hasLinesBelow } from '../follow/line-range.ts';
import { useLineRange } from '../state/line-range-store.ts';
import { getLeaderLineRange } from '../state/stage-state.ts';
import type { StageController } from '../state/use-stage.ts';

/** Shown to a follower while the leader sees lines below this viewport. A press turns the page. */
export function MoreBelowChip({ stage }: { stage: StageController }): ReactElement | null {
  const translate = useTranslate();
  const leaderRange = getLeaderLineRange(stage);
  const isVisible = useLineRange(
    stage.lineRangeStore,
    (range) => range !== null && leaderRange !== undefined && hasLinesBelow(range, leaderRange),
  );
  if (!isVisible) return null;
  return (
    <Chip
      isSelected
      icon={ArrowDown}
      label={translate('session.band.moreBelow')}
      onPress={() => stage.turnPage(1)}
    />
  );
}

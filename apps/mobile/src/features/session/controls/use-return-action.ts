import type { LucideIcon } from 'lucide-react-native';
import Radio from 'lucide-react-native/icons/radio';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';

import { isRequest } from '../../../data/session/queue-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import type { Action } from '../../../ui/action.ts';
import type { StageController } from '../use-stage.ts';

export interface ReturnAction extends Action {
  icon: LucideIcon;
  isSelected?: boolean;
}

/** Returns the one tap that joins the leader, returns to them, or returns from a request. */
export function useReturnAction({ bandLink, queue, stepQueue }: StageController): ReturnAction | undefined {
  const translate = useTranslate();
  const { role, leaderName, isDetached, startFollowing, returnToLeader } = bandLink;
  const canFollow = leaderName !== undefined && role.kind === 'alone';
  const canLeaveRequest = leaderName === undefined && isRequest(queue.currentItem);

  return useMemo(() => {
    const bandChip = { icon: Radio, isSelected: true };
    if (canFollow) return { ...bandChip, label: translate('session.band.follow'), onPress: startFollowing };
    if (isDetached) return { ...bandChip, label: translate('session.band.return'), onPress: returnToLeader };
    if (!canLeaveRequest) return undefined;
    return { icon: Undo2, label: translate('session.request.return'), onPress: () => stepQueue(-1) };
  }, [canFollow, canLeaveRequest, isDetached, returnToLeader, startFollowing, stepQueue, translate]);
}

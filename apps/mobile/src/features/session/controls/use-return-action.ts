import type { LucideIcon } from 'lucide-react-native';
import Radio from 'lucide-react-native/icons/radio';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { isRequest } from '../../../data/session/queue-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import type { Action } from '../../../ui/action.ts';
import { getLeaderName } from '../state/stage-state.ts';
import type { StageController } from '../state/use-stage.ts';

export interface ReturnAction extends Action {
  icon: LucideIcon;
  isSelected?: boolean;
}

/** Returns the action that starts following, ends a detachment or leaves a request, if one applies. */
export function useReturnAction(stage: StageController): ReturnAction | undefined {
  const translate = useTranslate();
  const { role, detachment, queue, dispatch, stepQueue } = stage;

  if (getLeaderName(stage) === undefined) {
    if (!isRequest(queue.currentItem)) return undefined;
    return { icon: Undo2, label: translate('session.request.return'), onPress: () => stepQueue(-1) };
  }
  if (role.kind === 'follower' && !detachment) return undefined;
  return {
    icon: Radio,
    isSelected: true,
    label: translate(detachment ? 'session.band.return' : 'session.band.follow'),
    onPress: () =>
      dispatch(detachment ? { type: 'returnToLeader' } : { type: 'setRole', role: { kind: 'follower' } }),
  };
}

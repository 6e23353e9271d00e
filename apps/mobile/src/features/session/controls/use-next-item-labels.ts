import { useTranslate } from '../../../i18n/use-translate.ts';
import { joinLabels } from '../../../ui/join-labels.ts';
import { getAdjacentItem, type QueueState } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';

interface NextItemLabels {
  title: string;
  keyName: string | null | undefined;
  accessibleName: string;
}

/** Returns undefined at the end of `queue`. */
export function useNextItemLabels(queue: QueueState): NextItemLabels | undefined {
  const translate = useTranslate();
  const getItemLabels = useItemLabels(queue);
  const nextItem = getAdjacentItem(queue, 1);
  if (!nextItem) return undefined;
  const labels = getItemLabels(nextItem);
  const keyName = labels.partKey ?? labels.keyName;
  const accessibleName = `${translate('session.upNext')} ${joinLabels(labels.title, keyName)}`;
  return { title: labels.title, keyName, accessibleName };
}

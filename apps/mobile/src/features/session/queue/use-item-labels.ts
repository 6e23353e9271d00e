import { useTranslate } from '../../../i18n/use-translate.ts';
import { joinLabels } from '../../../ui/join-labels.ts';
import { useProfile } from '../../account/use-profile.ts';
import { formatShiftedKey } from '../../sheet/transposition.ts';
import type { QueueItem } from './queue-items.ts';
import { getSemitones, type QueueState } from './queue-state.ts';

export interface ItemLabels {
  title: string;
  /** The sounding key, or the shift of a transposed song that has no key. */
  keyName?: string;
}

export function useItemLabels(queue: QueueState): (item: QueueItem) => ItemLabels {
  const translate = useTranslate();
  const { preferFlats } = useProfile();

  return (item) => {
    if (item.kind === 'headings') return { title: joinLabels(...item.headings.map(({ title }) => title)) };
    const { title, originalKey } = item;
    if (title === null)
      return { title: translate(item.isRemoved ? 'session.removed.title' : 'session.unavailable.title') };
    return {
      title,
      keyName: formatShiftedKey(originalKey, getSemitones(queue, item), preferFlats) ?? undefined,
    };
  };
}

import { transposeKey } from '@setlist/chords';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { useProfile } from '../../account/use-profile.ts';
import { formatSemitones } from '../../sheet/transposition.ts';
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
    if (item.kind === 'headings') return { title: item.headings.map(({ title }) => title).join(' · ') };
    const { title, originalKey } = item;
    if (title === null)
      return { title: translate(item.isRemoved ? 'session.removed.title' : 'session.unavailable.title') };
    const semitones = getSemitones(queue, item);
    if (originalKey) return { title, keyName: transposeKey(originalKey, semitones, preferFlats) };
    return { title, keyName: semitones === 0 ? undefined : formatSemitones(semitones) };
  };
}

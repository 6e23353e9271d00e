import { formatShiftedKey } from '@setlist/chords';
import { useProfile } from '../../../data/account/use-profile.ts';
import { KEY_CHOICES_QUERY } from '../../../data/session/key-choice-queries.ts';
import type { QueueItem, QueueSong } from '../../../data/session/queue-items.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { joinLabels } from '../../../ui/join-labels.ts';
import { getSemitones, type QueueState } from './queue-state.ts';

export interface ItemLabels {
  title: string;
  /** The sounding key, spelled as the player's sheet is, or the shift of a transposed song that has no key. */
  keyName?: string;
}

export function useItemLabels(queue: QueueState): (item: QueueItem) => ItemLabels {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  const { data: keyChoices } = useDatabaseQuery(KEY_CHOICES_QUERY);

  function getKeyName(item: QueueSong): string | undefined {
    const choices = keyChoices?.[item.songId];
    const originalKey = item.originalKey ?? choices?.assumedKey ?? null;
    const accidentals = choices?.accidentals ?? undefined;
    return formatShiftedKey(originalKey, getSemitones(queue, item), preferFlats, accidentals) ?? undefined;
  }

  return (item) => {
    if (item.kind === 'headings') return { title: joinLabels(...item.headings.map(({ title }) => title)) };
    if (item.title === null)
      return { title: translate(item.isRemoved ? 'session.removed.title' : 'session.unavailable.title') };
    return { title: item.title, keyName: getKeyName(item) };
  };
}

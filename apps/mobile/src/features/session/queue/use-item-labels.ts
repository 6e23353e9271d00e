import { arrangeSheet, formatShiftedKey } from '@setlist/chords';
import { useProfile } from '../../../data/account/use-profile.ts';
import { KEY_CHOICES_QUERY } from '../../../data/session/key-choice-queries.ts';
import type { QueueItem, QueueSong } from '../../../data/session/queue-items.ts';
import { resolvePart } from '../../../data/song-views/part.ts';
import { useReadingSettings } from '../../../data/song-views/reading-settings.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { joinLabels } from '../../../ui/join-labels.ts';
import { getSemitones, type QueueState } from './queue-state.ts';

export interface ItemLabels {
  title: string;
  /** The sounding key, spelled as the player's sheet is, or the shift of a transposed song that has no key. */
  keyName?: string;
  /** The key of the chords that a transposing instrument reads. */
  partKey?: string;
}

export function useItemLabels(queue: QueueState): (item: QueueItem) => ItemLabels {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  const defaultPart = useReadingSettings();
  const { data: keyChoices } = useDatabaseQuery(KEY_CHOICES_QUERY);

  function getKeyNames(item: QueueSong): Omit<ItemLabels, 'title'> {
    const choices = keyChoices?.[item.songId];
    const originalKey = item.originalKey ?? choices?.assumedKey ?? null;
    const accidentals = choices?.accidentals ?? undefined;
    const transpose = getSemitones(queue, item);
    const options = { ...resolvePart(choices, defaultPart), transpose, preferFlats, accidentals };
    return {
      keyName: formatShiftedKey(originalKey, transpose, preferFlats, accidentals) ?? undefined,
      partKey: arrangeSheet([], { ...options, originalKey: originalKey ?? undefined }).partKey,
    };
  }

  return (item) => {
    if (item.kind === 'headings') return { title: joinLabels(...item.headings.map(({ title }) => title)) };
    if (item.title === null)
      return { title: translate(item.isRemoved ? 'session.removed.title' : 'session.unavailable.title') };
    return { title: item.title, ...getKeyNames(item) };
  };
}

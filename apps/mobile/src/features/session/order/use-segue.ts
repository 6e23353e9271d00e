import type { Segue } from '@setlist/chords';
import { EMPTY_SONG_FIELDS } from '@setlist/protocol';

import { describeCapo } from '../../../components/keys/capo-choices.ts';
import { describePartKey } from '../../../components/part/part-labels.ts';
import type { QueueItem, QueueSong } from '../../../data/session/queue-items.ts';
import { usePlayerSheet } from '../../../data/song-views/use-player-sheet.ts';
import { useSong } from '../../../data/songs/use-song.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { joinLabels } from '../../../ui/join-labels.ts';
import { getSemitones, type QueueState } from '../queue/queue-state.ts';
import { getPlayableSong } from '../state/use-current-song.ts';

/** The song that follows another without a pause, and its shift. */
export interface SegueTarget {
  item: QueueSong;
  semitones: number;
}

/** Returns undefined unless `item` has a segue and a song follows it. */
export function findSegueTarget(queue: QueueState, item: QueueItem): SegueTarget | undefined {
  const nextItem = queue.items[queue.items.findIndex(({ id }) => id === item.id) + 1];
  if (item.kind !== 'song' || !item.hasSegue || nextItem?.kind !== 'song') return undefined;
  return { item: nextItem, semitones: getSemitones(queue, nextItem) };
}

/** Returns the target's title, key and lines as this player reads them, or undefined without its song. */
export function useSegue({ item, semitones }: SegueTarget): Segue | undefined {
  const translate = useTranslate();
  const song = getPlayableSong(useSong(item.songId).data);
  const sheet = usePlayerSheet(
    song ?? { ...EMPTY_SONG_FIELDS, id: item.songId, rewriteSemitones: 0 },
    semitones,
    item,
  );
  if (!song || !sheet) return undefined;

  const { notation, shapeKey, options, playedOrder } = sheet;
  const key = describePartKey(sheet, translate) ?? sheet.soundingKey;
  const hasCapo = options.playerCapoFret !== 0 && notation === 'chords';
  const startIndex = playedOrder?.playedSections[0]?.startIndex ?? 0;
  return {
    label: translate('order.segue.into', { title: song.title }),
    remark: joinLabels(
      key && translate('sheet.key.current', { key }),
      hasCapo && describeCapo({ fret: options.playerCapoFret, shapeKey }, translate),
    ),
    lines: sheet.lines.filter((line, index) => (line.sourceLineIndex ?? index) >= startIndex),
  };
}

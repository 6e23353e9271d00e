import { orderSheet, parseSheet, type OrderedSheet } from '@setlist/chords';
import type { Sheet, SongFields, SongItem } from '@setlist/protocol';

export type PlayedItem = Pick<SongItem, 'sectionOrder'>;

/**
 * Returns `song` in the order of `item`, else in its own, else as written. No choice of the player affects it, so a
 * line has the same index on every phone of the band.
 */
export function orderSong(song: Sheet & Pick<SongFields, 'sectionOrder'>, item: PlayedItem): OrderedSheet {
  const { body, originalKey, writtenCapoFret } = song;
  const sectionOrder = item.sectionOrder ?? song.sectionOrder;
  return orderSheet(parseSheet(body), { originalKey, writtenCapoFret, sectionOrder });
}

import { getPlayerCapoFret } from '@setlist/chords';
import type { ExportSetlist } from '@setlist/song-formats';

import type { Executor } from '../../database/database.ts';
import { listSongIds } from '../setlists/setlist-items.ts';
import type { Part } from '../song-views/part.ts';
import { listSetlistItems, listSongsById } from './export-queries.ts';

interface ReadingPreferences {
  preferFlats: boolean;
  prefersNoCapo: boolean;
  /** Defaults to chords in C. */
  part?: Part;
}

interface ItemLabels {
  /** By singer id. */
  singerLabels: ReadonlyMap<string, string>;
  segueLabel: string;
}

/**
 * Returns the items of a setlist with their sheets, without removed songs. The export is for the whole band, so
 * the notation and capo that this player chose for one song do not apply.
 */
export async function readSetlistItems(
  executor: Executor,
  setlistId: string,
  { preferFlats, prefersNoCapo, part }: ReadingPreferences,
  labels?: ItemLabels,
): Promise<ExportSetlist['items']> {
  const items = await listSetlistItems(executor, setlistId);
  const songIds = listSongIds(items);
  const songsById = new Map((await listSongsById(executor, songIds)).map((song) => [song.id, song]));
  return items.flatMap((item): ExportSetlist['items'] => {
    if (item.kind === 'heading') return [item];
    const song = songsById.get(item.songId);
    if (!song) return [];
    const playerCapoFret = getPlayerCapoFret({ prefersNoCapo, writtenCapoFret: song.writtenCapoFret });
    return [
      {
        ...item,
        song,
        singerLabel: labels?.singerLabels.get(item.singerId ?? ''),
        segueLabel: item.hasSegue ? labels?.segueLabel : undefined,
        view: { preferFlats, playerCapoFret, ...part },
      },
    ];
  });
}

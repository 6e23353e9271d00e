import { getPlayerCapoFret } from '@setlist/chords';
import type { ExportSetlist } from '@setlist/song-formats';

import type { Executor } from '../../database/database.ts';
import { listSongIds } from '../setlists/setlist-items.ts';
import { listSetlistItems, listSongsById } from './export-queries.ts';

interface ReadingPreferences {
  preferFlats: boolean;
  prefersNoCapo: boolean;
}

/**
 * Returns the items of a setlist with their sheets, without removed songs. The export is for the whole band, so
 * the notation and capo that this player chose for one song do not apply.
 */
export async function readSetlistItems(
  executor: Executor,
  setlistId: string,
  { preferFlats, prefersNoCapo }: ReadingPreferences,
  labelsBySingerId?: ReadonlyMap<string, string>,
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
        singerLabel: labelsBySingerId?.get(item.singerId ?? ''),
        view: { preferFlats, playerCapoFret },
      },
    ];
  });
}

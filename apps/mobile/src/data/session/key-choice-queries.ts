import { isNotNull, or } from 'drizzle-orm';

import { songViews } from '../../database/local-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import type { SongView } from '../song-views/use-song-view.ts';

/** The fields of a song view that change the name of the song's key. */
type KeyChoices = Pick<SongView, 'accidentals' | 'assumedKey' | 'notation' | 'instrumentSemitones'>;

/** The player's choices by song id. A song with none of them has no entry. */
export const KEY_CHOICES_QUERY: DatabaseQuery<Record<string, KeyChoices>> = {
  key: ['keyChoices'],
  tables: [songViews],
  async read(executor) {
    const { songId, accidentals, assumedKey, notation, instrumentSemitones } = songViews;
    const rows = await executor
      .select({ songId, accidentals, assumedKey, notation, instrumentSemitones })
      .from(songViews)
      .where(
        or(...[accidentals, assumedKey, notation, instrumentSemitones].map((column) => isNotNull(column))),
      );
    return Object.fromEntries(rows.map((row) => [row.songId, row]));
  },
};

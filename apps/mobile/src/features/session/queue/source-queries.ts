import type { SessionTarget } from '@setlist/protocol';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Executor } from '../../../database/database.ts';
import { songViews } from '../../../database/local-tables.ts';
import { readLocalValue } from '../../../database/local-values.ts';
import { bands, repertoireEntries, setlistItems, setlists, songs } from '../../../database/view-tables.ts';
import type { DatabaseQuery } from '../../account/use-database-query.ts';
import { getRepertoireOrder, REPERTOIRE_SORT } from '../../repertoire/repertoire-sort.ts';
import type { SessionSource } from '../session-source.ts';
import { buildQueueSong, groupHeadings, type QueueItem } from './queue-items.ts';

export interface SourceSummary {
  /** The name of the setlist or band, or the title of the song. */
  name: string;
  /** Null unless the source belongs to a band. */
  target: SessionTarget | null;
}

export interface SourceContent extends SourceSummary {
  source: SessionSource;
  items: QueueItem[];
}

const SONG_COLUMNS = { title: songs.title, originalKey: songs.originalKey };

function isPlayableSong(songId: SQLiteColumn | string): SQL | undefined {
  return and(eq(songs.id, songId), isNull(songs.deletedAt));
}

/** Returns null when `source` is not on this phone. */
export async function readSourceSummary(
  executor: Executor,
  { kind, id }: SessionSource,
): Promise<SourceSummary | null> {
  switch (kind) {
    case 'setlist': {
      const setlist = await executor.select().from(setlists).where(eq(setlists.id, id)).get();
      if (!setlist) return null;
      return {
        name: setlist.name,
        target: setlist.bandId ? { bandId: setlist.bandId, setlistId: id } : null,
      };
    }
    case 'rehearsal': {
      const band = await executor.select({ name: bands.name }).from(bands).where(eq(bands.id, id)).get();
      return band ? { name: band.name, target: { bandId: id, setlistId: null } } : null;
    }
    case 'song': {
      const song = await executor.select({ title: songs.title }).from(songs).where(isPlayableSong(id)).get();
      return song ? { name: song.title, target: null } : null;
    }
  }
}

async function listSetlistItems(executor: Executor, setlistId: string): Promise<QueueItem[]> {
  const rows = await executor
    .select({ item: setlistItems.item, ...SONG_COLUMNS })
    .from(setlistItems)
    .leftJoin(songs, isPlayableSong(setlistItems.songId))
    .where(eq(setlistItems.setlistId, setlistId))
    .orderBy(setlistItems.position);
  return groupHeadings(
    rows.map(({ item, ...song }) =>
      item.kind === 'song'
        ? buildQueueSong(item.songId, { ...song, id: item.id, semitones: item.keyOverride, note: item.note })
        : item,
    ),
  );
}

async function listRehearsalItems(executor: Executor, bandId: string): Promise<QueueItem[]> {
  const rows = await executor
    .select({ songId: repertoireEntries.songId, ...SONG_COLUMNS })
    .from(repertoireEntries)
    .leftJoin(songs, isPlayableSong(repertoireEntries.songId))
    .where(eq(repertoireEntries.bandId, bandId))
    .orderBy(...getRepertoireOrder(await readLocalValue(executor, REPERTOIRE_SORT)));
  return rows.map(({ songId, ...song }) => buildQueueSong(songId, song));
}

/** This is the only source that uses the player's own transposition. */
async function listSongItems(executor: Executor, songId: string): Promise<QueueItem[]> {
  const rows = await executor
    .select({ transpose: songViews.transpose, ...SONG_COLUMNS })
    .from(songs)
    .leftJoin(songViews, eq(songViews.songId, songs.id))
    .where(isPlayableSong(songId));
  return rows.map(({ transpose, ...song }) => buildQueueSong(songId, { ...song, semitones: transpose ?? 0 }));
}

const ITEM_READERS = {
  setlist: { listItems: listSetlistItems, tables: [setlists, setlistItems, songs] },
  // Without `localValues`: each song change saves the resume point there, and the order is needed only once.
  rehearsal: { listItems: listRehearsalItems, tables: [bands, repertoireEntries, songs] },
  song: { listItems: listSongItems, tables: [songs, songViews] },
};

/** `screenId` keeps a new session from starting with the cached order of an earlier one. */
export function buildSourceQuery(
  source: SessionSource,
  screenId: string,
): DatabaseQuery<SourceContent | null> {
  const { listItems, tables } = ITEM_READERS[source.kind];
  return {
    key: ['sessionSource', source, screenId],
    tables,
    async read(executor) {
      const summary = await readSourceSummary(executor, source);
      return summary && { ...summary, source, items: await listItems(executor, source.id) };
    },
  };
}

import { resolveShift, type SessionTarget } from '@setlist/protocol';
import { and, eq, isNull } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songViews } from '../../database/local-tables.ts';
import { readLocalValue } from '../../database/local-values.ts';
import { bands, repertoireEntries, repertoireOrder, songs } from '../../database/view-tables.ts';
import { getRepertoireOrder, REPERTOIRE_SORT } from '../bands/repertoire-sort.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { readSetlist, SETLIST_TABLES } from '../setlists/setlist-queries.ts';
import { buildQueueSong, groupHeadings, type QueueItem } from './queue-items.ts';
import type { SessionSource } from './session-source.ts';

export interface SourceContent {
  source: SessionSource;
  /** The name of the setlist or band, or the title of the song. */
  name: string;
  /** Null unless the source belongs to a band. */
  target: SessionTarget | null;
  items: QueueItem[];
}

const SONG_COLUMNS = {
  title: songs.title,
  originalKey: songs.originalKey,
  rewriteSemitones: songs.rewriteSemitones,
};

async function readSetlistContent(executor: Executor, source: SessionSource): Promise<SourceContent | null> {
  const setlist = await readSetlist(executor, source.id);
  if (!setlist) return null;
  const elements = setlist.items.map((item) => {
    if (item.kind === 'heading') return item;
    const { id, songId, song, keyOverride: semitones, rewriteSemitones, note, isRemoved } = item;
    const songFields = song && { title: song.title, originalKey: song.originalKey };
    const orderFields = { sectionOrder: item.sectionOrder, hasSegue: item.hasSegue };
    return buildQueueSong(songId, {
      ...songFields,
      ...orderFields,
      id,
      semitones,
      rewriteSemitones,
      note,
      isRemoved,
    });
  });
  const target = setlist.bandId ? { bandId: setlist.bandId, setlistId: setlist.id } : null;
  return { source, name: setlist.name, target, items: groupHeadings(elements) };
}

async function readRehearsalContent(
  executor: Executor,
  source: SessionSource,
): Promise<SourceContent | null> {
  const band = await executor.select({ name: bands.name }).from(bands).where(eq(bands.id, source.id)).get();
  if (!band) return null;
  const rows = await executor
    .select({ songId: songs.id, ...SONG_COLUMNS })
    .from(repertoireOrder)
    .innerJoin(songs, eq(songs.id, repertoireOrder.songId))
    .where(and(eq(repertoireOrder.bandId, source.id), isNull(songs.deletedAt)))
    .orderBy(...getRepertoireOrder(await readLocalValue(executor, REPERTOIRE_SORT)));
  const items = rows.map((row) => buildQueueSong(row.songId, row));
  return { source, name: band.name, target: { bandId: source.id, setlistId: null }, items };
}

/** This is the only source that uses the player's own transposition. */
async function readSongContent(executor: Executor, source: SessionSource): Promise<SourceContent | null> {
  const row = await executor
    .select({
      view: { transpose: songViews.transpose, rewriteSemitones: songViews.rewriteSemitones },
      ...SONG_COLUMNS,
    })
    .from(songs)
    .leftJoin(songViews, eq(songViews.songId, songs.id))
    .where(and(eq(songs.id, source.id), isNull(songs.deletedAt)))
    .get();
  if (!row) return null;
  const { view, ...songFields } = row;
  const semitones = view ? resolveShift(view.transpose, view.rewriteSemitones, row.rewriteSemitones) : 0;
  const item = buildQueueSong(source.id, { ...songFields, semitones });
  return { source, name: row.title, target: null, items: [item] };
}

const CONTENT_READERS = {
  setlist: { readContent: readSetlistContent, tables: SETLIST_TABLES },
  // Without `localValues` and `repertoireVotes`, which change often: the order is needed only once.
  rehearsal: { readContent: readRehearsalContent, tables: [bands, repertoireEntries, songs] },
  song: { readContent: readSongContent, tables: [songs, songViews] },
};

/**
 * The result is null when `source` is not on this phone. `callerId` keeps a new session from starting with the
 * cached order of an earlier one.
 */
export function buildSourceQuery(
  source: SessionSource,
  callerId: string,
): DatabaseQuery<SourceContent | null> {
  const { readContent, tables } = CONTENT_READERS[source.kind];
  return {
    key: ['sessionSource', source, callerId],
    tables,
    read: (executor) => readContent(executor, source),
  };
}

import { extractLyrics } from '@setlist/chords';
import { foldText, type ContentByKind, type DocumentKind } from '@setlist/protocol';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { insertRows } from '../database/chunks.ts';
import type { Executor } from '../database/database.ts';
import {
  artists,
  bands,
  profiles,
  repertoireEntries,
  repertoireVotes,
  setlistItems,
  setlists,
  songConflicts,
  songNotes,
  songs,
  songTags,
} from '../database/view-tables.ts';

type View<Kind extends DocumentKind> = ContentByKind[Kind] & { updatedAt: number };

interface WriteScope {
  executor: Executor;
  userId: string;
  /** The keys of the documents being written. One that has no view no longer exists. */
  keys: string[];
}

type ViewWriter<Kind extends DocumentKind> = (scope: WriteScope, views: View<Kind>[]) => Promise<void>;

async function replaceRows<Table extends SQLiteTable>(
  { executor, keys }: WriteScope,
  table: Table,
  keyColumn: SQLiteColumn,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  await executor.delete(table).where(inArray(keyColumn, keys));
  await insertRows(executor, table, rows);
}

function isNotDeleted(view: { deletedAt: number | null }): boolean {
  return view.deletedAt === null;
}

const writeArtists: ViewWriter<'artist'> = async (scope, views) => {
  const rows = views.filter(isNotDeleted).map((artist) => ({ ...artist, foldedName: foldText(artist.name) }));
  await replaceRows(scope, artists, artists.id, rows);

  const isSongArtist = and(eq(artists.id, songs.artistId), eq(artists.ownerId, songs.ownerId));
  const selectFromArtist = (column: SQLiteColumn): SQL =>
    sql`(select ${column} from ${artists} where ${isSongArtist})`;
  await scope.executor
    .update(songs)
    .set({
      artistName: selectFromArtist(artists.name),
      foldedArtistName: selectFromArtist(artists.foldedName),
    })
    .where(inArray(songs.artistId, scope.keys));
};

const writeSongs: ViewWriter<'song'> = async (scope, views) => {
  const artistIds = views.flatMap((song) => song.artistId ?? []);
  const artistRows = await scope.executor.select().from(artists).where(inArray(artists.id, artistIds));
  const songRows = views.map((song) => {
    const artist = artistRows.find(({ id, ownerId }) => id === song.artistId && ownerId === song.ownerId);
    return {
      ...song,
      foldedTitle: foldText(song.title),
      artistName: artist?.name,
      foldedArtistName: artist?.foldedName,
      lyrics: extractLyrics(song.body),
    };
  });
  const tagRows = views
    .filter((song) => song.ownerId === scope.userId && isNotDeleted(song))
    .flatMap((song) => song.tags.map((tag) => ({ songId: song.id, foldedTag: foldText(tag), tag })));
  await replaceRows(scope, songs, songs.id, songRows);
  await replaceRows(scope, songTags, songTags.songId, tagRows);
};

const writeSongNotes: ViewWriter<'songNote'> = (scope, views) => {
  const rows = views.filter((note) => note.text !== '');
  return replaceRows(scope, songNotes, songNotes.songId, rows);
};

type EntryRow = typeof repertoireEntries.$inferSelect;

async function haveEntriesChanged({ executor, keys }: WriteScope, rows: EntryRow[]): Promise<boolean> {
  const storedRows = await executor
    .select()
    .from(repertoireEntries)
    .where(inArray(repertoireEntries.id, keys));
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  return (
    rows.length !== storedRows.length ||
    rows.some(({ id, addedBy, addedAt }) => {
      const storedRow = storedRowsById.get(id);
      return storedRow?.addedBy !== addedBy || storedRow.addedAt !== addedAt;
    })
  );
}

const writeRepertoireEntries: ViewWriter<'repertoireEntry'> = async (scope, views) => {
  const rows = views.map((entry) => ({ ...entry, id: `${entry.bandId}:${entry.songId}` }));
  const voteRows = rows.map(({ id, score, ownVote }) => ({ entryId: id, score, ownVote }));
  await replaceRows(scope, repertoireVotes, repertoireVotes.entryId, voteRows);
  if (await haveEntriesChanged(scope, rows)) {
    await replaceRows(scope, repertoireEntries, repertoireEntries.id, rows);
  }
};

const writeSetlists: ViewWriter<'setlist'> = async (scope, views) => {
  const setlistRows = views.filter(isNotDeleted);
  const itemRows = setlistRows.flatMap((setlist) =>
    setlist.items.map((item, position) => ({
      setlistId: setlist.id,
      position,
      songId: item.kind === 'song' ? item.songId : null,
      item,
    })),
  );
  await replaceRows(scope, setlists, setlists.id, setlistRows);
  await replaceRows(scope, setlistItems, setlistItems.setlistId, itemRows);
};

const VIEW_WRITERS: { [Kind in DocumentKind]: ViewWriter<Kind> } = {
  profile: (scope, views) => replaceRows(scope, profiles, profiles.id, views),
  artist: writeArtists,
  song: writeSongs,
  songNote: writeSongNotes,
  songConflict: (scope, views) =>
    replaceRows(scope, songConflicts, songConflicts.id, views.filter(isNotDeleted)),
  band: (scope, views) => replaceRows(scope, bands, bands.id, views),
  repertoireEntry: writeRepertoireEntries,
  setlist: writeSetlists,
};

/** Replaces the rows of the documents in `scope` by those of `views`. */
export function writeViews<Kind extends DocumentKind>(
  kind: Kind,
  scope: WriteScope,
  views: View<Kind>[],
): Promise<void> {
  return VIEW_WRITERS[kind](scope, views);
}

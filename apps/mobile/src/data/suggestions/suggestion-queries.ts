import type { SuggestionStatus } from '@setlist/protocol';
import { and, eq, isNull, or } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { bands, songs, songSuggestions, type SongRow } from '../../database/view-tables.ts';
import { findMarkInBand, type MemberMark } from '../bands/member-marks.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { readSong } from '../songs/song-queries.ts';
import { isSongInBand, listSongBands, SONG_BAND_TABLES, type SongBand } from './song-band-queries.ts';

export interface SuggestionSummary {
  id: string;
  bandId: string;
  songId: string;
  title: string;
  status: SuggestionStatus;
  message: string | null;
  authorId: string;
  songOwnerId: string;
  /** Undefined after the author has left the band. */
  author: MemberMark | undefined;
}

export interface SuggestionDetail {
  suggestion: typeof songSuggestions.$inferSelect;
  song: SongRow;
  band: SongBand;
  /** Undefined after the author has left the band. */
  author: MemberMark | undefined;
}

const TABLES = [songSuggestions, ...SONG_BAND_TABLES];

/** Returns the pending suggestions of the user's bands, and the user's own decided ones, oldest first. */
async function listOpenSuggestions(executor: Executor, userId: string): Promise<SuggestionSummary[]> {
  const { id, bandId, songId, status, authorId, createdAt } = songSuggestions;
  const rows = await executor
    .select({
      id,
      bandId,
      songId,
      status,
      authorId,
      message: songSuggestions.message,
      title: songs.title,
      songOwnerId: songs.ownerId,
      members: bands.members,
    })
    .from(songSuggestions)
    .innerJoin(bands, eq(bands.id, bandId))
    .innerJoin(songs, and(eq(songs.id, songId), isNull(songs.deletedAt)))
    .where(and(or(eq(status, 'pending'), eq(authorId, userId)), isSongInBand(executor, bandId, songId)))
    .orderBy(createdAt);
  return rows.map(({ members, ...row }) => ({ ...row, author: findMarkInBand(members, row.authorId) }));
}

/** Returns null when the suggestion was withdrawn, or its band no longer reads the song. */
async function readSuggestion(
  executor: Executor,
  userId: string,
  suggestionId: string,
): Promise<SuggestionDetail | null> {
  const row = await executor
    .select({ suggestion: songSuggestions, members: bands.members })
    .from(songSuggestions)
    .innerJoin(bands, eq(bands.id, songSuggestions.bandId))
    .where(eq(songSuggestions.id, suggestionId))
    .get();
  if (!row) return null;
  const { suggestion, members } = row;
  const song = await readSong(executor, suggestion.songId);
  const songBands = await listSongBands(executor, userId, suggestion.songId);
  const band = songBands.find(({ bandId }) => bandId === suggestion.bandId);
  return song && band
    ? { suggestion, song, band, author: findMarkInBand(members, suggestion.authorId) }
    : null;
}

export const OPEN_SUGGESTIONS_QUERY: DatabaseQuery<SuggestionSummary[]> = {
  key: ['openSuggestions'],
  tables: TABLES,
  read: listOpenSuggestions,
};

export function buildSuggestionQuery(suggestionId: string): DatabaseQuery<SuggestionDetail | null> {
  return {
    key: ['suggestion', suggestionId],
    tables: TABLES,
    read: (executor, userId) => readSuggestion(executor, userId, suggestionId),
  };
}

import { getShortestShift } from '@setlist/chords';
import {
  getRewriteInterval,
  pickSheet,
  type MutationInput,
  type RepertoireEntry,
  type Sheet,
} from '@setlist/protocol';
import { and, desc, eq, exists, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import {
  bands,
  repertoireEntries,
  repertoireVotes,
  replacedSongs,
  songs,
  type SongRow,
} from '../../database/view-tables.ts';
import type { Ids } from '../../services/ids.ts';
import { listSongShares } from '../bands/sharing-queries.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { planSongCopies } from '../songs/song-creation.ts';
import { isSongInBand, SONG_BAND_TABLES } from './song-band-queries.ts';

interface CorrectedCopy {
  song: SongRow;
  sheet: Sheet;
  bandId: string;
  copyId: string;
}

/** The corrected copy that a band plays in place of a song. */
export interface SongCopyInBand {
  songId: string;
  replacementId: string;
  bandName: string;
}

async function readEntry(
  executor: Executor,
  bandId: string,
  songId: string,
): Promise<RepertoireEntry | undefined> {
  const row = await executor
    .select({ entry: repertoireEntries, score: repertoireVotes.score, ownVote: repertoireVotes.ownVote })
    .from(repertoireEntries)
    .innerJoin(repertoireVotes, eq(repertoireVotes.entryId, repertoireEntries.id))
    .where(and(eq(repertoireEntries.bandId, bandId), eq(repertoireEntries.songId, songId)))
    .get();
  return row && { ...row.entry, score: row.score, ownVote: row.ownVote };
}

/** Returns the mutations that copy `song` to the user's library with `sheet`, and put the copy in its place in the band. */
export async function planCorrectedCopy(
  executor: Executor,
  author: { userId: string; ids: Ids },
  { song, sheet, bandId, copyId }: CorrectedCopy,
): Promise<MutationInput[]> {
  const rewriteInterval = getRewriteInterval(song, sheet);
  const rewriteSemitones = getShortestShift(song.rewriteSemitones + rewriteInterval);
  const creation = await planSongCopies(executor, author, [
    { song: { ...song, ...pickSheet(sheet) }, copyId },
  ]);
  const shares = await listSongShares(executor, song.id);
  return [
    ...creation.map((mutation) =>
      mutation.name === 'createSong'
        ? { ...mutation, rewriteSemitones, rewrites: song.rewrites, rewriteInterval }
        : mutation,
    ),
    {
      name: 'replaceBandSong',
      bandId,
      songId: song.id,
      replacementId: copyId,
      entry: await readEntry(executor, bandId, song.id),
      setlistIds: shares.find((share) => share.bandId === bandId)?.setlistIds ?? [],
    },
  ];
}

/** Lists the copies that a band still plays and that match `condition`, the latest first. */
function listSongCopies(executor: Executor, condition: SQL): PromiseLike<SongCopyInBand[]> {
  const { bandId, songId, replacementId, replacedAt } = replacedSongs;
  return executor
    .select({ songId, replacementId, bandName: bands.name })
    .from(replacedSongs)
    .innerJoin(bands, eq(bands.id, bandId))
    .where(and(condition, isSongInBand(executor, bandId, replacementId)))
    .orderBy(desc(replacedAt));
}

export function buildSongCopyQuery(songId: string): DatabaseQuery<SongCopyInBand | null> {
  return {
    key: ['songCopyInBand', songId],
    tables: [replacedSongs, ...SONG_BAND_TABLES],
    read: async (executor) => (await listSongCopies(executor, eq(replacedSongs.songId, songId)))[0] ?? null,
  };
}

/** The copies whose original is still on this phone, which lists both. */
export const SONG_COPIES_QUERY: DatabaseQuery<SongCopyInBand[]> = {
  key: ['songCopiesInBands'],
  tables: [replacedSongs, songs, ...SONG_BAND_TABLES],
  read: async (executor) =>
    listSongCopies(
      executor,
      exists(executor.select({ id: songs.id }).from(songs).where(eq(songs.id, replacedSongs.songId))),
    ),
};

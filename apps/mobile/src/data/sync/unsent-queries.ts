import type { MutationName, SongFields } from '@setlist/protocol';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Executor } from '../../database/database.ts';
import { songDrafts } from '../../database/local-tables.ts';
import {
  outbox,
  outboxDocuments,
  rejectedNotes,
  rejectedSongEdits,
  serverDocuments,
  type RejectionReason,
} from '../../database/sync-tables.ts';
import { artists, bands, setlists, songs } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { listUnsentPages, UNSENT_PAGE_TABLES, type UnsentPages } from '../pages/page-queries.ts';

/** The work that exists only on this phone. */
export interface UnsentCounts {
  mutationCount: number;
  draftCount: number;
  /** The songs that have a rejected edit, and the rejected notes. */
  rejectedEditCount: number;
  /** The pages of own songs that are not uploaded. */
  pageCount: number;
}

export interface UnsentMutation {
  mutationId: string;
  name: MutationName;
  createdAt: number;
  /** The title or name of what the mutation changes, if it has one. */
  targetName: string | null;
}

export interface RejectedEdit {
  mutationId: string;
  songId: string;
  rejection: RejectionReason;
  editedAt: number;
  fields: SongFields;
}

export interface RejectedSong {
  songId: string;
  /** Newest first. */
  edits: [RejectedEdit, ...RejectedEdit[]];
}

export type RejectedNote = typeof rejectedNotes.$inferSelect;

export async function countUnsentWork(executor: Executor): Promise<UnsentCounts> {
  const rejectedSongs = await executor
    .selectDistinct({ songId: rejectedSongEdits.songId })
    .from(rejectedSongEdits);
  return {
    mutationCount: await executor.$count(outbox),
    draftCount: await executor.$count(songDrafts),
    rejectedEditCount: rejectedSongs.length + (await executor.$count(rejectedNotes)),
    pageCount: sumBy(await listUnsentPages(executor), (song) => song.pageCount),
  };
}

function extractMutationField<Value>(path: string): SQL<Value> {
  return sql`json_extract(${outbox.mutation}, ${`$.${path}`})`;
}

/** Returns the outbox, newest first, without loading song bodies. */
export async function listUnsentMutations(executor: Executor): Promise<UnsentMutation[]> {
  // A deleted setlist, band or artist has no view row, so its name comes from the server's copy.
  const serverName = executor
    .select({ name: sql`json_extract(${serverDocuments.document}, '$.content.name')` })
    .from(outboxDocuments)
    .innerJoin(serverDocuments, eq(serverDocuments.documentId, outboxDocuments.documentId))
    .where(eq(outboxDocuments.mutationId, outbox.mutationId));
  const candidateNames = [
    songs.title,
    setlists.name,
    bands.name,
    artists.name,
    extractMutationField('fields.name'),
    extractMutationField('document.content.title'),
    serverName,
  ];
  return executor
    .select({
      mutationId: outbox.mutationId,
      name: outbox.name,
      createdAt: extractMutationField<number>('createdAt'),
      targetName: sql<string | null>`coalesce(${sql.join(candidateNames, sql`, `)})`,
    })
    .from(outbox)
    .leftJoin(songs, eq(songs.id, extractMutationField('songId')))
    .leftJoin(setlists, eq(setlists.id, extractMutationField('setlistId')))
    .leftJoin(bands, eq(bands.id, extractMutationField('bandId')))
    .leftJoin(artists, eq(artists.id, extractMutationField('artistId')))
    .orderBy(desc(outbox.sequence));
}

/** Returns the rejected song edits, newest first. An artist that no longer exists is removed from `fields`. */
export async function listRejectedEdits(executor: Executor): Promise<RejectedEdit[]> {
  const rows = await executor
    .select({ edit: rejectedSongEdits, artistId: artists.id })
    .from(rejectedSongEdits)
    .leftJoin(artists, eq(artists.id, sql`json_extract(${rejectedSongEdits.fields}, '$.artistId')`))
    .orderBy(desc(rejectedSongEdits.editedAt), desc(sql`${rejectedSongEdits}.rowid`));
  return rows.map(({ edit, artistId }) => ({ ...edit, fields: { ...edit.fields, artistId } }));
}

function groupEditsBySong(edits: readonly RejectedEdit[]): RejectedSong[] {
  const songsById = new Map<string, RejectedSong>();
  for (const edit of edits) {
    const song = songsById.get(edit.songId);
    if (song) song.edits.push(edit);
    else songsById.set(edit.songId, { songId: edit.songId, edits: [edit] });
  }
  return [...songsById.values()];
}

/** Returns the latest rejected edit of `songId`, or null when it has none. */
async function readSongRejection(executor: Executor, songId: string): Promise<RejectedEdit | null> {
  const edit = await executor
    .select()
    .from(rejectedSongEdits)
    .where(eq(rejectedSongEdits.songId, songId))
    .orderBy(desc(rejectedSongEdits.editedAt))
    .get();
  return edit ?? null;
}

export async function deleteRejectedEdit(executor: Executor, mutationId: string): Promise<void> {
  await executor.delete(rejectedSongEdits).where(eq(rejectedSongEdits.mutationId, mutationId));
}

export async function deleteRejectedNote(executor: Executor, mutationId: string): Promise<void> {
  await executor.delete(rejectedNotes).where(eq(rejectedNotes.mutationId, mutationId));
}

export function buildSongRejectionQuery(songId: string): DatabaseQuery<RejectedEdit | null> {
  return {
    key: ['songRejection', songId],
    tables: [rejectedSongEdits],
    read: (executor) => readSongRejection(executor, songId),
  };
}

export interface UnsentEdits {
  rejectedSongs: RejectedSong[];
  rejectedNotes: RejectedNote[];
  mutations: UnsentMutation[];
  unsentPages: UnsentPages[];
}

export const UNSENT_EDITS_QUERY: DatabaseQuery<UnsentEdits> = {
  key: ['unsentEdits'],
  tables: [outbox, serverDocuments, rejectedSongEdits, rejectedNotes, ...UNSENT_PAGE_TABLES],
  read: async (executor) => ({
    rejectedSongs: groupEditsBySong(await listRejectedEdits(executor)),
    rejectedNotes: await executor.select().from(rejectedNotes).orderBy(desc(rejectedNotes.editedAt)),
    mutations: await listUnsentMutations(executor),
    unsentPages: await listUnsentPages(executor),
  }),
};

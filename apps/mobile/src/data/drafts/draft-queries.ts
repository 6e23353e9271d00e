import { LIMITS } from '@setlist/protocol';
import { desc, eq } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songDrafts } from '../../database/local-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import type { EditorDraft } from './editor-draft.ts';
import { storedDraftSchema } from './stored-draft.ts';

export interface DraftSummary {
  songId: string;
  title: string;
  isNewSong: boolean;
}

export async function readDraft(executor: Executor, songId: string): Promise<EditorDraft | null> {
  const row = await executor.select().from(songDrafts).where(eq(songDrafts.songId, songId)).get();
  return row ? storedDraftSchema.parse(row.draft) : null;
}

/** Returns the drafts, the last edited first. */
export async function listDrafts(executor: Executor): Promise<DraftSummary[]> {
  return executor
    .select({ songId: songDrafts.songId, title: songDrafts.title, isNewSong: songDrafts.isNewSong })
    .from(songDrafts)
    .orderBy(desc(songDrafts.updatedAt));
}

export async function writeDraft(executor: Executor, draft: EditorDraft, updatedAt: number): Promise<void> {
  const columns = {
    title: draft.values.title.trim().slice(0, LIMITS.songTitleLength),
    isNewSong: draft.base === null,
    updatedAt,
    draft,
  };
  await executor
    .insert(songDrafts)
    .values({ songId: draft.songId, ...columns })
    .onConflictDoUpdate({ target: songDrafts.songId, set: columns });
}

export async function deleteDraft(executor: Executor, songId: string): Promise<void> {
  await executor.delete(songDrafts).where(eq(songDrafts.songId, songId));
}

export const DRAFTS_QUERY: DatabaseQuery<DraftSummary[]> = {
  key: ['drafts'],
  tables: [songDrafts],
  read: listDrafts,
};

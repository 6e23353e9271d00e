import type { Executor } from '../../database/database.ts';
import { readSong } from '../songs/song-queries.ts';
import { listSongBands } from '../suggestions/song-band-queries.ts';
import { buildExistingSongDraft, buildNewSongDraft, type EditorDraft } from './editor-draft.ts';
import { restoreDraft } from './restore-draft.ts';

/** The parameters of the editor's routes. With neither id, the editor is for a new song, by `artistName` if set. */
export type EditorParams = { songId?: string; draftId?: string; artistName?: string };

export interface OpenedDraft {
  draft: EditorDraft;
  /** A `created` draft is not stored yet. A `restored` one is stored, but the route did not ask for it. */
  origin: 'created' | 'requested' | 'restored';
  /** True for a bandmate's song, whose edit becomes a suggestion or a corrected copy. */
  isFix?: boolean;
}

async function openExistingSong(
  executor: Executor,
  userId: string,
  songId: string,
): Promise<OpenedDraft | null> {
  const [draft, song] = await Promise.all([
    restoreDraft(executor, userId, songId),
    readSong(executor, songId),
  ]);
  const isOwnSong = song?.ownerId === userId;
  const isFix = !isOwnSong && (await listSongBands(executor, userId, songId)).length > 0;
  if (draft) return { draft, origin: 'restored', isFix };
  const isEditable = song?.deletedAt === null && (isOwnSong || isFix);
  return isEditable ? { draft: buildExistingSongDraft(song), origin: 'created', isFix } : null;
}

/** Returns what the editor opens with, or null if the user cannot edit `params.songId`. */
export async function openDraft(
  executor: Executor,
  userId: string,
  params: EditorParams,
  newSongId: string,
): Promise<OpenedDraft | null> {
  if (params.songId) return openExistingSong(executor, userId, params.songId);
  const { draftId, artistName } = params;
  const draft = draftId ? await restoreDraft(executor, userId, draftId) : null;
  if (draft) return { draft, origin: 'requested' };
  return { draft: buildNewSongDraft(newSongId, 'manual', { artistName }), origin: 'created' };
}

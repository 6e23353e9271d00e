import { buildDocumentId, reduceSongSuggestion, type MutationOf } from '@setlist/protocol';

import { requireMembership } from '../bands/membership.ts';
import { requireSharedSong } from '../bands/sharing.ts';
import { findSong } from '../songs/song-queries.ts';
import {
  buildAccessRejection,
  MutationRejection,
  reduceRow,
  rejectIfDeleted,
  type MutationContext,
} from '../sync/mutation-context.ts';
import {
  findSuggestion,
  insertSuggestion,
  saveSuggestion,
  type SuggestionRow,
} from './suggestion-queries.ts';

async function requireSuggestion(
  context: MutationContext,
  { bandId, suggestionId }: { bandId: string; suggestionId: string },
): Promise<SuggestionRow> {
  await requireMembership(context, bandId);
  const suggestion = await findSuggestion(context.transaction, suggestionId);
  if (suggestion?.bandId !== bandId) throw new MutationRejection('noAccess');
  return suggestion;
}

function buildSuggestionRejection(
  context: MutationContext,
  { id }: SuggestionRow,
): Promise<MutationRejection> {
  return buildAccessRejection(context, buildDocumentId('songSuggestion', id));
}

export async function createSongSuggestion(
  context: MutationContext,
  mutation: MutationOf<'createSongSuggestion'>,
): Promise<void> {
  await requireMembership(context, mutation.bandId);
  const stored = await findSuggestion(context.transaction, mutation.suggestionId);
  if (stored?.authorId === context.userId) return;
  if (stored) throw await buildSuggestionRejection(context, stored);

  rejectIfDeleted(await requireSharedSong(context, mutation));
  await insertSuggestion(context.transaction, reduceRow(context, reduceSongSuggestion, undefined, mutation));
}

/** Only the song's owner decides, and their latest decision wins. The sheet changes by an `updateSong` of its own. */
export async function setSuggestionStatus(
  context: MutationContext,
  mutation: MutationOf<'setSuggestionStatus'>,
): Promise<void> {
  const stored = await requireSuggestion(context, mutation);
  const song = await findSong(context.transaction, stored.songId);
  if (song?.ownerId !== context.userId) throw await buildSuggestionRejection(context, stored);
  if (mutation.createdAt < (stored.fieldTimes.status ?? 0)) return;
  await saveSuggestion(context.transaction, {
    ...reduceRow(context, reduceSongSuggestion, stored, mutation),
    fieldTimes: { status: mutation.createdAt },
  });
}

/** Leaves a tombstone, so that a decision that the song's owner made meanwhile is not rejected. */
export async function deleteSongSuggestion(
  context: MutationContext,
  mutation: MutationOf<'deleteSongSuggestion'>,
): Promise<void> {
  const stored = await requireSuggestion(context, mutation);
  if (stored.authorId !== context.userId) throw await buildSuggestionRejection(context, stored);
  await saveSuggestion(context.transaction, reduceRow(context, reduceSongSuggestion, stored, mutation));
}

import {
  buildSongChanges,
  pickSheet,
  type MutationInput,
  type Sheet,
  type SongFields,
  type SongSuggestion,
  type SuggestionStatus,
} from '@setlist/protocol';

type SuggestionKey = Pick<SongSuggestion, 'id' | 'bandId' | 'songId'>;

/** Returns the mutations that give `suggestion` its `status`, and change the sheet of its `song` to `sheet`. */
export function buildDecisionMutations(
  { id: suggestionId, bandId, songId }: SuggestionKey,
  status: SuggestionStatus,
  song: SongFields,
  sheet: Sheet,
): MutationInput[] {
  const decision: MutationInput = { name: 'setSuggestionStatus', suggestionId, bandId, songId, status };
  const changes = buildSongChanges(song, pickSheet(sheet));
  return changes.sheet ? [{ name: 'updateSong', songId, changes }, decision] : [decision];
}

export function buildSuggestionDeletion({ id: suggestionId, bandId, songId }: SuggestionKey): MutationInput {
  return { name: 'deleteSongSuggestion', suggestionId, bandId, songId };
}

/** Returns the mutation that closes `suggestion` after `userId` has replaced its song by `copyId`, which holds the fix. */
export function buildCopyOutcome(
  suggestion: SuggestionKey & Pick<SongSuggestion, 'authorId'>,
  userId: string,
  copyId: string,
): MutationInput {
  if (suggestion.authorId === userId) return buildSuggestionDeletion(suggestion);
  const { id: suggestionId, bandId } = suggestion;
  return { name: 'setSuggestionStatus', suggestionId, bandId, songId: copyId, status: 'accepted' };
}

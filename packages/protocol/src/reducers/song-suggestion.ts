import type { SongSuggestion } from '../entities.ts';
import type { Sheet } from '../fields.ts';
import type { Reducer } from './reducer.ts';

const EMPTY_SHEET: Sheet = { body: '', originalKey: null, writtenCapoFret: 0 };

export const reduceSongSuggestion: Reducer<SongSuggestion> = (suggestion, mutation, author) => {
  switch (mutation.name) {
    case 'createSongSuggestion':
      return (
        suggestion ?? {
          ...mutation.fields,
          id: mutation.suggestionId,
          bandId: mutation.bandId,
          songId: mutation.songId,
          authorId: author.userId,
          status: 'pending',
          createdAt: mutation.createdAt,
          deletedAt: null,
        }
      );
    case 'setSuggestionStatus':
      return suggestion && { ...suggestion, status: mutation.status };
    case 'deleteSongSuggestion':
      return (
        suggestion && {
          ...suggestion,
          baseSheet: EMPTY_SHEET,
          proposedSheet: EMPTY_SHEET,
          message: null,
          deletedAt: suggestion.deletedAt ?? mutation.createdAt,
        }
      );
    default:
      return suggestion;
  }
};

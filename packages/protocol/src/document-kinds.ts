import type { ContentByKind, DocumentKind, DocumentOf } from './documents.ts';
import { reduceArtist } from './reducers/artist.ts';
import { reduceBand, reduceRepertoireEntry } from './reducers/band.ts';
import { reduceProfile } from './reducers/profile.ts';
import type { Reducer } from './reducers/reducer.ts';
import { reduceSetlist } from './reducers/setlist.ts';
import { reduceSongSuggestion } from './reducers/song-suggestion.ts';
import { reduceSong, reduceSongConflict, reduceSongNote } from './reducers/song.ts';

interface KindRules<Content> {
  reduce: Reducer<Content>;
  /** Returns the `documentId` of `content` without its kind. */
  getKey: (content: Content) => string;
  /** Returns whether `content`, which `userId` can read, belongs to that user alone. */
  isOwnedBy: (content: Content, userId: string) => boolean;
}

const getId = ({ id }: { id: string }): string => id;
const hasOwner = ({ ownerId }: { ownerId: string }, userId: string): boolean => ownerId === userId;

export const KIND_RULES: { [Kind in DocumentKind]: KindRules<ContentByKind[Kind]> } = {
  profile: { reduce: reduceProfile, getKey: getId, isOwnedBy: ({ id }, userId) => id === userId },
  band: { reduce: reduceBand, getKey: getId, isOwnedBy: () => false },
  artist: { reduce: reduceArtist, getKey: getId, isOwnedBy: hasOwner },
  song: { reduce: reduceSong, getKey: getId, isOwnedBy: hasOwner },
  songNote: { reduce: reduceSongNote, getKey: ({ songId }) => songId, isOwnedBy: () => true },
  songConflict: { reduce: reduceSongConflict, getKey: getId, isOwnedBy: () => true },
  repertoireEntry: {
    reduce: reduceRepertoireEntry,
    getKey: ({ bandId, songId }) => `${bandId}:${songId}`,
    isOwnedBy: () => false,
  },
  setlist: {
    reduce: reduceSetlist,
    getKey: getId,
    isOwnedBy: (setlist, userId) => hasOwner(setlist, userId) && setlist.bandId === null,
  },
  songSuggestion: { reduce: reduceSongSuggestion, getKey: getId, isOwnedBy: () => false },
};

export function deriveDocumentId<Kind extends DocumentKind>(
  kind: Kind,
  content: ContentByKind[Kind],
): string {
  return `${kind}:${KIND_RULES[kind].getKey(content)}`;
}

/** Returns whether `document` belongs to `userId` alone. Deleting such a document leaves a tombstone. */
export function isOwnDocument<Kind extends DocumentKind>(
  document: DocumentOf<Kind>,
  userId: string,
): boolean {
  return KIND_RULES[document.kind].isOwnedBy(document.content, userId);
}

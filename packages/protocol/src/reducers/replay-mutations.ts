import type { ContentByKind, DocumentKind } from '../documents.ts';
import type { Mutation } from '../mutations.ts';
import { reduceArtist } from './artist.ts';
import { reduceBand, reduceRepertoireEntry } from './band.ts';
import { reduceProfile } from './profile.ts';
import type { Author, Reducer } from './reducer.ts';
import { reduceSetlist } from './setlist.ts';
import { reduceSong, reduceSongConflict, reduceSongNote } from './song.ts';

const REDUCERS: { [Kind in DocumentKind]: Reducer<ContentByKind[Kind]> } = {
  profile: reduceProfile,
  artist: reduceArtist,
  song: reduceSong,
  songNote: reduceSongNote,
  songConflict: reduceSongConflict,
  band: reduceBand,
  repertoireEntry: reduceRepertoireEntry,
  setlist: reduceSetlist,
};

/** Returns `content` after `mutations`, each of which must address its document. */
export function replayMutations<Kind extends DocumentKind>(
  kind: Kind,
  content: ContentByKind[Kind] | undefined,
  mutations: readonly Mutation[],
  author: Author,
): ContentByKind[Kind] | undefined {
  return mutations.reduce((current, mutation) => REDUCERS[kind](current, mutation, author), content);
}

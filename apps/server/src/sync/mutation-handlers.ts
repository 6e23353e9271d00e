import type { MutationName, MutationOf } from '@setlist/protocol';

import { updateProfile } from '../account/profile-mutations.ts';
import {
  createBand,
  deleteBand,
  leaveBand,
  removeBandMember,
  setMemberRole,
  setShareLinkConsent,
  updateBand,
} from '../bands/band-mutations.ts';
import {
  addRepertoireEntry,
  removeRepertoireEntry,
  setVote,
  unshareSong,
} from '../bands/repertoire-mutations.ts';
import { replaceBandSong } from '../bands/song-replacement.ts';
import {
  addSetlistItems,
  moveSetlistItem,
  removeSetlistItems,
  updateSetlistItem,
} from '../setlists/item-mutations.ts';
import { setAttendance, updateLineup } from '../setlists/lineup-mutations.ts';
import { createSetlist, deleteSetlist, updateSetlist } from '../setlists/setlist-mutations.ts';
import { createArtist, deleteArtist, updateArtist } from '../songs/artist-mutations.ts';
import { dismissSongConflict } from '../songs/conflict-mutations.ts';
import { updateSongNote } from '../songs/note-mutations.ts';
import { createSong, deleteSong, restoreSong, updateSong } from '../songs/song-mutations.ts';
import {
  createSongSuggestion,
  deleteSongSuggestion,
  setSuggestionStatus,
} from '../suggestions/suggestion-mutations.ts';
import type { MutationContext } from './mutation-context.ts';
import { uploadDocument } from './upload-document.ts';

type MutationHandlers = {
  [Name in MutationName]: (context: MutationContext, mutation: MutationOf<Name>) => Promise<void>;
};

const HANDLERS: MutationHandlers = {
  updateProfile,
  createArtist,
  updateArtist,
  deleteArtist,
  createSong,
  updateSong,
  deleteSong,
  restoreSong,
  updateSongNote,
  dismissSongConflict,
  createSetlist,
  updateSetlist,
  deleteSetlist,
  updateSetlistItem,
  addSetlistItems,
  moveSetlistItem,
  removeSetlistItems,
  updateLineup,
  setAttendance,
  createBand,
  updateBand,
  deleteBand,
  leaveBand,
  removeBandMember,
  setMemberRole,
  setShareLinkConsent,
  addRepertoireEntry,
  removeRepertoireEntry,
  setVote,
  unshareSong,
  replaceBandSong,
  createSongSuggestion,
  setSuggestionStatus,
  deleteSongSuggestion,
  uploadDocument,
};

/** Applies `mutation`, whose `createdAt` must be clock-corrected, or throws a `MutationRejection`. */
export function handleMutation<Name extends MutationName>(
  context: MutationContext,
  name: Name,
  mutation: MutationOf<Name>,
): Promise<void> {
  return HANDLERS[name](context, mutation);
}

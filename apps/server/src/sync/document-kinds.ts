import type { DocumentKind, DocumentOf, SyncDocument } from '@setlist/protocol';

import { loadProfileDocument } from '../account/account-queries.ts';
import { requireUser } from '../account/current-user.ts';
import { uploadProfile } from '../account/profile-mutations.ts';
import { loadEntryDocuments } from '../bands/repertoire-queries.ts';
import type { Executor } from '../database/database.ts';
import { loadBandsWithReceipts, restoreMemberships } from '../restore/membership-receipts.ts';
import { uploadSetlist } from '../setlists/setlist-mutations.ts';
import { loadSetlistDocuments } from '../setlists/setlist-queries.ts';
import { uploadArtist } from '../songs/artist-mutations.ts';
import { loadArtistDocuments } from '../songs/artist-queries.ts';
import { uploadSongConflict } from '../songs/conflict-mutations.ts';
import { loadConflictDocuments } from '../songs/conflict-queries.ts';
import { uploadSongNote } from '../songs/note-mutations.ts';
import { loadNoteDocuments } from '../songs/note-queries.ts';
import { loadSongDocuments } from '../songs/song-queries.ts';
import { uploadSong } from '../songs/song-upload.ts';
import { loadSuggestionDocuments } from '../suggestions/suggestion-queries.ts';
import type { MutationContext } from './mutation-context.ts';

interface KindHandlers<Kind extends DocumentKind> {
  /** Loads documents as `userId` sees them. It checks no access. */
  load: (executor: Executor, keys: string[], userId: string, authSecret: string) => Promise<SyncDocument[]>;
  /** Restores a phone's copy after a restore from backup. Null for a kind that only replayed mutations restore. */
  upload: ((context: MutationContext, document: DocumentOf<Kind>) => Promise<void>) | null;
}

export const KIND_HANDLERS: { [Kind in DocumentKind]: KindHandlers<Kind> } = {
  profile: {
    load: async (executor, _keys, userId) => [
      await loadProfileDocument(executor, await requireUser(executor, userId)),
    ],
    upload: uploadProfile,
  },
  band: {
    load: (executor, keys, _userId, authSecret) => loadBandsWithReceipts(executor, keys, authSecret),
    upload: restoreMemberships,
  },
  artist: { load: loadArtistDocuments, upload: uploadArtist },
  song: { load: loadSongDocuments, upload: uploadSong },
  songNote: { load: loadNoteDocuments, upload: uploadSongNote },
  songConflict: { load: loadConflictDocuments, upload: uploadSongConflict },
  repertoireEntry: { load: loadEntryDocuments, upload: null },
  setlist: { load: loadSetlistDocuments, upload: uploadSetlist },
  songSuggestion: { load: loadSuggestionDocuments, upload: null },
};

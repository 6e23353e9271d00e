import {
  buildDocumentId,
  buildEntryDocumentId,
  isOwnDocument,
  type MutationOf,
  type SyncDocument,
} from '@setlist/protocol';

import { uploadProfile } from '../account/profile-mutations.ts';
import { uploadSetlist } from '../setlists/setlist-mutations.ts';
import { uploadArtist } from '../songs/artist-mutations.ts';
import { uploadSongConflict } from '../songs/conflict-mutations.ts';
import { uploadSongNote } from '../songs/note-mutations.ts';
import { uploadSong } from '../songs/song-upload.ts';
import { buildAccessRejection, MutationRejection, type MutationContext } from './mutation-context.ts';

function deriveDocumentId({ kind, content }: SyncDocument): string {
  if (kind === 'repertoireEntry') return buildEntryDocumentId(content.bandId, content.songId);
  return buildDocumentId(kind, kind === 'songNote' ? content.songId : content.id);
}

/** Stores a phone's copy of an own document that the server lost in a restore from backup. */
export async function uploadDocument(
  context: MutationContext,
  { document }: MutationOf<'uploadDocument'>,
): Promise<void> {
  if (document.documentId !== deriveDocumentId(document)) throw new MutationRejection('invalid');
  if (!isOwnDocument(document, context.userId))
    throw await buildAccessRejection(context, document.documentId);

  switch (document.kind) {
    case 'profile':
      return uploadProfile(context, document);
    case 'artist':
      return uploadArtist(context, document);
    case 'song':
      return uploadSong(context, document);
    case 'songNote':
      return uploadSongNote(context, document);
    case 'songConflict':
      return uploadSongConflict(context, document);
    case 'setlist':
      return uploadSetlist(context, document);
  }
}

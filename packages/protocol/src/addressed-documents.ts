import { buildDocumentId, buildEntryDocumentId } from './documents.ts';
import type { MutationInput } from './mutations.ts';

/** Returns the ids of the documents whose reducers `mutation` changes when `userId` sends it. */
export function getAddressedDocumentIds(mutation: MutationInput, userId: string): string[] {
  switch (mutation.name) {
    case 'updateProfile':
      return [buildDocumentId('profile', userId)];
    case 'createArtist':
    case 'updateArtist':
    case 'deleteArtist':
      return [buildDocumentId('artist', mutation.artistId)];
    case 'createSong':
    case 'updateSong':
    case 'deleteSong':
    case 'restoreSong':
      return [buildDocumentId('song', mutation.songId)];
    case 'updateSongNote':
      return [buildDocumentId('songNote', mutation.songId)];
    case 'dismissSongConflict':
      return [buildDocumentId('songConflict', mutation.conflictId)];
    case 'createSetlist':
    case 'updateSetlist':
    case 'deleteSetlist':
    case 'addSetlistItems':
    case 'updateSetlistItem':
    case 'moveSetlistItem':
    case 'removeSetlistItems':
    case 'updateLineup':
    case 'setAttendance':
      return [buildDocumentId('setlist', mutation.setlistId)];
    case 'createBand':
    case 'updateBand':
    case 'deleteBand':
    case 'removeBandMember':
    case 'setMemberRole':
    case 'setShareLinkConsent':
      return [buildDocumentId('band', mutation.bandId)];
    case 'leaveBand':
      // The server adds the band to the profile's `formerBandShares`.
      return [buildDocumentId('band', mutation.bandId), buildDocumentId('profile', userId)];
    case 'addRepertoireEntry':
    case 'removeRepertoireEntry':
    case 'setVote':
      return [buildEntryDocumentId(mutation.bandId, mutation.songId)];
    case 'unshareSong':
      return [
        buildDocumentId('profile', userId),
        buildEntryDocumentId(mutation.bandId, mutation.songId),
        ...[...new Set(mutation.setlistIds)].map((setlistId) => buildDocumentId('setlist', setlistId)),
      ];
    case 'replaceBandSong':
      return [
        buildDocumentId('band', mutation.bandId),
        buildEntryDocumentId(mutation.bandId, mutation.songId),
        buildEntryDocumentId(mutation.bandId, mutation.replacementId),
        ...[...new Set(mutation.setlistIds)].map((setlistId) => buildDocumentId('setlist', setlistId)),
      ];
    case 'createSongSuggestion':
    case 'setSuggestionStatus':
    case 'deleteSongSuggestion':
      return [buildDocumentId('songSuggestion', mutation.suggestionId)];
    case 'uploadDocument':
      return [mutation.document.documentId];
  }
}

/** Returns the ids of the bands, songs and artists that must exist for `mutation` to apply. */
export function getReferencedDocumentIds(mutation: MutationInput): string[] {
  const items = 'items' in mutation ? mutation.items : [];
  const references = [
    ['band', 'bandId' in mutation && mutation.bandId],
    ['song', 'songId' in mutation && mutation.songId],
    ['song', mutation.name === 'replaceBandSong' && mutation.replacementId],
    ['artist', mutation.name === 'createSong' && mutation.fields.artistId],
    ['artist', mutation.name === 'updateSong' && mutation.changes.artistId?.value],
    ...items.map((item) => ['song', item.kind === 'song' && item.songId] as const),
  ] as const;
  return references.flatMap(([kind, id]) => (id ? [buildDocumentId(kind, id)] : []));
}

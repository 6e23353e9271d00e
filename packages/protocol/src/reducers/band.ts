import { applyChanges } from '../changes.ts';
import { buildEntryDocumentId } from '../documents.ts';
import type { Band, BandMember, RepertoireEntry, SongReplacement } from '../entities.ts';
import type { MutationOf } from '../mutations.ts';
import type { Reducer } from './reducer.ts';

/** Bounds a band document. */
const MAX_SONG_REPLACEMENT_COUNT = 500;

export function addSongReplacement(
  replacements: SongReplacement[],
  { songId, replacementId, createdAt }: MutationOf<'replaceBandSong'>,
): SongReplacement[] {
  const others = replacements.filter(
    (other) => other.songId !== songId || other.replacementId !== replacementId,
  );
  return [...others, { songId, replacementId, replacedAt: createdAt }].slice(-MAX_SONG_REPLACEMENT_COUNT);
}

function setRole(member: BandMember, { userId, role }: MutationOf<'setMemberRole'>): BandMember {
  return member.userId === userId && member.role !== 'owner' ? { ...member, role } : member;
}

function setShareLinkConsent(band: Band, userId: string, allowsShareLinks: boolean): Band {
  const members = band.members.map((member) =>
    member.userId === userId ? { ...member, allowsShareLinks, hasAnsweredShareLinks: true } : member,
  );
  return { ...band, members };
}

function removeMember(band: Band, userId: string): Band {
  const members = band.members.filter((member) => member.userId !== userId);
  // The server replaces the invite code, so that the removed member cannot join again with it.
  return members.length === band.members.length ? band : { ...band, members, inviteCode: null };
}

export const reduceBand: Reducer<Band> = (band, mutation, { userId, displayName }) => {
  switch (mutation.name) {
    case 'createBand':
      return (
        band ?? {
          ...mutation.fields,
          id: mutation.bandId,
          ownerId: userId,
          inviteCode: null,
          createdAt: mutation.createdAt,
          members: [
            {
              userId,
              displayName,
              role: 'owner',
              joinedAt: mutation.createdAt,
              allowsShareLinks: false,
              hasAnsweredShareLinks: false,
            },
          ],
          songReplacements: [],
        }
      );
    case 'updateBand':
      return band && applyChanges(band, mutation.changes);
    case 'removeBandMember':
      return band && removeMember(band, mutation.userId);
    case 'setMemberRole':
      return band && { ...band, members: band.members.map((member) => setRole(member, mutation)) };
    case 'setShareLinkConsent':
      return band && setShareLinkConsent(band, userId, mutation.allowsShareLinks);
    case 'replaceBandSong':
      return band && { ...band, songReplacements: addSongReplacement(band.songReplacements, mutation) };
    case 'deleteBand':
    case 'leaveBand':
      return undefined;
    default:
      return band;
  }
};

export const reduceRepertoireEntry: Reducer<RepertoireEntry> = (entry, mutation, author, documentId) => {
  switch (mutation.name) {
    case 'addRepertoireEntry': {
      const { bandId, songId, createdAt } = mutation;
      return entry ?? { bandId, songId, addedBy: author.userId, addedAt: createdAt, score: 0, ownVote: 0 };
    }
    case 'setVote':
      return (
        entry && { ...entry, score: entry.score - entry.ownVote + mutation.value, ownVote: mutation.value }
      );
    case 'replaceBandSong':
      if (documentId === buildEntryDocumentId(mutation.bandId, mutation.songId)) return undefined;
      return entry ?? (mutation.entry && { ...mutation.entry, songId: mutation.replacementId });
    case 'removeRepertoireEntry':
    case 'unshareSong':
      return undefined;
    default:
      return entry;
  }
};

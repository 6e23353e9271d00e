import { applyChanges } from '../changes.ts';
import type { Band, RepertoireEntry } from '../entities.ts';
import type { Reducer } from './reducer.ts';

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
          members: [{ userId, displayName, role: 'owner', joinedAt: mutation.createdAt }],
        }
      );
    case 'updateBand':
      return band && applyChanges(band, mutation.changes);
    case 'removeBandMember':
      return band && removeMember(band, mutation.userId);
    case 'deleteBand':
    case 'leaveBand':
      return undefined;
    default:
      return band;
  }
};

export const reduceRepertoireEntry: Reducer<RepertoireEntry> = (entry, mutation, author) => {
  switch (mutation.name) {
    case 'addRepertoireEntry': {
      const { bandId, songId, createdAt } = mutation;
      return entry ?? { bandId, songId, addedBy: author.userId, addedAt: createdAt, score: 0, ownVote: 0 };
    }
    case 'setVote':
      return (
        entry && { ...entry, score: entry.score - entry.ownVote + mutation.value, ownVote: mutation.value }
      );
    case 'removeRepertoireEntry':
    case 'unshareSong':
      return undefined;
    default:
      return entry;
  }
};

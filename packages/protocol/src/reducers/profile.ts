import { applyChanges } from '../changes.ts';
import type { Profile } from '../entities.ts';
import type { Reducer } from './reducer.ts';

export const reduceProfile: Reducer<Profile> = (profile, mutation) => {
  if (!profile) return undefined;
  switch (mutation.name) {
    case 'updateProfile':
      return applyChanges(profile, mutation.changes);
    case 'unshareSong': {
      const shares = profile.formerBandShares.map((share) =>
        share.bandId === mutation.bandId
          ? { ...share, songIds: share.songIds.filter((songId) => songId !== mutation.songId) }
          : share,
      );
      return { ...profile, formerBandShares: shares.filter((share) => share.songIds.length > 0) };
    }
    default:
      return profile;
  }
};

import { buildChanges, type Profile, type ProfileFields } from '@setlist/protocol';
import { profiles } from '../../database/view-tables.ts';
import { useCommitMutations } from '../use-commit-mutations.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { useDatabaseQuery } from '../use-database-query.ts';

// The keychain outlives an uninstall on iOS, so a credential can exist before its profile is downloaded.
const DEFAULT_PROFILE: Omit<Profile, 'id' | 'createdAt'> = {
  displayName: '',
  locale: 'system',
  theme: 'system',
  preferFlats: false,
  formerBandShares: [],
};

/** Null while the profile has not been downloaded. */
export const PROFILE_QUERY: DatabaseQuery<Profile | null> = {
  key: ['profile'],
  tables: [profiles],
  read: async (executor) => (await executor.select().from(profiles).get()) ?? null,
};

export function useProfile(): typeof DEFAULT_PROFILE {
  return useDatabaseQuery(PROFILE_QUERY).data ?? DEFAULT_PROFILE;
}

export function useUpdateProfile(): (fields: Partial<ProfileFields>) => Promise<boolean> {
  const profile = useProfile();
  const commitMutations = useCommitMutations();
  return (fields) => commitMutations({ name: 'updateProfile', changes: buildChanges(profile, fields) });
}

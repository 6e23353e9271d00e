import type { BandRole } from '@setlist/protocol';

/** Each user's latest change of role in a band, by user id. A departure counts as a change to `member`. */
export type RoleChanges = Record<string, { role: BandRole; changedAt: number }>;

/** Returns the role of `userId`, who must be a member of `band`. */
export function getStoredRole(band: { ownerId: string; roleChanges: RoleChanges }, userId: string): BandRole {
  if (band.ownerId === userId) return 'owner';
  return band.roleChanges[userId]?.role === 'admin' ? 'admin' : 'member';
}

/** Returns the later change of each user. `received` wins a tie. */
export function mergeRoleChanges(stored: RoleChanges, received: RoleChanges): RoleChanges {
  const laterEntries = Object.entries(received).filter(
    ([userId, { changedAt }]) => changedAt >= (stored[userId]?.changedAt ?? 0),
  );
  return { ...stored, ...Object.fromEntries(laterEntries) };
}

/** Returns the user to whom the band was last transferred, if it ever was. */
export function findLatestOwnerId(roleChanges: RoleChanges): string | undefined {
  const transfers = Object.entries(roleChanges).filter(([, { role }]) => role === 'owner');
  return transfers.sort(([, first], [, second]) => second.changedAt - first.changedAt)[0]?.[0];
}

import type { Band, BandMember } from './entities.ts';

export type BandRole = BandMember['role'];

/** What only some members may do. Every member shares songs, votes, suggests fixes, edits setlists and leads sessions. */
const ROLES_BY_PERMISSION = {
  /** Also a setlist that another member created. */
  deleteAnySetlist: ['owner', 'admin'],
  /** Also an entry that another member added. */
  removeAnyRepertoireEntry: ['owner', 'admin'],
  /** Also a song whose entry another member added, or that only a setlist holds. */
  replaceAnySong: ['owner', 'admin'],
  renameBand: ['owner', 'admin'],
  replaceInviteCode: ['owner', 'admin'],
  removeMember: ['owner', 'admin'],
  removeAdmin: ['owner'],
  nameAdmins: ['owner'],
  transferBand: ['owner'],
  deleteBand: ['owner'],
  leaveBand: ['admin', 'member'],
} satisfies Record<string, BandRole[]>;

export type BandPermission = keyof typeof ROLES_BY_PERMISSION;

export function hasBandPermission(role: BandRole, permission: BandPermission): boolean {
  const roles: BandRole[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}

/** Returns whether a user with `role` may remove a member who has `memberRole`. Nobody removes the owner. */
export function canRemoveMember(role: BandRole, memberRole: BandRole): boolean {
  if (memberRole === 'owner') return false;
  return hasBandPermission(role, memberRole === 'admin' ? 'removeAdmin' : 'removeMember');
}

/** Returns the role of `userId`, who must be a member of `band`. */
export function getBandRole({ members }: Pick<Band, 'members'>, userId: string): BandRole {
  return members.find((member) => member.userId === userId)?.role ?? 'member';
}

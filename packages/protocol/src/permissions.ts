import type { BandMember } from './entities.ts';

export type BandRole = BandMember['role'];

/** What only some members may do. Every member shares songs, votes, edits setlists and leads sessions. */
const ROLES_BY_PERMISSION = {
  /** Also a setlist that another member created. */
  deleteAnySetlist: ['owner'],
  /** Also an entry that another member added. */
  removeAnyRepertoireEntry: ['owner'],
  renameBand: ['owner'],
  replaceInviteCode: ['owner'],
  removeMember: ['owner'],
  deleteBand: ['owner'],
  leaveBand: ['member'],
} satisfies Record<string, BandRole[]>;

export type BandPermission = keyof typeof ROLES_BY_PERMISSION;

export function hasBandPermission(role: BandRole, permission: BandPermission): boolean {
  const roles: BandRole[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}

/** Returns the role of `userId`, who must be a member of `band`. */
export function getBandRole(band: { ownerId: string }, userId: string): BandRole {
  return band.ownerId === userId ? 'owner' : 'member';
}

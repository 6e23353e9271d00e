import { sortByText, type BandMember, type BandRole } from '@setlist/protocol';

const ROLE_ORDER: BandRole[] = ['owner', 'admin', 'member'];

/** Returns the owner, the admins and then the other members, each by name. */
export function sortMembers(members: readonly BandMember[]): BandMember[] {
  return sortByText(members, ({ displayName }) => displayName).sort(
    (first, second) => ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role),
  );
}

/** Returns null for a former member. */
export function findMemberName(members: readonly BandMember[], userId: string): string | null {
  return members.find((member) => member.userId === userId)?.displayName ?? null;
}

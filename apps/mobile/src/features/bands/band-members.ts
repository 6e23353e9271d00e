import { sortByText, type BandMember } from '@setlist/protocol';

/** Returns the owner, then the other members by name. */
export function sortMembers(members: readonly BandMember[]): BandMember[] {
  return sortByText(members, ({ displayName }) => displayName).sort(
    (first, second) => Number(second.role === 'owner') - Number(first.role === 'owner'),
  );
}

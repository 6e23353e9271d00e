import { foldText, type BandMember } from '@setlist/protocol';

/** Returns the owner, then the other members by name. */
export function sortMembers(members: readonly BandMember[]): BandMember[] {
  return [...members].sort(
    (first, second) =>
      Number(second.role === 'owner') - Number(first.role === 'owner') ||
      foldText(first.displayName).localeCompare(foldText(second.displayName)),
  );
}

import { foldText, type BandMember } from '@setlist/protocol';
import { sortBy } from 'es-toolkit/array/sortBy';

/** Returns `members` in the order in which they joined, with a number after a name that an earlier member has. */
export function labelMembers(members: readonly BandMember[]): BandMember[] {
  const sortedMembers = sortBy(members, ['joinedAt', 'userId']);
  const names = sortedMembers.map(({ displayName }) => foldText(displayName));
  return sortedMembers.map((member, index) => {
    const ordinal = names.slice(0, index + 1).filter((name) => name === names[index]).length;
    return ordinal === 1 ? member : { ...member, displayName: `${member.displayName} (${ordinal})` };
  });
}

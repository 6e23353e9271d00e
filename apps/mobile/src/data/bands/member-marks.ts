import type { Band, BandMember } from '@setlist/protocol';

import { useBands } from './use-bands.ts';

/** What tells a member from the others of their band. */
export interface MemberMark {
  name: string;
  colorIndex: number;
}

/** `members` are in the order in which they joined, so a new member changes no color. */
export function getMemberMark(members: readonly BandMember[], member: BandMember): MemberMark {
  return {
    name: member.displayName,
    colorIndex: members.findIndex(({ userId }) => userId === member.userId),
  };
}

/** Returns undefined for a former member. */
export function findMarkInBand(members: readonly BandMember[], userId: string): MemberMark | undefined {
  const member = members.find((candidate) => candidate.userId === userId);
  return member && getMemberMark(members, member);
}

/** Returns the user `userId` as the first of `bands` that has them shows them, or undefined for a former member. */
function findMemberMark(bands: readonly Band[], userId: string | null): MemberMark | undefined {
  for (const { members } of bands) {
    const member = members.find((candidate) => candidate.userId === userId);
    if (member) return getMemberMark(members, member);
  }
  return undefined;
}

export function useFindMemberMark(): (userId: string) => MemberMark | undefined {
  const { data: bands = [] } = useBands();
  return (userId) => findMemberMark(bands, userId);
}

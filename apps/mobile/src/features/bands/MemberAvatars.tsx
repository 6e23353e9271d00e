import type { BandMember } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { sortMembers } from '../../data/bands/band-members.ts';
import { getMemberMark } from '../../data/bands/member-marks.ts';
import { AvatarStack } from '../../ui/Avatar.tsx';
import { usePaneWidth } from '../../ui/screen/pane.ts';

/** In a narrower screen, or with larger text, a full stack leaves too little width for the text beside it. */
const MIN_WIDTH_FOR_FULL_STACK = 360;
const COMPACT_STACK_LENGTH = 2;

/** The avatars of the first members, for use on a `Card`. */
export function MemberAvatars({ members }: { members: readonly BandMember[] }): ReactElement {
  const width = usePaneWidth();
  const { fontScale } = useWindowDimensions();
  const people = sortMembers(members).map((member) => getMemberMark(members, member));
  const isCompact = width / fontScale < MIN_WIDTH_FOR_FULL_STACK;
  return (
    <AvatarStack people={isCompact ? people.slice(0, COMPACT_STACK_LENGTH) : people} ringColor="surface" />
  );
}

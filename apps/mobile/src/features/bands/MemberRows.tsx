import type { BandMember } from '@setlist/protocol';
import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { sortMembers } from '../../data/bands/band-members.ts';
import { getMemberMark } from '../../data/bands/member-marks.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';

interface MemberRowsProps {
  members: readonly BandMember[];
  /** Adds a menu button to every member but the owner and the user. */
  onMenuPress?: (userId: string) => void;
}

export function MemberRows({ members, onMenuPress }: MemberRowsProps): ReactElement[] {
  const translate = useTranslate();
  const { userId } = useAccount();
  return sortMembers(members).map((member, index) => {
    const name = member.displayName;
    const hasMenu = onMenuPress && member.role !== 'owner' && member.userId !== userId;
    return (
      <ListRow
        key={member.userId}
        title={member.userId === userId ? translate('bands.members.you', { name }) : name}
        subtitle={translate(`bands.role.${member.role}`)}
        maxLineCount={0}
        leading={<Avatar {...getMemberMark(members, member)} size={40} />}
        hasDivider={index < members.length - 1}
        onMenuPress={hasMenu ? () => onMenuPress(member.userId) : undefined}
      />
    );
  });
}

import type { BandMember } from '@setlist/protocol';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { getMemberMark } from '../../data/bands/member-marks.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { sortMembers } from './band-members.ts';

interface MemberRowsProps {
  members: readonly BandMember[];
  /** Adds a remove button to every member but the owner. */
  onRemove?: (member: BandMember) => void;
}

export function MemberRows({ members, onRemove }: MemberRowsProps): ReactElement[] {
  const translate = useTranslate();
  const { userId } = useAccount();
  return sortMembers(members).map((member, index) => {
    const name = member.displayName;
    return (
      <ListRow
        key={member.userId}
        title={member.userId === userId ? translate('bands.members.you', { name }) : name}
        subtitle={translate(`bands.role.${member.role}`)}
        maxLineCount={0}
        leading={<Avatar {...getMemberMark(members, member)} size={40} />}
        hasDivider={index < members.length - 1}
        trailing={
          onRemove &&
          member.role !== 'owner' && (
            <IconButton
              icon={UserMinus}
              color="textMuted"
              label={translate('bands.removeMember', { name })}
              onPress={() => onRemove(member)}
            />
          )
        }
      />
    );
  });
}

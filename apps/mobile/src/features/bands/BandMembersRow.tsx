import { formatCode, type Band } from '@setlist/protocol';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { preventLineBreaks } from '../../components/setlists/setlist-labels.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { BandSummaryRow } from './BandSummaryRow.tsx';
import { InviteBottomSheet } from './invites/InviteBottomSheet.tsx';
import { MemberRows } from './MemberRows.tsx';

/** Opens the list of members. It has an Invite button once the server has assigned the invite code. */
export function BandMembersRow({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const [openBottomSheet, setOpenBottomSheet] = useState<'members' | 'invite'>();
  const closeBottomSheet = (): void => setOpenBottomSheet(undefined);
  const { inviteCode, members } = band;
  const inviteButtonProps = {
    variant: 'muted',
    icon: UserPlus,
    label: translate('bands.invite.action'),
    onPress: () => setOpenBottomSheet('invite'),
  } as const;
  return (
    <>
      <BandSummaryRow
        icon={Users}
        title={translate('bands.memberCount', { count: members.length })}
        subtitle={
          inviteCode
            ? translate('bands.invite.summary', { code: preventLineBreaks(formatCode(inviteCode)) })
            : translate('bands.invite.pending')
        }
        buttonProps={inviteCode ? inviteButtonProps : undefined}
        onPress={() => setOpenBottomSheet('members')}
      />
      <BottomSheet
        isOpen={openBottomSheet === 'members'}
        title={translate('bands.members')}
        subtitle={band.name}
        onClose={closeBottomSheet}
      >
        <MemberRows members={members} />
      </BottomSheet>
      {inviteCode ? (
        <InviteBottomSheet
          band={band}
          inviteCode={inviteCode}
          isOpen={openBottomSheet === 'invite'}
          onClose={closeBottomSheet}
        />
      ) : null}
    </>
  );
}

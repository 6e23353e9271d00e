import {
  canRemoveMember,
  getBandRole,
  hasBandPermission,
  type Band,
  type BandMember,
} from '@setlist/protocol';
import Crown from 'lucide-react-native/icons/crown';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';

import { useTransferBand } from '../../components/bands/use-transfer-band.ts';
import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ActionMenu, type MenuAction } from '../../ui/overlay/ActionMenu.tsx';
import { useBandActions } from './use-band-actions.ts';

interface MemberMenuProps {
  band: Band;
  /** The menu is closed without one. */
  member: BandMember | undefined;
  onClose: () => void;
}

/** What the owner or an admin can do about another member. */
export function MemberMenu({ band, member, onClose }: MemberMenuProps): ReactElement {
  const translate = useTranslate();
  const { removeMember, setMemberRole } = useBandActions(band);
  const transferBand = useTransferBand(band);
  const role = getBandRole(band, useAccount().userId);

  function restrictAction(isAllowed: boolean, action: MenuAction): MenuAction {
    return isAllowed ? action : { ...action, isDisabled: true, description: translate('bands.ownerOnly') };
  }

  function buildActions(target: BandMember): MenuAction[] {
    const nextRole = target.role === 'admin' ? 'member' : 'admin';
    return [
      restrictAction(hasBandPermission(role, 'nameAdmins'), {
        icon: nextRole === 'admin' ? ShieldCheck : ShieldOff,
        label: translate(`bands.setRole.${nextRole}`),
        description: nextRole === 'admin' ? translate('bands.setRole.admin.hint') : undefined,
        onPress: () => setMemberRole(target, nextRole),
      }),
      restrictAction(hasBandPermission(role, 'transferBand'), {
        icon: Crown,
        label: translate('bands.transfer'),
        onPress: () => transferBand(target.userId),
      }),
      restrictAction(canRemoveMember(role, target.role), {
        icon: UserMinus,
        label: translate('bands.removeMember', { name: target.displayName }),
        isDestructive: true,
        onPress: () => removeMember(target),
      }),
    ];
  }

  return (
    <ActionMenu
      isOpen={member !== undefined}
      title={member?.displayName ?? ''}
      subtitle={member && translate(`bands.role.${member.role}`)}
      actions={member ? buildActions(member) : []}
      onClose={onClose}
    />
  );
}

import type { Band } from '@setlist/protocol';
import type { ReactElement } from 'react';

import { sortMembers } from '../../data/bands/band-members.ts';
import { getMemberMark } from '../../data/bands/member-marks.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { OptionBottomSheet } from '../../ui/overlay/OptionBottomSheet.tsx';
import { useTransferBand } from './use-transfer-band.ts';

interface TransferBandBottomSheetProps {
  band: Band;
  isOpen: boolean;
  onClose: () => void;
}

/** Lets the owner choose the member who takes over `band`. */
export function TransferBandBottomSheet({
  band,
  isOpen,
  onClose,
}: TransferBandBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const transferBand = useTransferBand(band);
  const options = sortMembers(band.members)
    .filter(({ role }) => role !== 'owner')
    .map((member) => ({
      value: member.userId,
      label: member.displayName,
      description: translate(`bands.role.${member.role}`),
      leading: <Avatar {...getMemberMark(band.members, member)} size={40} />,
    }));
  return (
    <OptionBottomSheet
      isOpen={isOpen}
      title={translate('bands.transfer.choose')}
      subtitle={band.name}
      options={options}
      onChange={transferBand}
      onClose={onClose}
    />
  );
}

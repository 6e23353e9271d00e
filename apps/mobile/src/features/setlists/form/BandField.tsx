import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { useBands } from '../../../data/bands/use-bands.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { IconBadge } from '../../../ui/Badge.tsx';
import { OptionBottomSheet } from '../../../ui/overlay/OptionBottomSheet.tsx';
import { PickerField } from './PickerField.tsx';

interface BandFieldProps {
  /** Null for a personal setlist. */
  value: string | null;
  isReadOnly: boolean;
  onChange: (bandId: string | null) => void;
}

/** Renders nothing for a user with no band. */
export function BandField({ value, isReadOnly, onChange }: BandFieldProps): ReactElement | null {
  const translate = useTranslate();
  const { data: bands = [] } = useBands();
  const [isOpen, setIsOpen] = useState(false);
  if (bands.length === 0) return null;

  const label = translate('setlists.form.band');
  const personalOption = {
    value: null,
    label: translate('setlists.personal'),
    description: translate('setlists.form.personalDescription'),
    leading: <IconBadge icon={User} tone="neutral" />,
  };
  const bandOptions = bands.map((band) => ({
    value: band.id,
    label: band.name,
    description: translate('setlists.form.bandDescription'),
    leading: <Avatar name={band.name} shape="square" />,
  }));

  return (
    <>
      <PickerField
        label={label}
        icon={value === null ? User : Users}
        value={bands.find((band) => band.id === value)?.name ?? personalOption.label}
        hint={translate(isReadOnly ? 'setlists.form.bandFixed' : 'setlists.form.bandHint')}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      <OptionBottomSheet<string | null>
        isOpen={isOpen}
        title={label}
        options={[personalOption, ...bandOptions]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

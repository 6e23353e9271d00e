import { LIMITS } from '@setlist/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { useProfile, useUpdateProfile } from '../../data/account/use-profile.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { PromptBottomSheet } from '../../ui/overlay/PromptBottomSheet.tsx';

export function ProfileRow(): ReactElement {
  const translate = useTranslate();
  const { email } = useAccount();
  const { displayName } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return (
    <>
      <ListRow
        title={displayName}
        subtitle={email}
        leading={<Avatar name={displayName || email} size={52} />}
        accessory={
          <View role="img" aria-label={translate('settings.profile.edit')}>
            <Icon icon={Pencil} size={18} color="textMuted" />
          </View>
        }
        onPress={() => setIsPromptOpen(true)}
      />
      <PromptBottomSheet
        isOpen={isPromptOpen}
        title={translate('settings.profile.edit')}
        label={translate('auth.name')}
        hint={translate('auth.name.hint')}
        initialValue={displayName}
        maxLength={LIMITS.displayNameLength}
        autoCapitalize="words"
        onSubmit={(name) => updateProfile({ displayName: name })}
        onClose={() => setIsPromptOpen(false)}
      />
    </>
  );
}

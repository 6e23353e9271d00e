import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import { canDeleteSetlist, type SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getSetlistHref } from '../../../navigation/routes.ts';
import { showToast } from '../../../ui/feedback/toast.ts';
import { ActionMenu, type MenuAction } from '../../../ui/overlay/ActionMenu.tsx';
import { useConfirm } from '../../../ui/overlay/use-confirm.ts';
import { useGoBack } from '../../../ui/screen/use-go-back.ts';

interface SetlistMenuProps {
  setlist: SetlistDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function SetlistMenu({ setlist, ...menuProps }: SetlistMenuProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const goBack = useGoBack('/setlists');
  const confirmAction = useConfirm();
  const commitMutations = useCommitMutations();
  const canDelete = canDeleteSetlist(setlist, useAccount().userId);

  async function deleteSetlist(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('setlists.delete.title', { name: setlist.name }),
      message: setlist.band
        ? translate('setlists.delete.band', { bandName: setlist.band.name })
        : translate('setlists.delete.personal'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await commitMutations({ name: 'deleteSetlist', setlistId: setlist.id }))) return;
    goBack();
    showToast(translate('setlists.delete.done'));
  }

  const actions: MenuAction[] = [
    {
      icon: Pencil,
      label: translate('setlists.edit'),
      onPress: () => router.navigate(getSetlistHref(setlist.id, 'edit')),
    },
    {
      icon: Copy,
      label: translate('setlists.duplicate'),
      onPress: () => router.navigate(getSetlistHref(setlist.id, 'duplicate')),
    },
    {
      icon: Trash,
      label: translate('setlists.delete.action'),
      description: canDelete ? undefined : translate('setlists.delete.notAllowed'),
      isDestructive: true,
      isDisabled: !canDelete,
      onPress: deleteSetlist,
    },
  ];

  return <ActionMenu {...menuProps} title={setlist.name} actions={actions} />;
}

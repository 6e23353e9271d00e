import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useScheduleDate } from '../../../components/setlists/use-today.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import { canDeleteSetlist, listSongIds, type SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { hasPassed } from '../../../data/setlists/setlist-schedule.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getSetlistHref } from '../../../navigation/routes.ts';
import { showToast } from '../../../ui/feedback/toast.ts';
import { ActionMenu, type MenuAction } from '../../../ui/overlay/ActionMenu.tsx';
import { useConfirm } from '../../../ui/overlay/use-confirm.ts';
import { useGoBack } from '../../../ui/screen/use-go-back.ts';
import { useRepeatActions } from './use-repeat-actions.ts';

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
  const repeatActions = useRepeatActions(setlist);
  const isPast = hasPassed(setlist, useScheduleDate());
  const isHistory = isPast && setlist.kind !== 'rehearsal' && listSongIds(setlist.items).length > 0;

  async function deleteSetlist(): Promise<void> {
    const message = setlist.band
      ? translate('setlists.delete.band', { bandName: setlist.band.name })
      : translate('setlists.delete.personal');
    const isConfirmed = await confirmAction({
      title: translate('setlists.delete.title', { name: setlist.name }),
      message: isHistory ? `${translate('history.deleteWarning')} ${message}` : message,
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
    ...repeatActions,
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

import { useRouter } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { memo, useState, type ReactElement } from 'react';

import type { SongRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { StackHeader } from '../../ui/StackHeader.tsx';
import { useGoBack } from '../../ui/use-go-back.ts';
import { useCopySong } from '../library/use-copy-song.ts';
import { useDeleteSongs } from '../library/use-delete-songs.ts';
import { AddToBandSheet } from '../repertoire/AddToBandSheet.tsx';
import { SongSharingSheet } from '../repertoire/SongSharingSheet.tsx';
import { AddToSetlistSheet } from '../setlists/AddToSetlistSheet.tsx';

type SheetName = 'menu' | 'setlist' | 'band' | 'sharing';

interface SongHeaderProps {
  song: SongRow;
  hasNote: boolean;
  /** Undefined for a bandmate's song, which can be copied instead. */
  onEdit?: () => void;
  onOpenSheet: (sheetName: 'export' | 'note') => void;
}

/** The header of the song sheet, and the sheets that its buttons open. */
export const SongHeader = memo(function SongHeader({
  song,
  hasNote,
  onEdit,
  onOpenSheet,
}: SongHeaderProps): ReactElement {
  const router = useRouter();
  const translate = useTranslate();
  const goBack = useGoBack('/');
  const copySong = useCopySong();
  const deleteSongs = useDeleteSongs();
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  const [isCopying, setIsCopying] = useState(false);

  function getSheetProps(sheetName: SheetName): { isOpen: boolean; onClose: () => void } {
    return { isOpen: openSheetName === sheetName, onClose: () => setOpenSheetName(undefined) };
  }

  async function openCopy(): Promise<void> {
    setIsCopying(true);
    const copyId = await copySong(song.id);
    if (copyId) router.replace(`/songs/${copyId}`);
    else setIsCopying(false);
  }

  async function deleteSong(): Promise<void> {
    if (await deleteSongs([song.id])) goBack();
  }

  const copyAction = {
    icon: CopyPlus,
    label: translate('library.copy.action'),
    isDisabled: isCopying,
    onPress: openCopy,
  };
  const ownerActions: MenuAction[] = [
    { icon: Eye, label: translate('sheet.action.sharing'), onPress: () => setOpenSheetName('sharing') },
    { icon: Trash, label: translate('sheet.action.delete'), isDestructive: true, onPress: deleteSong },
  ];
  const menuActions: MenuAction[] = [
    { icon: Share, label: translate('sheet.action.export'), onPress: () => onOpenSheet('export') },
    {
      icon: Lock,
      label: translate(hasNote ? 'sheet.note.edit' : 'sheet.note.add'),
      onPress: () => onOpenSheet('note'),
    },
    ...(onEdit ? ownerActions : [{ ...copyAction, description: translate('sheet.action.copyHint') }]),
  ];
  const buttons = (
    <>
      <IconButton
        icon={ListPlus}
        label={translate('sheet.action.addToSetlist')}
        onPress={() => setOpenSheetName('setlist')}
      />
      <IconButton
        icon={Users}
        label={translate('sheet.action.addToBand')}
        onPress={() => setOpenSheetName('band')}
      />
      {onEdit ? (
        <IconButton icon={Pencil} label={translate('common.edit')} onPress={onEdit} />
      ) : (
        <IconButton {...copyAction} />
      )}
      <IconButton
        icon={Ellipsis}
        label={translate('common.moreOptions')}
        onPress={() => setOpenSheetName('menu')}
      />
    </>
  );
  return (
    <>
      <StackHeader fallbackHref="/" actions={buttons} />
      <ActionMenu
        {...getSheetProps('menu')}
        title={song.title}
        subtitle={song.artistName ?? undefined}
        actions={menuActions}
      />
      <AddToSetlistSheet {...getSheetProps('setlist')} songIds={[song.id]} />
      <AddToBandSheet {...getSheetProps('band')} songIds={[song.id]} />
      <SongSharingSheet {...getSheetProps('sharing')} songId={song.id} />
    </>
  );
});

import { useRouter } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';

import { AddToBandBottomSheet } from '../../components/bands/AddToBandBottomSheet.tsx';
import { AddToSetlistBottomSheet } from '../../components/setlists/AddToSetlistBottomSheet.tsx';
import { useCopySong } from '../../components/songs/use-copy-song.ts';
import { useDeleteSongs } from '../../components/songs/use-delete-songs.ts';
import { useAccount } from '../../data/account/account-context.ts';
import { useServerFeatures } from '../../data/account/use-server-features.ts';
import { useBands } from '../../data/bands/use-bands.ts';
import type { SongRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongEditorHref, getSongHref } from '../../navigation/routes.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { ActionMenu, type MenuAction } from '../../ui/overlay/ActionMenu.tsx';
import { useHasOpened } from '../../ui/overlay/use-has-opened.ts';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { useGoBack } from '../../ui/screen/use-go-back.ts';
import { ReportSongBottomSheet } from './ReportSongBottomSheet.tsx';
import { SongSharingBottomSheet } from './SongSharingBottomSheet.tsx';

type BottomSheetName = 'menu' | 'setlist' | 'band' | 'sharing' | 'report';

interface SongHeaderProps {
  song: SongRow;
  largeTitle: ReactNode;
  hasNote: boolean;
  /** Undefined for a bandmate's song, which can get a suggestion or be copied instead. */
  onEdit?: () => void;
  onOpenBottomSheet: (sheetName: 'export' | 'note') => void;
}

/** The header of the song sheet, and the sheets that its buttons open. */
export function SongHeader({
  song,
  largeTitle,
  hasNote,
  onEdit,
  onOpenBottomSheet,
}: SongHeaderProps): ReactElement {
  const router = useRouter();
  const translate = useTranslate();
  const goBack = useGoBack('/');
  const copySong = useCopySong();
  const deleteSongs = useDeleteSongs();
  const { canReport } = useServerFeatures();
  const { isLocal } = useAccount();
  const isBandMember = Boolean(useBands().data?.length);
  const [openBottomSheetName, setOpenBottomSheetName] = useState<BottomSheetName>();
  const hasOpenedBottomSheet = useHasOpened(openBottomSheetName !== undefined);
  const [isCopying, setIsCopying] = useState(false);

  function getBottomSheetProps(sheetName: BottomSheetName): { isOpen: boolean; onClose: () => void } {
    return { isOpen: openBottomSheetName === sheetName, onClose: () => setOpenBottomSheetName(undefined) };
  }

  async function openCopy(): Promise<void> {
    setIsCopying(true);
    const copyId = await copySong(song.id);
    if (copyId) router.replace(getSongHref(copyId));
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
  const suggestAction = {
    icon: PencilLine,
    label: translate('suggestions.suggest'),
    onPress: () => router.navigate(getSongEditorHref(song.id)),
  };
  const addToBandAction = {
    icon: Users,
    label: translate('sheet.action.addToBand'),
    onPress: () => setOpenBottomSheetName('band'),
  };
  const sharingAction = {
    icon: Eye,
    label: translate('sheet.action.sharing'),
    onPress: () => setOpenBottomSheetName('sharing'),
  };
  const ownerActions: MenuAction[] = [
    ...(isLocal ? [] : [sharingAction]),
    { icon: Trash, label: translate('sheet.action.delete'), isDestructive: true, onPress: deleteSong },
  ];
  const reportAction = {
    icon: Flag,
    label: translate('report.song'),
    onPress: () => setOpenBottomSheetName('report'),
  };
  const bandmateActions: MenuAction[] = [
    { ...copyAction, description: translate('sheet.action.copyHint') },
    ...(canReport ? [reportAction] : []),
  ];
  const menuActions: MenuAction[] = [
    { icon: Share, label: translate('sheet.action.export'), onPress: () => onOpenBottomSheet('export') },
    {
      icon: Lock,
      label: translate(hasNote ? 'sheet.note.edit' : 'sheet.note.add'),
      onPress: () => onOpenBottomSheet('note'),
    },
    ...(isBandMember ? [] : [addToBandAction]),
    ...(onEdit ? ownerActions : bandmateActions),
  ];
  const buttons = (
    <>
      <IconButton
        icon={ListPlus}
        label={translate('sheet.action.addToSetlist')}
        onPress={() => setOpenBottomSheetName('setlist')}
      />
      {isBandMember && <IconButton {...addToBandAction} />}
      {onEdit ? (
        <IconButton icon={Pencil} label={translate('common.edit')} onPress={onEdit} />
      ) : (
        <IconButton {...(song.body.trim() === '' ? copyAction : suggestAction)} />
      )}
      <IconButton
        icon={Ellipsis}
        label={translate('common.moreOptions')}
        onPress={() => setOpenBottomSheetName('menu')}
      />
    </>
  );
  return (
    <>
      <StackHeader fallbackHref="/" largeTitle={largeTitle} actions={buttons} />
      {hasOpenedBottomSheet && (
        <>
          <ActionMenu
            {...getBottomSheetProps('menu')}
            title={song.title}
            subtitle={song.artistName ?? undefined}
            actions={menuActions}
          />
          <AddToSetlistBottomSheet {...getBottomSheetProps('setlist')} songIds={[song.id]} />
          <AddToBandBottomSheet {...getBottomSheetProps('band')} songIds={[song.id]} />
          <SongSharingBottomSheet {...getBottomSheetProps('sharing')} songId={song.id} />
          <ReportSongBottomSheet {...getBottomSheetProps('report')} songId={song.id} />
        </>
      )}
    </>
  );
}

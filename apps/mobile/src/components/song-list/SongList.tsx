import { useRouter, useScrollToTop } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ComponentType, type ReactElement, type RefObject } from 'react';

import type { SongSummary } from '../../data/song-list/song-list-queries.ts';
import { SONG_COPIES_QUERY } from '../../data/suggestions/corrected-copy.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import type { PagedRows } from '../../data/use-paged-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongEditorHref } from '../../navigation/routes.ts';
import { useOpenSong } from '../../navigation/use-open-song.ts';
import { joinLabels } from '../../ui/join-labels.ts';
import { ActionMenu, type MenuAction } from '../../ui/overlay/ActionMenu.tsx';
import { useSelectedRoute } from '../../ui/screen/pane.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useGetSongOwner } from '../songs/SongOwnerMark.tsx';
import { useCopySong } from '../songs/use-copy-song.ts';
import { PagedList, type PagedListHandle } from './PagedList.tsx';
import { SongActionBottomSheets } from './SongActionBottomSheets.tsx';
import { SongListRow } from './SongListRow.tsx';
import type { SelectMode } from './use-select-mode.ts';
import { requiresOwnSong, SONG_ACTIONS, useSongActions } from './use-song-actions.ts';

interface SongListProps {
  listRef?: RefObject<PagedListHandle | null>;
  songList: PagedRows<SongSummary>;
  HeaderComponent?: ComponentType;
  emptyState: ReactElement;
  hidesArtist?: boolean;
  selectMode?: SelectMode;
}

/** A list of songs, each with its menu. */
export function SongList({
  listRef: providedListRef,
  songList,
  hidesArtist,
  selectMode,
  ...listProps
}: SongListProps): ReactElement {
  const translate = useTranslate();
  const openSong = useOpenSong();
  const selectedSongId = useSelectedRoute()?.params?.songId;
  const router = useRouter();
  const songActions = useSongActions();
  const [menuSong, setMenuSong] = useState<SongSummary | null>(null);
  const copySong = useCopySong();
  const getSongOwner = useGetSongOwner();
  const menuSongOwner = menuSong ? getSongOwner(menuSong.ownerId) : undefined;
  const { data: songCopies = [] } = useDatabaseQuery(SONG_COPIES_QUERY);
  const ownListRef = useRef<PagedListHandle>(null);
  const listRef = providedListRef ?? ownListRef;
  useScrollToTop(listRef);

  function renderSong({ item: song }: { item: SongSummary }): ReactElement {
    const rowProps = selectMode?.isActive
      ? { isChecked: selectMode.selectedIds.has(song.id), onPress: selectMode.toggleSong }
      : { isSelected: song.id === selectedSongId, onPress: openSong, onMenuPress: setMenuSong };
    const copy = songCopies.find(({ songId }) => songId === song.id);
    const detail = copy && translate('suggestions.copy.row', { bandName: copy.bandName });
    return <SongListRow song={song} hidesArtist={hidesArtist} detail={detail} {...rowProps} />;
  }

  function listMenuActions(songId: string): MenuAction[] {
    const editAction = {
      label: translate('common.edit'),
      icon: Pencil,
      onPress: () => router.navigate(getSongEditorHref(songId)),
    };
    const copyAction = {
      label: translate('library.copy.action'),
      icon: Copy,
      onPress: () => copySong(songId),
    };
    const selectAction = selectMode && {
      label: translate('library.select'),
      icon: CircleCheck,
      onPress: () => selectMode.startSelecting([songId]),
    };
    const sharedActions = SONG_ACTIONS.filter(({ name }) => !menuSongOwner || !requiresOwnSong(name)).map(
      ({ name, icon, labelKey }) => ({
        label: translate(labelKey),
        icon,
        isDestructive: name === 'delete',
        onPress: () => songActions.startAction(name, [songId]),
      }),
    );
    return [menuSongOwner ? copyAction : editAction, selectAction, ...sharedActions].filter(
      (action) => action !== undefined,
    );
  }

  return (
    <>
      <PagedList
        {...listProps}
        ref={listRef}
        bottomPadding={selectMode?.isActive ? SPACING.lg : 0}
        pagedRows={songList}
        renderItem={renderSong}
      />
      <ActionMenu
        isOpen={menuSong !== null}
        title={menuSong?.title ?? ''}
        subtitle={joinLabels(menuSong?.artistName, menuSongOwner?.label)}
        actions={menuSong ? listMenuActions(menuSong.id) : []}
        onClose={() => setMenuSong(null)}
      />
      <SongActionBottomSheets {...songActions.sheetProps} />
    </>
  );
}

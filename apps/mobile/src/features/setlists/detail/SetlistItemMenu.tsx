import { listPeople, type HeadingItem } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Copy from 'lucide-react-native/icons/copy';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTree from 'lucide-react-native/icons/list-tree';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';

import { getItemTitle } from '../../../components/setlists/setlist-labels.ts';
import { useAddSongs } from '../../../components/setlists/use-add-songs.ts';
import { SongPickerBottomSheet } from '../../../components/song-list/SongPickerBottomSheet.tsx';
import { useAccount } from '../../../data/account/account-context.ts';
import {
  findSetEndId,
  listSongIds,
  type SetlistDetail,
  type SetlistItemDetail,
  type SongItemDetail,
} from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { buildSessionHref } from '../../../navigation/session-route.ts';
import { ActionMenu, type MenuAction } from '../../../ui/overlay/ActionMenu.tsx';
import { HeadingBottomSheet, type HeadingRequest } from './HeadingBottomSheet.tsx';
import { ItemOrderBottomSheet } from './ItemOrderBottomSheet.tsx';
import { MoveButtons } from './MoveButtons.tsx';
import { NoteBottomSheet } from './NoteBottomSheet.tsx';
import { useHeadingRequests } from './use-heading-requests.ts';
import { useItemActions } from './use-item-actions.ts';
import { useRemoveItems } from './use-remove-items.ts';

interface SetlistItemMenuProps {
  setlist: SetlistDetail;
  /** Undefined while the menu is closed. */
  item: SetlistItemDetail | undefined;
  onKeyPress: (itemId: string) => void;
  onClose: () => void;
}

/** The menu of one row and the sheets that it opens. */
export function SetlistItemMenu({ setlist, item, onKeyPress, onClose }: SetlistItemMenuProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const addSongs = useAddSongs();
  const { userId } = useAccount();
  const { moveItem, replaceWithCopy } = useItemActions(setlist);
  const { removeItem } = useRemoveItems(setlist);
  const { buildNewSetRequest, buildEditRequest } = useHeadingRequests(setlist);
  const [headingRequest, setHeadingRequest] = useState<HeadingRequest | null>(null);
  const [orderItem, setOrderItem] = useState<SongItemDetail | null>(null);
  const [noteItem, setNoteItem] = useState<SongItemDetail | null>(null);
  /** The song that the picker replaces, or the heading whose set it adds to. */
  const [pickerItem, setPickerItem] = useState<SetlistItemDetail | null>(null);
  const isReplacing = pickerItem?.kind === 'song';
  const { items } = setlist;
  const index = items.findIndex(({ id }) => id === item?.id);

  async function addPickedSongs(songIds: string[]): Promise<boolean> {
    if (!pickerItem) return false;
    if (pickerItem.kind === 'heading') return addSongs(setlist, songIds, findSetEndId(items, pickerItem.id));
    if (!(await addSongs(setlist, songIds, pickerItem.id))) return false;
    await removeItem(pickerItem);
    return true;
  }

  function listHeadingActions(heading: HeadingItem): MenuAction[] {
    const request = buildEditRequest(heading);
    return [
      { icon: Plus, label: translate('setlists.heading.addSongs'), onPress: () => setPickerItem(heading) },
      { icon: Pencil, label: request.sheetTitle, onPress: () => setHeadingRequest(request) },
    ];
  }

  function listSongActions(songItem: SongItemDetail): MenuAction[] {
    const { id, song, note } = songItem;
    const replaceAction = {
      icon: Replace,
      label: translate('setlists.item.replace'),
      onPress: () => setPickerItem(songItem),
    };
    if (!song) return [replaceAction];
    const actions: MenuAction[] = [
      {
        icon: Play,
        label: translate('setlists.item.play'),
        onPress: () => router.navigate(buildSessionHref({ kind: 'setlist', id: setlist.id }, { itemId: id })),
      },
      {
        icon: Music,
        label: translate(
          listPeople(setlist).length > 0 ? 'setlists.item.changeSingerAndKey' : 'setlists.item.changeKey',
        ),
        onPress: () => onKeyPress(id),
      },
      {
        icon: StickyNote,
        label: translate(note ? 'setlists.item.editNote' : 'setlists.item.addNote'),
        onPress: () => setNoteItem(songItem),
      },
      { icon: ListOrdered, label: translate('order.item.action'), onPress: () => setOrderItem(songItem) },
      replaceAction,
      {
        icon: ListTree,
        label: translate('setlists.item.addHeadingAbove'),
        onPress: () => setHeadingRequest(buildNewSetRequest(index)),
      },
    ];
    if (setlist.bandId === null && song.ownerId !== userId) {
      actions.push({
        icon: Copy,
        label: translate('library.copy.action'),
        description: translate('setlists.copy.description'),
        onPress: () => replaceWithCopy(songItem),
      });
    }
    return actions;
  }

  function listActions(target: SetlistItemDetail): MenuAction[] {
    return [
      ...(target.kind === 'song' ? listSongActions(target) : listHeadingActions(target)),
      {
        icon: CircleMinus,
        label: translate('setlists.item.remove'),
        isDestructive: true,
        onPress: () => removeItem(target),
      },
    ];
  }

  function moveItemTo(targetIndex: number): void {
    onClose();
    void moveItem(items, index, targetIndex);
  }

  return (
    <>
      <ActionMenu
        isOpen={item !== undefined}
        title={item ? getItemTitle(item, translate) : ''}
        subtitle={item?.kind === 'song' ? (item.note ?? item.song?.artistName ?? undefined) : undefined}
        actions={item ? listActions(item) : []}
        footer={<MoveButtons index={index} itemCount={items.length} onMove={moveItemTo} />}
        onClose={onClose}
      />
      <SongPickerBottomSheet
        isOpen={pickerItem !== null}
        title={translate(isReplacing ? 'setlists.item.replace' : 'setlists.add.songs')}
        bandId={setlist.bandId}
        addedSongIds={listSongIds(items)}
        canAddAgain
        isSingleChoice={isReplacing}
        onAdd={addPickedSongs}
        onClose={() => setPickerItem(null)}
      />
      <NoteBottomSheet setlist={setlist} item={noteItem} onClose={() => setNoteItem(null)} />
      <ItemOrderBottomSheet setlist={setlist} item={orderItem} onClose={() => setOrderItem(null)} />
      <HeadingBottomSheet request={headingRequest} onClose={() => setHeadingRequest(null)} />
    </>
  );
}

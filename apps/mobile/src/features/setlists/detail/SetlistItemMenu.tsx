import type { HeadingItem } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import ListTree from 'lucide-react-native/icons/list-tree';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';

import { getItemTitle } from '../../../components/setlists/setlist-labels.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import type {
  SetlistDetail,
  SetlistItemDetail,
  SongItemDetail,
} from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { buildSessionHref } from '../../../navigation/session-route.ts';
import { useOpenSong } from '../../../navigation/use-open-song.ts';
import { ActionMenu, type MenuAction } from '../../../ui/overlay/ActionMenu.tsx';
import { HeadingBottomSheet, type HeadingRequest } from './HeadingBottomSheet.tsx';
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
  const openSong = useOpenSong();
  const { userId } = useAccount();
  const { moveItem, replaceWithCopy } = useItemActions(setlist.id);
  const { removeItem } = useRemoveItems(setlist);
  const { buildNewSetRequest, buildEditRequest } = useHeadingRequests(setlist);
  const [headingRequest, setHeadingRequest] = useState<HeadingRequest | null>(null);
  const [noteItem, setNoteItem] = useState<SongItemDetail | null>(null);
  const { items } = setlist;
  const index = items.findIndex(({ id }) => id === item?.id);

  function listHeadingActions(heading: HeadingItem): MenuAction[] {
    const request = buildEditRequest(heading);
    return [{ icon: Pencil, label: request.sheetTitle, onPress: () => setHeadingRequest(request) }];
  }

  function listSongActions(songItem: SongItemDetail): MenuAction[] {
    const { id, song, note } = songItem;
    if (!song) return [];
    const actions: MenuAction[] = [
      {
        icon: Play,
        label: translate('setlists.item.play'),
        onPress: () => router.navigate(buildSessionHref({ kind: 'setlist', id: setlist.id }, { itemId: id })),
      },
      {
        icon: FileText,
        label: translate('setlists.item.open'),
        onPress: () => openSong(song),
      },
      { icon: Music, label: translate('setlists.item.changeKey'), onPress: () => onKeyPress(id) },
      {
        icon: StickyNote,
        label: translate(note ? 'setlists.item.editNote' : 'setlists.item.addNote'),
        onPress: () => setNoteItem(songItem),
      },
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
        icon: ArrowUp,
        label: translate('setlists.item.moveUp'),
        isDisabled: index === 0,
        onPress: () => moveItem(items, index, index - 1),
      },
      {
        icon: ArrowDown,
        label: translate('setlists.item.moveDown'),
        isDisabled: index === items.length - 1,
        onPress: () => moveItem(items, index, index + 1),
      },
      {
        icon: CircleMinus,
        label: translate('setlists.item.remove'),
        isDestructive: true,
        onPress: () => removeItem(target),
      },
    ];
  }

  return (
    <>
      <ActionMenu
        isOpen={item !== undefined}
        title={item ? getItemTitle(item, translate) : ''}
        subtitle={item?.kind === 'song' ? (item.note ?? item.song?.artistName ?? undefined) : undefined}
        actions={item ? listActions(item) : []}
        onClose={onClose}
      />
      <NoteBottomSheet setlist={setlist} item={noteItem} onClose={() => setNoteItem(null)} />
      <HeadingBottomSheet request={headingRequest} onClose={() => setHeadingRequest(null)} />
    </>
  );
}

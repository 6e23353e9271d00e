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

import { useTranslate } from '../../../i18n/use-translate.ts';
import { ActionMenu, type MenuAction } from '../../../ui/ActionMenu.tsx';
import { useAccount } from '../../account/account-context.ts';
import { buildSessionHref } from '../../session/session-source.ts';
import { useOpenSong } from '../../sheet/use-open-song.ts';
import type { SetlistDetail, SetlistEntry, SongEntry } from '../setlist-entries.ts';
import { getEntryTitle } from '../setlist-labels.ts';
import { HeadingSheet, type HeadingRequest } from './HeadingSheet.tsx';
import { NoteSheet } from './NoteSheet.tsx';
import { useEntryActions } from './use-entry-actions.ts';
import { useHeadingRequests } from './use-heading-requests.ts';
import { useRemoveEntries } from './use-remove-entries.ts';

interface EntryMenuProps {
  setlist: SetlistDetail;
  /** Undefined while the menu is closed. */
  entry: SetlistEntry | undefined;
  onKeyPress: (entryId: string) => void;
  onClose: () => void;
}

/** The menu of one row and the sheets that it opens. */
export function EntryMenu({ setlist, entry, onKeyPress, onClose }: EntryMenuProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const openSong = useOpenSong();
  const { userId } = useAccount();
  const { moveEntry, replaceWithCopy } = useEntryActions(setlist.id);
  const { removeEntry } = useRemoveEntries(setlist);
  const { buildNewSetRequest, buildEditRequest } = useHeadingRequests(setlist);
  const [headingRequest, setHeadingRequest] = useState<HeadingRequest | null>(null);
  const [noteEntry, setNoteEntry] = useState<SongEntry | null>(null);
  const { entries } = setlist;
  const index = entries.findIndex(({ id }) => id === entry?.id);

  function listHeadingActions(heading: HeadingItem): MenuAction[] {
    const request = buildEditRequest(heading);
    return [{ icon: Pencil, label: request.sheetTitle, onPress: () => setHeadingRequest(request) }];
  }

  function listSongActions(songEntry: SongEntry): MenuAction[] {
    const { id, song, note } = songEntry;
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
        onPress: () => setNoteEntry(songEntry),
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
        onPress: () => replaceWithCopy(songEntry),
      });
    }
    return actions;
  }

  function listActions(target: SetlistEntry): MenuAction[] {
    return [
      ...(target.kind === 'song' ? listSongActions(target) : listHeadingActions(target)),
      {
        icon: ArrowUp,
        label: translate('setlists.item.moveUp'),
        isDisabled: index === 0,
        onPress: () => moveEntry(entries, index, index - 1),
      },
      {
        icon: ArrowDown,
        label: translate('setlists.item.moveDown'),
        isDisabled: index === entries.length - 1,
        onPress: () => moveEntry(entries, index, index + 1),
      },
      {
        icon: CircleMinus,
        label: translate('setlists.item.remove'),
        isDestructive: true,
        onPress: () => removeEntry(target),
      },
    ];
  }

  return (
    <>
      <ActionMenu
        isOpen={entry !== undefined}
        title={entry ? getEntryTitle(entry, translate) : ''}
        subtitle={entry?.kind === 'song' ? (entry.note ?? entry.song?.artistName ?? undefined) : undefined}
        actions={entry ? listActions(entry) : []}
        onClose={onClose}
      />
      <NoteSheet setlist={setlist} entry={noteEntry} onClose={() => setNoteEntry(null)} />
      <HeadingSheet request={headingRequest} onClose={() => setHeadingRequest(null)} />
    </>
  );
}

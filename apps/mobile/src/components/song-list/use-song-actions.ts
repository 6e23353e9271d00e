import ListPlus from 'lucide-react-native/icons/list-plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { filterOwnSongIds } from '../../data/songs/song-queries.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showToast } from '../../ui/feedback/toast.ts';
import { useDeleteSongs } from '../songs/use-delete-songs.ts';

/** What the row menu does with one song, and Select mode with several. */
export const SONG_ACTIONS = [
  {
    name: 'setlist',
    icon: ListPlus,
    labelKey: 'library.addToSetlist',
    shortLabelKey: 'library.select.setlist',
  },
  { name: 'band', icon: Users, labelKey: 'library.addToBand', shortLabelKey: 'library.select.band' },
  { name: 'tags', icon: Tag, labelKey: 'library.tags.edit', shortLabelKey: 'library.tags' },
  { name: 'delete', icon: Trash, labelKey: 'common.delete', shortLabelKey: 'common.delete' },
] as const;

export type SongActionName = (typeof SONG_ACTIONS)[number]['name'];

export function requiresOwnSong(name: SongActionName): boolean {
  return name === 'tags' || name === 'delete';
}

/** The action whose sheet is open. */
interface OpenAction {
  name: SongActionName;
  songIds: string[];
}

export interface SongActions {
  startAction: (name: SongActionName, songIds: readonly string[]) => Promise<void>;
  sheetProps: { openAction: OpenAction | null; closeAction: () => void; onCompleted?: () => void };
}

/** Returns the state for `SongActionBottomSheets`. `onCompleted` is not called for a cancelled action. */
export function useSongActions(onCompleted?: () => void): SongActions {
  const translate = useTranslate();
  const { database, userId } = useAccount();
  const deleteSongs = useDeleteSongs();
  const [openAction, setOpenAction] = useState<OpenAction | null>(null);
  const closeAction = (): void => setOpenAction(null);

  const startAction = useDatabaseAction(async (name: SongActionName, selectedIds: readonly string[]) => {
    const songIds = requiresOwnSong(name)
      ? await database.read((executor) => filterOwnSongIds(executor, userId, selectedIds))
      : [...selectedIds];
    const skippedCount = selectedIds.length - songIds.length;
    if (skippedCount > 0) showToast(translate('library.select.skipped', { count: skippedCount }));
    if (songIds.length === 0) return;
    if (name !== 'delete') setOpenAction({ name, songIds });
    else if (await deleteSongs(songIds)) onCompleted?.();
  }, undefined);

  return { startAction, sheetProps: { openAction, closeAction, onCompleted } };
}

import ListPlus from 'lucide-react-native/icons/list-plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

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
  const deleteSongs = useDeleteSongs();
  const [openAction, setOpenAction] = useState<OpenAction | null>(null);
  const closeAction = (): void => setOpenAction(null);

  async function startAction(name: SongActionName, songIds: readonly string[]): Promise<void> {
    if (name !== 'delete') setOpenAction({ name, songIds: [...songIds] });
    else if (await deleteSongs(songIds)) onCompleted?.();
  }

  return { startAction, sheetProps: { openAction, closeAction, onCompleted } };
}

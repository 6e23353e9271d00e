import { useTranslate } from '../../../i18n/use-translate.ts';
import { showErrorToast, showToast, showUndoToast } from '../../../ui/toast.ts';
import { useConfirm } from '../../../ui/use-confirm.ts';
import { useAccount } from '../../account/account-context.ts';
import { useCommitMutations } from '../../account/use-commit-mutations.ts';
import { useDatabaseAction } from '../../account/use-database-action.ts';
import {
  convertEntryToItem,
  findPreviousItemId,
  listSongEntries,
  listSongIds,
  type SetlistDetail,
  type SetlistEntry,
} from '../setlist-entries.ts';
import { getEntryTitle } from '../setlist-labels.ts';
import { listForeignSongs, readSetlist } from '../setlist-queries.ts';
import { checkItemLimit } from '../use-add-items.ts';

interface EntryRemoval {
  removeEntry: (entry: SetlistEntry) => Promise<void>;
  /** Removes every "Song removed" entry. */
  cleanUpRemovedSongs: () => Promise<void>;
}

export function useRemoveEntries(setlist: SetlistDetail): EntryRemoval {
  const { database, userId } = useAccount();
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const commitMutations = useCommitMutations();
  const { id: setlistId, bandId } = setlist;

  /** Removing a band's last reference to a bandmate's song unshares it, so the server would reject an undo. */
  async function canUndoRemoval(entries: readonly SetlistEntry[]): Promise<boolean> {
    if (bandId === null) return true;
    const removedItemIds = new Set(entries.map(({ id }) => id));
    const keptSongIds = new Set(listSongIds(setlist.entries.filter(({ id }) => !removedItemIds.has(id))));
    const songIds = listSongIds(entries).filter((songId) => !keptSongIds.has(songId));
    const unsharedSongs = await database.read((executor) =>
      listForeignSongs(executor, { userId, bandId, songIds, ignoredSetlistId: setlistId }),
    );
    return unsharedSongs.length === 0;
  }

  const restoreEntries = useDatabaseAction(async (entries: readonly SetlistEntry[]) => {
    const stored = await database.read((executor) => readSetlist(executor, setlistId));
    if (!stored) {
      showErrorToast(translate('common.error.accessLost'));
      return;
    }
    if (!checkItemLimit(stored.entries.length, entries.length, translate)) return;
    await commitMutations(
      ...entries.map((entry) => ({
        name: 'addSetlistItems' as const,
        setlistId,
        afterItemId: findPreviousItemId(setlist.entries, entry.id),
        items: [convertEntryToItem(entry)],
      })),
    );
  }, undefined);

  async function commitRemoval(
    entries: readonly SetlistEntry[],
    message: string,
    canUndo: boolean,
  ): Promise<void> {
    const itemIds = entries.map(({ id }) => id);
    if (!(await commitMutations({ name: 'removeSetlistItems', setlistId, itemIds }))) return;
    if (canUndo) showUndoToast(message, () => restoreEntries(entries));
    else showToast(message);
  }

  function confirmUnsharing(title: string): Promise<boolean> {
    return confirmAction({
      title: translate('setlists.remove.title', { title }),
      message: translate('setlists.remove.lastReference'),
      confirmLabel: translate('common.remove'),
      isDestructive: true,
    });
  }

  async function removeEntry(entry: SetlistEntry): Promise<void> {
    const title = getEntryTitle(entry, translate);
    const canUndo = await canUndoRemoval([entry]);
    const unsharesSong = !canUndo && entry.kind === 'song' && !entry.isRemoved;
    if (unsharesSong && !(await confirmUnsharing(title))) return;
    const hasTitle = entry.kind === 'heading' || entry.song !== null;
    await commitRemoval(
      [entry],
      translate(hasTitle ? 'setlists.remove.done' : 'setlists.remove.doneUntitled', { title }),
      canUndo,
    );
  }

  async function cleanUpRemovedSongs(): Promise<void> {
    const entries = listSongEntries(setlist.entries).filter(({ isRemoved }) => isRemoved);
    const message = translate('setlists.cleanUp.done', { count: entries.length });
    await commitRemoval(entries, message, await canUndoRemoval(entries));
  }

  return {
    removeEntry: useDatabaseAction(removeEntry, undefined),
    cleanUpRemovedSongs: useDatabaseAction(cleanUpRemovedSongs, undefined),
  };
}

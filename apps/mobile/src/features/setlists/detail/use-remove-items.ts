import { getItemTitle } from '../../../components/setlists/setlist-labels.ts';
import { checkItemLimit } from '../../../components/setlists/use-add-items.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import {
  omitSongDetail,
  findPreviousItemId,
  listSongItems,
  listSongIds,
  type SetlistDetail,
  type SetlistItemDetail,
} from '../../../data/setlists/setlist-items.ts';
import { listUnsharedSongs, readSetlist } from '../../../data/setlists/setlist-queries.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { showErrorToast, showToast, showUndoToast } from '../../../ui/feedback/toast.ts';
import { useConfirm } from '../../../ui/overlay/use-confirm.ts';

interface ItemRemoval {
  removeItem: (item: SetlistItemDetail) => Promise<void>;
  /** Removes every "Song removed" item. */
  cleanUpRemovedSongs: () => Promise<void>;
}

export function useRemoveItems(setlist: SetlistDetail): ItemRemoval {
  const { database, userId } = useAccount();
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const commitMutations = useCommitMutations();
  const { id: setlistId, bandId } = setlist;

  /** Removing a band's last reference to a bandmate's song unshares it, so the server would reject an undo. */
  async function canUndoRemoval(items: readonly SetlistItemDetail[]): Promise<boolean> {
    if (bandId === null) return true;
    const removedItemIds = new Set(items.map(({ id }) => id));
    const keptSongIds = new Set(listSongIds(setlist.items.filter(({ id }) => !removedItemIds.has(id))));
    const songIds = listSongIds(items).filter((songId) => !keptSongIds.has(songId));
    const unsharedSongs = await database.read((executor) =>
      listUnsharedSongs(executor, { userId, bandId, songIds, ignoredSetlistId: setlistId }),
    );
    return unsharedSongs.length === 0;
  }

  const restoreItems = useDatabaseAction(async (items: readonly SetlistItemDetail[]) => {
    const stored = await database.read((executor) => readSetlist(executor, setlistId));
    if (!stored) {
      showErrorToast(translate('common.error.accessLost'));
      return;
    }
    if (!checkItemLimit(stored.items.length, items.length, translate)) return;
    await commitMutations(
      ...items.map((item) => ({
        name: 'addSetlistItems' as const,
        setlistId,
        afterItemId: findPreviousItemId(setlist.items, item.id),
        items: [omitSongDetail(item)],
      })),
    );
  }, undefined);

  async function commitRemoval(
    items: readonly SetlistItemDetail[],
    message: string,
    canUndo: boolean,
  ): Promise<void> {
    const itemIds = items.map(({ id }) => id);
    const isCleanUp = items.every((item) => item.kind === 'song' && item.isRemoved);
    if (!(await commitMutations({ name: 'removeSetlistItems', setlistId, itemIds, isCleanUp }))) return;
    if (canUndo) showUndoToast(message, () => restoreItems(items));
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

  async function removeItem(item: SetlistItemDetail): Promise<void> {
    const title = getItemTitle(item, translate);
    const canUndo = await canUndoRemoval([item]);
    const unsharesSong = !canUndo && item.kind === 'song' && !item.isRemoved;
    if (unsharesSong && !(await confirmUnsharing(title))) return;
    const hasTitle = item.kind === 'heading' || item.song !== null;
    await commitRemoval(
      [item],
      translate(hasTitle ? 'setlists.remove.done' : 'setlists.remove.doneUntitled', { title }),
      canUndo,
    );
  }

  async function cleanUpRemovedSongs(): Promise<void> {
    const items = listSongItems(setlist.items).filter(({ isRemoved }) => isRemoved);
    const message = translate('setlists.cleanUp.done', { count: items.length });
    await commitRemoval(items, message, await canUndoRemoval(items));
  }

  return {
    removeItem: useDatabaseAction(removeItem, undefined),
    cleanUpRemovedSongs: useDatabaseAction(cleanUpRemovedSongs, undefined),
  };
}

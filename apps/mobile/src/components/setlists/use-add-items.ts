import { LIMITS, type SetlistItem } from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import { readSetlist } from '../../data/setlists/setlist-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { useResolveUnsharedSongs } from './use-resolve-unshared-songs.ts';

/** Returns whether a setlist of `itemCount` items can take `addedCount` more, and tells the user if not. */
export function checkItemLimit(itemCount: number, addedCount: number, translate: Translate): boolean {
  const freeCount = Math.max(0, LIMITS.itemsPerSetlist - itemCount);
  if (addedCount <= freeCount) return true;
  showErrorToast(translate('setlists.limit.items', { limit: LIMITS.itemsPerSetlist, count: freeCount }));
  return false;
}

/** Without `afterItemId` it appends. It resolves with false when nothing was added, after telling the user why. */
type AddItems = (setlistId: string, items: SetlistItem[], afterItemId?: string | null) => Promise<boolean>;

export function useAddItems(): AddItems {
  const { database } = useAccount();
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const resolveUnsharedSongs = useResolveUnsharedSongs();

  const addItems: AddItems = async (setlistId, items, afterItemId) => {
    const setlist = await database.read((executor) => readSetlist(executor, setlistId));
    if (!setlist) {
      showErrorToast(translate('common.error.accessLost'));
      return false;
    }
    if (!checkItemLimit(setlist.items.length, items.length, translate)) return false;
    const resolved = await resolveUnsharedSongs(setlist.bandId, items);
    if (!resolved) return false;

    return commitMutations(...resolved.mutations, {
      name: 'addSetlistItems',
      setlistId,
      afterItemId,
      items: resolved.items,
    });
  };

  return useDatabaseAction(addItems, false);
}

import { buildChanges, type HeadingItem, type SetlistItemChanges, type SongItem } from '@setlist/protocol';
import { AccessibilityInfo } from 'react-native';

import { useCopySong } from '../../../components/songs/use-copy-song.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import {
  findAfterItemId,
  type SetlistItemDetail,
  type SongItemDetail,
} from '../../../data/setlists/setlist-items.ts';
import { getSetlistQueryKey } from '../../../data/setlists/use-setlist.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import type { HeadingFields } from './heading-form.ts';

export interface ItemActions {
  updateSong: (
    item: SongItemDetail,
    fields: Partial<Pick<SongItem, 'keyOverride' | 'note'>>,
  ) => Promise<boolean>;
  updateHeading: (item: HeadingItem, fields: HeadingFields) => Promise<boolean>;
  /** Moves `items[fromIndex]`, and resolves once the setlist query has the stored order. */
  moveItem: (items: readonly SetlistItemDetail[], fromIndex: number, toIndex: number) => Promise<void>;
  /** Copies a bandmate's song to the library, and makes the item refer to the copy. */
  replaceWithCopy: (item: SongItemDetail) => Promise<void>;
}

export function useItemActions(setlistId: string): ItemActions {
  const { queryClient } = useAccount();
  const { ids } = useServices();
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const copySong = useCopySong();

  const updateSong: ItemActions['updateSong'] = (item, fields) => {
    const changes: SetlistItemChanges = buildChanges(item, fields);
    if (changes.keyOverride) changes.keyOverride.rewriteSemitones = item.rewriteSemitones;
    return commitMutations({ name: 'updateSetlistItem', setlistId, itemId: item.id, changes });
  };

  async function replaceWithCopy({ id, songId, keyOverride, note }: SongItemDetail): Promise<void> {
    const copyId = await copySong(songId);
    if (copyId === null) return;
    const item: SongItem = { id: ids.createId(), kind: 'song', songId: copyId, keyOverride, note };
    await commitMutations(
      { name: 'addSetlistItems', setlistId, afterItemId: id, items: [item] },
      { name: 'removeSetlistItems', setlistId, itemIds: [id] },
    );
  }

  return {
    updateSong,

    updateHeading: (item, fields) =>
      commitMutations({
        name: 'updateSetlistItem',
        setlistId,
        itemId: item.id,
        changes: buildChanges(item, fields),
      }),

    async moveItem(items, fromIndex, toIndex) {
      const itemId = items[fromIndex]?.id;
      if (!itemId || !items[toIndex] || fromIndex === toIndex) return;
      const afterItemId = findAfterItemId(items, itemId, toIndex);
      if (!(await commitMutations({ name: 'moveSetlistItem', setlistId, itemId, afterItemId }))) return;
      AccessibilityInfo.announceForAccessibility(
        translate('setlists.item.moved', { position: toIndex + 1, count: items.length }),
      );
      await queryClient.refetchQueries({ queryKey: getSetlistQueryKey(setlistId) });
    },

    replaceWithCopy,
  };
}

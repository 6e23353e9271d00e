import {
  buildChanges,
  type HeadingItem,
  type ItemOrderFields,
  type SetlistItemChanges,
  type SongItem,
} from '@setlist/protocol';
import { AccessibilityInfo } from 'react-native';

import { useCopySong } from '../../../components/songs/use-copy-song.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import { listSingerKeys } from '../../../data/setlists/history-queries.ts';
import {
  findAfterItemId,
  getItemOrderFields,
  type SetlistDetail,
  type SetlistItemDetail,
  type SongItemDetail,
} from '../../../data/setlists/setlist-items.ts';
import { getSetlistQueryKey } from '../../../data/setlists/use-setlist.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import type { HeadingFields } from './heading-form.ts';

export interface ItemActions {
  /** The key shows before it is stored, since storing and reading a setlist take longer the more items it has. */
  setKey: (item: SongItemDetail, keyOverride: number) => Promise<boolean>;
  /** The item takes the singer's last key, unless its key was chosen by hand. */
  setSinger: (item: SongItemDetail, singerId: string | null) => Promise<boolean>;
  setNote: (item: SongItemDetail, note: string | null) => Promise<boolean>;
  setOrderFields: (item: SongItemDetail, fields: ItemOrderFields) => Promise<boolean>;
  updateHeading: (item: HeadingItem, fields: HeadingFields) => Promise<boolean>;
  /** Moves `items[fromIndex]`, and resolves once the setlist query has the stored order. */
  moveItem: (items: readonly SetlistItemDetail[], fromIndex: number, toIndex: number) => Promise<void>;
  /** Copies a bandmate's song to the library, and makes the item refer to the copy. */
  replaceWithCopy: (item: SongItemDetail) => Promise<void>;
}

export function useItemActions({ id: setlistId, bandId }: SetlistDetail): ItemActions {
  const { database, queryClient } = useAccount();
  const { ids } = useServices();
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const copySong = useCopySong();

  function updateItem(itemId: string, changes: SetlistItemChanges): Promise<boolean> {
    return commitMutations({ name: 'updateSetlistItem', setlistId, itemId, changes });
  }

  function replaceCachedItem(item: SongItemDetail): void {
    queryClient.setQueryData<SetlistDetail | null>(
      getSetlistQueryKey(setlistId),
      (setlist) =>
        setlist && { ...setlist, items: setlist.items.map((other) => (other.id === item.id ? item : other)) },
    );
  }

  async function setKey(item: SongItemDetail, value: number): Promise<boolean> {
    const { id, keyOverride: base, rewriteSemitones } = item;
    replaceCachedItem({ ...item, keyOverride: value, hasNoChosenKey: value === 0 });
    const isSaved = await updateItem(id, { keyOverride: { value, base, rewriteSemitones } });
    if (!isSaved) replaceCachedItem(item);
    return isSaved;
  }

  const setSinger: ItemActions['setSinger'] = async (item, singerId) => {
    const filter = {
      songId: item.songId,
      bandId,
      singerIds: singerId ? [singerId] : [],
      ignoredItemId: item.id,
    };
    const [lastUse] = await database.read((executor) => listSingerKeys(executor, filter));
    const key = lastUse && { keyOverride: lastUse.keyOverride, rewriteSemitones: lastUse.rewriteSemitones };
    return updateItem(item.id, { singerId: { value: singerId, base: item.singerId ?? null, key } });
  };

  async function replaceWithCopy(original: SongItemDetail): Promise<void> {
    const { id, songId, keyOverride, note, singerId, sectionOrder, hasSegue } = original;
    const copyId = await copySong(songId);
    if (copyId === null) return;
    const item: SongItem = {
      id: ids.createId(),
      kind: 'song',
      songId: copyId,
      keyOverride,
      note,
      singerId,
      sectionOrder,
      hasSegue,
    };
    await commitMutations(
      { name: 'addSetlistItems', setlistId, afterItemId: id, items: [item] },
      { name: 'removeSetlistItems', setlistId, itemIds: [id] },
    );
  }

  return {
    setKey,
    setSinger: useDatabaseAction(setSinger, false),
    setNote: (item, note) => updateItem(item.id, buildChanges(item, { note })),
    setOrderFields: (item, fields) => updateItem(item.id, buildChanges(getItemOrderFields(item), fields)),
    updateHeading: (item, fields) => updateItem(item.id, buildChanges(item, fields)),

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

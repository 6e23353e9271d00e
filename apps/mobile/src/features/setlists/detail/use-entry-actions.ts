import { buildChanges, type HeadingItem, type SongItem } from '@setlist/protocol';
import { AccessibilityInfo } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { useAccount } from '../../account/account-context.ts';
import { useCommitMutations } from '../../account/use-commit-mutations.ts';
import { useCopySong } from '../../library/use-copy-song.ts';
import {
  findAfterItemId,
  type SetlistDetail,
  type SetlistEntry,
  type SongEntry,
} from '../setlist-entries.ts';
import { getSetlistQueryKey } from '../use-setlist.ts';
import type { HeadingFields } from './heading-form.ts';

export interface EntryActions {
  updateSong: (entry: SongEntry, fields: Partial<Pick<SongItem, 'keyOverride' | 'note'>>) => Promise<boolean>;
  /** Shows the new key before it is stored, and the old one again if the write fails. */
  changeKey: (entry: SongEntry, keyOverride: number) => Promise<void>;
  updateHeading: (entry: HeadingItem, fields: HeadingFields) => Promise<boolean>;
  /** Moves `entries[fromIndex]`, and resolves once the setlist query has the stored order. */
  moveEntry: (entries: readonly SetlistEntry[], fromIndex: number, toIndex: number) => Promise<void>;
  /** Copies a bandmate's song to the library, and makes the entry refer to the copy. */
  replaceWithCopy: (entry: SongEntry) => Promise<void>;
}

export function useEntryActions(setlistId: string): EntryActions {
  const { queryClient } = useAccount();
  const { ids } = useServices();
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const copySong = useCopySong();

  const updateSong: EntryActions['updateSong'] = (entry, fields) =>
    commitMutations({
      name: 'updateSetlistItem',
      setlistId,
      itemId: entry.id,
      changes: buildChanges(entry, fields),
    });

  function setCachedEntry(entry: SongEntry): void {
    queryClient.setQueryData<SetlistDetail | null>(
      getSetlistQueryKey(setlistId),
      (setlist) =>
        setlist && {
          ...setlist,
          entries: setlist.entries.map((other) => (other.id === entry.id ? entry : other)),
        },
    );
  }

  async function replaceWithCopy({ id, songId, keyOverride, note }: SongEntry): Promise<void> {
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

    async changeKey(entry, keyOverride) {
      setCachedEntry({ ...entry, keyOverride });
      if (!(await updateSong(entry, { keyOverride }))) setCachedEntry(entry);
    },

    updateHeading: (entry, fields) =>
      commitMutations({
        name: 'updateSetlistItem',
        setlistId,
        itemId: entry.id,
        changes: buildChanges(entry, fields),
      }),

    async moveEntry(entries, fromIndex, toIndex) {
      const itemId = entries[fromIndex]?.id;
      if (!itemId || !entries[toIndex] || fromIndex === toIndex) return;
      const afterItemId = findAfterItemId(entries, itemId, toIndex);
      if (!(await commitMutations({ name: 'moveSetlistItem', setlistId, itemId, afterItemId }))) return;
      AccessibilityInfo.announceForAccessibility(
        translate('setlists.item.moved', { position: toIndex + 1, count: entries.length }),
      );
      await queryClient.refetchQueries({ queryKey: getSetlistQueryKey(setlistId) });
    },

    replaceWithCopy,
  };
}

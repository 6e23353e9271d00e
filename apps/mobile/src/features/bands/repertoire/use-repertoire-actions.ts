import type { Band } from '@setlist/protocol';
import { router } from 'expo-router';

import { useAddToRepertoire } from '../../../components/bands/use-add-to-repertoire.ts';
import type { EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { buildSessionHref } from '../../../navigation/session-route.ts';
import { useConfirm } from '../../../ui/overlay/use-confirm.ts';

export interface RepertoireActions {
  addSongs: (songIds: readonly string[]) => Promise<boolean>;
  /** Asks for confirmation: an undo could not restore the other members' votes. */
  removeEntry: (entry: EntrySummary) => Promise<void>;
  /** Removes `entries` without confirmation. */
  deleteEntries: (entries: readonly EntrySummary[]) => Promise<void>;
  startRehearsal: (firstSongId?: string) => void;
}

/** Each action calls `updateOrder`, so that a frozen list shows its result and matches the rehearsal. */
export function useRepertoireActions(band: Band, updateOrder: () => void): RepertoireActions {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const commitMutations = useCommitMutations();
  const addToRepertoire = useAddToRepertoire();
  const bandId = band.id;

  function addSongs(songIds: readonly string[]): Promise<boolean> {
    updateOrder();
    return addToRepertoire([band], songIds);
  }

  async function deleteEntries(entries: readonly EntrySummary[]): Promise<void> {
    await commitMutations(
      ...entries.map(({ songId, isSongRemoved }) => ({
        name: 'removeRepertoireEntry' as const,
        bandId,
        songId,
        isCleanUp: isSongRemoved,
      })),
    );
    updateOrder();
  }

  async function removeEntry(entry: EntrySummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('repertoire.remove.title', { title: entry.title }),
      message: translate('repertoire.remove.message'),
      confirmLabel: translate('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteEntries([entry]);
  }

  function startRehearsal(firstSongId?: string): void {
    updateOrder();
    router.navigate(buildSessionHref({ kind: 'rehearsal', id: bandId }, { itemId: firstSongId }));
  }

  return { addSongs, removeEntry, deleteEntries, startRehearsal };
}

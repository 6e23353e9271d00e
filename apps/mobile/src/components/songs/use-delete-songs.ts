import { LIMITS } from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import { useProfile } from '../../data/account/use-profile.ts';
import { countBandUses, readFirstTitle } from '../../data/songs/song-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showUndoToast } from '../../ui/feedback/toast.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';

/** Returns a function that asks for confirmation, deletes the songs, and resolves with whether it did. */
export function useDeleteSongs(): (songIds: readonly string[]) => Promise<boolean> {
  const { database } = useAccount();
  const { formerBandShares } = useProfile();
  const commitMutations = useCommitMutations();
  const confirmAction = useConfirm();
  const translate = useTranslate();

  async function describeDeletion(songIds: readonly string[]): Promise<string> {
    const count = songIds.length;
    const uses = await database.read((executor) => countBandUses(executor, songIds));
    const bandCount = formerBandShares.filter((share) =>
      share.songIds.some((id) => songIds.includes(id)),
    ).length;
    const sentences = [
      uses.repertoireCount + uses.setlistCount > 0 &&
        translate('library.delete.bandUses', { count, ...uses }),
      bandCount > 0 && translate('library.delete.formerBands', { count, bandCount }),
      translate('library.delete.restoreHint', { count, dayCount: LIMITS.songRestoreDays }),
    ];
    return sentences.filter(Boolean).join('\n\n');
  }

  async function deleteSongs(songIds: readonly string[]): Promise<boolean> {
    const title = await database.read((executor) => readFirstTitle(executor, songIds));
    const values = { count: songIds.length, title };
    const isConfirmed = await confirmAction({
      title: translate('library.delete.title', values),
      message: await describeDeletion(songIds),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    const commitForEachSong = (name: 'deleteSong' | 'restoreSong'): Promise<boolean> =>
      commitMutations(...songIds.map((songId) => ({ name, songId })));
    if (!(await commitForEachSong('deleteSong'))) return false;
    showUndoToast(translate('library.delete.done', values), () => void commitForEachSong('restoreSong'));
    return true;
  }

  return useDatabaseAction(deleteSongs, false);
}

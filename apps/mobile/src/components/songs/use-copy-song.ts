import { useAccount } from '../../data/account/account-context.ts';
import { listSongsByTitle } from '../../data/songs/duplicate-queries.ts';
import { planSongCopies } from '../../data/songs/song-creation.ts';
import { readSong } from '../../data/songs/song-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showErrorToast, showToast } from '../../ui/feedback/toast.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';

/**
 * Returns a function that copies a bandmate's song to the user's library. It resolves with the
 * id of the copy, or with null after an error or a refusal to copy it again.
 */
export function useCopySong(): (songId: string) => Promise<string | null> {
  const { database, userId } = useAccount();
  const { ids } = useServices();
  const commitMutations = useCommitMutations();
  const translate = useTranslate();
  const confirmAction = useConfirm();

  async function copySong(songId: string): Promise<string | null> {
    const song = await database.read((executor) => readSong(executor, songId));
    if (!song || song.isErased) {
      showErrorToast(translate('common.error.accessLost'));
      return null;
    }
    const titleMatches = await database.read((executor) =>
      listSongsByTitle(executor, userId, [song.foldedTitle]),
    );
    const isConfirmed =
      !titleMatches.some(({ foldedArtistName }) => foldedArtistName === song.foldedArtistName) ||
      (await confirmAction({
        title: translate('library.copy.again.title'),
        message: translate('library.copy.again.message', { title: song.title }),
        confirmLabel: translate('library.copy.again.confirm'),
      }));
    if (!isConfirmed) return null;
    const copyId = ids.createId();
    const mutations = await database.read((executor) =>
      planSongCopies(executor, { userId, ids }, [{ song, copyId }]),
    );
    if (!(await commitMutations(...mutations))) return null;
    showToast(translate('library.copy.done'));
    return copyId;
  }

  return useDatabaseAction(copySong, null);
}

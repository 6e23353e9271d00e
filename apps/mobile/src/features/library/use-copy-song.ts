import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showErrorToast, showToast } from '../../ui/toast.ts';
import { useAccount } from '../account/account-context.ts';
import { useCommitMutations } from '../account/use-commit-mutations.ts';
import { useResolveArtists } from '../artists/use-resolve-artists.ts';
import { readSong } from './library-queries.ts';

/**
 * Returns a function that copies a bandmate's song and its artist to the user's library. It resolves with the
 * id of the copy, or with null after it has shown an error.
 */
export function useCopySong(): (songId: string) => Promise<string | null> {
  const { database } = useAccount();
  const { ids } = useServices();
  const commitMutations = useCommitMutations();
  const resolveArtists = useResolveArtists();
  const translate = useTranslate();

  return async (songId) => {
    const song = await database.read((executor) => readSong(executor, songId));
    if (!song || song.isErased) {
      showErrorToast(translate('common.error.accessLost'));
      return null;
    }
    const { getArtistId, mutations } = await resolveArtists([song.artistName]);
    const copyId = ids.createId();
    const isSaved = await commitMutations(...mutations, {
      name: 'createSong',
      songId: copyId,
      source: song.source,
      fields: { ...song, artistId: getArtistId(song.artistName) },
    });
    if (!isSaved) return null;
    showToast(translate('library.copy.done'));
    return copyId;
  };
}

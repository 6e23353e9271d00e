import { buildChanges, type Song, type SongPage } from '@setlist/protocol';

import type { PageImage } from '../../sync/attachments/page-files.ts';
import { useAccount } from '../account/account-context.ts';
import { useCommitMutations } from '../use-commit-mutations.ts';
import { useDatabaseAction } from '../use-database-action.ts';

/** Returns an action that stores an image on the phone. It resolves with its page, or undefined after a failed write. */
export function useStorePageImage(): (image: PageImage) => Promise<SongPage | undefined> {
  const { pageFiles } = useAccount();
  return useDatabaseAction<[PageImage], SongPage | undefined>(
    (image) => pageFiles.storeImage(image),
    undefined,
  );
}

/** Returns an action that gives `song` the list `pages`. `song.pages` must be the list that the user edited. */
export function useSaveSongPages(): (
  song: Pick<Song, 'id' | 'pages'>,
  pages: SongPage[],
) => Promise<boolean> {
  const commitMutations = useCommitMutations();
  return (song, pages) =>
    commitMutations({ name: 'updateSong', songId: song.id, changes: buildChanges(song, { pages }) });
}

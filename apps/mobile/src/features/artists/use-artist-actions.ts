import { buildChanges, type MutationInput } from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import {
  findArtistsByName,
  type ArtistSummary,
  type NamedArtist,
} from '../../data/artists/artist-queries.ts';
import { useResolveArtists } from '../../data/artists/use-resolve-artists.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showToast } from '../../ui/feedback/toast.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';

/** Each action covers all artists with the same name, and resolves with whether it was saved. */
interface ArtistActions {
  createArtist: (name: string) => Promise<boolean>;
  /** An artist that already has `newName` takes its spelling too, and the two are then shown as one. */
  renameArtist: (oldName: string, newName: string) => Promise<boolean>;
  /** Asks for confirmation first. */
  deleteArtist: (artist: ArtistSummary) => Promise<boolean>;
}

export function useArtistActions(): ArtistActions {
  const { database, userId } = useAccount();
  const commitMutations = useCommitMutations();
  const confirmAction = useConfirm();
  const resolveArtists = useResolveArtists();
  const translate = useTranslate();

  function findArtists(names: string[]): Promise<NamedArtist[]> {
    return database.read((executor) => findArtistsByName(executor, userId, names));
  }

  async function createArtist(name: string): Promise<boolean> {
    const { mutations } = await resolveArtists([name]);
    if (!(await commitMutations(...mutations))) return false;
    showToast(translate(mutations.length > 0 ? 'artists.created' : 'artists.duplicate', { name }));
    return true;
  }

  async function renameArtist(oldName: string, newName: string): Promise<boolean> {
    const artists = await findArtists([oldName, newName]);
    const mutations = artists
      .filter((artist) => artist.name !== newName)
      .map((artist): MutationInput => ({
        name: 'updateArtist',
        artistId: artist.id,
        changes: buildChanges(artist, { name: newName }),
      }));
    return commitMutations(...mutations);
  }

  async function deleteArtist({ name, songCount }: ArtistSummary): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: translate('artists.delete.title', { name }),
      message: translate('artists.delete.message', { count: songCount }),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const artists = await findArtists([name]);
    return commitMutations(
      ...artists.map(({ id }): MutationInput => ({ name: 'deleteArtist', artistId: id })),
    );
  }

  return {
    createArtist: useDatabaseAction(createArtist, false),
    renameArtist: useDatabaseAction(renameArtist, false),
    deleteArtist: useDatabaseAction(deleteArtist, false),
  };
}

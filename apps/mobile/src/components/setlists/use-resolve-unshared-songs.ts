import type { MutationInput, SetlistItem } from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import { listSongIds } from '../../data/setlists/setlist-items.ts';
import { listUnsharedSongs } from '../../data/setlists/setlist-queries.ts';
import { planSongCopies } from '../../data/songs/song-creation.ts';
import type { SongRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';

interface ResolvedItems {
  items: SetlistItem[];
  /** Creates the copies that `items` refer to. */
  mutations: MutationInput[];
}

/**
 * Returns a function that offers "Copy to my library" for the songs of `items` that a setlist of `bandId` cannot
 * keep access to. A personal setlist may do without the copies. For a band, a refusal resolves with null.
 */
export function useResolveUnsharedSongs(): (
  bandId: string | null,
  items: SetlistItem[],
) => Promise<ResolvedItems | null> {
  const { database, userId } = useAccount();
  const { ids } = useServices();
  const translate = useTranslate();
  const confirmAction = useConfirm();

  async function replaceWithCopies(items: SetlistItem[], songs: SongRow[]): Promise<ResolvedItems> {
    const copies = songs.map((song) => ({ song, copyId: ids.createId() }));
    const copyIds = new Map(copies.map(({ song, copyId }) => [song.id, copyId]));
    return {
      mutations: await database.read((executor) => planSongCopies(executor, { userId, ids }, copies)),
      items: items.map((item) => {
        if (item.kind === 'heading') return item;
        const copyId = copyIds.get(item.songId);
        // A copy starts in the current key of its original, with no rewrite.
        return copyId ? { ...item, songId: copyId, rewriteSemitones: 0 } : item;
      }),
    };
  }

  return async (bandId, items) => {
    const unsharedSongs = await database.read((executor) =>
      listUnsharedSongs(executor, { userId, bandId, songIds: listSongIds(items) }),
    );
    const [firstSong] = unsharedSongs;
    if (!firstSong) return { items, mutations: [] };

    const isPersonal = bandId === null;
    const shouldCopy = await confirmAction({
      title: translate(isPersonal ? 'setlists.copy.title' : 'setlists.copy.requiredTitle'),
      message: translate(isPersonal ? 'setlists.copy.personal' : 'setlists.copy.required', {
        count: unsharedSongs.length,
        title: firstSong.title,
      }),
      confirmLabel: translate('library.copy.action'),
      cancelLabel: translate(isPersonal ? 'setlists.copy.decline' : 'common.cancel'),
    });
    if (shouldCopy) return replaceWithCopies(items, unsharedSongs);
    return isPersonal ? { items, mutations: [] } : null;
  };
}

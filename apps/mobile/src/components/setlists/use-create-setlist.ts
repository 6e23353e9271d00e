import {
  LIMITS,
  type MutationInput,
  type PerformerEdit,
  type SetlistFields,
  type SetlistItem,
} from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import { countOwnSetlists } from '../../data/setlists/setlist-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { checkItemLimit } from './use-add-items.ts';
import { useResolveUnsharedSongs } from './use-resolve-unshared-songs.ts';

export interface NewSetlist extends SetlistFields {
  bandId: string | null;
}

export const EMPTY_SETLIST: NewSetlist = {
  name: '',
  kind: 'show',
  date: null,
  startTime: null,
  venue: null,
  notes: null,
  bandId: null,
};

/** Resolves with the id of the new setlist, or with null when nothing was created. */
type CreateSetlist = (
  setlist: NewSetlist,
  items: SetlistItem[],
  lineup?: PerformerEdit[],
) => Promise<string | null>;

export function useCreateSetlist(): CreateSetlist {
  const { database, userId } = useAccount();
  const { ids } = useServices();
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const resolveUnsharedSongs = useResolveUnsharedSongs();

  async function createSetlist(
    { bandId, ...fields }: NewSetlist,
    items: SetlistItem[],
    lineup: PerformerEdit[] = [],
  ): Promise<string | null> {
    const setlistCount = await database.read((executor) => countOwnSetlists(executor, userId));
    if (setlistCount >= LIMITS.setlistsPerUser) {
      showErrorToast(translate('setlists.limit.setlists', { limit: LIMITS.setlistsPerUser }));
      return null;
    }
    if (!checkItemLimit(0, items.length, translate)) return null;
    const resolved = await resolveUnsharedSongs(bandId, items);
    if (!resolved) return null;

    const setlistId = ids.createId();
    const mutations: MutationInput[] = [
      ...resolved.mutations,
      { name: 'createSetlist', setlistId, bandId, fields },
    ];
    if (items.length > 0) {
      mutations.push({ name: 'addSetlistItems', setlistId, afterItemId: null, items: resolved.items });
    }
    if (lineup.length > 0) mutations.push({ name: 'updateLineup', setlistId, edits: lineup });
    return (await commitMutations(...mutations)) ? setlistId : null;
  }

  return useDatabaseAction(createSetlist, null);
}

import { LIMITS, type Band } from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import { planAddition } from '../../data/bands/sharing-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showToast } from '../../ui/feedback/toast.ts';

type AddToRepertoire = (band: Pick<Band, 'id' | 'name'>, songIds: readonly string[]) => Promise<boolean>;

/** Returns a function that adds songs to a repertoire, shows the outcome, and tells whether any was added. */
export function useAddToRepertoire(): AddToRepertoire {
  const translate = useTranslate();
  const { database, userId } = useAccount();
  const commitMutations = useCommitMutations();

  const addToRepertoire: AddToRepertoire = async ({ id: bandId, name }, songIds) => {
    const plan = await database.read((executor) => planAddition(executor, userId, bandId, songIds));
    if (plan.refusal) {
      showToast(translate(`repertoire.add.${plan.refusal}`, { limit: LIMITS.entriesPerRepertoire }));
      return false;
    }
    const isSaved = await commitMutations(
      ...plan.songIds.map((songId) => ({ name: 'addRepertoireEntry' as const, bandId, songId })),
    );
    if (isSaved) showToast(translate('repertoire.add.done', { name, count: plan.songIds.length }));
    return isSaved;
  };

  return useDatabaseAction(addToRepertoire, false);
}

import { LIMITS, type Band } from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import { planAddition } from '../../data/bands/sharing-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showToast } from '../../ui/feedback/toast.ts';

type AddToRepertoire = (
  bands: readonly Pick<Band, 'id' | 'name'>[],
  songIds: readonly string[],
) => Promise<boolean>;

/** Returns a function that adds songs to the repertoires of `bands`, shows the outcome, and tells whether any was added. */
export function useAddToRepertoire(): AddToRepertoire {
  const translate = useTranslate();
  const { database, userId } = useAccount();
  const commitMutations = useCommitMutations();

  const addToRepertoire: AddToRepertoire = async (bands, songIds) => {
    const plans = await database.read((executor) =>
      Promise.all(
        bands.map(async (band) => ({ band, ...(await planAddition(executor, userId, band.id, songIds)) })),
      ),
    );
    const acceptedPlans = plans.filter(({ refusal }) => refusal === null);
    const [firstPlan] = acceptedPlans;
    if (!firstPlan) {
      showToast(
        translate(`repertoire.add.${plans[0]?.refusal ?? 'alreadyAdded'}`, {
          limit: LIMITS.entriesPerRepertoire,
        }),
      );
      return false;
    }
    const mutations = acceptedPlans.flatMap((plan) =>
      plan.songIds.map((songId) => ({ name: 'addRepertoireEntry' as const, bandId: plan.band.id, songId })),
    );
    if (!(await commitMutations(...mutations))) return false;
    showToast(
      acceptedPlans.length === 1
        ? translate('repertoire.add.done', { name: firstPlan.band.name, count: firstPlan.songIds.length })
        : translate('repertoire.add.doneForBands', { count: acceptedPlans.length }),
    );
    return true;
  };

  return useDatabaseAction(addToRepertoire, false);
}

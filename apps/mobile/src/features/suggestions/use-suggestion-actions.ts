import type { Sheet } from '@setlist/protocol';
import { router } from 'expo-router';

import { useConfirmCorrectedCopy } from '../../components/suggestions/use-confirm-corrected-copy.ts';
import { useAccount } from '../../data/account/account-context.ts';
import { planSongCopies } from '../../data/songs/song-creation.ts';
import { planCorrectedCopy } from '../../data/suggestions/corrected-copy.ts';
import {
  buildCopyOutcome,
  buildDecisionMutations,
  buildSuggestionDeletion,
} from '../../data/suggestions/suggestion-mutations.ts';
import type { SuggestionDetail } from '../../data/suggestions/suggestion-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongHref } from '../../navigation/routes.ts';
import { useServices } from '../../services/services-context.tsx';
import { showToast, showUndoToast } from '../../ui/feedback/toast.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { useGoBack } from '../../ui/screen/use-go-back.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';

export type SuggestionActionName =
  'accept' | 'decline' | 'withdraw' | 'dismiss' | 'keepOwnCopy' | 'correctCopy';

/**
 * Returns a function that runs one action and leaves the screen, and whether one is running. `mergedSheet` is the
 * song's sheet with the suggestion.
 */
export function useSuggestionActions(
  { suggestion, song, band }: SuggestionDetail,
  mergedSheet: Sheet,
): [(name: SuggestionActionName) => void, boolean] {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const confirmCorrectedCopy = useConfirmCorrectedCopy();
  const commitMutations = useCommitMutations();
  const goBack = useGoBack(getSongHref(song.id));
  const { database, sync, userId } = useAccount();
  const { ids } = useServices();

  async function decideSuggestion(status: 'accepted' | 'declined', sheet: Sheet): Promise<void> {
    await sync.commitMutations(buildDecisionMutations(suggestion, status, song, sheet));
    const undoMutations = buildDecisionMutations(suggestion, 'pending', { ...song, ...sheet }, song);
    showUndoToast(translate(`suggestions.done.${status}`), () => commitMutations(...undoMutations));
    goBack();
  }

  async function deleteSuggestion(): Promise<void> {
    await sync.commitMutations([buildSuggestionDeletion(suggestion)]);
    goBack();
  }

  async function withdrawSuggestion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('suggestions.withdraw.title'),
      message: translate('suggestions.withdraw.message'),
      confirmLabel: translate('suggestions.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteSuggestion();
  }

  async function keepOwnCopy(): Promise<void> {
    const copy = { song: { ...song, ...mergedSheet }, copyId: ids.createId() };
    const mutations = await database.read((executor) => planSongCopies(executor, { userId, ids }, [copy]));
    await sync.commitMutations([...mutations, buildSuggestionDeletion(suggestion)]);
    showToast(translate('library.copy.done'));
    router.replace(getSongHref(copy.copyId));
  }

  async function createCorrectedCopy(): Promise<void> {
    if (!(await confirmCorrectedCopy(band))) return;
    const copy = { song, sheet: mergedSheet, bandId: band.bandId, copyId: ids.createId() };
    const mutations = await database.read((executor) => planCorrectedCopy(executor, { userId, ids }, copy));
    await sync.commitMutations([...mutations, buildCopyOutcome(suggestion, userId, copy.copyId)]);
    showToast(translate('suggestions.copy.done', { bandName: band.bandName }));
    router.replace(getSongHref(copy.copyId));
  }

  const actions: Record<SuggestionActionName, () => Promise<void>> = {
    accept: () => decideSuggestion('accepted', mergedSheet),
    decline: () => decideSuggestion('declined', song),
    withdraw: withdrawSuggestion,
    dismiss: deleteSuggestion,
    keepOwnCopy,
    correctCopy: createCorrectedCopy,
  };
  return useExclusiveAction(useDatabaseAction((name: SuggestionActionName) => actions[name](), undefined));
}

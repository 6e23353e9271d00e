import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import type { ConfirmOptions } from '../../ui/overlay/ConfirmDialog.tsx';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useAccount, useAccountStore } from '../account/account-context.ts';
import { countUnsentWork, type UnsentCounts } from '../recovery/unsent-queries.ts';

const COUNT_NAMES = ['mutationCount', 'draftCount', 'rejectedEditCount'] as const;

function buildConfirmation(counts: UnsentCounts, translate: Translate): ConfirmOptions {
  const countLines = COUNT_NAMES.filter((name) => counts[name] > 0).map(
    (name) => `• ${translate(`settings.signOut.${name}`, { count: counts[name] })}`,
  );
  if (countLines.length === 0) {
    return {
      title: translate('settings.signOut.title'),
      message: translate('settings.signOut.message'),
      confirmLabel: translate('settings.signOut'),
    };
  }
  return {
    title: translate('settings.signOut.unsent.title'),
    message: [translate('settings.signOut.unsent.message'), ...countLines].join('\n'),
    confirmLabel: translate('settings.signOut.unsent.confirm'),
    isDestructive: true,
  };
}

/** Returns a function that says what a sign-out would lose, and signs out if the user confirms. */
export function useSignOut(): () => Promise<void> {
  const { database } = useAccount();
  const store = useAccountStore();
  const confirmAction = useConfirm();
  const translate = useTranslate();
  return async () => {
    const counts = await database.read(countUnsentWork);
    if (await confirmAction(buildConfirmation(counts, translate))) await store.signOut();
  };
}

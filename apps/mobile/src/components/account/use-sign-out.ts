import { useAccount, useAccountStore } from '../../data/account/account-context.ts';
import { countUnsentWork, type UnsentCounts } from '../../data/sync/unsent-queries.ts';
import { useSyncStatus } from '../../data/sync/use-sync-status.ts';
import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import type { ConfirmOptions } from '../../ui/overlay/ConfirmDialog.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';

const COUNT_NAMES = ['mutationCount', 'draftCount', 'rejectedEditCount', 'pageCount'] as const;

function describeUnsentWork(counts: UnsentCounts, translate: Translate): string[] {
  return COUNT_NAMES.filter((name) => counts[name] > 0).map((name) =>
    translate(`settings.signOut.${name}`, { count: counts[name] }),
  );
}

/** While the server refuses the token, the account may have been deleted, and this phone may hold the only copy. */
function buildConfirmation(
  unsentItems: string[],
  isUnauthorized: boolean,
  translate: Translate,
): ConfirmOptions {
  if (unsentItems.length === 0 && !isUnauthorized) {
    return {
      title: translate('settings.signOut.title'),
      message: translate('settings.signOut.message'),
      confirmLabel: translate('settings.signOut'),
    };
  }
  const paragraphs = isUnauthorized ? [translate('settings.signOut.unauthorized')] : [];
  if (unsentItems.length > 0) {
    paragraphs.push([translate('settings.signOut.unsent.message'), ...unsentItems].join('\n• '));
  }
  return {
    title: translate(unsentItems.length > 0 ? 'settings.signOut.unsent.title' : 'settings.signOut.title'),
    message: paragraphs.join('\n\n'),
    confirmLabel: translate('settings.signOut.unsent.confirm'),
    isDestructive: true,
  };
}

/** Returns a function that says what a sign-out would lose, and signs out if the user confirms. */
export function useSignOut(): () => Promise<void> {
  const { database } = useAccount();
  const isUnauthorized = useSyncStatus().failure === 'unauthorized';
  const store = useAccountStore();
  const confirmAction = useConfirm();
  const translate = useTranslate();

  /** A failed read must not block the sign-out, which is the only way to delete a damaged database that still opens. */
  async function listUnsentItems(): Promise<string[]> {
    try {
      return describeUnsentWork(await database.read(countUnsentWork), translate);
    } catch {
      return [translate('settings.signOut.unknownCount')];
    }
  }

  return async () => {
    const confirmation = buildConfirmation(await listUnsentItems(), isUnauthorized, translate);
    if (await confirmAction(confirmation)) await store.signOut();
  };
}

import { buildDocumentId } from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import type { SetlistRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { dismissToast, showErrorToast, showToast } from '../../ui/feedback/toast.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';
import { hasErrorCode } from '../account/auth-errors.ts';

const EXPLAINED_ERROR_CODES = ['offline', 'unauthorized'] as const;
const FAILURE_REASONS = [...EXPLAINED_ERROR_CODES, 'failed'] as const;

interface ShareLinkRequests {
  isCreating: boolean;
  isRevoking: boolean;
  createLink: () => Promise<void>;
  /** Asks for confirmation first. */
  revokeLink: (token: string) => Promise<void>;
}

/** Both requests need the server, and change nothing on the phone until the setlist is downloaded again. */
export function useShareLinkRequests(setlist: Pick<SetlistRow, 'id' | 'name'>): ShareLinkRequests {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const { backend } = useServices();
  const { authToken, sync } = useAccount();
  const documentIds = [buildDocumentId('setlist', setlist.id)];

  async function sendRequest(name: 'create' | 'revoke', request: () => Promise<void>): Promise<void> {
    try {
      await request();
    } catch (error) {
      const reason = EXPLAINED_ERROR_CODES.find((code) => hasErrorCode(error, code)) ?? 'failed';
      showErrorToast(translate(`shareLinks.${name}.${reason}`));
      // A request whose response was lost may have applied.
      sync.loop.requestSync(documentIds);
      return;
    }
    await sync.loop.syncDocuments(documentIds);
    // The toast of a failed attempt, whose id is its text, would contradict this one.
    for (const reason of FAILURE_REASONS) dismissToast(translate(`shareLinks.${name}.${reason}`));
    showToast(translate(`shareLinks.${name}.done`));
  }

  const [createLink, isCreating] = useExclusiveAction(async () => {
    // The setlist, or its latest edits, may still be in the outbox.
    await sync.loop.syncDocuments([]);
    await sendRequest('create', () => backend.createShareLink(authToken, setlist.id));
  });

  const [sendRevocation, isRevoking] = useExclusiveAction((token: string) =>
    sendRequest('revoke', () => backend.revokeShareLink(authToken, { setlistId: setlist.id, token })),
  );

  async function revokeLink(token: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('shareLinks.revoke.title', { name: setlist.name }),
      message: translate('shareLinks.revoke.message'),
      confirmLabel: translate('shareLinks.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await sendRevocation(token);
  }

  return { isCreating, isRevoking, createLink, revokeLink };
}

import { buildDocumentId, buildInviteLink, formatCode, type Band } from '@setlist/protocol';
import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '../../../components/account/auth-errors.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import { useServerFeatures } from '../../../data/account/use-server-features.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showErrorToast, showToast } from '../../../ui/feedback/toast.ts';
import { useConfirm } from '../../../ui/overlay/use-confirm.ts';

const EXPLAINED_ERROR_CODES = ['offline', 'unauthorized'] as const;

interface InviteActions {
  inviteLink: string;
  isRegenerating: boolean;
  copyCode: () => Promise<void>;
  shareInvite: () => Promise<void>;
  regenerateCode: () => Promise<void>;
}

export function useInviteActions(band: Band, inviteCode: string): InviteActions {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const { backend, clipboard, shareSheet } = useServices();
  const { authToken, sync } = useAccount();
  const inviteLink = buildInviteLink(inviteCode, useServerFeatures().publicUrl);
  const regeneration = useMutation({
    mutationFn: () => backend.regenerateInviteCode(authToken, band.id),
    onSuccess() {
      sync.loop.requestSync([buildDocumentId('band', band.id)]);
      showToast(translate('bands.invite.regenerate.done'));
    },
    onError(error) {
      const reason = EXPLAINED_ERROR_CODES.find((code) => hasErrorCode(error, code)) ?? 'failed';
      showErrorToast(translate(`bands.invite.regenerate.${reason}`));
    },
  });

  async function copyCode(): Promise<void> {
    await clipboard.writeText(inviteCode);
    showToast(translate('bands.invite.copied'));
  }

  async function shareInvite(): Promise<void> {
    const values = { name: band.name, code: formatCode(inviteCode), link: inviteLink };
    try {
      await shareSheet.shareText(translate('bands.invite.message', values));
    } catch {
      showErrorToast(translate('bands.invite.shareFailed'));
    }
  }

  async function regenerateCode(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('bands.invite.regenerate.title'),
      message: translate('bands.invite.regenerate.message'),
      confirmLabel: translate('bands.invite.regenerate'),
    });
    if (isConfirmed) regeneration.mutate();
  }

  return { inviteLink, isRegenerating: regeneration.isPending, copyCode, shareInvite, regenerateCode };
}

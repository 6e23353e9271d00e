import { buildDocumentId, type Band } from '@setlist/protocol';
import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../data/account/account-context.ts';
import { findMemberName } from '../../data/bands/band-members.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showErrorToast, showToast } from '../../ui/feedback/toast.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { hasErrorCode } from '../account/auth-errors.ts';

const EXPLAINED_ERROR_CODES = ['offline', 'unauthorized', 'notFound'] as const;

/** Returns a function that asks for confirmation, and then makes the member `ownerId` the owner. It needs the server. */
export function useTransferBand(band: Band): (ownerId: string) => Promise<void> {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const { backend } = useServices();
  const { authToken, sync } = useAccount();
  const getValues = (ownerId: string): Record<string, string> => ({
    name: findMemberName(band.members, ownerId) ?? '',
    bandName: band.name,
  });
  const transfer = useMutation({
    mutationFn: (ownerId: string) => backend.transferBand(authToken, { bandId: band.id, ownerId }),
    onSuccess: (_result, ownerId) => showToast(translate('bands.transfer.done', getValues(ownerId))),
    onError(error, ownerId) {
      const reason = EXPLAINED_ERROR_CODES.find((code) => hasErrorCode(error, code)) ?? 'failed';
      showErrorToast(translate(`bands.transfer.${reason}`, getValues(ownerId)));
    },
    // A request whose response was lost may have applied.
    onSettled: () => sync.loop.requestSync([buildDocumentId('band', band.id)]),
  });

  return async (ownerId) => {
    const isConfirmed = await confirmAction({
      title: translate('bands.transfer.title', getValues(ownerId)),
      message: translate('bands.transfer.message', getValues(ownerId)),
      confirmLabel: translate('bands.transfer.confirm'),
    });
    if (isConfirmed) transfer.mutate(ownerId);
  };
}

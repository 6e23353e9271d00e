import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { getUnsentReason, type UnsentReason } from '../../components/sync/sync-notice.ts';
import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';

/** The action that can send the outbox despite `reason`. */
export function SyncRetryButton({ reason }: { reason: UnsentReason }): ReactElement {
  const translate = useTranslate();
  const { loop } = useAccount().sync;
  const retry = useMutation({
    mutationFn: async () => {
      await loop.syncAll();
      if (getUnsentReason(loop.status)) showErrorToast(translate('recovery.unsent.retryFailed'));
    },
  });
  if (reason === 'unauthorized') {
    return (
      <Button label={translate('recovery.unsent.signIn')} onPress={() => router.navigate('/sign-in-again')} />
    );
  }
  return (
    <Button
      icon={RotateCw}
      label={translate('recovery.unsent.retry')}
      isLoading={retry.isPending}
      onPress={retry.mutate}
    />
  );
}

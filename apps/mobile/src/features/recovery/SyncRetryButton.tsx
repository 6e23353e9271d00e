import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { SyncFailure } from '../../sync/sync-status.ts';
import { Button } from '../../ui/Button.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';

/** The action that can send the outbox after `failure`. */
export function SyncRetryButton({ failure }: { failure: SyncFailure }): ReactElement {
  const translate = useTranslate();
  const { loop } = useAccount().sync;
  const retry = useMutation({
    mutationFn: async () => {
      await loop.syncAll();
      if (loop.status.failure) showErrorToast(translate('recovery.unsent.retryFailed'));
    },
  });
  if (failure === 'unauthorized') {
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

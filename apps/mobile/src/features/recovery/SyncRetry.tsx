import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import type { SyncFailure } from '../../sync/sync-status.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { showErrorToast } from '../../ui/toast.ts';
import { useAccount } from '../account/account-context.ts';

/** Says why the outbox is waiting, and offers the action that can send it. */
export function SyncRetry({ failure }: { failure: SyncFailure }): ReactElement {
  const translate = useTranslate();
  const { loop } = useAccount().sync;
  const retry = useMutation({
    mutationFn: async () => {
      await loop.syncAll();
      if (loop.status.failure) showErrorToast(translate('recovery.unsent.retryFailed'));
    },
  });
  return (
    <>
      <Banner message={translate(`recovery.unsent.failure.${failure}`)} />
      {failure === 'unauthorized' ? (
        <Button label={translate('auth.expired.title')} onPress={() => router.navigate('/sign-in-again')} />
      ) : (
        <Button
          icon={RotateCw}
          label={translate('recovery.unsent.retry')}
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
      )}
    </>
  );
}

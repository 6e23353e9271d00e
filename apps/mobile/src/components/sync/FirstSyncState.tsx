import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren, ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useSyncStatus } from '../../data/sync/use-sync-status.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';

/** Shown while a song or setlist may be missing only because the first sync has not ended. `children` are buttons. */
export function FirstSyncState({ children }: PropsWithChildren): ReactElement {
  const translate = useTranslate();
  const { loop } = useAccount().sync;
  const { failure } = useSyncStatus();
  const retry = useMutation({ mutationFn: () => loop.syncAll() });

  if (!failure) return <LoadingState message={translate('library.firstSync.loading')} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={translate('library.firstSync.failed.title')}
      message={translate(`library.firstSync.failed.${failure}`)}
    >
      {failure !== 'unauthorized' && (
        <Button
          icon={RotateCw}
          label={translate('common.retry')}
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
      )}
      {children}
    </EmptyState>
  );
}

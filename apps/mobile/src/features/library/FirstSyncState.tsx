import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { useAccount } from '../account/account-context.ts';
import { useSyncStatus } from '../account/use-sync-status.ts';

/** Shown while the Library has no songs only because the first sync has not delivered any. */
export function FirstSyncState(): ReactElement {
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
      <Button
        icon={Plus}
        variant="muted"
        label={translate('library.newSong')}
        onPress={() => router.navigate('/songs/new')}
      />
    </EmptyState>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useSyncStatus } from '../../data/sync/use-sync-status.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';

/** Shown until the first sync ends, when a missing band may still arrive. */
export function BandsDownloadState(): ReactElement {
  const translate = useTranslate();
  const { failure } = useSyncStatus();
  if (!failure) return <LoadingState message={translate('bands.downloading')} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={translate('bands.notDownloaded.title')}
      message={translate('bands.notDownloaded.message')}
    />
  );
}

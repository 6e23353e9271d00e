import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { useSyncStatus } from '../account/use-sync-status.ts';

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

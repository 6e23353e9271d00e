import type { Band } from '@setlist/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useBands } from '../../data/bands/use-bands.ts';
import { useHasCompletedFirstSync } from '../../data/sync/use-sync-status.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { AccessLostState } from '../../ui/feedback/AccessLostState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { BandsDownloadState } from './BandsDownloadState.tsx';

/** Renders `component` with the band of the route's `bandId`, or says why that band is unavailable. */
export function BandRoute({
  component: Component,
}: {
  component: ComponentType<{ band: Band }>;
}): ReactElement {
  const translate = useTranslate();
  const { bandId } = useLocalSearchParams<{ bandId: string }>();
  const { data: bands, isError, refetch } = useBands();
  const hasCompletedFirstSync = useHasCompletedFirstSync();
  const band = bands?.find(({ id }) => id === bandId);

  function renderUnavailableState(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!bands) return <LoadingState />;
    if (!hasCompletedFirstSync) return <BandsDownloadState />;
    return (
      <AccessLostState
        message={translate('bands.accessLost.message')}
        exitLabel={translate('bands.accessLost.action')}
        exitHref="/bands"
      />
    );
  }

  if (band) return <Component key={band.id} band={band} />;
  return <Screen header={<StackHeader fallbackHref="/bands" />}>{renderUnavailableState()}</Screen>;
}

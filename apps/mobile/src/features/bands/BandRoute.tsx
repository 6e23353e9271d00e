import type { Band } from '@setlist/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { AccessLostState } from '../../ui/AccessLostState.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StackHeader } from '../../ui/StackHeader.tsx';
import { useHasCompletedFirstSync } from '../account/use-sync-status.ts';
import { BandsDownloadState } from './BandsDownloadState.tsx';
import { useBands } from './use-bands.ts';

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

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { AccessLostState } from '../../ui/AccessLostState.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StackHeader } from '../../ui/StackHeader.tsx';
import { useHasCompletedFirstSync } from '../account/use-sync-status.ts';
import { FirstSyncState } from '../library/FirstSyncState.tsx';
import type { SetlistDetail } from './setlist-entries.ts';
import { useSetlist } from './use-setlist.ts';

interface SetlistLoaderProps {
  children: (setlist: SetlistDetail) => ReactElement;
}

/** Renders `children` with the route's setlist, or the screen for loading, an error or lost access. */
export function SetlistLoader({ children }: SetlistLoaderProps): ReactElement {
  const { setlistId } = useLocalSearchParams<{ setlistId: string }>();
  const translate = useTranslate();
  const query = useSetlist(setlistId);
  const hasCompletedFirstSync = useHasCompletedFirstSync();

  function renderState(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    if (!hasCompletedFirstSync) return <FirstSyncState />;
    return (
      <AccessLostState
        message={translate('setlists.unavailable.message')}
        exitLabel={translate('setlists.unavailable.action')}
        exitHref="/setlists"
      />
    );
  }

  if (query.data) return children(query.data);
  return <Screen header={<StackHeader fallbackHref="/setlists" />}>{renderState()}</Screen>;
}

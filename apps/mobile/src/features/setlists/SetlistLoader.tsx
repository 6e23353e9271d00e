import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FirstSyncState } from '../../components/sync/FirstSyncState.tsx';
import type { SetlistDetail } from '../../data/setlists/setlist-items.ts';
import { useSetlist } from '../../data/setlists/use-setlist.ts';
import { useHasCompletedFirstSync } from '../../data/sync/use-sync-status.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { AccessLostState } from '../../ui/feedback/AccessLostState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingScreen } from '../../ui/feedback/LoadingScreen.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';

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
  if (query.isPending) return <LoadingScreen fallbackHref="/setlists" />;
  return <Screen header={<StackHeader fallbackHref="/setlists" />}>{renderState()}</Screen>;
}

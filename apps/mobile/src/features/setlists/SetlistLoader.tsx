import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StackHeader } from '../../ui/StackHeader.tsx';
import type { SetlistDetail } from './setlist-entries.ts';
import { useIsFirstSyncRunning, useSetlist } from './use-setlist.ts';

interface SetlistLoaderProps {
  children: (setlist: SetlistDetail) => ReactElement;
}

/** Renders `children` with the route's setlist, or the screen for loading, an error or lost access. */
export function SetlistLoader({ children }: SetlistLoaderProps): ReactElement {
  const { setlistId } = useLocalSearchParams<{ setlistId: string }>();
  const translate = useTranslate();
  const router = useRouter();
  const query = useSetlist(setlistId);
  const isFirstSyncRunning = useIsFirstSyncRunning();

  function renderState(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending || isFirstSyncRunning) return <LoadingState />;
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={translate('common.error.accessLost')}
        message={translate('setlists.unavailable.message')}
      >
        <Button
          variant="muted"
          label={translate('setlists.unavailable.action')}
          onPress={() => router.dismissTo('/setlists')}
        />
      </EmptyState>
    );
  }

  if (query.data) return children(query.data);
  return <Screen header={<StackHeader fallbackHref="/setlists" />}>{renderState()}</Screen>;
}

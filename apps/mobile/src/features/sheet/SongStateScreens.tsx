import { LIMITS } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';

import type { SongRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { AccessLostState } from '../../ui/AccessLostState.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StackHeader } from '../../ui/StackHeader.tsx';
import { useCommitMutations } from '../account/use-commit-mutations.ts';
import { useHasCompletedFirstSync } from '../account/use-sync-status.ts';
import { FirstSyncState } from '../library/FirstSyncState.tsx';

// What the song sheet and the editor show instead of a song.

function StateScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<StackHeader fallbackHref="/" />}>{children}</Screen>;
}

function LibraryButton(): ReactElement {
  const router = useRouter();
  const translate = useTranslate();
  return (
    <Button variant="muted" label={translate('sheet.goToLibrary')} onPress={() => router.dismissTo('/')} />
  );
}

export function SongLoadingScreen(): ReactElement {
  return (
    <StateScreen>
      <LoadingState />
    </StateScreen>
  );
}

export function SongErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <StateScreen>
      <ErrorState onRetry={onRetry} />
    </StateScreen>
  );
}

/** For a song that is not on this phone. Before the first sync ends, it may still arrive. */
export function SongMissingScreen(): ReactElement {
  const translate = useTranslate();
  if (!useHasCompletedFirstSync()) {
    return (
      <StateScreen>
        <FirstSyncState />
      </StateScreen>
    );
  }
  return (
    <StateScreen>
      <AccessLostState
        message={translate('sheet.accessLost.message')}
        exitLabel={translate('sheet.goToLibrary')}
        exitHref="/"
      />
    </StateScreen>
  );
}

export function SongRemovedScreen({ song }: { song: SongRow }): ReactElement {
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const message = song.isErased
    ? translate('sheet.removed.message')
    : translate('sheet.removed.ownMessage', { title: song.title, dayCount: LIMITS.songRestoreDays });
  return (
    <StateScreen>
      <EmptyState icon={Trash} tone="neutral" title={translate('sheet.removed.title')} message={message}>
        {!song.isErased && (
          <Button
            icon={RotateCcw}
            label={translate('sheet.removed.restore')}
            onPress={() => commitMutations({ name: 'restoreSong', songId: song.id })}
          />
        )}
        <LibraryButton />
      </EmptyState>
    </StateScreen>
  );
}

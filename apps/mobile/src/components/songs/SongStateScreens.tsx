import { LIMITS } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';

import { buildSongRejectionQuery, type RejectedEdit } from '../../data/sync/unsent-queries.ts';
import { useHasCompletedFirstSync } from '../../data/sync/use-sync-status.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import type { SongRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { AccessLostState } from '../../ui/feedback/AccessLostState.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingScreen } from '../../ui/feedback/LoadingScreen.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { FirstSyncState } from '../sync/FirstSyncState.tsx';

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
  return <LoadingScreen fallbackHref="/" />;
}

export function SongErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <StateScreen>
      <ErrorState onRetry={onRetry} />
    </StateScreen>
  );
}

function SongRejectedState({ edit }: { edit: RejectedEdit }): ReactElement {
  const router = useRouter();
  const translate = useTranslate();
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={translate(
        edit.rejection === 'orphanedSuggestion' ? 'suggestions.orphaned.title' : 'sheet.rejected.title',
      )}
      message={translate('sheet.rejected.message', {
        reason: translate(`recovery.rejected.reason.${edit.rejection}`, {
          pageCount: edit.fields.pages.length,
        }),
      })}
    >
      <Button
        label={translate('recovery.rejected.review')}
        onPress={() => router.replace('/settings/unsent-edits')}
      />
      <LibraryButton />
    </EmptyState>
  );
}

/** For a song that is not on this phone: the server rejected it, it has yet to arrive, or it is no longer shared. */
export function SongMissingScreen({ songId }: { songId: string }): ReactElement {
  const translate = useTranslate();
  const hasCompletedFirstSync = useHasCompletedFirstSync();
  const { data: rejectedEdit, isPending } = useDatabaseQuery(buildSongRejectionQuery(songId));

  function renderState(): ReactElement {
    if (isPending) return <LoadingState />;
    if (rejectedEdit) return <SongRejectedState edit={rejectedEdit} />;
    if (!hasCompletedFirstSync) return <FirstSyncState />;
    return (
      <AccessLostState
        message={translate('sheet.accessLost.message')}
        exitLabel={translate('sheet.goToLibrary')}
        exitHref="/"
      />
    );
  }

  return <StateScreen>{renderState()}</StateScreen>;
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

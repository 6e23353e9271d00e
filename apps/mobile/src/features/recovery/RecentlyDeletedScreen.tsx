import { LIMITS } from '@setlist/protocol';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { DELETED_SONGS_QUERY, type DeletedSong } from '../../data/songs/deleted-song-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { List } from '../../ui/lists/List.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { COMPACT_FONT_SCALE_LIMIT } from '../../ui/tokens.ts';

/** With large text the button is an icon, which leaves the row's width to the title. */
function RestoreButton({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  const translate = useTranslate();
  const { fontScale } = useWindowDimensions();
  const accessibilityLabel = translate('recovery.deleted.restoreSong', { title });
  if (fontScale > COMPACT_FONT_SCALE_LIMIT) {
    return (
      <IconButton
        variant="muted"
        icon={ArchiveRestore}
        color="accent"
        label={accessibilityLabel}
        onPress={onPress}
      />
    );
  }
  return (
    <Button
      variant="text"
      label={translate('recovery.deleted.restore')}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}

function DeletedSongRow({ song }: { song: DeletedSong }): ReactElement {
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const { id: songId, title, artistName, remainingDayCount } = song;

  async function restoreSong(): Promise<void> {
    if (await commitMutations({ name: 'restoreSong', songId })) {
      showToast(translate('recovery.deleted.restored', { title }));
    }
  }

  const remainingDays = translate('recovery.deleted.daysLeft', { dayCount: remainingDayCount });
  return (
    <ListRow
      title={title}
      subtitle={joinLabels(remainingDays, artistName)}
      trailing={<RestoreButton title={title} onPress={restoreSong} />}
    />
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const translate = useTranslate();
  const query = useDatabaseQuery(DELETED_SONGS_QUERY);
  const hint = translate('recovery.deleted.hint', { dayCount: LIMITS.songRestoreDays });
  const title = translate('recovery.deleted.title');

  function renderStateWithoutRows(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    return <EmptyState icon={ArchiveRestore} title={translate('recovery.deleted.empty')} message={hint} />;
  }

  return (
    <Screen header={<StackHeader fallbackHref="/settings" />}>
      {query.data?.length ? (
        <List
          data={query.data}
          ListHeaderComponent={<ScreenTitle title={title} subtitle={hint} />}
          keyExtractor={(song) => song.id}
          renderItem={({ item }) => <DeletedSongRow song={item} />}
        />
      ) : (
        <>
          <ScreenTitle title={title} />
          {renderStateWithoutRows()}
        </>
      )}
    </Screen>
  );
}

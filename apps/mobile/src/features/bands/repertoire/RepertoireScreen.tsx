import type { Band } from '@setlist/protocol';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SongPickerBottomSheet } from '../../../components/song-list/SongPickerBottomSheet.tsx';
import { SongSearchField } from '../../../components/song-list/SongSearchField.tsx';
import { SyncIndicator } from '../../../components/sync/SyncIndicator.tsx';
import {
  buildRepertoireSongIdsQuery,
  buildRepertoireSummaryQuery,
} from '../../../data/bands/repertoire-queries.ts';
import { REPERTOIRE_SORT, type RepertoireSort } from '../../../data/bands/repertoire-sort.ts';
import { useRepertoireVisit } from '../../../data/bands/use-repertoire-visit.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { useLocalValue } from '../../../data/use-local-value.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getBandHref } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../../ui/feedback/LoadingState.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { BandRoute } from '../BandRoute.tsx';
import { RepertoireList } from './RepertoireList.tsx';
import { useRepertoireActions } from './use-repertoire-actions.ts';
import { useRepertoire } from './use-repertoire.ts';

function BandRepertoire({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const [sort, updateSort] = useLocalValue(REPERTOIRE_SORT);
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const listOptions = { bandId: band.id, sort, searchText: searchText ?? '' };
  const { entries, isError, isOrderOutdated, loadMore, freezeOrder, updateOrder } =
    useRepertoire(listOptions);
  const actions = useRepertoireActions(band, updateOrder);
  const summaryQuery = useDatabaseQuery(buildRepertoireSummaryQuery(band.id, listOptions.searchText));
  const { data: songIds } = useDatabaseQuery({
    ...buildRepertoireSongIdsQuery(band.id),
    isPaused: !isPickerOpen,
  });
  const summary = summaryQuery.data;
  const latestAddedAt = summary?.latestAddedAt ?? null;
  const hasEntries = latestAddedAt !== null;
  const isSearching = hasEntries && searchText !== null;

  const [visitedAt, recordVisit] = useRepertoireVisit(band);
  // Read on mount, so that the new songs stay marked during this visit.
  const [previousVisitAt] = useState(visitedAt);
  const handleEntriesShown = useEffectEvent(recordVisit);
  useEffect(() => handleEntriesShown(latestAddedAt ?? 0), [latestAddedAt]);

  function changeSort(nextSort: RepertoireSort): void {
    updateSort(() => nextSort);
    updateOrder();
  }

  function openPicker(): void {
    setSearchText(null);
    setIsEditing(false);
    setIsPickerOpen(true);
  }

  function retryQueries(): void {
    updateOrder();
    void summaryQuery.refetch();
  }

  function renderContent(): ReactElement {
    if (isError || summaryQuery.isError) return <ErrorState onRetry={retryQueries} />;
    if (!entries || !summary) return <LoadingState />;
    if (!hasEntries) {
      return (
        <EmptyState
          icon={Music}
          title={translate('repertoire.empty.title')}
          message={translate('repertoire.empty.message')}
        >
          <Button icon={Plus} label={translate('repertoire.addSongs')} onPress={openPicker} />
        </EmptyState>
      );
    }
    return (
      <RepertoireList
        band={band}
        entries={entries}
        songCount={summary.songCount}
        searchText={listOptions.searchText}
        sort={sort}
        isOrderOutdated={isOrderOutdated}
        isEditing={isEditing}
        previousVisitAt={previousVisitAt}
        actions={actions}
        onSortChange={changeSort}
        onInteraction={freezeOrder}
        onEndReached={loadMore}
      />
    );
  }

  const headerButtons = hasEntries && (
    <>
      <IconButton
        icon={Search}
        label={translate(isSearching ? 'repertoire.closeSearch' : 'common.search')}
        isSelected={isSearching}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
      <IconButton icon={Plus} label={translate('repertoire.addSongs')} onPress={openPicker} />
    </>
  );
  // The sync banner is under the list: above it, the first offline vote would move every row.
  const footer = (
    <>
      <SyncIndicator />
      {hasEntries && !isSearching && (
        <Button
          icon={Play}
          label={translate('repertoire.rehearsal')}
          isDisabled={summary?.songCount === 0}
          onPress={actions.startRehearsal}
        />
      )}
    </>
  );
  return (
    <Screen
      header={
        <StackHeader
          fallbackHref={getBandHref(band.id)}
          title={isSearching ? translate('repertoire.title') : undefined}
          actions={headerButtons}
        />
      }
      footer={footer}
      contentStyle={isSearching && styles.searchContent}
    >
      {isSearching ? (
        <SongSearchField autoFocus value={searchText} onChangeText={setSearchText} />
      ) : (
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <ScreenTitle overline={band.name} title={translate('repertoire.title')} />
          </View>
          {hasEntries && (
            <Button
              variant="text"
              size="compact"
              label={translate(isEditing ? 'common.done' : 'common.edit')}
              onPress={() => setIsEditing(!isEditing)}
            />
          )}
        </View>
      )}
      {renderContent()}
      <SongPickerBottomSheet
        isOpen={isPickerOpen}
        title={translate('repertoire.addSongs')}
        addedSongIds={songIds}
        onAdd={actions.addSongs}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

export function RepertoireScreen(): ReactElement {
  return <BandRoute component={BandRepertoire} />;
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  title: { flex: 1 },
  searchContent: { paddingTop: SPACING.sm, gap: SPACING.xs },
});

import { LIMITS } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { useScheduleDate } from '../../components/setlists/use-today.ts';
import { FirstSyncState } from '../../components/sync/FirstSyncState.tsx';
import { useBands } from '../../data/bands/use-bands.ts';
import { groupBySchedule } from '../../data/setlists/setlist-schedule.ts';
import { buildSetlistSearchQuery } from '../../data/setlists/setlist-search.ts';
import { useSetlistSummaries } from '../../data/setlists/use-setlist.ts';
import { useHasCompletedFirstSync } from '../../data/sync/use-sync-status.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getNewSetlistHref } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { SearchField } from '../../ui/forms/SearchField.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { TabHeader } from '../../ui/screen/TabHeader.tsx';
import { ScheduleList } from './ScheduleList.tsx';

/** A band's id, null for personal setlists, or undefined for all. */
type BandFilter = string | null | undefined;

export function SetlistsScreen(): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const scheduleDate = useScheduleDate();
  const query = useSetlistSummaries();
  const hasCompletedFirstSync = useHasCompletedFirstSync();
  const { data: bands = [] } = useBands();
  const [selectedFilter, setSelectedFilter] = useState<BandFilter>();
  const [searchText, setSearchText] = useState('');
  const matches = useDatabaseQuery(buildSetlistSearchQuery(searchText)).data ?? undefined;

  const bandChips = bands.map((band) => ({ bandId: band.id, label: band.name }));
  const fixedChips = [
    { bandId: undefined, label: translate('setlists.filter.all') },
    { bandId: null, label: translate('setlists.filter.personal') },
  ];
  const chips = bands.length > 0 ? [...fixedChips, ...bandChips] : [];
  // The selected band can disappear in a sync.
  const filter = chips.find(({ bandId }) => bandId === selectedFilter)?.bandId;
  const setlists = query.data
    ?.filter(({ bandId }) => filter === undefined || bandId === filter)
    .filter(({ id }) => !matches || matches.has(id));
  const contentHasMainAction =
    !setlists?.length || groupBySchedule(setlists, scheduleDate).upcoming.length > 0;
  const openNewSetlist = (): void => router.navigate(getNewSetlistHref(filter));

  function renderContent(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (setlists?.length) return <ScheduleList key={String(filter)} setlists={setlists} matches={matches} />;
    if (!setlists) return <LoadingState />;
    if (!hasCompletedFirstSync) return <FirstSyncState />;
    if (matches)
      return (
        <EmptyState
          icon={SearchX}
          title={translate('setlists.search.empty.title')}
          message={translate('setlists.search.empty.message')}
        />
      );

    const filteredMessage = filter === null ? 'setlists.noResults.personal' : 'setlists.noResults.band';
    return (
      <EmptyState
        icon={ListMusic}
        title={translate(filter === undefined ? 'setlists.empty.title' : 'setlists.noResults.title')}
        message={translate(filter === undefined ? 'setlists.empty.message' : filteredMessage)}
      >
        <Button icon={Plus} label={translate('setlists.empty.action')} onPress={openNewSetlist} />
      </EmptyState>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={translate('common.tab.setlists')}
          actions={
            <IconButton
              icon={Plus}
              variant={contentHasMainAction ? 'muted' : 'filled'}
              label={translate('setlists.new')}
              onPress={openNewSetlist}
            />
          }
        />
      }
    >
      {(Boolean(query.data?.length) || searchText !== '') && (
        <SearchField
          value={searchText}
          label={translate('setlists.search.label')}
          placeholder={translate('setlists.search.placeholder')}
          maxLength={LIMITS.songTitleLength}
          onChangeText={setSearchText}
        />
      )}
      <ChipRow>
        {chips.map(({ bandId, label }) => (
          <Chip
            key={String(bandId)}
            label={label}
            isSelected={bandId === filter}
            onPress={() => setSelectedFilter(bandId)}
          />
        ))}
      </ChipRow>
      {renderContent()}
    </Screen>
  );
}

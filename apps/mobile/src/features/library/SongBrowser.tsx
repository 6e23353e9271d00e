import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterSection } from '../../components/song-list/FilterSection.tsx';
import { NoSongsFound } from '../../components/song-list/NoSongsFound.tsx';
import type { PagedListHandle } from '../../components/song-list/PagedList.tsx';
import { SelectionBar } from '../../components/song-list/SelectionBar.tsx';
import { SongActionBottomSheets } from '../../components/song-list/SongActionBottomSheets.tsx';
import { SongFinder, type SongCriteria } from '../../components/song-list/SongFinder.tsx';
import { SongList } from '../../components/song-list/SongList.tsx';
import { useSelectMode } from '../../components/song-list/use-select-mode.ts';
import { useSongActions } from '../../components/song-list/use-song-actions.ts';
import { buildInitialsQuery } from '../../data/song-list/filter-option-queries.ts';
import { SONG_SORTS, type SongSort } from '../../data/song-list/song-list-queries.ts';
import { useSongList } from '../../data/song-list/use-song-list.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { AlphabetIndex, INDEX_INSET } from './AlphabetIndex.tsx';
import { listIndexLetters } from './index-letters.ts';
import { LibraryBanners } from './LibraryBanners.tsx';
import { LibraryHeader } from './LibraryHeader.tsx';
import { SelectionToolbar } from './SelectionToolbar.tsx';
import { UpcomingEventRow } from './UpcomingEventRow.tsx';
import { useLibraryScopes } from './use-library-scopes.ts';

interface SongBrowserProps {
  songCount: number;
  sort: SongSort;
  onSortChange: (sort: SongSort) => void;
}

function ListHeader(): ReactElement {
  return (
    <>
      <LibraryBanners />
      <UpcomingEventRow />
    </>
  );
}

/** The Library once it has songs: search, filters, the list and Select mode. */
export function SongBrowser({ songCount, sort, onSortChange }: SongBrowserProps): ReactElement {
  const translate = useTranslate();
  const listRef = useRef<PagedListHandle>(null);
  const scopes = useLibraryScopes(songCount);
  const [scopeId, setScopeId] = useState<string>();
  const [criteria, setCriteria] = useState<SongCriteria>({ searchText: '' });
  const selectMode = useSelectMode();
  const selectionActions = useSongActions(selectMode.stopSelecting);

  const { id: shownScopeId, scope } = scopes.find(({ id }) => id === scopeId) ?? scopes[0];
  const { searchText, ...keyAndTag } = criteria;
  const filter = { ...scope, ...keyAndTag };
  const listOptions = { ...filter, searchText: searchText.trim(), sort };
  const songList = useSongList(listOptions);
  const isAlphabetical = sort === 'title' && listOptions.searchText === '' && !scope.songIds;
  const { data: initials = [] } = useDatabaseQuery({
    ...buildInitialsQuery(filter),
    isPaused: !isAlphabetical,
  });
  const letters = isAlphabetical ? listIndexLetters(initials) : [];
  const hasKeyOrTag = Boolean(keyAndTag.originalKey ?? keyAndTag.tag);
  const isFiltered = hasKeyOrTag || shownScopeId !== scopes[0].id;
  const showsListHeader = listOptions.searchText === '' && !hasKeyOrTag && !selectMode.isActive;

  /** An action applies to the selection, so a song that leaves the list must not stay selected. */
  function clearSelection(): void {
    if (selectMode.isActive) selectMode.replaceSelection([]);
  }

  function changeCriteria(nextCriteria: SongCriteria): void {
    setCriteria(nextCriteria);
    clearSelection();
  }

  function changeScope(nextScopeId: string | undefined): void {
    setScopeId(nextScopeId);
    clearSelection();
  }

  function clearFilters(): void {
    changeCriteria({ searchText });
    changeScope(undefined);
  }

  const chips = (
    <>
      {scopes.map(({ id, label }) => (
        <Chip key={id} label={label} isSelected={id === shownScopeId} onPress={() => changeScope(id)} />
      ))}
      <Chip label={translate('artists.title')} icon={MicVocal} onPress={() => router.navigate('/artists')} />
      {!selectMode.isActive && (
        <Chip
          label={translate('library.select')}
          icon={CircleCheck}
          onPress={() => selectMode.startSelecting([])}
        />
      )}
    </>
  );
  const sortControl = (
    <FilterSection title={translate('library.sort')}>
      <SegmentedControl
        label={translate('library.sort')}
        options={SONG_SORTS.map((value) => ({ value, label: translate(`library.sort.${value}`) }))}
        value={sort}
        onChange={onSortChange}
      />
    </FilterSection>
  );
  const emptyState = (
    <NoSongsFound searchText={searchText} hasFilters={isFiltered}>
      {isFiltered ? (
        <Button variant="muted" label={translate('library.filter.clearAll')} onPress={clearFilters} />
      ) : (
        <Button
          variant="muted"
          icon={Download}
          label={translate('library.noResults.import')}
          onPress={() => router.navigate('/import')}
        />
      )}
    </NoSongsFound>
  );

  return (
    <Screen header={<LibraryHeader selectMode={selectMode} />}>
      <SongFinder
        scope={scope}
        criteria={criteria}
        chips={chips}
        sortControl={sortControl}
        onChange={changeCriteria}
      />
      {selectMode.isActive && (
        <SelectionBar selection={selectMode} listOptions={listOptions} rows={songList.rows ?? []} />
      )}
      <View style={[styles.list, letters.length > 0 && styles.indexedList]}>
        <SongList
          listRef={listRef}
          songList={songList}
          HeaderComponent={showsListHeader ? ListHeader : undefined}
          emptyState={emptyState}
          selectMode={selectMode}
        />
        {letters.length > 0 && (
          <AlphabetIndex letters={letters} onJump={(rowIndex) => listRef.current?.scrollToRow(rowIndex)} />
        )}
      </View>
      {selectMode.isActive && (
        <SelectionToolbar
          isDisabled={selectMode.selectedIds.size === 0}
          onAction={(name) => selectionActions.startAction(name, [...selectMode.selectedIds])}
          onClose={selectMode.stopSelecting}
        />
      )}
      <SongActionBottomSheets {...selectionActions.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, indexedList: { paddingRight: INDEX_INSET } });

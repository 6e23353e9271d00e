import { LIMITS } from '@setlist/protocol';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoSongsFound } from '../../components/song-list/NoSongsFound.tsx';
import { SongActionBottomSheets } from '../../components/song-list/SongActionBottomSheets.tsx';
import { SongList } from '../../components/song-list/SongList.tsx';
import { SongSearchField } from '../../components/song-list/SongSearchField.tsx';
import { useSelectMode } from '../../components/song-list/use-select-mode.ts';
import { useSongActions } from '../../components/song-list/use-song-actions.ts';
import { useAccount } from '../../data/account/account-context.ts';
import { listSongs, type SongSort } from '../../data/song-list/song-list-queries.ts';
import { useSongList } from '../../data/song-list/use-song-list.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { FilterChips, type SongFilters } from './FilterChips.tsx';
import { LibraryBanners } from './LibraryBanners.tsx';
import { LibraryHeader } from './LibraryHeader.tsx';
import { SelectionToolbar } from './SelectionToolbar.tsx';
import { SongListHeader } from './SongListHeader.tsx';

interface SongBrowserProps {
  songCount: number;
  sort: SongSort;
  onSortChange: (sort: SongSort) => void;
}

/** The Library once it has songs: search, filters, the list and Select mode. */
export function SongBrowser({ songCount, sort, onSortChange }: SongBrowserProps): ReactElement {
  const translate = useTranslate();
  const { database, userId } = useAccount();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<SongFilters>({});
  const listOptions = { ...filters, searchText: searchText.trim(), sort };
  const songList = useSongList(listOptions);
  const selectMode = useSelectMode();
  const selectionActions = useSongActions(selectMode.stopSelecting);
  const { selectedIds } = selectMode;
  const hasFilters = Boolean(filters.originalKey ?? filters.tag);

  // Also selects the matching songs that the list has not loaded.
  const selectAllSongs = useDatabaseAction(async () => {
    const songs = await database.read((executor) =>
      listSongs(executor, userId, listOptions, LIMITS.songsPerUser),
    );
    selectMode.replaceSelection([...selectedIds, ...songs.map((song) => song.id)]);
  }, undefined);

  const toolbar = selectMode.isActive && (
    <SelectionToolbar
      isDisabled={selectedIds.size === 0}
      onAction={(name) => selectionActions.startAction(name, [...selectedIds])}
      onClose={selectMode.stopSelecting}
    />
  );
  const emptyState = (
    <NoSongsFound searchText={searchText} hasFilters={hasFilters}>
      {hasFilters ? (
        <Button variant="muted" label={translate('library.filter.clearAll')} onPress={() => setFilters({})} />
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
      <View style={styles.controls}>
        <SongSearchField value={searchText} onChangeText={setSearchText} />
        <FilterChips songCount={songCount} filters={filters} onChange={setFilters} />
      </View>
      {!songList.isError && songList.rows?.length !== 0 && (
        <SongListHeader
          sort={sort}
          isSearching={listOptions.searchText !== ''}
          selectMode={selectMode}
          isEveryRowSelected={songList.rows?.every((song) => selectedIds.has(song.id)) ?? false}
          onSortChange={onSortChange}
          onSelectAll={selectAllSongs}
        />
      )}
      <SongList
        songList={songList}
        HeaderComponent={LibraryBanners}
        emptyState={emptyState}
        selectMode={selectMode}
      />
      {toolbar}
      <SongActionBottomSheets {...selectionActions.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm } });

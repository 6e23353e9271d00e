import Music from 'lucide-react-native/icons/music';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../data/song-list/song-list-queries.ts';
import { useSongList } from '../../data/song-list/use-song-list.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';
import { NoSongsFound } from './NoSongsFound.tsx';
import { PagedList } from './PagedList.tsx';
import { SongListRow } from './SongListRow.tsx';
import { SongSearchField } from './SongSearchField.tsx';
import { useSongSelection, type SongSelection } from './use-song-selection.ts';

const PICKER_SCOPES = ['repertoire', 'library'] as const;
type PickerScope = (typeof PICKER_SCOPES)[number];

interface SongPickerOptions {
  /** Opens on that band's repertoire, with a switch to the user's own library. */
  bandId?: string | null;
  /** Songs that the destination already has. */
  addedSongIds?: readonly string[];
  /** Lets the user pick one of `addedSongIds`, as a setlist does for a reprise. */
  canAddAgain?: boolean;
}

function SongPicker({
  bandId,
  addedSongIds = [],
  canAddAgain = false,
  selection,
}: SongPickerOptions & { selection: SongSelection }): ReactElement {
  const translate = useTranslate();
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<PickerScope>(bandId ? 'repertoire' : 'library');
  const songList = useSongList({
    searchText,
    bandId: bandId && scope === 'repertoire' ? bandId : undefined,
  });

  function renderSong({ item: song }: { item: SongSummary }): ReactElement {
    const isAdded = addedSongIds.includes(song.id);
    const isDisabled = isAdded && !canAddAgain;
    return (
      <SongListRow
        song={song}
        isChecked={isDisabled || selection.selectedIds.has(song.id)}
        isDisabled={isDisabled}
        status={isAdded ? translate('library.picker.added') : undefined}
        onPress={selection.toggleSong}
      />
    );
  }

  const emptyState =
    searchText.trim() === '' ? (
      <EmptyState
        icon={Music}
        title={translate('library.picker.empty.title')}
        message={translate(`library.picker.empty.${scope}`)}
      >
        {scope === 'repertoire' && (
          <Button
            variant="muted"
            label={translate('library.picker.empty.showLibrary')}
            onPress={() => setScope('library')}
          />
        )}
      </EmptyState>
    ) : (
      <NoSongsFound searchText={searchText} />
    );

  return (
    <>
      <View style={styles.controls}>
        {bandId ? (
          <SegmentedControl
            label={translate('library.picker.scope')}
            options={PICKER_SCOPES.map((value) => ({
              value,
              label: translate(`library.picker.scope.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        ) : null}
        <SongSearchField value={searchText} onChangeText={setSearchText} />
      </View>
      <PagedList pagedRows={songList} renderItem={renderSong} emptyState={emptyState} />
    </>
  );
}

interface SongPickerBottomSheetProps extends SongPickerOptions {
  isOpen: boolean;
  title: string;
  /** Receives the ids in the order that they were tapped. The sheet closes when it resolves with true. */
  onAdd: (songIds: string[]) => Promise<boolean>;
  onClose: () => void;
}

/** A searchable list from which the user picks several songs. */
export function SongPickerBottomSheet({
  isOpen,
  title,
  onAdd,
  onClose,
  ...options
}: SongPickerBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const selection = useSongSelection();
  const count = selection.selectedIds.size;

  function closeBottomSheet(): void {
    onClose();
    selection.replaceSelection([]);
  }

  const [addSongs, isAdding] = useExclusiveAction(async () => {
    if (await onAdd([...selection.selectedIds])) closeBottomSheet();
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      layout="list"
      onClose={closeBottomSheet}
      footer={
        <Button
          label={translate('library.picker.add', { count })}
          isDisabled={count === 0}
          isLoading={isAdding}
          onPress={addSongs}
        />
      }
    >
      <SongPicker {...options} selection={selection} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.md, paddingBottom: SPACING.xs } });

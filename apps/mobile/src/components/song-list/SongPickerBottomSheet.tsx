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
import { useLastPlayedLabels } from '../setlists/use-last-played-labels.ts';
import { NoSongsFound } from './NoSongsFound.tsx';
import { PagedList } from './PagedList.tsx';
import { SelectionBar } from './SelectionBar.tsx';
import { SongFinder, type SongCriteria } from './SongFinder.tsx';
import { SongListRow } from './SongListRow.tsx';
import { useSongSelection, type SongSelection } from './use-song-selection.ts';

const PICKER_SCOPES = ['repertoire', 'library'] as const;
type PickerScope = (typeof PICKER_SCOPES)[number];

interface SongPickerOptions {
  /**
   * The band of the destination setlist: the picker opens on its songs, with a switch to the user's own. Null, for a
   * personal setlist, lists every song. Without it the picker lists the user's own.
   */
  bandId?: string | null;
  /** Songs that the destination already has. */
  addedSongIds?: readonly string[];
  /** Lets the user pick one of `addedSongIds`, as a setlist does for a reprise. */
  canAddAgain?: boolean;
  /** A tap adds that one song. */
  isSingleChoice?: boolean;
}

function SongPicker({
  bandId,
  addedSongIds = [],
  canAddAgain = false,
  isSingleChoice = false,
  selection,
  onPick,
}: SongPickerOptions & { selection: SongSelection; onPick: (songId: string) => void }): ReactElement {
  const translate = useTranslate();
  const [criteria, setCriteria] = useState<SongCriteria>({ searchText: '' });
  const [scope, setScope] = useState<PickerScope>(bandId ? 'repertoire' : 'library');
  const songScope = bandId && scope === 'repertoire' ? { bandId } : { includesSharedSongs: bandId === null };
  const listOptions = { ...songScope, ...criteria };
  const songList = useSongList(listOptions);
  const playedLabels = useLastPlayedLabels(songList.rows?.map(({ id }) => id) ?? [], bandId);
  const hasFilters = Boolean(criteria.originalKey ?? criteria.tag);

  function renderSong({ item: song }: { item: SongSummary }): ReactElement {
    const isAdded = addedSongIds.includes(song.id);
    const isDisabled = isAdded && !canAddAgain;
    return (
      <SongListRow
        song={song}
        isChecked={isSingleChoice ? undefined : isDisabled || selection.selectedIds.has(song.id)}
        isDisabled={isDisabled}
        detail={playedLabels.get(song.id)}
        status={isAdded ? translate('library.picker.added') : undefined}
        onPress={isSingleChoice ? () => onPick(song.id) : selection.toggleSong}
      />
    );
  }

  const emptyState =
    criteria.searchText.trim() === '' && !hasFilters ? (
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
      <NoSongsFound searchText={criteria.searchText} hasFilters={hasFilters} />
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
        <SongFinder scope={songScope} criteria={criteria} onChange={setCriteria} />
      </View>
      {!isSingleChoice && songList.rows && songList.rows.length > 0 && (
        <SelectionBar
          selection={selection}
          listOptions={listOptions}
          rows={songList.rows}
          excludedIds={addedSongIds}
        />
      )}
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

  const [addSongs, isAdding] = useExclusiveAction(async (songIds: string[]) => {
    if (await onAdd(songIds)) closeBottomSheet();
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      layout="list"
      onClose={closeBottomSheet}
      hasUnsavedChanges={count > 0}
      footer={
        !options.isSingleChoice && (
          <Button
            label={translate('library.picker.add', { count })}
            isDisabled={count === 0}
            isLoading={isAdding}
            onPress={() => addSongs([...selection.selectedIds])}
          />
        )
      }
    >
      <SongPicker {...options} selection={selection} onPick={(songId) => addSongs([songId])} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.md } });

import { LIMITS, type SongItem } from '@setlist/protocol';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { createSongItem } from '../../data/setlists/setlist-items.ts';
import { buildSetlistIdsWithSongsQuery, type SetlistSummary } from '../../data/setlists/setlist-queries.ts';
import { sortBySchedule } from '../../data/setlists/setlist-schedule.ts';
import { useSetlistSummaries } from '../../data/setlists/use-setlist.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { List } from '../../ui/lists/List.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { PromptBottomSheet } from '../../ui/overlay/PromptBottomSheet.tsx';
import { SetlistListRow } from './SetlistListRow.tsx';
import { useAddSongs } from './use-add-songs.ts';
import { EMPTY_SETLIST, useCreateSetlist } from './use-create-setlist.ts';
import { useScheduleDate } from './use-today.ts';

interface SetlistPickerProps {
  songIds: readonly string[];
  onPick: (setlist: SetlistSummary) => void;
}

function SetlistPicker({ songIds, onPick }: SetlistPickerProps): ReactElement {
  const translate = useTranslate();
  const scheduleDate = useScheduleDate();
  const query = useSetlistSummaries();
  const { data: setlistIdsWithSongs } = useDatabaseQuery(buildSetlistIdsWithSongsQuery(songIds));

  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!query.data) return <LoadingState />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={ListMusic}
        title={translate('setlists.empty.title')}
        message={translate('setlists.empty.message')}
      />
    );
  }
  return (
    <List
      data={sortBySchedule(query.data, scheduleDate)}
      keyExtractor={(setlist) => setlist.id}
      renderItem={({ item: setlist }) => (
        <SetlistListRow
          setlist={setlist}
          today={scheduleDate}
          status={
            setlistIdsWithSongs?.includes(setlist.id) ? translate('setlists.add.alreadyAdded') : undefined
          }
          onPress={() => onPick(setlist)}
        />
      )}
    />
  );
}

interface AddToSetlistBottomSheetProps {
  isOpen: boolean;
  songIds: readonly string[];
  onClose: () => void;
  onAdded?: () => void;
}

/** Appends `songIds` to a setlist that the user picks, or to a new one. */
export function AddToSetlistBottomSheet({
  isOpen,
  songIds,
  onClose,
  onAdded,
}: AddToSetlistBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { ids } = useServices();
  const addSongs = useAddSongs();
  const createSetlist = useCreateSetlist();
  const [isNaming, setIsNaming] = useState(false);

  function createItems(): SongItem[] {
    return songIds.map((songId) => createSongItem(ids.createId(), songId));
  }

  function reportAdded(name: string): void {
    showToast(translate('setlists.add.done', { name, count: songIds.length }));
    onAdded?.();
  }

  async function addToExistingSetlist(setlist: SetlistSummary): Promise<void> {
    onClose();
    if (await addSongs(setlist, songIds)) reportAdded(setlist.name);
  }

  async function addToNewSetlist(name: string): Promise<boolean> {
    const setlistId = await createSetlist({ ...EMPTY_SETLIST, name }, createItems());
    if (setlistId !== null) reportAdded(name);
    return setlistId !== null;
  }

  function closePrompt(): void {
    setIsNaming(false);
    onClose();
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen && !isNaming}
        title={translate('setlists.add.title')}
        layout="list"
        footer={
          <Button
            variant="muted"
            icon={Plus}
            label={translate('setlists.new')}
            onPress={() => setIsNaming(true)}
          />
        }
        onClose={onClose}
      >
        <SetlistPicker songIds={songIds} onPick={addToExistingSetlist} />
      </BottomSheet>
      <PromptBottomSheet
        isOpen={isOpen && isNaming}
        title={translate('setlists.new')}
        label={translate('setlists.form.name')}
        placeholder={translate('setlists.form.namePlaceholder')}
        hint={translate('setlists.add.newHint')}
        maxLength={LIMITS.setlistNameLength}
        submitLabel={translate('common.create')}
        onSubmit={addToNewSetlist}
        onClose={closePrompt}
      />
    </>
  );
}

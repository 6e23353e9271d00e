import { areValuesEqual, LIMITS } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildSongTagsQuery } from '../../data/songs/song-queries.ts';
import { buildTagEdit, getCommonTags, type TaggedSong } from '../../data/songs/tags.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';
import { TagInput } from './TagInput.tsx';

interface TagFormCallbacks {
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

function TagForm({
  taggedSongs,
  onDirtyChange,
  onSaved,
}: TagFormCallbacks & { taggedSongs: readonly TaggedSong[] }): ReactElement {
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const [initialTags] = useState(() => getCommonTags(taggedSongs));
  const [editedTags, setEditedTags] = useState(initialTags);
  const [overflowCount, setOverflowCount] = useState(0);

  function changeTags(tags: string[]): void {
    setEditedTags(tags);
    setOverflowCount(0);
    onDirtyChange(!areValuesEqual(tags, initialTags));
  }

  const [saveTags, isSaving] = useExclusiveAction(async () => {
    const edit = buildTagEdit(taggedSongs, initialTags, editedTags);
    setOverflowCount(edit.overflowCount);
    if (edit.overflowCount > 0) return;
    if (!(await commitMutations(...edit.mutations))) return;
    showToast(translate('library.tags.saved'));
    onSaved();
  });

  return (
    <View style={styles.form}>
      <TagInput initialTags={initialTags} onChange={changeTags} />
      {overflowCount > 0 && (
        <Banner
          tone="danger"
          message={translate('library.tags.overflow', { count: overflowCount, limit: LIMITS.tagsPerSong })}
        />
      )}
      <Button label={translate('common.save')} isLoading={isSaving} onPress={saveTags} />
    </View>
  );
}

function TagFormLoader({
  songIds,
  ...callbacks
}: TagFormCallbacks & { songIds: readonly string[] }): ReactElement {
  const { data, isError, refetch } = useDatabaseQuery(buildSongTagsQuery(songIds));
  if (data) return <TagForm taggedSongs={data} {...callbacks} />;
  return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
}

interface TagSongsBottomSheetProps {
  isOpen: boolean;
  songIds: readonly string[];
  onSaved?: () => void;
  onClose: () => void;
}

/** Edits the tags that all of `songIds` have in common. */
export function TagSongsBottomSheet({
  isOpen,
  songIds,
  onSaved,
  onClose,
}: TagSongsBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const [isDirty, setIsDirty] = useState(false);
  const count = songIds.length;

  function closeBottomSheet(): void {
    setIsDirty(false);
    onClose();
  }

  function finishEditing(): void {
    closeBottomSheet();
    onSaved?.();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={translate('library.tags.edit')}
      subtitle={count > 1 ? translate('library.tags.shared', { count }) : undefined}
      hasUnsavedChanges={isDirty}
      onClose={closeBottomSheet}
    >
      <TagFormLoader songIds={songIds} onDirtyChange={setIsDirty} onSaved={finishEditing} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg } });

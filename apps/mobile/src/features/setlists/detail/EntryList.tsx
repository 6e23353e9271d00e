import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import useLatestCallback from 'use-latest-callback';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { listSongEntries, type SetlistDetail, type SetlistEntry } from '../setlist-entries.ts';
import { useTimingFormatters } from '../setlist-labels.ts';
import { getSetTiming, getTiming } from '../setlist-timing.ts';
import { HeadingRow } from './HeadingRow.tsx';
import { SetlistOverview } from './SetlistOverview.tsx';
import { SongEntryRow } from './SongEntryRow.tsx';
import { useDragReorder } from './use-drag-reorder.ts';
import { useEntryActions } from './use-entry-actions.ts';

/** By default the list makes the dragged row translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

/** Leaves horizontal swipes and the screen's edge to the back gesture. */
function createPanGesture(): PanGesture {
  const gesture = Gesture.Pan().activeOffsetY([-SPACING.xs, SPACING.xs]).hitSlop({ left: -SCREEN_MARGIN });
  // The list needs a builder gesture, but its types use the name that gesture-handler 3 gave to the hook gesture.
  return gesture as unknown as PanGesture;
}

interface EntryListProps {
  ref: Ref<FlatList<SetlistEntry>>;
  setlist: SetlistDetail;
  onAddSongsPress: () => void;
  onEntryPress: (entryId: string) => void;
  onKeyPress: (entryId: string) => void;
  onContentSizeChange: (width: number, height: number) => void;
}

/** Memoized, so that opening one of the screen's sheets does not render the list. */
export const EntryList = memo(function EntryList({
  setlist,
  onAddSongsPress,
  onEntryPress,
  onKeyPress,
  ...listProps
}: EntryListProps): ReactElement {
  const translate = useTranslate();
  const { formatTotal } = useTimingFormatters();
  const { moveEntry } = useEntryActions(setlist.id);
  const dragProps = useDragReorder(setlist.entries, moveEntry);
  const [panGesture] = useState(createPanGesture);

  const entries = dragProps.data;
  const songEntries = listSongEntries(entries);
  const { untimedCount, durationSeconds } = getTiming(entries);
  const firstSet = getSetTiming(entries, 0);
  const hasUntitledSet = firstSet.songCount > 0 && songEntries.length < entries.length;

  const moveRow = useLatestCallback((entryId: string, offset: 1 | -1) => {
    const index = entries.findIndex(({ id }) => id === entryId);
    void moveEntry(entries, index, index + offset);
  });

  function renderEntry({ item: entry, index }: { item: SetlistEntry; index: number }): ReactElement {
    const callbacks = { onPress: onEntryPress, onMove: moveRow };
    return entry.kind === 'heading' ? (
      <HeadingRow {...callbacks} {...getSetTiming(entries, index + 1)} heading={entry} />
    ) : (
      <SongEntryRow
        {...callbacks}
        entry={entry}
        songNumber={songEntries.indexOf(entry) + 1}
        onKeyPress={onKeyPress}
      />
    );
  }

  return (
    <ReorderableList
      {...dragProps}
      {...listProps}
      testID="reorderable-list"
      renderItem={renderEntry}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      windowSize={5}
      ListHeaderComponent={
        <>
          <SetlistOverview setlist={setlist} />
          {hasUntitledSet && (
            <SectionHeader
              title={translate('common.songCount', { count: firstSet.songCount })}
              detail={formatTotal(firstSet)}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Music}
          title={translate('setlists.readiness.empty')}
          message={translate('setlists.detail.empty.message')}
        >
          <Button icon={Plus} label={translate('setlists.add.songs')} onPress={onAddSongsPress} />
        </EmptyState>
      }
      ListFooterComponent={
        untimedCount > 0 && durationSeconds > 0 ? (
          <Text preset="secondary" color="textMuted" style={styles.footnote}>
            {translate('setlists.detail.untimed', { count: untimedCount })}
          </Text>
        ) : undefined
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  footnote: { paddingTop: SPACING.lg },
});

import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type FlatList } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList, { useIsActive } from 'react-native-reorderable-list';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { listSongEntries, type SetlistDetail, type SetlistEntry } from '../setlist-entries.ts';
import { useTimingFormatters } from '../setlist-labels.ts';
import { getSetTiming, getTiming } from '../setlist-timing.ts';
import { HeadingRow } from './HeadingRow.tsx';
import { SongEntryRow } from './SongEntryRow.tsx';
import { useDragReorder } from './use-drag-reorder.ts';
import { useEntryActions } from './use-entry-actions.ts';
import type { RowCallbacks } from './use-row-interactions.ts';

/** By default the list makes the dragged row translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

/** Leaves horizontal swipes and the screen's edge to the back gesture. */
function createPanGesture(): PanGesture {
  const gesture = Gesture.Pan().activeOffsetY([-SPACING.xs, SPACING.xs]).hitSlop({ left: -SCREEN_MARGIN });
  // The list needs a builder gesture, but its types use the name that gesture-handler 3 gave to the hook gesture.
  return gesture as unknown as PanGesture;
}

function RowFrame({ isBreak = false, children }: { isBreak?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isDragged = useIsActive();
  return (
    <View style={[styles.row, isBreak && styles.breakRow, isDragged && styles.draggedRow]}>{children}</View>
  );
}

interface EntryListProps {
  ref: Ref<FlatList<SetlistEntry>>;
  setlist: SetlistDetail;
  header: ReactElement;
  emptyState: ReactElement;
  onEntryPress: (entryId: string) => void;
  onKeyPress: (entryId: string) => void;
  onContentSizeChange: (width: number, height: number) => void;
}

export function EntryList({
  setlist,
  header,
  emptyState,
  onEntryPress,
  onKeyPress,
  ...listProps
}: EntryListProps): ReactElement {
  const styles = useStyles();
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

  function renderEntry({ item: entry, index }: { item: SetlistEntry; index: number }): ReactElement {
    const callbacks: RowCallbacks = {
      onPress: () => onEntryPress(entry.id),
      onMove: (offset) => moveEntry(entries, index, index + offset),
    };
    return entry.kind === 'heading' ? (
      <RowFrame isBreak={entry.durationSeconds !== null}>
        <HeadingRow {...callbacks} heading={entry} timing={getSetTiming(entries, index + 1)} />
      </RowFrame>
    ) : (
      <RowFrame>
        <SongEntryRow
          {...callbacks}
          entry={entry}
          songNumber={songEntries.indexOf(entry) + 1}
          onKeyPress={() => onKeyPress(entry.id)}
        />
      </RowFrame>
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
      windowSize={7}
      ListHeaderComponent={
        <>
          {header}
          {hasUntitledSet && (
            <SectionHeader
              title={translate('common.songCount', { count: firstSet.songCount })}
              detail={formatTotal(firstSet)}
            />
          )}
        </>
      }
      ListEmptyComponent={emptyState}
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
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  row: { marginHorizontal: -SPACING.md, paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
  breakRow: { marginVertical: SPACING.sm, backgroundColor: colors.surfaceMuted },
  draggedRow: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  footnote: { paddingTop: SPACING.lg },
}));

import { listPeople } from '@setlist/protocol';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, type FlatList } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useTimingFormatters } from '../../../../components/setlists/setlist-labels.ts';
import { useGetSongOwner } from '../../../../components/songs/SongOwnerMark.tsx';
import { useProfile } from '../../../../data/account/use-profile.ts';
import {
  listSongItems,
  type SetlistDetail,
  type SetlistItemDetail,
} from '../../../../data/setlists/setlist-items.ts';
import { getSetTiming, getTiming } from '../../../../data/setlists/setlist-timing.ts';
import { useTranslate } from '../../../../i18n/use-translate.ts';
import { Button } from '../../../../ui/Button.tsx';
import { EmptyState } from '../../../../ui/feedback/EmptyState.tsx';
import { SectionHeader } from '../../../../ui/lists/SectionHeader.tsx';
import { usePaneWidth } from '../../../../ui/screen/pane.ts';
import { Text } from '../../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SCREEN_MARGIN, SPACING } from '../../../../ui/tokens.ts';
import { useStableCallback } from '../../../../ui/use-stable-callback.ts';
import { useChangeFormatter } from '../../changes/use-change-formatter.ts';
import { useSetlistChanges } from '../../changes/use-setlist-changes.ts';
import { SetlistOverview } from '../SetlistOverview.tsx';
import { useItemActions } from '../use-item-actions.ts';
import { HeadingRow } from './HeadingRow.tsx';
import { SongItemRow } from './SongItemRow.tsx';
import { useDragReorder } from './use-drag-reorder.ts';

/** By default the list makes the dragged row translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

/** In a narrower screen a row's title needs the width of the singer's avatar. */
const MIN_AVATAR_SCREEN_WIDTH = 360;

/** Leaves horizontal swipes and the screen's edge to the back gesture. */
function createPanGesture(): PanGesture {
  const gesture = Gesture.Pan().activeOffsetY([-SPACING.xs, SPACING.xs]).hitSlop({ left: -SCREEN_MARGIN });
  // The list needs a builder gesture, but its types use the name that gesture-handler 3 gave to the hook gesture.
  return gesture as unknown as PanGesture;
}

interface SetlistItemListProps {
  ref: Ref<FlatList<SetlistItemDetail>>;
  setlist: SetlistDetail;
  onAddSongsPress: () => void;
  onLineupPress: () => void;
  onItemPress: (itemId: string) => void;
  onMenuPress: (itemId: string) => void;
  onKeyPress: (itemId: string) => void;
  onContentSizeChange: (width: number, height: number) => void;
}

export function SetlistItemList({
  setlist,
  onAddSongsPress,
  onLineupPress,
  onItemPress,
  onMenuPress,
  onKeyPress,
  ...listProps
}: SetlistItemListProps): ReactElement {
  const translate = useTranslate();
  const { formatTotal } = useTimingFormatters();
  const { moveItem } = useItemActions(setlist);
  const dragProps = useDragReorder(setlist.items, moveItem);
  const [panGesture] = useState(createPanGesture);
  const unseen = useSetlistChanges(setlist);
  const formatChange = useChangeFormatter();
  const changeLabels = new Map(unseen?.changes.map((change) => [change.itemId, formatChange(change)]));
  const people = listPeople(setlist);
  const getSongOwner = useGetSongOwner();
  const { preferFlats } = useProfile();
  const width = usePaneWidth();
  const { fontScale } = useWindowDimensions();
  const hasAvatars = width >= MIN_AVATAR_SCREEN_WIDTH && fontScale <= COMPACT_FONT_SCALE_LIMIT;

  const items = dragProps.data;
  const songItems = listSongItems(items);
  const { untimedCount, durationSeconds } = getTiming(items);
  const firstSet = getSetTiming(items, 0);
  const hasUntitledSet = firstSet.songCount > 0 && songItems.length < items.length;
  const hasOnlyHeadings = items.length > 0 && songItems.length === 0;
  const untimedNote =
    untimedCount > 0 && durationSeconds > 0 && translate('setlists.detail.untimed', { count: untimedCount });
  const footnote = hasOnlyHeadings ? translate('setlists.detail.onlyHeadings') : untimedNote;

  const openRow = useStableCallback(onItemPress);
  const moveRow = useStableCallback((itemId: string, offset: 1 | -1) => {
    const index = items.findIndex(({ id }) => id === itemId);
    void moveItem(items, index, index + offset);
  });

  function renderItem({ item, index }: { item: SetlistItemDetail; index: number }): ReactElement {
    const rowProps = { changeLabel: changeLabels.get(item.id), onPress: openRow, onMove: moveRow };
    return item.kind === 'heading' ? (
      <HeadingRow {...rowProps} {...getSetTiming(items, index + 1)} heading={item} />
    ) : (
      <SongItemRow
        {...rowProps}
        item={item}
        songNumber={songItems.indexOf(item) + 1}
        singer={people.find(({ id }) => id === item.singerId)}
        hasAvatar={hasAvatars}
        ownerLabel={item.song ? getSongOwner(item.song.ownerId)?.label : undefined}
        preferFlats={preferFlats}
        onKeyPress={onKeyPress}
        onMenuPress={onMenuPress}
      />
    );
  }

  return (
    <ReorderableList
      {...dragProps}
      {...listProps}
      testID="reorderable-list"
      renderItem={renderItem}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      windowSize={5}
      ListHeaderComponent={
        <>
          <SetlistOverview setlist={setlist} unseen={unseen} onLineupPress={onLineupPress} />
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
        footnote ? (
          <Text preset="secondary" color="textMuted" style={styles.footnote}>
            {footnote}
          </Text>
        ) : undefined
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  footnote: { paddingTop: SPACING.lg },
});

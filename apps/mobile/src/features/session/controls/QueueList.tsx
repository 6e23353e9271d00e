import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  listCountedIds,
  type QueueHeadings,
  type QueueItem,
  type QueueSong,
} from '../../../data/session/queue-items.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconBadge, KeyBadge } from '../../../ui/Badge.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { List } from '../../../ui/lists/List.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import type { QueueState } from '../queue/queue-state.ts';
import { useItemLabels, type ItemLabels } from '../queue/use-item-labels.ts';
import { BarText } from './BarText.tsx';

/** The list opens with this many items above the current one. */
const PRECEDING_ITEM_COUNT = 3;
const MARKER_WIDTH = 24;

interface RowProps<Item> {
  item: Item;
  isCurrent: boolean;
  onPress: () => void;
}

/** A section header for each set, and a row for each break. */
function HeadingRows({ item, isCurrent, onPress }: RowProps<QueueHeadings>): ReactElement[] {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const color = isCurrent ? 'accent' : 'textMuted';
  return item.headings.map(({ id, title, durationSeconds }) =>
    durationSeconds === null ? (
      <SectionHeader key={id} title={title} />
    ) : (
      <ListRow
        key={id}
        title={title}
        value={formatDuration(durationSeconds)}
        titleColor={color}
        subtitle={isCurrent && translate('session.jump.currentBreak')}
        leading={
          <View style={styles.marker}>
            <Icon icon={Timer} size={18} color={color} />
          </View>
        }
        onPress={onPress}
      />
    ),
  );
}

interface SongRowProps extends RowProps<QueueSong>, ItemLabels {
  songNumber: number;
}

function SongRow({ item, isCurrent, title, keyName, songNumber, onPress }: SongRowProps): ReactElement {
  const translate = useTranslate();
  const isMissing = item.title === null;
  const idleColor = isMissing ? 'textMuted' : 'text';
  return (
    <ListRow
      title={title}
      titleColor={isCurrent ? 'accent' : idleColor}
      subtitle={isCurrent ? translate('session.jump.current') : item.note}
      leading={
        isCurrent ? (
          <Icon icon={AudioLines} size={MARKER_WIDTH} color="accent" />
        ) : (
          <BarText preset="secondaryStrong" color="textMuted" style={styles.number}>
            {songNumber}
          </BarText>
        )
      }
      accessory={
        isMissing ? (
          <IconBadge icon={item.isRemoved ? FileX : CloudDownload} tone="neutral" />
        ) : (
          <KeyBadge keyName={keyName} />
        )
      }
      onPress={onPress}
    />
  );
}

export interface QueueListProps {
  queue: QueueState;
  onItemPress: (item: QueueItem) => void;
}

export function QueueList({ queue, onItemPress }: QueueListProps): ReactElement {
  const getItemLabels = useItemLabels(queue);
  const { items, currentItem } = queue;
  const countedIds = listCountedIds(items);

  function renderItem({ item }: { item: QueueItem }): ReactElement {
    const rowProps = { isCurrent: item === currentItem, onPress: () => onItemPress(item) };
    if (item.kind === 'headings') return <HeadingRows {...rowProps} item={item} />;
    return (
      <SongRow
        {...rowProps}
        {...getItemLabels(item)}
        item={item}
        songNumber={countedIds.indexOf(item.id) + 1}
      />
    );
  }

  return (
    <List
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      initialScrollIndex={Math.max(0, items.indexOf(currentItem) - PRECEDING_ITEM_COUNT)}
    />
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_WIDTH, alignItems: 'center' },
  number: { minWidth: MARKER_WIDTH, textAlign: 'center', fontVariant: ['tabular-nums'] },
});

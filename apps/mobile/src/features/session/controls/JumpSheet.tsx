import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { KeyBadge } from '../../../ui/Badge.tsx';
import { BottomSheet } from '../../../ui/BottomSheet.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { List } from '../../../ui/List.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SongSearchField } from '../../library/SongSearchField.tsx';
import { listCountedIds, type QueueItem } from '../queue/queue-items.ts';
import type { QueueState } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';
import { RequestResults } from './RequestResults.tsx';

/** The list opens with this many items above the current one. */
const PRECEDING_ITEM_COUNT = 3;
const NUMBER_WIDTH = 24;

interface JumpListProps {
  queue: QueueState;
  onItemPress: (item: QueueItem) => void;
}

function QueueList({ queue, onItemPress }: JumpListProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const getItemLabels = useItemLabels(queue);
  const { items, currentItem } = queue;
  const countedIds = listCountedIds(items);

  function renderItem({ item }: { item: QueueItem }): ReactElement {
    if (item.kind === 'headings') {
      return (
        <>
          {item.headings.map(({ id, title, durationSeconds }) => (
            <SectionHeader
              key={id}
              title={title}
              detail={durationSeconds ? formatDuration(durationSeconds) : undefined}
            />
          ))}
        </>
      );
    }
    const { title, keyName } = getItemLabels(item);
    const isCurrent = item === currentItem;
    const idleColor = item.title === null ? 'textMuted' : 'text';
    return (
      <ListRow
        title={title}
        titleColor={isCurrent ? 'accent' : idleColor}
        subtitle={isCurrent ? translate('session.jump.current') : item.note}
        leading={
          isCurrent ? (
            <Icon icon={AudioLines} size={NUMBER_WIDTH} color="accent" />
          ) : (
            <Text preset="secondaryStrong" color="textMuted" style={styles.number}>
              {countedIds.indexOf(item.id) + 1}
            </Text>
          )
        }
        accessory={keyName ? <KeyBadge keyName={keyName} /> : undefined}
        onPress={() => onItemPress(item)}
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

function JumpList(props: JumpListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SongSearchField value={searchText} onChangeText={setSearchText} />
      {searchText.trim() === '' ? (
        <QueueList {...props} />
      ) : (
        <RequestResults {...props} searchText={searchText} />
      )}
    </>
  );
}

interface JumpSheetProps extends JumpListProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/** Jumps to any song of the queue, or searches the phone for a request. */
export function JumpSheet({ queue, onItemPress, ...sheetProps }: JumpSheetProps): ReactElement {
  const translate = useTranslate();

  function showItem(item: QueueItem): void {
    sheetProps.onClose();
    onItemPress(item);
  }

  return (
    <BottomSheet {...sheetProps} layout="list" subtitle={translate('session.jump.hint')}>
      <JumpList queue={queue} onItemPress={showItem} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ number: { minWidth: NUMBER_WIDTH, textAlign: 'center' } });

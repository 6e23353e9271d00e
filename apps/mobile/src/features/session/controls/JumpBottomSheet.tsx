import { useState, type ReactElement } from 'react';

import { SongSearchField } from '../../../components/song-list/SongSearchField.tsx';
import type { QueueItem } from '../../../data/session/queue-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { QueueList, type QueueListProps } from './QueueList.tsx';
import { RequestResults } from './RequestResults.tsx';

function JumpList(props: QueueListProps): ReactElement {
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

interface JumpBottomSheetProps extends QueueListProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/** Jumps to any song of the queue, or searches the phone for a request. */
export function JumpBottomSheet({ queue, onItemPress, ...sheetProps }: JumpBottomSheetProps): ReactElement {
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

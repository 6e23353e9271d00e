import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { BottomSheet } from '../../../ui/BottomSheet.tsx';
import { SongSearchField } from '../../library/SongSearchField.tsx';
import type { QueueItem } from '../queue/queue-items.ts';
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

interface JumpSheetProps extends QueueListProps {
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

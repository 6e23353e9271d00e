import type { ReactElement } from 'react';

import { useHasOpened } from '../../ui/overlay/use-has-opened.ts';
import { AddToBandBottomSheet } from '../bands/AddToBandBottomSheet.tsx';
import { AddToSetlistBottomSheet } from '../setlists/AddToSetlistBottomSheet.tsx';
import { TagSongsBottomSheet } from '../songs/TagSongsBottomSheet.tsx';
import type { SongActions } from './use-song-actions.ts';

export function SongActionBottomSheets({
  openAction,
  closeAction,
  onCompleted,
}: SongActions['sheetProps']): ReactElement | null {
  if (!useHasOpened(openAction !== null)) return null;
  const sheetProps = { songIds: openAction?.songIds ?? [], onClose: closeAction };
  return (
    <>
      <AddToSetlistBottomSheet
        {...sheetProps}
        isOpen={openAction?.name === 'setlist'}
        onAdded={onCompleted}
      />
      <AddToBandBottomSheet {...sheetProps} isOpen={openAction?.name === 'band'} onAdded={onCompleted} />
      <TagSongsBottomSheet {...sheetProps} isOpen={openAction?.name === 'tags'} onSaved={onCompleted} />
    </>
  );
}

import { memo, type ReactElement } from 'react';

import { AddToBandSheet } from '../repertoire/AddToBandSheet.tsx';
import { AddToSetlistSheet } from '../setlists/AddToSetlistSheet.tsx';
import { TagSongsSheet } from './TagSongsSheet.tsx';
import type { SongActions } from './use-song-actions.ts';

export const SongActionSheets = memo(function SongActionSheets({
  openAction,
  closeAction,
  onCompleted,
}: SongActions['sheetProps']): ReactElement {
  const sheetProps = { songIds: openAction?.songIds ?? [], onClose: closeAction };
  return (
    <>
      <AddToSetlistSheet {...sheetProps} isOpen={openAction?.name === 'setlist'} onAdded={onCompleted} />
      <AddToBandSheet {...sheetProps} isOpen={openAction?.name === 'band'} onAdded={onCompleted} />
      <TagSongsSheet {...sheetProps} isOpen={openAction?.name === 'tags'} onSaved={onCompleted} />
    </>
  );
});

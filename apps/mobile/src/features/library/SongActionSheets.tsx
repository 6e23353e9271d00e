import type { ReactElement } from 'react';

import { TagSongsSheet } from './TagSongsSheet.tsx';
import type { SongActions } from './use-song-actions.ts';

export function SongActionSheets({ actions }: { actions: SongActions }): ReactElement {
  const { openAction, closeAction, onCompleted } = actions;
  const sheetProps = { songIds: openAction?.songIds ?? [], onClose: closeAction };
  return (
    <>
      <TagSongsSheet {...sheetProps} isOpen={openAction?.name === 'tags'} onSaved={onCompleted} />
    </>
  );
}

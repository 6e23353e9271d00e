import type { ReactElement } from 'react';

import type { QueueSong } from '../../../data/session/queue-items.ts';
import { useSongNote } from '../../../data/songs/use-song-note.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import type { StageController } from '../state/use-stage.ts';

interface NoteRowsProps {
  item: QueueSong;
  isSetlistItem: boolean;
  dispatch: StageController['dispatch'];
}

export function NoteRows({ item, isSetlistItem, dispatch }: NoteRowsProps): ReactElement {
  const translate = useTranslate();
  const privateNote = useSongNote(item.songId);
  return (
    <>
      {isSetlistItem && (
        <ListRow
          title={translate('session.note.item')}
          subtitle={item.note ?? translate('setlists.item.addNote')}
          onPress={() => dispatch({ type: 'editNote', noteEdit: { item, isPrivate: false } })}
        />
      )}
      <ListRow
        title={translate('sheet.note')}
        subtitle={privateNote.text || translate('sheet.note.hint')}
        isDisabled={privateNote.isLoading}
        onPress={() => dispatch({ type: 'editNote', noteEdit: { item, isPrivate: true } })}
      />
    </>
  );
}

import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { PromptSheet } from '../../../ui/PromptSheet.tsx';
import type { SetlistDetail, SongEntry } from '../setlist-entries.ts';
import { useEntryActions } from './use-entry-actions.ts';

interface NoteSheetProps {
  setlist: SetlistDetail;
  /** The entry as it was when the sheet opened, or null while it is closed. */
  entry: SongEntry | null;
  onClose: () => void;
}

export function NoteSheet({ setlist, entry, onClose }: NoteSheetProps): ReactElement {
  const translate = useTranslate();
  const { updateSong } = useEntryActions(setlist.id);
  return (
    <PromptSheet
      isOpen={entry !== null}
      title={entry?.song?.title ?? ''}
      label={translate('setlists.item.note')}
      placeholder={translate('setlists.item.notePlaceholder')}
      hint={translate(setlist.band ? 'setlists.item.noteHintBand' : 'setlists.item.noteHintPersonal')}
      initialValue={entry?.note ?? ''}
      maxLength={LIMITS.setlistItemNoteLength}
      multiline
      isOptional
      onSubmit={(text) => entry && updateSong(entry, { note: text || null })}
      onClose={onClose}
    />
  );
}

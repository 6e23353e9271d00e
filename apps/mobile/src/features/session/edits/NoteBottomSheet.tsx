import { buildChanges, LIMITS } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';

import type { QueueSong } from '../../../data/session/queue-items.ts';
import { useSongNote } from '../../../data/songs/use-song-note.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { PromptBottomSheet } from '../../../ui/overlay/PromptBottomSheet.tsx';
import type { StageController } from '../state/use-stage.ts';

interface NoteBottomSheetProps {
  item: QueueSong;
  /** Edits the item's note in this setlist. Without it, edits the song's private note. */
  setlistId: string | undefined;
  hasBand: boolean;
  dispatch: StageController['dispatch'];
}

export function NoteBottomSheet({ item, setlistId, hasBand, dispatch }: NoteBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const privateNote = useSongNote(item.songId);
  const [baseText] = useState(setlistId === undefined ? privateNote.text : (item.note ?? ''));
  const [hasFailed, setHasFailed] = useState(false);
  const limit = setlistId === undefined ? LIMITS.songNoteLength : LIMITS.setlistItemNoteLength;
  const itemHint = translate(hasBand ? 'setlists.item.noteHintBand' : 'setlists.item.noteHintPersonal');

  async function saveNote(text: string): Promise<boolean> {
    if (text === baseText) return true;
    if (setlistId === undefined) return privateNote.saveText(text, baseText);
    const fields = { note: text || null };
    const changes = buildChanges({ note: item.note }, fields);
    const isSaved = await commitMutations({ name: 'updateSetlistItem', setlistId, itemId: item.id, changes });
    if (isSaved) dispatch({ type: 'saveItem', itemId: item.id, fields });
    return isSaved;
  }

  async function submitNote(text: string): Promise<boolean> {
    const isSaved = await saveNote(text);
    setHasFailed(!isSaved);
    return isSaved;
  }

  return (
    <PromptBottomSheet
      isOpen
      isOptional
      multiline
      title={translate(setlistId === undefined ? 'sheet.note' : 'session.note.item')}
      // A session defers the error toast until it ends.
      subtitle={hasFailed ? translate('common.error.saveFailed') : (item.title ?? undefined)}
      label={translate('sheet.note.label')}
      hint={setlistId === undefined ? translate('sheet.note.hint') : itemHint}
      initialValue={baseText}
      getError={({ length }) =>
        length > limit ? translate('sheet.note.tooLong', { length, limit }) : undefined
      }
      onSubmit={submitNote}
      onClose={() => dispatch({ type: 'editNote', noteEdit: undefined })}
    />
  );
}

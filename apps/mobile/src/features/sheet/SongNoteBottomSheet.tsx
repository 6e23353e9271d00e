import { LIMITS } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';

import type { SongNoteState } from '../../data/songs/use-song-note.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { PromptBottomSheet } from '../../ui/overlay/PromptBottomSheet.tsx';

interface SongNoteBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  note: SongNoteState;
}

export function SongNoteBottomSheet({ isOpen, onClose, note }: SongNoteBottomSheetProps): ReactElement {
  const translate = useTranslate();
  // Follows the note only while the sheet is closed, so it is the note at the time of opening.
  const [baseText, setBaseText] = useState(note.text);
  if (!isOpen && baseText !== note.text) setBaseText(note.text);

  function getLengthError(text: string): string | undefined {
    const limit = LIMITS.songNoteLength;
    return text.length > limit ? translate('sheet.note.tooLong', { length: text.length, limit }) : undefined;
  }

  return (
    <PromptBottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate('sheet.note')}
      subtitle={translate('sheet.note.hint')}
      label={translate('sheet.note.label')}
      placeholder={translate('sheet.note.placeholder')}
      initialValue={baseText}
      multiline
      isOptional
      getError={getLengthError}
      onSubmit={(text) => note.saveText(text, baseText)}
    />
  );
}

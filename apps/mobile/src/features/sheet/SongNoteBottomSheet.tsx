import { LIMITS } from '@setlist/protocol';
import { useEffect, useRef, type ReactElement } from 'react';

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
  // Follows the note only while the bottom sheet is closed, so it is the note at the time of opening.
  const baseTextRef = useRef(note.text);
  useEffect(() => {
    if (!isOpen) baseTextRef.current = note.text;
  }, [isOpen, note.text]);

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
      initialValue={note.text}
      multiline
      isOptional
      getError={getLengthError}
      onSubmit={(text) => note.saveText(text, baseTextRef.current)}
    />
  );
}

import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';

import type { SetlistDetail, SongItemDetail } from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { PromptBottomSheet } from '../../../ui/overlay/PromptBottomSheet.tsx';
import { useItemActions } from './use-item-actions.ts';

interface NoteBottomSheetProps {
  setlist: SetlistDetail;
  /** The item as it was when the sheet opened, or null while it is closed. */
  item: SongItemDetail | null;
  onClose: () => void;
}

export function NoteBottomSheet({ setlist, item, onClose }: NoteBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { setNote } = useItemActions(setlist);
  return (
    <PromptBottomSheet
      isOpen={item !== null}
      title={item?.song?.title ?? ''}
      label={translate('setlists.item.note')}
      placeholder={translate('setlists.item.notePlaceholder')}
      hint={translate(setlist.band ? 'setlists.item.noteHintBand' : 'setlists.item.noteHintPersonal')}
      initialValue={item?.note ?? ''}
      maxLength={LIMITS.setlistItemNoteLength}
      multiline
      isOptional
      onSubmit={(text) => item && setNote(item, text || null)}
      onClose={onClose}
    />
  );
}

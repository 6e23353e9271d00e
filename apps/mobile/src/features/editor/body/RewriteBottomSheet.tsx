import { listKeys, parseKey } from '@setlist/chords';
import type { ReactElement } from 'react';

import { useProfile } from '../../../data/account/use-profile.ts';
import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { OptionGrid } from '../../../ui/forms/OptionGrid.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { rewriteBody } from './rewrite-sheet.ts';

interface RewriteBottomSheetProps {
  form: SongForm;
  /** The key that the body sounds in now, set or detected. */
  originalKey: string;
  isOpen: boolean;
  onClose: () => void;
}

export function RewriteBottomSheet({
  form,
  originalKey,
  isOpen,
  onClose,
}: RewriteBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  const { mode = 'major', tonic } = parseKey(originalKey) ?? {};
  const keys = listKeys(mode, preferFlats).map((key, index) => (index === tonic ? originalKey : key));

  function rewriteInKey(newKey: string): void {
    onClose();
    form.setValue('body', rewriteBody({ ...form.getValues(), originalKey }, newKey), { shouldDirty: true });
    form.setValue('originalKey', newKey, { shouldDirty: true });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={translate('editor.rewrite')}
      subtitle={translate('editor.rewrite.hint')}
      onClose={onClose}
    >
      <OptionGrid
        label={translate('sheet.key')}
        options={keys.map((key) => ({ value: key, label: key }))}
        value={originalKey}
        onChange={rewriteInKey}
      />
    </BottomSheet>
  );
}

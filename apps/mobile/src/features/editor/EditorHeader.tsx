import { areSheetsEqual } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type FieldErrors } from 'react-hook-form';

import type { OpenedDraft } from '../../data/drafts/open-draft.ts';
import type { EditedSong, SongForm, SongFormValues } from '../../data/drafts/song-form.ts';
import { useIsSongDeleted } from '../../data/songs/use-is-song-deleted.ts';
import { buildSongBandsQuery } from '../../data/suggestions/song-band-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongHref } from '../../navigation/routes.ts';
import { useReturnToSong } from '../../navigation/use-return-to-song.ts';
import { showToast } from '../../ui/feedback/toast.ts';
import { FormHeader } from '../../ui/forms/FormHeader.tsx';
import { useUnsavedChangesGuard } from '../../ui/overlay/use-unsaved-changes-guard.ts';
import { useGoBack } from '../../ui/screen/use-go-back.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';
import type { FixDelivery } from './suggestion/plan-fix.ts';
import { SendFixBottomSheet } from './suggestion/SendFixBottomSheet.tsx';
import { useSaveSong } from './use-save-song.ts';

interface EditorHeaderProps {
  form: SongForm;
  openedDraft: OpenedDraft;
  /** True where the screen has no title field to name the song. */
  showsSongTitle: boolean;
  /** Called before the editor closes, after a save or a confirmed discard. */
  onClose: () => void;
  onInvalid: (errors: FieldErrors<SongFormValues>) => void;
}

/** Saves, cancels and guards unsaved changes. It subscribes to the state of `form`, so that the editor need not. */
export function EditorHeader({
  form,
  openedDraft,
  showsSongTitle,
  onClose,
  onInvalid,
}: EditorHeaderProps): ReactElement {
  const { draft, origin, isFix = false } = openedDraft;
  const router = useRouter();
  const translate = useTranslate();
  const goBack = useGoBack(draft.base ? getSongHref(draft.songId) : '/');
  const returnToSong = useReturnToSong();
  const isSongDeleted = useIsSongDeleted(draft);
  const { data: songBands } = useDatabaseQuery({ ...buildSongBandsQuery(draft.songId), isPaused: !isFix });
  const canSendFix = isFix && songBands?.length !== 0;
  const [unsentFix, setUnsentFix] = useState<EditedSong>();
  const saveSong = useSaveSong(draft);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const songTitle = useWatch({ control: form.control, name: 'title' }).trim();
  const hasUnsavedChanges = isDirty || origin !== 'created';
  const allowNavigation = useUnsavedChangesGuard(hasUnsavedChanges, onClose);

  async function saveAndClose(editedSong: EditedSong, delivery?: FixDelivery): Promise<boolean> {
    const songId = await saveSong(editedSong, delivery);
    if (songId === undefined) return false;
    setUnsentFix(undefined);
    onClose();
    allowNavigation();
    if (draft.base) returnToSong(songId);
    else router.replace(getSongHref(songId));
    return true;
  }

  async function submitSong(editedSong: EditedSong): Promise<void> {
    if (!canSendFix) await saveAndClose(editedSong);
    else if (draft.base && areSheetsEqual(draft.base, editedSong))
      showToast(translate('suggestions.send.unchanged'));
    else setUnsentFix(editedSong);
  }

  function getSaveLabel(): string | undefined {
    if (canSendFix) return translate('suggestions.send');
    return isSongDeleted || isFix ? translate('editor.saveAsNew') : undefined;
  }

  const [submitForm] = useExclusiveAction(form.handleSubmit(submitSong, onInvalid));
  const ownSongTitle =
    showsSongTitle && songTitle ? songTitle : translate(draft.base ? 'editor.editSong' : 'editor.newSong');
  return (
    <>
      <FormHeader
        title={isFix ? translate('suggestions.suggest') : ownSongTitle}
        saveLabel={getSaveLabel()}
        isSaving={isSubmitting}
        onCancel={goBack}
        onSave={submitForm}
      />
      <SendFixBottomSheet
        isOpen={canSendFix && unsentFix !== undefined}
        bands={songBands ?? []}
        onSend={async (delivery) => unsentFix !== undefined && saveAndClose(unsentFix, delivery)}
        onClose={() => setUnsentFix(undefined)}
      />
    </>
  );
}

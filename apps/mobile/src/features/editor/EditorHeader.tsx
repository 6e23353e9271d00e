import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';

import type { OpenedDraft } from '../../data/drafts/open-draft.ts';
import type { EditedSong, SongForm, SongFormValues } from '../../data/drafts/song-form.ts';
import { useIsSongDeleted } from '../../data/songs/use-is-song-deleted.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongHref } from '../../navigation/routes.ts';
import { FormHeader } from '../../ui/forms/FormHeader.tsx';
import { useUnsavedChangesGuard } from '../../ui/overlay/use-unsaved-changes-guard.ts';
import { useGoBack } from '../../ui/screen/use-go-back.ts';
import { useExclusiveAction } from '../../ui/use-exclusive-action.ts';
import { useSaveSong } from './use-save-song.ts';

interface EditorHeaderProps {
  form: SongForm;
  openedDraft: OpenedDraft;
  /** Called before the editor closes, after a save or a confirmed discard. */
  onClose: () => void;
  onInvalid: (errors: FieldErrors<SongFormValues>) => void;
}

/** Saves, cancels and guards unsaved changes. It subscribes to the state of `form`, so that the editor need not. */
export function EditorHeader({ form, openedDraft, onClose, onInvalid }: EditorHeaderProps): ReactElement {
  const { draft, origin } = openedDraft;
  const router = useRouter();
  const translate = useTranslate();
  const goBack = useGoBack(draft.base ? getSongHref(draft.songId) : '/');
  const isSongDeleted = useIsSongDeleted(draft);
  const saveSong = useSaveSong(draft);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const hasUnsavedChanges = isDirty || origin !== 'created';
  const allowNavigation = useUnsavedChangesGuard(hasUnsavedChanges, onClose);

  async function saveAndClose(editedSong: EditedSong): Promise<void> {
    const songId = await saveSong(editedSong);
    if (songId === undefined) return;
    onClose();
    allowNavigation();
    if (draft.base) router.dismissTo(getSongHref(songId));
    else router.replace(getSongHref(songId));
  }

  const [submitForm] = useExclusiveAction(form.handleSubmit(saveAndClose, onInvalid));
  return (
    <FormHeader
      title={translate(draft.base ? 'editor.editSong' : 'editor.newSong')}
      saveLabel={isSongDeleted ? translate('editor.saveAsNew') : undefined}
      isSaving={isSubmitting}
      onCancel={goBack}
      onSave={submitForm}
    />
  );
}

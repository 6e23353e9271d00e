import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';

import { useServices } from '../../services/services-context.tsx';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard.ts';
import { useAccount } from '../account/account-context.ts';
import { useReportWriteFailure } from '../account/use-report-write-failure.ts';
import { useSong } from '../library/use-song.ts';
import { listChordsToReport } from '../monitoring/chord-reports.ts';
import type { OpenedDraft } from './open-draft.ts';
import { planSave } from './plan-save.ts';
import { songFormSchema, type EditedSong, type SongForm } from './song-form.ts';
import { useDraftAutosave } from './use-draft-autosave.ts';

interface SongEditorState extends ReturnType<typeof useDraftAutosave> {
  form: SongForm;
  /** Whether the edited song has been deleted since the form was opened. */
  isSongDeleted: boolean;
  /** Leads to the song sheet. After a failed write it tells the user, and the form and its draft stay. */
  saveSong: (editedSong: EditedSong) => Promise<void>;
}

export function useSongEditor(openedDraft: OpenedDraft): SongEditorState {
  const { draft, origin } = openedDraft;
  const router = useRouter();
  const { ids, monitoring } = useServices();
  const { database, sync, userId } = useAccount();
  const reportWriteFailure = useReportWriteFailure();
  const form = useForm({ resolver: zodResolver(songFormSchema), defaultValues: draft.values });
  const autosave = useDraftAutosave(form, openedDraft);
  const allowNavigation = useUnsavedChangesGuard(
    form.formState.isDirty || origin !== 'created',
    autosave.removeDraft,
  );
  const { data: song } = useSong(draft.songId);

  async function saveSong(editedSong: EditedSong): Promise<void> {
    let songId: string;
    try {
      const plan = await database.read((executor) => planSave(executor, { userId, ids }, draft, editedSong));
      await sync.commitMutations(plan.mutations);
      songId = plan.songId;
    } catch (error) {
      reportWriteFailure(error);
      return;
    }
    for (const token of listChordsToReport(editedSong.body, draft.base?.body)) {
      monitoring.reportUnrecognizedChord(token);
    }
    await autosave.removeDraft();
    allowNavigation();
    if (draft.base) router.dismissTo(`/songs/${songId}`);
    else router.replace(`/songs/${songId}`);
  }

  const isSongDeleted = draft.base !== null && song !== undefined && song?.deletedAt !== null;
  return { ...autosave, form, isSongDeleted, saveSong };
}

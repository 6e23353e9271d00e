import { useServices } from '../../services/services-context.tsx';
import { useAccount } from '../account/account-context.ts';
import { useReportWriteFailure } from '../account/use-report-write-failure.ts';
import { listChordsToReport } from '../monitoring/chord-reports.ts';
import type { EditorDraft } from './editor-draft.ts';
import { planSave } from './plan-save.ts';
import type { EditedSong } from './song-form.ts';

/**
 * Returns a function that saves the song of `draft` and resolves with its id. After a failed write it tells the user
 * and resolves with undefined.
 */
export function useSaveSong(draft: EditorDraft): (editedSong: EditedSong) => Promise<string | undefined> {
  const { ids, monitoring } = useServices();
  const { database, sync, userId } = useAccount();
  const reportWriteFailure = useReportWriteFailure();

  return async (editedSong) => {
    let songId: string;
    try {
      const plan = await database.read((executor) => planSave(executor, { userId, ids }, draft, editedSong));
      await sync.commitMutations(plan.mutations);
      songId = plan.songId;
    } catch (error) {
      reportWriteFailure(error);
      return undefined;
    }
    for (const token of listChordsToReport(editedSong.body, draft.base?.body)) {
      monitoring.reportUnrecognizedChord(token);
    }
    return songId;
  };
}

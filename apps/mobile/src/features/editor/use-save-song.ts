import { useAccount } from '../../data/account/account-context.ts';
import type { EditorDraft } from '../../data/drafts/editor-draft.ts';
import type { EditedSong } from '../../data/drafts/song-form.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useServices } from '../../services/services-context.tsx';
import { listChordsToReport } from './chord-reports.ts';
import { planSave } from './plan-save.ts';
import type { FixDelivery } from './suggestion/plan-fix.ts';

/**
 * Returns a function that saves the song of `draft` and resolves with its id. After a failed write it tells the user
 * and resolves with undefined.
 */
export function useSaveSong(
  draft: EditorDraft,
): (editedSong: EditedSong, delivery?: FixDelivery) => Promise<string | undefined> {
  const { ids, monitoring } = useServices();
  const { database, sync, userId } = useAccount();
  const writeSong = useDatabaseAction(
    async (editedSong: EditedSong, delivery?: FixDelivery): Promise<string | undefined> => {
      const plan = await database.read((executor) =>
        planSave(executor, { userId, ids }, draft, editedSong, delivery),
      );
      await sync.commitMutations(plan.mutations);
      return plan.songId;
    },
    undefined,
  );

  return async (editedSong, delivery) => {
    const songId = await writeSong(editedSong, delivery);
    if (songId === undefined) return undefined;
    for (const token of listChordsToReport(editedSong.body, draft.base?.body)) {
      monitoring.reportUnrecognizedChord(token);
    }
    return songId;
  };
}

import { LIMITS, type Attendance, type MutationInput, type PerformerEdit } from '@setlist/protocol';

import { useAccount } from '../../../data/account/account-context.ts';
import { readLastParts } from '../../../data/setlists/default-queries.ts';
import { buildAdditionEdit, type PerformerDetail } from '../../../data/setlists/lineup.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showErrorToast, showUndoToast } from '../../../ui/feedback/toast.ts';
import type { PerformerFields } from './performer-form.ts';

export interface LineupActions {
  /** Each member gets the part that they last had in this band. */
  addMembers: (userIds: readonly string[]) => Promise<boolean>;
  /** Adds a guest when `performer` is undefined. Otherwise it sends only the fields that differ. */
  savePerformer: (performer: PerformerDetail | undefined, fields: PerformerFields) => Promise<boolean>;
  removePerformer: (performer: PerformerDetail) => Promise<void>;
  setAttendance: (performerId: string, attendance: Attendance) => Promise<boolean>;
}

export function useLineupActions({ id: setlistId, bandId, lineup }: SetlistDetail): LineupActions {
  const { database } = useAccount();
  const { ids } = useServices();
  const translate = useTranslate();
  const commitMutations = useCommitMutations();

  const buildUpdate = (edits: PerformerEdit[]): MutationInput => ({ name: 'updateLineup', setlistId, edits });
  const buildAnswer = (performerId: string, attendance: Attendance): MutationInput => ({
    name: 'setAttendance',
    setlistId,
    performerId,
    attendance,
  });

  function checkPerformerLimit(addedCount: number): boolean {
    const limit = LIMITS.performersPerSetlist;
    const hasRoom = lineup.length + addedCount <= limit;
    if (!hasRoom) showErrorToast(translate('lineup.limit', { limit }));
    return hasRoom;
  }

  async function addMembers(userIds: readonly string[]): Promise<boolean> {
    if (bandId === null || !checkPerformerLimit(userIds.length)) return false;
    const lastParts = await database.read((executor) => readLastParts(executor, bandId));
    const edits = userIds.map((id) =>
      buildAdditionEdit({ id, guestName: null, part: lastParts.get(id) ?? null }),
    );
    return commitMutations(buildUpdate(edits));
  }

  const savePerformer: LineupActions['savePerformer'] = async (
    performer,
    { guestName, part, attendance },
  ) => {
    if (!performer && !checkPerformerLimit(1)) return false;
    const id = performer?.id ?? ids.createId();
    const edit: PerformerEdit = performer ? { id } : { id, isListed: true };
    if (guestName !== null && guestName !== performer?.guestName) edit.guestName = guestName;
    if (part !== performer?.part) edit.part = part;
    const isAnswerChanged = attendance !== (performer?.attendance ?? 'pending');
    return commitMutations(buildUpdate([edit]), ...(isAnswerChanged ? [buildAnswer(id, attendance)] : []));
  };

  async function removePerformer(performer: PerformerDetail): Promise<void> {
    if (!(await commitMutations(buildUpdate([{ id: performer.id, isListed: false }])))) return;
    showUndoToast(
      translate('lineup.removed', { name: performer.name ?? translate('lineup.formerMember') }),
      () => commitMutations(buildUpdate([buildAdditionEdit(performer)])),
    );
  }

  return {
    addMembers: useDatabaseAction(addMembers, false),
    savePerformer,
    removePerformer,
    setAttendance: (performerId, attendance) => commitMutations(buildAnswer(performerId, attendance)),
  };
}

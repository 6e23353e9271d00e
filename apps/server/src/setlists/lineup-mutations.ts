import { createPerformer, LIMITS, type MutationOf, type Performer } from '@setlist/protocol';

import { findMemberIds, isFormerMember } from '../bands/membership-queries.ts';
import { MutationRejection, type MutationContext } from '../sync/mutation-context.ts';
import { buildRevision } from '../sync/revision.ts';
import { requireEditableSetlist } from './setlist-mutations.ts';
import { saveSetlist, type SetlistRow } from './setlist-queries.ts';

// Each field of a performer, and whether they are listed, takes its latest edit. The values of unlisted performers
// are kept too, so the result does not depend on the order in which edits and answers arrive.

const MAX_UNLISTED_PERFORMER_COUNT = 100;

type PerformerState = Performer & { isListed: boolean };
type PerformerWrite = Partial<PerformerState> & { id: string };

async function writePerformers(
  context: MutationContext,
  stored: SetlistRow,
  writes: PerformerWrite[],
  editedAt: number,
): Promise<void> {
  const statesById = new Map<string, PerformerState>();
  for (const performer of stored.lineup) statesById.set(performer.id, { ...performer, isListed: true });
  for (const performer of stored.unlistedPerformers)
    statesById.set(performer.id, { ...performer, isListed: false });
  const timesById = new Map(Object.entries(stored.fieldTimesByPerformerId));

  for (const { id, ...fields } of writes) {
    const state = statesById.get(id) ?? { ...createPerformer(id), isListed: false };
    const times = timesById.get(id) ?? {};
    const latestFields = Object.entries(fields).filter(([name]) => editedAt >= (times[name] ?? 0));
    const editedState = { ...state, ...Object.fromEntries(latestFields) };
    // A performer who is added or removed goes to the end of their list.
    if (editedState.isListed !== state.isListed) statesById.delete(id);
    statesById.set(id, editedState);
    timesById.set(id, { ...times, ...Object.fromEntries(latestFields.map(([name]) => [name, editedAt])) });
  }

  const listPerformers = (expectedIsListed: boolean): Performer[] =>
    [...statesById.values()].flatMap(({ isListed, ...performer }) =>
      isListed === expectedIsListed ? [performer] : [],
    );
  const lineup = listPerformers(true);
  if (lineup.length > LIMITS.performersPerSetlist) throw new MutationRejection('limitExceeded');
  const unlistedPerformers = listPerformers(false).slice(-MAX_UNLISTED_PERFORMER_COUNT);
  const keptTimes = [...lineup, ...unlistedPerformers].map(
    ({ id }) => [id, timesById.get(id) ?? {}] as const,
  );
  await saveSetlist(context.transaction, {
    ...stored,
    ...buildRevision(context.now, stored),
    lineup,
    unlistedPerformers,
    fieldTimesByPerformerId: Object.fromEntries(keptTimes),
  });
}

export async function updateLineup(
  context: MutationContext,
  mutation: MutationOf<'updateLineup'>,
): Promise<void> {
  const stored = await requireEditableSetlist(context, mutation.setlistId);
  await writePerformers(context, stored, mutation.edits, mutation.createdAt);
}

/** A former member counts, since their answer returns with them if they join again. */
async function isOtherMember(
  { transaction, userId }: MutationContext,
  bandId: string,
  performerId: string,
): Promise<boolean> {
  if (performerId === userId) return false;
  const memberIds = await findMemberIds(transaction, bandId);
  return memberIds.includes(performerId) || isFormerMember(transaction, { bandId, userId: performerId });
}

/** A member answers only for themselves. A guest has no account, so any member records their answer. */
export async function setAttendance(
  context: MutationContext,
  { setlistId, performerId, attendance, createdAt }: MutationOf<'setAttendance'>,
): Promise<void> {
  const stored = await requireEditableSetlist(context, setlistId);
  if (stored.bandId && (await isOtherMember(context, stored.bandId, performerId)))
    throw new MutationRejection('forbidden');
  await writePerformers(context, stored, [{ id: performerId, attendance }], createdAt);
}

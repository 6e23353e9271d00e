import {
  applyChanges,
  buildDocumentId,
  canRemoveMember,
  reduceBand,
  type MutationOf,
} from '@setlist/protocol';

import { generateCode } from '../auth/secrets.ts';
import { findRestoreTime, saveMembershipChange } from '../restore/restore-queries.ts';
import { mergeChanges } from '../sync/field-merge.ts';
import {
  MutationRejection,
  reduceRow,
  requireOwnership,
  type MutationContext,
} from '../sync/mutation-context.ts';
import { claimQuota } from '../sync/quotas/quotas.ts';
import { findBand, findBandOfMember, insertBand, saveRoleChanges, touchBand } from './band-queries.ts';
import { hasJoinedAfter, saveShareLinkConsent } from './membership-queries.ts';
import {
  destroyBand,
  endMembership,
  requireBandPermission,
  requireMembership,
  startMembership,
} from './membership.ts';
import { getStoredRole } from './role-changes.ts';

export async function createBand(
  context: MutationContext,
  mutation: MutationOf<'createBand'>,
): Promise<void> {
  const stored = await findBand(context.transaction, mutation.bandId);
  if (stored) {
    await requireOwnership(context, buildDocumentId('band', stored.id), stored);
    return;
  }
  await claimQuota(context, 'bandsPerUser');
  const { members, ...band } = reduceRow(context, reduceBand, undefined, mutation);
  await insertBand(context.transaction, { ...band, inviteCode: generateCode() });
  // A replay after a restore from backup must not count as a join that follows the founder's departure.
  await startMembership({ ...context, now: mutation.createdAt }, band.id);
}

export async function updateBand(
  context: MutationContext,
  mutation: MutationOf<'updateBand'>,
): Promise<void> {
  const band = await requireBandPermission(context, mutation.bandId, 'renameBand');
  const { changes, fieldTimes } = mergeChanges(band, mutation);
  const { name } = applyChanges(band, changes);
  await touchBand(context.transaction, band.id, context.now, { name, fieldTimes });
}

export async function deleteBand(
  context: MutationContext,
  { bandId }: MutationOf<'deleteBand'>,
): Promise<void> {
  await requireBandPermission(context, bandId, 'deleteBand');
  await destroyBand(context, bandId);
}

/** Does nothing if the user joined again while this mutation waited in an outbox. */
export async function leaveBand(
  context: MutationContext,
  { bandId, createdAt }: MutationOf<'leaveBand'>,
): Promise<void> {
  const band = await requireBandPermission(context, bandId, 'leaveBand');
  const { transaction, userId } = context;
  if (await hasJoinedAfter(transaction, { bandId, userId }, createdAt)) return;
  await endMembership(context, band, userId);
}

/** Also replaces the invite code, so that the removed member cannot join again with it. */
export async function removeBandMember(
  context: MutationContext,
  { bandId, userId, createdAt }: MutationOf<'removeBandMember'>,
): Promise<void> {
  const band = await requireBandPermission(context, bandId, 'removeMember');
  if (!canRemoveMember(getStoredRole(band, context.userId), getStoredRole(band, userId)))
    throw new MutationRejection('forbidden');
  await touchBand(context.transaction, bandId, context.now, { inviteCode: generateCode() });
  if (await findBandOfMember(context.transaction, bandId, userId))
    return endMembership(context, band, userId);
  // After a restore from backup, the receipt of the join may arrive later than the removal.
  if ((await findRestoreTime(context.transaction)) > 0) {
    await saveMembershipChange(context.transaction, {
      bandId,
      userId,
      isMember: false,
      changedAt: createdAt,
    });
  }
}

/** The latest change of a member's role wins, so one that was made before they left does not outlast a new join. */
export async function setMemberRole(
  context: MutationContext,
  { bandId, userId, role, createdAt }: MutationOf<'setMemberRole'>,
): Promise<void> {
  const band = await requireBandPermission(context, bandId, 'nameAdmins');
  if (getStoredRole(band, userId) === 'owner') throw new MutationRejection('forbidden');
  if (!(await findBandOfMember(context.transaction, bandId, userId))) throw new MutationRejection('noAccess');
  await saveRoleChanges(
    context.transaction,
    bandId,
    { [userId]: { role, changedAt: createdAt } },
    context.now,
  );
}

/** The member's latest answer wins. */
export async function setShareLinkConsent(
  context: MutationContext,
  { bandId, allowsShareLinks, createdAt }: MutationOf<'setShareLinkConsent'>,
): Promise<void> {
  const { transaction, userId, now } = context;
  await requireMembership(context, bandId);
  // A consent from before a restore may have been withdrawn since, on a phone that never replays the withdrawal.
  if (allowsShareLinks && createdAt < (await findRestoreTime(transaction))) return;
  await saveShareLinkConsent(transaction, { bandId, userId }, { allowsShareLinks, answeredAt: createdAt });
  await touchBand(transaction, bandId, now);
}

import { buildDocumentId, hasBandPermission, type BandPermission } from '@setlist/protocol';

import { ApiError } from '../http/errors.ts';
import { saveMembershipChange } from '../restore/restore-queries.ts';
import { deleteShareLinksOfMember } from '../setlists/share-link-queries.ts';
import { lockBandsOfUser } from '../sync/locks/lock-queries.ts';
import { MutationRejection } from '../sync/mutation-context.ts';
import type { WriteContext } from '../sync/user-transaction.ts';
import { deleteBandRow, findBandOfMember, saveRoleChanges, touchBand, type BandRow } from './band-queries.ts';
import { archiveMembership, insertMembership, saveRejoinTime } from './membership-queries.ts';
import { deleteVotesOfMember } from './repertoire-queries.ts';
import { getStoredRole } from './role-changes.ts';
import { findFormerMembersWithShares } from './sharing-queries.ts';
import { recordBandAccessChange } from './sharing.ts';

/** Like `requireBandPermission`, for a route: it locks the band, and throws an `ApiError`. */
export async function lockBandWithPermission(
  { transaction, userId }: WriteContext,
  bandId: string,
  permission: BandPermission,
): Promise<BandRow> {
  await lockBandsOfUser(transaction, userId, [bandId]);
  const band = await findBandOfMember(transaction, bandId, userId);
  if (!band) throw new ApiError('notFound', 'bandId is not a band of this user');
  if (!hasBandPermission(getStoredRole(band, userId), permission))
    throw new ApiError('forbidden', `the user's role lacks the permission ${permission}`);
  return band;
}

// Every function below requires that the transaction has locked the band's row.

/** Returns the band, or rejects the mutation unless the user is a member of it. */
export async function requireMembership(context: WriteContext, bandId: string): Promise<BandRow> {
  const band = await findBandOfMember(context.transaction, bandId, context.userId);
  if (!band) throw new MutationRejection('noAccess');
  return band;
}

/** Returns the band, or rejects the mutation unless the user is a member whose role has `permission`. */
export async function requireBandPermission(
  context: WriteContext,
  bandId: string,
  permission: BandPermission,
): Promise<BandRow> {
  const band = await requireMembership(context, bandId);
  if (!hasBandPermission(getStoredRole(band, context.userId), permission))
    throw new MutationRejection('forbidden');
  return band;
}

/** Marks the profile of `userId` as changed if its `formerBandShares` lists the band at this point. */
async function recordFormerShareChange(context: WriteContext, bandId: string, userId: string): Promise<void> {
  const formerMemberIds = await findFormerMembersWithShares(context.transaction, bandId);
  if (formerMemberIds.includes(userId)) context.changeSet.staleProfileIds.add(userId);
}

export async function startMembership(context: WriteContext, bandId: string): Promise<void> {
  const { transaction, userId, now } = context;
  await recordFormerShareChange(context, bandId, userId);
  await insertMembership(transaction, { bandId, userId, joinedAt: now });
  await saveMembershipChange(transaction, { bandId, userId, isMember: true, changedAt: now });
  await touchBand(transaction, bandId, now);
  await recordBandAccessChange(context, bandId);
}

/** Records that a member entered the invite code again, which cancels a leaveBand that is still in an outbox. */
export async function renewMembership(context: WriteContext, bandId: string): Promise<void> {
  const { transaction, userId, now, changeSet } = context;
  await saveRejoinTime(transaction, { bandId, userId }, now);
  await saveMembershipChange(transaction, { bandId, userId, isMember: true, changedAt: now });
  await touchBand(transaction, bandId, now);
  changeSet.documentIds.add(buildDocumentId('band', bandId));
}

/** Removes `userId`, their role, their votes and their share links from `band`. The songs that they shared stay readable. */
export async function endMembership(context: WriteContext, band: BandRow, userId: string): Promise<void> {
  const { transaction, now } = context;
  await recordBandAccessChange(context, band.id);
  await deleteVotesOfMember(transaction, band.id, userId, now);
  await deleteShareLinksOfMember(transaction, { bandId: band.id, userId }, now);
  await archiveMembership(transaction, { bandId: band.id, userId, bandName: band.name });
  await saveMembershipChange(transaction, { bandId: band.id, userId, isMember: false, changedAt: now });
  await saveRoleChanges(transaction, band.id, { [userId]: { role: 'member', changedAt: now } }, now);
  await recordFormerShareChange(context, band.id, userId);
}

/** Deletes the band with its memberships, entries, votes and setlists. Songs stay with their owners. */
export async function destroyBand(context: WriteContext, bandId: string): Promise<void> {
  await recordBandAccessChange(context, bandId);
  for (const userId of await findFormerMembersWithShares(context.transaction, bandId)) {
    context.changeSet.staleProfileIds.add(userId);
  }
  await deleteBandRow(context.transaction, bandId);
}

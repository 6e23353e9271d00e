import { areValuesEqual } from '@setlist/protocol';

import { findBand, touchBand, type BandRow } from '../bands/band-queries.ts';
import { findMemberIds } from '../bands/membership-queries.ts';
import { findLatestOwnerId, mergeRoleChanges, type RoleChanges } from '../bands/role-changes.ts';
import type { Executor } from '../database/database.ts';
import type { WriteContext } from '../sync/user-transaction.ts';

/** Merges the role changes of a receipt, and returns the band with its owner after them. */
export async function restoreRoles(
  { transaction, now }: WriteContext,
  band: BandRow,
  received: RoleChanges,
): Promise<BandRow> {
  const stored = (await findBand(transaction, band.id)) ?? band;
  const roleChanges = mergeRoleChanges(stored.roleChanges, received);
  const latestOwnerId = findLatestOwnerId(roleChanges);
  // An owner whose account is newer than the backup takes over when their own phone sends its receipt.
  const memberIds = await findMemberIds(transaction, band.id);
  const ownerId = memberIds.find((userId) => userId === latestOwnerId) ?? stored.ownerId;
  if (ownerId === stored.ownerId && areValuesEqual(roleChanges, stored.roleChanges)) return stored;
  await touchBand(transaction, band.id, now, { ownerId, roleChanges });
  return { ...stored, ownerId, roleChanges };
}

/**
 * Keeps a band that was transferred after the backup from being deleted with the account of its former owner.
 * Another member owns it until a receipt names the real owner.
 */
export async function assignInterimOwner(
  executor: Executor,
  bandId: string,
  deletedUserIds: string[],
  now: number,
): Promise<void> {
  const band = await findBand(executor, bandId);
  if (!band || !deletedUserIds.includes(band.ownerId)) return;
  const memberIds = await findMemberIds(executor, bandId);
  const [ownerId] = memberIds.filter((userId) => !deletedUserIds.includes(userId)).sort();
  if (ownerId) await touchBand(executor, bandId, now, { ownerId });
}

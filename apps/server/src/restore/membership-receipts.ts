import { timingSafeEqual } from 'node:crypto';

import type { DocumentOf, SyncDocument } from '@setlist/protocol';
import { partition } from 'es-toolkit/array';

import { findUser } from '../account/account-queries.ts';
import { computeKeyedHash } from '../auth/secrets.ts';
import { findBand, loadBandsWithRoleChanges, touchBand, type BandRow } from '../bands/band-queries.ts';
import { findMemberIds, saveRejoinTime } from '../bands/membership-queries.ts';
import { endMembership, startMembership } from '../bands/membership.ts';
import type { RoleChanges } from '../bands/role-changes.ts';
import type { Executor } from '../database/database.ts';
import { lockBands } from '../sync/locks/lock-queries.ts';
import { buildAccessRejection, MutationRejection, type MutationContext } from '../sync/mutation-context.ts';
import { findMembershipChanges, saveMembershipChange, type MembershipChange } from './restore-queries.ts';
import { restoreRoles } from './restore-roles.ts';

// Joining and transferring are not mutations, and the phone that removed a member may be the last to return after a
// restore from backup. So every member's phone holds the band's changes of membership and role, signed, and any of
// them can restore those.

type ReceiptEntry = [userId: string, isMember: boolean, changedAt: number];

interface Receipt {
  changes: MembershipChange[];
  roleChanges: RoleChanges;
}

const SEPARATOR = '.';

function signEntries(authSecret: string, bandId: string, entriesJson: string): string {
  return entriesJson + SEPARATOR + computeKeyedHash(authSecret, ['membershipReceipt', bandId, entriesJson]);
}

/** Returns undefined unless this server signed `receipt` for `bandId`. */
function readReceipt(authSecret: string, bandId: string, receipt: string): Receipt | undefined {
  const [entriesJson = ''] = receipt.split(SEPARATOR, 1);
  const [received, expected] = [
    Buffer.from(receipt),
    Buffer.from(signEntries(authSecret, bandId, entriesJson)),
  ];
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) return undefined;
  const [entries, roleChanges]: [ReceiptEntry[], RoleChanges] = JSON.parse(entriesJson);
  const changes = entries.map(([userId, isMember, changedAt]) => ({ bandId, userId, isMember, changedAt }));
  return { changes, roleChanges };
}

export async function loadBandsWithReceipts(
  executor: Executor,
  bandIds: string[],
  authSecret: string,
): Promise<SyncDocument[]> {
  const changes = await findMembershipChanges(executor, bandIds);
  return (await loadBandsWithRoleChanges(executor, bandIds)).map(({ document, roleChanges }) => {
    const { id } = document.content;
    const entries = changes
      .filter(({ bandId }) => bandId === id)
      .map(({ userId, isMember, changedAt }): ReceiptEntry => [userId, isMember, changedAt]);
    const membershipReceipt = signEntries(authSecret, id, JSON.stringify([entries, roleChanges]));
    return { ...document, content: { ...document.content, membershipReceipt } };
  });
}

/** Starts or ends a membership at the time of `change`. Returns false if it needs neither. */
async function applyChange(
  context: MutationContext,
  band: BandRow,
  change: MembershipChange,
): Promise<boolean> {
  const { userId, isMember, changedAt } = change;
  const memberIds = await findMemberIds(context.transaction, band.id);
  if (userId === band.ownerId || isMember === memberIds.includes(userId)) return false;
  // An account that was created after the backup joins when it has signed in again and sends its own receipt.
  if (!(await findUser(context.transaction, userId))) return false;
  if (isMember) await startMembership({ ...context, userId, now: changedAt }, band.id);
  else await endMembership({ ...context, now: changedAt }, band, userId);
  return true;
}

async function mergeChanges(
  context: MutationContext,
  band: BandRow,
  receivedChanges: MembershipChange[],
): Promise<void> {
  const { transaction, now } = context;
  const storedChanges = await findMembershipChanges(transaction, [band.id]);
  for (const received of receivedChanges) {
    const stored = storedChanges.find(({ userId }) => userId === received.userId);
    const latest = stored && stored.changedAt >= received.changedAt ? stored : received;
    if ((await applyChange(context, band, latest)) || latest === stored) continue;
    if (latest.isMember) await saveRejoinTime(transaction, latest, latest.changedAt);
    await saveMembershipChange(transaction, latest);
    await touchBand(transaction, band.id, now);
  }
}

/** Merges the receipt of a phone's copy of a band: for each user, the later change wins. */
export async function restoreMemberships(
  context: MutationContext,
  { documentId, content }: DocumentOf<'band'>,
): Promise<void> {
  const { transaction, authSecret } = context;
  const receipt = readReceipt(authSecret, content.id, content.membershipReceipt ?? '');
  if (!receipt) throw await buildAccessRejection(context, documentId);
  if (!(await findBand(transaction, content.id))) throw new MutationRejection('noAccess');
  const [band] = await lockBands(transaction, [content.id]);
  if (!band) throw new MutationRejection('noAccess');

  // A new owner must have joined before the transfer, and the former one can leave only after it.
  const [joins, departures] = partition(receipt.changes, ({ isMember }) => isMember);
  await mergeChanges(context, band, joins);
  await mergeChanges(context, await restoreRoles(context, band, receipt.roleChanges), departures);
}

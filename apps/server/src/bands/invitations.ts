import { buildDocumentId, LIMITS, type Invite, type JoinBandResult } from '@setlist/protocol';
import { eq } from 'drizzle-orm';

import { generateCode } from '../auth/secrets.ts';
import type { Executor } from '../database/database.ts';
import { bands } from '../database/schema.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { lockBandByInviteCode } from '../sync/locks/lock-queries.ts';
import { runUserTransaction } from '../sync/user-transaction.ts';
import { touchBand } from './band-queries.ts';
import { countBandsOfMember, findMemberIds } from './membership-queries.ts';
import { lockBandWithPermission, renewMembership, startMembership } from './membership.ts';

export async function findBandByInviteCode(
  executor: Executor,
  inviteCode: string,
): Promise<{ id: string; name: string; inviteCode: string } | undefined> {
  const [band] = await executor
    .select({ id: bands.id, name: bands.name, inviteCode: bands.inviteCode })
    .from(bands)
    .where(eq(bands.inviteCode, inviteCode));
  return band;
}

export async function readInvite(executor: Executor, userId: string, inviteCode: string): Promise<Invite> {
  const band = await findBandByInviteCode(executor, inviteCode);
  if (!band) throw new ApiError('invalidInviteCode', 'Invalid code');
  const memberIds = await findMemberIds(executor, band.id);
  const isFull = memberIds.length >= LIMITS.membersPerBand && !memberIds.includes(userId);
  return { bandName: band.name, memberCount: memberIds.length, isFull };
}

export function joinBand(services: Services, userId: string, inviteCode: string): Promise<JoinBandResult> {
  return runUserTransaction(services, userId, async (context) => {
    const band = await lockBandByInviteCode(context.transaction, inviteCode);
    if (!band) throw new ApiError('invalidInviteCode', 'Invalid code');

    const memberIds = await findMemberIds(context.transaction, band.id);
    if (memberIds.includes(userId)) {
      await renewMembership(context, band.id);
      return { bandId: band.id, wasMember: true };
    }
    if (memberIds.length >= LIMITS.membersPerBand) {
      throw new ApiError('bandFull', `a band has at most ${LIMITS.membersPerBand} members`);
    }
    if ((await countBandsOfMember(context.transaction, userId)) >= LIMITS.bandsPerUser) {
      throw new ApiError('limitExceeded', `a user is a member of at most ${LIMITS.bandsPerUser} bands`);
    }
    await startMembership(context, band.id);
    return { bandId: band.id, wasMember: false };
  });
}

export function regenerateInviteCode(services: Services, userId: string, bandId: string): Promise<string> {
  return runUserTransaction(services, userId, async (context) => {
    const { transaction, now, changeSet } = context;
    await lockBandWithPermission(context, bandId, 'replaceInviteCode');
    const inviteCode = generateCode();
    await touchBand(transaction, bandId, now, { inviteCode });
    changeSet.documentIds.add(buildDocumentId('band', bandId));
    return inviteCode;
  });
}

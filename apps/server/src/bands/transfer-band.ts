import { buildDocumentId, type BandTransferRequest } from '@setlist/protocol';

import { ApiError } from '../http/errors.ts';
import type { WriteServices } from '../services.ts';
import { runUserTransaction } from '../sync/user-transaction.ts';
import { findBandOfMember, touchBand } from './band-queries.ts';
import { lockBandWithPermission } from './membership.ts';

/** Makes the member `ownerId` the band's owner, and `userId` an admin. It is no mutation: a band has one owner at a time. */
export function transferBand(
  services: WriteServices,
  userId: string,
  { bandId, ownerId }: BandTransferRequest,
): Promise<void> {
  return runUserTransaction(services, userId, async (context) => {
    const { transaction, now, changeSet } = context;
    const band = await lockBandWithPermission(context, bandId, 'transferBand');
    if (ownerId === userId || !(await findBandOfMember(transaction, bandId, ownerId)))
      throw new ApiError('notFound', 'ownerId is not another member of the band');

    const changedAt = Math.max(now, ...Object.values(band.roleChanges).map((change) => change.changedAt + 1));
    await touchBand(transaction, bandId, now, {
      ownerId,
      roleChanges: {
        ...band.roleChanges,
        [userId]: { role: 'admin', changedAt },
        [ownerId]: { role: 'owner', changedAt },
      },
    });
    changeSet.documentIds.add(buildDocumentId('band', bandId));
  });
}

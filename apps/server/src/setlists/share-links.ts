import {
  buildDocumentId,
  getLiveShareLink,
  type ShareLink,
  type ShareLinkRevocation,
} from '@setlist/protocol';

import { generateShareToken } from '../auth/secrets.ts';
import { ApiError } from '../http/errors.ts';
import type { WriteServices } from '../services.ts';
import { findReadableIds } from '../sync/access-queries.ts';
import { lockBandsOfUser } from '../sync/locks/lock-queries.ts';
import { buildRevision } from '../sync/revision.ts';
import { runUserTransaction, type WriteContext } from '../sync/user-transaction.ts';
import { findSetlist, findSetlistBandId, saveSetlist, type SetlistRow } from './setlist-queries.ts';

// These are no mutations: the server generates the token, and a revocation must not wait unnoticed in an outbox.

/** Locks the setlist's band, if it has one. Throws `notFound` unless the user can read the setlist. */
async function lockSetlist({ transaction, userId }: WriteContext, setlistId: string): Promise<SetlistRow> {
  const bandId = await findSetlistBandId(transaction, setlistId);
  await lockBandsOfUser(transaction, userId, bandId ? [bandId] : []);
  const readableIds = await findReadableIds(transaction, userId, [buildDocumentId('setlist', setlistId)]);
  const setlist = await findSetlist(transaction, setlistId);
  if (readableIds.length === 0 || setlist?.deletedAt !== null || setlist.bandId !== bandId)
    throw new ApiError('notFound', 'setlistId is not a setlist of this user');
  return setlist;
}

async function saveShareLink(
  { transaction, now, changeSet }: WriteContext,
  setlist: SetlistRow,
  shareLink: ShareLink | null,
): Promise<void> {
  await saveSetlist(transaction, { ...setlist, shareLink, ...buildRevision(now, setlist) });
  changeSet.documentIds.add(buildDocumentId('setlist', setlist.id));
}

/** Returns the setlist's live link if it has one, so that a retry or a bandmate's request creates no second link. */
export function createShareLink(
  services: WriteServices,
  userId: string,
  setlistId: string,
): Promise<ShareLink> {
  return runUserTransaction(services, userId, async (context) => {
    const setlist = await lockSetlist(context, setlistId);
    const liveLink = getLiveShareLink(setlist, context.now);
    if (liveLink) return liveLink;

    const shareLink = { token: generateShareToken(), createdBy: userId, createdAt: context.now };
    await saveShareLink(context, setlist, shareLink);
    return shareLink;
  });
}

/** Does nothing if the link with `token` has ended already, so that a late request spares the link that followed it. */
export function revokeShareLink(
  services: WriteServices,
  userId: string,
  { setlistId, token }: ShareLinkRevocation,
): Promise<void> {
  return runUserTransaction(services, userId, async (context) => {
    const setlist = await lockSetlist(context, setlistId);
    if (setlist.shareLink?.token === token) await saveShareLink(context, setlist, null);
  });
}

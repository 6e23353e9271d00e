import {
  applyChanges,
  buildDocumentId,
  type MutationOf,
  type Profile,
  type ProfileFields,
} from '@setlist/protocol';

import { touchBandsOfMember } from '../bands/band-queries.ts';
import { mergeChanges } from '../sync/field-merge.ts';
import type { MutationContext } from '../sync/mutation-context.ts';
import { buildRevision, buildUploadRevision, isUploadNewer, type Upload } from '../sync/revision.ts';
import { saveProfile } from './account-queries.ts';
import { requireUser } from './current-user.ts';

function pickProfileFields({ displayName, locale, theme, preferFlats }: ProfileFields): ProfileFields {
  return { displayName, locale, theme, preferFlats };
}

/** A band document holds the display names of its members. */
async function recordDisplayNameChange({
  transaction,
  userId,
  now,
  changeSet,
}: MutationContext): Promise<void> {
  for (const bandId of await touchBandsOfMember(transaction, userId, now)) {
    changeSet.documentIds.add(buildDocumentId('band', bandId));
  }
}

export async function updateProfile(
  context: MutationContext,
  mutation: MutationOf<'updateProfile'>,
): Promise<void> {
  const { transaction, userId, now } = context;
  const user = await requireUser(transaction, userId);
  const { changes, fieldTimes } = mergeChanges(user, mutation);
  const fields = applyChanges(pickProfileFields(user), changes);
  await saveProfile(transaction, userId, { ...fields, fieldTimes, ...buildRevision(now, user) });
  if (fields.displayName !== user.displayName) await recordDisplayNameChange(context);
}

export async function uploadProfile(context: MutationContext, upload: Upload<Profile>): Promise<void> {
  const { transaction, userId, now } = context;
  const user = await requireUser(transaction, userId);
  if (!isUploadNewer(upload, user)) return;

  const fields = pickProfileFields(upload.content);
  await saveProfile(transaction, userId, { ...fields, ...buildUploadRevision(upload, now, user) });
  if (fields.displayName !== user.displayName) await recordDisplayNameChange(context);
}

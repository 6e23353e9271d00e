import {
  deriveDocumentId,
  documentSchema,
  getDocumentKey,
  isOwnDocument,
  type DocumentKind,
  type DocumentOf,
  type MutationOf,
} from '@setlist/protocol';
import { isPlainObject, mapValues, omit } from 'es-toolkit';

import { findUpload, saveUpload } from '../restore/restore-queries.ts';
import { KIND_HANDLERS } from './document-kinds.ts';
import { buildAccessRejection, MutationRejection, type MutationContext } from './mutation-context.ts';

/** Stores a phone's copy of an own document, or of a band's memberships, that the server lost in a restore from backup. */
export async function uploadDocument<Kind extends DocumentKind>(
  context: MutationContext,
  { document }: { document: DocumentOf<Kind> },
): Promise<void> {
  const { documentId, kind, content } = document;
  if (documentId !== deriveDocumentId(kind, content)) throw new MutationRejection('invalid');
  const { load, upload } = KIND_HANDLERS[kind];
  // The signature of its receipt authorizes a band.
  if (upload && kind === 'band') return upload(context, document);
  const { transaction, userId, authSecret } = context;
  if (!upload || !isOwnDocument(document, userId)) throw await buildAccessRejection(context, documentId);
  // `updatedAt` cannot order the copies of two histories. The mutations that made this one are replayed instead.
  const earlierUpload = await findUpload(context, documentId);
  const isOfOtherHistory = earlierUpload && earlierUpload.restoredAt !== (document.restoredAt ?? 0);
  // A song's handler compares the content, and keeps a sheet that loses.
  if (isOfOtherHistory && kind !== 'song') return;
  await upload(context, document);

  const [stored] = await load(transaction, [getDocumentKey(documentId)], userId, authSecret);
  const isStoredCopy = stored !== undefined && stored.updatedAt <= document.updatedAt;
  if (isStoredCopy) await saveUpload(context, document);
}

/** Returns `sent` with each property that only `stored` has, at any depth. Array elements are paired by `id`. */
function addMissingProperties(sent: unknown, stored: unknown): unknown {
  if (Array.isArray(sent) && Array.isArray(stored)) {
    const storedById = new Map(stored.filter(isPlainObject).map((element) => [element.id, element]));
    return sent.map((element) => addMissingProperties(element, storedById.get(element.id)));
  }
  if (!isPlainObject(sent) || !isPlainObject(stored)) return sent;
  return { ...stored, ...mapValues(sent, (value, name) => addMissingProperties(value, stored[name])) };
}

/**
 * Returns `upload` with the stored value of each field that `input`, its unparsed form, lacks. An older app drops the
 * fields that it does not know, and their defaults would erase what the server has. Only such an app omits a
 * top-level field, so the optional fields that a current app omits from a setlist item stay absent.
 */
export async function keepUnknownFields(
  { transaction, userId, authSecret }: Pick<MutationContext, 'transaction' | 'userId' | 'authSecret'>,
  upload: MutationOf<'uploadDocument'>,
  input: Record<string, unknown>,
): Promise<MutationOf<'uploadDocument'>> {
  const { documentId, kind, content } = upload.document;
  const sentContent = (input.document as { content: object }).content;
  const missingNames = Object.keys(content).filter((name) => !(name in sentContent));
  if (missingNames.length === 0 || documentId !== deriveDocumentId(kind, content)) return upload;

  const [stored] = await KIND_HANDLERS[kind].load(
    transaction,
    [getDocumentKey(documentId)],
    userId,
    authSecret,
  );
  if (!stored || !isOwnDocument(stored, userId)) return upload;
  const mergedContent = addMissingProperties(
    omit<Record<string, unknown>, string>(content, missingNames),
    stored.content,
  );
  return { ...upload, document: documentSchema.parse({ ...upload.document, content: mergedContent }) };
}

import { deriveDocumentId, isOwnDocument, type DocumentKind, type DocumentOf } from '@setlist/protocol';

import { KIND_HANDLERS } from './document-kinds.ts';
import { buildAccessRejection, MutationRejection, type MutationContext } from './mutation-context.ts';

/** Stores a phone's copy of an own document that the server lost in a restore from backup. */
export async function uploadDocument<Kind extends DocumentKind>(
  context: MutationContext,
  { document }: { document: DocumentOf<Kind> },
): Promise<void> {
  const { documentId, kind, content } = document;
  if (documentId !== deriveDocumentId(kind, content)) throw new MutationRejection('invalid');
  const { upload } = KIND_HANDLERS[kind];
  if (!upload || !isOwnDocument(document, context.userId))
    throw await buildAccessRejection(context, documentId);
  await upload(context, document);
}

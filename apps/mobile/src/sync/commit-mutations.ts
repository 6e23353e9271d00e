import { getAddressedDocumentIds, type MutationInput } from '@setlist/protocol';
import { appendMutations } from './outbox.ts';
import { rebuildViews } from './rebuild-views.ts';
import { readServerDocuments } from './server-documents.ts';
import type { SyncContext } from './sync-context.ts';

/** Appends `inputs` to the outbox and updates the views, all or nothing. It needs no network. */
export function commitMutations(context: SyncContext, inputs: readonly MutationInput[]): Promise<void> {
  return context.database.write(async (executor) => {
    const documentIds = inputs.flatMap((input) => getAddressedDocumentIds(input, context.userId));
    const documents = await readServerDocuments(executor, documentIds);
    const notBefore = [...documents.values()].reduce((time, { updatedAt }) => Math.max(time, updatedAt), 0);
    await appendMutations(executor, context, inputs, notBefore);
    await rebuildViews(executor, context.userId, documentIds, documents);
  });
}

import type { MutationInput } from '@setlist/protocol';
import { appendMutations } from './outbox.ts';
import { rebuildViews } from './rebuild-views.ts';
import type { SyncContext } from './sync-context.ts';

/** Appends `inputs` to the outbox and updates the views, all or nothing. It needs no network. */
export function commitMutations(context: SyncContext, inputs: readonly MutationInput[]): Promise<void> {
  return context.database.write(async (executor) => {
    const documentIds = await appendMutations(executor, context, inputs);
    await rebuildViews(executor, context.userId, documentIds);
  });
}

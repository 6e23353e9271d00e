import type { DocumentQueryResult, MutationBatch, MutationResult, SyncDocument } from '@setlist/protocol';

import type { Random } from '../random.ts';
import type { AppResponse } from './messages.ts';

/** A newer server sends these documents with an enum value that the app does not know. */
export function isUnreadable(document: SyncDocument | undefined) {
  return document?.kind === 'setlist' && document.content.kind === 'service';
}

function upgradeDocument(document: SyncDocument) {
  const content = {
    ...document.content,
    newerField: 1,
    ...(isUnreadable(document) && { kind: 'newerKind' }),
  };
  return { ...document, content };
}

function upgradeResult(result: MutationResult) {
  return {
    ...result,
    newerField: 1,
    rejection: result.rejection === 'forbidden' ? 'newerCode' : result.rejection,
  };
}

/** Returns `response` as a later version of the server might send it. */
export function upgradeResponse(response: AppResponse): AppResponse {
  const body = response.body as Partial<DocumentQueryResult & { results: MutationResult[] }> | undefined;
  if (body?.documents)
    return { ...response, body: { ...body, documents: body.documents.map(upgradeDocument) } };
  if (body?.results) return { ...response, body: { ...body, results: body.results.map(upgradeResult) } };
  return response;
}

/** Returns `batch` as a rolled-back server sees it: with a mutation whose name it does not know. */
export function renameRandomMutation(random: Random, batch: MutationBatch) {
  const unknownMutation = random.pickItem(batch.mutations);
  const mutations = batch.mutations.map((mutation) =>
    mutation === unknownMutation ? { ...mutation, name: 'newerMutation' } : mutation,
  );
  return { ...batch, mutations };
}
